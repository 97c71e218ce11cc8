import type { Knex } from 'knex';

type LockName = 'migrations' | 'track import' | 'strays' | 'staging' | 'verdicts' | 'closing';

/** Waits for a lock that all servers share, and holds it until the transaction ends. */
export const takeLock = (trx: Knex.Transaction, name: LockName): Promise<unknown> =>
  trx.raw(`select pg_advisory_xact_lock(hashtext('${name}'))`);
