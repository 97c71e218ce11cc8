import type { BlankNumbers } from '@einvoice/core/api/period';
import type { TrackState } from '@einvoice/core/api/track';
import { splitNumber } from '@einvoice/core/invoice-number';
import { DROPPED_STATES } from '@einvoice/core/message';
import { merge } from '@einvoice/core/ranges';
import type { Knex } from 'knex';
import { tracksOf } from '../tracks/queries';

/** By prefix: what allocated tracks in these states have left, and invoices that were never sent. */
export async function blankNumbers(
  db: Knex,
  period: string,
  states: TrackState[],
): Promise<BlankNumbers[]> {
  const tracks = await tracksOf(db, [period]).where({ allocated: true }).whereIn('state', states);
  const neverSent: string[] = await db('invoices')
    .where({ period })
    .whereIn('transmission', DROPPED_STATES)
    .pluck('number');
  const blanks = [
    ...tracks.map(({ prefix, nextNo, endNo }) => ({ prefix, startNo: nextNo, endNo })),
    ...neverSent
      .map(splitNumber)
      .map(({ prefix, serial }) => ({ prefix, startNo: serial, endNo: serial })),
  ];
  const byPrefix = Map.groupBy(blanks, ({ prefix }) => prefix);
  return [...byPrefix].map(([prefix, ranges]) => ({ period, prefix, ranges: merge(ranges) }));
}
