import { only, type NewRow, type Row } from '../table';
import { TableWithLines } from '../with-lines';

export type VersionRow = Row<'invoiceVersions'>;
export type VersionHead = Pick<VersionRow, 'id' | 'version' | 'randomCode' | 'sale'>;

/** An invoice as it stood in an earlier version. Without one, as it stands. */
export const asOf = <Invoice extends object>(
  invoice: Invoice,
  earlier: (VersionHead & Partial<Pick<VersionRow, 'items'>>) | undefined,
): Invoice =>
  earlier
    ? {
        ...invoice,
        ...earlier.sale,
        version: earlier.version,
        randomCode: earlier.randomCode,
        items: earlier.items,
      }
    : invoice;

/** What invoices said before they were corrected. */
export class InvoiceVersions extends TableWithLines<'invoiceVersions'> {
  protected readonly name = 'invoiceVersions';

  get(invoiceId: string, version: number): Promise<VersionRow> {
    return only(this.rows().where({ invoiceId, version }), 'version');
  }

  heads(ids: string[]): Promise<VersionHead[]> {
    return this.rows()
      .whereRaw('id = any (?)', [ids])
      .select('id', 'version', 'randomCode', 'sale');
  }

  /** The messages, allowances and offers that the invoice has had so far stay with this version. */
  async add(version: NewRow<'invoiceVersions'>): Promise<void> {
    await this.insert([version]);
    for (const table of ['messages', 'allowances', 'offers']) {
      await this.sql(
        `update :table: set version_id = :id
         where seller_id = :sellerId and invoice_id = :invoiceId and version_id is null`,
        { table, id: version.id, invoiceId: version.invoiceId },
      );
    }
  }
}
