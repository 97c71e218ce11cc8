import type { PrintBatch } from '@einvoice/core/api/print';
import { printsFrom, type Canceller } from '@einvoice/core/invoices/prints';
import { Refusal } from '@einvoice/core/refusal';
import type { Context } from '../../context';
import { cancelPrint } from '../cancellation';
import { lockInvoices, printsOf, readBatch, type NumberedPrint } from './batch';

/** One print can hold up a hundred, so its refusal says which it is. */
function blame({ invoiceId, number }: NumberedPrint, error: unknown): never {
  if (!(error instanceof Refusal)) throw error;
  const extras = { ...error.extras, invoiceId, invoiceNumber: number };
  throw new Refusal(error.code, `${number}: ${error.message}`, extras);
}

/** Has the invoice with the number `from` wait again, and all after it. Without a number, all do. */
export const cancelBatch = (
  context: Context,
  id: string,
  from: string | null,
  canceller: Canceller,
): Promise<PrintBatch> =>
  context.store.transaction(async (trx) => {
    const prints = await printsOf(trx, id);
    const failed = printsFrom(prints, from);
    await lockInvoices(
      trx,
      failed.map(({ invoiceId }) => invoiceId),
    );
    for (const print of failed) {
      await cancelPrint(context, trx, print, canceller).catch((error: unknown) =>
        blame(print, error),
      );
    }
    return readBatch(trx, id);
  });
