import { DAY, later } from '@einvoice/core/time';
import type { ServerContext } from '../context';

// Closing a period reports its unused numbers as blank, which cannot be undone. If the machine boots
// with a date months ahead, the server must not close the period that is really still running.
//
// But a wrong date looks just like weeks of being switched off, and Turnkey and PostgreSQL mostly
// share our clock, so they cannot tell us which it is. Only the platform has a clock of its own, and
// it refuses an invoice that is dated more than about three days ahead (E1002).
//
// So we keep a "trusted time", which follows the clock for as long as that moves in small steps.
// After a longer leap it stays behind, until the platform accepts a sale that was made after the leap.

/** Also short of the four days between a period's end and its closing. */
const LONGEST_LEAP = 3 * DAY;

const believed = (now: Date, trusted: Date | null): Date =>
  trusted && now > later(trusted, LONGEST_LEAP) ? trusted : now;

/** The clock's time, or after a leap that nothing has confirmed, the time before the leap. */
export const trustedNow = async ({ store, clock }: ServerContext): Promise<Date> =>
  believed(clock(), await store.installation.trustedTime());

export async function followClock({ store, clock }: ServerContext): Promise<void> {
  const trusted = await store.installation.trustedTime();
  const now = clock();
  if (!trusted || now < trusted) return;
  await store.installation.trustTime(believed(now, trusted));
  // A sale so far ahead was dated during a leap that has been taken back, and must not stop the next.
  await store.allSellers.tracks.redateSalesAfter(later(now, LONGEST_LEAP), now);
}
