import type { BatchKind, WaitingPrints } from '@einvoice/core/api/print';
import { awaitsPrint } from '@einvoice/core/invoices/issuing';
import { awaitsBatch, MAX_BATCH_SIZE, MAX_WAITING_COUNT } from '@einvoice/core/invoices/prints';
import { taiwanDate } from '@einvoice/core/time';
import type { Context } from '../../context';
import { toInvoiceSummary, toWinner } from '../../invoices/replies';
import type { InvoiceHead } from '../../store/invoices/columns';
import type { Tables, Transaction } from '../../store/store';

/** Of the invoices' lines, of which it holds about 3,000. A PDF has them all in memory at once. */
const MAX_BATCH_BYTES = 500_000;

export async function countWaiting({ store, clock }: Context): Promise<WaitingPrints> {
  const waiting = (of: BatchKind): Promise<string[]> =>
    store.prints.waiting(of, taiwanDate(clock()), MAX_WAITING_COUNT);
  const invoices = await waiting('invoices');
  const [oldest] = await store.invoices.heads(invoices.slice(0, 1));
  return {
    invoices: invoices.length,
    winners: (await waiting('winners')).length,
    oldestInvoice: oldest && { number: oldest.number, issuedAt: oldest.issuedAt },
  };
}

/** The ids of the oldest that wait, as far as they fit into one batch. The first always does. */
export async function nextInLine(store: Tables, of: BatchKind, now: Date): Promise<string[]> {
  const ids = await store.prints.waiting(of, taiwanDate(now), MAX_BATCH_SIZE);
  let bytes = 0;
  for (const [index, id] of ids.entries()) {
    bytes += await store.invoices.bytes(id);
    if (bytes > MAX_BATCH_BYTES) return ids.slice(0, Math.max(index, 1));
  }
  return ids;
}

/** Asked under the invoice's lock, since a print or a void may have come first. */
export async function stillWaits(
  context: Context,
  trx: Transaction,
  of: BatchKind,
  locked: InvoiceHead,
): Promise<boolean> {
  if (of === 'invoices') return awaitsPrint(toInvoiceSummary(context, locked));
  const winner = await trx.winners.ofInvoice(locked.id);
  return winner !== undefined && awaitsBatch(toWinner(winner, locked, context.clock()));
}
