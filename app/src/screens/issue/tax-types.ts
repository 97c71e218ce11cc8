import type { TaxType } from '@einvoice/core/api/terms';
import type { Draft, Edit } from './draft';
import { isBlank, isDiscount, suggestionOn, type LineDraft } from './line-draft';

type TaxedLines = Pick<Draft, 'items' | 'taxType'>;

const taxTypeOfGoods = (line: LineDraft): TaxType =>
  line.taxType ?? suggestionOn(line)?.taxType ?? 'taxable';

/** Unless the cashier says otherwise, typed goods are taxable and a discount comes off taxable goods first. */
export function taxTypeOf(line: LineDraft, { items, taxType }: TaxedLines): TaxType {
  if (taxType !== 'mixed') return taxType;
  if (!isDiscount(line)) return taxTypeOfGoods(line);
  const sold = items.filter((other) => !isBlank(other) && !isDiscount(other)).map(taxTypeOfGoods);
  return line.taxType ?? (sold.includes('taxable') ? 'taxable' : (sold[0] ?? 'taxable'));
}

export const hasZeroRated = (draft: Draft): boolean =>
  draft.taxType === 'zero' ||
  draft.items.some((line) => !isBlank(line) && taxTypeOf(line, draft) === 'zero');

/** Lets each line have its own tax type, starting from the one that it has now. */
export function byLine({ items, taxType }: TaxedLines): TaxedLines {
  if (taxType === 'mixed') return { items, taxType };
  return {
    items: items.map((line) => ({ ...line, taxType: isDiscount(line) ? null : taxType })),
    taxType: 'mixed',
  };
}

/** Choosing one type for the whole sale by mistake, and then By line again, loses no line's own. */
export function chooseTaxType(draft: Draft, taxType: Draft['taxType']): Edit {
  if ((taxType === 'mixed') === (draft.taxType === 'mixed')) return { taxType };
  const items = draft.items.map((line) =>
    line.taxType || isDiscount(line) ? line : { ...line, taxType: taxTypeOf(line, draft) },
  );
  return { items, taxType };
}
