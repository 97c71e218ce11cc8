import type { Knex } from 'knex';
import { v7 as uuid } from 'uuid';
import { insertRows } from '../db/insert-rows';
import type { MessageRow } from './messages';
import { refresh } from './refresh';

export type MessageDraft = Pick<
  MessageRow,
  'type' | 'reference' | 'invoiceId' | 'allowanceId' | 'content' | 'createdAt' | 'dueAt'
>;

const newRow = (draft: MessageDraft): Pick<MessageRow, 'id' | 'updatedAt'> => ({
  id: uuid(),
  updatedAt: draft.createdAt,
  ...draft,
});

/** Queues the first messages of new invoices, which have nothing to wait for. */
export const queueIssues = (trx: Knex, drafts: MessageDraft[]): Knex.Raw<void> =>
  insertRows(trx, 'messages', drafts.map(newRow));

/** Queues a message behind the earlier ones about its invoice, whose row the caller has locked. */
export async function queueMessage(trx: Knex, draft: MessageDraft): Promise<string> {
  const row = { ...newRow(draft), waiting: true };
  await insertRows(trx, 'messages', [row]);
  if (draft.invoiceId) await refresh(trx, [draft.invoiceId]);
  return row.id;
}

/**
 * Blank reports go one at a time, since their verdicts name nothing. This lets the oldest go if none
 * is under way. The caller holds the staging lock.
 */
export async function releaseBlankReport(trx: Knex.Transaction): Promise<void> {
  await trx.raw(`
    with open as (select id, position, waiting from messages
      where type = 'E0402' and state in ('pending', 'taken'))
    update messages set waiting = false
    where id = (select id from open order by position limit 1)
      and not exists (select from open where not waiting)
  `);
}
