import type { BatchKind, PrintBatch } from '@einvoice/core/api/print';
import { batchOf } from '@einvoice/core/invoices/prints';
import { notFound } from '@einvoice/core/refusal';
import type { Context } from '../../context';
import { checkRepeat, type Idempotency } from '../../idempotency/once';
import type { Tables, Transaction } from '../../store/store';
import { addPrint, type PrintRecord } from '../prints';
import { stillWaits } from './waiting';

// A batch has no record of its own. It is the prints that share its id.

export interface BatchCommand {
  batchId: string;
  of: BatchKind;
  printer: string | null;
  idempotency: Idempotency;
}

export interface BatchOutcome {
  batch: PrintBatch;
  replayed: boolean;
}

/** Null if the invoice no longer waits. */
export async function addToBatch(
  context: Context,
  trx: Transaction,
  { batchId, of, printer, idempotency }: BatchCommand,
  invoiceId: string,
  isFirst: boolean,
): Promise<PrintRecord | null> {
  const invoice = await trx.invoices.lock(invoiceId);
  if (!(await stillWaits(context, trx, of, invoice))) return null;
  if (isFirst) await trx.idempotencyRecords.add([{ ...idempotency, invoiceId, resultId: batchId }]);
  const command = { invoiceId, allowanceId: null, printer, detail: true, batchId };
  return addPrint(context, trx, invoice, command, idempotency.caller);
}

export type NumberedPrint = PrintRecord & { number: string };

/** In the order of printing, with the cancelled ones. */
export async function printsOf(
  store: Tables,
  batchId: string,
): Promise<[NumberedPrint, ...NumberedPrint[]]> {
  const prints = await store.prints.ofBatch(batchId);
  const invoices = await store.invoices.heads(prints.map(({ invoiceId }) => invoiceId));
  const numbers = new Map(invoices.map(({ id, number }) => [id, number]));
  const [first, ...rest] = prints.map((print) => ({
    ...print,
    number: numbers.get(print.invoiceId) ?? '',
  }));
  if (!first) throw notFound('batch');
  return [first, ...rest];
}

export const isLive = ({ state }: PrintRecord): boolean => state !== 'cancelled';

export async function readBatch(store: Tables, id: string): Promise<PrintBatch> {
  return batchOf(id, await printsOf(store, id));
}

/** The batch that this idempotency key has made, if any. */
export async function replay(
  store: Tables,
  idempotency: Idempotency,
): Promise<BatchOutcome | null> {
  const [first] = await store.idempotencyRecords.find([idempotency]);
  if (!first) return null;
  await checkRepeat(store, first, idempotency);
  return { batch: await readBatch(store, first.resultId), replayed: true };
}

/** In the order of their ids, as everywhere. */
export async function lockInvoices(trx: Transaction, ids: string[]): Promise<void> {
  for (const id of ids.toSorted()) await trx.invoices.lock(id);
}
