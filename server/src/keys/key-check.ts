import { roleAllows } from '@einvoice/core/api/key';
import { Refusal } from '@einvoice/core/refusal';
import { MINUTE } from '@einvoice/core/time';
import rateLimit from '@fastify/rate-limit';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { LRUCache } from 'lru-cache';
import { forSellerWithId, type Context, type ServerContext } from '../context';
import { shareCommits } from '../db/shared-commits';
import type { Caller } from '../http/access';
import { hashSecret } from './keys';

// A revoked key stops within this time on every server.
const TRUSTED_MS = 1000;
const WRONG_KEYS_PER_MINUTE = 30;
const MAX_KEYS = 1000;

export type KeyCheck = (request: FastifyRequest, reply: FastifyReply) => Promise<void>;

interface Admission {
  caller: Caller;
  /** That of the key's seller. */
  context: Context;
}

function createLookUp(server: ServerContext): (key: string) => Promise<Admission | undefined> {
  const { store, clock } = server;
  const admitted = new LRUCache<string, Admission>({ max: MAX_KEYS, ttl: TRUSTED_MS });
  // Look-ups share one query, so a flood of wrong keys takes one connection and delays nobody.
  const findAndTouch = shareCommits<string, Admission | undefined>(async (hashes) => {
    const keys = await store.transaction((trx) => trx.allSellers.apiKeys.use(hashes, clock()));
    const found = new Map<string, Admission>();
    for (const { secretHash, name, role, sellerId } of keys) {
      found.set(secretHash, {
        caller: { name, role },
        context: await forSellerWithId(server, sellerId),
      });
    }
    for (const [secretHash, admission] of found) admitted.set(secretHash, admission);
    return (secretHash) => found.get(secretHash);
  }, MAX_KEYS);

  return async (key) => {
    const secretHash = hashSecret(key);
    return admitted.get(secretHash) ?? findAndTouch(secretHash);
  };
}

/** An `onRequest` hook that admits only a key whose role allows the route. */
export async function createKeyCheck(
  app: FastifyInstance,
  server: ServerContext,
): Promise<KeyCheck> {
  await app.register(rateLimit, { global: false });
  // Only wrong keys count, so a right one gets in even from an address that is over the limit.
  const countWrongKey = app.createRateLimit({ max: WRONG_KEYS_PER_MINUTE, timeWindow: MINUTE });
  const lookUp = createLookUp(server);
  app.decorateRequest('caller');
  app.decorateRequest('sellerContext');

  async function refusalOf(request: FastifyRequest, reply: FastifyReply): Promise<Refusal> {
    const limit = request.headers.authorization && (await countWrongKey(request));
    if (!limit || limit.isAllowed || !limit.isExceeded) {
      return new Refusal('unauthorized', 'Send a valid key as Authorization: Bearer KEY.');
    }
    reply.header('retry-after', limit.ttlInSeconds);
    return new Refusal('rate_limited', 'Too many wrong keys have come from this address.');
  }

  return async (request, reply) => {
    const [, key] = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '') ?? [];
    const admission = key && (await lookUp(key));
    if (!admission) throw await refusalOf(request, reply);
    request.caller = admission.caller;
    request.sellerContext = admission.context;
    const { role = 'admin' } = request.routeOptions.config;
    if (!roleAllows(admission.caller.role, role)) {
      throw new Refusal('forbidden', `This needs the role ${role}.`);
    }
  };
}
