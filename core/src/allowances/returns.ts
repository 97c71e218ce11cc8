import Big from 'big.js';
import type { RefundKind } from '../api/allowance';
import type { Line } from '../api/invoice';
import { toDollars } from '../money';

export interface RefundableLine extends Line {
  /** What the buyer paid for it: with its share of the tax, less its share of the discounts. */
  paid: number;
  /** What live allowances have left of that. */
  remaining: number;
  /** How many of its units have not been returned. */
  kept: string;
}

export const isAllReturned = ({ kept }: RefundableLine): boolean => kept === '0';

/** The most units that a refund can concern. Money held back at their return concerns all sold. */
export const openUnits = (line: RefundableLine): string =>
  isAllReturned(line) ? line.quantity : line.kept;

const paidFor = (line: RefundableLine, units: Big): Big =>
  units.times(line.paid).div(line.quantity);

/** The most that can be refunded for so many units. */
export const refundLimit = (line: RefundableLine, units: Big): number =>
  Math.min(paidFor(line, units).round(0, Big.roundUp).toNumber(), line.remaining);

/** What the open units can bring. That leaves out a fee that was kept at an earlier return. */
export const openAmount = (line: RefundableLine): number =>
  refundLimit(line, new Big(openUnits(line)));

/** For a refund that does not say: units that are paid back in full have come back. */
export function impliedKind(line: RefundableLine, units: Big, amount: number): RefundKind {
  const prices = [paidFor(line, units)];
  if (!isAllReturned(line)) prices.push(units.times(line.remaining).div(line.kept));
  // Tills round a unit's price either way.
  return prices.some((price) => price.lt(amount + 1)) ? 'return' : 'price_cut';
}

/**
 * What the buyer is owed for returning some of the kept units. The running total is rounded, so
 * that each return shows the unit price of the invoice.
 */
export function returnAmount(line: RefundableLine, units: Big): number {
  if (units.gte(line.kept)) return openAmount(line);
  const returned = new Big(line.quantity).minus(line.kept);
  const before = toDollars(paidFor(line, returned));
  const price = toDollars(paidFor(line, returned.plus(units))) - before;
  const priceCuts = Math.max(line.paid - before - line.remaining, 0);
  return Math.max(price - toDollars(units.times(priceCuts).div(line.kept)), 1);
}

/** How many of the kept units an amount pays back. Null if it is not the price of whole ones, or of all. */
export function unitsPaidBack(line: RefundableLine, amount: number): string | null {
  if (isAllReturned(line) || !(amount > 0)) return null;
  const all = openAmount(line);
  if (amount >= all) return line.kept;
  const units = new Big(line.kept).times(amount).div(all).round();
  return units.times(all).div(line.kept).minus(amount).abs().lt(1) ? units.toFixed() : null;
}
