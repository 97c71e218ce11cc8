import type { StatusEvent } from '../api/event';
import type { MessageState } from '../api/message';
import type { MessageRecord } from './record';

// The platform gets this reason if it turns out to hold the document after all.
export const ABANDONED_REASON = '上傳未成功，作廢';

export interface StateChange<Kept extends MessageRecord = MessageRecord> {
  message: Kept;
  to: MessageState;
  rejection?: { code: string | null; reason: string | null };
  /** The key's name, where a person acted. */
  by?: string;
  /** Given with a settlement by hand, and with nothing else. */
  note?: string;
  /** For the history: the reason with which a void or an annulment is sent again. */
  reason?: string;
}

export function changedFields(
  { message, to, rejection, by, note }: StateChange,
  at: string,
): Partial<Omit<MessageRecord, 'content'>> & { id: string } {
  const kept = to === 'abandoned' ? message : null;
  return {
    id: message.id,
    state: to,
    updatedAt: at,
    waiting: to === 'pending',
    attemptId: to === 'pending' ? null : message.attemptId,
    rejectCode: rejection?.code ?? kept?.rejectCode ?? null,
    rejectReason: rejection?.reason ?? kept?.rejectReason ?? null,
    settledBy: note ? by : null,
    note: note ?? null,
  };
}

export function historyEvents(change: StateChange, at: string): StatusEvent[] {
  const { message, to, rejection, by, note, reason } = change;
  const { invoiceId, allowanceId, type: subject, state: from } = message;
  const text = note ?? reason ?? [rejection?.code, rejection?.reason].filter(Boolean).join(' ');
  return invoiceId
    ? [{ invoiceId, allowanceId, at, subject, from, to, note: text || null, by: by ?? null }]
    : [];
}

/** What depended on a document is dropped with it. `later` are the messages that follow its own. */
export const dependantsOf = <Kept extends MessageRecord>(
  { to, by }: StateChange<Kept>,
  later: Kept[],
): StateChange<Kept>[] =>
  later
    .filter(({ waiting, state }) => waiting || state === 'failed')
    .map((message) => ({ message, to: message.waiting ? to : 'abandoned', by }));
