import type { StatusEvent } from '@einvoice/core/api/event';
import type { InvoiceDocument } from '@einvoice/core/api/invoice';
import { uploadDueAt } from '@einvoice/core/deadline';
import { toEvent } from '@einvoice/core/invoices/history';
import { newInvoice } from '@einvoice/core/invoices/issuing';
import type { AcceptedSale } from '@einvoice/core/invoices/sale';
import { addPeriods, periodOf } from '@einvoice/core/period';
import { Refusal } from '@einvoice/core/refusal';
import { latest } from '@einvoice/core/time';
import { v7 as uuid } from 'uuid';
import type { Context } from '../../context';
import type { SaleExtras } from '../../db/column-types';
import { eventRows } from '../../events/history';
import type { Idempotency } from '../../idempotency/once';
import { messageRow, type MessageDraft } from '../../outbox/queue';
import type { DraftChange } from '../../store/drafts';
import type { IdempotencyRecord } from '../../store/idempotency-records';
import type { Ground, NumberedSales, SaveOutcome } from '../../store/sales';
import { detailsOf } from '../../store/sellers';
import type { Tables } from '../../store/store';
import { openBook, type NumberBook } from '../../tracks/numbering';
import { checkMemberCarrier } from '../member-carrier';
import { openGate, type Conditions, type Gate } from './conditions';
import { saveWithOthers } from './joint-commits';
import { randomCode } from './random-code';

export interface QueuedSale extends AcceptedSale, Conditions {
  idempotency: Idempotency;
  extras?: SaleExtras | null;
}

interface NewInvoice {
  invoice: InvoiceDocument;
  event: StatusEvent;
}

/** What became of each sale in one commit. A sale in neither map repeats a recorded one. */
export interface Commit {
  invoices: Map<QueuedSale, NewInvoice>;
  refusals: Map<QueuedSale, Refusal>;
  records: Map<string, IdempotencyRecord>;
}

// A key cannot hold a line break, so no two pairs give the same text.
export const recordName = ({ caller, key }: Idempotency): string => `${caller}\n${key}`;

const recordOf = ({ idempotency }: QueuedSale, { id }: InvoiceDocument): IdempotencyRecord => ({
  invoiceId: id,
  resultId: id,
  ...idempotency,
});

const issueMessage = ({ invoice, event }: NewInvoice): MessageDraft => ({
  type: 'F0401',
  reference: invoice.number,
  invoiceId: invoice.id,
  allowanceId: null,
  content: null,
  createdAt: event.at,
  dueAt: uploadDueAt(invoice.type, invoice.issuedAt).toISOString(),
});

function numberSale(queued: QueuedSale, book: NumberBook, now: Date): NewInvoice {
  const { idempotency, backdate } = queued;
  checkMemberCarrier(queued.sale);
  const invoice = newInvoice(queued, {
    id: uuid(),
    ...book.draw(backdate),
    issuedBy: idempotency.caller,
    idempotencyKey: idempotency.key,
    randomCode: randomCode(),
  });
  // The history says when it was really issued.
  const at = backdate ? latest(now, invoice.issuedAt).toISOString() : invoice.issuedAt;
  const { id: invoiceId, issuedBy: by } = invoice;
  return { invoice, event: toEvent({ invoiceId, at, subject: 'invoice', to: 'issued', by }) };
}

/** Numbers the sales that are new. One sale's refusal does not touch its neighbours. */
function numberSales(
  sales: QueuedSale[],
  book: NumberBook,
  ground: Ground,
  gate: Gate,
  now: Date,
): Commit {
  const records = new Map(ground.records.map((record) => [recordName(record), record]));
  const commit: Commit = { invoices: new Map(), refusals: new Map(), records };
  for (const queued of sales) {
    const name = recordName(queued.idempotency);
    if (records.has(name)) continue;
    try {
      gate.check(queued);
      const numbered = numberSale(queued, book, now);
      gate.note(queued, numbered.invoice);
      commit.invoices.set(queued, numbered);
      records.set(name, recordOf(queued, numbered.invoice));
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      commit.refusals.set(queued, error);
    }
  }
  return commit;
}

const issuedDrafts = ({ invoices }: Commit): DraftChange[] =>
  [...invoices].flatMap(([{ draft }, { invoice }]) => {
    if (!draft) return [];
    const { id: invoiceId, number: invoiceNumber, issuedAt: closedAt } = invoice;
    return { id: draft.id, state: 'issued', invoiceId, invoiceNumber, closedAt, failure: null };
  });

/** Numbers the sales on what is believed of the database, and stores them if that was right. */
export async function tryToCommit(
  context: Context,
  store: Tables,
  sales: QueuedSale[],
  believed: Ground,
  isQuick: boolean,
): Promise<{ commit: Commit | null; ground: Ground }> {
  const gate = await openGate(context.seller, store, sales, isQuick);
  const now = context.clock();
  const book = openBook(believed.tracks, now);
  const commit = numberSales(sales, book, believed, gate, now);
  const numbered = [...commit.invoices.values()];
  const { sellerName, sellerAddress } = detailsOf(context.seller);
  const save = (made: NumberedSales): Promise<SaveOutcome> =>
    isQuick ? saveWithOthers(context, believed, made) : store.sales.saveIfUnchanged(believed, made);
  const { saved, warnings, ...ground } = await save({
    // A sale in the next period shows that the clock has been set back.
    periods: [periodOf(now), addPeriods(periodOf(now), 1)],
    keys: sales.map(({ idempotency }) => idempotency),
    freeOrders: gate.presumedFree,
    drawn: [...book.drawn],
    invoices: [...commit.invoices].map(([{ extras, replaces }, { invoice }]) => ({
      sellerName,
      sellerAddress,
      extras,
      replaces,
      ...invoice,
    })),
    records: [...commit.invoices].map(([queued, { invoice }]) => recordOf(queued, invoice)),
    messages: numbered.map(issueMessage).map(messageRow),
    events: eventRows(
      context,
      numbered.map(({ event }) => event),
    ),
  });
  for (const { invoice } of numbered) invoice.warnings = warnings[invoice.id] ?? [];
  if (saved) await store.drafts.update(issuedDrafts(commit));
  return { commit: saved ? commit : null, ground };
}
