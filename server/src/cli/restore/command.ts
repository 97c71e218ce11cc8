import { appendFile } from 'node:fs/promises';
import { join } from 'node:path';
import { rangeLabel } from '@einvoice/core/tracks/track';
import { Command } from 'commander';
import { forAllSellers } from '../../context';
import { withContext } from '../with-context';
import { reconcile, type Reconciliation } from './reconcile';
import { recoveredDir } from './unknown-files';

const section = (title: string, lines: string[]): string =>
  lines.length > 0 ? `${title}\n${lines.map((line) => `  ${line}\n`).join('')}\n` : '';

const describe = ({ skipped, files, untraced, booklets, paused, moved }: Reconciliation): string =>
  section(
    'Skipped. These are never issued again, nor reported as blank:',
    skipped.map(rangeLabel),
  ) +
  section(
    'Written after the backup, and missing from your figures. Give them to your bookkeeper:',
    files.map(({ type, reference, fate }) => `${type} ${reference}: ${fate}`),
  ) +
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

export const restoreCommand = new Command('restore').description('recover from a restored backup');

restoreCommand
  .command('reconcile')
  .description('skip the numbers that were issued after the backup, so that issuing can go on')
  .option('--through <numbers...>', "each track's last used number, where no file shows it")
  .action(({ through }: { through?: string[] }) =>
    withContext(async (context) => {
      let report = describe(await reconcile(context, through));
      for (const other of (await forAllSellers(context)).slice(1))
        report += describe(await reconcile(other));
      if (!report)
        return console.log('The database knows every number and message. Nothing to do.');
      await appendFile(join(recoveredDir(context), 'report.txt'), report);
      console.log(
        `${report}This report and the files are in ${recoveredDir(context)}. Issuing can go on.`,
      );
    }),
  );
