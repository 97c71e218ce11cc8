import { roleAllows, type Role } from '@einvoice/core/api/key';
import type { Page, PageQuery } from '@einvoice/core/api/page';
import type { Print } from '@einvoice/core/api/print';
import { isOwnPrint } from '@einvoice/core/invoices/prints';
import { refuseObstacle } from '@einvoice/core/invoices/voiding';
import { Refusal } from '@einvoice/core/refusal';
import type { Knex } from 'knex';
import { v7 as uuid } from 'uuid';
import type { Context } from '../context';
import { mapPage, readPage } from '../db/paging';
import { transact } from '../db/transact';
import { once, type Submission } from '../http/idempotency';
import { notFound } from '../http/problems';
import { getAllowance } from '../invoices/allowances';
import { getDocument, lockInvoiceRow } from '../invoices/queries';
import type { Subject } from './paper';

/** An invoice's proof, or with `allowanceId` the slip of one of its allowances. */
export interface Target {
  invoiceId: string;
  allowanceId: string | null;
}

export interface PrintOrder extends Target {
  printer: string | null;
  detail: boolean;
}

type PrintRecord = Print & PrintOrder;

export const toPrint = ({ id, copy, printer, state, printedBy, createdAt }: Print): Print => ({
  id,
  copy,
  printer,
  state,
  printedBy,
  createdAt,
});

async function getPrint(db: Knex, invoiceId: string, id: string): Promise<PrintRecord> {
  const print = await db('prints').where({ id, invoiceId }).first();
  if (!print) throw notFound('print');
  return print;
}

/** The prints of an invoice's proof, without those of its allowances' slips. */
export async function listPrints(db: Knex, id: string, query: PageQuery): Promise<Page<Print>> {
  if (!(await db('invoices').where({ id }).first('id'))) throw notFound('invoice');
  const prints = db('prints').where({ invoiceId: id, allowanceId: null }).select('*');
  const page = await readPage<PrintRecord>(prints, query);
  return mapPage(page, toPrint);
}

/** What a print shows, or without one, what the next print would. */
export async function subjectOf(
  db: Knex,
  { invoiceId, allowanceId }: Target,
  print?: Pick<Subject, 'copy' | 'detail'>,
): Promise<Subject> {
  const invoice = await getDocument(db, invoiceId);
  return {
    invoice,
    allowance: allowanceId ? await getAllowance(db, allowanceId) : undefined,
    copy: print?.copy ?? (invoice.printed ? 'reprint' : 'original'),
    detail: print?.detail ?? false,
  };
}

/** A print as `keyName` may have it drawn: the original only while the print is its own. */
export async function printToDraw(
  { db, clock }: Context,
  target: Target,
  id: string,
  keyName: string,
): Promise<PrintRecord> {
  const print = await getPrint(db, target.invoiceId, id);
  if (print.allowanceId !== target.allowanceId) throw notFound('print');
  if (print.state === 'cancelled') {
    throw new Refusal('print_not_allowed', 'This print was cancelled. Record a new one.');
  }
  return isOwnPrint(print, keyName, clock()) ? print : { ...print, copy: 'reprint' };
}

/** Writes a new or cancelled print into the invoice and its history. */
async function announce(
  { history, clock }: Context,
  trx: Knex.Transaction,
  { invoiceId, allowanceId, copy, state, printer }: PrintRecord,
  by: string,
): Promise<void> {
  const printed = state !== 'cancelled';
  if (copy === 'original' && !allowanceId) {
    await trx('invoices').where({ id: invoiceId }).update({ printed });
  }
  const step = printed ? { to: copy } : { from: copy, to: state };
  const at = clock().toISOString();
  await history.record(trx, [
    { invoiceId, allowanceId, at, subject: 'print', ...step, note: printer, by },
  ]);
}

/** The first live print is the original. One for a printer is `unknown` until it is `markSent`. */
export async function recordPrint(
  context: Context,
  trx: Knex.Transaction,
  order: PrintOrder,
  submission: Submission,
): Promise<{ print: PrintRecord; replayed: boolean }> {
  const { invoiceId, allowanceId } = order;
  await lockInvoiceRow(trx, invoiceId);
  const { resultId, replayed } = await once(trx, submission, invoiceId, async () => {
    const original = await trx('prints')
      .where({ invoiceId, allowanceId, copy: 'original' })
      .whereNot({ state: 'cancelled' })
      .first('id');
    const print: PrintRecord = {
      ...order,
      id: uuid(),
      copy: original ? 'reprint' : 'original',
      state: order.printer ? 'unknown' : 'recorded',
      printedBy: submission.caller,
      createdAt: context.clock().toISOString(),
    };
    await trx('prints').insert(print);
    await announce(context, trx, print, submission.caller);
    return print.id;
  });
  return { print: await getPrint(trx, invoiceId, resultId), replayed };
}

export async function markSent(db: Knex, { id, invoiceId }: PrintRecord): Promise<PrintRecord> {
  await db('prints').where({ id, state: 'unknown' }).update({ state: 'sent' });
  return getPrint(db, invoiceId, id);
}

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
  transact(context.db, async (trx) => {
    await lockInvoiceRow(trx, invoiceId);
    const print = await getPrint(trx, invoiceId, id);
    if (print.state === 'cancelled') return print;
    if (!isOwnPrint(print, by, context.clock())) {
      if (!roleAllows(role, 'admin')) refuseObstacle('forbidden', 'not_own_print');
      if (!confirmed) refuseObstacle('print_not_allowed', 'not_own_print');
    }
    const cancelled: PrintRecord = { ...print, state: 'cancelled' };
    await trx('prints').where({ id }).update({ state: cancelled.state });
    await announce(context, trx, cancelled, by);
    return cancelled;
  });
