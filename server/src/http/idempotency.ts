import { Refusal } from '@einvoice/core/refusal';
import type { FastifyRequest } from 'fastify';
import { fingerprint } from '../idempotency/fingerprint';
import type { Idempotency } from '../idempotency/once';

export function idempotencyKeyOf({
  headers,
  caller,
}: FastifyRequest): Pick<Idempotency, 'caller' | 'key'> {
  const key = headers['idempotency-key'];
  if (typeof key === 'string' && /^[ -~]{1,255}$/.test(key)) return { caller: caller.name, key };
  throw new Refusal(
    'idempotency_key_required',
    'Send an Idempotency-Key header of 1 to 255 printable ASCII characters.',
  );
}

/** What `tidiedBody` is for a given request must never change: see `fingerprint`. */
export const idempotencyOf = (request: FastifyRequest, tidiedBody: unknown): Idempotency => ({
  ...idempotencyKeyOf(request),
  fingerprint: fingerprint(request.routeOptions.url ?? '', request.params, tidiedBody),
});

/** For the calls where a key is honoured but not required. */
export const optionalIdempotencyOf = (
  request: FastifyRequest,
  body: unknown,
): Idempotency | null =>
  request.headers['idempotency-key'] === undefined ? null : idempotencyOf(request, body);
