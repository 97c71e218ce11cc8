import type { Track, TrackRequest } from '@einvoice/core/api/track';
import { Refusal } from '@einvoice/core/refusal';
import { acceptTrack, rangeLabel, type Allocation } from '@einvoice/core/tracks/track';
import type { Knex } from 'knex';
import type { Context } from '../context';
import { transact } from '../db/transact';
import { toTrack, type TrackRow } from './queries';
import { straysIn } from './strays';

type NewTrack = Allocation & Pick<Track, 'firstNo' | 'source' | 'state'>;

export const overlapping = (db: Knex, range: Allocation): Knex.QueryBuilder<TrackRow, TrackRow[]> =>
  db('tracks')
    .where({ period: range.period, prefix: range.prefix })
    .where('startNo', '<=', range.endNo)
    .where('endNo', '>=', range.startNo);

/** A deleted track makes way for a new one, and keeps the parts that must still be reported. */
async function reclaimDeleted(trx: Knex.Transaction, range: Allocation): Promise<TrackRow[]> {
  const deleted: TrackRow[] = await overlapping(trx, range).where({ deleted: true }).delete('*');
  for (const { id, position, strays, ...old } of deleted) {
    const parts = [
      { startNo: old.startNo, endNo: range.startNo - 1 },
      { startNo: range.endNo + 1, endNo: old.endNo },
    ];
    for (const part of parts) {
      const firstNo = Math.max(part.startNo, old.firstNo);
      if (firstNo > part.endNo) continue;
      await trx('tracks').insert({ ...old, ...part, firstNo, nextNo: firstNo, lastNo: part.endNo });
    }
  }
  return deleted;
}

export async function insertTrack(
  trx: Knex.Transaction,
  track: NewTrack,
  now: Date,
): Promise<Track> {
  const before = (await reclaimDeleted(trx, track)).find(({ startNo }) => startNo <= track.startNo);
  // What another system used of a deleted track is still used when the track comes back.
  const firstNo = Math.min(Math.max(track.firstNo, before?.firstNo ?? 0), track.endNo + 1);
  const strays = JSON.stringify(await straysIn(trx, track));
  const [row] = await trx('tracks')
    .insert(
      { ...track, firstNo, nextNo: firstNo, lastNo: track.endNo, strays, createdAt: now },
      '*',
    )
    .onConflict()
    .ignore();
  if (row) return toTrack(row, now);
  throw new Refusal(
    'track_overlap',
    `${rangeLabel(track)} overlaps another track of period ${track.period}.`,
  );
}

export function addTrack({ db, clock }: Context, request: TrackRequest): Promise<Track> {
  const track = acceptTrack(request, clock());
  return transact(db, (trx) =>
    insertTrack(trx, { ...track, source: 'typed', state: 'active' }, clock()),
  );
}
