import type { InvoiceType } from '@einvoice/core/api/invoice';
import { FieldErrors } from '@einvoice/core/field-errors';
import { readLines } from '@einvoice/core/invoices/lines';
import { grossLines } from '@einvoice/core/invoices/pricing';
import { requestOf, type Draft, type Edit } from './draft';
import { hasMenuPrice, isOverwritten, repeatedLine, repriced, type LineDraft } from './line-draft';
import { taxTypeOf } from './tax-types';

/** Whether the sale's prices include tax. Null for a business sale that has no price yet. */
export function basisOf({ type, items, pricesIncludeTax }: Draft): boolean | null {
  if (type === 'B2C') return true;
  return items.some((line) => line.unitPrice) ? pricesIncludeTax : null;
}

/** Whether the basis is the cashier's choice or the buyer's own, rather than the device's usual one. */
export const hasOwnBasis = ({ basisChosen, filled }: Draft): boolean =>
  basisChosen || filled !== null;

/** Null for a typed price. */
const basisOfLine = (line: LineDraft): boolean | null =>
  isOverwritten(line) ? null : line.withTax;

/** Moves the sale to a basis, with those lines at the same total. Null if one has no exact price there. */
function moveBasis(draft: Draft, withTax: boolean, lines: LineDraft[]): Edit | null {
  const moving = lines.filter((line) => basisOfLine(line) === !withTax);
  if (moving.length === 0) return { pricesIncludeTax: withTax };
  const items = draft.items.map((line) =>
    moving.includes(line) ? repriced(line, withTax, taxTypeOf(line, draft)) : line,
  );
  return items.every((line) => line !== null) ? { items, pricesIncludeTax: withTax } : null;
}

/**
 * Typed prices keep their figures. Those from the menu, a suggestion or an earlier invoice keep
 * their total, and hold the sale to their own basis if they must.
 */
export const preferBasis = (draft: Draft, withTax: boolean): Edit =>
  moveBasis(draft, withTax, draft.items) ?? { pricesIncludeTax: !withTax };

/** The cashier's choice keeps every figure but the menu's. Null if the menu's prices rule it out. */
export const chooseBasis = (draft: Draft, withTax: boolean): Edit | null =>
  moveBasis(draft, withTax, draft.items.filter(hasMenuPrice)) ??
  (withTax ? { items: withTaxAdded(draft), pricesIncludeTax: true } : null);

/** Whether a business's typed prices include tax, as the menu's beside them do. */
export const isOnMenuBasis = ({ type, pricesIncludeTax, items }: Draft): boolean =>
  type === 'B2B' && pricesIncludeTax && items.some(hasMenuPrice);

/**
 * For a change of buyer. Prices from the menu or an earlier invoice keep their total. Typed ones
 * keep their figures, and for a new business are on this device's usual basis.
 */
export function rebase(draft: Draft, type: InvoiceType, usuallyWithTax: boolean): Edit {
  const known = draft.items.map(basisOfLine);
  if (type === 'B2C') {
    return draft.pricesIncludeTax || !known.includes(false) ? {} : { items: withTaxAdded(draft) };
  }
  if (hasOwnBasis(draft)) return preferBasis(draft, draft.pricesIncludeTax);
  return { pricesIncludeTax: known.includes(true) || usuallyWithTax };
}

/** The lines of a sale that is priced before tax, repriced with tax to the same total. */
export function withTaxAdded(draft: Draft): LineDraft[] {
  const items = [...draft.items];
  for (const line of grossLines(readLines(requestOf(draft), new FieldErrors()))) {
    items[line.seq - 1] = repeatedLine(line, true);
  }
  return items;
}
