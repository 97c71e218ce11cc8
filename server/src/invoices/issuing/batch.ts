import { randomInt } from 'node:crypto';
import type { StatusEvent } from '@einvoice/core/api/event';
import type { InvoiceDocument } from '@einvoice/core/api/invoice';
import { uploadDueAt } from '@einvoice/core/deadline';
import { newInvoice } from '@einvoice/core/invoices/issuing';
import type { AcceptedSale } from '@einvoice/core/invoices/sale';
import { Refusal } from '@einvoice/core/refusal';
import type { Knex } from 'knex';
import { v7 as uuid } from 'uuid';
import { insertAfter, insertRows } from '../../db/insert-rows';
import { newEvent } from '../../events/history';
import {
  checkRepeat,
  findReceipts,
  keepReceipts,
  type Receipt,
  type Submission,
} from '../../http/idempotency';
import { queueIssues, type MessageDraft } from '../../outbox/queue';
import type { NumberBook } from '../../tracks/numbering';
import { getInvoice, type StoredInvoice } from '../queries';

export interface Order extends AcceptedSale {
  submission: Submission;
}

export interface Issued {
  invoice: StoredInvoice;
  replayed: boolean;
}

/** What became of each order in one commit. An order in neither map repeats a receipt. */
export interface Batch {
  book: NumberBook;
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
export function numberOrders(orders: Order[], book: NumberBook, known: Receipt[]): Batch {
  const receipts = new Map(known.map((receipt) => [slotOf(receipt), receipt]));
  const batch: Batch = { book, invoices: new Map(), refusals: new Map(), receipts };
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

export const issueEvents = ({ invoices }: Batch): StatusEvent[] =>
  [...invoices.values()].map(issueEvent);

export const receiptsFor = (db: Knex, orders: Order[]): Knex.Raw<Receipt[]> =>
  findReceipts(
    db,
    orders.map(({ submission }) => submission),
  );

/** All in one statement. False, with nothing stored, if a track or a key is not as it was thought. */
export async function store(db: Knex, batch: Batch): Promise<boolean> {
  if (batch.invoices.size === 0) return true;
  const invoices = [...batch.invoices.values()];
  const repeats = receiptsFor(db, [...batch.invoices.keys()]);
  const saved = await insertAfter(db, batch.book.save(db, repeats), [
    insertRows(db, 'invoices', invoices),
    keepReceipts(db, [...batch.invoices].map(receiptOf)),
    queueIssues(db, invoices.map(issueMessage)),
    insertRows(db, 'events', issueEvents(batch)),
  ]).options({ name: 'store-invoices' });
  return saved.length > 0;
}

export async function answer(db: Knex, batch: Batch, order: Order): Promise<Issued> {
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
