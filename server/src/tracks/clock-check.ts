import { checkClock } from '@einvoice/core/invoices/issuing';
import { periodOf } from '@einvoice/core/period';
import { Refusal } from '@einvoice/core/refusal';
import type { Clock, Context } from '../context';
import type { Tables } from '../store/store';

/** The time for a void, an annulment or an allowance. A clock that was set back gives none. */
export async function correctionTime(store: Tables, clock: Clock): Promise<Date> {
  const now = clock();
  checkClock(now, await store.tracks.latestEntryAt(periodOf(now)));
  return now;
}

/** Throws a sale's error, or the clock's if that is why there seem to be no numbers. */
export async function blameClockFirst({ store, clock }: Context, error: unknown): Promise<never> {
  if (error instanceof Refusal && error.code === 'no_numbers_available') {
    await correctionTime(store, clock);
  }
  throw error;
}
