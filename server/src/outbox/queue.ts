import { v7 as uuid } from 'uuid';
import type { MessageRow } from '../store/messages/messages';
import type { Transaction } from '../store/store';
import type { NewRow } from '../store/table';
import { refresh } from './refresh';

export type MessageDraft = Pick<
  MessageRow,
  'type' | 'reference' | 'invoiceId' | 'allowanceId' | 'content' | 'createdAt' | 'dueAt'
>;

const newRow = (draft: MessageDraft): NewRow<'messages'> => ({
  id: uuid(),
  updatedAt: draft.createdAt,
  ...draft,
});

/** Queues the first messages of new invoices, which have nothing to wait for. */
export const queueIssues = (trx: Transaction, drafts: MessageDraft[]): Promise<void> =>
  trx.messages.add(drafts.map(newRow));

/** Queues a message behind the earlier ones about its invoice, whose row the caller has locked. */
export async function queueMessage(trx: Transaction, draft: MessageDraft): Promise<string> {
  const row = { ...newRow(draft), waiting: true };
  await trx.messages.add([row]);
  if (draft.invoiceId) await refresh(trx, [draft.invoiceId]);
  return row.id;
}
