import type { Seller } from '@einvoice/core/api/terms';
import { only, SharedTable, type Row } from './table';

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

export class Sellers extends SharedTable<'sellers'> {
  protected readonly name = 'sellers';

  all(): Promise<SellerRow[]> {
    return this.rows().orderBy('id');
  }

  get(id: number): Promise<SellerRow> {
    return only(this.rows().where({ id }), 'seller');
  }

  async update(id: number, { taxId, name, address }: Seller): Promise<void> {
    await this.rows().where({ id }).update({ taxId, name, address });
  }
}
