import { roleAllows } from '@einvoice/core/api/key';
import { Refusal } from '@einvoice/core/refusal';
import { MINUTE } from '@einvoice/core/time';
import rateLimit from '@fastify/rate-limit';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { LRUCache } from 'lru-cache';
import type { Context } from '../context';
import { shareCommits } from '../db/shared-commits';
import { transact } from '../db/transact';
import type { Caller } from '../http/access';
import { hashSecret, liveKeys, takeUpNextSecrets } from './keys';

// A revoked key stops within this time on every server.
const TRUSTED_MS = 1000;
const WRONG_KEYS_PER_MINUTE = 30;
const MAX_KEYS = 1000;

export type KeyCheck = (request: FastifyRequest, reply: FastifyReply) => Promise<void>;

function createLookUp({ db, clock }: Context): (key: string) => Promise<Caller | undefined> {
  // Look-ups share one query, so a flood of wrong keys takes one connection and delays nobody.
  const findAndTouch = shareCommits<string, Caller | undefined>(async (hashes) => {
    const [, found]: [unknown, (Caller & { secretHash: string })[]] = await transact(db, (trx) =>
      Promise.all([
        takeUpNextSecrets(trx, hashes),
        liveKeys(trx)
          .whereIn('secretHash', hashes)
          .update({ lastUsedAt: clock() }, ['name', 'role', 'secretHash']),
      ]),
    );
    return async (asked) => found.find(({ secretHash }) => secretHash === asked);
  }, MAX_KEYS);
  const callers = new LRUCache<string, Caller>({ max: MAX_KEYS, ttl: TRUSTED_MS });

  return async (key) => {
    const secretHash = hashSecret(key);
    const known = callers.get(secretHash);
    if (known) return known;
    const caller = await findAndTouch(secretHash);
    callers.set(secretHash, caller);
    return caller;
  };
}

/** An `onRequest` hook that admits only a key whose role allows the route. */
export async function createKeyCheck(app: FastifyInstance, context: Context): Promise<KeyCheck> {
  await app.register(rateLimit, { global: false });
  // Only wrong keys count, so a right one gets in even from an address that is over the limit.
  const countWrongKey = app.createRateLimit({ max: WRONG_KEYS_PER_MINUTE, timeWindow: MINUTE });
  const lookUp = createLookUp(context);
  app.decorateRequest('caller');

  async function turnAway(request: FastifyRequest, reply: FastifyReply): Promise<Refusal> {
    const limit = request.headers.authorization && (await countWrongKey(request));
    if (!limit || limit.isAllowed || !limit.isExceeded) {
      return new Refusal('unauthorized', 'Send a valid key as Authorization: Bearer KEY.');
    }
    reply.header('retry-after', limit.ttlInSeconds);
    return new Refusal('rate_limited', 'Too many wrong keys have come from this address.');
  }

  return async (request, reply) => {
    const [, key] = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '') ?? [];
    const caller = key && (await lookUp(key));
    if (!caller) throw await turnAway(request, reply);
    request.caller = caller;
    const { role = 'admin' } = request.routeOptions.config;
    if (!roleAllows(caller.role, role)) {
      throw new Refusal('forbidden', `This needs the role ${role}.`);
    }
  };
}
