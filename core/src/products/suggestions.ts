import type { SoldItem } from '../api/invoice';

const priceOf = ({ unitPrice, taxType, pricesIncludeTax }: SoldItem): string =>
  [unitPrice, taxType, pricesIncludeTax].join();

/** So many sales in a row at one price make it the usual one. Fewer may be a discount or a slip. */
const SETTLED_AFTER = 3;

/** From one item's sales, newest first. Until a price has settled, it is the commonest, and of those the first. */
function usualPrice(sales: SoldItem[]): SoldItem[] {
  const prices = sales.map(priceOf);
  const settled = sales.find(
    (_, at) =>
      at + SETTLED_AFTER <= sales.length &&
      new Set(prices.slice(at, at + SETTLED_AFTER)).size === 1,
  );
  return settled
    ? [settled]
    : commonestFirst([...sales].reverse(), priceOf)
        .flat()
        .slice(0, 1);
}

function commonestFirst(sales: SoldItem[], keyOf: (sale: SoldItem) => string): SoldItem[][] {
  const groups = new Map<string, SoldItem[]>();
  for (const sale of sales) {
    const group = groups.get(keyOf(sale)) ?? [];
    group.push(sale);
    groups.set(keyOf(sale), group);
  }
  return [...groups.values()].sort((a, b) => b.length - a.length);
}

/** For a shop without a menu: the most often sold first. `sold` are live invoices' lines, newest first. */
export const suggestionsFrom = (sold: SoldItem[]): SoldItem[] =>
  commonestFirst(sold, ({ description }) => description).flatMap(usualPrice);
