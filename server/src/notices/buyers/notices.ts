import type { StatusEvent } from '@einvoice/core/api/event';
import type { DocumentStatus } from '@einvoice/core/api/terms';
import type { AwaitingEvent } from '../../store/events';
import type { InvoiceHead } from '../../store/invoices/columns';
import type { SharedStore, Store } from '../../store/store';

/** `reminded` is `won` once more, at the seller's request. */
const PRIZE_NEWS = ['won', 'reminded', 'changed', 'addressed', 'posted'] as const;
export type PrizeNews = (typeof PRIZE_NEWS)[number];

export const isPrizeNews = (became: string): became is PrizeNews =>
  (PRIZE_NEWS as readonly string[]).includes(became);

/** What is queued. The mail is written only when it leaves, from how things then stand. */
export interface BuyerNotice extends Pick<StatusEvent, 'invoiceId' | 'allowanceId'> {
  /** `replaced` is for those whom a correction has taken off the invoice. */
  became:
    DocumentStatus | 'corrected' | 'replaced' | 'requested' | 'offered' | 'withdrawn' | PrizeNews;
  /** In place of the invoice's addresses. */
  to?: string;
  /** Of its event. Absent from what release 0.1.0 queued. */
  position?: number;
  /** When it is tried again for one address, and what the history already says of that one. */
  retry?: { address: string; wasRefused: boolean; wasDeferred?: boolean };
}

function newsIn({ subject, from, to }: AwaitingEvent): BuyerNotice['became'] | null {
  if (subject === 'prize') return isPrizeNews(to) ? to : null;
  if (subject === 'offer' && to === 'waiting') return 'offered';
  if (subject === 'offer') return to === 'withdrawn' ? to : null;
  if (subject === 'mail') return to === 'requested' ? to : null;
  if (subject !== 'invoice' && subject !== 'allowance') return null;
  if (to === 'corrected') return to;
  // Any other annulment is news to the buyer only when it brings a voided invoice back.
  if (from === 'annulled' || (to === 'annulled' && from !== 'voided')) return null;
  return to === 'voided' ? 'voided' : 'issued';
}

/** What a buyer who missed the invoice's mail has probably missed too, and still needs. */
async function* missedNotices(store: Store, invoiceId: string): AsyncIterable<BuyerNotice> {
  if (await store.winners.ofInvoice(invoiceId))
    yield { invoiceId, allowanceId: null, became: 'reminded' };
  for await (const { id } of store.offers.each({ invoiceId, state: 'waiting' })) {
    yield { invoiceId, allowanceId: id, became: 'offered' };
  }
  if ((await store.invoices.getHead(invoiceId)).type !== 'B2B') return;
  for (const { id, status } of await store.allowances.headsOf(invoiceId)) {
    if (status === 'issued') yield { invoiceId, allowanceId: id, became: 'issued' };
  }
}

/** Whether a later request has queued the same mail, as the invoice's own or as a missed notice. */
export async function isOvertaken(
  store: Store,
  { type }: Pick<InvoiceHead, 'type'>,
  { invoiceId, allowanceId, became, position, to }: BuyerNotice,
): Promise<boolean> {
  const isRepeated = allowanceId
    ? became === 'offered' || (became === 'issued' && type === 'B2B')
    : ['issued', 'voided', 'corrected', 'requested', 'won', 'reminded'].includes(became);
  if (!isRepeated || to || position === undefined) return false;
  return store.events.isMailRequestedAfter(invoiceId, position);
}

/** What these events mean to those buyers who gave an address. */
export async function* buyerNoticesOf(
  store: SharedStore,
  events: AwaitingEvent[],
): AsyncIterable<BuyerNotice> {
  for (const event of events) {
    const { sellerId, invoiceId, allowanceId, position, hasBuyerEmail, mailing } = event;
    if (mailing?.to) yield { invoiceId, allowanceId, position, ...mailing };
    const became = hasBuyerEmail && !mailing && newsIn(event);
    if (became) yield { invoiceId, allowanceId, became, position };
    if (event.to === 'corrected') yield { invoiceId, allowanceId, became: 'replaced', position };
    if (became !== 'requested') continue;
    for await (const missed of missedNotices(store.ofSeller(sellerId), invoiceId)) {
      yield { ...missed, position };
    }
  }
}
