import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import type { Knex } from 'knex';
import pLimit from 'p-limit';
import { busy } from '../../http/problems';
import { inSnapshot } from '../snapshot';
import { Spool } from './spool';

const MAX_SNAPSHOTS = 2;
const MAX_DOWNLOADS = 16;

export type Export = (trx: Knex.Transaction) => AsyncIterable<string>;

/**
 * An open snapshot holds a connection and slows numbering, so an export is read at the database's
 * pace into a spool, which the client follows at its own.
 */
export function createDownloads(db: Knex): (text: Export) => Promise<Readable> {
  const limit = pLimit(MAX_SNAPSHOTS);
  const spools = new Set<Spool>();

  return async (text) => {
    const spool = await Spool.open();
    spools.add(spool.once('close', () => spools.delete(spool)));
    if (spools.size > MAX_DOWNLOADS) {
      spool.destroy();
      throw busy();
    }
    // A failure cuts the download off, so that half a file is never taken for a whole one.
    limit(() => inSnapshot(db, (trx) => pipeline(text(trx), spool))).catch((error: Error) =>
      spool.destroy(error),
    );
    return spool;
  };
}
