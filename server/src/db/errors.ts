import pg from 'pg';

const UNIQUE_VIOLATION = '23505';
export const LOGIN_REFUSED = '28';
const DEADLOCK = '40P01';

export const hasSqlState = (error: unknown, ...states: string[]): boolean =>
  error instanceof pg.DatabaseError && states.some((state) => error.code?.startsWith(state));

/** What a transaction had read was changed by another. */
export class LostRace extends Error {}

export const isLostRace = (error: unknown): boolean =>
  error instanceof LostRace || hasSqlState(error, UNIQUE_VIOLATION, DEADLOCK);

// Connection faults, exhausted resources, shutdown, an idle or lock timeout and a missing database.
const OUTAGE_STATES = ['08', '53', '57', '25P03', '55P03', '3D000'];
// The driver and the pool give these no code.
const LOST_CONNECTION = /connection|ECONN|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN/i;

/** Whether the database could not be reached, so that trying again later may work. */
export const isOutage = (error: Error & { code?: string }): boolean =>
  error instanceof pg.DatabaseError
    ? hasSqlState(error, ...OUTAGE_STATES)
    : LOST_CONNECTION.test(`${error.code} ${error.message}`);
