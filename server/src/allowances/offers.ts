import { allowanceObstacle } from '@einvoice/core/allowances/allowance';
import { acceptNotes } from '@einvoice/core/allowances/notes';
import { agreedRefund, offerExpiresAt, takesAnswer } from '@einvoice/core/allowances/offer';
import type { Refund } from '@einvoice/core/api/allowance';
import type { InvoiceSummary } from '@einvoice/core/api/invoice';
import type { Offer, OfferRequest, OfferState } from '@einvoice/core/api/offer';
import { refuseObstacle } from '@einvoice/core/invoices/voiding';
import { Refusal } from '@einvoice/core/refusal';
import { v7 as uuid } from 'uuid';
import { forSellerWithId, type Context, type ServerContext } from '../context';
import { recordEvents } from '../events/history';
import { once, type Idempotency } from '../idempotency/once';
import { toAmounts } from '../invoices/replies';
import type { OfferHead, OfferRow } from '../store/offers';
import type { Transaction } from '../store/store';
import { issueAllowance, type Handling } from './allowances';
import { checkAndPrice, readBalance } from './balance';

export const toOffer = (row: OfferRow): Offer => ({
  id: row.id,
  invoiceId: row.invoiceId,
  invoiceNumber: row.invoiceNumber,
  state: row.state,
  reason: row.reason,
  offeredAt: row.offeredAt,
  offeredBy: row.offeredBy,
  expiresAt: row.expiresAt,
  closedAt: row.closedAt,
  items: row.items,
  ...toAmounts(row),
});

/** Reserves a refund, and asks the buyer. Lock the invoice first. */
export async function addOffer(
  context: Context,
  trx: Transaction,
  { id: invoiceId, number: invoiceNumber }: InvoiceSummary,
  offer: Refund & Pick<Offer, 'id' | 'reason' | 'offeredBy'>,
  { number, mailing }: Handling = {},
): Promise<void> {
  const at = context.clock().toISOString();
  await trx.offers.add({
    ...offer,
    invoiceId,
    invoiceNumber,
    allowanceNumber: number,
    state: 'waiting',
    offeredAt: at,
    expiresAt: offerExpiresAt(at).toISOString(),
  });
  const { id: allowanceId, reason: note, offeredBy: by } = offer;
  await recordEvents(context, trx, [
    { invoiceId, allowanceId, at, subject: 'offer', to: 'waiting', note, by, mailing },
  ]);
}

export async function offerAllowance(
  context: Context,
  invoiceId: string,
  request: OfferRequest,
  idempotency: Idempotency,
): Promise<{ offer: Offer; replayed: boolean }> {
  if (!context.settings.publicUrl) {
    throw new Refusal('setting_missing', 'Without PUBLIC_URL, the buyer has no page to agree on.');
  }
  const { reason } = acceptNotes(request);
  return context.store.transaction(async (trx) => {
    await trx.invoices.lock(invoiceId);
    const invoice = await trx.invoices.get(invoiceId);
    const { resultId, replayed } = await once(trx, idempotency, invoice.id, async () => {
      const refund = await checkAndPrice(trx, invoice, () => request, context.clock());
      const id = uuid();
      await addOffer(context, trx, invoice, {
        ...refund,
        id,
        reason,
        offeredBy: idempotency.caller,
      });
      return id;
    });
    return { offer: toOffer(await trx.offers.get(resultId)), replayed };
  });
}

async function lockOffer(trx: Transaction, id: string): Promise<OfferHead> {
  await trx.invoices.lock((await trx.offers.getHead(id)).invoiceId);
  return trx.offers.getHead(id);
}

async function close(
  context: Context,
  trx: Transaction,
  { id, invoiceId }: OfferHead,
  to: OfferState,
  by: string | null = null,
): Promise<void> {
  const at = context.clock().toISOString();
  await trx.offers.close(id, to, at);
  await recordEvents(context, trx, [
    { invoiceId, allowanceId: id, at, subject: 'offer', from: 'waiting', to, by },
  ]);
}

/** False if it has had this very answer already, as after a double tap. */
async function answer(
  context: Context,
  trx: Transaction,
  id: string,
  to: OfferState,
  by?: string,
): Promise<boolean> {
  const offer = await lockOffer(trx, id);
  if (!takesAnswer(offer, to, context.clock())) return false;
  await close(context, trx, offer, to, by);
  return true;
}

export const withdrawOffer = (context: Context, id: string, by: string): Promise<unknown> =>
  context.store.transaction((trx) => answer(context, trx, id, 'withdrawn', by));

export const declineOffer = (context: Context, id: string): Promise<unknown> =>
  context.store.transaction((trx) => answer(context, trx, id, 'declined'));

/** Only now does the allowance come to be. `consent` says how the buyer agreed. */
export const agreeToOffer = (context: Context, id: string, consent: string): Promise<void> =>
  context.store.transaction(async (trx) => {
    if (!(await answer(context, trx, id, 'agreed'))) return;
    const offer = await trx.offers.get(id);
    const invoice = await trx.invoices.get(offer.invoiceId);
    refuseObstacle('allowance_not_allowed', allowanceObstacle(invoice));
    const refund = agreedRefund(await readBalance(trx, invoice), offer);
    const given = {
      ...refund,
      id: offer.id,
      issuedBy: offer.offeredBy,
      reason: offer.reason,
      consent,
    };
    await issueAllowance(context, trx, invoice, given, {
      number: offer.allowanceNumber ?? undefined,
    });
  });

export async function expireOffers(server: ServerContext): Promise<void> {
  for (const { id, sellerId } of await server.store.allSellers.offers.overdue(server.clock())) {
    const context = await forSellerWithId(server, sellerId);
    await context.store.transaction(async (trx) => {
      const offer = await lockOffer(trx, id);
      if (offer.state === 'waiting') await close(context, trx, offer, 'expired');
    });
  }
}
