import type { AllowanceRequest, Refund } from '../api/allowance';
import { acceptPreview, previewRefund, priceRefund } from './allowance';
import { afterRefund, type Balance, type RefundedSale } from './refundable';

/** The sale as if its waiting offers had been agreed to. That says what is left, but not the tax on it. */
export const withReserved = (sale: RefundedSale, waiting: Refund[]): RefundedSale => ({
  ...sale,
  allowances: [
    ...sale.allowances,
    ...waiting.map((offer) => ({ ...offer, status: 'issued' as const })),
  ],
});

/** What real allowances have left of a sale, and what of that no waiting offer has reserved. */
export interface Balances {
  balance: Balance;
  unreserved: Balance;
}

export const balancesOf = (balance: Balance, waiting: Refund[]): Balances => ({
  balance,
  unreserved: waiting.reduce(afterRefund, balance),
});

/** What is reserved cannot be refunded, but only real allowances bear on the tax. */
export function previewBesideOffers(
  { balance, unreserved }: Balances,
  request: AllowanceRequest,
): ReturnType<typeof previewRefund> {
  const { refund, errors } = previewRefund(unreserved, request);
  return { refund: unreserved === balance ? refund : priceRefund(balance, refund.items), errors };
}

export const refundBesideOffers = (balances: Balances, request: AllowanceRequest): Refund =>
  acceptPreview(previewBesideOffers(balances, request));
