import Big from 'big.js';
import type { Allowance, AllowanceLine, AllowanceRequest, Refund } from '../api/allowance';
import type { FieldError, Obstacle } from '../api/problem';
import { Faults } from '../faults';
import { subtotal } from '../invoices/pricing';
import { readQuantity, spread, sum, toDollars, unitPriceOf } from '../money';
import { invalidInput, Refusal } from '../refusal';
import {
  liveRefunds,
  paidByTaxType,
  refundableLines,
  type RefundableLine,
  type RefundedSale,
} from './refundable';

/** A price in MIG has 13 digits before the point. */
const MAX_UNIT_PRICE = 9_999_999_999_999;

type Item = AllowanceRequest['items'][number];
type UntaxedLine = Omit<AllowanceLine, 'taxAmount' | 'unitPrice'>;

/** Why an invoice cannot be refunded, or an allowance voided. Neither is bound to a period. */
export const allowanceObstacle = ({ status }: Pick<Allowance, 'status'>): Obstacle | null =>
  status === 'voided' ? 'voided' : null;

const isExcess = ({ field, code }: FieldError): boolean =>
  code === 'too_large' && field.endsWith('.amount');

/** Checks and prices a refund, or refuses it. */
export function acceptRefund(sale: RefundedSale, request: AllowanceRequest): Refund {
  const { refund, errors } = previewRefund(sale, request);
  if (errors.length === 0) return refund;
  const refusal = invalidInput(errors);
  // Asking for too much is a conflict, not bad input: another till may have just been quicker.
  if (!errors.every(isExcess)) throw refusal;
  throw new Refusal('allowance_exceeds_remaining', refusal.message, refusal.extras);
}

/** For a form that is being filled in: prices the lines that it can, and lists what is wrong. */
export function previewRefund(
  sale: RefundedSale,
  request: AllowanceRequest,
): { refund: Refund; errors: FieldError[] } {
  const faults = new Faults();
  const lines = readItems(request.items, refundableLines(sale), faults);
  return { refund: priceRefund(sale, lines), errors: faults.errors };
}

function readItems(items: Item[], refundable: RefundableLine[], faults: Faults): UntaxedLine[] {
  if (items.length === 0) faults.add('items', 'required', 'Needs at least one line.');
  const lines = new Map(refundable.map((line) => [line.seq, line]));
  const seen = new Set<number>();
  return items.flatMap((item, index) => {
    const path = `items.${index}`;
    const line = lines.get(item.seq);
    if (!line) {
      faults.add(`${path}.seq`, 'invalid_choice', 'Must be a paid line of the invoice.');
      return [];
    }
    if (seen.has(line.seq)) {
      faults.add(`${path}.seq`, 'duplicate', 'Names a line for the second time.');
      return [];
    }
    seen.add(line.seq);
    return readItem(path, item, line, faults) ?? [];
  });
}

function readItem(
  path: string,
  { amount, quantity: stated }: Item,
  line: RefundableLine,
  faults: Faults,
): UntaxedLine | null {
  const { seq, description, taxType, unit, remaining } = line;
  const quantity = readQuantity(`${path}.quantity`, stated ?? line.quantity, faults);
  if (!Number.isInteger(amount)) {
    faults.add(`${path}.amount`, 'invalid_format', 'Must be whole dollars.');
  } else if (amount < 1) {
    faults.add(`${path}.amount`, 'too_small', 'Must be at least NT$1.');
  } else if (amount > remaining) {
    faults.add(`${path}.amount`, 'too_large', `Only NT$${remaining} of line ${seq} remains.`);
  } else if (quantity?.gt(line.quantity)) {
    faults.add(`${path}.quantity`, 'too_large', `Must be at most the ${line.quantity} sold.`);
  } else if (quantity?.times(MAX_UNIT_PRICE).lt(amount)) {
    faults.add(`${path}.quantity`, 'too_small', 'Is too small for this amount.');
  } else if (quantity) {
    return { seq, description, quantity: quantity.toFixed(), amount, taxType, unit };
  }
  return null;
}

/** Rounds the running total, not each part, so that the parts return exactly the invoice's tax. */
function refundTax(sale: RefundedSale, taxable: number): number {
  if (taxable === 0) return 0;
  const earlier = liveRefunds(sale);
  const soFar = taxable + sum(earlier.map(({ items }) => subtotal(items, 'taxable')));
  const due = toDollars(new Big(sale.taxAmount).times(soFar).div(paidByTaxType(sale).taxable));
  const returned = sum(earlier.map(({ taxAmount }) => taxAmount));
  return Math.min(Math.max(due - returned, 0), taxable);
}

function priceRefund(sale: RefundedSale, lines: UntaxedLine[]): Refund {
  const taxable = lines.map((line) => (line.taxType === 'taxable' ? line.amount : 0));
  const taxAmount = refundTax(sale, sum(taxable));
  const taxes = spread(taxAmount, taxable);
  const items = lines.map((line, index) => {
    const tax = taxes[index] ?? 0;
    const priced = sale.type === 'B2B' ? line.amount - tax : line.amount;
    return { ...line, unitPrice: unitPriceOf(priced, line.quantity), taxAmount: tax };
  });
  const totalAmount = sum(lines.map((line) => line.amount));
  return {
    items,
    taxableAmount: sum(taxable) - taxAmount,
    zeroRatedAmount: subtotal(lines, 'zero'),
    exemptAmount: subtotal(lines, 'exempt'),
    salesAmount: totalAmount - taxAmount,
    taxAmount,
    totalAmount,
  };
}
