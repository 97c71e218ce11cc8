import type { DraftState } from '@einvoice/core/api/draft';
import type { OfferState } from '@einvoice/core/api/offer';
import { SellerTable, SharedTable, type NewRow, type Row } from '../table';

/** With the state of its draft or offer. A draft that is still held could not be issued. */
export type DueCallback = Row<'ecpayCallbacks'> & { state: DraftState | OfferState };

export class EcpayCallbacks extends SellerTable<'ecpayCallbacks'> {
  protected readonly name = 'ecpayCallbacks';

  async save(callback: NewRow<'ecpayCallbacks'>): Promise<void> {
    await this.upsert(callback, ['id']).merge();
  }

  async remove(id: string): Promise<void> {
    await this.rows().where({ id }).delete();
  }
}

// The limit keeps this to index probes, however many drafts and offers there are.
const TAKE_DUE = /* sql */ `
  with due as (
    select callback.*, state from ecpay_callbacks as callback, lateral (
      select state from drafts
      where id = callback.id and (state <> 'held' or failure is not null and not failure_told)
      union all select state from offers where id = callback.id and state <> 'waiting'
      limit 1
    ) as subject
    limit :limit for update of callback skip locked
  ), closed as (
    delete from ecpay_callbacks where id in (select id from due where state <> 'held')
  ), failed as (
    update ecpay_callbacks set failure_told = true where id in (select id from due where state = 'held')
  )
  table due
`;

/** All sellers' callbacks leave through the same queue. */
export class AllEcpayCallbacks extends SharedTable<'ecpayCallbacks'> {
  protected readonly name = 'ecpayCallbacks';

  /** They are due no longer once the transaction commits. */
  takeDue(limit: number): Promise<DueCallback[]> {
    return this.sql(TAKE_DUE, { limit });
  }
}
