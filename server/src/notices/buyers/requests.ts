import type { MailRequest } from '@einvoice/core/api/invoice';
import { acceptMailRequest, joinEmails, mailRequestNote } from '@einvoice/core/invoices/buyer';
import { Refusal } from '@einvoice/core/refusal';
import type { Context } from '../../context';
import { recordEvents } from '../../events/history';
import { once, type Idempotency } from '../../idempotency/once';
import { correctAddresses } from './correction';

interface MailCommand extends MailRequest {
  invoiceId: string;
  by: string;
  idempotency: Idempotency | null;
}

/**
 * The mail is made from the event, as any other is. A member's other invoices keep their address,
 * since the new one may be somebody else's, who must not get their links.
 */
export async function requestMail(context: Context, command: MailCommand): Promise<void> {
  const { invoiceId, by, idempotency } = command;
  await context.store.transaction(async (trx) => {
    const invoice = await trx.invoices.lock(invoiceId);
    await once(trx, idempotency, invoiceId, async () => {
      if (!context.settings.mail) {
        throw new Refusal('setting_missing', 'Mail needs the settings SMTP_URL and MAIL_FROM.');
      }
      const before = invoice.buyerEmail;
      const buyerEmail = acceptMailRequest(invoice, command);
      if (buyerEmail !== before) await correctAddresses(context, trx, { invoice, buyerEmail, by });
      const at = context.clock().toISOString();
      const note = mailRequestNote(before, buyerEmail);
      await recordEvents(context, trx, [
        { invoiceId, at, subject: 'mail', to: 'requested', note, by },
      ]);
      return invoiceId;
    });
  });
}

export const dismissRefusal = (context: Context, invoiceId: string, by: string): Promise<void> =>
  context.store.transaction(async (trx) => {
    await trx.invoices.lock(invoiceId);
    const note = joinEmails(await trx.mailRefusals.addressesOf(invoiceId));
    if (!note) return;
    await trx.mailRefusals.clear(invoiceId);
    const at = context.clock().toISOString();
    await recordEvents(context, trx, [
      { invoiceId, at, subject: 'mail', to: 'dismissed', note, by },
    ]);
  });
