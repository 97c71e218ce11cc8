import type { ServerContext } from '../context';
import type { Job } from '../scheduler/job';
import type { MailSettings } from '../settings';
import { useAlertMail } from './alert-mail';
import { useBuyerMail } from './buyers/delivery';
import { useLinkMail, type MailLink } from './link-mail';
import { openMailer } from './mailer';
import type { NoticeQueues } from './queues';
import type { Subscriber } from './relay';

/** Mail to buyers and to the merchant. Its jobs look out for new alerts. */
export async function useMail(
  server: ServerContext,
  queues: NoticeQueues,
  settings: MailSettings,
): Promise<{ subscriber: Subscriber; mailLink: MailLink; jobs: Job[] }> {
  const { alertsTo } = settings;
  const mailer = openMailer(settings);
  return {
    subscriber: await useBuyerMail(server, queues, mailer),
    mailLink: await useLinkMail(server, queues, mailer),
    jobs: alertsTo ? [await useAlertMail(server, queues, mailer, alertsTo)] : [],
  };
}
