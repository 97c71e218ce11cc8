import type { Page, PageQuery } from '@einvoice/core/api/page';
import type { NumberRange, Track, TrackLevel } from '@einvoice/core/api/track';
import { sum } from '@einvoice/core/money';
import { undoableSkips } from '@einvoice/core/tracks/skips';
import { trackLevel } from '@einvoice/core/tracks/track';
import type { Knex } from 'knex';
import type { Context } from '../context';
import { mapPage, readPage } from '../db/paging';
import { notFound } from '../http/problems';

export interface TrackRow extends Omit<Track, keyof TrackLevel> {
  position: number;
  allocated: boolean;
  deleted: boolean;
  lastSaleAt: string | null;
  /** What results show another system to have used, merged. `nextNo` may lie in it. */
  strays: NumberRange[];
}

/** The number that it draws next, which is past its last if it has none. */
export function nextFree({ nextNo, lastNo, strays }: TrackRow): number {
  const stray = strays.find(({ startNo, endNo }) => startNo <= nextNo && nextNo <= endNo);
  return stray ? Math.min(stray.endNo, lastNo) + 1 : nextNo;
}

export const hasNumbers = (track: TrackRow): boolean => nextFree(track) <= track.lastNo;

export function toTrack(row: TrackRow, now: Date): Track {
  const { position, allocated, deleted, lastSaleAt, strays, ...track } = row;
  const skips = row.state === 'sealed' ? [] : undoableSkips(row);
  return { ...track, nextNo: nextFree(row), skips, ...trackLevel(row, now) };
}

export async function listTracks(
  { db, clock }: Context,
  { period, ...paging }: PageQuery & { period?: string },
): Promise<Page<Track>> {
  const query = db('tracks').select('*').where({ deleted: false });
  const page = await readPage<TrackRow>(period ? query.where({ period }) : query, paging);
  return mapPage(page, (row) => toTrack(row, clock()));
}

/** In the order of use, with the deleted ones whose numbers must still be reported. */
export const tracksOf = (db: Knex, periods: string[]): Knex.QueryBuilder<TrackRow, TrackRow[]> =>
  db('tracks').whereIn('period', periods).orderBy('position');

export async function numbersLeft({ db, clock }: Context, period: string): Promise<number> {
  const tracks = await tracksOf(db, [period]).where({ state: 'active', deleted: false });
  return sum(tracks.map((track) => trackLevel(track, clock()).remaining));
}

export async function lockTrack(trx: Knex.Transaction, id: string): Promise<TrackRow> {
  const track = await trx('tracks').where({ id, deleted: false }).forUpdate().first();
  if (!track) throw notFound('track');
  return track;
}

export async function updateTrack(
  trx: Knex.Transaction,
  id: string,
  { skips, strays, ...changes }: Partial<TrackRow>,
): Promise<TrackRow> {
  // The driver would send an array as one of PostgreSQL's, not as JSON.
  const lists = { skips: JSON.stringify(skips), strays: JSON.stringify(strays) };
  const [row] = await trx('tracks')
    .where({ id })
    .update({ ...changes, ...lists }, '*');
  return row;
}
