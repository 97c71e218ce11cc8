import type { RefundableLine } from '@einvoice/core/allowances/refundable';
import type { AllowanceRequest } from '@einvoice/core/api/allowance';
import type { Invoice } from '@einvoice/core/api/invoice';
import { tidyCode } from '@einvoice/core/text';

/** One line's refund, as it is typed. */
export interface Entry {
  seq: number;
  quantity: string;
  amount: string;
}

/** All that remains of a line: its unrefunded units if that comes out whole, or else all its units. */
export function fullEntry({ seq, quantity, paid, remaining }: RefundableLine): Entry {
  const units = (Number(quantity) * remaining) / paid;
  return {
    seq,
    quantity: Number.isInteger(units) ? String(units) : quantity,
    amount: String(remaining),
  };
}

/** A new quantity suggests its share of what was paid. */
export function withQuantity(line: RefundableLine, entry: Entry, quantity: string): Entry {
  const share = Math.round((line.paid * Number(tidyCode(quantity))) / Number(line.quantity));
  const amount = share > 0 ? String(Math.min(share, line.remaining)) : entry.amount;
  return { ...entry, quantity, amount };
}

export const toRequest = (entries: Entry[]): AllowanceRequest => ({
  items: entries.map((entry) => ({ ...entry, amount: Number(tidyCode(entry.amount)) })),
});

/**
 * The idempotency key names the allowance's place on its invoice. So it is the same after an edit
 * or a restart, with nothing stored, until the cashier has seen the allowance that took that place.
 */
export const refundKey = ({ id, allowances }: Invoice): string =>
  `allowance ${id} ${allowances.length + 1}`;
