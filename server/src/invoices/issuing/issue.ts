import assert from 'node:assert';
import type { AcceptedSale } from '@einvoice/core/invoices/sale';
import { onePerServer, type Context } from '../../context';
import { shareCommits } from '../../db/shared-commits';
import { saleFingerprint } from '../../idempotency/fingerprint';
import { checkRepeat, type Idempotency } from '../../idempotency/once';
import { blameClockFirst } from '../../tracks/clock-check';
import { lockNumbers } from '../../tracks/numbering';
import { createRestoreGuard } from '../../tracks/restore-guard';
import { readInvoice, type InvoiceReply } from '../replies';
import { verifyCodes } from './code-check';
import { issueEvent, numberSales, recordName, save, type Commit, type QueuedSale } from './commit';
import { noteRush } from './rush';

const MAX_SALES_PER_COMMIT = 200;

/** A sale that core has accepted, with who issues it and their idempotency key. */
export type IssueCommand = AcceptedSale & Pick<Idempotency, 'caller' | 'key'>;

export interface Issued extends InvoiceReply {
  replayed: boolean;
}

type Call = QueuedSale & { context: Context };
type SalesQueue = (call: Call) => Promise<Issued>;

async function answer(commit: Commit, call: Call): Promise<Issued> {
  const invoice = commit.invoices.get(call);
  if (invoice) {
    return {
      invoice: { ...invoice, events: [issueEvent(invoice)] },
      hasAllowances: false,
      replayed: false,
    };
  }
  const { context, idempotency } = call;
  const first = commit.records.get(recordName(idempotency));
  if (!first) return blameClockFirst(context, commit.refusals.get(call));
  await checkRepeat(context.store, first, idempotency);
  return { ...(await readInvoice(context.store, first.invoiceId)), replayed: true };
}

function createSalesQueue(seller: Context): SalesQueue {
  const guard = createRestoreGuard(seller);
  return shareCommits<Call, Issued>(async (calls) => {
    const { context } = calls.at(-1) ?? assert.fail();
    if (calls.length > 1) noteRush(context);
    const commit = await context.store.transaction(async (trx) => {
      // The keys are looked up once the lock is ours, so another server's sale cannot be missed.
      const [book, known] = await Promise.all([
        lockNumbers(trx, context.clock),
        trx.idempotencyRecords.find(calls.map(({ idempotency }) => idempotency)),
      ]);
      await guard.check(trx);
      const numbered = numberSales(calls, book, known);
      await save(context, trx, numbered);
      return numbered;
    });
    // The next commit need not wait for the mark, but the answers must.
    const marked = guard.note(commit.book.tracks);
    return (call) => marked.then(() => answer(commit, call));
  }, MAX_SALES_PER_COMMIT);
}

/** By seller, since each has its own tracks to lock. */
const salesQueues = onePerServer(() => new Map<number, SalesQueue>());

/** The one way to issue an invoice. It answers only once the number is committed and marked. */
export async function issueInvoice(context: Context, command: IssueCommand): Promise<Issued> {
  const { sale, caller, key } = command;
  const idempotency = { caller, key, fingerprint: saleFingerprint(sale) };
  const warnings = [...command.warnings, ...(await verifyCodes(context, sale, idempotency))];
  const queues = salesQueues(context);
  const enqueue = queues.get(context.seller.id) ?? createSalesQueue(context);
  queues.set(context.seller.id, enqueue);
  return enqueue({ sale, warnings, idempotency, context });
}
