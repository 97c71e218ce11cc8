import type { OrderState } from '@einvoice/core/api/import';
import type { ImportRow } from '../store/imports/imports';
import type { OrderRow } from '../store/imports/orders';

const ERRORS_LISTED = 1000;

export type Counts = Pick<ImportRow, OrderState | 'totalAmount'>;

export const noCounts = (): Counts => ({
  ready: 0,
  skipped: 0,
  differing: 0,
  faulty: 0,
  issued: 0,
  totalAmount: 0,
});

/** Counts an order in, or with -1 out. */
export function count(
  counts: Counts,
  { state, sale }: Pick<OrderRow, 'state' | 'sale'>,
  sign: 1 | -1 = 1,
): void {
  counts[state] += sign;
  if (state === 'ready' || state === 'issued')
    counts.totalAmount += sign * (sale?.totalAmount ?? 0);
}

export const withErrorsOf = (
  listed: ImportRow['errors'],
  orders: Pick<OrderRow, 'state' | 'errors'>[],
): ImportRow['errors'] =>
  [...listed, ...orders.flatMap(({ state, errors }) => (state === 'faulty' ? errors : []))]
    .sort((a, b) => (a.row ?? 0) - (b.row ?? 0))
    .slice(0, ERRORS_LISTED);
