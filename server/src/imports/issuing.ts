import assert from 'node:assert';
import type { Setback } from '@einvoice/core/api/problem';
import { TEMPLATE_TITLES } from '@einvoice/core/imports/template';
import { toSetback } from '@einvoice/core/refusal';
import pLimit from 'p-limit';
import { forSellerWithId, type Context, type ServerContext } from '../context';
import type { Idempotency } from '../idempotency/once';
import { isOwnFault, issueInvoice } from '../invoices/issuing/issue';
import { isAnybodySelling } from '../invoices/issuing/rush';
import { eachInTurn, type Pass } from '../scheduler/job';
import type { ImportHead } from '../store/imports/imports';
import type { OrderOutcome, OrderRow } from '../store/imports/orders';
import { IMPORT_KEY_PREFIX } from '../store/orders';
import { noteImported } from '../tracks/import-journal';
import { recordProgress } from './progress';

/** Few, if a till's sale would wait behind them, or if each may be a call to the tax authority. */
const ordersAtOnce = (context: Context): number =>
  isAnybodySelling(context) || context.settings.codeCheck ? 16 : 250;

/**
 * Progress is recorded, and a stop is noticed, after this many. A crash repeats the turn, so a slow
 * import has short ones.
 */
const ordersPerTurn = (context: Context): number => Math.min(1000, 8 * ordersAtOnce(context));

const NOTHING = { skipReason: null, errors: [], invoiceId: null, invoiceNumber: null };
const TITLES: Partial<Record<string, string>> = TEMPLATE_TITLES;

function outcomeOf({ position: row }: OrderRow, setback: Setback): OrderOutcome {
  const { code, detail, invoiceId = null, invoiceNumber = null } = setback;
  if (code === 'order_taken') {
    const skipReason = invoiceId ? 'invoiced' : 'held';
    return { ...NOTHING, state: 'skipped', skipReason, invoiceId, invoiceNumber };
  }
  const faults = setback.errors ?? [{ field: 'orderId', code: 'not_allowed', message: detail }];
  const errors = faults.map((fault) => ({
    ...fault,
    row,
    field: TITLES[fault.field] ?? fault.field,
  }));
  return { ...NOTHING, state: 'faulty', errors };
}

/** Each order has its own idempotency key, so after a crash it gets the invoice that it had. */
const keyOf = (from: ImportHead, { position }: OrderRow): Pick<Idempotency, 'caller' | 'key'> => ({
  caller: from.confirmedBy ?? assert.fail(),
  key: `${IMPORT_KEY_PREFIX}${from.id}:${position}`,
});

/** Of a stopped import, the orders that a crash has not left with an invoice. */
async function calledOff(
  { store }: Context,
  from: ImportHead,
  orders: OrderRow[],
): Promise<OrderRow[]> {
  if (!from.stopped) return [];
  const records = await store.idempotencyRecords.find(orders.map((order) => keyOf(from, order)));
  return orders.filter((order) => !records.some(({ key }) => key === keyOf(from, order).key));
}

async function issueOrder(
  context: Context,
  from: ImportHead,
  order: OrderRow,
): Promise<OrderOutcome> {
  const key = keyOf(from, order);
  const sale = order.sale ?? assert.fail();
  const { invoice } = await issueInvoice(
    context,
    { sale, warnings: [], backdate: null, ...key, oncePerOrder: 'unless_voided' },
    { canWait: true },
  );
  return { ...NOTHING, state: 'issued', invoiceId: invoice.id, invoiceNumber: invoice.number };
}

/** Gives whether the import can go on. */
async function issueSome(context: Context, from: ImportHead): Promise<boolean> {
  const { items } = await context.store.importOrders.page(from.id, {
    state: 'ready',
    limit: ordersPerTurn(context),
  });
  const stopped = await calledOff(context, from, items);
  const settled = stopped.map((order): OrderRow => ({
    ...order,
    state: 'skipped',
    skipReason: 'stopped',
  }));
  const setbacks: Setback[] = [];
  const limit = pLimit(ordersAtOnce(context));
  await limit.map(
    items.filter((order) => !stopped.includes(order)),
    async (order) => {
      if (setbacks.length > 0) return;
      limit.concurrency = ordersAtOnce(context);
      try {
        settled.push({ ...order, ...(await issueOrder(context, from, order)) });
      } catch (error) {
        const setback = toSetback(error);
        if (isOwnFault(setback)) settled.push({ ...order, ...outcomeOf(order, setback) });
        else setbacks.push(setback);
      }
    },
  );
  await noteImported(context, settled);
  await recordProgress(context, from.id, settled, setbacks[0] ?? null);
  return setbacks.length === 0;
}

/** Confirmed imports take turns, so that a short one need not wait for a long one. */
export async function issueImports(server: ServerContext, { signal }: Pass): Promise<void> {
  const stuck = new Set<string>();
  while (!signal.aborted) {
    const confirmed = await server.store.allSellers.imports.inState('issuing');
    const moving = confirmed.filter(({ id }) => !stuck.has(id));
    if (moving.length === 0) return;
    await eachInTurn(moving, async (each) => {
      const context = await forSellerWithId(server, each.sellerId);
      if (!(await issueSome(context, each))) stuck.add(each.id);
    });
  }
}
