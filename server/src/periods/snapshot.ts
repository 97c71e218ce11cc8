import { setImmediate as nextTurn } from 'node:timers/promises';
import type { Knex } from 'knex';

// Few enough that turning them into text keeps no sale waiting.
const BATCH = 150;

/** Every query of `read` sees the database as of one moment, and none takes a lock. */
export const inSnapshot = <Result>(
  db: Knex,
  read: (trx: Knex.Transaction) => Promise<Result>,
): Promise<Result> => db.transaction(read, { isolationLevel: 'repeatable read', readOnly: true });

function fetchBatch<Row>(trx: Knex.Transaction): Promise<Row[]> {
  const batch = Promise.resolve(trx.raw(`fetch ${BATCH} from batches`));
  // It may fail before anyone waits for it, which must not end the process.
  batch.catch(() => {});
  return batch;
}

export async function* fetchInBatches<Row>(
  trx: Knex.Transaction,
  query: Knex.QueryBuilder,
): AsyncGenerator<Row[]> {
  await trx.raw('declare batches no scroll cursor for ?', [query]);
  // One batch ahead, so that the database reads while the last is turned into text.
  let [batch, next] = [fetchBatch<Row>(trx), fetchBatch<Row>(trx)];
  while ((await batch).length > 0) {
    yield batch;
    // Node reads on from a socket that always has more, and sales would wait meanwhile.
    await nextTurn();
    [batch, next] = [next, fetchBatch<Row>(trx)];
  }
  await trx.raw('close batches');
}
