import { DEFAULT_PAGE_SIZE, type Page, type PageQuery } from '@einvoice/core/api/page';
import type { Knex } from 'knex';

/** One page, newest first. The cursor is the last row's `position`, so any page costs the same. */
export async function readPage<Item>(
  query: Knex.QueryBuilder,
  { cursor, limit = DEFAULT_PAGE_SIZE }: PageQuery,
  position = 'position',
): Promise<Page<Item>> {
  // Without the cast, a cursor too large for an integer column would be an error.
  if (cursor) query.whereRaw('?? < ?::bigint', [position, cursor]);
  const rows: { cursor: number }[] = await query
    .select({ cursor: position })
    .orderBy(position, 'desc')
    .limit(limit + 1);
  return {
    items: rows.slice(0, limit).map(({ cursor, ...item }) => item as Item),
    nextCursor: rows.length > limit ? String(rows[limit - 1]?.cursor) : null,
  };
}

export const mapPage = <Row, Item>(page: Page<Row>, toItem: (row: Row) => Item): Page<Item> => ({
  ...page,
  items: page.items.map(toItem),
});
