import { TAX_TYPES, type TaxType } from '@einvoice/core/api/terms';
import { tidyFigure } from '@einvoice/core/money';
import { TAX_TYPE_NAMES } from '@einvoice/core/products/spreadsheet';
import { tidyCode } from '@einvoice/core/text';
import { isFilled } from './sheet';

const MAX_TITLE_LENGTH = 100;

/** Marks of no width come along when text is copied from a web page. */
export const visible = (text: string): string => text.replace(/\p{Cf}/gu, '');

/** Spreadsheets keep a cell as text by writing '0123 or ="0123". */
export function tidyCell(cell: string): string {
  if (!/^[\s'=]|[\p{Cc}\p{Cs}]|\s$/u.test(cell)) return cell;
  return (
    cell
      .trim()
      .replace(/[\t\r\n]+/g, ' ')
      .replace(/^'(?=[\d.=+@/-])/, '')
      .replace(/^="(.*)"$/, '$1')
      // PostgreSQL can store neither a NUL nor half a surrogate pair.
      .replace(/[\0\p{Cs}]/gu, '\uFFFD')
  );
}

export const asTitle = (cell = ''): string => tidyCell(cell.slice(0, MAX_TITLE_LENGTH));

/** `售價（含稅）*` is `售價`. */
export const tidyTitle = (title: string): string =>
  tidyCode(visible(asTitle(title))).replace(/\((含稅|元|必填|選填|NT\$|NTD|TWD)\)|[\s_*]/g, '');

/** `NT$1,200` and `1200元` are `1200`. `-NT$50` and the accountant's `(50)` are `-50`. */
export const tidyMoney = (cell: string): string =>
  tidyFigure(
    tidyCode(visible(cell))
      .replace(/^\((.*)\)$/, '-$1')
      .replace('−', '-')
      .replace(/(?<=\d)[\u00A0\u202F](?=\d)/g, ',')
      .replace(/^(-?)(?:NT[D$]?|TWD|\$|\+)\s*|(?:元|NTD|TWD)$/g, '$1'),
  );

/** By its name, or by its number in MIG. */
export const taxTypeNamed = (cell: string): TaxType | undefined =>
  TAX_TYPES.find((type, at) =>
    [type.toUpperCase(), TAX_TYPE_NAMES[type], String(at + 1)].includes(tidyCode(cell)),
  );

/** A long number that a spreadsheet has saved as it shows it, such as `1.2E+13`. */
export const isRounded = (cell: string): boolean => /^\d([.,]\d+E\+?|E\+)\d+$/i.test(cell);

const TOTALS = /^(合計|總計|小計|總和|加總|(SUB|GRAND)?TOTALS?):?(\(?共?\d+筆\)?)?$/;

/** Whether a row is a total, or the header again. */
export function isSummary(cells: string[], header: string[]): boolean {
  const first = cells.findIndex(isFilled);
  const repeats = (at: number): boolean => cells[at]?.trim() === (header[at] ?? '').trim();
  return TOTALS.test(tidyTitle(cells[first] ?? '')) || cells.every((_, at) => repeats(at));
}

/** Whether a comma seems to have cut a cell in two, as it does an unquoted 1,200. */
export const isShifted = (cells: string[], width: number): boolean =>
  cells.length > width &&
  (cells.slice(width).some(isFilled) || /(^|\n)\D{0,3}\d{1,3}\n\d{3}\b/.test(cells.join('\n')));
