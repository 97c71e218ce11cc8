import { Readable } from 'node:stream';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { busy } from './problems';
import { MAX_BODY_BYTES } from './validation';

// A sale in hand takes many times its body's size, so the largest go one at a time.
const BUDGET_BYTES = 1.5 * MAX_BODY_BYTES;
const MAX_REQUESTS = 1000;
const LEAST_BYTES = Math.floor(BUDGET_BYTES / MAX_REQUESTS);

/** One request's part of the budget. */
interface Share {
  bytes: number;
  /** What its handler returned. The work goes on, and holds its memory, if the caller hangs up. */
  work?: unknown;
}

declare module 'fastify' {
  interface FastifyRequest {
    share: Share;
  }
  interface FastifyContextConfig {
    /** Its body takes no memory, and so none of the budget. */
    streamed?: boolean;
  }
}

function declaredBytes({ headers, routeOptions }: FastifyRequest): number {
  const bytes = Number(headers['content-length'] ?? 0);
  // A body past the limit is never read.
  return bytes > MAX_BODY_BYTES || routeOptions.config.streamed ? 0 : bytes;
}

/** Bounds memory: past what can be in hand at once, a request gets 503 before its body is read. */
export function useLoadLimit(app: FastifyInstance): void {
  let inHand = 0;
  app.decorateRequest('share');

  /** False if there is no room. */
  function grow(share: Share, bytes: number): boolean {
    const more = Math.max(bytes, LEAST_BYTES) - share.bytes;
    if (inHand + more > BUDGET_BYTES) return false;
    inHand += more;
    share.bytes += more;
    return true;
  }

  app.addHook('onRequest', (request, reply, done) => {
    if (reply.raw.closed) return done(busy());
    const share: Share = { bytes: 0 };
    request.share = share;
    const release = (): void => {
      inHand -= share.bytes;
    };
    reply.raw.once('close', () => void Promise.resolve(share.work).then(release, release));
    done(grow(share, declaredBytes(request)) ? undefined : busy());
  });

  // A chunked body does not say how long it is, so it is counted as it is read.
  app.addHook('preParsing', (request, reply, body, done) => {
    const { headers, share } = request;
    if (!headers['transfer-encoding'] || request.routeOptions.config.streamed)
      return done(null, body);
    async function* counted(): AsyncGenerator<Buffer> {
      let received = 0;
      for await (const chunk of body.iterator({
        destroyOnReturn: false,
      }) as AsyncIterable<Buffer>) {
        received += chunk.length;
        if (reply.raw.closed || !grow(share, received)) throw busy();
        yield chunk;
      }
    }
    // Fastify stops listening for errors once a body is too large.
    const stream = Readable.from(counted()).on('error', () => {});
    done(null, stream);
  });

  app.addHook('onRoute', (route) => {
    const { handler } = route;
    route.handler = function (request, reply) {
      request.share.work = handler.call(this, request, reply);
      return request.share.work;
    };
  });
}
