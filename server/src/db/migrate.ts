import type { Knex } from 'knex';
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
});

const migrationSource: Knex.MigrationSource<[name: string, sql: string]> = {
  getMigrations: async () => MIGRATIONS,
  getMigrationName: ([name]) => name,
  getMigration: async ([, sql]) => ({
    up: (db) => db.raw(sql),
    down: () => Promise.reject(new Error('Restore a backup to go back.')),
  }),
};

export async function migrate(db: Knex): Promise<void> {
  await db.transaction(async (trx) => {
    // Knex's own lock lives in a table, which servers that start together would race to create.
    await takeLock(trx, 'migrations');
    await db.migrate.latest({ migrationSource });
  });
}
