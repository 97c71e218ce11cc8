import type { MessageState } from '@einvoice/core/api/message';
import { OPEN_STATES } from '@einvoice/core/transmission/message';
import { SellerTable, SharedTable, WHOLE_PERIOD, type NewRow, type Row } from './table';

export type Days = [from: string, to: string];

export type InvoiceTally = Omit<
  Row<'invoiceTallies'>,
  'sellerId' | 'period' | 'issuedBy' | 'payment' | 'firstPosition' | 'lastPosition' | 'merged'
>;

/** What the invoices of one tally have in common. */
const GROUP =
  'period, day, issued_by, payment, track_id, type, customs_clearance, status, transmission, void_transmission';

const FIGURES = 'count, taxable_amount, zero_rated_amount, exempt_amount, tax_amount, total_amount';

const sumsOf = (factor: string): string =>
  FIGURES.replace(/\w+/g, (figure) => `sum(${factor}${figure}) as ${figure}`);

// One statement, so that it sees the invoices and their tallies as of the same moment.
const DIFFERENCES = /* sql */ `
  with ranges as materialized (
    select id as track_id, prefix, start_no, end_no from tracks where period = :period
  ), invoiced as (
    select *, (issued_at at time zone interval '+08:00')::date as day, 1 as count
    from invoices left join ranges
      on prefix = left(number, 2) and right(number, 8)::integer between start_no and end_no
    where seller_id = :sellerId and period = :period
  ), compared as (
    select 1 as sign, ${GROUP}, ${sumsOf('')}, min(position) as first, max(position) as last
    from invoiced group by ${GROUP}
    union all
    select -1, ${GROUP}, ${FIGURES}, first_position, last_position
    from invoice_tallies where seller_id = :sellerId and period = :period
  ), differences as (
    select ${GROUP}, ${sumsOf('sign * ')}, min(first) as first_position, max(last) as last_position
    from compared group by ${GROUP}
  )
  select * from differences where (${FIGURES}) <> (0, 0, 0, 0, 0, 0)
` as const;

/**
 * Counts and sums by day, so that no screen has to count invoices. Triggers add a row of differences
 * for each change, so only the sum of the rows means anything.
 */
export class InvoiceTallies extends SellerTable<'invoiceTallies'> {
  protected readonly name = 'invoiceTallies';

  of(period: string): Promise<InvoiceTally[]> {
    return this.sql(
      `select day, track_id, type, customs_clearance, status, transmission, void_transmission, ${sumsOf('')}
       from invoice_tallies where seller_id = :sellerId and period = :period
       group by 1, 2, 3, 4, 5, 6, 7 having sum(count) > 0 order by day`,
      { period },
    );
  }

  async countsByTrack(periods: string[]): Promise<Map<string | null, number>> {
    const counts = await this.sql<Pick<InvoiceTally, 'trackId' | 'count'>>(
      `select track_id, sum(count) as count from invoice_tallies
       where seller_id = :sellerId and period = any (:periods) group by 1`,
      { periods },
    );
    return new Map(counts.map(({ trackId, count }) => [trackId, count]));
  }

  /** The open ones of any period, and the uploaded ones of this. */
  countsByState(period: string): Promise<{ state: MessageState; count: number }[]> {
    return this.sql(
      `select transmission as state, sum(count) as count from invoice_tallies
       where seller_id = :sellerId
         and (transmission = any (:open) or (transmission = 'uploaded' and period = :period))
       group by 1`,
      { open: OPEN_STATES, period },
    );
  }

  async firstPeriodFrom(period: string): Promise<string | undefined> {
    const tallies = this.rows().where('period', '>=', period).orderBy('period');
    return (await tallies.select('period').first())?.period;
  }

  /** Two positions between which all invoices of these days and with these values lie. */
  async positionsOf(days: Days, values: Partial<Row<'invoiceTallies'>>): Promise<[number, number]> {
    const [span] = await this.sql<{ first: number | null; last: number | null }>(
      `select min(first_position) as first, max(last_position) as last
       from :tallies as tallies where seller_id = :sellerId`,
      { tallies: this.rows().whereBetween('day', days).where(values) },
    );
    return [span?.first ?? 0, span?.last ?? 0];
  }

  /** The rows that must be added for the period's tallies to agree with its invoices. */
  differences(period: string): Promise<NewRow<'invoiceTallies'>[]> {
    return this.sql<NewRow<'invoiceTallies'>>(DIFFERENCES, { period }).options(WHOLE_PERIOD);
  }

  add(differences: NewRow<'invoiceTallies'>[]): Promise<void> {
    return this.insert(differences);
  }
}

export class AllInvoiceTallies extends SharedTable<'invoiceTallies'> {
  protected readonly name = 'invoiceTallies';

  /**
   * Folds the rows of differences together, so that reading them stays quick. Beside another server's
   * merge it gets only some of a day's rows, whose sums matter even if their count comes to nothing.
   */
  async merge(): Promise<void> {
    await this.sql(`
      with parts as (
        delete from invoice_tallies
        where day = any (array(select distinct day from invoice_tallies where not merged))
        returning *
      ), sums as (
        select seller_id, ${GROUP}, ${sumsOf('')}, min(first_position), max(last_position), true
        from parts group by seller_id, ${GROUP}
      )
      insert into invoice_tallies (seller_id, ${GROUP}, ${FIGURES}, first_position, last_position, merged)
      select * from sums where (${FIGURES}) <> (0, 0, 0, 0, 0, 0)
    `);
  }
}
