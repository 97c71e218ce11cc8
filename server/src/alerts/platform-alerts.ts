import type { ReconciledDay } from '@einvoice/core/api/message';
import { periodOf } from '@einvoice/core/period';
import { DAY, later, taiwanDate } from '@einvoice/core/time';
import { isIssue, isMessageType } from '@einvoice/core/transmission/message-kinds';
import type { Store } from '../store/store';
import { reconcileDays } from '../transmission/summary';
import type { AlertCheck } from './check';

// Here the platform has said something other than our books. Nothing can unsay it, so each of these
// alerts ends after a week.
const NOTICE_DAYS = 7;

/** A day's counts never change again, but a shortfall is dealt with once all of it is resent or settled. */
async function needsAttention(store: Store, day: ReconciledDay): Promise<boolean> {
  const { platform } = day;
  if (!platform || day.result !== 'differs') return false;
  if (platform.sent > day.sent || platform.accepted < day.accepted) return true;
  return store.attempts.anyUnansweredOn(day.date);
}

export const differingDays: AlertCheck = async (context) => {
  const since = taiwanDate(later(context.clock(), -NOTICE_DAYS * DAY));
  const { items } = await reconcileDays(context, { limit: NOTICE_DAYS + 1 });
  const dates: string[] = [];
  // A day on which we sent nothing was the system's before us.
  for (const day of items.filter(({ date, sent }) => date >= since && sent > 0)) {
    if (await needsAttention(context.store, day)) dates.unshift(day.date);
  }
  return dates.map((date) => ({
    id: `day_differs:${date}`,
    kind: 'day_differs',
    subject: date,
  }));
};

export const acceptedAfterAll: AlertCheck = async ({ store, clock }) => {
  const since = later(clock(), -NOTICE_DAYS * DAY);
  const accepted = await store.events.acceptedAfterAll(since);
  const documents = accepted.filter(({ subject }) => isMessageType(subject) && isIssue(subject));
  return documents.map(({ number }) => ({
    id: `abandoned_but_accepted:${number}`,
    kind: 'abandoned_but_accepted',
    subject: number,
  }));
};

export const unknownNumbers: AlertCheck = async ({ store, clock }) => {
  const periods = await store.foreignNumbers.undeclared(
    periodOf(clock()),
    later(clock(), -NOTICE_DAYS * DAY),
  );
  return periods.map(({ period, number, count }) => ({
    kind: 'unknown_number',
    count,
    period,
    subject: number,
  }));
};
