import type { TransmissionCopy } from '@einvoice/core/transmission/chain';
import { issuedOn } from './days';
import type { Days } from './invoice-tallies';
import type { ExportedInvoice } from './invoices/exports';
import type { Changes } from './query';
import type { SellerDetails } from './sellers';
import { only, STREAMING, type NewRow, type Row } from './table';
import { TableWithLines } from './with-lines';

export type AllowanceRow = Row<'allowances'>;

// prettier-ignore
const HEAD_COLUMNS = [
  'id', 'position', 'invoiceId', 'number', 'period', 'issuedAt', 'status', 'voidReason', 'voidConsent',
  'voidedAt', 'itemsBytes', 'versionId', 'outsideInvoice',
] as const;

/** Without its lines, which may be megabytes. */
export type AllowanceHead = Pick<AllowanceRow, (typeof HEAD_COLUMNS)[number]>;

export interface ExportedAllowance extends Omit<
  ExportedInvoice,
  'remark' | 'payment' | 'buyerAddress'
> {
  invoiceNumber: string;
  invoiceIssuedAt: string;
  reason: string | null;
  consent: string | null;
}

const EXPORTED = /* sql */ `
  select number, invoice_number, issued_at, issued_by, status, reason, consent, void_reason,
    void_consent, transmission, void_transmission, taxable_amount, zero_rated_amount, exempt_amount,
    sales_amount, tax_amount, total_amount, items -> 0 ->> 'description' as first_item, invoice.*
  from :allowances as chosen, lateral (
    select issued_at as invoice_issued_at, type, buyer_tax_id, buyer_name, order_id, customs_clearance
    from invoices where id = invoice_id and version_id is null
    -- One that was voided before its invoice was corrected keeps the buyer that it had.
    union all
    select (select issued_at from invoices where id = invoice_id), sale ->> 'type', sale ->> 'buyerTaxId',
      sale ->> 'buyerName', sale ->> 'orderId', (sale ->> 'customsClearance')::boolean
    from invoice_versions where id = version_id
    union all
    select date::timestamp at time zone interval '+08:00', type, "buyerTaxId", "buyerName", "orderId", "customsClearance"
    from json_to_record(outside_invoice) as outside (
      date date, type text, "buyerTaxId" text, "buyerName" text, "orderId" text, "customsClearance" boolean
    ) where outside_invoice is not null
  ) as invoice
  where seller_id = :sellerId order by :order:, position
`;

export class Allowances extends TableWithLines<'allowances'> {
  protected readonly name = 'allowances';

  get(id: string): Promise<AllowanceRow> {
    return only(this.rows().where({ id }), 'allowance');
  }

  getHead(id: string): Promise<AllowanceHead> {
    return only(
      this.rows()
        .where({ id })
        .select(...HEAD_COLUMNS),
      'allowance',
    );
  }

  withNumber(number: string): Promise<AllowanceHead | undefined> {
    return this.rows()
      .where({ number })
      .select(...HEAD_COLUMNS)
      .first();
  }

  headsOf(invoiceId: string): Promise<AllowanceHead[]> {
    return this.rows()
      .where({ invoiceId })
      .orderBy('position')
      .select(...HEAD_COLUMNS);
  }

  /** Only in a long snapshot. */
  async *stream(scope: { period: string } | { days: Days }): AsyncIterable<ExportedAllowance> {
    const chosen =
      'period' in scope
        ? { allowances: this.rows().where(scope), order: 'period' }
        : { allowances: issuedOn(this.rows(), scope.days), order: 'issuedAt' };
    yield* this.sql(EXPORTED, chosen).stream(STREAMING);
  }

  add(allowance: NewRow<'allowances'>): Promise<void> {
    return this.insert([allowance]);
  }

  async update(id: string, changes: Changes<AllowanceRow>): Promise<void> {
    await this.rows().where({ id }).update(changes);
  }

  copyTransmission(copies: TransmissionCopy[]): Promise<void> {
    return this.updateEach(copies.map(({ rejectCode, rejectReason, ...copy }) => copy));
  }

  async restateSeller(ids: string[], details: SellerDetails): Promise<void> {
    await this.rows().whereRaw('id = any (?)', [ids]).update(details);
  }

  /** For those of release 0.1.0 that had no XML to take the details from. */
  async fillInSeller(details: SellerDetails): Promise<void> {
    await this.rows().where({ sellerName: '' }).update(details);
  }
}
