import { uploadDueAt } from '@einvoice/core/deadline';
import { annulObstacle, checkReason, refuseObstacle } from '@einvoice/core/invoices/voiding';
import { latest } from '@einvoice/core/time';
import type { Context } from '../../context';
import { transact } from '../../db/transact';
import { once } from '../../http/idempotency';
import { queueMessage } from '../../outbox/queue';
import { correctionTime } from '../../tracks/clock-check';
import { getInvoice, lockInvoice, type StoredInvoice } from '../queries';
import type { Correction } from './void';

/** Clears the platform's record of an invoice, and then sends the same invoice again. */
export async function annulInvoice(
  { db, clock, history }: Context,
  { invoiceId, reason, by, submission }: Correction,
): Promise<StoredInvoice> {
  checkReason(reason);
  await transact(db, async (trx) => {
    const invoice = await lockInvoice(trx, invoiceId);
    await once(trx, submission, invoiceId, async () => {
      const now = await correctionTime(trx, clock);
      refuseObstacle('annul_not_allowed', annulObstacle(invoice, now));
      const at = latest(now, invoice.voidedAt ?? invoice.issuedAt).toISOString();
      await trx('invoices')
        .where({ id: invoiceId })
        .update({ status: 'issued', voidReason: null, voidedAt: null });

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
      await history.record(trx, [
        { ...event, from: invoice.status, to: 'annulled', note: reason },
        { ...event, from: 'annulled', to: 'issued' },
      ]);
      return invoiceId;
    });
  });
  return getInvoice(db, invoiceId);
}
