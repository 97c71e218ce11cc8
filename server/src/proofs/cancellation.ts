import { checkCancellation, type Canceller } from '@einvoice/core/invoices/prints';
import type { Context } from '../context';
import { lockEither } from '../outbox/documents';
import type { Transaction } from '../store/store';
import { announce, type PrintRecord } from './prints';

/** For when no paper came out. If it was the original, the next print is the original again. */
export async function cancelPrint(
  context: Context,
  trx: Transaction,
  { invoiceId, id }: Pick<PrintRecord, 'invoiceId' | 'id'>,
  canceller: Canceller,
): Promise<PrintRecord> {
  await lockEither(trx, invoiceId);
  const print = await trx.prints.get(invoiceId, id);
  if (print.state === 'cancelled') return print;
  const winner = print.forPrize ? await trx.winners.ofInvoice(invoiceId) : undefined;
  checkCancellation(print, winner, canceller, context.clock());
  const cancelled: PrintRecord = { ...print, state: 'cancelled' };
  await trx.prints.cancel(id);
  await announce(context, trx, cancelled, canceller.name);
  return cancelled;
}
