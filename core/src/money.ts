import Big from 'big.js';
import type { FieldErrors } from './field-errors';
import { tidyCode } from './text';

/** The QR code holds a total in eight hex digits. */
export const MAX_TOTAL = 0xffffffff;

const DECIMALS = 7;
const MAX_DECIMAL = new Big('1e12');
const MAX_DECIMAL_LENGTH = 64;
const DECIMAL = /^-?(\d+(\.\d*)?|\.\d+)(E[+-]?\d{1,3})?$/;
const IN_THOUSANDS = /^-?[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/;

/** For what people type: `1,200` becomes `1200`. Any other comma stays, and is refused. */
export function tidyFigure(typed: string): string {
  const text = tidyCode(typed);
  return IN_THOUSANDS.test(text) ? text.replaceAll(',', '') : text;
}

/** A quantity or a price, rounded to the seven decimals that MIG allows. */
export function readDecimal(
  field: string,
  input: number | string,
  errors: FieldErrors,
): Big | null {
  const text = tidyCode(String(input));
  if (text === '') {
    errors.add(field, 'required', 'Is required.');
  } else if (text.length > MAX_DECIMAL_LENGTH || !DECIMAL.test(text)) {
    errors.add(field, 'invalid_format', 'Must be a number, such as 12.5.');
  } else {
    const value = new Big(text).round(DECIMALS, Big.roundHalfUp);
    if (value.abs().lt(MAX_DECIMAL)) return value;
    errors.add(field, 'too_large', 'Must have at most 12 digits before the point.');
  }
  return null;
}

export function readQuantity(
  field: string,
  input: number | string,
  errors: FieldErrors,
  tooSmall = 'Must be above zero.',
): Big | null {
  const quantity = readDecimal(field, input, errors);
  if (!quantity || quantity.gt(0)) return quantity;
  errors.add(field, 'too_small', tooSmall);
  return null;
}

/** Whole dollars, with halves away from zero. Adding 0 turns -0 into 0. */
export const toDollars = (value: Big): number => value.round(0, Big.roundHalfUp).toNumber() + 0;

export const unitPriceOf = (amount: number, quantity: string): string =>
  new Big(amount).div(quantity).round(DECIMALS, Big.roundHalfUp).toFixed();

export const sum = (amounts: number[]): number => amounts.reduce((total, next) => total + next, 0);

export const total = <Key extends string>(rows: Record<NoInfer<Key>, number>[], key: Key): number =>
  sum(rows.map((row) => row[key]));

/** The 5% on top of a net amount. */
export const taxOnNet = (net: number): number => toDollars(new Big(net).times('0.05'));

/**
 * The 5% inside a gross amount: gross − gross ÷ 1.05, which is one part in 21. No 21st of whole
 * dollars lies near a half, so plain division rounds exactly.
 */
export const taxInGross = (gross: number): number => Math.round(gross / 21) + 0;

/**
 * Scales amounts to whole dollars that add up to `total`, by largest remainder. The ratio is
 * total : sum unless another is given, which must scale their sum to within a dollar of `total`.
 */
export function spread(
  total: number,
  amounts: number[],
  [numerator, denominator]: [number, number] = [total, sum(amounts) || 1],
): number[] {
  const divisor = BigInt(denominator);
  const shares = amounts.map((amount) => {
    const scaled = BigInt(amount) * BigInt(numerator);
    const remainder = ((scaled % divisor) + divisor) % divisor;
    return { dollars: Number((scaled - remainder) / divisor), remainder: Number(remainder) };
  });
  const missing = total - sum(shares.map((share) => share.dollars));
  const largestFirst = [...shares].sort((a, b) => b.remainder - a.remainder);
  for (const share of largestFirst.slice(0, missing)) share.dollars += 1;
  return shares.map((share) => share.dollars);
}
