import { waitsFor } from '@einvoice/core/transmission/message';
import { isIssue } from '@einvoice/core/transmission/message-kinds';
import type { TransmissionCopy } from '../store/invoices/invoices';
import type { MessageRow } from '../store/messages/messages';
import type { Transaction } from '../store/store';

type Link = MessageRow & { invoiceId: string };

/** What the invoices or allowances say of these messages. A reissue starts afresh. */
function copiesOf(messages: Link[]): TransmissionCopy[] {
  const copies = new Map<string, TransmissionCopy>();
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
export async function refresh(trx: Transaction, invoiceIds: string[]): Promise<void> {
  const messages = (await trx.messages.about(invoiceIds)) as Link[];
  const chains = [...Map.groupBy(messages, ({ invoiceId }) => invoiceId).values()];
  await trx.messages.update(chains.flatMap(waitingChanges));
  await trx.invoices.copyTransmission(copiesOf(messages.filter(({ allowanceId }) => !allowanceId)));
  await trx.allowances.copyTransmission(
    copiesOf(messages.filter(({ allowanceId }) => allowanceId)),
  );
}
