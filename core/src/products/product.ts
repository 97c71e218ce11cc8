import type { ProductDetails, ProductRequest } from '../api/product';
import { FieldErrors } from '../field-errors';
import { isCarrierCode } from '../invoices/carrier';
import { MAX_DESCRIPTION_LENGTH, MAX_UNIT_LENGTH } from '../invoices/lines';
import { readDecimal } from '../money';
import { invalidField, type Refusal } from '../refusal';
import { characterCount, tidyCode } from '../text';

/** A till loads the whole menu at once. */
export const MAX_PRODUCTS = 5000;

// With its seven decimals, a price below this is still exact as a JSON number.
const MAX_PRICE = 99_999_999;
const BARCODE = /^[!-~]{3,64}$/;

/** Whatever passes can stand as a line of an invoice. */
export function readProduct(request: ProductRequest, errors: FieldErrors): ProductDetails {
  return {
    name: errors.requiredText('name', request.name.trim(), MAX_DESCRIPTION_LENGTH),
    price: readPrice(request.price, errors),
    taxType: request.taxType ?? 'taxable',
    unit: errors.optionalText('unit', request.unit?.trim(), MAX_UNIT_LENGTH),
    barcode: readBarcode(request.barcode ?? '', errors),
    group: errors.optionalText('group', request.group?.trim(), 30, characterCount),
  };
}

export function acceptProduct(request: ProductRequest): ProductDetails {
  const errors = new FieldErrors();
  const product = readProduct(request, errors);
  errors.refuseAny();
  return product;
}

export const barcodeTaken = ({ name }: ProductDetails): Refusal =>
  invalidField('barcode', 'duplicate', `The product "${name}" has it already.`);

function readPrice(input: number | string, errors: FieldErrors): number {
  const price = readDecimal('price', input, errors)?.toNumber() ?? 0;
  if (price < 0) errors.add('price', 'too_small', 'Must not be negative.');
  if (price > MAX_PRICE) errors.add('price', 'too_large', `Must be at most ${MAX_PRICE}.`);
  return price;
}

function readBarcode(input: string, errors: FieldErrors): string | null {
  const barcode = tidyCode(input);
  if (barcode && !BARCODE.test(barcode)) {
    errors.add(
      'barcode',
      'invalid_format',
      'Must be 3 to 64 letters, digits or signs, with no spaces.',
    );
  } else if (isCarrierCode(barcode)) {
    errors.add('barcode', 'not_allowed', "Is a customer's carrier, not a product's barcode.");
  }
  return barcode || null;
}
