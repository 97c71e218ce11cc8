import { request as httpRequest, type IncomingMessage } from 'node:http';
import { request as httpsRequest } from 'node:https';

interface Outbound {
  /** What errors call the address, which itself may hold a secret. */
  name: string;
  /** For the whole exchange, with the reading of the answer. */
  patienceMs: number;
  headers?: Record<string, string>;
  /** A form, or JSON. */
  body: URLSearchParams | string;
}

interface Answer {
  ok: boolean;
  status: number;
  /** To be read or drained, which frees the connection for the next call. */
  body: IncomingMessage;
}

const FORM = 'application/x-www-form-urlencoded;charset=UTF-8';

/**
 * Follows no redirect, since that could lead to an address that no setting allows.
 * It does without `fetch`, which takes several times the processor for each webhook.
 */
export function postTo(
  url: string,
  { name, patienceMs, headers, body }: Outbound,
): Promise<Answer> {
  const { promise, resolve, reject } = Promise.withResolvers<Answer>();
  const send = new URL(url).protocol === 'https:' ? httpsRequest : httpRequest;
  const request = send(url, {
    method: 'POST',
    headers: {
      'content-type': typeof body === 'string' ? 'application/json' : FORM,
      // Firewalls refuse a request that lacks these.
      accept: '*/*',
      'user-agent': 'node',
      ...headers,
    },
  });
  const patience = setTimeout(() => request.destroy(new Error('timed out')), patienceMs).unref();
  request
    .on('close', () => clearTimeout(patience))
    .on('error', ({ code, message }: NodeJS.ErrnoException) =>
      reject(new Error(`${name} does not answer: ${code ?? message}.`)),
    )
    .on('response', (response) => {
      const status = Number(response.statusCode);
      resolve({ ok: status >= 200 && status < 300, status, body: response });
    })
    .end(String(body));
  return promise;
}
