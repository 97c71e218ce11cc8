import type { BlankNumbers } from '@einvoice/core/api/period';
import type { NumberRange, TrackState } from '@einvoice/core/api/track';
import { splitNumber } from '@einvoice/core/invoice-number';
import { subtract } from '@einvoice/core/tracks/ranges';
import { DUPLICATE_CODES } from '@einvoice/core/transmission/error-advice';
import { DROPPED_STATES } from '@einvoice/core/transmission/message';
import type { Knex } from 'knex';
import { tracksOf } from '../tracks/queries';

const USED_BY_OTHERS = /* sql */ `
  with dropped as (
    select id, number from invoices where period = :period and transmission = any (:dropped)
  ), used as (
    select number from stray_numbers where period = :period and accepted
    union
    select number from dropped join messages on invoice_id = dropped.id
      join attempts on attempts.reference = number and message_id = messages.id
    where code = any (:duplicates)
  )
  select tracks.id as track_id, prefix, serial as start_no, serial as end_no
  from used cross join lateral (select right(number, 8)::integer as serial) parsed
    join tracks on period = :period and prefix = left(number, 2) and serial between first_no and last_no
  where (serial >= next_no and allocated) or number in (select number from dropped)
`;

const PASSED_OVER = /* sql */ `
  select track_id, prefix, serial as start_no, serial as end_no, accepted
  from undeclared_strays where period = ? and serial < next_no
`;

export type TrackRange = NumberRange & { trackId: string };

/**
 * Numbers that are blank in our books, but not on the platform: it accepted them from another
 * system, or rejected ours as duplicates.
 */
export const usedByOthers = (
  db: Knex,
  period: string,
): Promise<(TrackRange & { prefix: string })[]> =>
  db.raw(USED_BY_OTHERS, { period, dropped: DROPPED_STATES, duplicates: DUPLICATE_CODES });

export type PassedNumber = TrackRange & { prefix: string; accepted: boolean };

/** Strays that their tracks have gone past. One that the platform never accepted is still blank. */
export const passedOver = (db: Knex, period: string): Promise<PassedNumber[]> =>
  db.raw(PASSED_OVER, [period]);

/** By prefix: what allocated tracks in these states never drew, and invoices that were never sent. */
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
  const passed = await passedOver(db, period);
  const blanks = [
    ...passed.filter(
      ({ accepted, trackId }) => !accepted && tracks.some(({ id }) => id === trackId),
    ),
    ...tracks.map(({ prefix, nextNo, lastNo }) => ({ prefix, startNo: nextNo, endNo: lastNo })),
    ...neverSent
      .map(splitNumber)
      .map(({ prefix, serial }) => ({ prefix, startNo: serial, endNo: serial })),
  ];
  const byPrefix = Map.groupBy(blanks, ({ prefix }) => prefix);
  const used = Map.groupBy(await usedByOthers(db, period), ({ prefix }) => prefix);
  return [...byPrefix].map(([prefix, ranges]) => ({
    period,
    prefix,
    ranges: subtract(ranges, used.get(prefix) ?? []),
  }));
}
