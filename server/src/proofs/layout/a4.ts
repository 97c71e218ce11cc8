import type { InvoiceDocument } from '@einvoice/core/api/invoice';
import { TAX_TYPES } from '@einvoice/core/api/terms';
import { declared, subtotal } from '@einvoice/core/invoices/pricing';
import { formatNumber } from '@einvoice/core/text';
import { taiwanDate } from '@einvoice/core/time';
import type { Paper } from '../paper';
import type { Block, Page } from './block';
import { fieldRows, letterhead, sheetPages, totalsTable, withLastColumn } from './sheet';
import { columns, wrapCells } from './table';
import { BUYER_FORMAT, capitalNumerals, quantityWithUnit, TAX_TYPE_NAMES, TITLES } from './wording';

const ITEMS = columns([560, 'left'], [200, 'right'], [220, 'right'], [220, 'right'], [240, 'left']);

const head = ({ invoice, seller, copy, marks }: Paper, pageLabel: string): Block[] => [
  ...letterhead(seller.name, TITLES[copy], taiwanDate(invoice.issuedAt), marks),
  ...fieldRows([
    [`發票號碼：${invoice.number}`, `格式：${BUYER_FORMAT}`],
    [`買方：${invoice.buyerName ?? ''}`],
    [`統一編號：${invoice.buyerTaxId}`],
    [`地址：${invoice.buyerAddress ?? ''}`, pageLabel],
    ...(invoice.orderId ? [[`訂單編號：${invoice.orderId}`]] : []),
  ]),
];

function itemRows(invoice: InvoiceDocument): Generator<string[], undefined> {
  const rows = declared(invoice)
    .items.values()
    .flatMap((line) =>
      wrapCells(ITEMS, [
        line.description +
          (invoice.taxType === 'mixed' ? `（${TAX_TYPE_NAMES[line.taxType]}）` : ''),
        quantityWithUnit(line),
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
  ];
  // The seller's details, printed in this box, stand in for the stamp.
  const stamp = [
    '營業人蓋統一發票專用章',
    `賣方：${seller.name}`,
    `統一編號：${seller.taxId}`,
    `地址：${seller.address}`,
  ];
  return totalsTable(totals, stamp);
}

/** The authority's format 2 (格式二) for business buyers: no codes, and totals on the last page. */
export const a4Pages = (paper: Paper): Iterable<Page> =>
  sheetPages({
    head: (pageLabel) => head(paper, pageLabel),
    spans: ITEMS,
    titles: ['品名', '數量', '單價', '金額', '備註'],
    rows: () => itemRows(paper.invoice),
    foot: foot(paper),
  });
