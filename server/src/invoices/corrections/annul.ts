import { uploadDueAt } from '@einvoice/core/deadline';
import { annulObstacle, checkReason, refuseObstacle } from '@einvoice/core/invoices/voiding';
import { latest } from '@einvoice/core/time';
import type { Context } from '../../context';
import { recordEvents } from '../../events/history';
import { once } from '../../idempotency/once';
import { queueMessage } from '../../outbox/queue';
import { detailsOf } from '../../store/sellers';
import { correctionTime } from '../../tracks/clock-check';
import { lockWithAllowances, type Correction } from './void';

/** Clears the platform's record of an invoice, and issues it again with the seller's current details. */
export async function annulInvoice(
  context: Context,
  { invoiceId, reason, by, idempotency }: Correction,
): Promise<void> {
  checkReason(reason);
  await context.store.transaction(async (trx) => {
    const invoice = await lockWithAllowances(trx, invoiceId, context.clock);
    await once(trx, idempotency, invoiceId, async () => {
      const now = await correctionTime(trx, context.clock);
      refuseObstacle('annul_not_allowed', annulObstacle(invoice, now));
      const at = latest(now, invoice.voidedAt ?? invoice.issuedAt).toISOString();
      const reissued = {
        status: 'issued',
        voidReason: null,
        voidConsent: null,
        voidedAt: null,
      } as const;
      await trx.invoices.update(invoiceId, { ...reissued, ...detailsOf(context.seller) });

      const dueAt = uploadDueAt(invoice.type, at).toISOString();
      const draft = {
        reference: invoice.number,
        invoiceId,
        allowanceId: null,
        createdAt: at,
        dueAt,
      };
      await queueMessage(trx, { ...draft, type: 'F0701', content: { reason } });
      await queueMessage(trx, { ...draft, type: 'F0401', content: null });

      const event = { invoiceId, at, subject: 'invoice', by } as const;
      await recordEvents(context, trx, [
        { ...event, from: invoice.status, to: 'annulled', note: reason },
        { ...event, from: 'annulled', to: 'issued' },
      ]);
      return invoiceId;
    });
  });
}
