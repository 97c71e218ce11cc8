import { differencesOf, type InvoiceOutline } from '@einvoice/core/imports/difference';
import { fault } from '@einvoice/core/imports/row-errors';
import { TEMPLATE_TITLES } from '@einvoice/core/imports/template';
import type { Context } from '../context';
import type { ReadOrder } from '../order-files/reading';
import type { LostOrder } from '../store/imports/lost-orders';
import type { OrderOutcome, OrderRow } from '../store/imports/orders';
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

/** Each order's invoice, if a restored backup has lost it. */
export async function lossesOf(
  store: Context['store'],
  orders: ReadOrder[],
): Promise<(LostOrder | undefined)[]> {
  const spellings = orders.map(({ orderId }) => spellingsOf(orderId));
  const lost = await store.lostOrders.among(spellings.flat());
  return spellings.map((ids) => ids.map((id) => lost.get(id)).find(Boolean));
}

/** Overrides the outcome of an order that is ready only because a restore has lost its invoice. */
export function ifLost(
  { position: row, state }: Pick<OrderRow, 'position' | 'state'>,
  lost: LostOrder | undefined,
): Partial<OrderRow> | null {
  if (!lost || state !== 'ready') return null;
  const { invoiceNumber, stands } = lost;
  if (stands) return { state: 'skipped', skipReason: 'lost', invoiceNumber, voidedNumber: null };
  const error = { row, field: TEMPLATE_TITLES.orderId, ...fault('lost_in_doubt', invoiceNumber) };
  return { state: 'faulty', errors: [error], sale: null, voidedNumber: null };
}

/** Overrides the outcome of an order that differs from its invoice. */
export function ifDiffering(
  order: ReadOrder,
  invoice: InvoiceOutline | undefined,
): Pick<OrderOutcome, 'state' | 'errors'> | null {
  const errors = invoice ? differencesOf(order, invoice) : [];
  return errors.length > 0 ? { state: 'differing', errors } : null;
}
