import type { Knex } from 'knex';
import { fromKnex, PgBoss, type Db } from 'pg-boss';
import { openPool } from './pool';
import { retryLostRaces } from './transaction';

/** pg-boss keeps its queues in the schema pgboss. Its own connections take none from the sales. */
export function openBoss(url: string): { boss: PgBoss; close: () => Promise<void> } {
  const pool = openPool(url, { max: 2 });
  const boss = new PgBoss({
    // It names no isolation level, so under a stricter default its statements can lose a race.
    db: { executeSql: (text, values) => retryLostRaces(() => pool.query(text, values)) },
    schedule: false,
    superviseIntervalSeconds: 5,
    monitorIntervalSeconds: 5,
    maintenanceIntervalSeconds: 600,
  });
  return { boss, close: () => pool.end() };
}

/** Lets pg-boss add jobs in one of the store's transactions. */
export const joining = ({ connection }: { connection: unknown }): { db: Db } => ({
  db: fromKnex(connection as Knex.Transaction),
});
