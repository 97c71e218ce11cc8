import type { Page } from '@einvoice/core/api/page';
import type { Winner, WinnerQuery, WinnerTask } from '@einvoice/core/api/winner';
import { taiwanDate } from '@einvoice/core/time';
import type { Context } from '../context';
import { toWinner } from '../invoices/replies';
import type { WinnerTally } from '../store/draws';
import { mapPage } from '../store/paging';

export const tasksIn = (tally?: WinnerTally): Record<WinnerTask, number> => ({
  notify: tally?.toNotify ?? 0,
  print: tally?.toPrint ?? 0,
  post: tally?.toPost ?? 0,
  unknown: tally?.unknown ?? 0,
});

export async function listWinners(
  { store, clock }: Context,
  query: WinnerQuery,
): Promise<Page<Winner>> {
  const { period, task } = query;
  const now = clock();
  const tallies = (await store.draws.tallies(taiwanDate(now))).filter(
    (tally) => (!period || tally.period === period) && (!task || tasksIn(tally)[task] > 0),
  );
  if (tallies.length === 0) return { items: [], nextCursor: null };

  const first = Math.min(...tallies.map(({ firstPosition }) => firstPosition));
  const last = Math.max(...tallies.map(({ lastPosition }) => lastPosition));
  const page = await store.winners.page(query, [first, last], taiwanDate(now));
  const invoices = await store.invoices.heads(page.items.flatMap((row) => row.invoiceId ?? []));
  return mapPage(page, (row) => {
    const invoice = invoices.find(({ id }) => id === row.invoiceId);
    return {
      ...toWinner(row, invoice, now),
      ...(!invoice && { owedElsewhere: row.owedElsewhere }),
    };
  });
}
