import type { FastifyInstance, FastifyRequest } from 'fastify';
import { busy } from './problems';
import { MAX_BODY_BYTES } from './validation';

const BUDGET_BYTES = 3 * MAX_BODY_BYTES;
const MAX_REQUESTS = 1000;
// A chunked body does not say how long it is.
const CHUNKED_BYTES = MAX_BODY_BYTES / 20;

function costOf({ headers }: FastifyRequest): number {
  const bytes = headers['transfer-encoding']
    ? CHUNKED_BYTES
    : Number(headers['content-length'] ?? 0);
  return Math.max(Math.min(bytes, MAX_BODY_BYTES), Math.floor(BUDGET_BYTES / MAX_REQUESTS));
}

/** Bounds memory: past what can be in hand at once, a request gets 503 before its body is read. */
export function useLoadLimit(app: FastifyInstance): void {
  let inHand = 0;
  app.addHook('onRequest', (request, reply, done) => {
    const cost = costOf(request);
    if (inHand + cost > BUDGET_BYTES || reply.raw.closed) return done(busy());
    inHand += cost;
    reply.raw.once('close', () => (inHand -= cost));
    done();
  });
}
