import type { InvoiceDocument } from '@einvoice/core/api/invoice';
import { TAX_TYPES } from '@einvoice/core/api/terms';
import { declared, subtotal } from '@einvoice/core/invoices/pricing';
import { formatNumber } from '@einvoice/core/text';
import { taiwanDate } from '@einvoice/core/time';
import type { Paper } from '../paper';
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
import { BUYER_FORMAT, capitalNumerals, TAX_TYPE_NAMES, TITLES } from './wording';

const SHEET = { width: mm(210), height: mm(297), left: mm(15), top: mm(15) };
const WIDTH = SHEET.width - 2 * SHEET.left;
const STAMP_WIDTH = 460;

const HEAD = columns([1080, 'left'], [360, 'right']);
const ITEMS = columns([560, 'left'], [200, 'right'], [220, 'right'], [220, 'right'], [240, 'left']);
const TOTALS = columns([340, 'left'], [640, 'right'], [STAMP_WIDTH, 'left']);

function head({ invoice, seller, copy, marks }: Paper, page: number, pages: number): Block[] {
  const centred = (text: string, style = CELL_STYLE, height = ROW_HEIGHT): Block =>
    block(height, [place(text, style, { x: 0, width: WIDTH, align: 'centre' }, height)]);
  const name = wrapCells(columns([WIDTH, 'centre']), [seller.name]).flat();
  const fields = [
    [`發票號碼：${invoice.number}`, `格式：${BUYER_FORMAT}`],
    [`買方：${invoice.buyerName ?? ''}`],
    [`統一編號：${invoice.buyerTaxId}`],
    ['地址：', `第 ${page} 頁/共 ${pages} 頁`],
  ];
  return [
    ...name.map((line) => centred(line)),
    centred(TITLES[copy], bold(52), 76),
    centred(taiwanDate(invoice.issuedAt)),
    centred(marks.join('・'), bold(44), 60),
    ...fields.flatMap((cells) => wrapCells(HEAD, cells)).map((cells) => plainRow(HEAD, cells)),
    ...ruledRows(ITEMS, [['品名', '數量', '單價', '金額', '備註']], WIDTH),
    bottomRule(WIDTH),
  ];
}

/** Runs texts down the table's last column, adding rows if they outlast the others. */
function* withLastColumn(
  spans: Span[],
  rows: Iterable<string[]>,
  texts: string[],
): Generator<string[], undefined> {
  const lines = texts.flatMap((text) => wrapCells(spans.slice(-1), [text]).flat());
  for (const cells of rows) yield cells.with(-1, lines.shift() ?? '');
  for (const line of lines) yield spans.map(() => '').with(-1, line);
}

function itemRows(invoice: InvoiceDocument): Generator<string[], undefined> {
  const rows = declared(invoice)
    .items.values()
    .flatMap((line) =>
      wrapCells(ITEMS, [
        line.description +
          (invoice.taxType === 'mixed' ? `（${TAX_TYPE_NAMES[line.taxType]}）` : ''),
        formatNumber(line.quantity) + (line.unit ?? ''),
        formatNumber(line.unitPrice),
        formatNumber(line.amount),
      ]),
    );
  return withLastColumn(ITEMS, rows, [invoice.remark ?? '']);
}

function foot({ invoice, seller }: Paper): Block[] {
  const { items, salesAmount, taxAmount, totalAmount } = declared(invoice);
  const used = TAX_TYPES.filter((type) => items.some(({ taxType }) => taxType === type));
  const ticks = TAX_TYPES.map(
    (type) => `${used.includes(type) ? '✓' : '□'} ${TAX_TYPE_NAMES[type]}`,
  );
  const split = used.map((type) => [
    `${TAX_TYPE_NAMES[type]}銷售額`,
    formatNumber(subtotal(items, type)),
  ]);
  const totals = [
    ...(used.length > 1 ? split : []),
    ['銷售額合計', formatNumber(salesAmount)],
    ['課稅別', ticks.join('      ')],
    ['營業稅', formatNumber(taxAmount)],
    ['總計', formatNumber(totalAmount)],
    ['總計新台幣(中文大寫)', `${capitalNumerals(totalAmount)}元整`],
  ].flatMap((cells) => wrapCells(TOTALS, cells));
  // The seller's details, printed in this box, stand in for the stamp.
  const stamp = [
    '營業人蓋統一發票專用章',
    `賣方：${seller.name}`,
    `統一編號：${seller.taxId}`,
    `地址：${seller.address}`,
  ];
  const rows = withLastColumn(TOTALS, totals, stamp).flatMap((cells, index) =>
    ruledRows(TOTALS, [cells], index > 0 && index < totals.length ? WIDTH - STAMP_WIDTH : 0),
  );
  return [...rows, bottomRule(WIDTH)];
}

/** The authority's format 2 (格式二) for business buyers: no codes, and totals on the last page. */
export function* a4Pages(paper: Paper): Iterable<Page> {
  // Wrapped once to count the pages and again to fill them, since there can be 150,000 rows.
  const rowCount = itemRows(paper.invoice).reduce((count) => count + 1, 0);
  const rows = itemRows(paper.invoice);
  const totals = foot(paper);
  const room = SHEET.height - 2 * SHEET.top - heightOf(head(paper, 1, 1));
  const rowsPerPage = Math.floor(room / ROW_HEIGHT);
  const pages = Math.ceil((rowCount + heightOf(totals) / ROW_HEIGHT) / rowsPerPage);

  for (let page = 1; page <= pages; page++) {
    const body = Array.from({ length: rowsPerPage }, () => rows.next().value).filter(
      (cells) => cells !== undefined,
    );
    const blocks = [
      ...head(paper, page, pages),
      ...ruledRows(ITEMS, body),
      bottomRule(WIDTH),
      ...(page === pages ? totals : []),
    ];
    yield { ...SHEET, blocks };
  }
}
