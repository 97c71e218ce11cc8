import type { ImportSummary, OrderState } from '@einvoice/core/api/import';

const IN_ORDER: OrderState[] = ['issued', 'ready', 'faulty', 'skipped'];

/** The states that at least one of its orders is in. */
export const statesIn = (found: ImportSummary): OrderState[] =>
  IN_ORDER.filter((state) => found[state] > 0);
