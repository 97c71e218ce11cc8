import type { Amounts, Sale } from '../api/invoice';
import type { FilingDifference, FilingFigures } from '../api/period';
import { taxInGross, total } from '../money';

/** The amounts of one document, or of many added up. */
export type FiledAmounts = Omit<Amounts, 'salesAmount'>;
export type FiledSales = FiledAmounts & Pick<Sale, 'type' | 'customsClearance'> & { count: number };

/** From a period's live invoices and the live allowances given in it. */
export function filingFigures(sales: FiledSales[], refunds: FiledAmounts[]): FilingFigures {
  const business = sales.filter(({ type }) => type === 'B2B');
  const consumer = sales.filter(({ type }) => type === 'B2C');
  const cleared = sales.filter(({ customsClearance }) => customsClearance);
  // Consumer tax is worked out once, on the period's total (營業稅法施行細則 §32-1). Adding up each
  // invoice's would understate it: 100 sales of NT$30 owe 143, not 100.
  const consumerGross = total(consumer, 'taxableAmount') + total(consumer, 'taxAmount');
  const consumerTax = taxInGross(consumerGross);

  const box5 = total(business, 'taxableAmount') + consumerGross - consumerTax;
  const box6 = total(business, 'taxAmount') + consumerTax;
  const box15 = total(cleared, 'zeroRatedAmount');
  const box7 = total(sales, 'zeroRatedAmount') - box15;
  const box17 = total(refunds, 'taxableAmount');
  const box18 = total(refunds, 'taxAmount');
  const box19 = total(refunds, 'zeroRatedAmount');
  const box21 = box5 - box17;
  const box22 = box6 - box18;
  const box23 = box7 + box15 - box19;
  const box25 = box21 + box23;
  const boxes = { box5, box6, box7, box15, box17, box18, box19, box21, box22, box23, box25 };
  const exemptSales = total(sales, 'exemptAmount');
  return {
    ...boxes,
    invoicesUsed: total(sales, 'count'),
    exemptSales,
    exemptAllowances: total(refunds, 'exemptAmount'),
    form: exemptSales > 0 ? '403' : '401',
  };
}

const netSales = ({ box25, exemptSales, exemptAllowances }: FilingFigures): number =>
  box25 + exemptSales - exemptAllowances;

export const filingDifference = (before: FilingFigures, now: FilingFigures): FilingDifference => ({
  salesAmount: netSales(now) - netSales(before),
  taxAmount: now.box22 - before.box22,
});
