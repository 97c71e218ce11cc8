import { ROLES, type NewKey, type Role } from '@einvoice/core/api/key';
import { Command, Option } from 'commander';
import { openDatabase } from '../db/database';
import { migrate } from '../db/migrate';
import { createKey, revokeKey, rotateKey, toApiKey } from '../keys/keys';
import { readDatabaseUrl } from '../settings';
import { FIRST_SELLER_ID } from '../store/sellers';
import { openStore, type Store } from '../store/store';

interface Output {
  json?: boolean;
}

async function withStore<Result>(work: (store: Store) => Promise<Result>): Promise<Result> {
  const database = openDatabase(readDatabaseUrl(process.env));
  try {
    await migrate(database);
    return await work(openStore(database).ofSeller(FIRST_SELLER_ID));
  } finally {
    await database.close();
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
      await withStore((store) => createKey(store, { name, role: options.role }, new Date())),
      options,
    );
  });

keysCommand
  .command('list')
  .description('list keys, with their last use')
  .option('--json', 'print JSON')
  .action(async ({ json }: Output) => {
    const keys = (await withStore((store) => store.apiKeys.all())).map(toApiKey);
    if (json) console.log(JSON.stringify(keys));
    else console.table(keys, ['name', 'role', 'lastUsedAt', 'revokedAt']);
  });

keysCommand
  .command('rotate <name>')
  .description('give a key a new secret, and stop the old one')
  .option('--json', 'print JSON')
  .action(async (name: string, options: Output) => {
    show(await withStore((store) => rotateKey(store, { name })), options);
  });

keysCommand
  .command('revoke <name>')
  .description('stop a key for good')
  .action(async (name: string) => {
    await withStore((store) => revokeKey(store, { name }, new Date()));
    console.log(`Revoked "${name}".`);
  });
