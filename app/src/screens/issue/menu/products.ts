import type { Product } from '@einvoice/core/api/product';
import type { SaleValues, Edit } from '../values';
import {
  isBlank,
  productLine,
  readLine,
  repriced,
  suggestionOn,
  type LineValues,
} from '../line-values';
import { isOneMore, oneMore, takeOffer } from '../offers';
import { basisOf, hasOwnBasis, withTaxAdded } from '../price-basis';
import { taxTypeOf } from '../tax-types';

// A quantity has at most seven decimals. More would be the error of binary arithmetic.
const tidyQuantity = (quantity: number): number => Number(quantity.toFixed(7));

const isBeforeTax = (values: SaleValues): boolean =>
  !(basisOf(values) ?? (values.pricesIncludeTax || !hasOwnBasis(values)));

/**
 * Counts one more of the product, or gives it a line. All of an invoice's prices have one basis. A
 * sale stays before tax if the product has an exact price there, and else gets its tax put in.
 */
export function addProduct(before: SaleValues, product: Product): Edit {
  const taxType = before.taxType === 'zero' ? 'zero' : product.taxType;
  const net = isBeforeTax(before) ? repriced(productLine(product), false, taxType) : null;
  const offered = net ?? productLine(product);
  const items = !net && basisOf(before) === false ? withTaxAdded(before) : before.items;
  const values = { ...before, items };
  const isTwin = (line: LineValues): boolean =>
    line.suggested?.productId
      ? line.suggested.productId === product.id
      : taxTypeOf(line, values) === taxType;
  const twin = items.find((line) => isOneMore(line, offered) && isTwin(line));
  const added = twin ? oneMore(values, twin) : takeOffer(values, offered, freeIndex(items));
  return isBeforeTax(before) && !net
    ? { ...added, pricesIncludeTax: true, heldWithTax: true }
    : added;
}

/** The first blank line, or the place after the last. */
export function freeIndex(items: LineValues[]): number {
  const blank = items.findIndex(isBlank);
  return blank < 0 ? items.length : blank;
}

type Counts = Record<string, number | undefined>;

/** How many of each product the sale has: by id, or by name for a line that is not from the menu. */
export function countsOf({ items }: SaleValues): Counts {
  const counts: Counts = {};
  for (const line of items.filter(({ description, discount }) => description && !discount)) {
    const key = suggestionOn(line)?.productId ?? `named ${line.description}`;
    counts[key] = (counts[key] ?? 0) + quantityOf(line);
  }
  return counts;
}

export const countOf = (counts: Counts, { id, name }: Product): number =>
  tidyQuantity((counts[id] ?? 0) + (counts[`named ${name}`] ?? 0));

export const hasBarcodes = (menu: Product[]): boolean => menu.some(({ barcode }) => barcode);

/** Zero while it cannot be read. */
const quantityOf = (line: LineValues): number =>
  Number(readLine({ ...line, unitPrice: '0' })?.quantity ?? 0);

/** The line's quantity after a press of − or +. Null when none is left. */
export function steppedQuantity(line: LineValues, step: 1 | -1): string | null {
  const quantity = tidyQuantity(quantityOf(line) + step);
  return quantity > 0 ? String(quantity) : null;
}
