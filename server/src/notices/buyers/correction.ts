import { splitEmails } from '@einvoice/core/invoices/buyer';
import { later } from '@einvoice/core/time';
import type { Context } from '../../context';
import { recordEvents } from '../../events/history';
import type { EventRow } from '../../store/events';
import type { InvoiceHead } from '../../store/invoices/columns';
import type { Transaction } from '../../store/store';
import { TIME_TO_MAIL } from '../../winners/news';
import { isAmong } from './outcome';

interface Correction {
  /** Locked, and as it was before. */
  invoice: InvoiceHead;
  buyerEmail: string;
  by: string;
}

const mailNotes = (history: EventRow[], step: string): string[] =>
  history.flatMap(({ subject, to, note }) => (subject === 'mail' && to === step && note) || []);

const wasSentTo = (history: EventRow[], address: string): boolean =>
  isAmong(mailNotes(history, 'sent').flatMap(splitEmails), address);

/** With no outcome in the history, its mail may be leaving at this moment. */
export const mayHaveLink = (history: EventRow[], address: string): boolean =>
  wasSentTo(history, address) ||
  !mailNotes(history, 'refused').some((note) => note.startsWith(`${address} (`));

/** Takes back what may have been done by a stranger, or said to one. What the staff did stands. */
async function resetWinner(
  context: Context,
  trx: Transaction,
  { invoice: { id: invoiceId }, by }: Correction,
  history: EventRow[],
): Promise<void> {
  const winner = await trx.winners.ofInvoice(invoiceId);
  if (!winner) return;
  const at = context.clock().toISOString();
  const isByStaff = (step: string): boolean =>
    Boolean(history.findLast(({ subject, to }) => subject === 'prize' && to === step)?.by);

  if (winner.postTo && !isByStaff('addressed')) {
    await trx.winners.update(invoiceId, {
      postTo: null,
      addressedAt: null,
      slipIsOutdated: winner.printedAt !== null,
    });
    await recordEvents(context, trx, [{ invoiceId, at, subject: 'prize', to: 'addressed', by }]);
  }
  if (winner.notifiedAt && !winner.postedAt && !isByStaff('notified')) {
    const unreachedFrom = later(at, TIME_TO_MAIL).toISOString();
    await trx.winners.update(invoiceId, { notifiedAt: null, mailedTerms: null, unreachedFrom });
  }
}

/** A mistyped address may be a stranger's, who must not go on acting as the buyer. */
export async function correctAddresses(
  context: Context,
  trx: Transaction,
  correction: Correction,
): Promise<void> {
  const { invoice, buyerEmail } = correction;
  const { id, buyerTaxId, buyerEmail: before } = invoice;
  await trx.invoices.update(id, { buyerEmail });
  // Or the till would offer the wrong address for the next sale.
  if (buyerTaxId) await trx.customers.correctEmails(buyerTaxId, before, buyerEmail);

  const history = await trx.events.of(id);
  const addresses = splitEmails(buyerEmail);
  const dropped = splitEmails(before).filter((address) => !isAmong(addresses, address));
  if (!dropped.some((address) => mayHaveLink(history, address))) return;
  await trx.invoices.update(id, {
    linkVersion: invoice.linkVersion + 1,
    deliveredByMail: invoice.deliveredByMail && addresses.some((each) => wasSentTo(history, each)),
  });
  await resetWinner(context, trx, correction, history);
}
