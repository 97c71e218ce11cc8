import { Agent, request, type IncomingMessage, type RequestOptions } from 'node:http';
import { json } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';
import { Tally } from '../tally';
import { PATIENCE_MS } from '../waiting';
import type { Fleet } from './fleet';

const RETRY_MS = 50;
/** Refusals that end when somebody adds a track or sets the clock right. */
const PASSING = ['no_numbers_available', 'clock_behind'];

interface Call {
  path: string;
  /** JSON. With it, the call is a POST. */
  body?: string | Buffer;
  idempotencyKey?: string;
  /** Keeps to this server. Otherwise each try goes to the next. */
  server?: number;
}

/** Calls the API as a careful till does: the same request, until it has a definite answer. */
export function createClient(fleet: Fleet, key: string) {
  const agent = new Agent({ keepAlive: true });
  const replies = new Tally();
  let turn = 0;

  async function exchange(url: string, options: RequestOptions, body: Call['body']) {
    const reply = await new Promise<IncomingMessage>((resolve, reject) => {
      const sent = request(url, { ...options, agent, timeout: PATIENCE_MS }, resolve);
      sent.on('error', reject).on('timeout', sent.destroy).end(body);
    });
    return { status: reply.statusCode, headers: reply.headers, body: Object(await json(reply)) };
  }

  /** Null if no whole answer came. */
  async function attempt({ path, body, idempotencyKey = '', server }: Call) {
    const listening = fleet.listening();
    const url = fleet.urlOf(server ?? listening[turn++ % listening.length] ?? 0);
    if (!url) return null;
    const headers = {
      authorization: `Bearer ${key}`,
      'content-type': 'application/json',
      'idempotency-key': idempotencyKey,
    };
    const method = body ? 'POST' : 'GET';
    const reply = await exchange(`${url}/v1/${path}`, { method, headers }, body).catch(() => null);
    replies.add(reply ? `${reply.status} ${reply.body.code ?? method}` : 'no answer');
    return reply;
  }

  async function insist(call: Call) {
    const deadline = performance.now() + PATIENCE_MS;
    while (performance.now() < deadline) {
      const reply = await attempt(call);
      if (reply && reply.status < 500 && !PASSING.includes(reply.body.code)) return reply;
      await sleep(RETRY_MS);
    }
    throw new Error(`No definite answer to ${call.path} in ${PATIENCE_MS / 1000} s.`);
  }

  const get = async (path: string) => (await insist({ path })).body;

  async function countInFlight() {
    const { pending, taken, others } = await get('transmission/summary');
    return pending + taken + others.pending + others.taken;
  }

  return { replies, attempt, insist, get, countInFlight, [Symbol.dispose]: () => agent.destroy() };
}
