import type { Page, PageQuery } from '@einvoice/core/api/page';
import type { BatchKind } from '@einvoice/core/api/print';
import { readPage } from './paging';
import { exists, only, SellerTable, type NewRow, type Row } from './table';

export type PrintRow = Row<'prints'>;

// As `awaitsPrint` and `awaitsBatch` in core. Each has a partial index.
const WAITING = {
  invoices: /* sql */ `
    select id from invoices
    where seller_id = :sellerId and print_proof and not printed and not delivered_by_mail and status = 'issued'
    order by position limit :limit`,
  winners: /* sql */ `
    select invoice_id as id from winners
    where seller_id = :sellerId and to_print and post_to is not null and claim_until >= :today
    order by position limit :limit`,
} as const;

export class Prints extends SellerTable<'prints'> {
  protected readonly name = 'prints';

  get(invoiceId: string, id: string): Promise<PrintRow> {
    return only(this.rows().where({ id, invoiceId }), 'print');
  }

  /** Of the invoice's proof, without those of its allowances' slips. */
  page(invoiceId: string, paging: PageQuery): Promise<Page<PrintRow>> {
    return readPage(this.rows().where({ invoiceId, allowanceId: null }), paging);
  }

  hasOriginal(
    of: Pick<PrintRow, 'invoiceId' | 'allowanceId'> & { forPrize?: boolean },
  ): Promise<boolean> {
    const originals = this.rows().where({ ...of, copy: 'original' });
    return exists(originals.where('state', '<>', 'cancelled'));
  }

  isInBatch(invoiceId: string): Promise<boolean> {
    const prints = this.rows().where({ invoiceId }).whereNotNull('batchId');
    return exists(prints.where('state', '<>', 'cancelled'));
  }

  /** In the order of printing. */
  ofBatch(batchId: string): Promise<PrintRow[]> {
    return this.rows().where({ batchId }).orderBy('position');
  }

  /** The ids of the invoices that a batch could take, oldest first. */
  async waiting(of: BatchKind, today: string, limit: number): Promise<string[]> {
    return (await this.sql<{ id: string }>(WAITING[of], { today, limit })).map(({ id }) => id);
  }

  add(print: NewRow<'prints'>): Promise<void> {
    return this.insert([print]);
  }

  async markSent(id: string): Promise<void> {
    await this.rows().where({ id, state: 'unknown' }).update({ state: 'sent' });
  }

  async cancel(id: string): Promise<void> {
    await this.rows().where({ id }).update({ state: 'cancelled' });
  }
}
