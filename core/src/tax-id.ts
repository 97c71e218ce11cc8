import type { FieldErrors } from './field-errors';
import { sum } from './money';

const WEIGHTS = [1, 2, 1, 2, 1, 2, 4, 1];

export const hasTaxIdShape = (text: string): boolean => /^\d{8}$/.test(text);

/** The national checksum, with the divisor of 5 that has applied since April 2023. */
export function isTaxId(text: string): boolean {
  // Eight zeros pass the arithmetic, but mean "a consumer".
  if (!hasTaxIdShape(text) || text === '00000000') return false;
  const products = WEIGHTS.map((weight, index) => weight * Number(text[index]));
  const digitSum = sum(products.map((product) => Math.floor(product / 10) + (product % 10)));
  return digitSum % 5 === 0 || (text[6] === '7' && (digitSum + 1) % 5 === 0);
}

export function checkTaxId(field: string, taxId: string | null, errors: FieldErrors): void {
  if (!taxId) errors.add(field, 'required', 'Is required for a business.');
  else if (!hasTaxIdShape(taxId)) errors.add(field, 'invalid_format', 'Must be 8 digits.');
  else if (!isTaxId(taxId)) errors.add(field, 'invalid_checksum', 'Fails the checksum.');
}
