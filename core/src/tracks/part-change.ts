import type { Track, TrackPart } from '../api/track';
import { countNumbers, subtract } from './ranges';
import { checkPart } from './track';

export interface PartChange extends TrackPart {
  /** How many numbers become another system's. */
  givenUp: number;
  /** How many become this server's again. */
  takenBack: number;
}

/** What naming this part would do to the track's undrawn numbers. What is left out stays as it is. */
export function partChange(track: Track, part: Partial<TrackPart>): PartChange {
  const { firstNo = track.nextNo, lastNo = track.lastNo } = part;
  const before = [{ startNo: track.nextNo, endNo: track.lastNo }];
  const after = [{ startNo: firstNo, endNo: lastNo }];
  return {
    firstNo,
    lastNo,
    givenUp: countNumbers(subtract(before, after)),
    takenBack: countNumbers(subtract(after, before)),
  };
}

/** A track in use goes back only over its skips. */
export function checkPartChange(track: Track, change: PartChange): void {
  const startNo = track.used > 0 ? (track.skips[0]?.startNo ?? track.nextNo) : track.startNo;
  checkPart({ startNo, endNo: track.endNo }, change);
}
