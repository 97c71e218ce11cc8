import type { Knex } from 'knex';

// Few enough that turning them into text keeps no sale waiting.
const BATCH = 500;

/** Every query of `read` sees the database as of one moment, and none takes a lock. */
export const inSnapshot = <Result>(
  db: Knex,
  read: (trx: Knex.Transaction) => Promise<Result>,
): Promise<Result> => db.transaction(read, { isolationLevel: 'repeatable read', readOnly: true });

export async function* fetchInBatches<Row>(
  trx: Knex.Transaction,
  query: Knex.QueryBuilder,
): AsyncGenerator<Row[]> {
  await trx.raw('declare batches no scroll cursor for ?', [query]);
  const fetchNext = `fetch ${BATCH} from batches`;
  let rows = await trx.raw(fetchNext);
  while (rows.length > 0) {
    yield rows;
    rows = await trx.raw(fetchNext);
  }
  await trx.raw('close batches');
}
