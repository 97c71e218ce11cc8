import type { Alert } from '@einvoice/core/api/alert';
import type { Context, Job } from '../context';
import { transact } from '../db/transact';
import { rendererOf } from '../proofs/renderer';
import type { MailSettings } from '../settings';
import { alertMail, watchAlerts } from './alert-mail';
import { buyerNoticesOf, createBuyerMail, type BuyerNotice } from './buyer-mail';
import { markedAsTest, type Mail } from './letter';
import type { Post, Send } from './post';
import { openSmtp, SMTP_CONNECTIONS, throwUndelivered } from './smtp';

/** With `to`, it is for those recipients alone. */
type AlertNotice = Alert & { to?: string };

/** Mail to buyers and to the merchant. Gives the job that looks out for new alerts. */
export async function useMail(
  context: Context,
  post: Post,
  { smtpUrl, from, alertsTo }: MailSettings,
): Promise<Job[]> {
  const { settings, history } = context;
  const smtp = openSmtp(smtpUrl);
  const renderer = rendererOf(context);
  const buyerMail = createBuyerMail(context, renderer);
  const [domain] = /@[^\s>]+/.exec(from) ?? [];

  /** Gives the recipients that were refused while others were accepted. */
  async function send(mail: Mail, id: string): Promise<string[]> {
    const { rejected = [] } = await smtp
      .sendMail({
        ...mail,
        ...(settings.platform === 'test' && markedAsTest(mail)),
        from,
        // By this, mail programs can tell a repeat after a crash.
        messageId: `<${id}${domain}>`,
        headers: { 'auto-submitted': 'auto-generated' },
      })
      .catch(throwUndelivered);
    return rejected;
  }

  const tellBuyers = await post.open<BuyerNotice>({
    name: 'buyer-mail',
    atOnce: SMTP_CONNECTIONS,
    deliver: async (notice, id) => void (await send(await buyerMail(notice), id)),
    async close() {
      smtp.close();
      await renderer.close();
    },
  });
  history.listen(async (trx, events) => tellBuyers(trx, await buyerNoticesOf(trx, events)));
  if (!alertsTo) return [];

  // A queue of their own, so that no alert waits behind a thousand buyers.
  const tellMerchant: Send<AlertNotice> = await post.open<AlertNotice>({
    name: 'alert-mail',
    atOnce: 1,
    async deliver({ to = alertsTo, ...alert }, id) {
      const refused = await send({ to, ...alertMail(settings.seller, alert) }, id);
      if (refused.length === 0) return;
      await transact(context.db, (trx) => tellMerchant(trx, [{ ...alert, to: refused.join() }]));
    },
  });
  return [watchAlerts(tellMerchant)];
}
