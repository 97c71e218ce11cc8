import { roleAllows, type Role } from '@einvoice/core/api/key';
import type { Page, PageQuery } from '@einvoice/core/api/page';
import type { Print } from '@einvoice/core/api/print';
import { isOwnPrint } from '@einvoice/core/invoices/prints';
import { refuseObstacle } from '@einvoice/core/invoices/voiding';
import { notFound, Refusal } from '@einvoice/core/refusal';
import { v7 as uuid } from 'uuid';
import type { Context } from '../context';
import { recordEvents } from '../events/history';
import { once, type Idempotency } from '../idempotency/once';
import type { Document } from '../outbox/documents';
import { mapPage } from '../store/paging';
import type { PrintRow } from '../store/prints';
import type { Tables, Transaction } from '../store/store';
import type { StoredSubject, Subject } from './paper';

/** For an invoice's proof, or with `allowanceId`, for that allowance's slip. */
export interface PrintCommand extends Document {
  printer: string | null;
  detail: boolean;
}

type PrintRecord = Omit<PrintRow, 'position' | 'sellerId'>;

export const toPrint = ({ id, copy, printer, state, printedBy, createdAt }: Print): Print => ({
  id,
  copy,
  printer,
  state,
  printedBy,
  createdAt,
});

export async function listPrints(
  { store }: Context,
  invoiceId: string,
  query: PageQuery,
): Promise<Page<Print>> {
  const { id } = await store.invoices.getHead(invoiceId);
  return mapPage(await store.prints.page(id, query), toPrint);
}

/** What a print shows, or without one, what the next print would. */
export async function subjectOf(
  store: Tables,
  { invoiceId, allowanceId }: Document,
  print?: Pick<Subject, 'copy' | 'detail'>,
): Promise<StoredSubject> {
  const invoice = await store.invoices.get(invoiceId);
  return {
    invoice,
    allowance: allowanceId ? await store.allowances.get(allowanceId) : undefined,
    copy: print?.copy ?? (invoice.printed ? 'reprint' : 'original'),
    detail: print?.detail ?? false,
  };
}

/** A print as `keyName` may have it drawn: the original only while the print is its own. */
export async function printToDraw(
  { store, clock }: Context,
  document: Document,
  id: string,
  keyName: string,
): Promise<PrintRecord> {
  const print = await store.prints.get(document.invoiceId, id);
  if (print.allowanceId !== document.allowanceId) throw notFound('print');
  if (print.state === 'cancelled') {
    throw new Refusal('print_not_allowed', 'This print was cancelled. Record a new one.');
  }
  return isOwnPrint(print, keyName, clock()) ? print : { ...print, copy: 'reprint' };
}

/** Writes a new or cancelled print into the invoice and its history. */
async function announce(
  context: Context,
  trx: Transaction,
  { invoiceId, allowanceId, copy, state, printer }: PrintRecord,
  by: string,
): Promise<void> {
  const printed = state !== 'cancelled';
  if (copy === 'original' && !allowanceId) {
    await trx.invoices.update(invoiceId, { printed });
  }
  const step = printed ? { to: copy } : { from: copy, to: state };
  const at = context.clock().toISOString();
  await recordEvents(context, trx, [
    { invoiceId, allowanceId, at, subject: 'print', ...step, note: printer, by },
  ]);
}

/**
 * Only the first live print is the original, since the seller repays a prize that is claimed twice
 * (統一發票給獎辦法 §15-1). One for a printer is `unknown` until it is `markSent`.
 */
export async function recordPrint(
  context: Context,
  trx: Transaction,
  command: PrintCommand,
  idempotency: Idempotency,
): Promise<{ print: PrintRecord; replayed: boolean }> {
  const { invoiceId, allowanceId } = command;
  await trx.invoices.lock(invoiceId);
  const { resultId, replayed } = await once(trx, idempotency, invoiceId, async () => {
    const original = await trx.prints.hasOriginal(invoiceId, allowanceId);
    const print: PrintRecord = {
      ...command,
      id: uuid(),
      forPrize: false,
      batchId: null,
      copy: original ? 'reprint' : 'original',
      state: command.printer ? 'unknown' : 'recorded',
      printedBy: idempotency.caller,
      createdAt: context.clock().toISOString(),
    };
    await trx.prints.add(print);
    await announce(context, trx, print, idempotency.caller);
    return print.id;
  });
  return { print: await trx.prints.get(invoiceId, resultId), replayed };
}

export const markSent = (
  { store }: Context,
  { id, invoiceId }: PrintRecord,
): Promise<PrintRecord> =>
  store.transaction(async (trx) => {
    await trx.prints.markSent(id);
    return trx.prints.get(invoiceId, id);
  });

interface Canceller {
  name: string;
  role: Role;
  confirmed: boolean;
}

/** For when no paper came out. If it was the original, the next print is the original again. */
export const cancelPrint = (
  context: Context,
  invoiceId: string,
  id: string,
  { name: by, role, confirmed }: Canceller,
): Promise<PrintRecord> =>
  context.store.transaction(async (trx) => {
    await trx.invoices.lock(invoiceId);
    const print = await trx.prints.get(invoiceId, id);
    if (print.state === 'cancelled') return print;
    if (!isOwnPrint(print, by, context.clock())) {
      if (!roleAllows(role, 'admin')) refuseObstacle('forbidden', 'not_own_print');
      if (!confirmed) refuseObstacle('print_not_allowed', 'not_own_print');
    }
    const cancelled: PrintRecord = { ...print, state: 'cancelled' };
    await trx.prints.cancel(id);
    await announce(context, trx, cancelled, by);
    return cancelled;
  });
