import { randomBytes } from 'node:crypto';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import type { WebhookPayload } from '@einvoice/core/api/webhook';
import { Webhook } from 'standardwebhooks';
import { onTestFinished } from 'vitest';
import { listenOnLoopback } from '../../dev/loopback';
import { startMailSink } from '../../dev/mail-sink';

export async function openMailSink() {
  const sink = await startMailSink();
  onTestFinished(() => sink.close());
  return sink;
}

export const newWebhookSecret = () => `whsec_${randomBytes(32).toString('base64')}`;

/** Takes webhooks. One that the standardwebhooks library does not verify fails the run. */
export async function openWebhookReceiver() {
  const secret = newWebhookSecret();
  const server = createServer(async (request, response) => {
    const headers = request.headers as Record<string, string>;
    const payload = new Webhook(secret).verify(await text(request), headers) as WebhookPayload;
    const { answer } = receiver;
    receiver.calls.push({ ...payload, id: headers['webhook-id'], answer, receivedAt: Date.now() });
    if (answer !== 'silence') response.writeHead(answer, { location: '/elsewhere' }).end();
  });

  const port = await listenOnLoopback(server);
  const receiver = {
    env: { WEBHOOK_URL: `http://127.0.0.1:${port}/hook`, WEBHOOK_SECRET: secret },
    answer: 204 as number | 'silence',
    calls: [] as (WebhookPayload & { id?: string; answer: unknown; receivedAt: number })[],
    close: () => server.close().closeAllConnections(),
  };
  onTestFinished(receiver.close);
  return receiver;
}
