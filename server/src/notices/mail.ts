import type { Alert } from '@einvoice/core/api/alert';
import type { Context, Job } from '../context';
import { rendererOf } from '../proofs/renderer';
import type { MailSettings } from '../settings';
import { alertLetter, watchAlerts } from './alert-mail';
import { buyerNoticesOf, createBuyerMail, type BuyerNotice } from './buyer-mail';
import { markedAsTest, type Mail } from './letter';
import type { Post } from './post';
import { openSmtp, SMTP_CONNECTIONS, throwUndelivered } from './smtp';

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

  async function send(mail: Mail, id: string): Promise<void> {
    await smtp
      .sendMail({
        ...mail,
        ...(settings.platform === 'test' && markedAsTest(mail)),
        from,
        // By this, mail programs can tell a repeat after a crash.
        messageId: `<${id}${domain}>`,
        headers: { 'auto-submitted': 'auto-generated' },
      })
      .catch(throwUndelivered);
  }

  const tellBuyers = await post.open<BuyerNotice>({
    name: 'buyer-mail',
    atOnce: SMTP_CONNECTIONS,
    deliver: async (notice, id) => send(await buyerMail(notice), id),
    async close() {
      smtp.close();
      await renderer.close();
    },
  });
  history.listen(async (trx, events) => tellBuyers(trx, await buyerNoticesOf(trx, events)));
  if (!alertsTo) return [];

  // A queue of their own, so that no alert waits behind a thousand buyers.
  const tellMerchant = await post.open<Alert>({
    name: 'alert-mail',
    atOnce: 1,
    deliver: (alert, id) => send({ to: alertsTo, ...alertLetter(settings.seller, alert) }, id),
  });
  return [watchAlerts(tellMerchant)];
}
