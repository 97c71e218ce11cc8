import {
  isAllReturned,
  openAmount,
  openUnits,
  refundLimit,
  returnAmount,
  unitsPaidBack,
  type RefundableLine,
} from '@einvoice/core/allowances/returns';
import type { AllowanceRequest, RefundKind } from '@einvoice/core/api/allowance';
import { FieldErrors } from '@einvoice/core/field-errors';
import { readQuantity, tidyFigure } from '@einvoice/core/money';

/** One line's refund, as it is typed. */
export interface Entry {
  seq: number;
  kind: RefundKind;
  quantity: string;
  amount: string;
  /** Whether the cashier has chosen the kind or typed the quantity. */
  stated: boolean;
}

/** The return of all that the buyer still has of a line. */
export const fullEntry = (line: RefundableLine): Entry => ({
  seq: line.seq,
  kind: isAllReturned(line) ? 'price_cut' : 'return',
  quantity: openUnits(line),
  amount: String(openAmount(line)),
  stated: false,
});

export const fullEntries = (lines: RefundableLine[]): Entry[] =>
  lines.filter(({ remaining }) => remaining > 0).map(fullEntry);

const typedUnits = (quantity: string): ReturnType<typeof readQuantity> =>
  readQuantity('quantity', tidyFigure(quantity), new FieldErrors());

export const typedAmount = (amount: string): number => Number(tidyFigure(amount));

/** A return suggests what its units are worth. Only the cashier knows the size of a price cut. */
export function withQuantity(line: RefundableLine, entry: Entry, quantity: string): Entry {
  const units = entry.kind === 'return' && typedUnits(quantity);
  const amount = units ? String(returnAmount(line, units)) : entry.amount;
  return { ...entry, quantity, amount, stated: true };
}

/** An amount that is typed alone must not say that every unit came back for it. */
export function withAmount(line: RefundableLine, entry: Entry, amount: string): Entry {
  if (entry.stated) return { ...entry, amount };
  if (amount === '') return { ...fullEntry(line), amount };
  const units = unitsPaidBack(line, typedAmount(amount));
  return {
    ...entry,
    amount,
    kind: units ? 'return' : 'price_cut',
    quantity: units ?? openUnits(line),
  };
}

export const withKind = (line: RefundableLine, entry: Entry, kind: RefundKind): Entry =>
  kind === entry.kind
    ? { ...entry, stated: true }
    : withQuantity(line, { ...entry, kind, amount: '' }, entry.quantity);

export function amountLimit(line: RefundableLine, { quantity }: Entry): number {
  const units = typedUnits(quantity);
  return units ? refundLimit(line, units) : line.remaining;
}

export const toRequest = (entries: Entry[]): AllowanceRequest => ({
  items: entries.map(({ seq, kind, quantity, amount }) => ({
    seq,
    kind,
    quantity: tidyFigure(quantity),
    amount: typedAmount(amount),
  })),
});
