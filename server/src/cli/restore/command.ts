import { appendFile } from 'node:fs/promises';
import { join } from 'node:path';
import { rangeLabel } from '@einvoice/core/tracks/track';
import { Command } from 'commander';
import { forAllSellers, type Context } from '../../context';
import { withContext } from '../with-context';
import { lostDocuments, periodsLacking, type LostDocument } from './lost-documents';
import { reconcile, type Reconciliation } from './reconcile';
import { numbersBySeller, traceMissingSellers, type MissingSeller } from './sellers';
import { countsOf, writeSpreadsheet } from './spreadsheet';
import { findUnknownFiles, recoveredDir, type UnknownFile } from './unknown-files';

const section = (title: string, lines: string[]): string =>
  lines.length > 0 ? `${title}\n${lines.map((line) => `  ${line}\n`).join('')}\n` : '';

const filesSection = (files: UnknownFile[]): string =>
  section(
    'Written after the backup, and missing from your figures:',
    files.map(({ type, reference, fate }) => `${type} ${reference}: ${fate}`),
  );

const describe = ({ skipped, files, untraced, booklets, paused, moved }: Reconciliation): string =>
  section(
    'Skipped. These are never issued again, nor reported as blank:',
    skipped.map(rangeLabel),
  ) +
  filesSection(files) +
  section(
    "Given out, with no file in Turnkey's folders. Look these up on the platform:",
    untraced,
  ) +
  section(
    "Parts of tracks that the backup lacks. Import the platform's track file again:",
    booklets.map(rangeLabel),
  ) +
  section(
    'Moved to the seller that used them. Hand over or take back any unused booklets again:',
    moved.map((holding) => `${rangeLabel(holding)}: ${holding.holderTaxId}`),
  ) +
  section(
    'Stopped, since their invoices may be among these. Check before you issue them again:',
    Object.entries(paused ?? {}).flatMap(([what, count]) => (count ? `${what}: ${count}` : [])),
  );

const describeMissing = ({ taxId, files, lastNumbers }: MissingSeller): string =>
  `Seller ${taxId} is not in the backup. Add it again with "sellers add", then run this again.\n\n` +
  section('The last numbers that it gave out:', lastNumbers) +
  filesSection(files);

async function spreadsheetSection(
  context: Context,
  taxId: string,
  rows: LostDocument[],
): Promise<string> {
  if (rows.length === 0) return '';
  const path = await writeSpreadsheet(context, taxId, rows);
  return section('Amounts to add by hand. Give this spreadsheet to your bookkeeper:', [
    path,
    ...countsOf(rows),
  ]);
}

/** Each seller's part of the report, as soon as its work is done. */
async function* reconcileAll(first: Context, through: string[]): AsyncIterable<string> {
  const lastUsed = await numbersBySeller(first, through);
  const found = await findUnknownFiles(first);
  const sellers = await forAllSellers(first);
  for (const context of sellers) {
    const { id, taxId, name } = context.seller;
    const result = await reconcile(context, lastUsed.get(id), found);
    const lost = await lostDocuments(context.store, result.files, result.untraced);
    await context.store.incompletePeriods.add(periodsLacking(lost));
    const part = describe(result) + (await spreadsheetSection(context, taxId, lost));
    if (part) yield sellers.length > 1 ? `Seller ${taxId} ${name}\n\n${part}` : part;
  }
  for (const missing of await traceMissingSellers(first, found)) {
    yield describeMissing(missing) + (await spreadsheetSection(first, missing.taxId, missing.lost));
  }
}

export const restoreCommand = new Command('restore').description('recover from a restored backup');

restoreCommand
  .command('reconcile')
  .description('skip the numbers that were issued after the backup, so that issuing can go on')
  .option('--through <numbers...>', "each track's last used number, where no file shows it")
  .action(({ through = [] }: { through?: string[] }) =>
    withContext(async (context) => {
      const dir = recoveredDir(context);
      let ending = 'The database knows every number and message. Nothing to do.';
      for await (const part of reconcileAll(context, through)) {
        await appendFile(join(dir, 'report.txt'), part);
        process.stdout.write(part);
        ending = `This report and the files are in ${dir}. Issuing can go on.`;
      }
      console.log(ending);
    }),
  );
