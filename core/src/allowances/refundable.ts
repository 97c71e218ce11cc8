import type { Allowance, Refund } from '../api/allowance';
import type { Line, Sale } from '../api/invoice';
import { TAX_TYPES, type TaxType } from '../api/terms';
import { spread } from '../money';

/** A sale with the allowances that it has had. */
export type RefundedSale = Sale & { allowances: (Refund & Pick<Allowance, 'status'>)[] };

export interface RefundableLine extends Line {
  /** What the buyer paid for it: with its share of the tax, less its share of the discounts. */
  paid: number;
  /** What live allowances have left of that. */
  remaining: number;
}

export const liveRefunds = (sale: RefundedSale): Refund[] =>
  sale.allowances.filter(({ status }) => status === 'issued');

export const paidByTaxType = (sale: Sale): Record<TaxType, number> => ({
  taxable: sale.taxableAmount + sale.taxAmount,
  zero: sale.zeroRatedAmount,
  exempt: sale.exemptAmount,
});

/** The lines that can be refunded, which leaves out discounts and free lines. */
export function refundableLines(sale: RefundedSale): RefundableLine[] {
  const refunded = new Map<number, number>();
  for (const { seq, amount } of liveRefunds(sale).flatMap(({ items }) => items)) {
    refunded.set(seq, (refunded.get(seq) ?? 0) + amount);
  }
  return TAX_TYPES.flatMap((taxType) => {
    const lines = sale.items.filter((line) => line.taxType === taxType && line.amount > 0);
    const amounts = lines.map((line) => line.amount);
    const shares = spread(paidByTaxType(sale)[taxType], amounts);
    return lines.map((line, index) => {
      const paid = shares[index] ?? 0;
      return { ...line, paid, remaining: paid - (refunded.get(line.seq) ?? 0) };
    });
  }).sort((a, b) => a.seq - b.seq);
}

export const hasRemainder = (sale: RefundedSale): boolean =>
  refundableLines(sale).some(({ remaining }) => remaining > 0);
