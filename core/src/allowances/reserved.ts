import type { Refund } from '../api/allowance';
import type { RefundedSale } from './refundable';

/** The sale as if its waiting offers had been agreed to. That says what is left, but not the tax on it. */
export const withReserved = (sale: RefundedSale, waiting: Refund[]): RefundedSale => ({
  ...sale,
  allowances: [
    ...sale.allowances,
    ...waiting.map((offer) => ({ ...offer, status: 'issued' as const })),
  ],
});
