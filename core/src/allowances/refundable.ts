import Big from 'big.js';
import type { Allowance, AllowanceLine, Refund } from '../api/allowance';
import { TAX_TYPES, type TaxType } from '../api/terms';
import type { PricedSale } from '../invoices/pricing';
import { spread } from '../money';
import { impliedKind, type RefundableLine } from './returns';

/** A sale with the allowances that it has had. */
export type RefundedSale = PricedSale & { allowances: (Refund & Pick<Allowance, 'status'>)[] };

/** What live allowances have left of a sale. */
export interface Balance {
  sale: PricedSale;
  /** Those that can be refunded, which leaves out discounts and free lines. */
  lines: RefundableLine[];
  taxRefunded: number;
}

export const liveRefunds = (sale: RefundedSale): Refund[] =>
  sale.allowances.filter(({ status }) => status === 'issued');

const paidByTaxType = (sale: PricedSale): Record<TaxType, number> => ({
  taxable: sale.taxableAmount + sale.taxAmount,
  zero: sale.zeroRatedAmount,
  exempt: sale.exemptAmount,
});

export function openingBalance(sale: PricedSale): Balance {
  const lines = TAX_TYPES.flatMap((taxType) => {
    const ofType = sale.items.filter((line) => line.taxType === taxType && line.amount > 0);
    const amounts = ofType.map((line) => line.amount);
    const shares = spread(paidByTaxType(sale)[taxType], amounts);
    return ofType.map((line, index) => {
      const paid = shares[index] ?? 0;
      return { ...line, paid, remaining: paid, kept: line.quantity };
    });
  });
  return { sale, lines: lines.sort((a, b) => a.seq - b.seq), taxRefunded: 0 };
}

function lineAfter(
  line: RefundableLine,
  { kind, quantity, amount }: AllowanceLine,
): RefundableLine {
  const isReturn = (kind ?? impliedKind(line, new Big(quantity), amount)) === 'return';
  const kept = new Big(line.kept).minus(isReturn ? quantity : 0);
  // Version 0.1.0 let more units come back than were sold.
  return { ...line, remaining: line.remaining - amount, kept: kept.gt(0) ? kept.toFixed() : '0' };
}

export function afterRefund({ sale, lines, taxRefunded }: Balance, refund: Refund): Balance {
  const refunded = new Map(refund.items.map((item) => [item.seq, item]));
  return {
    sale,
    lines: lines.map((line) => {
      const item = refunded.get(line.seq);
      return item ? lineAfter(line, item) : line;
    }),
    taxRefunded: taxRefunded + refund.taxAmount,
  };
}

export const balanceOf = (sale: RefundedSale): Balance =>
  liveRefunds(sale).reduce(afterRefund, openingBalance(sale));

export const hasRemainder = (sale: RefundedSale): boolean =>
  balanceOf(sale).lines.some(({ remaining }) => remaining > 0);
