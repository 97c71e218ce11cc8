import type { Page, PageQuery } from '@einvoice/core/api/page';
import { readPage } from './paging';
import { exists, only, SellerTable, type NewRow, type Row } from './table';

export type PrintRow = Row<'prints'>;

export class Prints extends SellerTable<'prints'> {
  protected readonly name = 'prints';

  get(invoiceId: string, id: string): Promise<PrintRow> {
    return only(this.rows().where({ id, invoiceId }), 'print');
  }

  /** Of the invoice's proof, without those of its allowances' slips. */
  page(invoiceId: string, paging: PageQuery): Promise<Page<PrintRow>> {
    return readPage(this.rows().where({ invoiceId, allowanceId: null }), paging);
  }

  hasOriginal(invoiceId: string, allowanceId: string | null): Promise<boolean> {
    const originals = this.rows().where({ invoiceId, allowanceId, copy: 'original' });
    return exists(originals.where('state', '<>', 'cancelled'));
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
