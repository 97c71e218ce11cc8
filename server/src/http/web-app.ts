import { join } from 'node:path';
import { notFound } from '@einvoice/core/refusal';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

/** Serves the built browser app, whose own router answers deep links. */
export async function serveWebApp(app: FastifyInstance, root: string): Promise<void> {
  await app.register(fastifyStatic, { root, preCompressed: true });
  // These names hold a hash of their content.
  await app.register(fastifyStatic, {
    root: join(root, 'assets'),
    prefix: '/assets/',
    preCompressed: true,
    decorateReply: false,
    immutable: true,
    maxAge: '1y',
  });
  app.setNotFoundHandler((request, reply) => {
    const isPage = request.method === 'GET' && /^[\w/-]*(\?|$)/.test(request.url);
    if (!isPage) throw notFound('route');
    return reply.sendFile('index.html');
  });
}
