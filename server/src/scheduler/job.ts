import { forAllSellers, type Context, type ServerContext } from '../context';

/** What a job is told each time that it runs. */
export interface Pass {
  /** Whether to look at all that is in flight, and not only where news is likely. */
  thorough: boolean;
  /** Asks a long job to end after its current transaction, as when the server is stopping. */
  signal: AbortSignal;
}

export type Job = (pass: Pass) => Promise<void>;

/** Does the work for each seller. A failure for one does not keep the others from theirs. */
export const perSeller =
  (server: ServerContext, work: (context: Context, pass: Pass) => Promise<void>): Job =>
  async (pass) => {
    const failures: unknown[] = [];
    for (const context of await forAllSellers(server)) {
      await work(context, pass).catch((error) => failures.push(error));
    }
    if (failures.length > 0) throw failures[0];
  };
