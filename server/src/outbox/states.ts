import assert from 'node:assert';
import { canBecome, isDropped } from '@einvoice/core/transmission/message';
import { isIssue } from '@einvoice/core/transmission/message-kinds';
import {
  ABANDONED_REASON,
  changedFields,
  dependantsOf,
  historyEvents,
  type StateChange,
} from '@einvoice/core/transmission/state-change';
import type { Context } from '../context';
import { recordEvents } from '../events/history';
import type { MessageRow } from '../store/messages/messages';
import type { Transaction } from '../store/store';
import type { Document } from './documents';
import { refresh } from './refresh';
import { markVoided, queueVoid } from './voids';

/** Its message is as read under its lock. */
export type Change = StateChange<MessageRow>;

/** The document that a message issues, if it issues one. */
const issuedDocument = ({ type, invoiceId, allowanceId }: MessageRow): Document | null =>
  invoiceId && isIssue(type) ? { invoiceId, allowanceId } : null;

/** It was voided with no void message, but Turnkey or the platform turns out to have it. */
const needsVoidAfterAll = ({ message, to }: Change): boolean =>
  (message.withdrawing || isDropped(message.state)) && !isDropped(to);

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
    if (isDropped(change.to) && isIssue(change.message.type)) {
      changes.push(...dependantsOf(change, await trx.messages.after(change.message)));
    }
  }

  await trx.messages.update(
    changes.map((change) => ({ ...changedFields(change, at), withdrawing: false })),
  );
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
