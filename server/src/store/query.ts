type Column<Row> = keyof Row & string;
type Comparison = '<' | '<=' | '>' | '>=' | '<>';

/**
 * Knex's query builder, as far as we use it. Its own types end in overloads that take anything, so
 * with them a misspelt column compiles. Add a method here when a query needs it.
 */
export interface Query<Row, Result = Row> extends Promise<Result[]> {
  where(values: Partial<Row>): this;
  where<Name extends Column<Row>>(
    column: Name,
    comparison: Comparison,
    value: Row[Name] | Date,
  ): this;
  whereIn<Name extends Column<Row>>(column: Name, values: readonly Row[Name][]): this;
  whereBetween<Name extends Column<Row>>(column: Name, range: [Row[Name], Row[Name]]): this;
  whereNotNull(column: Column<Row>): this;
  whereRaw(sql: string, bindings?: readonly unknown[] | Record<string, unknown>): this;
  fromRaw(sql: string, bindings?: readonly unknown[]): this;

  orderBy(column: Column<Row>, direction?: 'asc' | 'desc'): this;
  limit(count: number): this;
  offset(count: number): this;
  distinct(): this;
  distinctOn(column: Column<Row>): this;
  forUpdate(): this;
  forNoKeyUpdate(): this;
  skipLocked(): this;
  clone(): this;
  options(forDriver: object): this;

  select<Name extends Column<Row>>(...columns: Name[]): Query<Row, Pick<Row, Name>>;
  first(): Promise<Result | undefined>;
  /** Gives how many rows it changed, or the rows. */
  update(values: Changes<Row>): Promise<number>;
  update(values: Changes<Row>, returning: '*'): Promise<Row[]>;
  delete(): Promise<number>;
  delete(returning: '*'): Promise<Row[]>;
}

/** No row changes its seller. The driver would not send a list as JSON, so those need `updateEach`. */
export type Changes<Row> = {
  [Name in Exclude<keyof Row, 'sellerId'>]?: Exclude<Row[Name], unknown[]>;
};

export interface Upsert<Row> {
  ignore(): Promise<unknown> & { returning(all: '*'): Promise<Row[]> };
  merge(): Promise<unknown>;
}
