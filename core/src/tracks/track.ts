import type { NumberRange, Track, TrackLevel, TrackRequest, TrackWarning } from '../api/track';
import { Faults } from '../faults';
import { invoiceNumber, MAX_SERIAL } from '../invoice-number';
import { sum } from '../money';
import { isPeriod, periodEnd, periodOf } from '../period';
import { invalidField } from '../refusal';
import { tidyCode } from '../text';
import { DAY, later, type Instant } from '../time';

export const BOOKLET = 50;
const LOW_SHARE = 0.1;
const LAST_DAYS = 5;

/** A range of numbers for one period and prefix. */
export type Allocation = Pick<Track, 'period' | 'prefix' | 'startNo' | 'endNo'>;

export const rangeSize = ({ startNo, endNo }: NumberRange): number => endNo - startNo + 1;

export const isWholeBooklets = (range: NumberRange): boolean =>
  range.startNo % BOOKLET === 0 && rangeSize(range) % BOOKLET === 0;

export const rangeLabel = ({ prefix, startNo, endNo }: Allocation): string =>
  `${invoiceNumber(prefix, startNo)}–${invoiceNumber(prefix, endNo)}`;

export const overlaps = (a: Allocation, b: Allocation): boolean =>
  a.period === b.period && a.prefix === b.prefix && a.startNo <= b.endNo && b.startNo <= a.endNo;

/** `path` leads each field's name, for a row of a file. */
export function readAllocation(request: Allocation, faults: Faults, path = ''): Allocation {
  const { startNo, endNo } = request;
  const period = tidyCode(request.period);
  const prefix = tidyCode(request.prefix);
  if (!isPeriod(period)) {
    faults.add(`${path}period`, 'invalid_format', 'Must be a year and an even month, as 202702.');
  }
  if (!/^[A-Z]{2}$/.test(prefix)) {
    faults.add(`${path}prefix`, 'invalid_format', 'Must be 2 letters.');
  }
  for (const field of ['startNo', 'endNo'] as const) {
    const serial = request[field];
    if (!Number.isInteger(serial) || serial < 0 || serial > MAX_SERIAL) {
      faults.add(path + field, 'invalid_format', 'Must be a whole number of at most 8 digits.');
    }
  }
  if (endNo < startNo) faults.add(`${path}endNo`, 'too_small', 'Must not be below the start.');
  return { period, prefix, startNo, endNo };
}

/** One past the end is allowed: it says that the other system used the whole range. */
export function checkFirstNo(range: NumberRange, firstNo: number): void {
  if (!Number.isInteger(firstNo) || firstNo < range.startNo || firstNo > range.endNo + 1) {
    throw invalidField('firstNo', 'outside_range', "Must lie in the track's range.");
  }
}

/** Tidies and checks a typed track, or refuses it. */
export function acceptTrack(request: TrackRequest, now: Instant): Allocation & { firstNo: number } {
  const faults = new Faults();
  const allocation = readAllocation(request, faults);
  if (isPeriod(allocation.period) && allocation.period < periodOf(now)) {
    faults.add('period', 'period_ended', 'That period has ended.');
  }
  faults.refuseAny();
  const firstNo = request.firstNo ?? allocation.startNo;
  checkFirstNo(allocation, firstNo);
  return { ...allocation, firstNo };
}

export const isLow = ({ remaining, total }: Pick<TrackLevel, 'remaining' | 'total'>): boolean =>
  remaining < total * LOW_SHARE;

const countFrom = ({ startNo, endNo }: NumberRange, serial: number): number =>
  Math.max(0, endNo - Math.max(startNo, serial) + 1);

export function trackLevel(
  track: Pick<Track, 'period' | 'startNo' | 'endNo' | 'firstNo' | 'nextNo' | 'state'> & {
    /** Parts of it that another system used. */
    strays?: NumberRange[];
  },
  now: Instant,
): TrackLevel {
  const oursFrom = (serial: number): number =>
    countFrom(track, serial) - sum((track.strays ?? []).map((stray) => countFrom(stray, serial)));
  const total = oursFrom(track.firstNo);
  const remaining = oursFrom(track.nextNo);
  const used = total - remaining;
  const running = track.state === 'active' && track.period === periodOf(now);
  const ending = later(now, LAST_DAYS * DAY) >= periodEnd(track.period);

  const warnings: TrackWarning[] = [];
  if (running && isLow({ remaining, total })) warnings.push('numbers_low');
  if (running && ending && remaining > 0) warnings.push('unused_near_period_end');
  if (!isWholeBooklets(track)) warnings.push('not_whole_booklets');
  return { total, used, remaining, warnings };
}
