import type { Alert } from '@einvoice/core/api/alert';
import { taiwanDate } from '@einvoice/core/time';
import { gatherAlerts } from '../alerts/alerts';
import type { AlertCheck } from '../alerts/check';
import { turnkeyAlerts } from '../alerts/turnkey-alerts';
import { forSellerWithId, type Context, type ServerContext } from '../context';
import { eachSeller, type Job } from '../scheduler/job';
import { FIRST_SELLER_ID } from '../store/sellers';
import { alertMail } from './alert-wording';
import type { Mailer } from './mailer';
import type { Enqueue, NoticeQueues } from './queues';
import { notTaken } from './smtp';

const LOOK_EVERY_MS = 10_000;
/** A look takes some thirty queries, so the more sellers there are, the longer each waits for its next. */
const WAIT_PER_SELLER_MS = 2000;

interface AlertNotice extends Alert {
  /** Absent from what release 0.1.0 queued. */
  sellerId?: number;
  /** When it is for some of the recipients alone. */
  to?: string;
}

const refusalNews = (day: string): string => `mail_refused:${day}`;

/**
 * What an alert is mailed for. A failure that nobody has dealt with must not silence later ones, nor
 * a thousand with one cause fill the inbox, so each cause is news once on each day that it strikes.
 */
async function newsIn({ store }: Context, alert: Alert): Promise<string[]> {
  // Mail about this could arrive only once it is over.
  if (alert.kind === 'mail_delayed') return [];
  if (alert.kind === 'mail_refused') return (await store.mailRefusals.days()).map(refusalNews);
  if (!alert.failures) return [alert.id];
  return (await store.messages.failureCauses()).map(({ day, rejectCode }) =>
    [alert.kind, day, rejectCode].filter((part) => part !== null).join(':'),
  );
}

/** What all sellers share is mailed once, with the first seller's alerts. */
const aboutTurnkey: AlertCheck = async (context) =>
  context.seller.id === FIRST_SELLER_ID ? turnkeyAlerts(context) : [];

/** Sends each alert when it appears. One that has cleared is news again if it comes back. */
function watchAlerts(server: ServerContext, enqueue: Enqueue<AlertNotice>): Job {
  async function look(context: Context): Promise<void> {
    const news = new Map<string, Alert>();
    for (const alert of await gatherAlerts(context, aboutTurnkey)) {
      for (const id of await newsIn(context, alert)) news.set(id, alert);
    }
    await context.store.transaction(async (trx) => {
      // Refusals come and go all day, so theirs is no news again before tomorrow.
      const spared = [refusalNews(taiwanDate(server.clock()))];
      const added = await trx.mailedAlerts.replace([...news.keys()], spared);
      const appeared = new Set(added.flatMap((id) => news.get(id) ?? []));
      await enqueue(
        trx,
        [...appeared].map((alert) => ({ ...alert, sellerId: context.seller.id })),
      );
    });
  }
  let [lookedAt, wait] = [0, 0];
  return async () => {
    const now = server.clock().getTime();
    if (Math.abs(now - lookedAt) < wait) return;
    const sellers = await server.store.sellers.all();
    [lookedAt, wait] = [now, Math.max(LOOK_EVERY_MS, sellers.length * WAIT_PER_SELLER_MS)];
    await eachSeller(server, sellers, look);
  };
}

/** Alerts have a queue of their own, so that none waits behind a thousand buyers. */
export async function useAlertMail(
  server: ServerContext,
  queues: NoticeQueues,
  mailer: Mailer,
  alertsTo: string,
): Promise<Job> {
  const enqueue: Enqueue<AlertNotice> = await queues.open<AlertNotice>({
    name: 'alert-mail',
    atOnce: 1,
    async deliver({ to = alertsTo, ...alert }, { id }) {
      const context = await forSellerWithId(server, alert.sellerId ?? FIRST_SELLER_ID);
      const content = alertMail(context.seller, alert);
      const { accepted, rejections } = await mailer.send(context, { to, content }, id);
      if (accepted.length === 0) throw notTaken(rejections);
      const rest = rejections.map(({ address }) => address).join();
      if (rest) await server.store.transaction((trx) => enqueue(trx, [{ ...alert, to: rest }]));
    },
  });
  return watchAlerts(server, enqueue);
}
