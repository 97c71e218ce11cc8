import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../context';
import type { Schedule } from '../scheduler/scheduler';
import type { MailLink } from './link-mail';
import type { NoticeQueues } from './queues';
import { relayEvents, type Subscriber } from './relay';

const RELAY_EVERY_MS = 500;

interface Notices {
  /** What the scheduler must run for them. */
  schedules: Schedule[];
  mailLink?: MailLink;
  queues?: NoticeQueues;
}

/** Mail, webhooks and callbacks, for those who have set them up: nobody else loads their libraries. */
export async function useNotices(app: FastifyInstance, server: ServerContext): Promise<Notices> {
  const { mail, webhook, callbackOrigins, turnkey } = server.settings;
  if (!mail && !webhook && callbackOrigins.length === 0) return { schedules: [] };

  const { openQueues } = await import('./queues');
  const queues = await openQueues(server);
  app.addHook('onListen', () => queues.start());
  app.addHook('onClose', () => queues.stop());
  if (!mail && !webhook) return { schedules: [], queues };

  const subscribers: Subscriber[] = [];
  const schedules: Schedule[] = [
    {
      name: 'notices',
      everyMs: RELAY_EVERY_MS,
      hasWork: () => server.store.allSellers.events.isAnyAwaiting(),
      jobs: [(pass) => relayEvents(server, subscribers, pass)],
    },
  ];
  if (webhook) {
    const { useWebhooks } = await import('./webhooks');
    subscribers.push(await useWebhooks(server, queues, webhook));
  }
  if (!mail) return { schedules, queues };
  const { useMail } = await import('./mail');
  const { subscriber, mailLink, jobs } = await useMail(server, queues, mail);
  subscribers.push(subscriber);
  schedules.push({ name: 'alert mail', everyMs: turnkey.pollMs, jobs });
  return { schedules, mailLink, queues };
}
