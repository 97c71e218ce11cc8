import { refundLimit } from '@einvoice/core/allowances/lines';
import {
  isAllReturned,
  openUnits,
  returnAmount,
  type RefundableLine,
} from '@einvoice/core/allowances/returns';
import type { AllowanceRequest, RefundKind } from '@einvoice/core/api/allowance';
import type { Invoice } from '@einvoice/core/api/invoice';
import { Faults } from '@einvoice/core/faults';
import { readQuantity, tidyFigure } from '@einvoice/core/money';

/** One line's refund, as it is typed. */
export interface Entry {
  seq: number;
  kind: RefundKind;
  quantity: string;
  amount: string;
}

/** All that remains of a line, for the return of the units that the buyer still has. */
export const fullEntry = (line: RefundableLine): Entry => ({
  seq: line.seq,
  kind: isAllReturned(line) ? 'price_cut' : 'return',
  quantity: openUnits(line),
  amount: String(line.remaining),
});

const typedUnits = (quantity: string): ReturnType<typeof readQuantity> =>
  readQuantity('quantity', tidyFigure(quantity), new Faults());

/** A return suggests what its units are worth. Only the cashier knows the size of a price cut. */
export function withQuantity(line: RefundableLine, entry: Entry, quantity: string): Entry {
  const units = entry.kind === 'return' && typedUnits(quantity);
  return { ...entry, quantity, amount: units ? String(returnAmount(line, units)) : entry.amount };
}

export const withKind = (line: RefundableLine, entry: Entry, kind: RefundKind): Entry =>
  kind === entry.kind ? entry : withQuantity(line, { ...entry, kind, amount: '' }, entry.quantity);

export function amountLimit(line: RefundableLine, { quantity }: Entry): number {
  const units = typedUnits(quantity);
  return units ? refundLimit(line, units) : line.remaining;
}

export const toRequest = (entries: Entry[]): AllowanceRequest => ({
  items: entries.map((entry) => ({
    ...entry,
    quantity: tidyFigure(entry.quantity),
    amount: Number(tidyFigure(entry.amount)),
  })),
});

/**
 * The idempotency key names the allowance's place on its invoice. So it is the same after an edit
 * or a restart, with nothing stored, until the cashier has seen the allowance that took that place.
 */
export const refundKey = ({ id, allowances }: Invoice): string =>
  `allowance ${id} ${allowances.length + 1}`;
