import type { ImportSummary, OrderState } from '@einvoice/core/api/import';

const IN_ORDER: OrderState[] = ['issued', 'ready', 'faulty', 'differing', 'skipped'];

/** The server counts the differing orders among the skipped ones too. */
export const countIn = (found: ImportSummary, state: OrderState): number =>
  found[state] - (state === 'skipped' ? found.differing : 0);

/** The states that at least one of its orders is in. */
export const statesIn = (found: ImportSummary): OrderState[] =>
  IN_ORDER.filter((state) => countIn(found, state) > 0);

export const needsLook = (state: OrderState): boolean =>
  state === 'faulty' || state === 'differing';
