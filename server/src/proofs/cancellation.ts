import { roleAllows, type Role } from '@einvoice/core/api/key';
import { isOwnPrint } from '@einvoice/core/invoices/prints';
import { refuseObstacle } from '@einvoice/core/invoices/voiding';
import type { Context } from '../context';
import { lockEither } from '../outbox/documents';
import type { Transaction } from '../store/store';
import { announce, type PrintRecord } from './prints';

export interface Canceller {
  name: string;
  role: Role;
  confirmed: boolean;
}

/** For when no paper came out. If it was the original, the next print is the original again. */
export async function cancelPrint(
  context: Context,
  trx: Transaction,
  { invoiceId, id }: Pick<PrintRecord, 'invoiceId' | 'id'>,
  { name: by, role, confirmed }: Canceller,
): Promise<PrintRecord> {
  await lockEither(trx, invoiceId);
  const print = await trx.prints.get(invoiceId, id);
  if (print.state === 'cancelled') return print;
  if (!isOwnPrint(print, by, context.clock())) {
    if (!roleAllows(role, 'admin')) refuseObstacle('forbidden', 'not_own_print');
    if (!confirmed) refuseObstacle('print_not_allowed', 'not_own_print');
  }
  const isClaimable = print.forPrize && print.copy === 'original';
  if (isClaimable && (await trx.winners.ofInvoice(invoiceId))?.postedAt) {
    refuseObstacle('print_not_allowed', 'posted');
  }
  const cancelled: PrintRecord = { ...print, state: 'cancelled' };
  await trx.prints.cancel(id);
  await announce(context, trx, cancelled, by);
  return cancelled;
}
