import { closableFrom, closesAt } from '@einvoice/core/deadline';
import { addPeriods, periodOf } from '@einvoice/core/period';
import { Refusal } from '@einvoice/core/refusal';
import { taiwanDate } from '@einvoice/core/time';
import type { Knex } from 'knex';
import type { Context, Job } from '../context';
import { takeLock } from '../db/locks';
import { transact } from '../db/transact';
import { sealTracks } from '../tracks/numbering';
import { isDatabaseBehind, refuseIfBehind } from '../tracks/restore-guard';
import { trustedNow } from '../tracks/trusted-time';
import { reportBlanks } from './blank-reports';

export const mayClose = ({ settings, clock }: Context, period: string): boolean =>
  settings.platform === 'test' || clock() >= closableFrom(period);

/** One at a time, or two could report the same numbers. */
export const whileClosing = (
  { db }: Context,
  work: (trx: Knex.Transaction) => Promise<void>,
): Promise<void> =>
  transact(db, async (trx) => {
    await takeLock(trx, 'closing');
    await work(trx);
  });

/** Closing again seals and reports only what has been added since. */
export async function closePeriod(context: Context, period: string): Promise<void> {
  if (!mayClose(context, period)) {
    const from = taiwanDate(closableFrom(period));
    throw new Refusal('period_not_closable', `Period ${period} can be closed from ${from}.`);
  }
  await whileClosing(context, async (trx) => {
    await sealTracks(trx, period);
    await refuseIfBehind(context, trx);
    await trx('closedPeriods').insert({ period, closedAt: context.clock() }).onConflict().ignore();
    await reportBlanks(context, trx, period);
  });
}

const reportChanges = (context: Context): Promise<void> =>
  whileClosing(context, async (trx) => {
    const changed: { period: string }[] = await trx.raw(`
      with changes as (delete from blank_changes returning period)
      select period from closed_periods where period in (table changes)
    `);
    for (const { period } of changed) await reportBlanks(context, trx, period);
  });

/** A closed period comes due again when a track that was waiting gets its answer. */
export function duePeriods(db: Knex, now: Date): Promise<string[]> {
  const previous = addPeriods(periodOf(now), -1);
  return db('tracks')
    .where('period', now >= closesAt(previous) ? '<=' : '<', previous)
    .whereRaw(
      `state <> 'sealed' and (state <> 'waiting'
         or not exists (select from closed_periods where period = tracks.period))`,
    )
    .distinct()
    .orderBy('period')
    .pluck('period');
}

export const closeDuePeriods: Job = async (context) => {
  const due = await duePeriods(context.db, await trustedNow(context));
  const changed = await context.db('blankChanges').first();
  if (due.length === 0 && !changed) return;
  // An alert already says that the database is behind, so this waits without a word.
  if (await isDatabaseBehind(context)) return;
  for (const period of due) await closePeriod(context, period);
  if (changed) await reportChanges(context);
};
