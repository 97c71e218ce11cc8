import { roleAllows } from '@einvoice/core/api/key';
import { Refusal } from '@einvoice/core/refusal';
import type { FastifyInstance } from 'fastify';
import { LRUCache } from 'lru-cache';
import type { Context } from '../context';
import type { Caller } from '../http/access';
import { hashSecret } from './keys';

// A revoked key stops within this time on every server.
const TRUSTED_MS = 2000;

/** Lets a request into this scope only with a key whose role allows the route. */
export function requireKey(api: FastifyInstance, { db }: Context): void {
  const callers = new LRUCache<string, Caller>({
    max: 10_000,
    ttl: TRUSTED_MS,
    fetchMethod: async (secretHash) =>
      db('apiKeys').where({ secretHash, revokedAt: null }).first('name', 'role'),
  });

  api.decorateRequest('caller');
  api.addHook('onRequest', async (request) => {
    const [, key] = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '') ?? [];
    const caller = key && (await callers.fetch(hashSecret(key)));
    if (!caller)
      throw new Refusal('unauthorized', 'Send a valid key as Authorization: Bearer KEY.');
    const { role = 'admin' } = request.routeOptions.config;
    if (!roleAllows(caller.role, role))
      throw new Refusal('forbidden', `This needs the role ${role}.`);
    request.caller = caller;
  });
}
