import type { Draft, DraftSummary } from '@einvoice/core/api/draft';
import type { Sale } from '@einvoice/core/api/invoice';
import { checkHeld, withOrderWarning } from '@einvoice/core/drafts/draft';
import type { AcceptedSale } from '@einvoice/core/invoices/sale';
import { v7 as uuid } from 'uuid';
import type { Context } from '../context';
import { extrasAfter } from '../invoices/extras';
import { verifyCodes } from '../invoices/issuing/code-check';
import type { DraftHead, DraftRow } from '../store/drafts';
import type { Tables, Transaction } from '../store/store';

export const toDraftSummary = (row: DraftHead): DraftSummary => ({
  id: row.id,
  state: row.state,
  description: row.description,
  issueAt: row.issueAt,
  createdAt: row.createdAt,
  createdBy: row.createdBy,
  closedAt: row.closedAt,
  invoiceId: row.invoiceId,
  invoiceNumber: row.invoiceNumber,
  warnings: row.warnings,
  failure: row.failure,
  ...row.sale,
});

export const toDraft = (row: DraftRow): Draft => ({ ...toDraftSummary(row), items: row.items });

export type DraftContent = Pick<
  DraftRow,
  'sale' | 'items' | 'orderId' | 'description' | 'warnings' | 'issueAt' | 'extras'
>;

const ORDER_INVOICED = 'order_already_invoiced';

export const isInvoiced = async (store: Tables, sale: Pick<Sale, 'orderId'>): Promise<boolean> =>
  (await store.orders.uses([sale])).get(sale.orderId)?.invoice?.status === 'issued';

/** Whether its order already had an invoice when the draft first named it. */
export const wasWarned = ({ warnings }: DraftHead): boolean => warnings.includes(ORDER_INVOICED);

/** Makes the checks that core cannot. They may take seconds, so call it outside a transaction. */
export async function draftContent(
  context: Context,
  accepted: AcceptedSale,
  issueAt: string | null,
): Promise<DraftContent> {
  const { items, ...sale } = accepted.sale;
  const { orderId } = sale;
  const warnings = [...accepted.warnings, ...(await verifyCodes(context, accepted.sale, null))];
  if (await isInvoiced(context.store, sale)) warnings.push(ORDER_INVOICED);
  const description = items[0]?.description ?? '';
  return { sale, items, orderId, description, warnings, issueAt, extras: null };
}

/** Gives its id. */
export async function createDraft(
  { clock }: Context,
  trx: Transaction,
  content: DraftContent,
  createdBy: string,
): Promise<string> {
  const id = uuid();
  await trx.drafts.add({
    ...content,
    id,
    state: 'held',
    createdAt: clock().toISOString(),
    createdBy,
  });
  return id;
}

/** Changes its content, or only its time. */
export async function changeDraft(
  trx: Transaction,
  id: string,
  changes: DraftContent | Pick<DraftContent, 'issueAt'>,
): Promise<void> {
  const draft = await trx.drafts.lock(id);
  checkHeld(draft);
  // The stored warning lets a second invoice through when it is due, and an edit is no consent to that.
  const isSameOrder = 'orderId' in changes && changes.orderId === draft.orderId;
  const kept = isSameOrder && { warnings: withOrderWarning(changes.warnings, wasWarned(draft)) };
  const carried = 'items' in changes && {
    extras: changes.extras ?? extrasAfter(await trx.drafts.get(id), changes),
  };
  await trx.drafts.update([
    { ...changes, ...kept, ...carried, id, revision: draft.revision + 1, failure: null },
  ]);
}

export async function dropDraft({ clock }: Context, trx: Transaction, id: string): Promise<void> {
  const draft = await trx.drafts.lock(id);
  if (draft.state === 'dropped') return;
  checkHeld(draft);
  const closedAt = clock().toISOString();
  await trx.drafts.update([{ id, state: 'dropped', closedAt, failure: null }]);
}
