import type { InvoiceQuery, InvoiceSummary } from '@einvoice/core/api/invoice';
import type { Page } from '@einvoice/core/api/page';
import { tidyNumber } from '@einvoice/core/invoice-number';
import { MAX_TOTAL } from '@einvoice/core/money';
import { periodEnd, periodOfDate, periodStart } from '@einvoice/core/period';
import { halfWidth } from '@einvoice/core/text';
import { DAY, later, taiwanDate } from '@einvoice/core/time';
import type { Context } from '../context';
import type { Caller } from '../http/access';
import type { Days } from '../store/invoice-tallies';
import type { InvoiceHead } from '../store/invoices/columns';
import type { InvoiceFilter } from '../store/invoices/search';
import { mapPage } from '../store/paging';
import type { Store } from '../store/store';
import { asSeenBy } from './buyer-link';
import { toInvoiceSummary } from './replies';

const EXACT_FILTERS = ['status', 'transmission', 'type', 'issuedBy'] as const;

function daysAsked({ period, from = '2000-01-01', to = '2999-12-31' }: InvoiceQuery): Days {
  if (!period) return [from, to];
  const first = taiwanDate(periodStart(period));
  const last = taiwanDate(later(periodEnd(period), -DAY));
  return [from > first ? from : first, to < last ? to : last];
}

/** `caller` is the asking key's name, to which an idempotency key belongs. */
async function filterOf(store: Store, query: InvoiceQuery, caller: string): Promise<InvoiceFilter> {
  const { period, from, to, orderId, idempotencyKey: key } = query;
  const asked = EXACT_FILTERS.filter((name) => query[name]);
  const exact = Object.fromEntries(asked.map((name) => [name, query[name]]));
  const filter: InvoiceFilter = { values: [exact], mailRefused: query.mailRefused };

  if (query.awaitingPrint)
    filter.values.push({
      printProof: true,
      printed: false,
      deliveredByMail: false,
      status: 'issued',
    });
  if (key) {
    const records = await store.idempotencyRecords.find([{ caller, key }]);
    filter.ids = records.map(({ invoiceId }) => invoiceId);
    filter.values.push({ idempotencyKey: key });
  }
  if (orderId) filter.values.push({ orderId });
  if (query.memberId) filter.values.push({ memberId: halfWidth(query.memberId) });
  if (query.number) {
    filter.values.push({ number: tidyNumber(query.number) });
    // The index of numbers begins with the period.
    filter.periods = await store.tracks.periods();
  }
  const { minAmount = 0, maxAmount = MAX_TOTAL } = query;
  // With one amount, the index gives the invoices in order.
  if (minAmount === maxAmount) filter.values.push({ totalAmount: minAmount });
  else if (minAmount > 0 || maxAmount < MAX_TOTAL) filter.amounts = [minAmount, maxAmount];
  if (filter.amounts) filter.among = await store.invoiceSearch.positionsIfFew(filter.amounts);

  // Each filter has an index. Days and combinations have none, so the tallies say where to look.
  if (period || from || to || asked.length > 1) {
    const days = daysAsked(query);
    filter.span = { days, positions: await store.invoiceTallies.positionsOf(days, exact) };
  }
  return filter;
}

export async function listInvoices(
  context: Context,
  query: InvoiceQuery,
  caller: Caller,
): Promise<Page<InvoiceSummary>> {
  const { store } = context;
  const toSummary = (row: InvoiceHead): InvoiceSummary =>
    asSeenBy(caller.role, toInvoiceSummary(context, row));
  const filter = await filterOf(store, query, caller.name);
  if (!query.q?.trim()) return mapPage(await store.invoiceSearch.page(filter, query), toSummary);

  const [from, to] = daysAsked(query);
  const tracks = await store.tracks.usedBetween(periodOfDate(from), periodOfDate(to));
  return mapPage(await store.invoiceSearch.pageHolding(query.q, filter, tracks, query), toSummary);
}
