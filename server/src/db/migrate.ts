import type { Knex } from 'knex';
import { SetupError } from '../settings';
import type { Database } from './database';
import { takeLock } from './locks';
import { access } from './migrations/001-access';
import { tracks } from './migrations/002-tracks';
import { invoices } from './migrations/003-invoices';
import { allowances } from './migrations/004-allowances';
import { outbox } from './migrations/005-outbox';
import { prints } from './migrations/006-prints';
import { periods } from './migrations/007-periods';
import { notices } from './migrations/008-notices';
import { corrections } from './migrations/009-corrections';
import { sellers } from './migrations/010-sellers';
import { upkeep } from './migrations/011-upkeep';
import { counter } from './migrations/012-counter';
import { online } from './migrations/013-online';
import { moving } from './migrations/014-moving';
import { branches } from './migrations/015-branches';
import { setup } from './migrations/016-setup';
import { readFacts, unmetRequirements } from './requirements';

// A released migration is never edited: a change is a new one at the end.
const MIGRATIONS = Object.entries({
  '001-access': access,
  '002-tracks': tracks,
  '003-invoices': invoices,
  '004-allowances': allowances,
  '005-outbox': outbox,
  '006-prints': prints,
  '007-periods': periods,
  '008-notices': notices,
  '009-corrections': corrections,
  '010-sellers': sellers,
  '011-upkeep': upkeep,
  '012-counter': counter,
  '013-online': online,
  '014-moving': moving,
  '015-branches': branches,
  '016-setup': setup,
});

const migrationSource: Knex.MigrationSource<[name: string, sql: string]> = {
  getMigrations: async () => MIGRATIONS,
  getMigrationName: ([name]) => name,
  getMigration: async ([, sql]) => ({
    up: (db) => db.raw(sql),
    down: () => Promise.reject(new Error('Restore a backup to go back.')),
  }),
};

/** Refuses a database that will not do, and brings any other up to date. */
export async function migrate({ longRunning }: Database): Promise<void> {
  // A copy, since knex's migrator turns off the renaming of columns on the instance that it gets.
  const db = longRunning.withUserParams({});
  // All in one transaction, so that a kill at any moment leaves the database as it was.
  await db.transaction(
    async (trx) => {
      const unmet = [...unmetRequirements(await readFacts(trx))];
      if (unmet.length > 0) throw new SetupError(unmet.map((pair) => pair.join(' ')).join('\n'));
      // Knex's own lock lives in a table, which servers that start together would race to create.
      await takeLock(trx, 'migrations');
      await trx.migrate.latest({ migrationSource, disableTransactions: true });
    },
    { isolationLevel: 'read committed' },
  );
}

/** Without changing anything. */
export async function schemaState({ db }: Database): Promise<'empty' | 'old' | 'current'> {
  if (!(await db.schema.hasTable('installation'))) return 'empty';
  const done = await db('knexMigrations').select('name');
  return done.length < MIGRATIONS.length ? 'old' : 'current';
}
