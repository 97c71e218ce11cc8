import type { Knex } from 'knex';
import { transact } from './transaction';

// These locks are shared by all servers. Each belongs to a transaction and not to a session, since
// behind PgBouncer a connection has no session of its own.

/** Each seller has its own of these, so that none waits for another's work. */
const SELLERS_LOCKS = [
  'delays',
  'filing',
  'linking',
  'menu',
  'prints',
  'tallies',
  'verdicts',
  'winners',
] as const;

/** These guard what sellers share, such as a range of numbers or the staging folder. */
type SharedLock = 'closing' | 'migrations' | 'sellers' | 'staging' | 'tracks';

export type LockName = (typeof SELLERS_LOCKS)[number] | SharedLock;

/** Waits for the lock, and holds it until the transaction ends. */
export async function takeLock(
  trx: Knex.Transaction,
  name: LockName,
  sellerId?: number,
): Promise<void> {
  const key = SELLERS_LOCKS.some((own) => own === name) ? `${name} ${sellerId}` : name;
  await trx.raw(`select pg_advisory_xact_lock(hashtext('${key}'))`);
}

/**
 * Does the work unless another server is at it, and says whether it did. This only saves effort. A
 * cut connection ends the lock unannounced, so the work must also be safe beside another server's.
 */
export const unlessRunningElsewhere = (
  db: Knex,
  name: string,
  work: () => Promise<void>,
): Promise<boolean> =>
  transact(
    db,
    async (trx) => {
      // Sent as plain text, since a statement with parameters would hold vacuuming back until the next.
      const lock = trx.raw(
        "select pg_try_advisory_xact_lock(hashtext('job'), hashtext(?)) as ours",
        name,
      );
      const [answer] = await trx.raw<{ ours: boolean }[]>(lock.toQuery());
      if (!answer?.ours) return false;
      await work();
      return true;
    },
    { keepAliveMs: Infinity },
  );
