import { forSellerWithId, type ServerContext } from '../context';
import type { Job } from '../scheduler/job';
import type { MailSettings } from '../settings';
import { FIRST_SELLER_ID } from '../store/sellers';
import { alertMail, watchAlerts, type AlertNotice } from './alert-mail';
import { buyerNoticesOf, createBuyerMail, type BuyerNotice } from './buyer-mail';
import type { LinkMail, MailLink } from './link-mail';
import { markedAsTest, type Mail } from './mail-text';
import type { Enqueue, NoticeQueues } from './queues';
import type { Subscriber } from './relay';
import { openSmtp, SMTP_CONNECTIONS, throwUndelivered } from './smtp';

/** Mail to buyers and to the merchant. Its jobs look out for new alerts. */
export async function useMail(
  server: ServerContext,
  queues: NoticeQueues,
  { smtpUrl, from, alertsTo }: MailSettings,
): Promise<{ subscriber: Subscriber; mailLink: MailLink; jobs: Job[] }> {
  const { settings, store } = server;
  const smtp = openSmtp(smtpUrl);
  const buyerMail = createBuyerMail(server);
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

  const tellBuyers = await queues.open<BuyerNotice>({
    name: 'buyer-mail',
    atOnce: SMTP_CONNECTIONS,
    deliver: async (notice, id) => void (await send(await buyerMail(notice), id)),
    close: () => smtp.close(),
  });
  const subscriber: Subscriber = (trx, events) => tellBuyers(trx, buyerNoticesOf(events));
  // The buyer is waiting for these, so they have a queue of their own.
  const mailLink = await queues.open<LinkMail>({
    name: 'link-mail',
    atOnce: 1,
    async deliver({ sellerId, to, subject, paragraphs, link }, id) {
      const { seller } = await forSellerWithId(server, sellerId);
      const text = [...paragraphs, `${link.label}：\n${link.url}`].join('\n\n');
      await send({ to: { name: '', address: to }, subject: `${seller.name} ${subject}`, text }, id);
    },
  });
  if (!alertsTo) return { subscriber, mailLink, jobs: [] };

  // A queue of their own, so that no alert waits behind a thousand buyers.
  const tellMerchant: Enqueue<AlertNotice> = await queues.open<AlertNotice>({
    name: 'alert-mail',
    atOnce: 1,
    async deliver({ to = alertsTo, ...alert }, id) {
      const { seller } = await forSellerWithId(server, alert.sellerId ?? FIRST_SELLER_ID);
      const refused = await send({ to, ...alertMail(seller, alert) }, id);
      if (refused.length === 0) return;
      await store.transaction((trx) => tellMerchant(trx, [{ ...alert, to: refused.join() }]));
    },
  });
  return { subscriber, mailLink, jobs: [watchAlerts(server, tellMerchant)] };
}
