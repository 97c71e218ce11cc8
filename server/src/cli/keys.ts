import { ROLES, type KeyRequest, type NewKey } from '@einvoice/core/api/key';
import { Command, Option } from 'commander';
import { openDatabase } from '../db/database';
import { migrate } from '../db/migrate';
import { createKey, revokeKey, rotateKey, toApiKey, type KeyContext } from '../keys/keys';
import { readDatabaseUrl, readSecretKey } from '../settings';
import { openStore } from '../store/store';
import { sellerIdOf, sellerOption } from './with-context';

interface Options {
  seller?: string;
  json?: boolean;
}

async function withStore<Result>(
  { seller }: Options,
  work: (context: KeyContext, sellerId: number) => Promise<Result>,
): Promise<Result> {
  const settings = { secretKey: readSecretKey(process.env) };
  const database = openDatabase(readDatabaseUrl(process.env));
  try {
    await migrate(database);
    const store = openStore(database);
    // Until the first start, only the settings know the first seller's tax ID.
    const id = await sellerIdOf(store, seller === process.env.SELLER_TAX_ID ? undefined : seller);
    return await work({ store: store.ofSeller(id), settings }, id);
  } finally {
    await database.close();
  }
}

function show(made: NewKey, { json }: Options): void {
  const notice = `The key of "${made.name}" (${made.role}). It is shown only now:\n${made.key}`;
  const forEcpay = made.merchantId
    ? `\n\nFor ECPay's interface:\nMerchantID  ${made.merchantId}\nHashKey     ${made.hashKey}\nHashIV      ${made.hashIV}`
    : '';
  console.log(json ? JSON.stringify(made) : notice + forEcpay);
}

export const keysCommand = new Command('keys').description('manage API keys');

const command = (usage: string, description: string): Command =>
  keysCommand.command(usage).description(description).addOption(sellerOption());

command('create <name>', 'make a key')
  .addOption(new Option('--role <role>', 'what it may do').choices(ROLES).default('cashier'))
  .addOption(new Option('--all-sellers', 'let it serve every seller').conflicts('seller'))
  .option('--ecpay', "also make credentials for ECPay's interface")
  .option('--json', 'print JSON')
  .action(async (name: string, options: Options & Omit<KeyRequest, 'name'>) => {
    const request = { ...options, name };
    show(await withStore(options, (context) => createKey(context, request, new Date())), options);
  });

command('list', 'list keys, with their last use')
  .option('--json', 'print JSON')
  .action(async (options: Options) => {
    const rows = await withStore(options, ({ store }, id) => store.allSellers.apiKeys.serving(id));
    const keys = rows.map(toApiKey);
    const inUse = (['allSellers', 'merchantId'] as const).filter((field) =>
      keys.some((key) => key[field]),
    );
    if (options.json) console.log(JSON.stringify(keys));
    else console.table(rows, ['name', 'role', ...inUse, 'lastUsedAt', 'revokedAt']);
  });

command('rotate <name>', 'give a key a new secret, and stop the old one')
  .option('--json', 'print JSON')
  .action(async (name: string, options: Options) => {
    show(await withStore(options, (context) => rotateKey(context, { name })), options);
  });

command('revoke <name>', 'stop a key for good').action(async (name: string, options: Options) => {
  await withStore(options, ({ store }) => revokeKey(store, { name }, new Date()));
  console.log(`Revoked "${name}".`);
});
