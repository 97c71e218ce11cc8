import type { ReconciledDay } from '@einvoice/core/api/message';
import { DAY, later, taiwanDate } from '@einvoice/core/time';
import type { Knex } from 'knex';
import { reconcileDays } from '../transmission/summary';
import type { AlertCheck } from './check';

// Here the platform has said something other than our books. Nothing can unsay it, so each of these
// alerts ends after a week.
const NOTICE_DAYS = 7;

/** A day's counts never change again, but a shortfall is dealt with once all of it is resent or settled. */
async function needsAttention(db: Knex, day: ReconciledDay): Promise<boolean> {
  const { platform } = day;
  if (!platform || day.result !== 'differs') return false;
  if (platform.sent > day.sent || platform.accepted < day.accepted) return true;
  const unanswered = await db('messages')
    .where({ state: 'taken' })
    .whereRaw('(select sent_on from attempts where id = attempt_id) = ?', [day.date])
    .first('id');
  return unanswered !== undefined;
}

export const differingDays: AlertCheck = async (context) => {
  const since = taiwanDate(later(context.clock(), -NOTICE_DAYS * DAY));
  const { items } = await reconcileDays(context, { limit: NOTICE_DAYS + 1 });
  const dates: string[] = [];
  // A day on which we sent nothing was the system's before us.
  for (const day of items.filter(({ date, sent }) => date >= since && sent > 0)) {
    if (await needsAttention(context.db, day)) dates.unshift(day.date);
  }
  return dates.map((date) => ({
    id: `day_differs:${date}`,
    kind: 'day_differs',
    subject: date,
  }));
};

const ACCEPTED_AFTER_ALL = /* sql */ `
  select coalesce(
    (select number from allowances where id = allowance_id),
    (select number from invoices where id = events.invoice_id)
  ) as number from events where "from" = 'abandoned' and at > ? and subject in ('F0401', 'G0401')
  order by at desc
`;

export const acceptedAfterAll: AlertCheck = async ({ db, clock }) => {
  const since = later(clock(), -NOTICE_DAYS * DAY);
  const documents: { number: string }[] = await db.raw(ACCEPTED_AFTER_ALL, [since]);
  return documents.map(({ number }) => ({
    id: `abandoned_but_accepted:${number}`,
    kind: 'abandoned_but_accepted',
    subject: number,
  }));
};
