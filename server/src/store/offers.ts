import type { OfferState } from '@einvoice/core/api/offer';
import { RefundTable } from './refunds';
import { exists, only, SharedTable, type NewRow, type Row } from './table';

export type OfferRow = Row<'offers'>;

const HEAD_COLUMNS = ['id', 'sellerId', 'invoiceId', 'state', 'expiresAt', 'itemsBytes'] as const;

/** Without its lines, which may be megabytes. */
export type OfferHead = Pick<OfferRow, (typeof HEAD_COLUMNS)[number]>;

export class Offers extends RefundTable<'offers'> {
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

  anyWaiting(invoiceId: string, now: Date): Promise<boolean> {
    return exists(
      this.rows().where({ invoiceId, state: 'waiting' }).where('expiresAt', '>', now).select('id'),
    );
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
