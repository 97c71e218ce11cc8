import type { Setback } from '@einvoice/core/api/problem';
import { checkHeld } from '@einvoice/core/drafts/draft';
import { toSetback } from '@einvoice/core/refusal';
import { forSellerWithId, type Context, type ServerContext } from '../context';
import { checkOrderIsFree } from '../invoices/issuing/conditions';
import { isOwnFault, issueInvoice, type Issued } from '../invoices/issuing/issue';
import { readInvoice } from '../invoices/replies';
import { eachInTurn, type Pass } from '../scheduler/job';
import type { DraftRow } from '../store/drafts';
import type { OrderUse } from '../store/orders';
import { wasWarned } from './drafts';

const KEY_PREFIX = 'draft:';
const DRAFTS_AT_ONCE = 100;

const issueAsRead = (context: Context, draft: DraftRow, caller: string): Promise<Issued> =>
  issueInvoice(context, {
    sale: { ...draft.sale, items: draft.items },
    // The other warnings are found afresh.
    warnings: draft.warnings.filter((warning) => warning === 'proof_required'),
    backdate: null,
    draft: { id: draft.id, revision: draft.revision },
    caller,
    key: KEY_PREFIX + draft.id,
    extras: draft.extras,
  });

/** Gives the draft's one invoice, however often it is asked, and by whom. */
export async function issueDraft(context: Context, id: string, caller: string): Promise<Issued> {
  const draft = await context.store.drafts.get(id);
  if (draft.invoiceId) return { ...(await readInvoice(context, draft.invoiceId)), replayed: true };
  checkHeld(draft);
  return issueAsRead(context, draft, caller).catch((error: unknown) => {
    if (toSetback(error).code === 'draft_closed') return issueDraft(context, id, caller);
    throw error;
  });
}

/** If somebody has invoiced the order by hand meanwhile, a person must decide on a second invoice. */
function checkNotOvertaken(draft: DraftRow, use: OrderUse | undefined): void {
  if (!use?.invoice || wasWarned(draft)) return;
  if (use.invoice.idempotencyKey.startsWith(KEY_PREFIX)) return;
  checkOrderIsFree({ ...use, draftId: null }, 'unless_voided');
}

async function tryDraft(
  context: Context,
  draft: DraftRow,
  use?: OrderUse,
): Promise<Setback | null> {
  try {
    checkNotOvertaken(draft, use);
    await issueAsRead(context, draft, draft.createdBy);
    return null;
  } catch (error) {
    const failure = toSetback(error);
    if (failure.detail !== draft.failure?.detail)
      await context.store.drafts.noteFailure(draft, failure);
    return failure;
  }
}

async function issueDue(context: Context, { thorough, signal }: Pass): Promise<void> {
  const { store, clock } = context;
  let cursor: string | undefined;
  do {
    const page = await store.drafts.due(clock(), { cursor, limit: DRAFTS_AT_ONCE });
    // A draft's own fault seldom goes away, and finding out may ask the tax authority again.
    const heads = page.items.filter(({ failure }) => thorough || !failure || !isOwnFault(failure));
    const drafts = await store.drafts.asRead(heads);
    const uses = await store.orders.uses(drafts);
    const failures = await Promise.all(
      drafts.map((draft) => tryDraft(context, draft, uses.get(draft.orderId))),
    );
    if (failures.some((failure) => failure && !isOwnFault(failure))) return;
    cursor = page.nextCursor ?? undefined;
  } while (cursor && !signal.aborted);
}

export async function issueDueDrafts(server: ServerContext, pass: Pass): Promise<void> {
  const sellers = await server.store.allSellers.drafts.sellersWithDue(server.clock());
  await eachInTurn(sellers, async ({ sellerId }) =>
    issueDue(await forSellerWithId(server, sellerId), pass),
  );
}
