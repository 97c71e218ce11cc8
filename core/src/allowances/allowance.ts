import Big from 'big.js';
import type { Allowance, AllowanceRequest, Refund } from '../api/allowance';
import { roleAllows } from '../api/key';
import type { FieldError, Obstacle } from '../api/problem';
import { isFiled } from '../deadline';
import { FieldErrors } from '../field-errors';
import { declared, subtotal } from '../invoices/pricing';
import type { VoidTerms } from '../invoices/voiding';
import { spread, sum, toDollars, total, unitPriceOf } from '../money';
import { invalidInput, Refusal } from '../refusal';
import type { Instant } from '../time';
import { readItems, type UntaxedLine } from './lines';
import { balanceOf, type Balance, type RefundedSale } from './refundable';

/** Why an invoice cannot be refunded. That is bound to no period. */
export const allowanceObstacle = ({ status }: Pick<Allowance, 'status'>): Obstacle | null =>
  status === 'voided' ? 'voided' : null;

export function allowanceVoidObstacle(
  { status, period }: Pick<Allowance, 'status' | 'period'>,
  now: Instant,
  { role, filedAt }: Pick<VoidTerms, 'role' | 'filedAt'>,
): Obstacle | null {
  if (status === 'voided') return 'voided';
  return isFiled(period, filedAt, now) && !roleAllows(role, 'admin') ? 'filing_over' : null;
}

const isExcess = ({ field, code }: FieldError): boolean =>
  code === 'too_large' && field.endsWith('.amount');

export const acceptRefund = (sale: RefundedSale, request: AllowanceRequest): Refund =>
  refundFrom(balanceOf(sale), request);

/** Checks and prices a refund, or refuses it. */
export const refundFrom = (balance: Balance, request: AllowanceRequest): Refund =>
  acceptPreview(previewRefund(balance, request));

export function acceptPreview({ refund, errors }: ReturnType<typeof previewRefund>): Refund {
  if (errors.length === 0) return refund;
  const refusal = invalidInput(errors);
  // Asking for too much is a conflict, not bad input: another till may have just been quicker.
  if (!errors.every(isExcess)) throw refusal;
  throw new Refusal('allowance_exceeds_remaining', refusal.message, refusal.extras);
}

/** For a form that is being filled in: prices the lines that it can, and lists what is wrong. */
export function previewRefund(
  balance: Balance,
  request: AllowanceRequest,
): { refund: Refund; errors: FieldError[] } {
  const errors = new FieldErrors();
  const lines = readItems(request.items, balance.lines, errors);
  return { refund: priceRefund(balance, lines), errors: errors.list };
}

/** Rounds the running total, not each part, so that the parts return exactly the invoice's tax. */
function taxDue({ sale, lines, taxRefunded }: Balance, taxable: number): number {
  if (taxable === 0) return 0;
  const taxed = lines.filter(({ taxType }) => taxType === 'taxable');
  const paid = total(taxed, 'paid');
  const soFar = paid - total(taxed, 'remaining') + taxable;
  return Math.max(toDollars(new Big(sale.taxAmount).times(soFar).div(paid)) - taxRefunded, 0);
}

/** No refund is all tax: what would pass half of it is still due at the next one. */
function lineTaxes(balance: Balance, lines: UntaxedLine[]): number[] {
  const taxable = lines.map(({ taxType, amount }) => (taxType === 'taxable' ? amount : 0));
  const tax = Math.min(taxDue(balance, sum(taxable)), Math.floor(sum(taxable) / 2));
  // Nor is a line of NT$1, as long as the others can bear its share.
  const larger = taxable.map((amount) => (amount > 1 ? amount : 0));
  return spread(tax, tax <= sum(larger) / 2 ? larger : taxable);
}

/** The price of the sale if that gives the amount, as with weighed goods whose amount is rounded. */
const unitRefund = (amount: number, quantity: string, soldAt?: string): string =>
  soldAt && new Big(soldAt).times(quantity).minus(amount).abs().lt(1)
    ? soldAt
    : unitPriceOf(amount, quantity);

/** The tax depends on the refunds before it, so lines that have waited are priced again. */
export function priceRefund(balance: Balance, lines: UntaxedLine[]): Refund {
  const taxes = lineTaxes(balance, lines);
  const taxAmount = sum(taxes);
  const prices = new Map(
    declared(balance.sale).items.map(({ seq, unitPrice }) => [seq, unitPrice]),
  );
  const items = lines.map((line, index) => {
    const tax = taxes[index] ?? 0;
    const priced = balance.sale.type === 'B2B' ? line.amount - tax : line.amount;
    const unitPrice = unitRefund(priced, line.quantity, prices.get(line.seq));
    return { ...line, unitPrice, taxAmount: tax };
  });
  const totalAmount = total(lines, 'amount');
  return {
    items,
    taxableAmount: subtotal(lines, 'taxable') - taxAmount,
    zeroRatedAmount: subtotal(lines, 'zero'),
    exemptAmount: subtotal(lines, 'exempt'),
    salesAmount: totalAmount - taxAmount,
    taxAmount,
    totalAmount,
  };
}
