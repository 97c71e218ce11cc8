import knex, { type Knex } from 'knex';
import pg from 'pg';
import { markIfUnreachable } from './errors';
import { camelCase, renameKeys, snakeCase } from './names';
import { openPool } from './pool';

export interface Database {
  /** For all ordinary work. */
  db: Knex;
  /** For migrations and exports: a new connection each time, which may take as long as it needs. */
  longRunning: Knex;
  close(): Promise<void>;
}

const { INT8, NUMERIC, DATE, TIMESTAMPTZ } = pg.types.builtins;
const parseInstant = pg.types.getTypeParser(TIMESTAMPTZ) as (text: string) => Date;

// Whole dollars come back as numbers, and days and instants as ISO text.
const types = new pg.TypeOverrides();
types.setTypeParser(INT8, Number);
types.setTypeParser(NUMERIC, Number);
types.setTypeParser(DATE, String);
types.setTypeParser(TIMESTAMPTZ, (text: string) => parseInstant(text).toISOString());

const camelRow = (row: unknown): unknown =>
  row && typeof row === 'object' ? renameKeys(row, camelCase) : row;

/** A raw query gives its rows too, like any other. */
function camelResult(result: unknown): unknown {
  const rows = result instanceof pg.Result ? result.rows : result;
  return Array.isArray(rows) ? rows.map(camelRow) : camelRow(rows);
}

const knexOver = (pool: pg.Pool, warn: (message: string) => void): Knex =>
  knex({
    client: 'pg',
    connectionPool: {
      connect: () =>
        pool.connect().catch((error: Error) => Promise.reject(markIfUnreachable(error))),
      end: () => pool.end(),
    } as Knex.PgPoolLike,
    // Otherwise an error's message, and so the log, would hold buyers' details.
    compileSqlOnError: false,
    wrapIdentifier: (name, quote) => quote(snakeCase(name)),
    postProcessResponse: camelResult,
    log: { warn, error: warn, deprecate: warn },
  }).on('query-error', markIfUnreachable);

export function openDatabase(url: string, warn: (message: string) => void = () => {}): Database {
  // In a pipeline, the queries of a transaction that start together share one round trip.
  const ordinary = openPool(url, { types, max: 14, pipeline: true });
  const longRunning = openPool(url, { types, max: 2, maxUses: 1, query_timeout: 0 });
  return {
    db: knexOver(ordinary, warn),
    longRunning: knexOver(longRunning, warn),
    close: async () => void (await Promise.all([ordinary.end(), longRunning.end()])),
  };
}
