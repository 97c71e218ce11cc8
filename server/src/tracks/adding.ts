import type { Track, TrackPart } from '@einvoice/core/api/track';
import { Refusal } from '@einvoice/core/refusal';
import { subtract } from '@einvoice/core/tracks/ranges';
import {
  contains,
  overlapRefusal,
  rangeLabel,
  within,
  type Allocation,
} from '@einvoice/core/tracks/track';
import type { Transaction } from '../store/store';
import type { TrackChanges, TrackRow } from '../store/tracks';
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

/** Numbers of a shared range are still part of it when they come back, or its report would miss them. */
function formerOrigin(track: NewTrack, deleted: TrackRow[]): TrackChanges {
  const shared = deleted.find(({ source }) => source === 'assigned') ?? deleted[0];
  if (!shared?.allotment) return {};
  const { source, headTaxId, allotment } = shared;
  const fits = contains(allotment, track);
  if (source !== 'assigned') return fits ? { headTaxId, allotment } : {};
  // A branch cannot make its share larger than it was.
  if (!fits || subtract([track], deleted).length > 0) throw overlapRefusal(track, shared);
  return { source, headTaxId, allotment };
}

export async function insertTrack(trx: Transaction, track: NewTrack, now: Date): Promise<Track> {
  const deleted = await reclaimDeleted(trx, track);
  const part = { ...formerOrigin(track, deleted), ...ownPart(track, deleted) };
  const foreign = await foreignIn(trx, track);
  const createdAt = now.toISOString();
  const row = await trx.tracks.add({ ...track, ...part, nextNo: part.firstNo, foreign, createdAt });
  if (row) return toTrack(row, now);
  const [other] = await trx.tracks.overlapping(track);
  // Of another seller's track, not even the range is told.
  throw other
    ? overlapRefusal(track, other)
    : new Refusal(
        'track_overlap',
        `${rangeLabel(track)} is not free. Check it against the platform's allocation.`,
      );
}
