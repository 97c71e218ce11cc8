import type { ImportRow } from '../store/imports/imports';
import type { OrderRow } from '../store/imports/orders';

const ERRORS_LISTED = 1000;

/** An import lists the first faults of its orders, by row. */
export const withErrorsOf = (
  listed: ImportRow['errors'],
  orders: Pick<OrderRow, 'state' | 'errors'>[],
): ImportRow['errors'] =>
  [...listed, ...orders.flatMap(({ state, errors }) => (state === 'faulty' ? errors : []))]
    .sort((a, b) => (a.row ?? 0) - (b.row ?? 0))
    .slice(0, ERRORS_LISTED);
