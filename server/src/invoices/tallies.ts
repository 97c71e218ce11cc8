import type { Takings, TillTakings } from '@einvoice/core/api/invoice';
import { total } from '@einvoice/core/money';
import type { Knex } from 'knex';
import type { Context } from '../context';

/** Folds the rows of differences that each write leaves, so that reading them stays quick. */
export async function mergeTallies({ db }: Context): Promise<void> {
  await db.raw(`
    with parts as (
      delete from invoice_tallies
      where day = any (array(select distinct day from invoice_tallies where not merged))
      returning *
    )
    insert into invoice_tallies
    select period, day, issued_by, track_id, type, customs_clearance, status, transmission,
      void_transmission, sum(count), sum(taxable_amount), sum(zero_rated_amount),
      sum(exempt_amount), sum(tax_amount), sum(total_amount), min(first_position),
      max(last_position), true
    from parts group by 1, 2, 3, 4, 5, 6, 7, 8, 9 having sum(count) <> 0
  `);
}

export async function takingsOf(db: Knex, date: string): Promise<Takings> {
  const tills: TillTakings[] = await db.raw(
    `select issued_by,
       coalesce(sum(count) filter (where status = 'issued'), 0) as count,
       coalesce(sum(total_amount) filter (where status = 'issued'), 0) as total_amount,
       coalesce(sum(count) filter (where status = 'voided'), 0) as voided_count
     from invoice_tallies where day = ? group by issued_by order by issued_by`,
    [date],
  );
  return {
    date,
    count: total(tills, 'count'),
    totalAmount: total(tills, 'totalAmount'),
    tills,
  };
}

export type Days = [from: string, to: string];

/** Two positions between which all invoices of these days and with these values lie. */
export async function positionsOf(db: Knex, days: Days, values: object): Promise<[number, number]> {
  const { first, last } = await db('invoiceTallies')
    .whereBetween('day', days)
    .where(values)
    .first(db.raw('min(first_position) as first, max(last_position) as last'));
  return [first ?? 0, last ?? 0];
}
