import type { SoldItem } from '@einvoice/core/api/invoice';
import type { Draft, Edit } from './draft';
import { ownPriceOf, suggestedLine, type LineDraft } from './line-draft';
import { byLine } from './tax-types';

/** Leaves out a price that is not on the sale's basis, since it would be 5% wrong. */
export function offerOf(item: SoldItem, basis: boolean | null): LineDraft {
  const line = suggestedLine(item, item.pricesIncludeTax);
  const priceHolds = line.withTax === null || basis === null || line.withTax === basis;
  return priceHolds ? line : { ...line, unitPrice: '', withTax: null };
}

/** Puts an item on a last line that has no name, or counts one more of it, or else adds a line. */
export function addOffer(draft: Draft, offered: LineDraft): Edit {
  const { items } = draft;
  const last = items.at(-1);
  if (last && lacksOnlyName(last, offered)) return takeOffer(draft, offered, items.length - 1);
  const twin = items.find((line) => isOneMore(line, offered));
  return twin ? oneMore(draft, twin) : takeOffer(draft, offered, items.length);
}

export function oneMore({ items }: Draft, twin: LineDraft): Edit {
  const quantity = String(Number(twin.quantity) + 1);
  return { items: items.map((line) => (line === twin ? { ...line, quantity } : line)) };
}

/** Puts an item on a line, and keeps the figures typed there. Its tax type reaches no other line. */
export function takeOffer(draft: Draft, offered: LineDraft, index: number): Edit {
  // A discount takes the tax type of this sale's goods, and zero-rating comes of who buys.
  const fits = offered.discount || [offered.suggested?.taxType, 'zero'].includes(draft.taxType);
  const { taxType, items: before } = fits ? draft : byLine(draft);
  const typed = before[index] ?? offered;
  const line = {
    ...offered,
    quantity: typed.quantity,
    ...(hasOtherPrice(typed, offered) && { unitPrice: typed.unitPrice, withTax: null }),
  };

  const items = [...before];
  items[index] = line;
  return { items, taxType, pricesIncludeTax: line.withTax ?? draft.pricesIncludeTax };
}

const hasOtherPrice = (line: LineDraft, offered: LineDraft): boolean =>
  !['', offered.unitPrice].includes(ownPriceOf(line));

const lacksOnlyName = (line: LineDraft, offered: LineDraft): boolean =>
  line.description === '' &&
  line.discount === offered.discount &&
  (!offered.unitPrice || !hasOtherPrice(line, offered));

export const isOneMore = (line: LineDraft, offered: LineDraft): boolean =>
  line.description === offered.description &&
  line.discount === offered.discount &&
  line.unitPrice === offered.unitPrice &&
  /^\d+$/.test(line.quantity);
