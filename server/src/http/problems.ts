import { STATUS_CODES } from 'node:http';
import { PROBLEM_STATUS, type Problem, type ProblemCode } from '@einvoice/core/api/problem';
import { Refusal } from '@einvoice/core/refusal';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { isOutage } from '../db/errors';

const CODE_OF_STATUS: Record<number, ProblemCode> = {
  403: 'forbidden',
  404: 'not_found',
  413: 'too_large',
  415: 'unsupported_media_type',
  429: 'rate_limited',
};

export const busy = (): Refusal =>
  new Refusal('unavailable', 'The server is busy. Try again with the same idempotency key.');

export function asRefusal(error: FastifyError | Refusal, request: FastifyRequest): Refusal {
  if (error instanceof Refusal) return error;
  if (error.statusCode && error.statusCode < 500) {
    return new Refusal(CODE_OF_STATUS[error.statusCode] ?? 'malformed_request', error.message);
  }
  request.log.error({ err: error }, 'Request failed');
  return isOutage(error)
    ? new Refusal('unavailable', 'The database is away. Try again with the same idempotency key.')
    : new Refusal('server_error', 'Server error, try again.');
}

/** Answers any error as an RFC 9457 problem. The cause of a fault goes to the log alone. */
export function sendProblem(
  error: FastifyError | Refusal,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { code, message: detail, extras } = asRefusal(error, request);
  const status = PROBLEM_STATUS[code];
  const title = STATUS_CODES[status] ?? code;
  const problem: Problem = { type: 'about:blank', title, status, code, detail, ...extras };
  if (status === 401) reply.header('www-authenticate', 'Bearer');
  if (status === 503) reply.header('retry-after', 1);
  reply.status(status).type('application/problem+json').send(problem);
}
