import { forAllSellers, type Context, type ServerContext } from '../context';

/** What a job is told each time that it runs. */
export interface Pass {
  /** Whether to look at all that is in flight, and not only where news is likely. */
  thorough: boolean;
  /** Asks a long job to end after its current transaction, as when the server is stopping. */
  signal: AbortSignal;
}

export type Job = (pass: Pass) => Promise<void>;

/** A failure for one item does not keep the others from their turn. */
export async function eachInTurn<Item>(
  items: Item[],
  work: (item: Item) => Promise<void>,
): Promise<void> {
  const failures: unknown[] = [];
  for (const item of items) await work(item).catch((error) => failures.push(error));
  if (failures.length > 0) throw failures[0];
}

export const perSeller =
  (server: ServerContext, work: (context: Context, pass: Pass) => Promise<void>): Job =>
  async (pass) =>
    eachInTurn(await forAllSellers(server), (context) => work(context, pass));
