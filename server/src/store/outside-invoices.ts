import type { OutsideInvoiceSummary, OutsideSale } from '@einvoice/core/api/outside-invoice';
import type { Page } from '@einvoice/core/api/page';
import { v7 as uuid } from 'uuid';
import { readPage, type Paging } from './paging';
import { only, SellerTable, type Row } from './table';

export type OutsideInvoiceRow = Row<'outsideInvoices'>;

/** Invoices that another system issued. Each row's lock does for its allowances what an invoice's does. */
export class OutsideInvoices extends SellerTable<'outsideInvoices'> {
  protected readonly name = 'outsideInvoices';

  get(id: string): Promise<OutsideInvoiceRow> {
    return only(this.rows().where({ id }), 'outside invoice');
  }

  page(filter: { number?: string }, paging: Paging): Promise<Page<OutsideInvoiceSummary>> {
    return readPage(this.rows().where(filter).select('id', 'position', 'number', 'date'), paging);
  }

  async lock(id: string): Promise<void> {
    await only(this.rows().where({ id }).forNoKeyUpdate().select('id'), 'invoice');
  }

  /** Locks the one with this number in this year. It is added first, unless it has been entered before. */
  async lockFor(sale: OutsideSale): Promise<OutsideInvoiceRow> {
    const { number, date } = sale;
    await this.upsert({ id: uuid(), number, date, sale }).ignore();
    const inYear = this.rows().whereRaw('extract(year from date) = extract(year from ?::date)', [
      date,
    ]);
    return only(inYear.where({ number }).forNoKeyUpdate(), 'outside invoice');
  }

  async save(id: string, sale: OutsideSale): Promise<void> {
    await this.rows().where({ id }).update({ date: sale.date, sale });
  }
}
