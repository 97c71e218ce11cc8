import type { InvoiceType } from '@einvoice/core/api/invoice';
import { FieldErrors } from '@einvoice/core/field-errors';
import { readLines } from '@einvoice/core/invoices/lines';
import { grossLines } from '@einvoice/core/invoices/pricing';
import { requestOf, type Draft, type Edit } from './draft';
import { isOverwritten, repeatedLine, type LineDraft } from './line-draft';

/** Whether the sale's prices include tax. Null for a business sale that has no price yet. */
export function basisOf({ type, items, pricesIncludeTax }: Draft): boolean | null {
  if (type === 'B2C') return true;
  return items.some((line) => line.unitPrice) ? pricesIncludeTax : null;
}

/**
 * For a change of buyer. Prices from the menu or an earlier invoice keep their total. Typed ones
 * keep their figures, and for a business are on this device's usual basis.
 */
export function rebase(draft: Draft, type: InvoiceType, usuallyWithTax: boolean): Edit {
  const known = draft.items.filter((line) => !isOverwritten(line)).map((line) => line.withTax);
  if (type === 'B2B') return { pricesIncludeTax: known.includes(true) || usuallyWithTax };
  return draft.pricesIncludeTax || !known.includes(false) ? {} : { items: withTaxAdded(draft) };
}

/** The lines of a sale that is priced before tax, repriced with tax to the same total. */
export function withTaxAdded(draft: Draft): LineDraft[] {
  const items = [...draft.items];
  for (const line of grossLines(readLines(requestOf(draft), new FieldErrors()))) {
    items[line.seq - 1] = repeatedLine(line, true);
  }
  return items;
}
