import type { InvoiceSummary } from '@einvoice/core/api/invoice';
import type { Knex } from 'knex';

// prettier-ignore
const SHARED = [
  'number', 'issuedAt', 'status', 'transmission', 'voidTransmission',
  'taxableAmount', 'zeroRatedAmount', 'exemptAmount', 'salesAmount', 'taxAmount', 'totalAmount',
] as const;
const OF_SALE = ['type', 'buyerTaxId', 'customsClearance'] as const;

/** What every export needs of an invoice or an allowance. Each adds its own columns. */
export type DocumentRow = Pick<InvoiceSummary, (typeof SHARED | typeof OF_SALE)[number]>;
export type AllowanceRow = DocumentRow & { invoiceNumber: string };

export const invoiceRows = (db: Knex, period: string): Knex.QueryBuilder =>
  db('invoices')
    .select(...SHARED, ...OF_SALE)
    .where({ period })
    .orderBy('number');

export const allowanceRows = (db: Knex, period: string): Knex.QueryBuilder =>
  db('allowances')
    .join('invoices', 'invoices.id', 'invoiceId')
    .select(...SHARED.map((column) => `allowances.${column}`), ...OF_SALE, 'invoiceNumber')
    .where('allowances.period', period)
    .orderBy('allowances.position');
