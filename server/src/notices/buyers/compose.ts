import { isWaiting } from '@einvoice/core/allowances/offer';
import { isBuyersPrize } from '@einvoice/core/winners/duties';
import type { Context } from '../../context';
import { buyerUrl } from '../../invoices/buyer-link';
import { buyersA4, type Drawing } from '../../proofs/paper';
import type { InvoiceRow } from '../../store/invoices/columns';
import { sellerAsIssued } from '../../store/sellers';
import { facts, money, type Fact } from '../facts';
import type { MailContent } from '../content';
import { isPrizeNews, type BuyerNotice } from './notices';
import { PRIZE_MAILS } from './prize-wording';
import { allowanceMail, invoiceMail, offerMail } from './wording';

export interface BuyerMail {
  content: MailContent;
  a4?: Drawing;
  /** Which of the seller's duties is done once the mail is accepted. */
  settles?: 'delivery' | 'prize notice';
}

/** What has become of an invoice since its first mail. */
async function laterFacts({ store }: Context, invoiceId: string): Promise<Fact[]> {
  let refunded = 0;
  for await (const { totalAmount } of store.allowances.each({ invoiceId, status: 'issued' })) {
    refunded += totalAmount;
  }
  const winner = await store.winners.ofInvoice(invoiceId);
  return facts({
    已折讓金額: refunded > 0 && money(refunded),
    // The prize's own mail is sent only once, and may have gone to the wrong address.
    中獎金額: winner?.notifiedAt && isBuyersPrize(winner) && money(winner.prizeAmount),
  });
}

/** Null if the notice has been overtaken, as when an offer was withdrawn before its mail left. */
export async function composeMail(
  context: Context,
  invoice: InvoiceRow,
  { allowanceId, became }: BuyerNotice,
): Promise<BuyerMail | null> {
  const { store, seller, clock } = context;
  const url = buyerUrl(context, invoice);
  const purchase = { seller: sellerAsIssued(seller, invoice), invoice, url };

  if (isPrizeNews(became)) {
    const winner = await store.winners.ofInvoice(invoice.id);
    const content = winner && PRIZE_MAILS[became](purchase, winner, clock());
    return content ? { content, settles: became === 'won' ? 'prize notice' : undefined } : null;
  }
  if (became === 'offered') {
    const offer = allowanceId && (await store.offers.get(allowanceId));
    return offer && isWaiting(offer, clock()) ? { content: offerMail(purchase, offer) } : null;
  }

  const status = became === 'requested' ? invoice.status : became;
  const hasA4 = invoice.type === 'B2B' && status === 'issued';
  if (allowanceId) {
    const allowance = await store.allowances.get(allowanceId);
    purchase.seller = sellerAsIssued(seller, allowance);
    const content = allowanceMail(purchase, status, allowance);
    return hasA4 ? { content, a4: buyersA4(context, { invoice, allowance }) } : { content };
  }
  const since = became === 'requested' ? await laterFacts(context, invoice.id) : [];
  const content = invoiceMail(purchase, status, since);
  return hasA4 ? { content, a4: buyersA4(context, { invoice }), settles: 'delivery' } : { content };
}
