import type { StatusEvent } from '@einvoice/core/api/event';
import type { InvoiceDocument } from '@einvoice/core/api/invoice';
import type { Knex } from 'knex';
import pLimit from 'p-limit';
import type { Context } from '../context';
import { getAllowance } from '../invoices/allowances';
import { getDocument } from '../invoices/queries';
import { paperOf, type Drawing } from '../proofs/paper';
import type { Renderer } from '../proofs/renderer';
import type { Settings } from '../settings';
import { buyerLetter, type News } from './buyer-letters';
import type { Mail } from './letter';

export type BuyerNotice = Pick<StatusEvent, 'invoiceId' | 'allowanceId'> & Pick<News, 'became'>;

function noticeOf({ invoiceId, allowanceId, subject, from, to }: StatusEvent): BuyerNotice | [] {
  if (subject !== 'invoice' && subject !== 'allowance') return [];
  // An annulment is news to the buyer only when it brings a voided invoice back.
  if (from === 'annulled' || (to === 'annulled' && from !== 'voided')) return [];
  return { invoiceId, allowanceId, became: to === 'voided' ? 'voided' : 'issued' };
}

/** What these events mean to those buyers who gave an address. */
export async function buyerNoticesOf(trx: Knex, events: StatusEvent[]): Promise<BuyerNotice[]> {
  const notices = events.flatMap(noticeOf);
  if (notices.length === 0) return [];
  const withAddress = new Set(
    await trx('invoices')
      .whereRaw('id = any (?)', [notices.map(({ invoiceId }) => invoiceId)])
      .whereNotNull('buyerEmail')
      .pluck('id'),
  );
  return notices.filter(({ invoiceId }) => withAddress.has(invoiceId));
}

const readNews = async (db: Knex, notice: BuyerNotice): Promise<News> => ({
  invoice: await getDocument(db, notice.invoiceId),
  allowance: notice.allowanceId ? await getAllowance(db, notice.allowanceId) : null,
  became: notice.became,
});

/** Marked as a copy, since mail records no print: the one original stays the till's to print. */
function a4Copy(settings: Settings, invoice: InvoiceDocument): Drawing {
  const paper = paperOf(settings, { invoice, copy: 'original', detail: false });
  if (invoice.printProof) paper.marks.push('副本');
  return { paper, form: 'a4', format: 'pdf' };
}

export function createBuyerMail(
  { db, settings }: Context,
  renderer: Renderer,
): (notice: BuyerNotice) => Promise<Mail> {
  // So that a backlog takes only one of the connections that sales need.
  const inTurn = pLimit(1);

  return async (notice) => {
    const news = await inTurn(readNews, db, notice);
    const { invoice, allowance, became } = news;
    const to = { name: '', address: invoice.buyerEmail ?? '' };
    const mail = { to, ...buyerLetter(settings.seller, news) };
    if (invoice.type !== 'B2B' || allowance || became !== 'issued') return mail;
    const content = await renderer.render(() => a4Copy(settings, invoice));
    return { ...mail, attachments: [{ filename: `${invoice.number}.pdf`, content }] };
  };
}
