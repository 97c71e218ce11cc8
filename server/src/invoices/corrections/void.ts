import { setTimeout as sleep } from 'node:timers/promises';
import type { Role } from '@einvoice/core/api/key';
import type { VoidRequest } from '@einvoice/core/api/terms';
import { isWithdrawable } from '@einvoice/core/invoices/corrections';
import { acceptVoid, refuseObstacle, voidObstacle } from '@einvoice/core/invoices/voiding';
import type { Clock, Context } from '../../context';
import { lockFiling } from '../../filing/filing';
import { once, type Idempotency } from '../../idempotency/once';
import { markVoided, queueVoid } from '../../outbox/voids';
import { beginWithdrawal, finishWithdrawals } from '../../outbox/withdrawal';
import type { AllowanceHead } from '../../store/allowances';
import type { InvoiceHead } from '../../store/invoices/columns';
import type { Transaction } from '../../store/store';
import { correctionTime } from '../../tracks/clock-check';

/** How long a cashier is kept waiting to hear whether the file was withdrawn. */
const WITHDRAWAL_WAIT_MS = 3000;

/** A request to void or annul an invoice. */
export interface Correction extends VoidRequest {
  invoiceId: string;
  by: string;
  role: Role;
  idempotency: Idempotency | null;
}

export const lockWithAllowances = async (
  trx: Transaction,
  id: string,
  clock: Clock,
): Promise<InvoiceHead & { allowances: AllowanceHead[]; hasOffer: boolean }> => ({
  ...(await trx.invoices.lock(id)),
  allowances: await trx.allowances.headsOf(id),
  hasOffer: await trx.offers.anyWaiting(id, clock()),
});

export async function voidInvoice(context: Context, correction: Correction): Promise<void> {
  const { store, clock, settings, log } = context;
  const { invoiceId, role, idempotency } = correction;
  const document = { invoiceId, allowanceId: null };
  const notes = acceptVoid(correction);

  await store.transaction(async (trx) => {
    const invoice = await lockWithAllowances(trx, invoiceId, clock);
    await once(trx, idempotency, invoiceId, async () => {
      const now = await correctionTime(trx, clock);
      const { filedAt } = await lockFiling(trx, invoice.period, now);
      const terms = { role, filedAt, voidUntil: settings.voidUntil };
      refuseObstacle('void_not_allowed', voidObstacle(invoice, now, terms));
      const withdrawable =
        settings.voidBeforePickup === 'withdraw' &&
        isWithdrawable(invoice, await trx.messages.about([invoiceId]));
      await markVoided(context, trx, document, { ...notes, by: correction.by });
      if (withdrawable) await beginWithdrawal(context, trx, invoiceId);
      else await queueVoid(trx, document);
      if (invoice.buyerTaxId) await trx.customers.forget(invoice.buyerTaxId, invoiceId);
      return invoiceId;
    });
  });

  // The void stands even if the folder is away. The scheduler then finishes it, and raises the alert.
  const withdrawal = finishWithdrawals(context, { invoiceId }).catch((err: Error) =>
    log.warn({ err }, 'Cannot withdraw yet'),
  );
  await Promise.race([withdrawal, sleep(WITHDRAWAL_WAIT_MS, null, { ref: false })]);
}
