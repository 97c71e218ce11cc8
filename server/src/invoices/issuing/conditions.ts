import type { Sale } from '@einvoice/core/api/invoice';
import { checkReplaceable } from '@einvoice/core/invoices/replacing';
import { Refusal } from '@einvoice/core/refusal';
import type { KnownSeller } from '../../context';
import type { DraftRevision } from '../../store/drafts';
import type { OrderUse } from '../../store/orders';
import type { Tables } from '../../store/store';

/** `unless_voided` lets an order have a new invoice once its last has been voided. */
export type OncePerOrder = 'unless_voided' | 'ever';

/** What must still be so at the moment when a sale gets its number. */
export interface Conditions {
  /** Refuses the sale, as `order_taken`, if its order has an invoice or a held draft. */
  oncePerOrder?: OncePerOrder;
  /** The draft that it was read from, which is marked as issued in the same commit. */
  draft?: DraftRevision;
  /** The voided invoice that it takes the place of, which no other may have taken. */
  replaces?: string | null;
}

type Conditional = Conditions & { sale: Sale };

export interface Gate {
  /** The orders that it has not looked up. The commit must find them unused. */
  presumedFree: string[];
  /** Refuses a sale whose conditions do not hold. */
  check(sale: Conditional): void;
  /** Tells of a sale that got its number, since the next in the same commit may be its twin. */
  note(sale: Conditional, invoice: NonNullable<OrderUse['invoice']>): void;
}

export function checkOrderIsFree(use: OrderUse | undefined, rule: OncePerOrder): void {
  if (use?.invoice && (use.invoice.status === 'issued' || rule === 'ever')) {
    const { id: invoiceId, number: invoiceNumber } = use.invoice;
    const detail = `This order already has invoice ${invoiceNumber}.`;
    throw new Refusal('order_taken', detail, { invoiceId, invoiceNumber });
  }
  if (use?.draftId) throw new Refusal('order_taken', 'This order already has a draft.');
}

/**
 * Reads what the conditions of one commit's sales depend on. Drafts are locked, so they need a
 * transaction. Orders and replacements do not: any new invoice changes its track, and the commit then
 * starts over. A quick attempt leaves the orders to the commit's own statement, which saves a round trip.
 */
export async function openGate(
  seller: KnownSeller,
  store: Tables,
  sales: Conditional[],
  isQuick: boolean,
): Promise<Gate> {
  const draftIds = sales.flatMap(({ draft }) => draft?.id ?? []);
  const drafts = draftIds.length > 0 ? await store.drafts.lockAll(draftIds) : [];
  const held = drafts.filter(({ state }) => state === 'held');
  const revisions = new Map(held.map(({ id, revision }) => [id, revision]));
  const orders = sales.flatMap(({ sale, oncePerOrder }) => (oncePerOrder ? sale : []));
  const uses = await store.orders.uses(isQuick ? [] : orders);
  const originals = await store.replacements.find(sales.flatMap(({ replaces }) => replaces ?? []));

  return {
    presumedFree: isQuick ? orders.flatMap(({ orderId }) => orderId ?? []) : [],
    check({ sale, oncePerOrder, draft, replaces }) {
      if (seller.retiredAt)
        throw new Refusal('seller_retired', `The seller ${seller.taxId} has been retired.`);
      if (oncePerOrder) checkOrderIsFree(uses.get(sale.orderId), oncePerOrder);
      if (replaces) checkReplaceable(originals.get(replaces));
      if (draft && revisions.get(draft.id) !== draft.revision) {
        throw new Refusal('draft_closed', 'This draft has just been changed, issued or dropped.');
      }
    },
    note({ sale: { orderId }, draft, replaces }, invoice) {
      if (orderId) uses.set(orderId, { orderId, invoice, draftId: null });
      if (draft) revisions.delete(draft.id);
      if (replaces)
        originals.set(replaces, { id: replaces, status: 'voided', replacement: invoice });
    },
  };
}
