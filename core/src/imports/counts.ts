import type { ImportOrder, OrderState } from '../api/import';

export type Counts = Record<OrderState | 'totalAmount', number>;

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
  { state, sale }: Pick<ImportOrder, 'state' | 'sale'>,
  sign: 1 | -1 = 1,
): void {
  counts[state] += sign;
  if (state === 'ready' || state === 'issued')
    counts.totalAmount += sign * (sale?.totalAmount ?? 0);
}
