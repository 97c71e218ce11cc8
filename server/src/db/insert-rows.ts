import { hash } from 'node:crypto';
import type { Knex } from 'knex';
import { renameKeys, snakeCase } from './names';

/**
 * Inserts rows of one shape, in order. They travel as one JSON parameter, so that one prepared
 * statement serves any number of them.
 */
export async function insertRows(db: Knex, table: string, rows: object[]): Promise<void> {
  if (!rows[0]) return;
  const columns = Object.keys(rows[0]).map((name) => `"${snakeCase(name)}"`);
  const sql = `insert into ${table} (${columns})
    select ${columns} from json_populate_recordset(null::${table}, ?)`;
  await db
    .raw(sql, [JSON.stringify(rows.map((row) => renameKeys(row, snakeCase)))])
    .options({ name: hash('sha1', sql) });
}
