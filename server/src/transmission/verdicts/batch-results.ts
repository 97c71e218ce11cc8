import type { DayCounts } from '@einvoice/core/api/message';
import { periodOf, periodOfDate } from '@einvoice/core/period';
import { DAY, later, taiwanDate } from '@einvoice/core/time';
import type { Context } from '../../context';
import { transact } from '../../db/transact';
import { addStrays, type Stray } from '../../tracks/strays';
import type { BatchResult } from '../../turnkey/inbox/results';
import type { Batch, BatchVerdict, Rejection } from '../../turnkey/verdict';
import { applyVerdicts } from './verdicts';

// A ProcessResult may give a batch's failure and name nobody, and a SummaryResult names those that
// failed and gives no reason. Whichever is read second completes the first.

async function recordFault(context: Context, batch: Batch, fault: Rejection): Promise<void> {
  const { db } = context;
  await db('batches')
    .insert({ id: batch.id, ...fault })
    .onConflict('id')
    .merge();
  const rejected: string[] = await db('attempts')
    .where({ batchId: batch.id, outcome: 'rejected' })
    .pluck('id');
  await applyVerdicts(
    context,
    rejected.map((attemptId) => ({ attemptId, outcome: 'rejected', batch, ...fault })),
  );
}

async function withBatchFault(
  { db }: Context,
  { batch, verdicts }: BatchResult,
): Promise<BatchVerdict[]> {
  const fault: Rejection | undefined = await db('batches')
    .where({ id: batch.id })
    .first('code', 'reason');
  return verdicts.map((verdict) =>
    verdict.outcome === 'rejected' && !verdict.code ? { ...verdict, ...fault } : verdict,
  );
}

/**
 * The invoice that a ProcessResult accepts may be another system's with the same number. Turnkey's
 * database names our file, and a summary lists both copies, so while it can be read we wait for those.
 */
async function withoutDoubtful(
  { db, settings }: Context,
  result: BatchResult,
): Promise<BatchResult> {
  if (!settings.turnkey.databaseUrl || result.counts) return result;
  if (await db('troubles').where({ kind: 'turnkey_database_unreachable' }).first()) return result;
  const verdicts = result.verdicts.filter(
    ({ type, outcome }) => type !== 'F0401' || outcome !== 'accepted',
  );
  return { ...result, verdicts };
}

/** Neighbouring batches are judged together, so that no invoice is uploaded for just a moment. */
export async function recordResults(context: Context, results: BatchResult[]): Promise<void> {
  const verdicts: BatchVerdict[][] = [];
  for (const result of results) {
    await context.db('batches').insert({ id: result.batch.id }).onConflict().ignore();
    verdicts.push(await withBatchFault(context, await withoutDoubtful(context, result)));
  }
  await applyVerdicts(context, verdicts.flat());
  for (const { batch, rejection } of results) {
    if (rejection) await recordFault(context, batch, rejection);
  }
}

export interface CountedBatch {
  batch: Batch;
  counts: DayCounts;
}

/**
 * Takes a whole summary's counts at once, so that no day seems to differ while it is being read.
 * They are kept by batch, so that a summary which comes twice is counted once.
 */
export async function recordCounts({ db, clock }: Context, batches: CountedBatch[]): Promise<void> {
  const days = new Set<string>();
  for (const { batch, counts } of batches) {
    const sentOn = taiwanDate(batch.sentAt ?? later(clock(), -DAY));
    days.add(sentOn);
    await db('batches')
      .insert({ id: batch.id, sentOn, ...counts })
      .onConflict('id')
      .merge();
  }
  for (const day of days) {
    await db.raw(
      `insert into sending_days (date, platform)
       select sent_on, json_build_object('sent', sum(sent), 'accepted', sum(accepted), 'failed', sum(failed))
       from batches where sent_on = ? group by sent_on
       on conflict (date) do update set platform = excluded.platform`,
      [day],
    );
  }
}

// Only an issue's own date is sure to give its period. Without one, a number of any period is ours.
const NOTE_STRAYS = /* sql */ `
  insert into stray_numbers select period, number, ?, bool_or(accepted)
  from unnest(?::text[], ?::text[], ?::boolean[], ?::boolean[]) as named (period, number, accepted, sure)
  where (
    select true from attempts where reference = number and (not sure or named.period = (
      select period from invoices where id = (select invoice_id from messages where id = message_id)
    )) limit 1
  ) is null group by 1, 2
  on conflict (period, number) do update set accepted = true where excluded.accepted
  returning period, number
`;

/** Keeps the invoice numbers in a result that we never sent, so that none is drawn or called blank. */
export async function noteStrayNumbers(
  { db, clock }: Context,
  { batch, verdicts }: BatchResult,
  predatesUs: boolean,
): Promise<void> {
  const now = clock();
  const periodIn = ({ date }: BatchVerdict): string =>
    date ? periodOfDate(date) : periodOf(batch.sentAt ?? now);
  const named = verdicts
    .filter(
      ({ type, reference }) => type.startsWith('F') && /^[A-Z]{2}\d{8}$/.test(reference ?? ''),
    )
    .filter((verdict) => !predatesUs || periodIn(verdict) >= periodOf(now));
  if (named.length === 0) return;
  await transact(db, async (trx) => {
    const strays: Stray[] = await trx.raw(NOTE_STRAYS, [
      // What the system before us sent is no news, unless it lies ahead in one of our tracks.
      predatesUs ? new Date(0) : now,
      named.map(periodIn),
      named.flatMap(({ reference }) => reference ?? []),
      named.map(({ outcome }) => outcome === 'accepted'),
      named.map(({ type, date }) => type === 'F0401' && date !== null),
    ]);
    await addStrays(trx, strays);
  });
}
