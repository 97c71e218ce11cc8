import type { Product } from '../api/product';

export interface MenuGroup {
  /** Null for the products that have no group. */
  name: string | null;
  products: Product[];
}

/** Groups stand in the order of their first products. */
export function groupsOf(menu: Product[]): MenuGroup[] {
  const groups = new Map<string | null, MenuGroup>();
  for (const product of menu) {
    const group = groups.get(product.group) ?? { name: product.group, products: [] };
    groups.set(product.group, group);
    group.products.push(product);
  }
  return [...groups.values()];
}

export const byGroup = (menu: Product[]): Product[] =>
  groupsOf(menu).flatMap(({ products }) => products);

/** Case and full-width letters make no difference to whoever looks for a name. */
export const foldName = (name: string): string => name.normalize('NFKC').trim().toLowerCase();

/** The products whose name or barcode holds each word of the search. */
export function searchMenu(menu: Product[], search: string): Product[] {
  const words = foldName(search).split(/\s+/);
  return menu.filter(({ name, barcode }) => {
    const text = foldName(`${name} ${barcode ?? ''}`);
    return words.every((word) => text.includes(word));
  });
}
