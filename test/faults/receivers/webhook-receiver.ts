import { createHmac, randomBytes } from 'node:crypto';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import { text } from 'node:stream/consumers';
import type { WebhookPayload } from '@einvoice/core/api/webhook';
import { listenOnLoopback } from '../../../dev/loopback';
import type { Inbox } from './inbox';
import { webhookWording } from './wording';

/** A shop's site. It takes no webhook with a wrong signature. */
export async function startWebhookReceiver(inbox: Inbox, onSale: () => void) {
  const secret = randomBytes(32);

  // The standardwebhooks library would refuse the run's dates.
  function isSigned({ headers }: IncomingMessage, body: string) {
    const signed = `${headers['webhook-id']}.${headers['webhook-timestamp']}.${body}`;
    const signature = createHmac('sha256', secret).update(signed).digest('base64');
    return headers['webhook-signature'] === `v1,${signature}`;
  }

  function answer(request: IncomingMessage, body: string, response: ServerResponse) {
    if (!isSigned(request, body)) return response.writeHead(401).end();
    const mood = inbox.meet();
    if (mood === 'silent') return;
    if (mood === 'down') return request.socket.resetAndDestroy();
    if (mood === 'busy') return response.writeHead(503).end();
    const { type, data } = JSON.parse(body) as WebhookPayload;
    const isNew = inbox.take(`${request.headers['webhook-id']}`, webhookWording(type, data));
    if (isNew && type === 'invoice.issued' && !data.from) onSale();
    return mood === 'hanging up' ? request.socket.destroy() : response.writeHead(204).end();
  }

  const server = createServer((request, response) =>
    text(request).then(
      (body) => answer(request, body, response),
      // Its sender was killed.
      () => {},
    ),
  );
  return {
    WEBHOOK_URL: `http://127.0.0.1:${await listenOnLoopback(server)}/hook`,
    WEBHOOK_SECRET: `whsec_${secret.toString('base64')}`,
  };
}
