import type { OfferState } from '@einvoice/core/api/offer';
import { TableWithLines } from './with-lines';
import { exists, only, SharedTable, type NewRow, type Row } from './table';

export type OfferRow = Row<'offers'>;

const HEAD_COLUMNS = ['id', 'sellerId', 'invoiceId', 'state', 'expiresAt', 'itemsBytes'] as const;

/** Without its lines, which may be megabytes. */
export type OfferHead = Pick<OfferRow, (typeof HEAD_COLUMNS)[number]>;

const NOT_AGREED = /* sql */ `
  select invoice_number as number, count(*) over () as count from offers
  where seller_id = :sellerId and state in ('declined', 'expired') and closed_at > :since and version_id is null
    and (select status from invoices where id = offers.invoice_id) = 'issued'
    and id = (
      select allowance_id from events where invoice_id = offers.invoice_id
        and (subject = 'offer' and "to" <> 'withdrawn' or subject = 'allowance' and "to" = 'issued')
      order by position desc limit 1
    )
  order by closed_at desc, position desc limit 1
`;

export class Offers extends TableWithLines<'offers'> {
  protected readonly name = 'offers';

  get(id: string): Promise<OfferRow> {
    return only(this.rows().where({ id }), 'offer');
  }

  getHead(id: string): Promise<OfferHead> {
    return only(
      this.rows()
        .where({ id })
        .select(...HEAD_COLUMNS),
      'offer',
    );
  }

  withNumber(invoiceId: string, allowanceNumber: string): Promise<OfferHead | undefined> {
    return this.rows()
      .where({ invoiceId, allowanceNumber })
      .select(...HEAD_COLUMNS)
      .first();
  }

  anyWaiting(invoiceId: string, now: Date): Promise<boolean> {
    return exists(
      this.rows().where({ invoiceId, state: 'waiting' }).where('expiresAt', '>', now).select('id'),
    );
  }

  /** How many invoices have had no offer or allowance since one fell through, and the latest's number. */
  async notAgreed(since: Date): Promise<{ count: number; number: string } | undefined> {
    return (await this.sql<{ count: number; number: string }>(NOT_AGREED, { since }))[0];
  }

  add(offer: NewRow<'offers'>): Promise<void> {
    return this.insert([offer]);
  }

  async close(id: string, state: OfferState, closedAt: string): Promise<void> {
    await this.rows().where({ id }).update({ state, closedAt });
  }
}

/** One look finds the offers that have run out, however many sellers there are. */
export class AllOffers extends SharedTable<'offers'> {
  protected readonly name = 'offers';

  overdue(now: Date): Promise<OfferHead[]> {
    return this.rows()
      .where({ state: 'waiting' })
      .where('expiresAt', '<=', now)
      .select(...HEAD_COLUMNS);
  }
}
