import type { TaxType } from '@einvoice/core/api/terms';
import type { SaleValues, Edit } from './values';
import { isBlank, isDiscount, suggestionOn, type LineValues } from './line-values';

type TaxedLines = Pick<SaleValues, 'items' | 'taxType'>;

const taxTypeOfGoods = (line: LineValues): TaxType =>
  line.taxType ?? suggestionOn(line)?.taxType ?? 'taxable';

/** Unless the cashier says otherwise, typed goods are taxable and a discount comes off taxable goods first. */
export function taxTypeOf(line: LineValues, { items, taxType }: TaxedLines): TaxType {
  if (taxType !== 'mixed') return taxType;
  if (!isDiscount(line)) return taxTypeOfGoods(line);
  const sold = items.filter((other) => !isBlank(other) && !isDiscount(other)).map(taxTypeOfGoods);
  return line.taxType ?? (sold.includes('taxable') ? 'taxable' : (sold[0] ?? 'taxable'));
}

export const hasZeroRated = (values: SaleValues): boolean =>
  values.taxType === 'zero' ||
  values.items.some((line) => !isBlank(line) && taxTypeOf(line, values) === 'zero');

/** Lets each line have its own tax type, starting from the one that it has now. */
export function byLine({ items, taxType }: TaxedLines): TaxedLines {
  if (taxType === 'mixed') return { items, taxType };
  return {
    items: items.map((line) => ({ ...line, taxType: isDiscount(line) ? null : taxType })),
    taxType: 'mixed',
  };
}

/** Choosing one type for the whole sale by mistake, and then By line again, loses no line's own. */
export function chooseTaxType(values: SaleValues, taxType: SaleValues['taxType']): Edit {
  if ((taxType === 'mixed') === (values.taxType === 'mixed')) return { taxType };
  const items = values.items.map((line) =>
    line.taxType || isDiscount(line) ? line : { ...line, taxType: taxTypeOf(line, values) },
  );
  return { items, taxType };
}
