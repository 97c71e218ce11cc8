import { notFound } from '@einvoice/core/refusal';
import { MINUTE } from '@einvoice/core/time';
import type { Knex } from 'knex';
import { renameKeys, snakeCase } from '../db/names';
import type { Schema } from '../db/rows.generated';
import type { Query, Upsert } from './query';

export type Row<Name extends keyof Schema> = Schema[Name]['row'];

/** A new row. Its seller comes from the store, and never from the caller. */
export type NewRow<Name extends keyof Schema> = Omit<Schema[Name]['insert'], 'sellerId'>;

type Bindings = Record<string, unknown>;

/** For a query that reads all of a period's rows, and so may take far longer than any other. */
export const WHOLE_PERIOD = { query_timeout: 5 * MINUTE };

/** How many rows a stream fetches at a time. */
export const STREAMING = { batchSize: 500 };

/** A table's module reaches the database only through these methods, which all apply its scope. */
abstract class Table<Name extends keyof Schema, Sql extends string> {
  protected abstract readonly name: Name;
  readonly #db: Knex;
  readonly #scope: { sellerId?: number };

  constructor(db: Knex, scope: { sellerId?: number } = {}) {
    this.#db = db;
    this.#scope = scope;
  }

  protected rows(): Query<Row<Name>> {
    return this.#db(this.name).where(this.#scope) as unknown as Query<Row<Name>>;
  }

  protected sql<Result>(text: Sql, bindings: Bindings = {}): Knex.Raw<Result[]> {
    return this.#db.raw<Result[]>(text, { ...bindings, ...this.#scope });
  }

  /** A statement that inserts rows of one shape, in order. They all travel as one parameter. */
  protected insertion<Into extends keyof Schema>(into: Into, rows: NewRow<Into>[]): Knex.Raw {
    const table = snakeCase(into);
    const given = Object.keys(rows[0] ?? {}).map((name) => `"${snakeCase(name)}"`);
    const columns = [...given, ...Object.keys(this.#scope).map(snakeCase)].join();
    const values = [...given, ...Object.values(this.#scope)].join();
    return this.#db.raw(
      `insert into ${table} (${columns}) select ${values} from json_populate_recordset(null::${table}, ?)`,
      [asJson(rows)],
    );
  }

  protected async insert(rows: NewRow<Name>[]): Promise<void> {
    if (rows.length > 0) await this.insertion(this.name, rows);
  }

  /** An insert that says what to do on a conflict: over these columns, or without them, any. */
  protected upsert(
    rows: NewRow<Name> | NewRow<Name>[],
    key?: (keyof Row<Name> & string)[],
  ): Upsert<Row<Name>> {
    const insert = this.#db(this.name).insert(
      ([rows].flat() as object[]).map((row) => ({ ...row, ...this.#scope })),
    );
    return (key ? insert.onConflict(key) : insert.onConflict()) as Upsert<Row<Name>>;
  }

  /** Gives each row, found by its id, values of its own. The rows have one shape. */
  protected async updateEach(rows: (Partial<NewRow<Name>> & { id: string })[]): Promise<void> {
    if (!rows[0]) return;
    const table = snakeCase(this.name);
    const assignments = Object.keys(rows[0])
      .filter((name) => name !== 'id')
      .map((name) => `"${snakeCase(name)}" = changed."${snakeCase(name)}"`);
    const inScope = this.#scope.sellerId ? `and ${table}.seller_id = :sellerId` : '';
    await this.#db.raw(
      `update ${table} set ${assignments.join()}
       from json_populate_recordset(null::${table}, :rows) changed
       where ${table}.id = changed.id ${inScope}`,
      { rows: asJson(rows), ...this.#scope },
    );
  }
}

const asJson = (rows: object[]): string =>
  JSON.stringify(rows.map((row) => renameKeys(row, snakeCase)));

/** A table that has no seller, or the few queries that have to look across sellers. */
export abstract class SharedTable<Name extends keyof Schema> extends Table<Name, string> {}

/** SQL that does not use `:sellerId` does not compile. */
export type SellerSql = `${string}:sellerId${string}`;

/** One seller's rows of a table. */
export abstract class SellerTable<Name extends keyof Schema> extends Table<Name, SellerSql> {
  constructor(db: Knex, sellerId: number) {
    super(db, { sellerId });
  }
}

/** The row, or a 404. Another seller's row is not found either. */
export async function only<Result>(rows: PromiseLike<Result[]>, what: string): Promise<Result> {
  const [row] = await rows;
  if (!row) throw notFound(what);
  return row;
}

export const exists = async <Columns>(query: Query<Columns, unknown>): Promise<boolean> =>
  (await query.first()) !== undefined;
