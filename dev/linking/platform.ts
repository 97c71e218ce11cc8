import { html, Html } from '@einvoice/server/html/html';
import formBody from '@fastify/formbody';
import fastify, { type FastifyReply } from 'fastify';
import { ISSUER, Rejection } from './checks';
import { API_PATH, fromPlatform } from './from-platform';
import { fromShop, PAGE_PATH } from './from-shop';
import { homePage, page, type Fields } from './pages';
import type { PlatformState } from './state';

export interface LinkingPlatform extends PlatformState {
  /** Where a buyer starts, who starts on the platform. */
  url: string;
  /** The settings that point a server at it, with the carrier type that it has given the shop. */
  env: Record<string, string>;
  close(): Promise<void>;
}

const send = (reply: FastifyReply, answer: Html | Fields): FastifyReply =>
  answer instanceof Html ? reply.type('text/html').send(answer.markup) : reply.send(answer);

/** Stands in for the platform's side of linking a member carrier to a mobile barcode (歸戶). */
export async function startLinkingPlatform(shopUrl: string): Promise<LinkingPlatform> {
  const state: PlatformState = { shopUrl, links: new Map(), mood: 'answering' };
  const app = fastify({ forceCloseConnections: true });
  await app.register(formBody);
  app.addHook('onRequest', (_request, _reply, done) => {
    if (state.mood !== 'silent') done();
  });
  app.setErrorHandler((error, _request, reply) => {
    if (!(error instanceof Rejection)) throw error;
    return send(reply.status(400), page('Refused', html`<p>${error.message}</p>`));
  });

  app.get('/', (_request, reply) => send(reply, homePage(state.links)));
  for (const [path, step] of Object.entries({ ...fromShop(state), ...fromPlatform(state) })) {
    app.post<{ Body?: Fields }>(path, async ({ body, headers }, reply) => {
      const type = path.endsWith('JsonPost') ? 'json' : 'x-www-form-urlencoded';
      if (!headers['content-type']?.includes(type)) throw new Rejection(`The body is not ${type}.`);
      return send(reply, await step(body ?? {}));
    });
  }

  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  const env = {
    MEMBER_CARRIER_TYPE: ISSUER.carrierType,
    LINKING_PAGE_URL: url + PAGE_PATH,
    LINKING_API_URL: url + API_PATH,
    LINKING_API_KEY: ISSUER.apiKey,
  };
  return Object.assign(state, { url, env, close: () => app.close() });
}
