import type { Seller } from '@einvoice/core/api/terms';
import type { Changes } from './query';
import { only, SharedTable, type NewRow, type Row } from './table';

export type SellerRow = Row<'sellers'>;

/** The one that the settings describe. */
export const FIRST_SELLER_ID = 1;

/** What an invoice or an allowance keeps of its seller, so that it stays as it was issued. */
export type SellerDetails = Pick<Row<'invoices'>, 'sellerName' | 'sellerAddress'>;

export const detailsOf = ({ name, address }: Seller): SellerDetails => ({
  sellerName: name,
  sellerAddress: address,
});

export const sellerAsIssued = ({ taxId }: Seller, document: SellerDetails): Seller => ({
  taxId,
  name: document.sellerName,
  address: document.sellerAddress,
});

// A head office may have handed all its numbers to its branches.
const HANDED_OVER = /* sql */ `
  select from tracks where head_tax_id = (select tax_id from sellers where id = :id) limit 1
`;
// Every other record comes from one of these.
const RECORDS = ['tracks', 'allowances', 'drafts', 'imports', 'products', 'customers'];
// prettier-ignore
const INCIDENTALS = [
  'api_keys', 'closed_periods', 'draws', 'filings', 'import_choices', 'incomplete_periods', 'kept_results', 'linking_tokens',
  'mail_delays', 'mailed_alerts', 'setups',
];

export class Sellers extends SharedTable<'sellers'> {
  protected readonly name = 'sellers';

  all(): Promise<SellerRow[]> {
    return this.rows().orderBy('id');
  }

  get(id: number): Promise<SellerRow> {
    return only(this.rows().where({ id }), 'seller');
  }

  find(taxId: string): Promise<SellerRow | undefined> {
    return this.rows().where({ taxId }).first();
  }

  add(seller: NewRow<'sellers'>): Promise<void> {
    return this.insert([seller]);
  }

  /** False, with nothing done, if it has records. */
  async deleteIfUnused(id: number): Promise<boolean> {
    await this.rows().where({ id }).forUpdate();
    for (const table of RECORDS) {
      const found = await this.sql('select from :table: where seller_id = :id limit 1', {
        table,
        id,
      });
      if (found.length > 0) return false;
    }
    if ((await this.sql(HANDED_OVER, { id })).length > 0) return false;
    for (const table of INCIDENTALS)
      await this.sql('delete from :table: where seller_id = :id', { table, id });
    await this.rows().where({ id }).delete();
    return true;
  }

  update(id: number, changes: Changes<SellerRow>): Promise<SellerRow> {
    return only(this.rows().where({ id }).update(changes, '*'), 'seller');
  }
}
