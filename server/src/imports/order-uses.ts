import { differencesOf, type InvoiceOutline } from '@einvoice/core/imports/difference';
import type { Context } from '../context';
import type { ReadOrder } from '../order-files/reading';
import type { OrderOutcome } from '../store/imports/orders';
import type { OrderUse } from '../store/orders';

const PADDED_LENGTH = 10;

/** Excel saves order 00123 as 123, so a file that was mended in it may spell a number either way. */
function spellingsOf(orderId: string | null): (string | null)[] {
  const [, bare] = /^0*(\d{1,15})$/.exec(orderId ?? '') ?? [];
  if (!bare) return [orderId];
  const length = Math.max(PADDED_LENGTH - bare.length, 2) + 1;
  return [...new Set([orderId, ...Array.from({ length }, (_, zeros) => '0'.repeat(zeros) + bare)])];
}

/** What each order has here, under any spelling of its number. */
export async function usesOf(
  store: Context['store'],
  orders: ReadOrder[],
): Promise<(OrderUse | undefined)[]> {
  const spellings = orders.map(({ orderId }) => spellingsOf(orderId));
  const uses = await store.orders.uses(spellings.flat().map((orderId) => ({ orderId })));
  return spellings.map((ids) => {
    const found = ids.flatMap((id) => uses.get(id) ?? []);
    return (
      found.find(({ invoice, draftId }) => invoice?.status === 'issued' || draftId) ?? found[0]
    );
  });
}

/** The number of each order's invoice, if a restored backup has lost it. */
export async function lostNumbersOf(
  store: Context['store'],
  orders: ReadOrder[],
): Promise<(string | undefined)[]> {
  const spellings = orders.map(({ orderId }) => spellingsOf(orderId));
  const numbers = await store.lostOrders.numbersOf(spellings.flat());
  return spellings.map((ids) => ids.map((id) => numbers.get(id)).find(Boolean));
}

/** Overrides the outcome of an order that differs from its invoice. */
export function ifDiffering(
  order: ReadOrder,
  invoice: InvoiceOutline | undefined,
): Pick<OrderOutcome, 'state' | 'errors'> | null {
  const errors = invoice ? differencesOf(order, invoice) : [];
  return errors.length > 0 ? { state: 'differing', errors } : null;
}
