import Big from 'big.js';
import type { LineRequest } from '../api/invoice';
import { FieldErrors } from '../field-errors';
import { readDecimal, readQuantity, spread, toDollars, unitPriceOf } from '../money';

/** A line from a system whose amounts have decimals, and which rounds only their sum. */
export interface StatedLine extends Omit<LineRequest, 'amount'> {
  /** Quantity × price when left out. */
  amount?: string;
}

export interface WholeLine extends LineRequest {
  quantity: string;
  amount: number;
}

const PARTS_OF_A_DOLLAR = 1e9;

/** Whole dollars that come to the rounded sum, each less than NT$1 from its own amount. */
function roundTogether(amounts: Big[]): number[] {
  const floors = amounts.map((amount) => Math.floor(amount.toNumber()));
  const parts = amounts.map((amount, at) => amount.minus(floors[at] ?? 0));
  const left = toDollars(parts.reduce((all, part) => all.plus(part), new Big(0)));
  if (left === 0) return floors;
  const scaled = parts.map((part) => toDollars(part.times(PARTS_OF_A_DOLLAR)));
  const raised = spread(left, scaled, [1, PARTS_OF_A_DOLLAR]);
  return floors.map((floor, at) => floor + (raised[at] ?? 0));
}

/** A shop that starts from the amount rounds the price, and many units multiply that. */
function isRoundedPrice(price: Big, exact: Big): boolean {
  const [, decimals = ''] = price.toFixed().split('.');
  return price.minus(exact).abs().lte(`0.5e-${decimals.length}`);
}

interface ExactLine {
  line: StatedLine;
  quantity: Big;
  price: Big;
  amount: Big;
}

function readExactly(line: StatedLine, path: string, errors: FieldErrors): ExactLine | [] {
  const quantity = readQuantity(`${path}.quantity`, line.quantity, errors);
  const price = readDecimal(`${path}.unitPrice`, line.unitPrice, errors);
  if (!quantity || !price) return [];
  const product = quantity.times(price);
  const amount = readDecimal(`${path}.amount`, line.amount ?? product.toFixed(), errors);
  if (!amount) return [];
  if (product.minus(amount).abs().gt(1) && !isRoundedPrice(price, amount.div(quantity))) {
    errors.add(`${path}.amount`, 'amount_mismatch', `Quantity x price is ${product.toFixed()}.`);
  }
  return { line, quantity, price, amount };
}

/**
 * The lines in whole dollars, with the same total. `addTax` first puts 5% on the taxable ones. A price
 * that no longer gives its line's amount is worked out from that.
 */
export function inWholeDollars(stated: StatedLine[], { addTax = false } = {}): WholeLine[] {
  const errors = new FieldErrors();
  const lines = stated.flatMap((line, index) => readExactly(line, `items.${index}`, errors));
  errors.refuseAny();
  const isRaised = ({ taxType }: StatedLine): boolean => addTax && taxType === 'taxable';
  const amounts = roundTogether(
    lines.map(({ line, amount }) => (isRaised(line) ? amount.times('1.05') : amount)),
  );
  return lines.map(({ line, quantity: units, price }, at) => {
    const [amount, quantity] = [amounts[at] ?? 0, units.toFixed()];
    const fits = !isRaised(line) && units.times(price).minus(amount).abs().lt(1);
    const unitPrice = fits ? price.toFixed() : unitPriceOf(amount, quantity);
    return { ...line, quantity, unitPrice, amount };
  });
}
