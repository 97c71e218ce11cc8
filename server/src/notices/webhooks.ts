import type { StatusEvent } from '@einvoice/core/api/event';
import type { WebhookPayload } from '@einvoice/core/api/webhook';
import { toEvent } from '@einvoice/core/invoices/history';
import { Webhook } from 'standardwebhooks';
import type { ServerContext } from '../context';
import { postTo } from '../http/outbound';
import type { WebhookSettings } from '../settings';
import type { Identify } from '../store/invoices/invoices';
import { Undelivered, type NoticeQueues, type Try } from './queues';
import type { Subscriber } from './relay';

const PATIENCE_MS = 10_000;

function payloadOf(event: StatusEvent, identify: Identify): WebhookPayload {
  const { number, orderId, sellerTaxId, isOutside } = identify(event.invoiceId);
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
    headers,
    body,
  });
  response.body.resume();
  if (!response.ok) throw new Undelivered(`WEBHOOK_URL answered ${response.status}`);
}

/** Posts every step in an invoice's history, signed as standardwebhooks.com describes. */
export async function useWebhooks(
  { store, clock }: ServerContext,
  queues: NoticeQueues,
  { url, secret }: WebhookSettings,
): Promise<Subscriber> {
  const signer = new Webhook(secret);

  async function deliver(event: StatusEvent, { id }: Try, identify: Identify): Promise<void> {
    const body = JSON.stringify(payloadOf(event, identify));
    const now = clock();
    const headers = {
      'webhook-id': id,
      'webhook-timestamp': String(Math.floor(now.getTime() / 1000)),
      'webhook-signature': signer.sign(id, now, body),
    };
    await call(url, headers, body);
  }

  const enqueue = await queues.open<StatusEvent, Identify>({
    name: 'webhooks',
    atOnce: 16,
    batchSize: 256,
    lookUp: (events) => store.allSellers.invoices.identifyEither(events),
    deliver,
    // A whole list of winners comes at once.
    givesWay: ({ subject }) => subject === 'prize',
  });
  return (trx, events) => enqueue(trx, events.map(toEvent));
}
