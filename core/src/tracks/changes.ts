import type { NumberRange, Track, TrackLevel, TrackRetirement, TrackStart } from '../api/track';
import { invoiceNumber } from '../invoice-number';
import { Refusal } from '../refusal';
import { nextBeforeSkips, skipsAt } from './skips';
import { checkPart, within } from './track';

/** A track as it is kept. */
export interface TrackRecord extends Omit<Track, keyof TrackLevel | 'assignedBy'> {
  /** Whether the platform really gave out the range, so that its rest must be reported as blank. */
  allocated: boolean;
  deleted: boolean;
  /** Parts of it that another system used. */
  foreign: NumberRange[];
}

type Standing = Pick<TrackRecord, 'state' | 'allocated'>;

export const isUsed = ({ firstNo, nextNo }: TrackRecord): boolean => nextNo > firstNo;

export function checkUnsealed({ state }: TrackRecord): void {
  if (state === 'sealed') throw new Refusal('period_closed', 'Its period is closed.');
}

/** The numbers before `firstUnmarked` are known to have been given out, whatever the track says. */
export function starting(
  track: TrackRecord,
  part: TrackStart,
  firstUnmarked = track.startNo,
): Standing & Pick<TrackRecord, 'firstNo' | 'nextNo' | 'lastNo' | 'skips'> {
  const { firstNo = track.nextNo, lastNo = track.lastNo } = part;
  // A last number that is given alone is the one at fault if it lies below the next number.
  const startNo = part.firstNo === undefined ? track.nextNo : track.startNo;
  checkPart({ ...track, startNo }, { firstNo, lastNo });
  const lowestNo = Math.max(isUsed(track) ? nextBeforeSkips(track) : track.startNo, firstUnmarked);
  if (firstNo < lowestNo) {
    const lowest = invoiceNumber(track.prefix, lowestNo);
    throw new Refusal('track_in_use', `The numbers before ${lowest} have been used.`);
  }
  return {
    firstNo: isUsed(track) ? track.firstNo : firstNo,
    nextNo: firstNo,
    lastNo,
    skips: skipsAt(track, firstNo, lowestNo),
    state: 'active',
    allocated: true,
  };
}

export function stopping(track: TrackRecord, { allocated = true }: TrackRetirement): Standing {
  // Its rest is reported as blank, which must leave out what another system has used.
  if (track.state === 'waiting') {
    throw new Refusal('track_waiting', "Give the track's first free number before you retire it.");
  }
  // An imported track came from the platform, whatever the administrator says.
  return { state: 'stopped', allocated: allocated || track.source !== 'typed' };
}

/** A typed track that is deleted unused is taken for a typing mistake, unless `allocated` is set. */
export function deleting(
  track: TrackRecord,
  { allocated = false }: TrackRetirement,
): Standing & { deleted: true } {
  if (isUsed(track)) {
    throw new Refusal(
      'track_in_use',
      'Numbers of this track have been used. It can only be stopped.',
    );
  }
  return { ...stopping(track, { allocated }), deleted: true };
}

const clamp = (value: number, least: number, most: number): number =>
  Math.min(Math.max(value, least), most);

type Slice = Pick<TrackRecord, 'startNo' | 'endNo' | 'firstNo' | 'nextNo' | 'lastNo' | 'foreign'>;

/** What a track holds between two numbers. */
export const slice = (track: TrackRecord, startNo: number, endNo: number): Slice => ({
  startNo,
  endNo,
  firstNo: clamp(track.firstNo, startNo, endNo + 1),
  nextNo: clamp(track.nextNo, startNo, endNo + 1),
  lastNo: clamp(track.lastNo, startNo - 1, endNo),
  foreign: within(track.foreign, { startNo, endNo }),
});
