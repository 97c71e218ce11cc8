import type { InvoiceType } from '@einvoice/core/api/invoice';
import { FieldErrors } from '@einvoice/core/field-errors';
import { readLines } from '@einvoice/core/invoices/lines';
import { grossLines } from '@einvoice/core/invoices/pricing';
import { requestOf, type SaleValues, type Edit } from './values';
import {
  hasMenuPrice,
  isBlank,
  isOverwritten,
  repriced,
  taxPutIn,
  taxTakenOut,
  type LineValues,
} from './line-values';
import { taxTypeOf } from './tax-types';

/** Whether the sale's prices include tax. Null for a business sale that has no price yet. */
export function basisOf({ type, items, pricesIncludeTax }: SaleValues): boolean | null {
  if (type === 'B2C') return true;
  return items.some((line) => line.unitPrice) ? pricesIncludeTax : null;
}

/** Whether the basis is the cashier's choice or the buyer's own, rather than the device's usual one. */
export const hasOwnBasis = ({ basisChosen, filled }: SaleValues): boolean =>
  basisChosen || filled !== null;

/** Null for a typed price. */
const basisOfLine = (line: LineValues): boolean | null =>
  isOverwritten(line) ? null : line.withTax;

/** Moves the sale to a basis, with those lines at the same total. Null if one has no exact price there. */
function moveBasis(values: SaleValues, withTax: boolean, lines: LineValues[]): Edit | null {
  const moving = lines.filter((line) => basisOfLine(line) === !withTax);
  if (moving.length === 0) return { pricesIncludeTax: withTax };
  const items = values.items.map((line) =>
    moving.includes(line) ? repriced(line, withTax, taxTypeOf(line, values)) : line,
  );
  return items.every((line) => line !== null) ? { items, pricesIncludeTax: withTax } : null;
}

/**
 * Typed prices keep their figures. Those from the menu, a suggestion or an earlier invoice keep
 * their total, and hold the sale to their own basis if they must.
 */
export function preferBasis(values: SaleValues, withTax: boolean): Edit {
  const restored = withTax ? withTypedFigures(values) : {};
  const { items = values.items } = restored;
  // An amount or a coupon that was typed beside the menu's prices includes tax, as they do.
  const typedWithTax =
    isOnMenuBasis(values) && items.some((line) => line.unitPrice && basisOfLine(line) === null);
  const moved = !withTax && typedWithTax ? null : moveBasis({ ...values, items }, withTax, items);
  return { ...restored, pricesIncludeTax: !withTax, ...moved, heldWithTax: !withTax && !moved };
}

/** Gives typed prices their own figures back, if a product had their tax put in. */
function withTypedFigures({ items }: SaleValues): Edit {
  const wasTyped = (line: LineValues): boolean => line.beforeTax?.withTax === null;
  return items.some(wasTyped)
    ? { items: items.map((line) => (wasTyped(line) && taxTakenOut(line)) || line) }
    : {};
}

/** Once the prices that held the sale to including tax have gone, it is before tax again. */
export function releaseBasis({ type, heldWithTax, items: held }: SaleValues): Edit | null {
  if (type === 'B2C' || !heldWithTax) return null;
  const items = held.map((line) => (isBlank(line) ? line : taxTakenOut(line)));
  return items.every((line) => line !== null)
    ? { items, pricesIncludeTax: false, heldWithTax: false }
    : null;
}

/** The cashier's choice keeps every figure but the menu's. Null if the menu's prices rule it out. */
export const chooseBasis = (values: SaleValues, withTax: boolean): Edit | null =>
  moveBasis(values, withTax, values.items.filter(hasMenuPrice)) ??
  (withTax ? { items: withTaxAdded(values), pricesIncludeTax: true } : null);

/** Whether a business's typed prices include tax, as the menu's beside them do. */
export const isOnMenuBasis = ({ type, pricesIncludeTax, items }: SaleValues): boolean =>
  type === 'B2B' && pricesIncludeTax && items.some(hasMenuPrice);

/**
 * For a change of buyer. Prices from the menu or an earlier invoice keep their total. Typed ones
 * keep their figures, and for a new business are on this device's usual basis.
 */
export function rebase(values: SaleValues, type: InvoiceType, usuallyWithTax: boolean): Edit {
  const known = values.items.map(basisOfLine);
  if (type === 'B2C') {
    return values.pricesIncludeTax || !known.includes(false)
      ? withTypedFigures(values)
      : { items: withTaxAdded(values) };
  }
  if (hasOwnBasis(values))
    return preferBasis(values, values.pricesIncludeTax && !values.heldWithTax);
  return { pricesIncludeTax: known.includes(true) || usuallyWithTax };
}

/** The lines of a sale that is priced before tax, repriced with tax to the same total. */
export function withTaxAdded(values: SaleValues): LineValues[] {
  const priced = grossLines(readLines(requestOf(values), new FieldErrors()));
  const bySeq = new Map(priced.map((line) => [line.seq, line]));
  return values.items.map((line, index) => {
    const gross = bySeq.get(index + 1);
    return gross ? taxPutIn(line, gross) : line;
  });
}
