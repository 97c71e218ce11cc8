import { block, heightOf, mm, type Block, type Page } from './block';
import {
  bottomRule,
  CELL_STYLE,
  columns,
  plainRow,
  ROW_HEIGHT,
  ruledRows,
  wrapCells,
} from './table';
import { bold, place, type Span } from './text';

// The parts that every A4 form is made of.

const SHEET = { width: mm(210), height: mm(297), left: mm(15), top: mm(15) };
const WIDTH = SHEET.width - 2 * SHEET.left;
const STAMP_WIDTH = 460;

const FIELDS = columns([1080, 'left'], [360, 'right']);
const TOTALS = columns([340, 'left'], [640, 'right'], [STAMP_WIDTH, 'left']);

const centred = (text: string, style = CELL_STYLE, height = ROW_HEIGHT): Block =>
  block(height, [place(text, style, { x: 0, width: WIDTH, align: 'centre' }, height)]);

export const letterhead = (
  seller: string,
  title: string,
  date: string,
  marks: string[],
): Block[] => [
  ...wrapCells(columns([WIDTH, 'centre']), [seller])
    .flat()
    .map((line) => centred(line)),
  centred(title, bold(52), 76),
  centred(date),
  centred(marks.join('・'), bold(44), 60),
];

/** Lines without rules, each with a text at the left and perhaps one at the right. */
export const fieldRows = (fields: string[][]): Block[] =>
  fields.flatMap((cells) => wrapCells(FIELDS, cells)).map((cells) => plainRow(FIELDS, cells));

/** Runs texts down the table's last column, adding rows if they outlast the others. */
export function* withLastColumn(
  spans: Span[],
  rows: Iterable<string[]>,
  texts: string[],
): Generator<string[], undefined> {
  const lines = texts.flatMap((text) => wrapCells(spans.slice(-1), [text]).flat());
  for (const cells of rows) yield cells.with(-1, lines.shift() ?? '');
  for (const line of lines) yield spans.map(() => '').with(-1, line);
}

/** Labels and their figures, beside the box for a company's stamp. */
export function totalsTable(figures: string[][], stamp: string[]): Block[] {
  const totals = figures.flatMap((cells) => wrapCells(TOTALS, cells));
  const rows = withLastColumn(TOTALS, totals, stamp).flatMap((cells, index) =>
    ruledRows(TOTALS, [cells], index > 0 && index < totals.length ? WIDTH - STAMP_WIDTH : 0),
  );
  return [...rows, bottomRule(WIDTH)];
}

interface SheetForm {
  /** Above the table on every page. */
  head: (pageLabel: string) => Block[];
  spans: Span[];
  titles: string[];
  /** Called once to count the pages and again to fill them, since there can be 150,000 rows. */
  rows: () => IteratorObject<string[], undefined>;
  /** Below the table on the last page. */
  foot: Block[];
}

export function* sheetPages({ head, spans, titles, rows, foot }: SheetForm): Iterable<Page> {
  const top = (page: number, pages: number): Block[] => [
    ...head(`第 ${page} 頁/共 ${pages} 頁`),
    ...ruledRows(spans, [titles], WIDTH),
    bottomRule(WIDTH),
  ];
  const rowCount = rows().reduce((count) => count + 1, 0);
  const rowsLeft = rows();
  const room = SHEET.height - 2 * SHEET.top - heightOf(top(1, 1));
  const rowsPerPage = Math.floor(room / ROW_HEIGHT);
  const pages = Math.ceil((rowCount + heightOf(foot) / ROW_HEIGHT) / rowsPerPage);

  for (let page = 1; page <= pages; page++) {
    const body = Array.from({ length: rowsPerPage }, () => rowsLeft.next().value).filter(
      (cells) => cells !== undefined,
    );
    const blocks = [
      ...top(page, pages),
      ...ruledRows(spans, body),
      bottomRule(WIDTH),
      ...(page === pages ? foot : []),
    ];
    yield { ...SHEET, blocks };
  }
}
