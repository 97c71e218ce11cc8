import type { OutsideSale } from '../../api/outside-invoice';
import { priceRefund } from '../allowance';
import type { UntaxedLine } from '../lines';
import {
  afterRefund,
  liveRefunds,
  openingBalance,
  type Balance,
  type RefundedSale,
} from '../refundable';
import { unitsPaidBack } from '../returns';

/** What the other system's own allowances have left of its invoice. */
export function outsideOpeningBalance(sale: OutsideSale): Balance {
  const whole = openingBalance(sale);
  const refunded = whole.lines.flatMap((line): UntaxedLine[] => {
    const amount = sale.items[line.seq - 1]?.refundedAmount;
    if (!amount) return [];
    const units = unitsPaidBack(line, amount);
    const kind = units ? 'return' : 'price_cut';
    return [{ ...line, amount, kind, quantity: units ?? line.quantity }];
  });
  return afterRefund(whole, priceRefund(whole, refunded));
}

export const outsideBalanceOf = (sale: OutsideSale & Pick<RefundedSale, 'allowances'>): Balance =>
  liveRefunds(sale).reduce(afterRefund, outsideOpeningBalance(sale));
