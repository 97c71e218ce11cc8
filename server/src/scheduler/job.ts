import { forSeller, type Context, type ServerContext } from '../context';
import { isUnreachable } from '../db/errors';
import type { SellerRow } from '../store/sellers';

/** What a job is told each time that it runs. */
export interface Pass {
  /** Whether to look at all that is in flight, and not only where news is likely. */
  thorough: boolean;
  /** Asks a long job to end after its current transaction, as when the server is stopping. */
  signal: AbortSignal;
}

export type Job = (pass: Pass) => Promise<void>;

/** A failure for one item does not keep the others from their turn, unless the database is away. */
export async function eachInTurn<Item>(
  items: Item[],
  work: (item: Item) => Promise<void>,
): Promise<void> {
  const failures: unknown[] = [];
  for (const item of items) {
    await work(item).catch((error: Error) => {
      if (isUnreachable(error)) throw error;
      failures.push(error);
    });
  }
  if (failures.length > 0) throw failures[0];
}

/** Gives each of these sellers a turn. A job finds them in `store.allSellers.busy`. */
export const eachSeller = (
  server: ServerContext,
  sellers: SellerRow[],
  work: (context: Context) => Promise<void>,
): Promise<void> => eachInTurn(sellers, async (seller) => work(forSeller(server, seller)));
