import type { Allowance } from '@einvoice/core/api/allowance';
import type { InvoiceSummary } from '@einvoice/core/api/invoice';
import type { Knex } from 'knex';
import { fetchInBatches } from '../snapshot';

// prettier-ignore
const SHARED = [
  'number', 'issuedAt', 'issuedBy', 'status', 'voidReason', 'transmission', 'voidTransmission',
  'taxableAmount', 'zeroRatedAmount', 'exemptAmount', 'salesAmount', 'taxAmount', 'totalAmount',
] as const;
const OF_SALE = ['type', 'buyerTaxId', 'buyerName', 'customsClearance', 'orderId'] as const;

/** What an invoice and an allowance both have. */
export type DocumentRow = Pick<InvoiceSummary, (typeof SHARED | typeof OF_SALE)[number]> & {
  firstItem: string;
};
export type InvoiceRow = DocumentRow & Pick<InvoiceSummary, 'remark'>;
export type AllowanceRow = DocumentRow &
  Pick<Allowance, 'invoiceNumber'> & { invoiceIssuedAt: string };

const firstItem = (db: Knex, table: string): Knex.Raw =>
  db.raw("??.items -> 0 ->> 'description' as first_item", [table]);

export const invoiceRows = (trx: Knex.Transaction, period: string): AsyncIterable<InvoiceRow[]> =>
  fetchInBatches(
    trx,
    trx('invoices')
      .select(...SHARED, ...OF_SALE, 'remark', firstItem(trx, 'invoices'))
      .where({ period })
      .orderBy('number'),
  );

export const allowanceRows = (
  trx: Knex.Transaction,
  period: string,
): AsyncIterable<AllowanceRow[]> =>
  fetchInBatches(
    trx,
    trx('allowances')
      .join('invoices', 'invoices.id', 'invoiceId')
      .select(...SHARED.map((column) => `allowances.${column}`), firstItem(trx, 'allowances'))
      .select(...OF_SALE, 'invoiceNumber', { invoiceIssuedAt: 'invoices.issuedAt' })
      .where('allowances.period', period)
      .orderBy('allowances.position'),
  );
