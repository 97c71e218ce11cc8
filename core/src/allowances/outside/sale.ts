import type { Amounts, Sale } from '../../api/invoice';
import type {
  OutsideInvoiceHead,
  OutsideInvoiceRequest,
  OutsideSale,
} from '../../api/outside-invoice';
import type { FieldError } from '../../api/problem';
import { FieldErrors } from '../../field-errors';
import { isInvoiceNumber, NUMBER_SHAPE, tidyNumber } from '../../invoice-number';
import { price } from '../../invoices/pricing';
import { previewSale } from '../../invoices/sale';
import { invalidInput } from '../../refusal';
import { isDate, taiwanDate, type Instant } from '../../time';
import { openingBalance } from '../refundable';

const NO_CARRIERS = { carrierCombinations: false, memberCarrier: false };

export const headOf = (invoice: OutsideInvoiceHead): OutsideInvoiceHead => ({
  number: invoice.number,
  date: invoice.date,
  type: invoice.type,
  orderId: invoice.orderId,
  buyerTaxId: invoice.buyerTaxId,
  buyerName: invoice.buyerName,
  buyerEmail: invoice.buyerEmail,
  buyerAddress: invoice.buyerAddress,
  payment: invoice.payment,
  pricesIncludeTax: invoice.pricesIncludeTax,
  customsClearance: invoice.customsClearance,
  totalAmount: invoice.totalAmount,
});

/** Tidies, checks and prices it, or refuses it. `path` is where its fields lie in the whole request. */
export function acceptOutsideSale(
  request: OutsideInvoiceRequest,
  now: Instant,
  path = 'invoice.',
): OutsideSale {
  const { sale, errors } = previewOutsideSale(request, now);
  if (errors.length === 0) return sale;
  throw invalidInput(errors.map((error) => ({ ...error, field: path + error.field })));
}

/** For a form that is being filled in: prices the lines that it can, and lists what is wrong. */
export function previewOutsideSale(
  request: OutsideInvoiceRequest,
  now: Instant,
): { sale: OutsideSale; errors: FieldError[] } {
  const errors = new FieldErrors();
  const number = tidyNumber(request.number);
  if (!isInvoiceNumber(number)) errors.add('number', 'invalid_format', NUMBER_SHAPE);
  const { date } = request;
  if (!isDate(date)) errors.add('date', 'invalid_format', 'Must be a day, such as 2027-01-31.');
  else if (date > taiwanDate(now)) errors.add('date', 'in_future', 'Must not be in the future.');

  const preview = previewSale(request, NO_CARRIERS);
  // Neither an allowance nor its filing record gives the reason for a zero rate.
  errors.list.push(...preview.errors.filter(({ field }) => field !== 'zeroTaxReason'));
  const sale: OutsideSale = {
    ...headOf({ ...preview.sale, number, date }),
    ...amountsAsIssued(preview.sale, request.totalAmount),
    items: preview.sale.items.map((line) => ({
      ...line,
      refundedAmount: request.items[line.seq - 1]?.refundedAmount ?? 0,
    })),
  };
  if (!errors.list.some(({ field }) => field.startsWith('items'))) {
    checkAmounts(sale, request.totalAmount, errors);
  }
  return { sale, errors: errors.list };
}

/** On prices before tax, another system may have rounded the tax the other way. */
function amountsAsIssued({ items, pricesIncludeTax }: Sale, totalAmount: number): Amounts {
  const ours = price(items, pricesIncludeTax);
  const difference = totalAmount - ours.totalAmount;
  const isRounding = !pricesIncludeTax && ours.taxAmount > 0 && Math.abs(difference) === 1;
  return isRounding ? { ...ours, taxAmount: ours.taxAmount + difference, totalAmount } : ours;
}

/** The stated total catches a mistyped price, a missing discount and the wrong basis of prices. */
function checkAmounts(sale: OutsideSale, statedTotal: number, errors: FieldErrors): void {
  if (sale.totalAmount !== statedTotal) {
    const message = `The lines come to NT$${sale.totalAmount}. Check them, and whether their prices include tax.`;
    errors.add('totalAmount', 'amount_mismatch', message);
  }
  const payments = new Map(openingBalance(sale).lines.map(({ seq, paid }) => [seq, paid]));
  for (const { seq, refundedAmount } of sale.items) {
    const field = `items.${seq - 1}.refundedAmount`;
    const paid = payments.get(seq) ?? 0;
    if (!Number.isInteger(refundedAmount) || refundedAmount < 0) {
      errors.add(field, 'invalid_format', 'Must be whole dollars, and not negative.');
    } else if (refundedAmount > paid) {
      errors.add(field, 'too_large', `Only NT$${paid} was paid for this line.`);
    }
  }
}
