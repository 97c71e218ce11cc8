import type { AllowanceRequest, Refund } from './allowance';
import type { PageQuery } from './page';

export const OFFER_STATES = ['waiting', 'agreed', 'declined', 'withdrawn', 'expired'] as const;
export type OfferState = (typeof OFFER_STATES)[number];

export type OfferRequest = Omit<AllowanceRequest, 'consent'>;

/**
 * An allowance that waits for the buyer to agree on their page. Its amount is reserved, and its tax
 * is an estimate. Once agreed, it becomes the allowance with the same id.
 */
export interface Offer extends Refund {
  id: string;
  invoiceId: string;
  invoiceNumber: string;
  state: OfferState;
  reason: string | null;
  offeredAt: string;
  offeredBy: string;
  expiresAt: string;
  /** When it stopped waiting. */
  closedAt: string | null;
}

export interface OfferQuery extends PageQuery {
  invoiceId?: string;
  state?: OfferState;
}
