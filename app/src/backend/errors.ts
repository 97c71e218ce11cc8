import { PROBLEM_STATUS, type FieldError, type ProblemCode } from '@einvoice/core/api/problem';
import { Refusal } from '@einvoice/core/refusal';

/**
 * `unknown_outcome`: a write may or may not have happened.
 * `not_our_server`: something answered, but not as an invoice server does.
 */
export type Silence = 'unreachable' | 'tls' | 'unknown_outcome' | 'not_our_server';

export class NoAnswer extends Error {
  readonly reason: Silence;

  constructor(reason: Silence) {
    super(reason);
    this.name = 'NoAnswer';
    this.reason = reason;
  }
}

export const isRefused = (error: unknown, code: ProblemCode): boolean =>
  error instanceof Refusal && error.code === code;

/** Whether a failed write is known to have changed nothing. */
export const isDefinite = (error: unknown): boolean =>
  error instanceof Refusal && PROBLEM_STATUS[error.code] < 500;

/** Whether the API key was turned away. The server limits the rate of nothing but wrong keys. */
export const isKeyRefusal = (error: unknown): boolean =>
  isRefused(error, 'unauthorized') || isRefused(error, 'rate_limited');

export const fieldErrors = (error: unknown): FieldError[] =>
  error instanceof Refusal ? (error.extras.errors ?? []) : [];
