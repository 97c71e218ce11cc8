import { once, type EventEmitter } from 'node:events';
import type { Knex } from 'knex';
import { isLostRace } from './errors';
import { ANSWER_WITHIN_MS } from './pool';

const MAX_TRIES = 5;

/** PostgreSQL must stop waiting before we do, or it would go on waiting after we have hung up. */
const LOCK_WAIT_MS = ANSWER_WITHIN_MS - 1000;

/**
 * If a transaction is silent for this long, PostgreSQL takes us for dead. It then frees our locks for
 * the other servers, or for our own next connection.
 */
const DEAD_AFTER_MS = 15_000;
const HEARTBEAT_MS = 3000;

export interface TransactionOptions {
  /** For one that waits for something else: how long to go on telling PostgreSQL that we are alive. */
  keepAliveMs?: number;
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

type Work<Result> = (trx: Knex.Transaction) => Promise<Result>;

const limited =
  <Result>(work: Work<Result>, { keepAliveMs = 0 }: TransactionOptions = {}): Work<Result> =>
  async (trx) => {
    const aliveUntil = performance.now() + keepAliveMs;
    const heartbeat = setInterval(() => {
      if (performance.now() < aliveUntil) trx.raw('select').catch(() => {});
    }, HEARTBEAT_MS);
    const limits = trx.raw(`set local lock_timeout = ${LOCK_WAIT_MS};
      set local idle_in_transaction_session_timeout = ${DEAD_AFTER_MS}`);
    try {
      // `then` sends the limits at once, so that they go ahead of the work in the same round trip.
      return (await Promise.all([limits.then(), work(trx)]))[1];
    } finally {
      clearInterval(heartbeat);
    }
  };

/**
 * Our code takes a lock and then reads what the lock guards. That sees the last holder's writes
 * only in `read committed`, so the database's own default is not relied on.
 */
export const transact = <Result>(
  db: Knex,
  work: Work<Result>,
  options?: TransactionOptions,
): Promise<Result> =>
  retryLostRaces(() =>
    db.transaction(limited(work, options), { isolationLevel: 'read committed' }),
  );

/** Every query of `read` sees the database as of one moment, and none takes a lock. */
export const inSnapshot = <Result>(db: Knex, read: Work<Result>): Promise<Result> =>
  db.transaction(limited(read), { isolationLevel: 'repeatable read', readOnly: true });

/** A stream of rows does not fail when its connection is cut. It waits for ever, so race it with this. */
export async function untilCut(trx: Knex.Transaction): Promise<never> {
  const connection = (await (trx.client as Knex.Client).acquireConnection()) as EventEmitter;
  throw ((await once(connection, 'error')) as [Error])[0];
}
