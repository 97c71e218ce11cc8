import type { InvoiceQuery, InvoiceSummary } from '@einvoice/core/api/invoice';
import { DEFAULT_PAGE_SIZE, type Page } from '@einvoice/core/api/page';
import { periodEnd, periodStart } from '@einvoice/core/period';
import { DAY, dayStart, later, taiwanDate } from '@einvoice/core/time';
import type { Knex } from 'knex';
import { readPage } from '../db/paging';
import { findReceipts } from '../http/idempotency';
import { SUMMARY_COLUMNS } from './queries';
import { search } from './search';
import { positionsOfDays } from './tallies';

const EXACT_FILTERS = ['status', 'transmission', 'type', 'issuedBy'] as const;

async function keepToDays(
  db: Knex,
  invoices: Knex.QueryBuilder,
  from = '2000-01-01',
  to = '2999-12-31',
): Promise<void> {
  invoices
    .whereBetween('position', await positionsOfDays(db, from, to))
    .where('issuedAt', '>=', dayStart(from))
    .where('issuedAt', '<', later(dayStart(to), DAY));
}

/** `caller` is the asking key's name, to which an idempotency key belongs. */
export async function listInvoices(
  db: Knex,
  query: InvoiceQuery,
  caller: string,
): Promise<Page<InvoiceSummary>> {
  const { period, from, to, idempotencyKey: key, q, cursor, limit = DEFAULT_PAGE_SIZE } = query;
  const invoices = db('invoices');
  for (const filter of EXACT_FILTERS) {
    if (query[filter]) invoices.where(filter, query[filter]);
  }
  if (query.awaitingPrint) invoices.where({ printProof: true, printed: false, status: 'issued' });
  if (from || to) await keepToDays(db, invoices, from, to);
  if (period) {
    const lastDay = taiwanDate(later(periodEnd(period), -DAY));
    await keepToDays(db, invoices, taiwanDate(periodStart(period)), lastDay);
  }
  if (key) {
    const [receipt] = await findReceipts(db, [{ caller, key }]);
    invoices.where({ id: receipt?.invoiceId ?? null, idempotencyKey: key });
  }
  if (q?.trim()) {
    if (cursor) invoices.where('position', '<', cursor);
    invoices.whereIn('position', await search(db, invoices, q, limit + 1));
  }
  return readPage(invoices.select(SUMMARY_COLUMNS), query);
}
