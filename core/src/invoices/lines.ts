import type Big from 'big.js';
import type { InvoiceRequest, Line, LineRequest } from '../api/invoice';
import type { TaxType } from '../api/terms';
import type { FieldErrors } from '../field-errors';
import { readDecimal, readQuantity, toDollars } from '../money';

export const MAX_LINES = 9999;
export const MAX_DESCRIPTION_LENGTH = 256;
export const MAX_UNIT_LENGTH = 6;

/** What the app calls an unnamed line on the invoice, which is in Chinese whatever the app speaks. */
export const GOODS = '商品';

// Keeps the sum of all lines among the integers that a number holds exactly.
const MAX_LINE_AMOUNT = 99_999_999_999;

const QUANTITY_TOO_SMALL =
  'Must be above zero. To take off a deposit or a discount, use a negative price.';

/** The lines that can be priced. The rest are in `errors`. */
export function readLines({ items, taxType }: InvoiceRequest, errors: FieldErrors): Line[] {
  if (items.length === 0) errors.add('items', 'required', 'Needs at least one line.');
  if (items.length > MAX_LINES) {
    errors.add('items', 'too_many', `Must be at most ${MAX_LINES} lines.`);
    return [];
  }
  const defaultTaxType = taxType && taxType !== 'mixed' ? taxType : 'taxable';
  return items.flatMap((item, index) => readLine(item, index, defaultTaxType, errors) ?? []);
}

function readLine(
  item: LineRequest,
  index: number,
  defaultTaxType: TaxType,
  errors: FieldErrors,
): Line | null {
  const path = `items.${index}`;
  const description = errors.requiredText(
    `${path}.description`,
    item.description,
    MAX_DESCRIPTION_LENGTH,
  );
  const unit = errors.optionalText(`${path}.unit`, item.unit, MAX_UNIT_LENGTH);
  const quantity = readQuantity(`${path}.quantity`, item.quantity, errors, QUANTITY_TOO_SMALL);
  const unitPrice = readDecimal(`${path}.unitPrice`, item.unitPrice, errors);
  if (!quantity || !unitPrice) return null;

  const amount = lineAmount(path, quantity.times(unitPrice), item.amount ?? null, errors);
  if (amount === null) return null;
  return {
    seq: index + 1,
    description,
    quantity: quantity.toFixed(),
    unitPrice: unitPrice.toFixed(),
    amount,
    taxType: item.taxType ?? defaultTaxType,
    unit,
  };
}

function lineAmount(
  path: string,
  exact: Big,
  stated: number | null,
  errors: FieldErrors,
): number | null {
  const rounded = toDollars(exact);
  if (Math.abs(rounded) > MAX_LINE_AMOUNT) {
    errors.add(`${path}.unitPrice`, 'too_large', 'Quantity × price is too large for an invoice.');
    return null;
  }
  if (stated === null) return rounded;
  if (Number.isInteger(stated) && exact.minus(stated).abs().lt(1)) return stated;
  const cure = exact.minus(stated).gte(1)
    ? ' To charge less, add a discount line with a negative price.'
    : '';
  errors.add(
    `${path}.amount`,
    'amount_mismatch',
    `Must be whole dollars, less than 1 from quantity × price (${exact.toFixed()}).${cure}`,
  );
  return null;
}
