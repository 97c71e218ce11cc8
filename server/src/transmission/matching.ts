import { DAY, dayStart, later } from '@einvoice/core/time';
import type { Attempt } from '../outbox/attempts';
import type { BatchVerdict } from '../turnkey/verdict';

type Candidate = Pick<Attempt, 'stagedAt' | 'batchId' | 'batchSentAt' | 'outcome'>;

/** No wrong clock or time zone explains a batch this old: it carried somebody else's document. */
function isLongBefore({ batch, date }: BatchVerdict, { stagedAt }: Candidate): boolean {
  const limit = later(stagedAt, -2 * DAY);
  return !!batch.sentAt && batch.sentAt < limit && (!date || dayStart(date) < limit);
}

/**
 * Finds the attempt that went in a verdict's batch, among those for its document, oldest first.
 * An attempt takes its verdict from one batch, and an earlier batch never settles a later attempt.
 */
export function matchAttempt<Found extends Candidate>(
  verdict: BatchVerdict,
  attempts: Found[],
): Found | undefined {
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
