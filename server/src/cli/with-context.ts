import { forFirstSeller, openContext, type Context } from '../context';
import { readSettings } from '../settings';

/** Runs a command for the seller that the environment describes. */
export async function withContext(work: (context: Context) => Promise<void>): Promise<void> {
  const { context, database } = await openContext(readSettings(process.env), () => new Date());
  await work(forFirstSeller(context)).finally(() => database.close());
}
