import { DAY, later } from '@einvoice/core/time';
import type { AlertCheck } from './check';

const SHOWN_FOR = 7 * DAY;

/** The shop may have paid the money back already, and then still lacks its allowance. */
export const offersNotAgreed: AlertCheck = async ({ store, clock }) => {
  const found = await store.offers.notAgreed(later(clock(), -SHOWN_FOR));
  return found ? [{ kind: 'offers_not_agreed', count: found.count, subject: found.number }] : [];
};
