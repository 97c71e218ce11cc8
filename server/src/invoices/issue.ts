import { randomInt } from 'node:crypto';
import type { StatusEvent } from '@einvoice/core/api/event';
import type { Invoice, InvoiceDocument } from '@einvoice/core/api/invoice';
import { uploadDueAt } from '@einvoice/core/deadline';
import { newInvoice } from '@einvoice/core/issuing';
import { Refusal } from '@einvoice/core/refusal';
import type { AcceptedSale } from '@einvoice/core/sale';
import type { Knex } from 'knex';
import { v7 as uuid } from 'uuid';
import type { Context } from '../context';
import { insertRows } from '../db/insert-rows';
import { shareCommits } from '../db/shared-commits';
import { transact } from '../db/transact';
import { newEvent } from '../events/history';
import {
  checkRepeat,
  findReceipts,
  keepReceipts,
  type Receipt,
  type Submission,
} from '../http/idempotency';
import { queueIssues, type MessageDraft } from '../outbox/queue';
import { lockNumbers, type NumberBook } from '../tracks/numbering';
import { createRestoreGuard } from '../tracks/restore-guard';
import { getInvoice } from './queries';

const MAX_ORDERS_PER_COMMIT = 200;

export interface Order extends AcceptedSale {
  submission: Submission;
}

export interface Issued {
  invoice: Invoice;
  replayed: boolean;
}

/** What became of each order in one commit. An order in neither map repeats a receipt. */
interface Batch {
  invoices: Map<Order, InvoiceDocument>;
  refusals: Map<Order, Refusal>;
  receipts: Map<string, Receipt>;
}

// A key cannot hold a line break, so no two pairs give the same text.
const slotOf = ({ caller, key }: Submission): string => `${caller}\n${key}`;

// Never 0000: the code doubles as a consumer's name in the XML, where zeros alone are refused.
const randomCode = (): string => String(randomInt(1, 10_000)).padStart(4, '0');

const receiptOf = ([{ submission }, { id }]: [Order, InvoiceDocument]): Receipt => ({
  ...submission,
  invoiceId: id,
  resultId: id,
});

const issueEvent = ({ id, issuedAt, issuedBy }: InvoiceDocument): StatusEvent =>
  newEvent({ invoiceId: id, at: issuedAt, subject: 'invoice', to: 'issued', by: issuedBy });

const issueMessage = ({ id, number, type, issuedAt }: InvoiceDocument): MessageDraft => ({
  type: 'F0401',
  reference: number,
  invoiceId: id,
  allowanceId: null,
  content: null,
  createdAt: issuedAt,
  dueAt: uploadDueAt(type, issuedAt).toISOString(),
});

/** Numbers the orders that are new. One order's refusal does not touch its neighbours. */
function numberOrders(orders: Order[], book: NumberBook, known: Receipt[]): Batch {
  const receipts = new Map(known.map((receipt) => [slotOf(receipt), receipt]));
  const batch: Batch = { invoices: new Map(), refusals: new Map(), receipts };
  for (const order of orders) {
    const { submission } = order;
    if (receipts.has(slotOf(submission))) continue;
    try {
      const invoice = newInvoice(order, {
        id: uuid(),
        ...book.draw(),
        issuedBy: submission.caller,
        idempotencyKey: submission.key,
        randomCode: randomCode(),
      });
      batch.invoices.set(order, invoice);
      receipts.set(slotOf(submission), receiptOf([order, invoice]));
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      batch.refusals.set(order, error);
    }
  }
  return batch;
}

function store({ history }: Context, trx: Knex.Transaction, batch: Batch): Promise<unknown> {
  const invoices = [...batch.invoices.values()];
  return Promise.all([
    insertRows(trx, 'invoices', invoices),
    keepReceipts(trx, [...batch.invoices].map(receiptOf)),
    queueIssues(trx, invoices.map(issueMessage)),
    history.record(trx, invoices.map(issueEvent)),
  ]);
}

async function answer(db: Knex, batch: Batch, order: Order): Promise<Issued> {
  const invoice = batch.invoices.get(order);
  if (invoice) {
    return {
      invoice: { ...invoice, events: [issueEvent(invoice)], allowances: [] },
      replayed: false,
    };
  }
  const first = batch.receipts.get(slotOf(order.submission));
  if (!first) throw batch.refusals.get(order);
  await checkRepeat(db, first, order.submission);
  return { invoice: await getInvoice(db, first.invoiceId), replayed: true };
}

/** Issues invoices. An order is answered only once its number is committed and marked. */
export function createIssuer(context: Context): (order: Order) => Promise<Issued> {
  const { db, clock } = context;
  const guard = createRestoreGuard(context);

  return shareCommits<Order, Issued>(async (orders) => {
    const { batch, tracks } = await transact(db, async (trx) => {
      const submissions = orders.map((order) => order.submission);
      const [book, known] = await Promise.all([
        lockNumbers(trx, clock),
        findReceipts(trx, submissions),
      ]);
      await guard.check(trx);
      const batch = numberOrders(orders, book, known);
      await Promise.all([store(context, trx, batch), book.save()]);
      return { batch, tracks: book.tracks };
    });
    // The next commit need not wait for the mark, but the replies must.
    const marked = guard.note(tracks);
    return (order) => marked.then(() => answer(db, batch, order));
  }, MAX_ORDERS_PER_COMMIT);
}
