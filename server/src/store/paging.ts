import { DEFAULT_PAGE_SIZE, type Page, type PageQuery } from '@einvoice/core/api/page';
import { total } from '@einvoice/core/money';
import type { Query } from './query';

export type Paging = PageQuery & { oldestFirst?: boolean };

interface Positioned {
  position: number;
}

/** A page's rows and one more. The cursor is the last row's `position`, so any page costs the same. */
export function pageOf<Row extends Positioned, Result>(
  query: Query<Row, Result>,
  { cursor, limit = DEFAULT_PAGE_SIZE, oldestFirst }: Paging,
): Query<Row, Result> {
  // Without the cast, a cursor too large for an integer column would be an error.
  const rest = cursor
    ? query.whereRaw(`position ${oldestFirst ? '>' : '<'} ?::bigint`, [cursor])
    : query;
  return rest.orderBy('position', oldestFirst ? 'asc' : 'desc').limit(limit + 1);
}

/** From the rows that `pageOf` asks for. */
export const toPage = <Item extends Positioned>(
  rows: Item[],
  { limit = DEFAULT_PAGE_SIZE }: Paging,
): Page<Item> => ({
  items: rows.slice(0, limit),
  nextCursor: rows.length > limit ? String(rows[limit - 1]?.position) : null,
});

export const readPage = async <Row extends Positioned, Item extends Positioned>(
  query: Query<Row, Item>,
  paging: Paging,
): Promise<Page<Item>> => toPage(await pageOf(query, paging), paging);

const PAGE_BYTES = 1_000_000;

/** Ends a page early, once the lines of its documents pass `PAGE_BYTES`. */
export function withinBytes<Item extends Positioned & { itemsBytes: number }>(
  page: Page<Item>,
): Page<Item> {
  const bytesBefore = (at: number): number => total(page.items.slice(0, at), 'itemsBytes');
  const items = page.items.filter((_, at) => bytesBefore(at) < PAGE_BYTES);
  return items.length < page.items.length
    ? { items, nextCursor: String(items.at(-1)?.position) }
    : page;
}

export const mapPage = <Row, Item>(page: Page<Row>, toItem: (row: Row) => Item): Page<Item> => ({
  ...page,
  items: page.items.map(toItem),
});

/** Goes through a whole list, with only a page of it in memory. */
export async function* eachItem<Item>(
  read: (cursor: string | undefined) => Promise<Page<Item>>,
): AsyncIterable<Item> {
  let cursor: string | undefined;
  do {
    const page = await read(cursor);
    yield* page.items;
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
}
