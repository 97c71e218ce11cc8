import { Agent, request, type IncomingMessage, type RequestOptions } from 'node:http';
import { text } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';
import { MAX_PAGE_SIZE } from '@einvoice/core/api/page';
import type { Party } from '../journal';
import { Tally } from '../tally';
import { PATIENCE_MS } from '../waiting';
import type { Fleet } from './fleet';
import type { Sellers } from './sellers';

const RETRY_MS = 50;
/** Refusals that end when somebody adds a track or sets the clock right. */
const PASSING = ['no_numbers_available', 'clock_behind'];

interface Call {
  path: string;
  /** With it, the call is a POST. */
  body?: string | Buffer;
  /** Of the body, unless it is JSON. */
  type?: string;
  method?: 'DELETE';
  idempotencyKey?: string;
  /** Uses this seller's own key. Otherwise it asks about the head office, with the key for all. */
  seller?: Party;
  /** Keeps to this server. Otherwise each try goes to the next. */
  server?: number;
}

/** Tries until there is a definite answer. */
export async function persist<Answer>(what: string, tryOnce: () => Promise<Answer | null | false>) {
  const deadline = performance.now() + PATIENCE_MS;
  while (performance.now() < deadline) {
    const answer = await tryOnce();
    if (answer) return answer;
    await sleep(RETRY_MS);
  }
  throw new Error(`No definite answer to ${what} in ${PATIENCE_MS / 1000} s.`);
}

/** Calls the API as a careful till does: the same request, until it has a definite answer. */
export function createClient(fleet: Fleet, { sellers, keyForAll }: Sellers) {
  const agent = new Agent({ keepAlive: true });
  const keys = new Map(sellers.map(({ taxId, key }) => [taxId, key]));
  const replies = new Tally();
  let turn = 0;

  async function exchange(url: string, options: RequestOptions, body: Call['body']) {
    const reply = await new Promise<IncomingMessage>((resolve, reject) => {
      const sent = request(url, { ...options, agent, timeout: PATIENCE_MS }, resolve);
      sent.on('error', reject).on('timeout', sent.destroy).end(body);
    });
    const json = (await text(reply)) || '{}';
    return { status: reply.statusCode, headers: reply.headers, body: JSON.parse(json) };
  }

  /** Null if no whole answer came. */
  async function send(path: string, options: RequestOptions, body: Call['body'], server?: number) {
    const listening = fleet.listening();
    const url = fleet.urlOf(server ?? listening[turn++ % listening.length] ?? 0);
    if (!url) return null;
    const reply = await exchange(`${url}/${path}`, options, body).catch(() => null);
    if (!reply) replies.add('no answer');
    return reply;
  }

  async function attempt(call: Call) {
    const { path, body, seller, idempotencyKey = '', type = 'application/json' } = call;
    const headers = {
      authorization: `Bearer ${seller ? keys.get(seller.taxId) : keyForAll}`,
      'idempotency-key': idempotencyKey,
      ...(body && { 'content-type': type }),
      ...(!seller && { 'x-seller': sellers[0].taxId }),
    };
    const method = call.method ?? (body ? 'POST' : 'GET');
    const reply = await send(`v1/${path}`, { method, headers }, body, call.server);
    if (reply) replies.add(`${reply.status} ${reply.body.code ?? method}`);
    return reply;
  }

  const insist = (call: Call) =>
    persist(call.path, async () => {
      const reply = await attempt(call);
      return reply && reply.status < 500 && !PASSING.includes(reply.body.code) && reply;
    });

  const get = async (path: string, seller?: Party) => (await insist({ path, seller })).body;

  /** The items of all a list's pages. */
  async function* each<Item>(path: string, seller: Party, filter = ''): AsyncIterable<Item> {
    for (let after = ''; ;) {
      const page = await get(`${path}?${filter}&limit=${MAX_PAGE_SIZE}${after}`, seller);
      yield* page.items;
      if (!page.nextCursor) return;
      after = `&cursor=${page.nextCursor}`;
    }
  }

  async function countInFlight() {
    let count = 0;
    for (const seller of sellers) {
      const { pending, taken, others } = await get('transmission/summary', seller);
      count += pending + taken + others.pending + others.taken;
    }
    return count;
  }

  return {
    ...{ replies, send, attempt, insist, get, each, countInFlight },
    [Symbol.dispose]: () => agent.destroy(),
  };
}
