import type { StatusEvent } from '@einvoice/core/api/event';
import { splitEmails } from '@einvoice/core/invoices/buyer';
import pLimit from 'p-limit';
import { forSellerWithId, type Context, type ServerContext } from '../context';
import { paperOf, type Drawing } from '../proofs/paper';
import { rendererOf } from '../proofs/renderer';
import type { AwaitingEvent } from '../store/events';
import type { InvoiceRow } from '../store/invoices/columns';
import { sellerAsIssued } from '../store/sellers';
import { buyerText, type News } from './buyer-wording';
import type { Mail } from './mail-text';

export type BuyerNotice = Pick<StatusEvent, 'invoiceId' | 'allowanceId'> & Pick<News, 'became'>;

function noticeOf({ invoiceId, allowanceId, subject, from, to }: AwaitingEvent): BuyerNotice | [] {
  if (subject !== 'invoice' && subject !== 'allowance') return [];
  // An annulment is news to the buyer only when it brings a voided invoice back.
  if (from === 'annulled' || (to === 'annulled' && from !== 'voided')) return [];
  return { invoiceId, allowanceId, became: to === 'voided' ? 'voided' : 'issued' };
}

/** What these events mean to those buyers who gave an address. */
export const buyerNoticesOf = (events: AwaitingEvent[]): BuyerNotice[] =>
  events.filter(({ hasBuyerEmail }) => hasBuyerEmail).flatMap(noticeOf);

/** Marked as a copy, since mail records no print: the one original stays the till's to print. */
function a4Copy(context: Context, invoice: InvoiceRow): Drawing {
  const paper = paperOf(context, { invoice, copy: 'original', detail: false });
  if (invoice.printProof) paper.marks.push('副本');
  return { paper, form: 'a4', format: 'pdf' };
}

export function createBuyerMail(server: ServerContext): (notice: BuyerNotice) => Promise<Mail> {
  // So that a backlog takes only one of the connections that sales need.
  const oneAtATime = pLimit(1);

  return async ({ invoiceId, allowanceId, became }) => {
    const { context, invoice, allowance } = await oneAtATime(async () => {
      const { sellerId } = await server.store.allSellers.invoices.identify(invoiceId);
      const context = await forSellerWithId(server, sellerId);
      const invoice = await context.store.invoices.get(invoiceId);
      const allowance = allowanceId ? await context.store.allowances.get(allowanceId) : null;
      return { context, invoice, allowance };
    });
    const seller = sellerAsIssued(context.seller, allowance ?? invoice);
    const to = splitEmails(invoice.buyerEmail).map((address) => ({ name: '', address }));
    const mail = { to, ...buyerText(seller, { invoice, allowance, became }) };
    if (invoice.type !== 'B2B' || allowance || became !== 'issued') return mail;
    const content = await rendererOf(server).render(() => a4Copy(context, invoice));
    return { ...mail, attachments: [{ filename: `${invoice.number}.pdf`, content }] };
  };
}
