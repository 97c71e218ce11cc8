import { createReadStream } from 'node:fs';
import type { IncomingHttpHeaders } from 'node:http';
import formBody from '@fastify/formbody';
import fastify from 'fastify';
import type { Playground } from '../playground';
import { ACTIONS, type Form } from './actions';
import { controlPage } from './page';

interface ByIndex {
  Params: { index: string };
}

/** The page shows the key and takes none, so no other site may read it or press its buttons. */
function fromAnotherSite(headers: IncomingHttpHeaders): boolean {
  const ownOrigin = `http://${headers.host}`;
  const { origin = ownOrigin, 'sec-fetch-site': site = 'none' } = headers;
  return origin !== ownOrigin || (site !== 'none' && site !== 'same-origin');
}

export async function mountControlPage(playground: Playground): Promise<void> {
  const app = fastify({ routerOptions: { ignoreTrailingSlash: true } });
  await app.register(formBody);
  app.addHook('onRequest', async ({ headers }, reply) => {
    reply.headers({ 'x-frame-options': 'DENY', 'cache-control': 'no-store' });
    if (fromAnotherSite(headers)) return reply.code(403).send('Open this page by its address.');
  });

  app.get('/dev', async (_request, reply) =>
    reply.type('text/html').send((await controlPage(playground)).markup),
  );
  app.get('/dev/style.css', (_request, reply) =>
    reply.type('text/css').send(createReadStream(new URL('style.css', import.meta.url))),
  );
  app.get<{ Params: { id: string } }>('/dev/messages/:id', async ({ params }) => {
    const url = `/v1/transmission/messages/${encodeURIComponent(params.id)}/xml`;
    return (await playground.shop.call('GET', url)).body;
  });
  app.get<ByIndex>('/dev/slips/:index', ({ params }, reply) => {
    const slip = playground.printer.slips[Number(params.index)];
    return slip ? reply.type('image/png').send(slip.png) : reply.callNotFound();
  });
  app.get<ByIndex>('/dev/mails/:index', ({ params }, reply) => {
    const mail = playground.mailSink.mails[Number(params.index)];
    reply.header('content-security-policy', "default-src 'none'; style-src 'unsafe-inline'");
    return mail ? reply.type('text/html; charset=utf-8').send(mail.html) : reply.callNotFound();
  });
  app.get<ByIndex>('/dev/mails/:index/text', ({ params }, reply) => {
    const mail = playground.mailSink.mails[Number(params.index)];
    return mail ? reply.send(mail.text) : reply.callNotFound();
  });
  app.get<ByIndex>('/dev/mails/:index/attachment', ({ params }, reply) => {
    const file = playground.mailSink.mails[Number(params.index)]?.attachments[0];
    return file ? reply.type('application/pdf').send(file.content) : reply.callNotFound();
  });
  for (const [name, act] of Object.entries(ACTIONS)) {
    app.post<{ Body: Form }>(`/dev/${name}`, async ({ body }, reply) => {
      await act(playground, body);
      return reply.redirect('/dev', 303);
    });
  }

  await app.ready();
  playground.door.mount(/^\/dev\b/, app.routing);
}
