import { closesAt } from '@einvoice/core/deadline';
import { addPeriods, periodOf } from '@einvoice/core/period';
import { checkClosable } from '@einvoice/core/periods/closing';
import type { Context, ServerContext } from '../context';
import { eachSeller, type Pass } from '../scheduler/job';
import type { Tables, Transaction } from '../store/store';
import { isDatabaseBehind, refuseIfBehind } from '../tracks/restore-guard';
import { markSealedShares } from '../tracks/shares/holdings';
import { trustedNow } from '../tracks/trusted-time';
import { reportBlanks } from './blank-reports';
import { reportShares } from './share-reports';
import { rebuildTallies } from './tallies';

/** One at a time, or two could report the same numbers. */
export const whileClosing = (
  { store }: Context,
  work: (trx: Transaction) => Promise<void>,
): Promise<void> =>
  store.transaction(async (trx) => {
    await trx.lock('closing');
    await work(trx);
  });

/** Closing again seals and reports only what has been added since. */
export async function closePeriod(context: Context, period: string): Promise<void> {
  checkClosable(period, context.settings.platform, context.clock());
  if (await rebuildTallies(context, period)) {
    context.log.error(
      { period },
      "The period's tallies differed from its records, and were rebuilt",
    );
  }
  await whileClosing(context, async (trx) => {
    await trx.tracks.seal(period);
    await trx.allSellers.tracks.sealShares(context.seller.taxId, period);
    await refuseIfBehind(context, trx);
    await trx.closedPeriods.addOnce(period, context.clock());
    await reportShares(context, trx, period);
    await reportBlanks(context, trx, period);
  });
  await markSealedShares(context, period);
}

const reportChanges = (context: Context): Promise<void> =>
  whileClosing(context, async (trx) => {
    for (const period of await trx.blankChanges.takeClosed())
      await reportBlanks(context, trx, period);
  });

function lastDuePeriod(now: Date): string {
  const previous = addPeriods(periodOf(now), -1);
  return now >= closesAt(previous) ? previous : addPeriods(previous, -1);
}

export const duePeriods = (store: Tables, now: Date): Promise<string[]> =>
  store.tracks.unclosedPeriods(lastDuePeriod(now));

async function closeDuePeriods(context: Context): Promise<void> {
  const due = await duePeriods(context.store, await trustedNow(context));
  const changed = await context.store.blankChanges.any();
  if (due.length === 0 && !changed) return;
  // An alert already says that the database is behind, so this waits without a word.
  if (await isDatabaseBehind(context)) return;
  for (const period of due) await closePeriod(context, period);
  if (changed) await reportChanges(context);
}

export async function closeAllDue(server: ServerContext, { thorough }: Pass): Promise<void> {
  const { store, clock } = server;
  const sellers = thorough
    ? await store.sellers.all()
    : await store.allSellers.busy.closing(lastDuePeriod(clock()));
  await eachSeller(server, sellers, closeDuePeriods);
}
