import type { Setback } from '@einvoice/core/api/problem';
import { count } from '@einvoice/core/imports/counts';
import { KEPT_DAYS } from '@einvoice/core/imports/limits';
import { DAY, later } from '@einvoice/core/time';
import type { Context } from '../context';
import type { OrderRow } from '../store/imports/orders';
import { withErrorsOf } from './errors';
import { ifDiffering } from './order-uses';

/** Compares those that have been invoiced since the preview with their invoices. */
async function compared({ store }: Context, orders: OrderRow[]): Promise<OrderRow[]> {
  const skipped = orders.filter(({ state }) => state === 'skipped');
  const invoices = await store.orders.outlines(skipped.flatMap(({ invoiceId }) => invoiceId ?? []));
  return orders.map((order) => {
    const invoice = invoices.get(order.invoiceId);
    return invoice
      ? { ...order, ...ifDiffering({ ...order, row: order.position }, invoice) }
      : order;
  });
}

/** Stores what became of some orders, and ends the import with its last. */
export async function recordProgress(
  context: Context,
  id: string,
  settled: OrderRow[],
  failure: Setback | null,
): Promise<void> {
  const { store, clock } = context;
  const outcomes = await compared(context, settled);
  await store.transaction(async (trx) => {
    const before = await trx.imports.lock(id);
    const { ready, skipped, differing, faulty, issued, totalAmount } = before;
    const counts = { ready, skipped, differing, faulty, issued, totalAmount };
    const orders = await trx.importOrders.settle(id, outcomes);
    for (const order of orders) {
      count(counts, { ...order, state: 'ready' }, -1);
      count(counts, order);
    }
    if (counts.faulty > faulty) {
      const errors = withErrorsOf((await trx.imports.get(id)).errors, orders);
      await trx.imports.update(id, { errors });
    }
    const expiresAt = later(clock(), KEPT_DAYS.done * DAY).toISOString();
    await trx.imports.update(id, {
      ...counts,
      // After a restore, this warns whoever would bring the file again.
      failure: before.failure?.code === 'maybe_issued' ? before.failure : failure,
      ...(counts.ready === 0 && { state: 'done', expiresAt }),
    });
  });
}
