import assert from 'node:assert';
import type { Setback } from '@einvoice/core/api/problem';
import { onePerSeller, type Context } from '../../context';
import { ifLostRace } from '../../db/errors';
import { shareCommits } from '../../db/shared-commits';
import { saleFingerprint } from '../../idempotency/fingerprint';
import { checkRepeat, type Idempotency } from '../../idempotency/once';
import type { Ground } from '../../store/sales';
import type { Tables } from '../../store/store';
import { blameClockFirst } from '../../tracks/clock-check';
import { createRestoreGuard } from '../../tracks/restore-guard';
import { buyerUrl } from '../buyer-link';
import { readInvoice, type InvoiceReply } from '../replies';
import { recordName, tryToCommit, type Commit, type QueuedSale } from './commit';
import { prepareSale } from './prepare';
import { noteRush, noteSelling } from './rush';

const MAX_SALES_PER_COMMIT = 200;

/** A sale that core has accepted, with who issues it and their idempotency key. */
export type IssueCommand = Omit<QueuedSale, 'idempotency'> & Pick<Idempotency, 'caller' | 'key'>;

export interface Issued extends InvoiceReply {
  replayed: boolean;
}

type Call = QueuedSale & { context: Context };
type SalesQueue = (call: Call) => Promise<Issued>;

async function answer(commit: Commit, call: Call): Promise<Issued> {
  const { context, idempotency } = call;
  const numbered = commit.invoices.get(call);
  if (numbered) {
    const { invoice, event } = numbered;
    return {
      invoice: {
        ...invoice,
        events: [event],
        buyerUrl: buyerUrl(context, { id: invoice.id, linkVersion: 0 }),
      },
      hasAllowances: false,
      replayed: false,
    };
  }
  const first = commit.records.get(recordName(idempotency));
  if (!first) return blameClockFirst(context, commit.refusals.get(call));
  await checkRepeat(context.store, first, idempotency);
  return { ...(await readInvoice(context, first.invoiceId)), replayed: true };
}

function createSalesQueue(seller: Context): SalesQueue {
  const guard = createRestoreGuard(seller);
  let ground: Ground = { tracks: [], records: [] };

  return shareCommits<Call, Issued>(async (calls) => {
    const { context } = calls.at(-1) ?? assert.fail();
    if (calls.length > 1) noteRush(context);

    async function attempt(store: Tables, isQuick = false): Promise<Commit | null> {
      const outcome = await tryToCommit(context, store, calls, ground, isQuick);
      ground = outcome.ground;
      return outcome.commit;
    }
    async function insist(trx: Tables): Promise<Commit> {
      await guard.check(trx);
      return (await attempt(trx)) ?? insist(trx);
    }

    // Nearly always, the keys and orders are new and the tracks are as we left them. If not, we try
    // again in a transaction. That keeps the lock between attempts, so no other server can get between.
    ground = { tracks: ground.tracks, records: [] };
    if (!guard.isCheckFresh()) await guard.check(context.store);
    const locksDrafts = calls.some(({ draft }) => draft);
    const quick = locksDrafts ? null : await attempt(context.store, true).catch(ifLostRace);
    const commit = quick ?? (await context.store.transaction(insist));

    // The next commit need not wait for the mark, but the answers must.
    const marked = guard.note(ground.tracks);
    return (call) => marked.then(() => answer(commit, call));
  }, MAX_SALES_PER_COMMIT);
}

/** Whether a refusal is about that sale alone. Any other, such as a lack of numbers, meets the next too. */
export const isOwnFault = ({ code }: Setback): boolean =>
  ['invalid_input', 'order_taken', 'draft_closed', 'idempotency_key_reused'].includes(code);

/** By seller, since each has its own tracks to lock. */
const salesQueueOf = onePerSeller(createSalesQueue);

/** The one way to issue an invoice. It answers only once the number is committed and marked. */
export async function issueInvoice(
  context: Context,
  command: IssueCommand,
  { canWait = false } = {},
): Promise<Issued> {
  if (!canWait) noteSelling(context);
  const { sale, backdate, caller, key, oncePerOrder, draft, extras, replaces } = command;
  const idempotency = { caller, key, fingerprint: saleFingerprint(sale, backdate) };
  const prepared = await prepareSale(context, command, idempotency);
  const enqueue = salesQueueOf(context);
  return enqueue({ ...prepared, idempotency, oncePerOrder, draft, extras, replaces, context });
}
