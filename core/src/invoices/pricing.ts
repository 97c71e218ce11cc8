import type { Amounts, Line, Sale } from '../api/invoice';
import type { TaxType } from '../api/terms';
import { spread, sum, taxInGross, taxOnNet, unitPriceOf } from '../money';

export const subtotal = (lines: Pick<Line, 'amount' | 'taxType'>[], taxType: TaxType): number =>
  sum(lines.filter((line) => line.taxType === taxType).map((line) => line.amount));

/** Tax is worked out once, on the sum of the taxable lines. */
export function price(lines: Line[], pricesIncludeTax: boolean): Amounts {
  const taxable = subtotal(lines, 'taxable');
  const zeroRatedAmount = subtotal(lines, 'zero');
  const exemptAmount = subtotal(lines, 'exempt');
  const taxAmount = pricesIncludeTax ? taxInGross(taxable) : taxOnNet(taxable);
  const taxableAmount = pricesIncludeTax ? taxable - taxAmount : taxable;
  const salesAmount = taxableAmount + zeroRatedAmount + exemptAmount;
  const totalAmount = salesAmount + taxAmount;
  return { taxableAmount, zeroRatedAmount, exemptAmount, salesAmount, taxAmount, totalAmount };
}

/**
 * A sale's amounts as the authority gets them, in the XML, the QR code and the filing file.
 * A consumer's invoice shows no tax (營業稅法 §32): 105 is declared as 105 and 0, not as 100 and 5.
 */
export function declaredAmounts(sale: Amounts & Pick<Sale, 'type'>): Amounts {
  const unshownTax = sale.type === 'B2C' ? sale.taxAmount : 0;
  return {
    taxableAmount: sale.taxableAmount + unshownTax,
    zeroRatedAmount: sale.zeroRatedAmount,
    exemptAmount: sale.exemptAmount,
    salesAmount: sale.salesAmount + unshownTax,
    taxAmount: sale.taxAmount - unshownTax,
    totalAmount: sale.totalAmount,
  };
}

/** As much of a sale as its prices depend on. */
export type PricedSale = Amounts & Pick<Sale, 'type' | 'items' | 'pricesIncludeTax'>;

/** The declared amounts, with lines that add up to them: a business buyer's are always net. */
export function declared(sale: PricedSale): Amounts & { items: Line[] } {
  const grossForBusiness = sale.type === 'B2B' && sale.pricesIncludeTax;
  return { ...declaredAmounts(sale), items: grossForBusiness ? netLines(sale) : sale.items };
}

/** Gross lines with the tax taken out of their prices, so that they come to the same sales. */
export const netLines = ({ items, taxableAmount }: Pick<Sale, 'items' | 'taxableAmount'>): Line[] =>
  scaleTaxable(items, taxableAmount, [100, 105]);

/** Net lines with their tax put into the prices, so that they come to the same total. */
export function grossLines(net: Line[]): Line[] {
  const { taxableAmount, taxAmount } = price(net, false);
  return scaleTaxable(net, taxableAmount + taxAmount, [105, 100]);
}

function scaleTaxable(lines: Line[], total: number, ratio: [number, number]): Line[] {
  const taxable = lines.map((line) => (line.taxType === 'taxable' ? line.amount : 0));
  const scaled = spread(total, taxable, ratio);
  return lines.map((line, index) => {
    if (line.taxType !== 'taxable') return line;
    const amount = scaled[index] ?? 0;
    return { ...line, amount, unitPrice: unitPriceOf(amount, line.quantity) };
  });
}
