import { annulmentSteps, checkAnnulment } from '@einvoice/core/invoices/corrections';
import type { AcceptedSale } from '@einvoice/core/invoices/sale';
import { NOT_VOIDED } from '@einvoice/core/invoices/voiding';
import type { Context } from '../../context';
import type { SaleExtras } from '../../db/column-types';
import { recordEvents } from '../../events/history';
import { once } from '../../idempotency/once';
import { queueMessage } from '../../outbox/queue';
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
  checkAnnulment(annulment);
  const corrected =
    annulment.corrected && (await prepareSale(context, annulment.corrected, idempotency));

  await context.store.transaction(async (trx) => {
    const invoice = await lockWithAllowances(trx, invoiceId, context.clock);
    await once(trx, idempotency, invoiceId, async () => {
      const now = await correctionTime(trx, context.clock);
      const standing = { ...invoice, replacement: await trx.replacements.of(invoice) };
      const { at, clearing, reissue, events } = annulmentSteps(standing, annulment, now);
      await queueMessage(trx, clearing);
      if (corrected) {
        const replacement = { invoiceId, replacedAt: at, replacedBy: by, reason };
        await replaceContent(trx, replacement, corrected, annulment.extras);
      }
      await trx.invoices.update(invoiceId, { ...NOT_VOIDED, ...detailsOf(context.seller) });
      await queueMessage(trx, reissue);
      await recordEvents(context, trx, events);
      return invoiceId;
    });
  });
}
