import type { AllowanceLine } from '@einvoice/core/api/allowance';
import { formatNumber } from '@einvoice/core/text';
import { taiwanDate } from '@einvoice/core/time';
import type { AllowancePaper } from '../paper';
import type { Block, Page } from './block';
import { fieldRows, letterhead, sheetPages, totalsTable } from './sheet';
import { columns, wrapCells } from './table';
import { capitalNumerals, lineName, quantityWithUnit, TAX_TYPE_NAMES } from './wording';

const TITLE = '電子發票銷貨退回、進貨退出或折讓證明單證明聯';

// A refund's unit price often has seven decimals, so its column is wide.
// prettier-ignore
const ITEMS = columns(
  [410, 'left'], [190, 'right'], [280, 'right'], [230, 'right'], [190, 'right'], [140, 'centre'],
);

const head = (
  { invoice, allowance, seller, marks }: AllowancePaper,
  pageLabel: string,
): Block[] => [
  ...letterhead(seller.name, TITLE, taiwanDate(allowance.issuedAt), marks),
  ...fieldRows([
    [`折讓單號：${allowance.number}`],
    [`原開立銷貨發票單位：${seller.name}`],
    [`統一編號：${seller.taxId}`],
    [`地址：${seller.address}`],
    [`原發票號碼：${invoice.number}`],
    [`發票開立日期：${taiwanDate(invoice.issuedAt)}`, pageLabel],
  ]),
];

const itemRows = (line: AllowanceLine): string[][] =>
  wrapCells(ITEMS, [
    lineName(line),
    quantityWithUnit(line),
    formatNumber(line.unitPrice),
    formatNumber(line.amount - line.taxAmount),
    formatNumber(line.taxAmount),
    TAX_TYPE_NAMES[line.taxType],
  ]);

function foot({ invoice, allowance }: AllowancePaper): Block[] {
  const { salesAmount, taxAmount, totalAmount } = allowance;
  const totals = [
    ['未稅金額合計', formatNumber(salesAmount)],
    ['營業稅額合計', formatNumber(taxAmount)],
    ['含稅總計', formatNumber(totalAmount)],
    ['總計新台幣(中文大寫)', `${capitalNumerals(totalAmount)}元整`],
  ];
  const roomForStamp = Array<string>(6).fill('');
  return [
    ...totalsTable(totals, ['買方簽收（蓋統一發票專用章）', ...roomForStamp]),
    ...fieldRows([
      ['本證明單所列進貨退出或折讓，確屬事實，特此證明。'],
      [`原進貨營業人：${invoice.buyerName ?? ''}`],
      [`統一編號：${invoice.buyerTaxId}`],
      [`地址：${invoice.buyerAddress ?? ''}`],
    ]),
  ];
}

/** The A4 form that a business buyer stamps for a refund. */
export const allowancePages = (paper: AllowancePaper): Iterable<Page> =>
  sheetPages({
    head: (pageLabel) => head(paper, pageLabel),
    spans: ITEMS,
    titles: ['品名', '數量', '單價', '未稅金額', '營業稅額', '課稅別'],
    rows: () => paper.allowance.items.values().flatMap(itemRows),
    foot: foot(paper),
  });
