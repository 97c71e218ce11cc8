import { roleAllows } from '@einvoice/core/api/key';
import { Refusal } from '@einvoice/core/refusal';
import { MINUTE } from '@einvoice/core/time';
import rateLimit from '@fastify/rate-limit';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { ServerContext } from '../context';
import { hashSecret } from './keys';
import { createLookUp } from './look-up';
import { chooseSeller } from './seller-choice';

const WRONG_KEYS_PER_MINUTE = 30;

export type KeyCheck = (request: FastifyRequest, reply: FastifyReply) => Promise<void>;

interface KeyChecks {
  /** An `onRequest` hook that admits only a key whose role allows the route. */
  requireKey: KeyCheck;
  /** Refuses an address that has sent too many. */
  countWrongKey: KeyCheck;
}

export async function createKeyChecks(
  app: FastifyInstance,
  server: ServerContext,
): Promise<KeyChecks> {
  await app.register(rateLimit, { global: false });
  // Only wrong keys count, so a right one gets in even from an address that is over the limit.
  const count = app.createRateLimit({ max: WRONG_KEYS_PER_MINUTE, timeWindow: MINUTE });
  const lookUp = createLookUp(server, 'secretHash', (keys, hashes) =>
    keys.use(hashes, server.clock()),
  );
  app.decorateRequest('caller');
  app.decorateRequest('sellerContext');

  const countWrongKey: KeyCheck = async (request, reply) => {
    const limit = await count(request);
    if (limit.isAllowed || !limit.isExceeded) return;
    reply.header('retry-after', limit.ttlInSeconds);
    throw new Refusal('rate_limited', 'Too many wrong keys have come from this address.');
  };

  const requireKey: KeyCheck = async (request, reply) => {
    const { authorization } = request.headers;
    const [, key] = /^Bearer +(\S+)$/i.exec(authorization ?? '') ?? [];
    const admission = key && (await lookUp(hashSecret(key)));
    if (!admission) {
      if (authorization) await countWrongKey(request, reply);
      throw new Refusal('unauthorized', 'Send a valid key as Authorization: Bearer KEY.');
    }
    request.caller = admission.caller;
    request.sellerContext = await chooseSeller(request, admission);
    const { role = 'admin' } = request.routeOptions.config;
    if (!roleAllows(admission.caller.role, role)) {
      throw new Refusal('forbidden', `This needs the role ${role}.`);
    }
  };

  return { requireKey, countWrongKey };
}
