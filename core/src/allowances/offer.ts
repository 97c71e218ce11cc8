import type { Refund } from '../api/allowance';
import type { Offer, OfferState } from '../api/offer';
import { Refusal } from '../refusal';
import { HOUR, later, type Instant } from '../time';
import { priceRefund } from './allowance';
import { afterRefund, type Balance } from './refundable';

export const OFFER_HOURS = 72;

export const offerExpiresAt = (offeredAt: Instant): Date => later(offeredAt, OFFER_HOURS * HOUR);

/** It goes by the time too, since an offer is marked as expired only a moment after it has. */
export const isWaiting = (
  { state, expiresAt }: Pick<Offer, 'state' | 'expiresAt'>,
  now: Instant,
): boolean => state === 'waiting' && new Date(now) < new Date(expiresAt);

/** The offer's lines, with the tax that is due on them by now. */
export function agreedRefund(balance: Balance, offer: Refund): Refund {
  // Its amount was reserved, but not while a clock that was ahead made it look expired.
  if (afterRefund(balance, offer).lines.some(({ remaining }) => remaining < 0)) {
    throw new Refusal('allowance_exceeds_remaining', 'Its lines have been refunded since.');
  }
  return priceRefund(balance, offer.items);
}

/** False if it has had this very answer already. Refuses an offer that has closed in another way. */
export function takesAnswer(
  offer: Pick<Offer, 'state' | 'expiresAt'>,
  to: OfferState,
  now: Instant,
): boolean {
  if (offer.state === to) return false;
  if (isWaiting(offer, now)) return true;
  const state = offer.state === 'waiting' ? 'expired' : offer.state;
  throw new Refusal('offer_closed', `This offer no longer waits: its state is "${state}".`);
}
