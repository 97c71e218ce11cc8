import { DEFAULT_PAGE_SIZE, type Page, type PageQuery } from '@einvoice/core/api/page';
import type { Knex } from 'knex';

export type Paging = PageQuery & { oldestFirst?: boolean };

/** A page's rows and one more. The cursor is the last row's `position`, so any page costs the same. */
export function pageOf(
  query: Knex.QueryBuilder,
  { cursor, limit = DEFAULT_PAGE_SIZE, oldestFirst }: Paging,
): Knex.QueryBuilder {
  // Without the cast, a cursor too large for an integer column would be an error.
  if (cursor) query.whereRaw(`position ${oldestFirst ? '>' : '<'} ?::bigint`, [cursor]);
  return query.orderBy('position', oldestFirst ? 'asc' : 'desc').limit(limit + 1);
}

export async function readPage<Item>(
  query: Knex.QueryBuilder,
  paging: Paging,
): Promise<Page<Item>> {
  const { limit = DEFAULT_PAGE_SIZE } = paging;
  const rows: { cursor: number }[] = await pageOf(query, paging).select({ cursor: 'position' });
  return {
    items: rows.slice(0, limit).map(({ cursor, ...item }) => item as Item),
    nextCursor: rows.length > limit ? String(rows[limit - 1]?.cursor) : null,
  };
}

export const mapPage = <Row, Item>(page: Page<Row>, toItem: (row: Row) => Item): Page<Item> => ({
  ...page,
  items: page.items.map(toItem),
});
