import { rangeLabel } from '@einvoice/core/tracks/track';
import { Command, Option } from 'commander';
import { forAllSellers } from '../context';
import { settleMissingNumbers } from '../periods/missing-numbers';
import { rebuildTallies } from '../periods/tallies';
import { sellerOption, withContext } from './with-context';

export const talliesCommand = new Command('tallies').description(
  "mend the sums behind the periods' figures",
);

talliesCommand
  .command('rebuild')
  .description(
    'count every period again from its invoices and allowances; sales can go on meanwhile',
  )
  .action(() =>
    withContext(async (first) => {
      const sellers = await forAllSellers(first);
      for (const context of sellers) {
        if (sellers.length > 1) console.log(`Seller ${context.seller.taxId}`);
        for (const period of await context.store.closedPeriods.withOpenOnes()) {
          const wereWrong = await rebuildTallies(context, period);
          console.log(
            wereWrong
              ? `${period}: rebuilt. If you have filed this period, compare the return with its new figures.`
              : `${period}: was right.`,
          );
        }
      }
      console.log('The tallies agree with the invoices and allowances.');
    }),
  );

export const numbersCommand = new Command('numbers').description('account for missing numbers');

numbersCommand
  .command('settle <first> [last]')
  .description('say what the platform shows for a range of missing numbers; this cannot be undone')
  .addOption(
    new Option('--as <what>', 'used, if the platform has invoices for them; blank, if it has none')
      .choices(['used', 'blank'])
      .makeOptionMandatory(),
  )
  .addOption(sellerOption())
  .action(
    (
      from: string,
      to: string | undefined,
      { as, seller }: { as: 'used' | 'blank'; seller?: string },
    ) =>
      withContext(async (context) => {
        // The alert writes a range with a dash, and so it may be pasted.
        const [first = from, last = to ?? first] = from.split(/(?<=\d)[–~-]/);
        const range = await settleMissingNumbers(context, { first, last }, as);
        const outcome =
          as === 'used'
            ? 'count as used elsewhere. Their sales are not in our figures, so have your bookkeeper add them to the return'
            : 'are reported and filed as blank';
        console.log(`${rangeLabel(range)} of period ${range.period} now ${outcome}.`);
      }, seller),
  );
