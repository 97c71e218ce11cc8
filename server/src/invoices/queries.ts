import type { Invoice, InvoiceDocument, InvoiceSummary } from '@einvoice/core/api/invoice';
import type { Knex } from 'knex';
import { eventsOf } from '../events/history';
import { notFound } from '../http/problems';
import { allowancesOf, type AllowanceStatus } from './allowances';

/** An invoice with only the status of each allowance. `invoiceReply` sends the rest. */
export type StoredInvoice = Omit<Invoice, 'allowances'> & { allowances: AllowanceStatus[] };

// prettier-ignore
export const SUMMARY_COLUMNS: (keyof InvoiceSummary)[] = [
  'id', 'number', 'period', 'issuedAt', 'issuedBy', 'idempotencyKey', 'randomCode', 'orderId',
  'type', 'buyerTaxId', 'buyerName', 'buyerEmail', 'remark',
  'carrierType', 'carrierCode', 'donationCode', 'printProof', 'printed',
  'taxType', 'pricesIncludeTax', 'customsClearance', 'zeroTaxReason',
  'taxableAmount', 'zeroRatedAmount', 'exemptAmount', 'salesAmount', 'taxAmount', 'totalAmount',
  'status', 'voidReason', 'voidedAt', 'warnings',
  'transmission', 'voidTransmission', 'rejectCode', 'rejectReason',
];

export const summaries = (db: Knex): Knex.QueryBuilder<InvoiceSummary, InvoiceSummary[]> =>
  db('invoices').select(SUMMARY_COLUMNS);

export const documents = (db: Knex): Knex.QueryBuilder<InvoiceDocument, InvoiceDocument[]> =>
  db('invoices').select([...SUMMARY_COLUMNS, 'items']);

async function only(query: PromiseLike<InvoiceDocument[]>): Promise<InvoiceDocument> {
  const [document] = await query;
  if (!document) throw notFound('invoice');
  return document;
}

async function withHistory(db: Knex, document: InvoiceDocument): Promise<StoredInvoice> {
  const [events, allowances] = await Promise.all([
    eventsOf(db, document.id),
    allowancesOf(db, document.id),
  ]);
  return { ...document, events, allowances };
}

export const getDocument = (db: Knex, id: string): Promise<InvoiceDocument> =>
  only(documents(db).where({ id }));

export const getInvoice = async (db: Knex, id: string): Promise<StoredInvoice> =>
  withHistory(db, await getDocument(db, id));

/** Whatever changes an invoice, its allowances or its prints takes this lock first. */
export const lockInvoice = async (trx: Knex.Transaction, id: string): Promise<StoredInvoice> =>
  withHistory(trx, await only(documents(trx).where({ id }).forNoKeyUpdate()));

/** The same lock, without reading the invoice. */
export async function lockInvoiceRow(trx: Knex.Transaction, id: string): Promise<void> {
  const invoice = await trx('invoices').where({ id }).forNoKeyUpdate().first('id');
  if (!invoice) throw notFound('invoice');
}

/** The size of its lines and its allowances' lines. Zero if there is no such invoice. */
export async function invoiceBytes(db: Knex, id: string | Knex.QueryBuilder): Promise<number> {
  const [invoice]: { bytes: number }[] = await db.raw(
    `select octet_length(items::text)
       + (select coalesce(sum(items_bytes), 0) from allowances where invoice_id = invoices.id) as bytes
     from invoices where id = ?`,
    [id],
  );
  return invoice?.bytes ?? 0;
}
