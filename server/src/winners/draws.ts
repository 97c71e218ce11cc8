import type { Draw } from '@einvoice/core/api/winner';
import { taiwanDate } from '@einvoice/core/time';
import { checkDrawn, drawDates } from '@einvoice/core/winners/last-draw';
import type { Context } from '../context';
import { tasksIn } from './list';

export async function readDraw({ store, clock }: Context, period: string): Promise<Draw> {
  const [draw, awaited, tallies] = await store.snapshot(({ draws }) =>
    Promise.all([
      draws.of(period),
      draws.awaitedAmong([period]),
      draws.tallies(taiwanDate(clock())),
    ]),
  );
  const tally = tallies.find((each) => each.period === period);
  return {
    ...drawDates(period),
    listedAt: draw?.listedAt ?? null,
    awaitsList: awaited.length > 0,
    winners: tally?.winners ?? 0,
    prizeAmount: tally?.prizeAmount ?? 0,
    tasks: tasksIn(tally),
  };
}

/**
 * The platform sends no list if nobody has won, and the rest of a list may be other branches' rows.
 * What comes after all is still read.
 */
export async function confirmNoWinners({ store, clock }: Context, period: string): Promise<void> {
  checkDrawn(period, clock());
  const listedAt = clock().toISOString();
  await store.draws.waiveMissingRows(period);
  await store.draws.note({ period, listedAt, membersListedAt: listedAt, checkedAt: listedAt });
}
