import type { PostalAddress } from '@einvoice/core/api/winner';
import { isOwnPrint, isPrintForPrize } from '@einvoice/core/invoices/prints';
import { notFound, Refusal } from '@einvoice/core/refusal';
import type { Context } from '../context';
import { invoiceOf, type Document } from '../outbox/documents';
import type { Tables } from '../store/store';
import type { StoredSubject } from './paper';
import type { PrintRecord } from './prints';

const addressOf = ({ buyerName, buyerAddress }: StoredSubject['invoice']): PostalAddress | null =>
  buyerAddress ? { recipient: buyerName ?? '', address: buyerAddress } : null;

/** What a print shows, or without one, what the next print would. */
export async function subjectOf(
  store: Tables,
  now: Date,
  { invoiceId, allowanceId }: Document,
  print?: PrintRecord,
): Promise<StoredSubject> {
  if (allowanceId) {
    const allowance = await store.allowances.get(allowanceId);
    return { allowance, invoice: await invoiceOf(store, { invoiceId, allowanceId }) };
  }
  const invoice = await store.invoices.get(invoiceId);
  const winner = await store.winners.ofInvoice(invoiceId);
  // A print from before the draw stays a copy, and so becomes one whose prize has since been paid.
  const forPrize = (print?.forPrize ?? true) && isPrintForPrize(invoice, winner, now);
  const printed = forPrize ? winner?.printedAt : invoice.printed;
  const buyersAddress = print?.batchId ? addressOf(invoice) : null;
  const postTo = forPrize ? winner?.postTo : buyersAddress;
  return {
    invoice,
    copy: print?.copy ?? (printed ? 'reprint' : 'original'),
    detail: Boolean(print?.detail || postTo),
    isForBuyer: forPrize,
    postTo,
  };
}

/** A detail by itself may replace one that a batch lost, so it has the same address. */
export async function asDetailAlone(
  store: Tables,
  subject: StoredSubject,
  invoiceId: string,
): Promise<StoredSubject> {
  if (subject.allowance || subject.isForBuyer) return subject;
  const isInBatch = await store.prints.isInBatch(invoiceId);
  return isInBatch ? { ...subject, postTo: addressOf(subject.invoice) } : subject;
}

/** A key may have the original drawn only while the print is its own. */
export const asDrawnFor = (print: PrintRecord, keyName: string, now: Date): PrintRecord =>
  isOwnPrint(print, keyName, now) ? print : { ...print, copy: 'reprint' };

export const wasCancelled = (): Refusal =>
  new Refusal('print_not_allowed', 'This print was cancelled. Record a new one.');

export async function printToDraw(
  { store, clock }: Context,
  document: Document,
  id: string,
  keyName: string,
): Promise<PrintRecord> {
  const print = await store.prints.get(document.invoiceId, id);
  if (print.allowanceId !== document.allowanceId) throw notFound('print');
  if (print.state === 'cancelled') throw wasCancelled();
  return asDrawnFor(print, keyName, clock());
}
