import type { MessageState } from '@einvoice/core/api/message';
import { waitsFor } from '@einvoice/core/transmission/message';
import { isIssue } from '@einvoice/core/transmission/message-kinds';
import type { Knex } from 'knex';
import { updateRows } from '../db/update-rows';
import { messagesAbout, type MessageRow } from './messages';

// prettier-ignore
const COLUMNS = [
  'id', 'type', 'state', 'invoiceId', 'allowanceId', 'waiting', 'attemptId', 'rejectCode', 'rejectReason',
] as const;

type Link = Pick<MessageRow, (typeof COLUMNS)[number]> & { invoiceId: string };

interface Copies extends Pick<MessageRow, 'id' | 'rejectCode' | 'rejectReason'> {
  transmission: MessageState;
  voidTransmission: MessageState | null;
}

/** What the invoices or allowances say of these messages. A reissue starts afresh. */
function copiesOf(messages: Link[]): Copies[] {
  const copies = new Map<string, Copies>();
  for (const { type, state, invoiceId, allowanceId, rejectCode, rejectReason } of messages) {
    const id = allowanceId ?? invoiceId;
    const issued = copies.get(id);
    if (issued && !isIssue(type)) {
      issued.voidTransmission = state;
    } else {
      copies.set(id, { id, transmission: state, voidTransmission: null, rejectCode, rejectReason });
    }
  }
  return [...copies.values()];
}

/** Those of one invoice's messages that begin or cease to wait. */
const waitingChanges = (chain: Link[]): Pick<Link, 'id' | 'waiting'>[] =>
  chain.flatMap((message, index) => {
    const unsent = message.state === 'pending' && !message.attemptId;
    const waiting = unsent && chain.slice(0, index).some((earlier) => waitsFor(message, earlier));
    return waiting === message.waiting ? [] : { id: message.id, waiting };
  });

/**
 * Works out afresh all that follows from the states of these invoices' messages: which ones wait,
 * and the copies on the invoices and their allowances. The caller has locked the invoices.
 */
export async function refresh(trx: Knex, invoiceIds: string[]): Promise<void> {
  const messages = (await messagesAbout(trx, invoiceIds).select(COLUMNS)) as Link[];
  const chains = [...Map.groupBy(messages, ({ invoiceId }) => invoiceId).values()];
  const invoices = copiesOf(messages.filter(({ allowanceId }) => !allowanceId));
  const allowances = copiesOf(messages.filter(({ allowanceId }) => allowanceId));
  await updateRows(trx, 'messages', chains.flatMap(waitingChanges));
  await updateRows(trx, 'invoices', invoices);
  await updateRows(
    trx,
    'allowances',
    allowances.map(({ rejectCode, rejectReason, ...copies }) => copies),
  );
}
