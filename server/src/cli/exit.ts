import { Refusal } from '@einvoice/core/refusal';
import { hasSqlState, isOutage, LOGIN_REFUSED } from '../db/errors';
import { SetupError } from '../settings';

function explain(error: NodeJS.ErrnoException): string | Error {
  if (error instanceof SetupError || error instanceof Refusal) return error.message;
  if (isOutage(error) || hasSqlState(error, LOGIN_REFUSED)) {
    return `Cannot use the database (${error.message || error.code}). Check DATABASE_URL.`;
  }
  return error;
}

/** Ends the process. A fault that the operator can mend is told without a stack trace. */
export function exitWith(error: Error): never {
  console.error(explain(error));
  process.exit(1);
}
