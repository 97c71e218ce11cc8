import type { CustomerQuery } from '@einvoice/core/api/customer';
import type { Page } from '@einvoice/core/api/page';
import { tidyCode } from '@einvoice/core/text';
import { beginningWith, inName } from './like';
import { readPage } from './paging';
import { only, SellerTable, type NewRow, type Row } from './table';

export type CustomerRow = Row<'customers'>;

// The test of single characters adds nothing but the use of the index customers_by_character.
const MATCHES = `(tax_id like :taxId or (searchable(name) like searchable(:name)
  and string_to_array(searchable(name), null) @> string_to_array(searchable(:text), null)))`;

const PUT_BACK = /* sql */ `
  update customers set invoice_id = null, previous = null, (name, emails, address, prices_include_tax) = (
    select name, emails, address, prices_include_tax from jsonb_populate_record(null::customers, customers.previous)
  ) where seller_id = :sellerId and tax_id = :taxId and invoice_id = :invoiceId
`;

/** A trigger writes each business invoice's buyer here. What the invoice leaves out stays as it was. */
export class Customers extends SellerTable<'customers'> {
  protected readonly name = 'customers';

  page({ q = '', ...paging }: CustomerQuery): Promise<Page<CustomerRow>> {
    const text = q.trim();
    const patterns = { taxId: beginningWith(tidyCode(text)), name: inName(text), text };
    return readPage(text ? this.rows().whereRaw(MATCHES, patterns) : this.rows(), paging);
  }

  find(taxId: string): Promise<CustomerRow | undefined> {
    return this.rows().where({ taxId }).first();
  }

  async save(customer: NewRow<'customers'>): Promise<void> {
    await this.upsert({ ...customer, invoiceId: null, previous: null }, [
      'taxId',
      'sellerId',
    ]).merge();
  }

  /** Leaves a customer alone whose addresses are others by now. */
  async correctEmails(taxId: string, wrong: string | null, emails: string): Promise<void> {
    await this.rows().where({ taxId, emails: wrong }).update({ emails });
  }

  async delete(taxId: string): Promise<void> {
    await only(this.rows().where({ taxId }).delete('*'), 'customer');
  }

  /** Undoes what that invoice wrote, unless something has been written since. */
  async forget(taxId: string, invoiceId: string): Promise<void> {
    await this.rows().where({ taxId, invoiceId, previous: null }).delete();
    await this.sql(PUT_BACK, { taxId, invoiceId });
  }
}
