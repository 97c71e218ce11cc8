import type { Message } from '@einvoice/core/api/message';
import type { BlankNumbers } from '@einvoice/core/api/period';
import type { Knex } from 'knex';

export interface MessageRow extends Omit<
  Message,
  'verdictDueAt' | 'advice' | 'reason' | 'settlements'
> {
  position: number;
  /** What its XML needs beyond the invoice and the allowance. */
  content: { reason: string } | BlankNumbers | null;
  withdrawing: boolean;
  attemptId: string | null;
  stagingOrder: number | null;
}

/** Locks the messages' invoices and then the messages: the order that every writer keeps. */
export async function lockMessages(trx: Knex.Transaction, ids: string[]): Promise<MessageRow[]> {
  await trx.raw(
    `select from invoices where id = any (array(select invoice_id from messages where id = any (?)))
     order by id for no key update`,
    [ids],
  );
  return trx('messages').whereRaw('id = any (?)', [ids]).orderBy('id').forNoKeyUpdate();
}

/** Oldest first. Their states hold still while the invoices' rows are locked. */
export const messagesAbout = (
  db: Knex,
  invoiceIds: string[],
): Knex.QueryBuilder<MessageRow, MessageRow[]> =>
  db('messages').whereRaw('invoice_id = any (?)', [invoiceIds]).orderBy('position');

/** All the messages about the same invoice as this one. */
export const chainOf = async (db: Knex, { invoiceId }: MessageRow): Promise<MessageRow[]> =>
  invoiceId ? messagesAbout(db, [invoiceId]) : [];

/** The later messages that rest on the invoice or allowance that this one issues. */
export const sequelsOf = async (
  db: Knex,
  { invoiceId, allowanceId, position }: MessageRow,
): Promise<MessageRow[]> =>
  db('messages')
    .where({ invoiceId, ...(allowanceId && { allowanceId }) })
    .where('position', '>', position)
    .orderBy('position');

/** Whether it was annulled, so that the platform knows its number whatever becomes of the reissue. */
export const isReissued = async (db: Knex, invoiceId: string): Promise<boolean> =>
  (await messagesAbout(db, [invoiceId])).some(({ type }) => type === 'F0701');
