import { DAY, later, MINUTE } from '@einvoice/core/time';
import type { Knex } from 'knex';
import type { Context, Job } from '../context';

// A wrong date at boot looks just like weeks of being switched off, and Turnkey and PostgreSQL
// mostly share our clock. Only the platform has its own, and it refuses an invoice dated more than
// about three days ahead. So a longer leap is believed once the platform accepts a sale made after it.

/** Also short of the four days between a period's end and its closing. */
const LONGEST_LEAP = 3 * DAY;

// The record begins with the first track, so that a wrong date during set-up leaves no trace.
const TRUSTED_TIME = /* sql */ `
  select greatest(
    coalesce(trusted_time, (select min(created_at) from tracks)),
    (select created_at from messages where state = 'uploaded' and type = 'F0401'
      and settled_by is null order by position desc limit 1)
  ) as trusted from installation
`;

async function readTrusted(db: Knex): Promise<Date | null> {
  const [{ trusted }] = await db.raw(TRUSTED_TIME);
  return trusted && new Date(trusted);
}

const believed = (now: Date, trusted: Date | null): Date =>
  trusted && now > later(trusted, LONGEST_LEAP) ? trusted : now;

/** For what cannot be undone: the clock's time, or after a leap that nothing confirms, that before it. */
export const trustedNow = async ({ db, clock }: Context): Promise<Date> =>
  believed(clock(), await readTrusted(db));

/** Records, to the minute, that this time has come. */
export async function trustTime(db: Knex, trustedTime: Date): Promise<void> {
  await db('installation')
    .whereNull('trustedTime')
    .orWhere('trustedTime', '<', later(trustedTime, -MINUTE))
    .update({ trustedTime });
}

export const followClock: Job = async ({ db, clock }) => {
  const trusted = await readTrusted(db);
  const now = clock();
  if (!trusted || now < trusted) return;
  await trustTime(db, believed(now, trusted));
  // A sale so far ahead was dated during a leap that has been taken back, and must not stop the next.
  await db('tracks')
    .where({ state: 'active' })
    .where('lastSaleAt', '>', later(now, LONGEST_LEAP))
    .update({ lastSaleAt: now });
};
