import type { DayCounts } from '@einvoice/core/api/message';
import { isInvoiceNumber } from '@einvoice/core/invoice-number';
import { periodOf, periodOfDate } from '@einvoice/core/period';
import { DAY, later, taiwanDate } from '@einvoice/core/time';
import { isAboutInvoice, issuesInvoice } from '@einvoice/core/transmission/message-kinds';
import type { Context } from '../../context';
import { passOver } from '../../tracks/foreign-numbers';
import type { BatchResult } from '../../turnkey/inbox/results';
import type { Batch, BatchVerdict, Rejection } from '../../turnkey/verdict';
import { applyVerdicts } from './verdicts';

// A ProcessResult may give a batch's failure and name nobody, and a SummaryResult names those that
// failed and gives no reason. Whichever is read second completes the first.

async function recordRejection(
  context: Context,
  batch: Batch,
  rejection: Rejection,
): Promise<void> {
  await context.store.batches.saveRejection(batch.id, rejection);
  const rejected = await context.store.attempts.rejectedIn(batch.id);
  await applyVerdicts(
    context,
    rejected.map((attemptId) => ({ attemptId, outcome: 'rejected', batch, ...rejection })),
  );
}

async function withBatchRejection(
  { store }: Context,
  { batch, verdicts }: BatchResult,
): Promise<BatchVerdict[]> {
  const [stored] = await store.batches.withIds([batch.id]);
  const rejection = stored && { code: stored.code, reason: stored.reason };
  return verdicts.map((verdict) =>
    verdict.outcome === 'rejected' && !verdict.code ? { ...verdict, ...rejection } : verdict,
  );
}

/**
 * The invoice that a ProcessResult accepts may be another system's with the same number. Turnkey's
 * database names our file, and a summary lists both copies, so while it can be read we wait for those.
 */
async function withoutDoubtful(
  { store, settings }: Context,
  result: BatchResult,
): Promise<BatchResult> {
  if (!settings.turnkey.databaseUrl || result.counts) return result;
  if (await store.troubles.find({ kind: 'turnkey_database_unreachable' })) return result;
  const verdicts = result.verdicts.filter(
    ({ type, outcome }) => !issuesInvoice(type) || outcome !== 'accepted',
  );
  return { ...result, verdicts };
}

/** Neighbouring batches are judged together, so that no invoice is uploaded for just a moment. */
export async function recordResults(context: Context, results: BatchResult[]): Promise<void> {
  const verdicts: BatchVerdict[][] = [];
  for (const result of results) {
    await context.store.batches.addOnce(result.batch.id);
    verdicts.push(await withBatchRejection(context, await withoutDoubtful(context, result)));
  }
  await applyVerdicts(context, verdicts.flat());
  for (const { batch, rejection } of results) {
    if (rejection) await recordRejection(context, batch, rejection);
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
export async function recordCounts(
  { store, clock }: Context,
  batches: CountedBatch[],
): Promise<void> {
  const days = new Set<string>();
  for (const { batch, counts } of batches) {
    const sentOn = taiwanDate(batch.sentAt ?? later(clock(), -DAY));
    days.add(sentOn);
    await store.batches.saveCounts(batch.id, sentOn, counts);
  }
  if (days.size > 0) await store.transaction((trx) => trx.sendingDays.addUpBatches([...days]));
}

/** Keeps the invoice numbers in a result that we never sent, so that none is drawn or called blank. */
export async function noteForeignNumbers(
  { store, clock }: Context,
  { batch, verdicts }: BatchResult,
  predatesUs: boolean,
): Promise<void> {
  const now = clock();
  const named = verdicts.flatMap(({ type, reference: number, date, outcome }) => {
    if (!isAboutInvoice(type) || !number || !isInvoiceNumber(number)) return [];
    const period = date ? periodOfDate(date) : periodOf(batch.sentAt ?? now);
    if (predatesUs && period < periodOf(now)) return [];
    // Only an issue's own date is sure to give its period.
    return {
      period,
      number,
      accepted: outcome === 'accepted',
      sure: issuesInvoice(type) && !!date,
    };
  });
  if (named.length === 0) return;
  // What the system before us sent is no news, unless it lies ahead in one of our tracks.
  const seenAt = predatesUs ? new Date(0) : now;
  await store.transaction(async (trx) =>
    passOver(trx, await trx.foreignNumbers.addUnsent(named, seenAt)),
  );
}
