import { ROLES, type NewKey, type Role } from '@einvoice/core/api/key';
import { Command, Option } from 'commander';
import type { Knex } from 'knex';
import { openDatabase } from '../db/database';
import { migrate } from '../db/migrate';
import { allKeys, createKey, revokeKey, rotateKey } from '../keys/keys';
import { readDatabaseUrl } from '../settings';

interface Output {
  json?: boolean;
}

async function withDatabase<Result>(work: (db: Knex) => Promise<Result>): Promise<Result> {
  const db = openDatabase(readDatabaseUrl(process.env));
  try {
    await migrate(db);
    return await work(db);
  } finally {
    await db.destroy();
  }
}

function show(made: NewKey, { json }: Output): void {
  const notice = `The key of "${made.name}" (${made.role}). It is shown only now:\n${made.key}`;
  console.log(json ? JSON.stringify(made) : notice);
}

export const keysCommand = new Command('keys').description('manage API keys');

keysCommand
  .command('create <name>')
  .description('make a key')
  .addOption(new Option('--role <role>', 'what it may do').choices(ROLES).default('cashier'))
  .option('--json', 'print JSON')
  .action(async (name: string, options: Output & { role: Role }) => {
    show(
      await withDatabase((db) => createKey(db, { name, role: options.role }, new Date())),
      options,
    );
  });

keysCommand
  .command('list')
  .description('list keys, with their last use')
  .option('--json', 'print JSON')
  .action(async ({ json }: Output) => {
    const keys = await withDatabase(async (db) => allKeys(db).orderBy('position'));
    if (json) console.log(JSON.stringify(keys));
    else console.table(keys, ['name', 'role', 'lastUsedAt', 'revokedAt']);
  });

keysCommand
  .command('rotate <name>')
  .description('give a key a new secret, and stop the old one')
  .option('--json', 'print JSON')
  .action(async (name: string, options: Output) => {
    show(await withDatabase((db) => rotateKey(db, { name })), options);
  });

keysCommand
  .command('revoke <name>')
  .description('stop a key for good')
  .action(async (name: string) => {
    await withDatabase((db) => revokeKey(db, { name }, new Date()));
    console.log(`Revoked "${name}".`);
  });
