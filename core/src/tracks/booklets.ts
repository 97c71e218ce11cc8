import type { NumberRange, Track } from '../api/track';
import { periodOf } from '../period';
import { invalidField, Refusal } from '../refusal';
import type { Instant } from '../time';
import { subtract } from './ranges';
import { BOOKLET, rangeSize } from './track';

type Stock = Pick<Track, 'nextNo' | 'lastNo'> & {
  /** Parts of it that another system used. */
  foreign?: NumberRange[];
};

const bookletsInside = ({ startNo, endNo }: NumberRange): NumberRange => ({
  startNo: Math.ceil(startNo / BOOKLET) * BOOKLET,
  endNo: Math.floor((endNo + 1) / BOOKLET) * BOOKLET - 1,
});

/** The track's last run of whole booklets of which nobody has used a number. */
const unusedEnd = ({ nextNo, lastNo, foreign = [] }: Stock): NumberRange | undefined =>
  subtract([{ startNo: nextNo, endNo: lastNo }], foreign)
    .map(bookletsInside)
    .filter((run) => rangeSize(run) > 0)
    .at(-1);

/** How many booklets can leave the track at once. */
export function spareBooklets(track: Stock): number {
  const run = unusedEnd(track);
  return run ? rangeSize(run) / BOOKLET : 0;
}

export const hasBookletsToMove = (track: Stock & Pick<Track, 'state'>): boolean =>
  (track.state === 'active' || track.state === 'stopped') && spareBooklets(track) > 0;

/** Why none of the track's booklets can be handed to a branch. */
export function assignObstacle(
  { source, period }: Pick<Track, 'source' | 'period'>,
  now: Instant,
): string | null {
  if (source === 'assigned') return 'These booklets are from a head office. Only it can move them.';
  if (source === 'recovered') return "Import the platform's track file again first.";
  return period < periodOf(now) ? 'Its period has ended.' : null;
}

/** The numbers of that many booklets at the track's unused end. Refuses if it has fewer. */
export function lastBooklets(track: Stock, booklets: number): NumberRange {
  if (!Number.isInteger(booklets)) {
    throw invalidField('booklets', 'invalid_format', 'Must be a whole number.');
  }
  if (booklets < 1) throw invalidField('booklets', 'too_small', 'Must be at least 1.');
  const run = unusedEnd(track);
  const spare = spareBooklets(track);
  if (!run || booklets > spare) {
    throw invalidField('booklets', 'too_large', `The track ends in ${spare} unused booklet(s).`);
  }
  return { startNo: run.endNo + 1 - booklets * BOOKLET, endNo: run.endNo };
}

const MISTYPED = 'This track was stopped as one that the platform never allocated.';

export function checkAssignable(
  track: Pick<Track, 'source' | 'period'> & { allocated: boolean },
  now: Instant,
): void {
  const obstacle = track.allocated ? assignObstacle(track, now) : MISTYPED;
  if (obstacle) throw new Refusal('assign_not_allowed', obstacle);
}
