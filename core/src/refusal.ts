import type { Setback, FieldCode, FieldError, ProblemCode, ProblemExtras } from './api/problem';

/** A rule's "no". The server sends it as a problem, and the app's backends throw it again. */
export class Refusal extends Error {
  readonly code: ProblemCode;
  readonly extras: ProblemExtras;

  constructor(code: ProblemCode, detail: string, extras: ProblemExtras = {}) {
    super(detail);
    this.name = 'Refusal';
    this.code = code;
    this.extras = extras;
  }
}

/** A refusal as it can be stored. Any other error is thrown on. */
export function toSetback(error: unknown): Setback {
  if (!(error instanceof Refusal)) throw error;
  return { code: error.code, detail: error.message, ...error.extras };
}

export const fromSetback = ({ code, detail, ...extras }: Setback): Refusal =>
  new Refusal(code, detail, extras);

// A request of 9,999 bad lines must not get a reply larger than itself.
const MAX_ERRORS = 100;

export function invalidInput(errors: FieldError[]): Refusal {
  const detail = errors.slice(0, 3).map(({ field, message }) => `${field}: ${message}`);
  return new Refusal('invalid_input', detail.join(' '), { errors: errors.slice(0, MAX_ERRORS) });
}

export const invalidField = (field: string, code: FieldCode, message: string): Refusal =>
  invalidInput([{ field, code, message }]);

export const notFound = (what: string): Refusal => new Refusal('not_found', `No such ${what}.`);
