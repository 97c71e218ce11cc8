import type { Line, LineRequest } from '@einvoice/core/api/invoice';
import type { TaxType } from '@einvoice/core/api/terms';
import { tidyFigure } from '@einvoice/core/money';

// What an unnamed line is called on the invoice, which is in Chinese whatever the app speaks.
export const GOODS = '商品';
export const DISCOUNT = '折扣';

export interface LineDraft {
  description: string;
  quantity: string;
  unitPrice: string;
  /** Its figure is taken off, whether or not a minus sign is typed. */
  discount: boolean;
  /** Counts while the sale's tax type is `mixed`. Null leaves it to `taxTypeOf`. */
  taxType: TaxType | null;
  /** Whether the price includes tax, if it comes from an earlier invoice. */
  withTax: boolean | null;
  /** Keeps a till's own amount and unit, for a line that repeats one. */
  original?: Line;
}

export const blankLine = (): LineDraft => ({
  description: '',
  quantity: '1',
  unitPrice: '',
  discount: false,
  taxType: null,
  withTax: null,
});

const unsigned = (figure: string): string => figure.replace(/^-/, '');

/** One unit of something that was sold before. */
export const soldLine = (
  { description, unitPrice, taxType }: Pick<Line, 'description' | 'unitPrice' | 'taxType'>,
  withTax: boolean,
): LineDraft => ({
  description,
  quantity: '1',
  unitPrice: unsigned(unitPrice),
  discount: unitPrice.startsWith('-'),
  taxType,
  withTax: taxType === 'taxable' ? withTax : null,
});

export const repeatedLine = (original: Line, withTax: boolean): LineDraft => ({
  ...soldLine(original, withTax),
  quantity: original.quantity,
  original,
});

/** A discount is never blank, so that a sale cannot go out with its figure forgotten. */
export const isBlank = (line: LineDraft): boolean =>
  !line.discount && !(line.description + line.unitPrice).trim();

export const isDiscount = (line: LineDraft): boolean =>
  line.discount || tidyFigure(line.unitPrice).startsWith('-');

export function lineRequest(line: LineDraft): LineRequest {
  const { description, original } = line;
  const quantity = tidyFigure(line.quantity);
  const figure = tidyFigure(line.unitPrice);
  const unitPrice = line.discount && figure ? `-${unsigned(figure)}` : figure;
  const samePrice = original?.quantity === quantity && original.unitPrice === unitPrice;
  const unnamed = isDiscount(line) ? DISCOUNT : GOODS;
  return {
    description: description.trim() ? description : unnamed,
    quantity,
    unitPrice,
    amount: samePrice ? original.amount : null,
    unit: original?.unit,
  };
}
