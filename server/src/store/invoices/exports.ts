import type { Line } from '@einvoice/core/api/invoice';
import { snakeCase } from '../../db/names';
import { issuedOn } from '../days';
import type { Days } from '../invoice-tallies';
import type { Query } from '../query';
import { SellerTable, STREAMING } from '../table';
import type { InvoiceRow } from './columns';

/** A period, or some days with two positions between which all their invoices lie. */
export type InvoiceScope = { period: string } | { days: Days; positions: [number, number] };

// prettier-ignore
const INVOICE_COLUMNS = [
  'number', 'issuedAt', 'issuedBy', 'status', 'voidReason', 'voidConsent', 'transmission', 'voidTransmission',
  'type', 'buyerTaxId', 'buyerName', 'buyerAddress', 'orderId', 'remark', 'payment', 'customsClearance',
  'taxableAmount', 'zeroRatedAmount', 'exemptAmount', 'salesAmount', 'taxAmount', 'totalAmount',
] as const;

// prettier-ignore
const COLUMNS_BESIDE_LINES = [
  'number', 'issuedAt', 'issuedBy', 'status', 'type', 'buyerTaxId', 'buyerName', 'orderId', 'payment',
  'pricesIncludeTax', 'taxableAmount',
] as const;

export interface ExportedInvoice extends Pick<InvoiceRow, (typeof INVOICE_COLUMNS)[number]> {
  firstItem: string | null;
}

export type ItemisedInvoice = Pick<InvoiceRow, (typeof COLUMNS_BESIDE_LINES)[number] | 'items'>;

type LineRow = Omit<ItemisedInvoice, 'items'> & { line: Line; lineCount: number };

const INVOICES = /* sql */ `
  select ${INVOICE_COLUMNS.map(snakeCase).join()},
    case when :withFirstItem then items -> 0 ->> 'description' end as first_item
  from :invoices as chosen where seller_id = :sellerId order by :order:
` as const;

const LINES = /* sql */ `
  select ${COLUMNS_BESIDE_LINES.map(snakeCase).join()}, line, line_count
  from :invoices as chosen, json_array_length(items) as line_count,
    json_array_elements(items) with ordinality as lines (line, place)
  where seller_id = :sellerId order by :order:, place
` as const;

/** Streams of invoices, which work only in a long snapshot. */
export class InvoiceExports extends SellerTable<'invoices'> {
  protected readonly name = 'invoices';

  /** Each scope comes in the order of the index that finds it. */
  private within(scope: InvoiceScope): { invoices: Query<InvoiceRow>; order: keyof InvoiceRow } {
    if ('period' in scope) return { invoices: this.rows().where(scope), order: 'number' };
    const near = this.rows().whereBetween('position', scope.positions);
    return { invoices: issuedOn(near, scope.days), order: 'position' };
  }

  async *stream(
    scope: InvoiceScope,
    { withFirstItem = false } = {},
  ): AsyncIterable<ExportedInvoice> {
    yield* this.sql(INVOICES, { ...this.within(scope), withFirstItem }).stream(STREAMING);
  }

  /** Fetched line by line, since a batch of whole invoices could take gigabytes. */
  async *streamItemised(scope: InvoiceScope): AsyncIterable<ItemisedInvoice> {
    const rows: AsyncIterable<LineRow> = this.sql(LINES, this.within(scope)).stream(STREAMING);
    const lines: Line[] = [];
    for await (const row of rows) {
      if (lines.push(row.line) === row.lineCount) yield { ...row, items: lines.splice(0) };
    }
  }
}
