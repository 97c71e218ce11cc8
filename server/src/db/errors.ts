import pg from 'pg';

// The states are in appendix A of PostgreSQL's manual. Two characters name a whole class.
const UNIQUE_VIOLATION = '23505';
const SERIALIZATION_FAILURE = '40001';
const DEADLOCK = '40P01';
export const LOGIN_REFUSED = '28';

const OUTAGE_STATES = Object.values({
  connectionFailed: '08',
  outOfResources: '53',
  shutDownOrCancelled: '57',
  readOnlySinceFailover: '25006',
  idleForTooLong: '25P03',
  lockNotAvailable: '55P03',
  noSuchDatabase: '3D000',
});

const UNREACHABLE = 'DATABASE_UNREACHABLE';

export const hasSqlState = (error: unknown, ...states: string[]): boolean =>
  error instanceof pg.DatabaseError && states.some((state) => error.code?.startsWith(state));

/** Whether another transaction got there first, so that trying again at once will settle it. */
export const isLostRace = (error: unknown): boolean =>
  hasSqlState(error, UNIQUE_VIOLATION, SERIALIZATION_FAILURE, DEADLOCK);

/** For `catch`. */
export function ifLostRace(error: unknown): null {
  if (isLostRace(error)) return null;
  throw error;
}

/**
 * For each error that comes out of the driver. If it is not PostgreSQL's answer, there was no answer.
 * The driver gives many of those no code, and others one that a printer's error may have too.
 */
export function markIfUnreachable(error: NodeJS.ErrnoException): Error {
  if (error instanceof pg.DatabaseError) return error;
  return Object.assign(error, { message: error.message || error.code, code: UNREACHABLE });
}

export const isUnreachable = ({ code }: NodeJS.ErrnoException): boolean => code === UNREACHABLE;

/** Whether the database cannot be used just now, so that trying again later may work. */
export const isOutage = (error: NodeJS.ErrnoException): boolean =>
  isUnreachable(error) || hasSqlState(error, ...OUTAGE_STATES);
