import type { TakingsEntry, TillNumber } from '@einvoice/core/takings';
import { addDays, dayStart } from '@einvoice/core/time';
import { SellerTable } from './table';

const ENTRIES = /* sql */ `
  select status as kind, issued_by as till, payment, sum(count) as count, sum(total_amount) as amount
  from invoice_tallies where seller_id = :sellerId and day = :day group by 1, 2, 3 having sum(count) > 0
  union all
  select case status when 'issued' then 'refunded' else 'voidedRefund' end,
    issued_by, payment, count(*), sum(total_amount) from allowances
  where seller_id = :sellerId
    and ((issued_at >= :start and issued_at < :end) or (voided_at >= :start and voided_at < :end))
  group by 1, 2, 3
  union all
  select 'earlierVoided', coalesce((
    select by from events where invoice_id = invoices.id and subject = 'invoice' order by position desc limit 1
  ), issued_by), payment, count(*), sum(total_amount) from invoices
  where seller_id = :sellerId and voided_at >= :start and voided_at < :end
    and (voided_at at time zone interval '+08:00')::date > (issued_at at time zone interval '+08:00')::date
  group by 2, 3
`;

const END_NUMBERS = /* sql */ `
  select issued_by as till, number from invoices where seller_id = :sellerId and position = any (array(
    select unnest(array[min(first_position), max(last_position)]) from invoice_tallies
    where seller_id = :sellerId and day = :day group by issued_by
  )) order by position
`;

/** A day's close reads the tallies, the allowances and a few invoices. */
export class DayTakings extends SellerTable<'invoiceTallies'> {
  protected readonly name = 'invoiceTallies';

  entriesOn(day: string): Promise<TakingsEntry[]> {
    return this.sql(ENTRIES, { day, start: dayStart(day), end: dayStart(addDays(day, 1)) });
  }

  /** Each till's first and last, in the order of issue. */
  endNumbersOn(day: string): Promise<TillNumber[]> {
    return this.sql(END_NUMBERS, { day });
  }

  async tillsIn(period: string): Promise<string[]> {
    const tallies = await this.rows()
      .where({ period })
      .distinct()
      .orderBy('issuedBy')
      .select('issuedBy');
    return tallies.map(({ issuedBy }) => issuedBy);
  }
}
