import { total } from '@einvoice/core/money';
import { DAY, later } from '@einvoice/core/time';
import type { Context, ServerContext } from '../../context';
import type { BlankAttempt, BlankResult } from '../../store/blank-results';
import { branchesOf } from '../../tracks/shares/branches';
import type { BatchResult } from '../../turnkey/inbox/results';
import type { AnyVerdict, Batch, Verdict } from '../../turnkey/verdict';
import { recordResults } from './batch-results';
import { applyVerdicts } from './verdicts';

// A result for a blank report names only its sender, and that is enough while each sender has one
// report under way. But a branch's E0402 also names its head office, and nothing says which of the
// two Turnkey takes for the sender. Nor may the branches take turns, or one that is stuck would hold
// up the rest. So a result that names a head office is kept until it cannot be mistaken: either all
// the reports that it can be about are one seller's, or all of them have been accepted.

/** A report that has had no answer for this long is not expected to get one. */
const LOST_AFTER = 14 * DAY;

/** Results, and the unanswered attempts that they can be about. */
interface Group {
  results: BlankResult[];
  attempts: BlankAttempt[];
}

const isOneSellers = ({ attempts }: Group): boolean =>
  new Set(attempts.map(({ sellerId }) => sellerId)).size <= 1;

/** The groups that no later result can belong to. Both lists are oldest first. */
function* completeGroups(results: BlankResult[], unanswered: BlankAttempt[]): Generator<Group> {
  let group: Group = { results: [], attempts: [] };
  let heardUntil = 0;
  for (const result of results) {
    const written = unanswered.filter(
      ({ position }) => heardUntil < position && position < result.position,
    );
    heardUntil = result.position;
    const isAwaited = ({ stagedAt }: BlankAttempt): boolean =>
      later(stagedAt, LOST_AFTER) > new Date(result.heardAt);
    if (!group.attempts.some(isAwaited)) group = { results: [], attempts: [] };
    group.attempts.push(...(written.some(isAwaited) ? written.filter(isAwaited) : written));
    group.results.push(result);
    if (isOneSellers(group)) {
      yield group;
      // The result may yet turn out to be another system's.
      group = { results: [], attempts: [...group.attempts] };
    } else if (total(group.results, 'size') >= group.attempts.length) {
      yield group;
      group = { results: [], attempts: [] };
    }
  }
}

const verdictOf = ({
  batchId,
  sentAt,
  outcome,
  code,
  reason,
}: BlankResult): Verdict & { batch: Batch } => ({
  outcome,
  code,
  reason,
  batch: { id: batchId, sentAt: sentAt ? new Date(sentAt) : null },
});

/** Where some of several sellers' reports were rejected, none is settled: only the platform's pages show which. */
async function settle(sellers: Context[], group: Group): Promise<void> {
  const verdicts = group.results.flatMap((result) =>
    Array.from({ length: Math.min(result.size, group.attempts.length) }, () => verdictOf(result)),
  );
  const ownerOf = (attempt: BlankAttempt | undefined): Context | undefined =>
    sellers.find(({ seller }) => seller.id === attempt?.sellerId);

  if (isOneSellers(group)) {
    const owner = ownerOf(group.attempts[0]);
    const unnamed = { type: 'E0402', reference: null, date: null } as const;
    if (owner)
      await applyVerdicts(
        owner,
        verdicts.map((verdict) => ({ ...verdict, ...unnamed })),
      );
  } else if (verdicts.every(({ outcome }) => outcome === 'accepted')) {
    for (const [index, attempt] of group.attempts.entries()) {
      const [owner, verdict] = [ownerOf(attempt), verdicts[index]];
      if (owner && verdict) await applyVerdicts(owner, [{ ...verdict, attemptId: attempt.id }]);
    }
  }
}

/** Settles the blank reports whose results can no longer be another's. */
export async function settleBlankReports(
  { store }: ServerContext,
  sellers: Context[],
): Promise<void> {
  const answeredItself = new Set(await store.blankResults.addressees());
  // A branch's own results come first, since each leaves fewer for its head office's to be about.
  const { branches = [], others = [] } = Object.groupBy(sellers, ({ seller }) =>
    seller.headTaxId ? 'branches' : 'others',
  );
  const unclaimed = Map.groupBy(await store.blankResults.unclaimed(), ({ addressee }) => addressee);
  for (const { seller: named } of [...branches, ...others]) {
    const results = unclaimed.get(named.taxId);
    if (!results) continue;
    const attempts = (await store.blankResults.attempts()).filter(({ sellerId, assignedBy }) => {
      const sender = sellers.find(({ seller }) => seller.id === sellerId)?.seller;
      if (!sender || sender === named) return !!sender;
      return (assignedBy ?? sender.headTaxId) === named.taxId && !answeredItself.has(sender.taxId);
    });
    for (const group of completeGroups(results, attempts)) await settle(sellers, group);
  }
}

/** False, with nothing done, unless it is a blank report's result on a server with several sellers. */
export async function takeBlankResult(
  server: ServerContext,
  sellers: Context[],
  { result, taxIds }: { result: BatchResult; taxIds: string[] },
): Promise<boolean> {
  const { batch, verdicts, reports = 1 } = result;
  const verdict = verdicts.find(({ outcome }) => outcome !== 'accepted') ?? verdicts[0];
  if (sellers.length === 1 || verdict?.type !== 'E0402') return false;

  const { blankResults } = server.store;
  const known = (await blankResults.attempts(batch.id)).find(({ batchId }) => batchId === batch.id);
  const owner = sellers.find(({ seller }) => seller.id === known?.sellerId);
  // A second file about the same batch may add the reason for a rejection.
  if (owner) await recordResults(owner, [result]);

  const named = sellers.map(({ seller }) => seller).filter(({ taxId }) => taxIds.includes(taxId));
  const addressee = named.find(({ headTaxId }) => headTaxId) ?? named[0];
  if (!addressee) return true;
  await blankResults.addOnce({
    batchId: batch.id,
    addressee: addressee.taxId,
    heardAt: server.clock().toISOString(),
    sentAt: batch.sentAt?.toISOString() ?? null,
    size: reports,
    ...{ outcome: verdict.outcome, code: verdict.code, reason: verdict.reason },
  });
  await settleBlankReports(server, sellers);
  return true;
}

/** A head office's row in Turnkey's tables may be about a branch's blank report, unless it names the file. */
export async function withoutBranches(
  context: Context,
  verdicts: AnyVerdict[],
): Promise<AnyVerdict[]> {
  const sure = verdicts.filter((verdict) => 'attemptId' in verdict || verdict.type !== 'E0402');
  return sure.length < verdicts.length && (await branchesOf(context)).length > 0 ? sure : verdicts;
}
