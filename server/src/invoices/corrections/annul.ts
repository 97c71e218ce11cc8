import type { InvoiceType } from '@einvoice/core/api/invoice';
import { uploadDueAt } from '@einvoice/core/deadline';
import type { AcceptedSale } from '@einvoice/core/invoices/sale';
import {
  annulObstacle,
  checkReason,
  correctObstacle,
  NOT_VOIDED,
  refuseObstacle,
} from '@einvoice/core/invoices/voiding';
import { invalidField } from '@einvoice/core/refusal';
import { latest } from '@einvoice/core/time';
import type { Context } from '../../context';
import type { SaleExtras } from '../../db/column-types';
import { recordEvents } from '../../events/history';
import { once } from '../../idempotency/once';
import { queueMessage, type MessageDraft } from '../../outbox/queue';
import { detailsOf } from '../../store/sellers';
import { correctionTime } from '../../tracks/clock-check';
import { prepareSale } from '../issuing/prepare';
import { replaceContent } from './versions';
import { lockWithAllowances, type Correction } from './void';

export interface Annulment extends Correction {
  /** The whole sale as it should have been. The idempotency's fingerprint must cover it. */
  corrected?: AcceptedSale;
  extras?: SaleExtras | null;
}

/**
 * Clears the platform's record of an invoice, and issues it again with the seller's current details.
 * It keeps its id, number and time. With corrected content, it gets a new random code.
 */
export async function annulInvoice(context: Context, annulment: Annulment): Promise<void> {
  const { invoiceId, reason, by, idempotency } = annulment;
  checkReason(reason);
  if (annulment.corrected?.backdate) {
    throw invalidField('issuedAt', 'not_allowed', 'A corrected invoice keeps its time.');
  }
  const corrected =
    annulment.corrected && (await prepareSale(context, annulment.corrected, idempotency));
  const obstacleOf = corrected ? correctObstacle : annulObstacle;

  await context.store.transaction(async (trx) => {
    const invoice = await lockWithAllowances(trx, invoiceId, context.clock);
    await once(trx, idempotency, invoiceId, async () => {
      const now = await correctionTime(trx, context.clock);
      refuseObstacle('annul_not_allowed', obstacleOf(invoice, now));
      const at = latest(now, invoice.voidedAt ?? invoice.issuedAt).toISOString();
      const about = (type: InvoiceType): Omit<MessageDraft, 'type' | 'content'> => ({
        reference: invoice.number,
        invoiceId,
        allowanceId: null,
        createdAt: at,
        dueAt: uploadDueAt(type, at).toISOString(),
      });

      // The annulment is queued first, so that it stays with the content that it clears.
      await queueMessage(trx, { ...about(invoice.type), type: 'F0701', content: { reason } });
      if (corrected) {
        const replacement = { invoiceId, replacedAt: at, replacedBy: by, reason };
        await replaceContent(trx, replacement, corrected, annulment.extras);
      }
      await trx.invoices.update(invoiceId, { ...NOT_VOIDED, ...detailsOf(context.seller) });
      const { type } = corrected?.sale ?? invoice;
      await queueMessage(trx, { ...about(type), type: 'F0401', content: null });

      const event = { invoiceId, at, subject: 'invoice', by } as const;
      await recordEvents(context, trx, [
        { ...event, from: invoice.status, to: 'annulled', note: reason },
        ...(corrected ? [{ ...event, to: 'corrected' }] : []),
        { ...event, from: 'annulled', to: 'issued' },
      ]);
      return invoiceId;
    });
  });
}
