import { isReport } from '@einvoice/core/transmission/message-kinds';
import { forAllSellers, type Context, type ServerContext } from '../../../context';
import type { BatchResult } from '../../../turnkey/inbox/results';
import type { AnyVerdict } from '../../../turnkey/verdict';
import { sendersOf } from '../../senders';
import { recordResults } from '../batch-results';
import { ownerOf, settleReports } from './settling';

/** False, with nothing done, unless it is a report's result on a server with several sellers. */
export async function takeReportResult(
  server: ServerContext,
  sellers: Context[],
  { result, taxIds }: { result: BatchResult; taxIds: string[] },
): Promise<boolean> {
  const { batch, verdicts, reports = 1 } = result;
  const verdict = verdicts.find(({ outcome }) => outcome !== 'accepted') ?? verdicts[0];
  if (sellers.length === 1 || !verdict || !isReport(verdict.type)) return false;
  const { type, outcome, code, reason } = verdict;
  const { reportResults } = server.store;

  // A second file about the same batch may add the reason for a rejection.
  const attempts = await reportResults.attempts(type, batch.id);
  const answered = attempts.find(({ batchId }) => batchId === batch.id);
  const owner = ownerOf(sellers, answered);
  if (owner) await recordResults(owner, [result]);

  // A head office that is not here may send reports of its own through the same Turnkey.
  const named = sellers.map(({ seller }) => seller).filter(({ taxId }) => taxIds.includes(taxId));
  if (named.length === 0 && taxIds.length > 0) return true;
  await reportResults.addOnce({
    ...{ type, outcome, code, reason },
    batchId: batch.id,
    addressee: (named.find(({ headTaxId }) => headTaxId) ?? named.at(-1))?.taxId ?? '',
    heardAt: server.clock().toISOString(),
    sentAt: batch.sentAt?.toISOString() ?? null,
    size: reports,
  });
  await settleReports(server, sellers);
  return true;
}

/** A sender's row in Turnkey's tables may be about another seller's report, unless it names the file. */
export async function withoutOthersReports(
  context: Context,
  verdicts: AnyVerdict[],
): Promise<AnyVerdict[]> {
  const sure = verdicts.filter((verdict) => 'attemptId' in verdict || !isReport(verdict.type));
  if (sure.length === verdicts.length) return verdicts;
  const served = (await forAllSellers(context)).filter((each) =>
    sendersOf(each).includes(context.seller.taxId),
  );
  return served.length > 1 ? sure : verdicts;
}
