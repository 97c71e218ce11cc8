import type { RowError } from '@einvoice/core/api/order-file';
import { differencesOf, isCalledOff, type InvoiceOutline } from '@einvoice/core/imports/difference';
import type { Cause } from '@einvoice/core/imports/faults';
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

/** What each order has in a table, under any spelling of its number. */
async function lookUp<Found>(
  orders: ReadOrder[],
  among: (orderIds: (string | null)[]) => Promise<Map<string | null, Found>>,
): Promise<Found[][]> {
  const spellings = orders.map(({ orderId }) => spellingsOf(orderId));
  const found = await among(spellings.flat());
  return spellings.map((ids) => ids.flatMap((id) => found.get(id) ?? []));
}

/** Each order's invoice or draft. A live one comes before a voided one. */
export async function usesOf(
  store: Context['store'],
  orders: ReadOrder[],
): Promise<(OrderUse | undefined)[]> {
  const uses = await lookUp(orders, (ids) =>
    store.orders.uses(ids.map((orderId) => ({ orderId }))),
  );
  return uses.map(
    (found) =>
      found.find(({ invoice, draftId }) => invoice?.status === 'issued' || draftId) ?? found[0],
  );
}

/** Each order's invoice, if a restored backup has lost it. One that stands comes first. */
export async function lossesOf(
  store: Context['store'],
  orders: ReadOrder[],
): Promise<(LostOrder | undefined)[]> {
  const losses = await lookUp(orders, (ids) => store.lostOrders.among(ids));
  return losses.map((found) => found.find(({ stands }) => stands) ?? found[0]);
}

/** Overrides the outcome of an order whose invoice a restore has lost, unless it has another by now. */
export function ifLost(
  order: ReadOrder,
  { state, skipReason }: Pick<OrderRow, 'state' | 'skipReason'>,
  lost: LostOrder | undefined,
): Partial<OrderRow> | null {
  if (!lost || skipReason === 'invoiced' || skipReason === 'held') return null;
  const { invoiceNumber, stands } = lost;
  const errorsOf = (cause: Cause): RowError[] => [
    { row: order.row, field: TEMPLATE_TITLES.orderId, ...fault(cause, invoiceNumber) },
  ];
  if (stands) {
    const outcome = isCalledOff(order)
      ? { state: 'differing' as const, errors: errorsOf('lost_called_off') }
      : { state: 'skipped' as const, errors: [] };
    return { ...outcome, skipReason: 'lost', invoiceNumber, voidedNumber: null };
  }
  return state === 'ready'
    ? { state: 'faulty', errors: errorsOf('lost_in_doubt'), sale: null, voidedNumber: null }
    : null;
}

/** Overrides the outcome of an order that differs from its invoice. */
export function ifDiffering(
  order: ReadOrder,
  invoice: InvoiceOutline | undefined,
): Pick<OrderOutcome, 'state' | 'errors'> | null {
  const errors = invoice ? differencesOf(order, invoice) : [];
  return errors.length > 0 ? { state: 'differing', errors } : null;
}
