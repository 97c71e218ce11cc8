import assert from 'node:assert';
import type { StatusEvent } from '@einvoice/core/api/event';
import type { MessageState } from '@einvoice/core/api/message';
import { canBecome, isDropped } from '@einvoice/core/transmission/message';
import { isIssue } from '@einvoice/core/transmission/message-kinds';
import type { Context } from '../context';
import { recordEvents } from '../events/history';
import type { MessageChanges, MessageRow } from '../store/messages/messages';
import type { Transaction } from '../store/store';
import type { Rejection } from '../turnkey/verdict';
import type { Document } from './documents';
import { refresh } from './refresh';
import { markVoided, queueVoid } from './voids';

// The platform gets this reason if it turns out to hold the document after all.
const ABANDONED_REASON = '上傳未成功，作廢';

export interface Change {
  /** As read under its lock. */
  message: MessageRow;
  to: MessageState;
  rejection?: Rejection;
  /** The key's name, where a person acted. */
  by?: string;
  /** Given with a settlement by hand, and with nothing else. */
  note?: string;
  /** For the history: the reason with which a void or an annulment is sent again. */
  reason?: string;
}

/** The document that a message issues, if it issues one. */
const issuedDocument = ({ type, invoiceId, allowanceId }: MessageRow): Document | null =>
  invoiceId && isIssue(type) ? { invoiceId, allowanceId } : null;

/** It was voided with no void message, but Turnkey or the platform turns out to have it. */
const needsVoidAfterAll = ({ message, to }: Change): boolean =>
  (message.withdrawing || isDropped(message.state)) && !isDropped(to);

function changedRow({ message, to, rejection, by, note }: Change, at: string): MessageChanges {
  const kept = to === 'abandoned' ? message : null;
  return {
    id: message.id,
    state: to,
    updatedAt: at,
    waiting: to === 'pending',
    withdrawing: false,
    attemptId: to === 'pending' ? null : message.attemptId,
    rejectCode: rejection?.code ?? kept?.rejectCode ?? null,
    rejectReason: rejection?.reason ?? kept?.rejectReason ?? null,
    settledBy: note ? by : null,
    note: note ?? null,
  };
}

function historyEvents(change: Change, at: string): StatusEvent[] {
  const { message, to, rejection, by, note, reason } = change;
  const { invoiceId, allowanceId, type: subject, state: from } = message;
  const text = note ?? reason ?? [rejection?.code, rejection?.reason].filter(Boolean).join(' ');
  return invoiceId
    ? [{ invoiceId, allowanceId, at, subject, from, to, note: text || null, by: by ?? null }]
    : [];
}

/** What depended on a document is dropped with it. */
async function dependants(trx: Transaction, { message, to, by }: Change): Promise<Change[]> {
  if (!isIssue(message.type)) return [];
  return (await trx.messages.after(message))
    .filter(({ waiting, state }) => waiting || state === 'failed')
    .map((later) => ({ message: later, to: later.waiting ? to : 'abandoned', by }));
}

/** Every change of a message's state goes through here, with all that follows from it. */
export async function changeStates(
  context: Context,
  trx: Transaction,
  asked: Change[],
): Promise<void> {
  if (asked.length === 0) return;
  const at = context.clock().toISOString();
  const changes = [...asked];
  for (const change of asked) {
    assert(
      canBecome(change.message.state, change.to),
      `${change.message.state} cannot become ${change.to}`,
    );
    if (isDropped(change.to)) changes.push(...(await dependants(trx, change)));
  }

  await trx.messages.update(changes.map((change) => changedRow(change, at)));
  await refresh(
    trx,
    changes.flatMap(({ message }) => message.invoiceId ?? []),
  );
  for (const change of changes) {
    const document = issuedDocument(change.message);
    if (document && needsVoidAfterAll(change)) await queueVoid(trx, document);
    if (document && isDropped(change.to)) {
      await markVoided(context, trx, document, { reason: ABANDONED_REASON, by: change.by ?? null });
    }
  }
  await recordEvents(
    context,
    trx,
    changes.flatMap((change) => historyEvents(change, at)),
  );
}
