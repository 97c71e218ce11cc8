import type { SaleExtras } from '../../db/column-types';
import { issuedOn } from '../days';
import type { Days } from '../invoice-tallies';
import { HEAD_COLUMNS, type InvoiceHead } from '../invoices/columns';
import { SellerTable } from '../table';

export interface Selection {
  days: Days;
  onlyVoided: boolean;
  onlyWinners: boolean;
}

export interface Standing {
  /** By live allowances, with what waiting offers have reserved. */
  refunded: number;
  prizeAmount: number | null;
  /** Without the lines' remarks, which may be megabytes. */
  extras: SaleExtras | null;
}

const STANDINGS = /* sql */ `
  select (select prize_amount from winners where invoice_id = asked and seller_id = :sellerId) as prize_amount,
    (select extras::jsonb - 'remarks' from invoices where id = asked) as extras,
    (select coalesce(sum(total_amount), 0) from allowances where invoice_id = asked and status = 'issued')
    + (select coalesce(sum(total_amount), 0) from offers
       where invoice_id = asked and state = 'waiting' and expires_at > :now) as refunded
  from unnest(:ids::uuid[]) with ordinality as each (asked, place) order by place
`;

const DAY_COUNTS = /* sql */ `
  select day, sum(count) as count from invoice_tallies
  where seller_id = :sellerId and day between :from and :to and (status = 'voided' or not :onlyVoided)
  group by day order by day desc
`;

const WINNERS_DAY_COUNTS = /* sql */ `
  select day, count(*) from winners, lateral (
    select date(issued_at at time zone interval '+08:00') as day, status from invoices where id = invoice_id limit 1
  ) as invoice
  where seller_id = :sellerId and day between :from and :to and (status = 'voided' or not :onlyVoided)
  group by day order by day desc
`;

/** The invoices as ECPay's clients ask for them: by number, and in numbered pages. */
export class EcpayInvoices extends SellerTable<'invoices'> {
  protected readonly name = 'invoices';

  /** Newest first. The index of numbers begins with the period. */
  withNumber(number: string, periods: string[]): Promise<InvoiceHead[]> {
    const invoices = this.rows().where({ number }).whereIn('period', periods);
    return invoices.orderBy('period', 'desc').select(...HEAD_COLUMNS);
  }

  /** In the order of `ids`. */
  standings(ids: string[], now: Date): Promise<Standing[]> {
    return this.sql(STANDINGS, { ids, now });
  }

  /** Latest first. */
  dayCounts(selection: Selection): Promise<{ day: string; count: number }[]> {
    const { days, onlyVoided, onlyWinners } = selection;
    const [from, to] = days;
    return this.sql(onlyWinners ? WINNERS_DAY_COUNTS : DAY_COUNTS, { from, to, onlyVoided });
  }

  /** Latest first. All the invoices of those days lie between the `positions`. */
  slice(
    { days, onlyVoided, onlyWinners }: Selection,
    positions: [number, number],
    { offset, limit }: { offset: number; limit: number },
  ): Promise<InvoiceHead[]> {
    let invoices = issuedOn(this.rows().whereBetween('position', positions), days);
    if (onlyVoided) invoices = invoices.where({ status: 'voided' });
    if (onlyWinners) invoices = invoices.whereRaw('id in (select invoice_id from winners)');
    const inOrder = invoices.orderBy('issuedAt', 'desc').orderBy('position', 'desc');
    return inOrder
      .offset(offset)
      .limit(limit)
      .select(...HEAD_COLUMNS);
  }
}
