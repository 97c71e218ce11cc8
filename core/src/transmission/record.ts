import type { Message } from '../api/message';
import type { BlankNumbers, Share } from '../api/period';
import { ADVICE, adviceKey } from './error-advice';
import { verdictDueAt } from './message';
import { settlementsOf } from './settlement';

/** A message as it is kept. */
export interface MessageRecord extends Omit<
  Message,
  'shareOf' | 'verdictDueAt' | 'advice' | 'reason' | 'settlements'
> {
  /** Set once Turnkey has been given a file for it. */
  attemptId: string | null;
  content: { reason: string } | BlankNumbers | Share | null;
}

/** A message before it is queued. */
export type NewMessage = Pick<
  MessageRecord,
  'type' | 'reference' | 'invoiceId' | 'allowanceId' | 'content' | 'createdAt' | 'dueAt'
>;

/** `chain` is all the messages about its invoice. */
export function toMessage(
  row: MessageRecord,
  chain: MessageRecord[],
  hasDatabase: boolean,
): Message {
  const advice = adviceKey(row.rejectCode);
  const due = verdictDueAt(row.type, row.updatedAt, hasDatabase);
  return {
    id: row.id,
    type: row.type,
    state: row.state,
    reference: row.reference,
    shareOf: row.content && 'parts' in row.content ? row.content.sellerTaxId : undefined,
    invoiceId: row.invoiceId,
    allowanceId: row.allowanceId,
    createdAt: row.createdAt,
    updatedAt: row.updatedAt,
    dueAt: row.dueAt,
    waiting: row.waiting,
    rejectCode: row.rejectCode,
    rejectReason: row.rejectReason,
    settledBy: row.settledBy,
    note: row.note,
    verdictDueAt: row.state === 'taken' ? due.toISOString() : null,
    reason: row.content && 'reason' in row.content ? row.content.reason : null,
    settlements: settlementsOf(row, chain),
    ...(advice && { advice: ADVICE[advice] }),
  };
}
