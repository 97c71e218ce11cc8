import type { InvoiceSummary } from '@einvoice/core/api/invoice';
import { orderIdOf, statusOf, type Party, type Sale } from '../journal';

export type Entry = Pick<InvoiceSummary, 'id' | 'number' | 'status' | 'orderId'> & {
  seller: Party;
};

/** Every invoice that the servers list, and to which seller's key. */
export async function* readBooks(
  sellers: Party[],
  list: (seller: Party) => AsyncIterable<InvoiceSummary> | Iterable<InvoiceSummary>,
): AsyncIterable<Entry> {
  for (const seller of sellers) {
    for await (const { id, number, status, orderId } of list(seller)) {
      yield { id, number, status, orderId, seller };
    }
  }
}

export async function* checkBooks(sales: Sale[], books: AsyncIterable<Entry> | Entry[]) {
  const unlisted = new Map(sales.map((sale) => [sale.id, sale]));
  for await (const { id, number, status, orderId, seller } of books) {
    const sale = unlisted.get(id);
    unlisted.delete(id);
    if (sale?.number !== number) yield `${number} is in the books, and no client was given it`;
    else if (status !== statusOf(sale)) yield `${number} is wrongly ${status} in the books`;
    else if (seller !== sale.seller) yield `${number} is in the books of ${seller.taxId}`;
    else if (orderId !== orderIdOf(sale)) yield `${number} is for the wrong order, ${orderId}`;
  }
  for (const { number } of unlisted.values()) yield `${number} is not in the books`;
}
