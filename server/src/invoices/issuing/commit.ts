import { randomInt } from 'node:crypto';
import type { StatusEvent } from '@einvoice/core/api/event';
import type { InvoiceDocument } from '@einvoice/core/api/invoice';
import { uploadDueAt } from '@einvoice/core/deadline';
import { newInvoice } from '@einvoice/core/invoices/issuing';
import type { AcceptedSale } from '@einvoice/core/invoices/sale';
import { Refusal } from '@einvoice/core/refusal';
import { v7 as uuid } from 'uuid';
import type { Context } from '../../context';
import { recordEvents, toEvent } from '../../events/history';
import type { Idempotency } from '../../idempotency/once';
import { queueIssues, type MessageDraft } from '../../outbox/queue';
import type { IdempotencyRecord } from '../../store/idempotency-records';
import { detailsOf } from '../../store/sellers';
import type { Transaction } from '../../store/store';
import type { NumberBook } from '../../tracks/numbering';

export interface QueuedSale extends AcceptedSale {
  idempotency: Idempotency;
}

/** What became of each sale in one commit. A sale in neither map repeats a recorded one. */
export interface Commit {
  book: NumberBook;
  invoices: Map<QueuedSale, InvoiceDocument>;
  refusals: Map<QueuedSale, Refusal>;
  records: Map<string, IdempotencyRecord>;
}

// A key cannot hold a line break, so no two pairs give the same text.
export const recordName = ({ caller, key }: Idempotency): string => `${caller}\n${key}`;

// Never 0000: the code doubles as a consumer's name in the XML, where zeros alone are refused.
const randomCode = (): string => String(randomInt(1, 10_000)).padStart(4, '0');

const recordOf = ([{ idempotency }, { id }]: [QueuedSale, InvoiceDocument]): IdempotencyRecord => ({
  invoiceId: id,
  resultId: id,
  ...idempotency,
});

export const issueEvent = ({ id, issuedAt, issuedBy }: InvoiceDocument): StatusEvent =>
  toEvent({ invoiceId: id, at: issuedAt, subject: 'invoice', to: 'issued', by: issuedBy });

const issueMessage = ({ id, number, type, issuedAt }: InvoiceDocument): MessageDraft => ({
  type: 'F0401',
  reference: number,
  invoiceId: id,
  allowanceId: null,
  content: null,
  createdAt: issuedAt,
  dueAt: uploadDueAt(type, issuedAt).toISOString(),
});

/** Numbers the sales that are new. One sale's refusal does not touch its neighbours. */
export function numberSales(
  sales: QueuedSale[],
  book: NumberBook,
  known: IdempotencyRecord[],
): Commit {
  const records = new Map(known.map((record) => [recordName(record), record]));
  const commit: Commit = { book, invoices: new Map(), refusals: new Map(), records };
  for (const sale of sales) {
    const { idempotency } = sale;
    if (records.has(recordName(idempotency))) continue;
    try {
      const invoice = newInvoice(sale, {
        id: uuid(),
        ...book.draw(),
        issuedBy: idempotency.caller,
        idempotencyKey: idempotency.key,
        randomCode: randomCode(),
      });
      commit.invoices.set(sale, invoice);
      records.set(recordName(idempotency), recordOf([sale, invoice]));
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      commit.refusals.set(sale, error);
    }
  }
  return commit;
}

/** In one round trip. The invoices go first, since the rest refers to them. */
export async function save(context: Context, trx: Transaction, commit: Commit): Promise<void> {
  const invoices = [...commit.invoices.values()];
  const seller = detailsOf(context.seller);
  await Promise.all([
    trx.invoices.add(invoices.map((invoice) => ({ ...seller, ...invoice }))),
    trx.idempotencyRecords.add([...commit.invoices].map(recordOf)),
    queueIssues(trx, invoices.map(issueMessage)),
    recordEvents(context, trx, invoices.map(issueEvent)),
    commit.book.save(),
  ]);
}
