import type { NumberRange, Track } from '../api/track';
import { within } from './track';

// A skip is a range by which an administrator moved a track's next number forward.

type Skipping = Pick<Track, 'nextNo' | 'skips'>;

/** None once a number has been drawn after them, so drawing need not clear them. */
export const undoableSkips = ({ nextNo, skips }: Skipping): NumberRange[] =>
  skips.at(-1)?.endNo === nextNo - 1 ? skips : [];

/** Where the track would stand with every skip undone. */
export const nextBeforeSkips = (track: Skipping): number =>
  undoableSkips(track)[0]?.startNo ?? track.nextNo;

/** The skips once the next number is `freeNo`. No undo may reach below `lowestNo`. */
export const skipsAt = (track: Skipping, freeNo: number, lowestNo: number): NumberRange[] =>
  within([...undoableSkips(track), { startNo: track.nextNo, endNo: freeNo - 1 }], {
    startNo: lowestNo,
    endNo: freeNo - 1,
  });
