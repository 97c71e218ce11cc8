import type { Track, TrackPart } from '@einvoice/core/api/track';
import { Refusal } from '@einvoice/core/refusal';
import { subtract } from '@einvoice/core/tracks/ranges';
import { overlapRefusal, rangeLabel, within, type Allocation } from '@einvoice/core/tracks/track';
import type { Transaction } from '../store/store';
import type { TrackRow } from '../store/tracks';
import { foreignIn } from './foreign-numbers';
import { toTrack } from './replies';

export type NewTrack = Allocation & TrackPart & Pick<Track, 'source' | 'state'>;

/** A range of which every number is this server's. */
export const allOf = <Range extends Allocation>(range: Range): Range & TrackPart => ({
  ...range,
  firstNo: range.startNo,
  lastNo: range.endNo,
});

/** A deleted track makes way for a new one, and keeps the parts that must still be reported. */
export async function reclaimDeleted(trx: Transaction, range: Allocation): Promise<TrackRow[]> {
  const deleted = await trx.tracks.removeDeleted(range);
  for (const { id, position, skips, ...old } of deleted) {
    // Whoever keeps only a part of an imported track may have given the rest to another system.
    const inDoubt = old.source !== 'typed' && old.state !== 'sealed';
    for (const rest of subtract([old], [range])) {
      const firstNo = Math.max(rest.startNo, old.firstNo);
      const lastNo = Math.min(rest.endNo, old.lastNo);
      if (firstNo > lastNo) continue;
      await trx.tracks.add({
        ...old,
        ...rest,
        ...(inDoubt && { state: 'waiting', deleted: false }),
        firstNo,
        nextNo: firstNo,
        lastNo,
        foreign: within(old.foreign, rest),
      });
    }
  }
  return deleted;
}

/** What another system had of a deleted track is still its own when the track comes back. */
function ownPart(track: NewTrack, deleted: TrackRow[]): TrackPart {
  const before = deleted.find(({ startNo }) => startNo <= track.startNo);
  const firstNo = Math.min(Math.max(track.firstNo, before?.firstNo ?? 0), track.endNo + 1);
  const limits = deleted.filter(({ lastNo, endNo }) => lastNo < endNo).map(({ lastNo }) => lastNo);
  return { firstNo, lastNo: Math.max(Math.min(track.lastNo, ...limits), firstNo - 1) };
}

export async function insertTrack(trx: Transaction, track: NewTrack, now: Date): Promise<Track> {
  const part = ownPart(track, await reclaimDeleted(trx, track));
  const foreign = await foreignIn(trx, track);
  const createdAt = now.toISOString();
  const row = await trx.tracks.add({ ...track, ...part, nextNo: part.firstNo, foreign, createdAt });
  if (row) return toTrack(row, now);
  const [other] = await trx.tracks.overlapping(track);
  throw other
    ? overlapRefusal(track, other)
    : new Refusal('track_overlap', `${rangeLabel(track)} overlaps another seller's track.`);
}
