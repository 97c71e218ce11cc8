import type { Track, TrackPart } from '@einvoice/core/api/track';
import { subtract } from '@einvoice/core/tracks/ranges';
import { overlapRefusal, within, type Allocation } from '@einvoice/core/tracks/track';
import type { Knex } from 'knex';
import { toTrack, type TrackRow } from './queries';
import { straysIn } from './strays';

export type NewTrack = Allocation & TrackPart & Pick<Track, 'source' | 'state'>;

/** A range of which every number is this server's. */
export const allOf = <Range extends Allocation>(range: Range): Range & TrackPart => ({
  ...range,
  firstNo: range.startNo,
  lastNo: range.endNo,
});

export const overlapping = (db: Knex, range: Allocation): Knex.QueryBuilder<TrackRow, TrackRow[]> =>
  db('tracks')
    .where({ period: range.period, prefix: range.prefix })
    .where('startNo', '<=', range.endNo)
    .where('endNo', '>=', range.startNo);

/** A deleted track makes way for a new one, and keeps the parts that must still be reported. */
export async function reclaimDeleted(
  trx: Knex.Transaction,
  range: Allocation,
): Promise<TrackRow[]> {
  const deleted: TrackRow[] = await overlapping(trx, range).where({ deleted: true }).delete('*');
  for (const { id, position, skips, strays, ...old } of deleted) {
    // Whoever keeps only a part of an imported track may have given the rest to another system.
    const inDoubt = old.source !== 'typed' && old.state !== 'sealed';
    for (const rest of subtract([old], [range])) {
      const firstNo = Math.max(rest.startNo, old.firstNo);
      const lastNo = Math.min(rest.endNo, old.lastNo);
      if (firstNo > lastNo) continue;
      await trx('tracks').insert({
        ...old,
        ...rest,
        ...(inDoubt && { state: 'waiting', deleted: false }),
        firstNo,
        nextNo: firstNo,
        lastNo,
        strays: JSON.stringify(within(strays, rest)),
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

export async function insertTrack(
  trx: Knex.Transaction,
  track: NewTrack,
  now: Date,
): Promise<Track> {
  const part = ownPart(track, await reclaimDeleted(trx, track));
  const strays = JSON.stringify(await straysIn(trx, track));
  const [row] = await trx('tracks')
    .insert({ ...track, ...part, nextNo: part.firstNo, strays, createdAt: now }, '*')
    .onConflict()
    .ignore();
  if (row) return toTrack(row, now);
  const [other = track] = await overlapping(trx, track).orderBy('startNo');
  throw overlapRefusal(track, other);
}
