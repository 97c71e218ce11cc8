import type { Knex } from 'knex';
import { transact } from './transaction';

// These locks are shared by all servers. Each belongs to a transaction and not to a session, since
// behind PgBouncer a connection has no session of its own.

export type LockName =
  | 'migrations'
  | 'closing'
  | 'delays'
  | 'filing'
  | 'menu'
  | 'prints'
  | 'sellers'
  | 'tallies'
  | 'tracks'
  | 'verdicts'
  | 'staging'
  | 'linking'
  | 'winners';

/** Waits for the lock, and holds it until the transaction ends. */
export async function takeLock(trx: Knex.Transaction, name: LockName): Promise<void> {
  await trx.raw(`select pg_advisory_xact_lock(hashtext('${name}'))`);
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
