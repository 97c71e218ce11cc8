import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../context';
import { shareCommits } from '../db/shared-commits';
import type { KeyCheck } from '../keys/key-check';
import { useSecurityHeaders } from './headers';
import { createMetrics } from './metrics';
import { useRequestLog } from './request-log';

/** Closing drops only the connections that are idle by then, and would wait for the others to time out. */
function hangUpWhenClosing(app: FastifyInstance): void {
  let closing = false;
  app.addHook('preClose', async () => {
    closing = true;
  });
  app.addHook('onResponse', (_request, _reply, done) => {
    if (closing) app.server.closeIdleConnections();
    done();
  });
}

export function useOperations(
  app: FastifyInstance,
  { store }: ServerContext,
  requireKey: KeyCheck,
): void {
  const { read, count } = createMetrics();
  useRequestLog(app, count);
  useSecurityHeaders(app);
  hangUpWhenClosing(app);

  // Anybody may ask, so those who ask together share one query.
  const isReady = shareCommits<null, boolean>(async () => {
    const [{ status }] = await Promise.allSettled([store.ping()]);
    return () => status === 'fulfilled';
  }, Infinity);

  app.get('/healthz', { logLevel: 'warn' }, async (_request, reply) => {
    const ready = await isReady(null);
    reply.status(ready ? 200 : 503).header('cache-control', 'no-store');
    return { ready };
  });

  app.get('/metrics', {
    config: { role: 'readonly' },
    onRequest: requireKey,
    handler: async (request, reply) => {
      const registry = await read(request.sellerContext, request.caller);
      const text = await registry.metrics();
      return reply.type(registry.contentType).header('cache-control', 'no-store').send(text);
    },
  });
}
