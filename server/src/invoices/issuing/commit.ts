import { randomInt } from 'node:crypto';
import type { StatusEvent } from '@einvoice/core/api/event';
import type { InvoiceDocument } from '@einvoice/core/api/invoice';
import { uploadDueAt } from '@einvoice/core/deadline';
import { newInvoice } from '@einvoice/core/invoices/issuing';
import type { AcceptedSale } from '@einvoice/core/invoices/sale';
import { addPeriods, periodOf } from '@einvoice/core/period';
import { Refusal } from '@einvoice/core/refusal';
import { v7 as uuid } from 'uuid';
import type { Context } from '../../context';
import { eventRows, toEvent } from '../../events/history';
import type { Idempotency } from '../../idempotency/once';
import { messageRow, type MessageDraft } from '../../outbox/queue';
import type { IdempotencyRecord } from '../../store/idempotency-records';
import type { Ground } from '../../store/sales';
import { detailsOf } from '../../store/sellers';
import type { Tables } from '../../store/store';
import { openBook, type NumberBook } from '../../tracks/numbering';

export interface QueuedSale extends AcceptedSale {
  idempotency: Idempotency;
}

/** What became of each sale in one commit. A sale in neither map repeats a recorded one. */
export interface Commit {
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
function numberSales(sales: QueuedSale[], book: NumberBook, known: IdempotencyRecord[]): Commit {
  const records = new Map(known.map((record) => [recordName(record), record]));
  const commit: Commit = { invoices: new Map(), refusals: new Map(), records };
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

/** Numbers the sales on what is believed of the database, and stores them if that was right. */
export async function tryToCommit(
  context: Context,
  store: Tables,
  sales: QueuedSale[],
  believed: Ground,
): Promise<{ commit: Commit | null; ground: Ground }> {
  const now = context.clock();
  const book = openBook(believed.tracks, now);
  const commit = numberSales(sales, book, believed.records);
  const invoices = [...commit.invoices.values()];
  const { sellerName, sellerAddress } = detailsOf(context.seller);
  const { saved, ...ground } = await store.sales.saveIfUnchanged(believed, {
    // A sale in the next period shows that the clock has been set back.
    periods: [periodOf(now), addPeriods(periodOf(now), 1)],
    keys: sales.map(({ idempotency }) => idempotency),
    drawn: [...book.drawn],
    invoices: invoices.map((invoice) => ({ sellerName, sellerAddress, ...invoice })),
    records: [...commit.invoices].map(recordOf),
    messages: invoices.map(issueMessage).map(messageRow),
    events: eventRows(context, invoices.map(issueEvent)),
  });
  return { commit: saved ? commit : null, ground };
}
