import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../context';
import type { Schedule } from '../scheduler/scheduler';
import { relayEvents, type Subscriber } from './relay';

const RELAY_EVERY_MS = 500;

/**
 * Mail and webhooks, for those who have set them up: nobody else loads their libraries.
 * Gives what the scheduler must run for them.
 */
export async function useNotices(app: FastifyInstance, server: ServerContext): Promise<Schedule[]> {
  const { mail, webhook, turnkey } = server.settings;
  if (!mail && !webhook) return [];

  const { openQueues } = await import('./queues');
  const queues = await openQueues(server);
  app.addHook('onListen', () => queues.start());
  app.addHook('onClose', () => queues.stop());

  const subscribers: Subscriber[] = [];
  const schedules: Schedule[] = [
    {
      name: 'notices',
      everyMs: RELAY_EVERY_MS,
      jobs: [(pass) => relayEvents(server, subscribers, pass)],
    },
  ];
  if (webhook) {
    const { useWebhooks } = await import('./webhooks');
    subscribers.push(await useWebhooks(server, queues, webhook));
  }
  if (mail) {
    const { useMail } = await import('./mail');
    const { subscriber, jobs } = await useMail(server, queues, mail);
    subscribers.push(subscriber);
    schedules.push({ name: 'alert mail', everyMs: turnkey.pollMs, jobs });
  }
  return schedules;
}
