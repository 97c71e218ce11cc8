import type { Message } from '@einvoice/core/api/message';
import type { NumberRange } from '@einvoice/core/api/track';
import type { Knex } from 'knex';
import { v7 as uuid } from 'uuid';
import { insertRows } from '../db/insert-rows';

export interface BlankNumbers {
  period: string;
  prefix: string;
  ranges: NumberRange[];
}

export interface MessageDraft extends Pick<
  Message,
  'type' | 'reference' | 'invoiceId' | 'allowanceId' | 'createdAt' | 'dueAt'
> {
  /** What its XML needs beyond the invoice and the allowance. */
  content: { reason: string } | BlankNumbers | null;
}

/** Queues the first messages of new invoices, which have nothing to wait for. */
export const queueIssues = (trx: Knex, drafts: MessageDraft[]): Promise<void> =>
  insertRows(
    trx,
    'messages',
    drafts.map((draft) => ({ id: uuid(), ...draft })),
  );

/** Queues a message behind the earlier ones about its invoice, whose row the caller has locked. */
export const queueMessage = (trx: Knex, draft: MessageDraft): Promise<void> =>
  queueIssues(trx, [draft]);
