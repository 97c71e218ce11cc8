import type {
  NumberRange,
  Track,
  TrackLevel,
  TrackPart,
  TrackRequest,
  TrackWarning,
} from '../api/track';
import { FieldErrors } from '../field-errors';
import { invoiceNumber, MAX_SERIAL, splitNumber } from '../invoice-number';
import { sum } from '../money';
import { isPeriod, periodEnd, periodOf } from '../period';
import { invalidField, Refusal } from '../refusal';
import { tidyCode } from '../text';
import { DAY, later, type Instant } from '../time';

export const BOOKLET = 50;
const LOW_SHARE = 0.1;
const LAST_DAYS = 5;
const UNUSUAL_SIZE = 100_000;

/** A range of numbers for one period and prefix. */
export type Allocation = Pick<Track, 'period' | 'prefix' | 'startNo' | 'endNo'>;

/** The range of just this number. */
export function allocationOf(period: string, number: string): Allocation {
  const { prefix, serial } = splitNumber(number);
  return { period, prefix, startNo: serial, endNo: serial };
}

export const rangeSize = ({ startNo, endNo }: NumberRange): number => endNo - startNo + 1;

export const isWholeBooklets = (range: NumberRange): boolean =>
  range.startNo % BOOKLET === 0 && rangeSize(range) % BOOKLET === 0;

/** One wrong digit near the front of a typed number gives such a range. */
export const isUnusuallyLarge = (range: NumberRange): boolean => rangeSize(range) >= UNUSUAL_SIZE;

export const rangeLabel = ({ prefix, startNo, endNo }: Allocation): string =>
  `${invoiceNumber(prefix, startNo)}–${invoiceNumber(prefix, endNo)}`;

export const overlaps = (a: Allocation, b: Allocation): boolean =>
  a.period === b.period && a.prefix === b.prefix && a.startNo <= b.endNo && b.startNo <= a.endNo;

export const contains = (outer: NumberRange, inner: NumberRange): boolean =>
  outer.startNo <= inner.startNo && inner.endNo <= outer.endNo;

export function overlapRefusal(range: Allocation, other: Allocation): Refusal {
  const otherTrack = rangeLabel(other);
  const detail = `${rangeLabel(range)} overlaps ${otherTrack} of period ${other.period}.`;
  return new Refusal('track_overlap', detail, { otherTrack });
}

/** `path` leads each field's name, for a row of a file. */
export function readAllocation(request: Allocation, errors: FieldErrors, path = ''): Allocation {
  const { startNo, endNo } = request;
  const period = tidyCode(request.period);
  const prefix = tidyCode(request.prefix);
  if (!isPeriod(period)) {
    errors.add(`${path}period`, 'invalid_format', 'Must be a year and an even month, as 202702.');
  }
  if (!/^[A-Z]{2}$/.test(prefix)) {
    errors.add(`${path}prefix`, 'invalid_format', 'Must be 2 letters.');
  }
  for (const field of ['startNo', 'endNo'] as const) {
    const serial = request[field];
    if (!Number.isInteger(serial) || serial < 0 || serial > MAX_SERIAL) {
      errors.add(path + field, 'invalid_format', 'Must be a whole number of at most 8 digits.');
    }
  }
  if (endNo < startNo) errors.add(`${path}endNo`, 'too_small', 'Must not be below the start.');
  return { period, prefix, startNo, endNo };
}

/** How many of a track's numbers lie outside this server's part. */
export const outsidePart = (track: NumberRange & TrackPart): number =>
  rangeSize(track) - rangeSize({ startNo: track.firstNo, endNo: track.lastNo });

/** The part may be empty: that says that another system has the whole range. */
export function checkPart(range: NumberRange, part: TrackPart): void {
  for (const field of ['firstNo', 'lastNo'] as const) {
    if (!Number.isInteger(part[field]))
      throw invalidField(field, 'invalid_format', 'Must be a whole number.');
  }
  const { firstNo, lastNo } = part;
  if (lastNo < range.startNo - 1 || lastNo > range.endNo) {
    throw invalidField('lastNo', 'outside_range', `Must be ${range.startNo} to ${range.endNo}.`);
  }
  if (firstNo < range.startNo || firstNo > lastNo + 1) {
    throw invalidField('firstNo', 'outside_range', `Must be ${range.startNo} to ${lastNo}.`);
  }
}

/** Tidies and checks a typed track, or refuses it. */
export function acceptTrack(request: TrackRequest, now: Instant): Allocation & TrackPart {
  const errors = new FieldErrors();
  const allocation = readAllocation(request, errors);
  if (isPeriod(allocation.period) && allocation.period < periodOf(now)) {
    errors.add('period', 'period_ended', 'That period has ended.');
  }
  errors.refuseAny();
  const part = {
    firstNo: request.firstNo ?? allocation.startNo,
    lastNo: request.lastNo ?? allocation.endNo,
  };
  checkPart(allocation, part);
  return { ...allocation, ...part };
}

/** Whether it is still unknown which numbers this server must account for. */
export const isInDoubt = ({ state, source }: Pick<Track, 'state' | 'source'>): boolean =>
  state === 'waiting' || source === 'recovered';

export const isLow = ({ remaining, total }: Pick<TrackLevel, 'remaining' | 'total'>): boolean =>
  remaining < total * LOW_SHARE;

/** What lies of each range inside the bounds. */
export const within = (ranges: NumberRange[], bounds: NumberRange): NumberRange[] =>
  ranges
    .map(({ startNo, endNo }) => ({
      startNo: Math.max(startNo, bounds.startNo),
      endNo: Math.min(endNo, bounds.endNo),
    }))
    .filter((range) => rangeSize(range) > 0);

export function trackLevel(
  track: Allocation &
    TrackPart &
    Pick<Track, 'nextNo' | 'source' | 'state'> & {
      /** Parts of it that another system used. */
      foreign?: NumberRange[];
    },
  now: Instant,
): TrackLevel {
  function oursFrom(startNo: number): number {
    const part = { startNo, endNo: track.lastNo };
    return rangeSize(part) - sum(within(track.foreign ?? [], part).map(rangeSize));
  }
  const total = oursFrom(track.firstNo);
  const remaining = oursFrom(track.nextNo);
  const used = total - remaining;
  const running = track.state === 'active' && track.period === periodOf(now);
  const ending = later(now, LAST_DAYS * DAY) >= periodEnd(track.period);

  const warnings: TrackWarning[] = [];
  if (running && isLow({ remaining, total })) warnings.push('numbers_low');
  if (running && ending && remaining > 0) warnings.push('unused_near_period_end');
  if (!isWholeBooklets(track)) warnings.push('not_whole_booklets');
  if (track.source === 'typed' && isUnusuallyLarge(track)) warnings.push('unusually_large');
  return { total, used, remaining, warnings };
}
