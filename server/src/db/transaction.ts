import type { Knex } from 'knex';
import { isLostRace } from './errors';
import { ANSWER_WITHIN_MS } from './pool';

const MAX_TRIES = 5;

/** PostgreSQL must stop waiting before we do, or it would go on waiting after we have hung up. */
const LOCK_WAIT_MS = ANSWER_WITHIN_MS - 1000;

export interface TransactionOptions {
  /**
   * How long it may pause between two statements. After that PostgreSQL takes us for dead, and
   * frees our locks for the other servers, or for our own next connection.
   */
  maxPauseMs?: number;
}

/** Starts the work over when it loses a race. It then sees what the winner wrote. */
export async function retryLostRaces<Result>(work: () => Promise<Result>): Promise<Result> {
  for (let tries = 1; tries < MAX_TRIES; tries += 1) {
    try {
      return await work();
    } catch (error) {
      if (!isLostRace(error)) throw error;
    }
  }
  return work();
}

/**
 * Our code takes a lock and then reads what the lock guards. That sees the last holder's writes
 * only in `read committed`, so the database's own default is not relied on.
 */
export function transact<Result>(
  db: Knex,
  work: (trx: Knex.Transaction) => Promise<Result>,
  { maxPauseMs = 15_000 }: TransactionOptions = {},
): Promise<Result> {
  const limits = `set local lock_timeout = ${LOCK_WAIT_MS};
    set local idle_in_transaction_session_timeout = ${maxPauseMs}`;
  async function limited(trx: Knex.Transaction): Promise<Result> {
    // `then` sends the limits at once, so that they go ahead of the work in the same round trip.
    const [, result] = await Promise.all([trx.raw(limits).then(), work(trx)]);
    return result;
  }
  return retryLostRaces(() => db.transaction(limited, { isolationLevel: 'read committed' }));
}

/** Every query of `read` sees the database as of one moment, and none takes a lock. */
export const inSnapshot = <Result>(
  db: Knex,
  read: (trx: Knex.Transaction) => Promise<Result>,
): Promise<Result> => db.transaction(read, { isolationLevel: 'repeatable read', readOnly: true });
