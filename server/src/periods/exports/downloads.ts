import type { Readable } from 'node:stream';
import { finished, pipeline } from 'node:stream/promises';
import pLimit from 'p-limit';
import { onePerServer, type Context } from '../../context';
import { busy } from '../../http/problems';
import type { Tables } from '../../store/store';
import { Spool } from './spool';

const MAX_SNAPSHOTS = 2;
const MAX_DOWNLOADS = 16;

export type Export = (store: Tables) => AsyncIterable<string>;

const downloadsOf = onePerServer(() => ({
  limit: pLimit(MAX_SNAPSHOTS),
  spools: new Set<Spool>(),
}));

/**
 * An open snapshot holds a connection and slows numbering, so an export is read at the database's
 * pace into a spool, which the client follows at its own.
 */
export async function download(context: Context, text: Export): Promise<Readable> {
  const { limit, spools } = downloadsOf(context);
  const spool = await Spool.open();
  spools.add(spool.once('close', () => spools.delete(spool)));
  if (spools.size > MAX_DOWNLOADS) {
    spool.destroy();
    throw busy();
  }
  // If the database goes silent, the client's leaving still ends the snapshot.
  const fill = (store: Tables): Promise<void> =>
    Promise.race([pipeline(text(store), spool), finished(spool)]);
  // A failure cuts the download off, so that half a file is never taken for a whole one.
  limit(() => context.store.longSnapshot(fill)).catch((error: Error) => spool.destroy(error));
  return spool;
}
