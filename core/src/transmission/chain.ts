import type { InvoiceSummary } from '../api/invoice';
import { waitsFor } from './message';
import { isIssue } from './message-kinds';
import type { MessageRecord } from './record';

// A chain is all the messages about one invoice, oldest first.

type Link = MessageRecord & { invoiceId: string };

/** The states of its messages that an invoice or an allowance copies, so that lists need no join. */
export type TransmissionCopy = Pick<
  InvoiceSummary,
  'id' | 'transmission' | 'voidTransmission' | 'rejectCode' | 'rejectReason'
>;

/** What the invoices or allowances say of these messages. A reissue starts afresh. */
export function copiesOf(messages: Link[]): TransmissionCopy[] {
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
export const waitingChanges = (chain: Link[]): Pick<Link, 'id' | 'waiting'>[] =>
  chain.flatMap((message, index) => {
    const unsent = message.state === 'pending' && !message.attemptId;
    const waiting = unsent && chain.slice(0, index).some((earlier) => waitsFor(message, earlier));
    return waiting === message.waiting ? [] : { id: message.id, waiting };
  });
