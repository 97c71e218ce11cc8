import { API_PREFIX } from '@einvoice/core/api/endpoints';
import { SELLER_HEADER } from '@einvoice/core/api/seller';
import type { Credentials } from '@einvoice/core/connection';
import { Refusal } from '@einvoice/core/refusal';
import { isKeyRefusal, NoAnswer } from './errors';
import { exchange, type HttpRequest } from './exchange';
import { errorOf } from './replies';

const RETRY_PAUSES_MS = [300, 1_000];

/** How the last call went. */
export type Contact = 'answered' | 'key_refused' | 'silent';

export interface Call {
  method: HttpRequest['method'];
  path: string;
  query?: object;
  content?: { type: string; body: string | Uint8Array };
  idempotencyKey?: string;
  /** A key for all sellers names one by its tax ID. */
  seller?: string;
  responseType?: HttpRequest['responseType'];
}

function queryString(query: object = {}): string {
  const pairs = Object.entries(query)
    .filter(([, value]) => value != null && value !== '')
    .map(([name, value]) => `${name}=${encodeURIComponent(String(value))}`);
  return pairs.length > 0 ? `?${pairs.join('&')}` : '';
}

function requestFor({ serverUrl, apiKey }: Credentials, call: Call): HttpRequest {
  return {
    method: call.method,
    url: `${serverUrl}${API_PREFIX}${call.path}${queryString(call.query)}`,
    headers: {
      Authorization: `Bearer ${apiKey}`,
      ...(call.content && { 'Content-Type': call.content.type }),
      ...(call.idempotencyKey && { 'Idempotency-Key': call.idempotencyKey }),
      ...(call.seller && { [SELLER_HEADER]: call.seller }),
    },
    body: call.content?.body,
    responseType: call.responseType ?? 'text',
  };
}

async function ask(request: HttpRequest): Promise<XMLHttpRequest> {
  const reply = await exchange(request);
  if (reply.status >= 300) throw errorOf(reply);
  return reply;
}

async function askWithRetries(request: HttpRequest): Promise<XMLHttpRequest> {
  for (const pause of RETRY_PAUSES_MS) {
    try {
      return await ask(request);
    } catch (error) {
      if (error instanceof Refusal) throw error;
      await new Promise<void>((resolve) => setTimeout(resolve, pause));
    }
  }
  return ask(request);
}

/** A session sends nothing more once its key is refused, or its polls would count as guesses. */
const refusals = new WeakMap<Credentials, Refusal>();

/** Resolves with a successful reply. Only a call with an idempotency key is safe to repeat. */
export async function callServer(
  credentials: Credentials,
  call: Call,
  onContact?: (contact: Contact) => void,
): Promise<XMLHttpRequest> {
  const refusal = refusals.get(credentials);
  if (refusal) throw refusal;
  const send = call.idempotencyKey ? askWithRetries : ask;
  const reply = await send(requestFor(credentials, call)).catch((error: unknown) => {
    if (!(error instanceof Refusal)) {
      onContact?.('silent');
      throw call.method === 'GET' ? error : new NoAnswer('unknown_outcome');
    }
    if (isKeyRefusal(error)) refusals.set(credentials, error);
    onContact?.(isKeyRefusal(error) ? 'key_refused' : 'answered');
    throw error;
  });
  onContact?.('answered');
  return reply;
}
