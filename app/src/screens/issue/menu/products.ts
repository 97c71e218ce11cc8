import type { Product } from '@einvoice/core/api/product';
import type { Draft, Edit } from '../draft';
import { isBlank, productLine, readLine, suggestionOn, type LineDraft } from '../line-draft';
import { isOneMore, oneMore, takeOffer } from '../offers';
import { basisOf, withTaxAdded } from '../price-basis';

// A quantity has at most seven decimals. More would be the error of binary arithmetic.
const tidyQuantity = (quantity: number): number => Number(quantity.toFixed(7));

/**
 * Counts one more of the product, or gives it a line. All of an invoice's prices have one basis, so
 * any that are before tax get their tax put in.
 */
export function addProduct(before: Draft, product: Product): Edit {
  const items = basisOf(before) === false ? withTaxAdded(before) : before.items;
  const draft = { ...before, items };
  const offered = productLine(product);
  const twin = items.find(
    (line) => line.suggested?.productId === product.id && isOneMore(line, offered),
  );
  if (twin) return oneMore(draft, twin);
  const blank = items.findIndex(isBlank);
  return takeOffer(draft, offered, blank < 0 ? items.length : blank);
}

/** How many of each product the sale has, by id. */
export function countsOf({ items }: Draft): Record<string, number | undefined> {
  const counts: Record<string, number | undefined> = {};
  for (const line of items) {
    const id = suggestionOn(line)?.productId;
    if (id) counts[id] = tidyQuantity((counts[id] ?? 0) + quantityOf(line));
  }
  return counts;
}

/** Zero while it cannot be read. */
const quantityOf = (line: LineDraft): number =>
  Number(readLine({ ...line, unitPrice: '0' })?.quantity ?? 0);

/** The line's quantity after a press of − or +. Null when none is left. */
export function steppedQuantity(line: LineDraft, step: 1 | -1): string | null {
  const quantity = tidyQuantity(quantityOf(line) + step);
  return quantity > 0 ? String(quantity) : null;
}
