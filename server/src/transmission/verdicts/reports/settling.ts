import type { Context, ServerContext } from '../../../context';
import type { ReportAttempt, ReportResult } from '../../../store/report-results';
import type { BatchVerdict } from '../../../turnkey/verdict';
import { sendersOf } from '../../senders';
import { applyVerdicts } from '../verdicts';
import { completeGroups, isPlain, type Group } from './groups';

// A result for a report names only its sender, and that is enough while each sender has one report
// under way. But Turnkey may send a branch's report as its head office's. Nor may the sellers take
// turns, or one that is stuck would hold up the rest. So a result is kept until it cannot be mistaken:
// either it can be about only one report, or all that it can be about have been accepted.

export const ownerOf = (sellers: Context[], attempt?: ReportAttempt): Context | undefined =>
  sellers.find(({ seller }) => seller.id === attempt?.sellerId);

function verdictOf({ type, batchId, sentAt, outcome, code, reason }: ReportResult): BatchVerdict {
  const batch = { id: batchId, sentAt: sentAt ? new Date(sentAt) : null };
  return { type, batch, outcome, code, reason, reference: null, date: null };
}

async function settle(sellers: Context[], group: Group): Promise<void> {
  const { results, attempts } = group;
  if (isPlain(group)) {
    const owner = ownerOf(sellers, attempts[0]);
    if (owner) await applyVerdicts(owner, results.map(verdictOf));
  } else if (results.every(({ outcome }) => outcome === 'accepted')) {
    // They all say the same, so it does not matter which report gets which.
    const left = [...attempts];
    for (const result of results) {
      const { type, reference, date, ...verdict } = verdictOf(result);
      for (const attempt of left.splice(0, result.size)) {
        const owner = ownerOf(sellers, attempt);
        if (owner) await applyVerdicts(owner, [{ ...verdict, attemptId: attempt.id }]);
      }
    }
  }
}

/** A seller that a result has once named sends as itself, so another's results are not about it. */
async function attemptsMeant(
  { store }: ServerContext,
  sellers: Context[],
  { type, addressee }: ReportResult,
): Promise<ReportAttempt[]> {
  const named = new Set(await store.reportResults.addressees(type));
  return (await store.reportResults.attempts(type)).filter((attempt) => {
    const owner = ownerOf(sellers, attempt);
    if (!owner || !addressee || owner.seller.taxId === addressee) return true;
    const senders = [...sendersOf(owner), attempt.assignedBy];
    return senders.includes(addressee) && !named.has(owner.seller.taxId);
  });
}

/** Settles the reports whose results can no longer be another's. */
export async function settleReports(server: ServerContext, sellers: Context[]): Promise<void> {
  const { reportResults } = server.store;
  const unclaimed = await reportResults.unclaimed();
  if (unclaimed.length === 0) return;
  for (const results of Map.groupBy(
    unclaimed,
    ({ type, addressee }) => type + addressee,
  ).values()) {
    const attempts = results[0] ? await attemptsMeant(server, sellers, results[0]) : [];
    for (const group of completeGroups(results, attempts)) await settle(sellers, group);
  }
  // Each report that is settled leaves fewer for the other results to be about.
  if ((await reportResults.unclaimed()).length < unclaimed.length)
    await settleReports(server, sellers);
}
