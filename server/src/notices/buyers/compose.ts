import { isWaiting } from '@einvoice/core/allowances/offer';
import type { DocumentStatus } from '@einvoice/core/api/terms';
import type { InvoiceHeading } from '@einvoice/core/invoices/heading';
import { isBuyersPrize } from '@einvoice/core/winners/duties';
import type { Context } from '../../context';
import { buyerUrl } from '../../invoices/buyer-link';
import { isOnBuyersCarrier } from '../../invoices/member-carrier';
import { buyersA4, type Drawing } from '../../proofs/paper';
import type { InvoiceRow } from '../../store/invoices/columns';
import { sellerAsIssued } from '../../store/sellers';
import type { MailContent } from '../content';
import { isPrizeNews, type BuyerNotice } from './notices';
import { PRIZE_MAILS, termsOf } from './prize-wording';
import {
  allowanceMail,
  invoiceMail,
  offerMail,
  replacementMail,
  withdrawalMail,
  type Purchase,
  type Sequel,
} from './wording';

export interface BuyerMail {
  content: MailContent;
  a4?: Drawing;
  /** The version of the invoice for which the buyer needs no paper once the mail is accepted. */
  deliversVersion?: number;
  /** What a winner has been told of their prize by then. */
  prizeTerms?: string;
}

async function sequelOf(context: Context, invoice: InvoiceRow, isResent: boolean): Promise<Sequel> {
  const { store } = context;
  const canLink = isOnBuyersCarrier(context, invoice);
  if (!isResent) return { canLink, refunded: 0 };
  let refunded = 0;
  const allowances = store.allowances.each({ invoiceId: invoice.id, status: 'issued' });
  for await (const { totalAmount } of allowances) refunded += totalAmount;
  const winner = await store.winners.ofInvoice(invoice.id);
  return { canLink, refunded, prize: winner && isBuyersPrize(winner) ? winner : undefined };
}

const hasA4 = ({ type }: InvoiceHeading, status: DocumentStatus): boolean =>
  type === 'B2B' && status === 'issued';

export async function composeAllowanceMail(
  context: Context,
  { invoice, url }: Omit<Purchase<InvoiceHeading>, 'seller'>,
  allowanceId: string,
  status: DocumentStatus,
): Promise<BuyerMail> {
  const allowance = await context.store.allowances.get(allowanceId);
  const seller = sellerAsIssued(context.seller, allowance);
  const content = allowanceMail({ seller, invoice, url }, status, allowance);
  return hasA4(invoice, status)
    ? { content, a4: buyersA4(context, { invoice, allowance }) }
    : { content };
}

/** Null if the notice has been overtaken, as when an offer was withdrawn before its mail left. */
export async function composeMail(
  context: Context,
  invoice: InvoiceRow,
  { allowanceId, became, position = 0 }: BuyerNotice,
): Promise<BuyerMail | null> {
  const { store, seller, clock } = context;
  const url = buyerUrl(context, invoice);
  const purchase = { seller: sellerAsIssued(seller, invoice), invoice, url };

  if (became === 'replaced') return { content: replacementMail(purchase) };
  // It was about content that is gone, and the invoice may be somebody else's by now.
  if (invoice.version > 1 && (await store.events.isCorrectedAfter(invoice.id, position)))
    return null;

  if (isPrizeNews(became)) {
    const winner = await store.winners.ofInvoice(invoice.id);
    const content = winner && PRIZE_MAILS[became](purchase, winner, clock());
    if (!content) return null;
    const isAboutPost = became === 'addressed' || became === 'posted';
    return isAboutPost ? { content } : { content, prizeTerms: termsOf(winner) };
  }
  if (became === 'withdrawn') {
    const offer = allowanceId && (await store.offers.get(allowanceId));
    return offer ? { content: withdrawalMail(purchase, offer) } : null;
  }
  if (became === 'offered') {
    const offer = allowanceId && (await store.offers.get(allowanceId));
    return offer && isWaiting(offer, clock()) ? { content: offerMail(purchase, offer) } : null;
  }

  const status = became === 'requested' || became === 'corrected' ? invoice.status : became;
  if (allowanceId) return composeAllowanceMail(context, purchase, allowanceId, status);
  const sequel = await sequelOf(context, invoice, became === 'requested');
  const content = invoiceMail(purchase, status, sequel);
  return hasA4(invoice, status)
    ? { content, a4: buyersA4(context, { invoice }), deliversVersion: invoice.version }
    : { content };
}
