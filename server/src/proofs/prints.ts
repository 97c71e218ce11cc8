import type { Page, PageQuery } from '@einvoice/core/api/page';
import type { Print } from '@einvoice/core/api/print';
import { isPrintForPrize, printSteps } from '@einvoice/core/invoices/prints';
import { v7 as uuid } from 'uuid';
import type { Context } from '../context';
import { recordEvents } from '../events/history';
import { once, type Idempotency } from '../idempotency/once';
import { lockEither, type Document } from '../outbox/documents';
import type { InvoiceHead } from '../store/invoices/columns';
import { mapPage } from '../store/paging';
import type { PrintRow } from '../store/prints';
import type { Transaction } from '../store/store';

/** For an invoice's proof, or with `allowanceId`, for that allowance's slip. */
export interface PrintCommand extends Document {
  printer: string | null;
  detail: boolean;
  batchId?: string;
}

export type PrintRecord = Omit<PrintRow, 'position' | 'sellerId'>;

export const toPrint = (print: Print): Print => ({
  id: print.id,
  copy: print.copy,
  forPrize: print.forPrize,
  batchId: print.batchId,
  printer: print.printer,
  state: print.state,
  printedBy: print.printedBy,
  createdAt: print.createdAt,
});

export async function listPrints(
  { store }: Context,
  invoiceId: string,
  query: PageQuery,
): Promise<Page<Print>> {
  const { id } = await store.invoices.getHead(invoiceId);
  return mapPage(await store.prints.page(id, query), toPrint);
}

/** Writes a new or cancelled print into the invoice, its winner and its history. */
export async function announce(
  context: Context,
  trx: Transaction,
  print: PrintRecord,
  by: string,
): Promise<void> {
  const { invoiceId, allowanceId, copy, state, printer } = print;
  const { step, winner } = printSteps(print);
  if (copy === 'original' && !allowanceId) {
    const printed =
      state !== 'cancelled' || (await trx.prints.hasOriginal({ invoiceId, allowanceId }));
    await trx.invoices.update(invoiceId, { printed });
  }
  if (winner) await trx.winners.update(invoiceId, winner);
  const at = context.clock().toISOString();
  await recordEvents(context, trx, [
    { invoiceId, allowanceId, at, subject: 'print', ...step, note: printer, by },
  ]);
}

/**
 * Only the first live print is the original, since the seller repays a prize that is claimed twice
 * (統一發票給獎辦法 §15-1). One for a printer is `unknown` until it is `markSent`. `locked` is null
 * for the slip of an outside invoice's allowance.
 */
export async function addPrint(
  context: Context,
  trx: Transaction,
  locked: InvoiceHead | null,
  command: PrintCommand,
  by: string,
): Promise<PrintRecord> {
  const { invoiceId, allowanceId } = command;
  const now = context.clock();
  const forPrize =
    locked !== null &&
    !allowanceId &&
    isPrintForPrize(locked, await trx.winners.ofInvoice(invoiceId), now);
  const original = await trx.prints.hasOriginal({ invoiceId, allowanceId, forPrize });
  const print: PrintRecord = {
    batchId: null,
    ...command,
    id: uuid(),
    forPrize,
    copy: original ? 'reprint' : 'original',
    state: command.printer ? 'unknown' : 'recorded',
    printedBy: by,
    createdAt: now.toISOString(),
  };
  await trx.prints.add(print);
  await announce(context, trx, print, by);
  return print;
}

export async function recordPrint(
  context: Context,
  trx: Transaction,
  command: PrintCommand,
  idempotency: Idempotency,
): Promise<{ print: PrintRecord; replayed: boolean }> {
  const { invoiceId, allowanceId } = command;
  const invoice = await (allowanceId ? lockEither(trx, invoiceId) : trx.invoices.lock(invoiceId));
  const { resultId, replayed } = await once(trx, idempotency, invoiceId, async () => {
    const print = await addPrint(context, trx, invoice, command, idempotency.caller);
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
