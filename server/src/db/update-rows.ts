import type { Knex } from 'knex';
import { renameKeys, snakeCase } from './names';

/** Gives each row, found by its id, values of its own. The rows have one shape. */
export async function updateRows(db: Knex, table: string, rows: { id: string }[]): Promise<void> {
  if (!rows[0]) return;
  const columns = Object.keys(rows[0])
    .filter((name) => name !== 'id')
    .map(snakeCase);
  await db.raw(
    `update ${table} set ${columns.map((column) => `${column} = changed.${column}`)}
     from json_populate_recordset(null::${table}, ?) changed where ${table}.id = changed.id`,
    [JSON.stringify(rows.map((row) => renameKeys(row, snakeCase)))],
  );
}
