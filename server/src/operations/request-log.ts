import type { FastifyInstance } from 'fastify';

// As nginx writes it: the caller left before the reply was complete.
const CALLER_LEFT = 499;

export interface Visit {
  method: string;
  /** The route's pattern. The address itself may hold whatever a caller typed. */
  route: string;
  status: number;
  ms: number;
}

/** Logs one line for each request, and tells `onVisit` of it. */
export function useRequestLog(app: FastifyInstance, onVisit: (visit: Visit) => void): void {
  app.addHook('onRequest', (request, reply, done) => {
    const startedAt = performance.now();
    const { ip } = request;
    reply.raw.once('close', () => {
      const visit = {
        method: request.method,
        route: request.routeOptions.url ?? 'unknown',
        status: reply.raw.writableEnded ? reply.statusCode : CALLER_LEFT,
        ms: Math.round((performance.now() - startedAt) * 10) / 10,
      };
      const who = { caller: request.caller?.name, seller: request.sellerContext?.seller.taxId };
      request.log.info({ ...visit, ip, ...who }, 'Request');
      onVisit(visit);
    });
    done();
  });
}
