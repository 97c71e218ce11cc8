import type { Cause } from '@einvoice/core/imports/faults';
import { badFile, isFilled, LAST_COLUMN, LAST_ROW, type Row } from '../sheet';
import type { Attributes, Listener } from './parts';

/** What cells refer to by position. */
interface Tables {
  strings: string[];
  formats: string[];
}

type Cell = [text: string, flaw?: Cause];

const DIGITS_KEPT = 15;

/** Gives each string, which may be made of several runs of text, without its phonetic guide. */
export function stringListener(): Listener<string> {
  const runs: string[] = [];
  return {
    close(name, _attributes, text) {
      if (name === 't') runs.push(text);
      else if (name === 'rPh') runs.pop();
      if (name !== 'si' && name !== 'is') return undefined;
      // This is how a control character, such as a carriage return, is written.
      return runs
        .splice(0)
        .join('')
        .replace(/_x([\dA-F]{4})_/g, (_, hex: string) => String.fromCharCode(parseInt(hex, 16)));
    },
  };
}

function readNumber(stored: string, format: string): Cell {
  const value = Number(stored);
  if (!Number.isFinite(value)) return [stored];
  if (Math.abs(value) >= 10 ** DIGITS_KEPT) return [String(value), 'too_many_digits'];
  if (/[ymdhs]/i.test(format) && Math.abs(value) < 3e6) {
    return [new Date(Date.UTC(1899, 11, 30 + value)).toISOString().slice(0, 10), 'became_date'];
  }
  // Further digits are noise of binary arithmetic, which the spreadsheet does not show.
  const text = String(Number(value.toPrecision(DIGITS_KEPT)));
  return [/^0+$/.test(format) && /^\d+$/.test(text) ? text.padStart(format.length, '0') : text];
}

function readCell(
  { t: type = 'n', s: style = '0' }: Attributes,
  stored: string,
  formula: string | null,
  { strings, formats }: Tables,
): Cell {
  if (!stored) return formula === null || type === 'str' ? [''] : [`=${formula}`, 'formula_failed'];
  if (type === 'n') return readNumber(stored, formats[Number(style)] ?? '');
  if (type === 'b') return [stored === '1' ? 'TRUE' : 'FALSE'];
  if (type === 'd') return [stored.slice(0, 10), 'became_date'];
  if (type === 'e') return [stored, 'formula_failed'];
  const text = type === 's' ? strings[Number(stored)] : stored;
  if (text === undefined) throw badFile('unreadable');
  return [text];
}

/** `C7` is in column 2. */
function columnOf(place: string): number {
  let column = 0;
  for (let at = 0; place.charCodeAt(at) > 64; at++)
    column = column * 26 + place.charCodeAt(at) - 64;
  if (column < 1 || column > LAST_COLUMN) throw badFile('unreadable');
  return column - 1;
}

/** Gives each row that is not empty. A formula counts as the result that was saved with it. */
export function rowListener(tables: Tables): Listener<Row> {
  const inline = stringListener();
  let row: Row = { number: 0, cells: [] };
  let stored = '';
  let formula: string | null = null;

  function addCell(attributes: Attributes): void {
    const [text, flaw] = readCell(attributes, stored, formula, tables);
    [stored, formula] = ['', null];
    if (attributes.r && !text) return;
    const column = attributes.r ? columnOf(attributes.r) : row.cells.length;
    while (row.cells.length < column) row.cells.push('');
    row.cells[column] = text;
    if (flaw) (row.flaws ??= {})[column] = flaw;
  }

  return {
    open(name, { r }) {
      if (name !== 'row') return;
      const number = r ? parseInt(r, 10) : row.number + 1;
      if (!(number > row.number && number <= LAST_ROW)) throw badFile('unreadable');
      row = { number, cells: [] };
    },
    close(name, attributes, text) {
      if (name === 'row') return row.cells.some(isFilled) ? row : undefined;
      if (name === 'c') addCell(attributes);
      else if (name === 'v') stored = text;
      else if (name === 'f') formula = text;
      else stored = inline.close(name, attributes, text) ?? stored;
      return undefined;
    },
  };
}
