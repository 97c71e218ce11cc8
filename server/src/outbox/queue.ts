import { v7 as uuid } from 'uuid';
import type { MessageRow } from '../store/messages/messages';
import type { Transaction } from '../store/store';
import type { NewRow } from '../store/table';
import { refresh } from './refresh';

export type MessageDraft = Pick<
  MessageRow,
  'type' | 'reference' | 'invoiceId' | 'allowanceId' | 'content' | 'createdAt' | 'dueAt'
> &
  Partial<Pick<MessageRow, 'versionId'>>;

export const messageRow = (draft: MessageDraft): NewRow<'messages'> => ({
  id: uuid(),
  updatedAt: draft.createdAt,
  ...draft,
});

/** Queues a message behind the earlier ones about its invoice, whose row the caller has locked. */
export async function queueMessage(trx: Transaction, draft: MessageDraft): Promise<string> {
  const row = { ...messageRow(draft), waiting: true };
  await trx.messages.add([row]);
  if (draft.invoiceId) await refresh(trx, [draft.invoiceId]);
  return row.id;
}
