import type { StatusEvent } from '@einvoice/core/api/event';
import type { WebhookPayload } from '@einvoice/core/api/webhook';
import pLimit from 'p-limit';
import { Webhook } from 'standardwebhooks';
import type { ServerContext } from '../context';
import { toEvent } from '../events/history';
import { postTo } from '../http/outbound';
import type { WebhookSettings } from '../settings';
import type { SharedStore } from '../store/store';
import { Undelivered, type NoticeQueues, type Try } from './queues';
import type { Subscriber } from './relay';

const PATIENCE_MS = 10_000;

async function payloadOf(store: SharedStore, event: StatusEvent): Promise<WebhookPayload> {
  const { number, orderId, sellerTaxId, isOutside } =
    await store.allSellers.invoices.identifyEither(event.invoiceId);
  return {
    type: `${event.subject}.${event.to}`,
    timestamp: event.at,
    data: {
      ...event,
      sellerTaxId,
      invoiceNumber: number,
      orderId,
      isOutsideInvoice: isOutside || undefined,
    },
  };
}

async function call(url: string, headers: Record<string, string>, body: string): Promise<void> {
  const response = await postTo(url, {
    name: 'WEBHOOK_URL',
    patienceMs: PATIENCE_MS,
    headers: { 'content-type': 'application/json', ...headers },
    body,
  });
  await response.body?.cancel();
  if (!response.ok) throw new Undelivered(`WEBHOOK_URL answered ${response.status}`);
}

/** Posts every step in an invoice's history, signed as standardwebhooks.com describes. */
export async function useWebhooks(
  { store, clock }: ServerContext,
  queues: NoticeQueues,
  { url, secret }: WebhookSettings,
): Promise<Subscriber> {
  const signer = new Webhook(secret);
  // So that a backlog takes only one of the connections that sales need.
  const oneAtATime = pLimit(1);

  async function deliver(event: StatusEvent, { id }: Try): Promise<void> {
    const body = JSON.stringify(await oneAtATime(payloadOf, store, event));
    const now = clock();
    const headers = {
      'webhook-id': id,
      'webhook-timestamp': String(Math.floor(now.getTime() / 1000)),
      'webhook-signature': signer.sign(id, now, body),
    };
    await call(url, headers, body);
  }

  // A whole list of winners comes at once.
  const givesWay = ({ subject }: StatusEvent): boolean => subject === 'prize';
  const enqueue = await queues.open({ name: 'webhooks', atOnce: 16, deliver, givesWay });
  return (trx, events) => enqueue(trx, events.map(toEvent));
}
