import { ROLES, type KeyRequest, type NewKey } from '@einvoice/core/api/key';
import { Command, Option } from 'commander';
import { openDatabase } from '../db/database';
import { migrate } from '../db/migrate';
import { createKey, revokeKey, rotateKey, toApiKey, type KeyContext } from '../keys/keys';
import { readDatabaseUrl, readSecretKey } from '../settings';
import { FIRST_SELLER_ID } from '../store/sellers';
import { openStore } from '../store/store';

interface Output {
  json?: boolean;
}

async function withStore<Result>(work: (context: KeyContext) => Promise<Result>): Promise<Result> {
  const settings = { secretKey: readSecretKey(process.env) };
  const database = openDatabase(readDatabaseUrl(process.env));
  try {
    await migrate(database);
    return await work({ store: openStore(database).ofSeller(FIRST_SELLER_ID), settings });
  } finally {
    await database.close();
  }
}

function show(made: NewKey, { json }: Output): void {
  const notice = `The key of "${made.name}" (${made.role}). It is shown only now:\n${made.key}`;
  const forEcpay = made.merchantId
    ? `\n\nFor ECPay's interface:\nMerchantID  ${made.merchantId}\nHashKey     ${made.hashKey}\nHashIV      ${made.hashIV}`
    : '';
  console.log(json ? JSON.stringify(made) : notice + forEcpay);
}

export const keysCommand = new Command('keys').description('manage API keys');

keysCommand
  .command('create <name>')
  .description('make a key')
  .addOption(new Option('--role <role>', 'what it may do').choices(ROLES).default('cashier'))
  .option('--ecpay', "also make credentials for ECPay's interface")
  .option('--json', 'print JSON')
  .action(async (name: string, { role, ecpay, json }: Output & Omit<KeyRequest, 'name'>) => {
    const request = { name, role, ecpay };
    show(await withStore((context) => createKey(context, request, new Date())), { json });
  });

keysCommand
  .command('list')
  .description('list keys, with their last use')
  .option('--json', 'print JSON')
  .action(async ({ json }: Output) => {
    const keys = (await withStore(({ store }) => store.apiKeys.all())).map(toApiKey);
    const forEcpay = keys.some(({ merchantId }) => merchantId) ? ['merchantId'] : [];
    if (json) console.log(JSON.stringify(keys));
    else console.table(keys, ['name', 'role', ...forEcpay, 'lastUsedAt', 'revokedAt']);
  });

keysCommand
  .command('rotate <name>')
  .description('give a key a new secret, and stop the old one')
  .option('--json', 'print JSON')
  .action(async (name: string, options: Output) => {
    show(await withStore((context) => rotateKey(context, { name })), options);
  });

keysCommand
  .command('revoke <name>')
  .description('stop a key for good')
  .action(async (name: string) => {
    await withStore(({ store }) => revokeKey(store, { name }, new Date()));
    console.log(`Revoked "${name}".`);
  });
