import type { InvoiceSummary } from '@einvoice/core/api/invoice';
import { MAX_PAGE_SIZE, type Page } from '@einvoice/core/api/page';

export type Books = Pick<InvoiceSummary, 'id' | 'number' | 'status'>[];

/** Every invoice that the servers list. */
export async function readBooks(get: (path: string) => Promise<Page<InvoiceSummary>>) {
  const books: Books = [];
  for (let after = ''; ;) {
    const { items, nextCursor } = await get(`invoices?limit=${MAX_PAGE_SIZE}${after}`);
    books.push(...items.map(({ id, number, status }) => ({ id, number, status })));
    if (!nextCursor) return books;
    after = `&cursor=${nextCursor}`;
  }
}
