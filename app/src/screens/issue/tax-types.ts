import type { TaxType } from '@einvoice/core/api/terms';
import type { Draft, Edit } from './draft';
import { isBlank, isDiscount, type LineDraft } from './line-draft';

type TaxedLines = Pick<Draft, 'items' | 'taxType'>;

/** Unless the cashier says otherwise, goods are taxable and a discount comes off taxable goods first. */
export function taxTypeOf(line: LineDraft, { items, taxType }: TaxedLines): TaxType {
  if (taxType !== 'mixed') return taxType;
  if (line.taxType || !isDiscount(line)) return line.taxType ?? 'taxable';
  const sold = items
    .filter((other) => !isBlank(other) && !isDiscount(other))
    .map((goods) => goods.taxType ?? 'taxable');
  return sold.includes('taxable') ? 'taxable' : (sold[0] ?? 'taxable');
}

export const hasZeroRated = (draft: Draft): boolean =>
  draft.taxType === 'mixed'
    ? draft.items.some((line) => line.taxType === 'zero' && !isBlank(line))
    : draft.taxType === 'zero';

/** Lets each line have its own tax type, starting from the one that it has now. */
export function byLine({ items, taxType }: TaxedLines): TaxedLines {
  if (taxType === 'mixed') return { items, taxType };
  return {
    items: items.map((line) => ({ ...line, taxType: isDiscount(line) ? null : taxType })),
    taxType: 'mixed',
  };
}

export const chooseTaxType = (draft: Draft, taxType: Draft['taxType']): Edit =>
  taxType === 'mixed' ? byLine(draft) : { taxType };
