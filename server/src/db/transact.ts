import type { Knex } from 'knex';
import { isLostRace } from './errors';

const MAX_TRIES = 5;

/** A transaction that starts over when it loses a race, and then sees what the winner wrote. */
export async function transact<Result>(
  db: Knex,
  work: (trx: Knex.Transaction) => Promise<Result>,
): Promise<Result> {
  for (let tries = 1; tries < MAX_TRIES; tries += 1) {
    try {
      return await db.transaction(work);
    } catch (error) {
      if (!isLostRace(error)) throw error;
    }
  }
  return db.transaction(work);
}
