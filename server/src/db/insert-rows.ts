import { hash } from 'node:crypto';
import type { Knex } from 'knex';
import { renameKeys, snakeCase } from './names';

/**
 * Inserts one or more rows of one shape, in order. They travel as one JSON parameter, so that one
 * prepared statement serves any number of them.
 */
export function insertRows(db: Knex, table: string, rows: object[]): Knex.Raw<void> {
  const columns = Object.keys(rows[0] ?? {}).map((name) => `"${snakeCase(name)}"`);
  const sql = `insert into ${table} (${columns})
    select ${columns} from json_populate_recordset(null::${table}, ?)`;
  return db
    .raw(sql, [JSON.stringify(rows.map((row) => renameKeys(row, snakeCase)))])
    .options({ name: hash('sha1', sql) });
}

/** One statement, which runs `change` and then, only if that gave a row, each `insertRows`. */
export function insertAfter(db: Knex, change: Knex.Raw, inserts: Knex.Raw[]): Knex.Raw<object[]> {
  const steps = inserts.map((_, index) => `step_${index} as (? where exists (table changed))`);
  return db.raw(`with changed as (?), ${steps} table changed`, [change, ...inserts]);
}
