import { ZERO_TAX_REASONS } from '@einvoice/core/api/invoice';
import {
  VOID_BEFORE_PICKUP,
  VOID_UNTIL,
  type SellerChanges,
  type SellerRequest,
} from '@einvoice/core/api/seller';
import { Command, Option } from 'commander';
import { forAllSellers } from '../context';
import { checkSecretKey } from '../sellers/secret-key';
import {
  addSeller,
  changeSeller,
  deleteSeller,
  setRetired,
  toSellerProfile,
} from '../sellers/sellers';
import type { SellerRow } from '../store/sellers';
import { withContext } from './with-context';

export const sellersCommand = new Command('sellers').description(
  'manage branches and other sellers',
);

const tell = (done: string, { name, taxId }: SellerRow): void =>
  console.log(`${done} ${name} (${taxId}).`);

function withDetails(command: Command, isNew: boolean): Command {
  const needed = (flags: string, help: string): Option =>
    new Option(flags, help).makeOptionMandatory(isNew);
  const choice = (flags: string, values: readonly string[]): Option =>
    new Option(flags, 'as the setting of that name').choices(values);
  return command
    .addOption(needed('--name <name>', 'as in the tax register'))
    .addOption(needed('--address <address>', 'as in the tax register'))
    .addOption(needed('--qr-aes-key <key>', "the 32 hex digits from the authority's genKey"))
    .option('--tax-registration <number>', 'the 9-digit 稅籍編號')
    .option('--head-tax-id <tax-id>', "a branch's head office")
    .option('--printers <names>', 'those that it may use, separated by commas', (names) =>
      names
        .split(',')
        .map((name) => name.trim())
        .filter(Boolean),
    )
    .option('--member-carrier-type <type>', 'as the setting of that name')
    .option('--linking-api-key <key>', 'as the setting of that name')
    .option('--carrier-combinations', 'as the setting of that name')
    .option('--no-carrier-combinations')
    .addOption(choice('--void-before-pickup <way>', VOID_BEFORE_PICKUP))
    .addOption(choice('--void-until <end>', VOID_UNTIL))
    .addOption(choice('--zero-tax-reason <reason>', ZERO_TAX_REASONS));
}

sellersCommand
  .command('list')
  .description('list the sellers')
  .option('--json', 'print JSON')
  .action(({ json }: { json?: boolean }) =>
    withContext(async (context) => {
      const sellers = (await forAllSellers(context)).map(toSellerProfile);
      if (json) console.log(JSON.stringify(sellers));
      else console.table(sellers, ['taxId', 'name', 'headTaxId', 'printers', 'retiredAt']);
    }),
  );

withDetails(sellersCommand.command('add <tax-id>'), true)
  .description('add a seller')
  .action((taxId: string, details: SellerRequest) =>
    withContext(async (context) => {
      await checkSecretKey(context.store, context.settings);
      tell('Added', await addSeller(context, { ...details, taxId }));
    }),
  );

withDetails(sellersCommand.command('change <tax-id>'), false)
  .description("change a seller's details; an empty value clears one")
  .action((taxId: string, changes: SellerChanges) =>
    withContext(async (context) => tell('Changed', await changeSeller(context, taxId, changes))),
  );

sellersCommand
  .command('retire <tax-id>')
  .description('stop a seller from issuing, and keep its records')
  .action((taxId: string) =>
    withContext(async (context) => tell('Retired', await setRetired(context, taxId, true))),
  );

sellersCommand
  .command('reinstate <tax-id>')
  .description('let a retired seller issue again')
  .action((taxId: string) =>
    withContext(async (context) => tell('Reinstated', await setRetired(context, taxId, false))),
  );

sellersCommand
  .command('delete <tax-id>')
  .description('delete a seller that has no records, with its keys')
  .action((taxId: string) =>
    withContext(async (context) => tell('Deleted', await deleteSeller(context, taxId))),
  );
