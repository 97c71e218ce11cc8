import { periodOf, periodOfDate } from '@einvoice/core/period';
import { DAY, dayStart, later, latest } from '@einvoice/core/time';
import { SENDING_DELAY } from '@einvoice/core/transmission/message';
import { isAboutInvoice, isReport, issuesInvoice } from '@einvoice/core/transmission/message-kinds';
import type { Attempt, Candidate } from '../../store/attempts';
import type { Tables } from '../../store/store';
import type { AnyVerdict, BatchVerdict } from '../../turnkey/verdict';

// The platform's results do not name our files. They name a batch and a document's number, and one
// number may have been sent several times: after a failure, after an annulment, in another year, or
// by another system. So a verdict must be matched to the attempt that it is about. A wrong match
// would let an old failure undo a resend, or call an invoice uploaded that never arrived.
//
// The candidates are narrowed in three steps: to those written before we first heard of the batch,
// to those of the right period, and last by comparing when each was written with when the batch left.

/** Prefixes come round again, so a number alone does not say which invoice a verdict is about. */
function ofItsPeriod({ type, date, batch }: BatchVerdict, attempts: Candidate[]): Candidate[] {
  if (!isAboutInvoice(type)) return attempts;
  if (date) {
    const named = periodOfDate(date);
    const ofInvoice = attempts.filter(({ period }) => period === named);
    if (ofInvoice.length > 0) return ofInvoice;
    // The date may be a void's own.
    return attempts.filter(({ createdAt }) => periodOf(createdAt) === named);
  }
  const [first, ...others] = attempts.filter(
    ({ state, batchId }) => state === 'pending' || state === 'taken' || batchId === batch.id,
  );
  if (!first) return attempts;
  // Acceptance is final, so rather than guess, wait for the summary, which has dates.
  if (others.some(({ period }) => period !== first.period)) return [];
  return attempts.filter(({ period }) => period === first.period);
}

/** No drift or time zone explains a batch this old: it carried somebody else's document. */
function isLongBefore({ batch, date }: BatchVerdict, { stagedFrom }: Candidate): boolean {
  const limit = later(stagedFrom, -2 * DAY);
  return !!batch.sentAt && batch.sentAt < limit && (!date || dayStart(date) < limit);
}

/**
 * Finds the attempt that went in a verdict's batch, among those for its document, oldest first.
 * An attempt takes its verdict from one batch, and an earlier batch never settles a later attempt.
 */
function matchAttempt(verdict: BatchVerdict, attempts: Candidate[]): Attempt | undefined {
  const own = attempts.find(({ batchId }) => batchId === verdict.batch.id);
  if (own) return own;

  // A file that Turnkey refused was in no batch, unless someone has put it back by hand.
  const open = attempts.filter(
    (attempt) =>
      !attempt.batchId &&
      (attempt.outcome !== 'refused' ||
        verdict.outcome === 'refused' ||
        attempt === attempts.at(-1)),
  );
  const sentAt = verdict.batch.sentAt?.toISOString();
  const inTime = open.findLast(({ stagedAt }) => sentAt && stagedAt <= sentAt);
  if (inTime) return inTime;

  // Turnkey's clock may be behind ours, but it does order Turnkey's own batches.
  const overtaken = attempts.some(
    ({ batchSentAt }) => sentAt && batchSentAt && sentAt < batchSentAt,
  );
  return overtaken ? undefined : open.find((attempt) => !isLongBefore(verdict, attempt));
}

/**
 * A result names a number, not a file. If one batch has our invoice's number as accepted, another
 * has it as rejected, and we sent it only once, then one of the two is another system's. Calling a
 * lost invoice uploaded is the worse mistake, so the rejection counts as ours whenever our file can
 * have been in its batch. This finds the accepted attempt that the rejection so overturns.
 */
function overturnedBy(verdict: BatchVerdict, attempts: Candidate[]): Attempt | undefined {
  const { type, outcome } = verdict;
  const { sentAt } = verdict.batch;
  const attempt = attempts.at(-1);
  if (!issuesInvoice(type) || outcome !== 'rejected') return undefined;
  if (attempt?.outcome !== 'accepted' || attempt.judgedByFile) return undefined;
  if (!sentAt || !attempt.batchSentAt) return attempt;

  const { stagedAt, batchSentAt } = attempt;
  const takenAt = attempt.takenAt ?? later(stagedAt, DAY);
  // Each bound must hold by both clocks, ours and Turnkey's.
  const tooEarly = [stagedAt, batchSentAt].every((at) => sentAt < new Date(at));
  const tooLate = sentAt > later(latest(takenAt, batchSentAt), SENDING_DELAY);
  return tooEarly || tooLate ? undefined : attempt;
}

/** Whatever the clocks say, a batch cannot hold a file that we wrote after hearing of it. */
async function batchPositions(
  store: Tables,
  verdicts: BatchVerdict[],
): Promise<Map<string, number>> {
  const batches = await store.batches.withIds([...new Set(verdicts.map(({ batch }) => batch.id))]);
  return new Map(batches.map(({ id, position }) => [id, position]));
}

/** Loads the attempts that these verdicts may be about, and gives a function that finds each one's. */
export async function attemptFinder(
  store: Tables,
  verdicts: AnyVerdict[],
): Promise<(verdict: AnyVerdict) => Attempt | undefined> {
  const named = verdicts.filter((verdict) => 'reference' in verdict);
  const ids = verdicts.flatMap((verdict) => ('attemptId' in verdict ? verdict.attemptId : []));
  const references = named.flatMap(({ reference }) => reference ?? []);
  const types = [...new Set(named.map(({ type }) => type))].filter(isReport);
  const attempts = await store.attempts.candidates({ ids, references, types });

  const documentOf = ({ type, reference }: Attempt | BatchVerdict): string =>
    isReport(type) ? type : type + reference;
  const byId = new Map(attempts.map((attempt) => [attempt.id, attempt]));
  const byDocument = Map.groupBy(attempts, documentOf);
  const heardOf = await batchPositions(store, named);
  return (verdict) => {
    if ('attemptId' in verdict) return byId.get(verdict.attemptId);
    const limit = heardOf.get(verdict.batch.id) ?? Infinity;
    const earlier = byDocument.get(documentOf(verdict))?.filter(({ position }) => position < limit);
    const candidates = ofItsPeriod(verdict, earlier ?? []);
    return matchAttempt(verdict, candidates) ?? overturnedBy(verdict, candidates);
  };
}
