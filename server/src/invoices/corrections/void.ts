import { setTimeout as sleep } from 'node:timers/promises';
import { checkReason, refuseObstacle, voidObstacle } from '@einvoice/core/invoices/voiding';
import type { Context } from '../../context';
import { transact } from '../../db/transact';
import { once, type Submission } from '../../http/idempotency';
import { isReissued } from '../../outbox/messages';
import { markVoided, queueVoid } from '../../outbox/voids';
import { beginWithdrawal, finishWithdrawals } from '../../outbox/withdrawal';
import { correctionTime } from '../../tracks/clock-check';
import { getInvoice, lockInvoice, type StoredInvoice } from '../queries';

/** How long a cashier is kept waiting to hear whether the file was withdrawn. */
const WITHDRAWAL_WAIT_MS = 3000;

/** A request to void or annul an invoice. */
export interface Correction {
  invoiceId: string;
  reason: string;
  by: string;
  submission: Submission | null;
}

export async function voidInvoice(
  context: Context,
  correction: Correction,
): Promise<StoredInvoice> {
  const { db, clock, settings, log } = context;
  const { invoiceId, reason, submission } = correction;
  const document = { invoiceId, allowanceId: null };
  checkReason(reason);

  await transact(db, async (trx) => {
    const invoice = await lockInvoice(trx, invoiceId);
    await once(trx, submission, invoiceId, async () => {
      refuseObstacle('void_not_allowed', voidObstacle(invoice, await correctionTime(trx, clock)));
      const withdrawable =
        settings.voidBeforePickup === 'withdraw' &&
        invoice.transmission === 'pending' &&
        !(await isReissued(trx, invoiceId));
      await markVoided(context, trx, document, correction);
      if (withdrawable) await beginWithdrawal(context, trx, invoiceId);
      else await queueVoid(trx, document);
      return invoiceId;
    });
  });

  // The void stands even if the folder is away. The loop then finishes it, and raises the alert.
  const withdrawal = finishWithdrawals(context, { invoiceId }).catch((err) =>
    log.warn({ err }, 'Cannot withdraw yet'),
  );
  await Promise.race([withdrawal, sleep(WITHDRAWAL_WAIT_MS, null, { ref: false })]);
  return getInvoice(db, invoiceId);
}
