import type { AlertFacts } from '@einvoice/core/alerts/describe';
import { dueByNotice, lateIfAddressedBy, unpostedProofs } from '@einvoice/core/alerts/winners';
import { claimsEndAt, winnerListLateAt, winnerNoticeDueAt } from '@einvoice/core/deadline';
import { addPeriods, periodOf } from '@einvoice/core/period';
import { DAY, later, latest, taiwanDate } from '@einvoice/core/time';
import type { Context } from '../context';
import type { WinnerTally } from '../store/draws';
import type { AlertCheck } from './check';

const UNKNOWN_SHOWN_FOR = 7 * DAY;

type DrawCheck = (context: Context, tally: WinnerTally) => Promise<AlertFacts[]>;

const missingLists: AlertCheck = async ({ store, clock }) => {
  const now = clock();
  const claimable = [-3, -2, -1]
    .map((ago) => addPeriods(periodOf(now), ago))
    .filter((period) => winnerListLateAt(period) <= now && now <= claimsEndAt(period));
  const periods = await store.draws.awaitedAmong(claimable);
  return periods.map((period) => dueByNotice({ kind: 'winner_list_missing', period }, now));
};

const notOwed: AlertCheck = async ({ store, clock }) =>
  (await store.winners.originalsNotOwed(taiwanDate(clock()))).map(({ period, count, number }) => ({
    kind: 'proof_not_owed',
    period,
    count,
    subject: number,
  }));

const notNotified: DrawCheck = async ({ store, clock }, { period, toNotify }) => {
  if (toNotify === 0) return [];
  const now = clock();
  const isMailing = await store.winners.anyBeingMailed(period, now);
  const count = isMailing ? await store.winners.countUnreached(period, now) : toNotify;
  return count ? [dueByNotice({ kind: 'winners_not_notified', period, count }, now)] : [];
};

const notPosted: DrawCheck = async ({ store, clock }, { period, claimUntil, toPrint, toPost }) => {
  const unposted = toPrint + toPost;
  if (unposted === 0) return [];
  const now = clock();
  const late = await store.winners.countAddressed(period, lateIfAddressedBy(claimUntil, now));
  return unpostedProofs({ period, claimUntil, unposted, late }, now);
};

/** Nothing that is done here can clear it, so it ends with the time for telling the winners. */
const issuedElsewhere: DrawCheck = async ({ store, clock }, { period, owedElsewhere: count }) => {
  const draw = count ? await store.draws.of(period) : undefined;
  const listedAt = draw?.membersListedAt ?? draw?.listedAt;
  const dueAt = winnerNoticeDueAt(period);
  if (!listedAt || clock() > latest(dueAt, later(listedAt, UNKNOWN_SHOWN_FOR))) return [];
  return [{ kind: 'winners_unknown', period, count, dueAt: dueAt.toISOString() }];
};

export const winnerAlerts: AlertCheck = async (context) => {
  const alerts = [...(await missingLists(context)), ...(await notOwed(context))];
  for (const tally of await context.store.draws.tallies(taiwanDate(context.clock()))) {
    for (const check of [notNotified, notPosted, issuedElsewhere]) {
      alerts.push(...(await check(context, tally)));
    }
  }
  return alerts;
};
