import { checkClock } from '@einvoice/core/invoices/issuing';
import { periodOf } from '@einvoice/core/period';
import { Refusal } from '@einvoice/core/refusal';
import type { Knex } from 'knex';
import type { Clock, Context } from '../context';

// A closed period that has been given a new track was closed too early, and is in use again.
const LATEST_ENTRY = /* sql */ `
  select greatest(
    (select max(last_sale_at) from tracks where period >= :period and state = 'active'),
    (select closed_at from closed_periods where period = :period
      and not exists (select from tracks where period = :period and state = 'active'))
  ) as at
`;

/** What a right clock cannot be behind: the last sale, and the closing of the period that it shows. */
export async function latestEntryAt(db: Knex, now: Date): Promise<Date | null> {
  const [{ at }] = await db.raw(LATEST_ENTRY, { period: periodOf(now) });
  return at && new Date(at);
}

/** The time for a void, an annulment or an allowance. A clock that was set back gives none. */
export async function correctionTime(db: Knex, clock: Clock): Promise<Date> {
  const now = clock();
  checkClock(now, await latestEntryAt(db, now));
  return now;
}

/** Throws a sale's error, or the clock's if that is why there seem to be no numbers. */
export async function blameClockFirst({ db, clock }: Context, error: unknown): Promise<never> {
  if (error instanceof Refusal && error.code === 'no_numbers_available') {
    await correctionTime(db, clock);
  }
  throw error;
}
