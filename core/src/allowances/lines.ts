import type { AllowanceLine, AllowanceRequest } from '../api/allowance';
import type { FieldErrors } from '../field-errors';
import { readQuantity } from '../money';
import { impliedKind, openUnits, refundLimit, type RefundableLine } from './returns';

/** A price in MIG has 13 digits before the point. */
const MAX_UNIT_PRICE = 9_999_999_999_999;

type Item = AllowanceRequest['items'][number];
export type UntaxedLine = Omit<AllowanceLine, 'taxAmount' | 'unitPrice'>;

export function readItems(
  items: Item[],
  refundable: RefundableLine[],
  errors: FieldErrors,
): UntaxedLine[] {
  if (items.length === 0) errors.add('items', 'required', 'Needs at least one line.');
  const lines = new Map(refundable.map((line) => [line.seq, line]));
  const seen = new Set<number>();
  return items.flatMap((item, index) => {
    const path = `items.${index}`;
    const line = lines.get(item.seq);
    if (!line) {
      errors.add(`${path}.seq`, 'invalid_choice', 'Must be a paid line of the invoice.');
      return [];
    }
    if (seen.has(line.seq)) {
      errors.add(`${path}.seq`, 'duplicate', 'Names a line for the second time.');
      return [];
    }
    seen.add(line.seq);
    return readItem(path, item, line, errors) ?? [];
  });
}

function readItem(
  path: string,
  item: Item,
  line: RefundableLine,
  errors: FieldErrors,
): UntaxedLine | null {
  const { seq, description, taxType, unit } = line;
  const { amount } = item;
  const quantity = readQuantity(`${path}.quantity`, item.quantity ?? openUnits(line), errors);
  if (!checkAmount(`${path}.amount`, amount, line, errors) || !quantity) return null;

  const kind = item.kind ?? impliedKind(line, quantity, amount);
  const most = kind === 'return' ? line.kept : openUnits(line);
  const limit = refundLimit(line, quantity);
  if (quantity.gt(most)) {
    const message = `Must be at most ${most}: the buyer has ${line.kept} of the ${line.quantity} sold.`;
    errors.add(`${path}.quantity`, 'too_large', message);
  } else if (quantity.times(MAX_UNIT_PRICE).lt(amount)) {
    errors.add(`${path}.quantity`, 'too_small', 'Is too small for this amount.');
  } else if (item.kind && amount > limit) {
    // A caller that states no kind may predate this limit, and share out discounts in its own way.
    errors.add(`${path}.amount`, 'too_large', `Only NT$${limit} was paid for that quantity.`);
  } else {
    return { seq, description, kind, quantity: quantity.toFixed(), amount, taxType, unit };
  }
  return null;
}

function checkAmount(
  field: string,
  amount: number,
  { seq, remaining }: RefundableLine,
  errors: FieldErrors,
): boolean {
  if (!Number.isInteger(amount)) {
    errors.add(field, 'invalid_format', 'Must be whole dollars.');
  } else if (amount < 1) {
    errors.add(field, 'too_small', 'Must be at least NT$1.');
  } else if (amount > remaining) {
    errors.add(field, 'too_large', `Only NT$${remaining} of line ${seq} remains.`);
  } else {
    return true;
  }
  return false;
}
