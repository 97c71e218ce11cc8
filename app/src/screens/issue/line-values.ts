import type { Line, LineRequest } from '@einvoice/core/api/invoice';
import type { Product } from '@einvoice/core/api/product';
import type { TaxType } from '@einvoice/core/api/terms';
import { FieldErrors } from '@einvoice/core/field-errors';
import { GOODS, readLines } from '@einvoice/core/invoices/lines';
import { tidyFigure } from '@einvoice/core/money';

// What an unnamed discount is called on the invoice, which is in Chinese whatever the app speaks.
export const DISCOUNT = '折扣';

type Sold = Pick<Line, 'description' | 'unitPrice' | 'taxType'>;

/** Something sold before, or a product of the menu. */
type Suggestion = Sold & { productId?: string; unit?: string | null };

export interface LineValues {
  description: string;
  quantity: string;
  unitPrice: string;
  /** Null leaves it to `unitOf`. */
  unit: string | null;
  /** Its figure is taken off, whether or not a minus sign is typed. */
  discount: boolean;
  /** Counts while the sale's tax type is `mixed`. Null leaves it to `taxTypeOf`. */
  taxType: TaxType | null;
  /** Whether the price includes tax, if it comes from the menu or an earlier invoice. */
  withTax: boolean | null;
  /** The suggestion that filled the line. */
  suggested?: Suggestion;
  /** Keeps a till's own amount and unit, for a line that repeats one. */
  original?: Line;
  /** The price as it was before its tax was put in. */
  beforeTax?: Pick<LineValues, 'unitPrice' | 'withTax' | 'suggested' | 'original'>;
}

export const blankLine = (): LineValues => ({
  description: '',
  quantity: '1',
  unitPrice: '',
  unit: null,
  discount: false,
  taxType: null,
  withTax: null,
});

const unsigned = (figure: string): string => figure.replace(/^-/, '');

const soldLine = ({ description, unitPrice, taxType }: Sold, withTax: boolean): LineValues => ({
  ...blankLine(),
  description,
  unitPrice: unsigned(unitPrice),
  discount: unitPrice.startsWith('-'),
  withTax: taxType === 'taxable' ? withTax : null,
});

export const suggestedLine = (suggested: Sold, withTax: boolean): LineValues => ({
  ...soldLine(suggested, withTax),
  suggested,
});

export function productLine({ id, name, price, taxType, unit }: Product): LineValues {
  const named = { description: name, unitPrice: String(price) };
  const suggested = { ...named, taxType, unit, productId: id };
  return { ...blankLine(), ...named, withTax: true, suggested };
}

export const repeatedLine = (original: Line, withTax: boolean): LineValues => ({
  ...soldLine(original, withTax),
  quantity: original.quantity,
  taxType: original.taxType,
  original,
});

// A name that was only added to, as with a size, is still the same item's.
const isStill = (line: LineValues, sold: Sold): boolean =>
  line.description.includes(sold.description);

/** The line's suggestion, until another name is typed over it. */
export const suggestionOn = (line: LineValues): Suggestion | undefined =>
  line.suggested && isStill(line, line.suggested) ? line.suggested : undefined;

/** Empty while the line has the price that a suggestion gave it. */
export const ownPriceOf = ({ suggested, unitPrice }: LineValues): string =>
  suggested && unitPrice === unsigned(suggested.unitPrice) ? '' : unitPrice;

export const hasMenuPrice = (line: LineValues): boolean =>
  Boolean(line.suggested?.productId) && !ownPriceOf(line);

/** The typed unit, or else that of the product or the earlier line that this one still names. */
export function unitOf(line: LineValues): string {
  const source = line.original ?? line.suggested;
  return line.unit ?? ((source && isStill(line, source) && source.unit) || '');
}

/** Whether nothing is left of the suggestion that filled the line. */
export const isOverwritten = (line: LineValues): boolean =>
  Boolean(line.suggested && !suggestionOn(line) && ownPriceOf(line));

/** A discount is never blank, so that a sale cannot go out with its figure forgotten. */
export const isBlank = (line: LineValues): boolean =>
  !line.discount && !(line.description + line.unitPrice).trim();

export const isDiscount = (line: LineValues): boolean =>
  line.discount || tidyFigure(line.unitPrice).startsWith('-');

export function lineRequest(line: LineValues): LineRequest {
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
    unit: unitOf(line).trim() || undefined,
  };
}

/** The line as the server would read it, if it can be read. */
export const readLine = (line: LineValues): Line | undefined =>
  readLines({ type: 'B2C', items: [lineRequest(line)] }, new FieldErrors())[0];

/** The line on the other basis, if whole dollars give the same total there: 2,100 and 2,000. */
export function repriced(line: LineValues, withTax: boolean, taxType: TaxType): LineValues | null {
  if (taxType !== 'taxable') return { ...line, withTax };
  const [from, to] = withTax ? [20, 21] : [21, 20];
  const price = tidyFigure(line.unitPrice);
  if (Number(price) % from !== 0 || (readLine(line)?.amount ?? 0) % from !== 0) return null;
  const scaled = (figure: string): string => figure && String((Number(figure) / from) * to);
  const suggested = line.suggested && {
    ...line.suggested,
    unitPrice: scaled(line.suggested.unitPrice),
  };
  return { ...line, withTax, unitPrice: scaled(price), suggested };
}

/** The line at the price of `gross`. A product's line stays that product's. */
export function taxPutIn(line: LineValues, gross: Line): LineValues {
  const { unitPrice, withTax, suggested, original } = line;
  const atItsPrice = suggested && !ownPriceOf(line);
  return {
    ...repeatedLine(gross, true),
    suggested: atItsPrice ? { ...suggested, unitPrice: gross.unitPrice } : undefined,
    beforeTax: { unitPrice, withTax, suggested, original },
  };
}

/** Undoes that, unless another price has been typed since. */
export function taxTakenOut({ beforeTax, ...line }: LineValues): LineValues | null {
  const untouched = line.unitPrice === unsigned(line.original?.unitPrice ?? '');
  return beforeTax && untouched ? { ...line, ...beforeTax } : null;
}
