import type { SoldItem } from '@einvoice/core/api/invoice';
import type { SaleValues, Edit } from './values';
import { ownPriceOf, suggestedLine, type LineValues } from './line-values';
import { byLine } from './tax-types';

/** Leaves out a price that is not on the sale's basis, since it would be 5% wrong. */
export function offerOf(item: SoldItem, basis: boolean | null): LineValues {
  const line = suggestedLine(item, item.pricesIncludeTax);
  const priceHolds = line.withTax === null || basis === null || line.withTax === basis;
  return priceHolds ? line : { ...line, unitPrice: '', withTax: null };
}

/** Puts an item on a last line that has no name, or counts one more of it, or else adds a line. */
export function addOffer(values: SaleValues, offered: LineValues): Edit {
  const { items } = values;
  const last = items.at(-1);
  if (last && lacksOnlyName(last, offered)) return takeOffer(values, offered, items.length - 1);
  const twin = items.find((line) => isOneMore(line, offered));
  return twin ? oneMore(values, twin) : takeOffer(values, offered, items.length);
}

export function oneMore({ items }: SaleValues, twin: LineValues): Edit {
  const quantity = String(Number(twin.quantity) + 1);
  return { items: items.map((line) => (line === twin ? { ...line, quantity } : line)) };
}

/** Puts an item on a line, and keeps the figures typed there. Its tax type reaches no other line. */
export function takeOffer(values: SaleValues, offered: LineValues, index: number): Edit {
  // A discount takes the tax type of this sale's goods, and zero-rating comes of who buys.
  const fits = offered.discount || [offered.suggested?.taxType, 'zero'].includes(values.taxType);
  const { taxType, items: before } = fits ? values : byLine(values);
  const typed = before[index] ?? offered;
  const line = {
    ...offered,
    quantity: typed.quantity,
    ...(hasOtherPrice(typed, offered) && { unitPrice: typed.unitPrice, withTax: null }),
  };

  const items = [...before];
  items[index] = line;
  return { items, taxType, pricesIncludeTax: line.withTax ?? values.pricesIncludeTax };
}

const hasOtherPrice = (line: LineValues, offered: LineValues): boolean =>
  !['', offered.unitPrice].includes(ownPriceOf(line));

const lacksOnlyName = (line: LineValues, offered: LineValues): boolean =>
  line.description === '' &&
  line.discount === offered.discount &&
  (!offered.unitPrice || !hasOtherPrice(line, offered));

export const isOneMore = (line: LineValues, offered: LineValues): boolean =>
  line.description === offered.description &&
  line.discount === offered.discount &&
  line.unitPrice === offered.unitPrice &&
  /^\d+$/.test(line.quantity);
