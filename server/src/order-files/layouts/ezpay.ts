import { isSummary, tidyMoney, tidyTitle } from '../../spreadsheets/cells';
import type { Layout } from './layout';

// The file has no header. After an H record, each invoice has an S record and its lines I records.
// They are laid out as one table, with the columns of S and then those of I, named as in the manual.

// prettier-ignore
const INVOICE = [
  'S', '商店自訂編號', '發票種類', '買受人統一編號', '買受人名稱', '買受人電子信箱', '買受人地址', '載具類別', '載具編號',
  '捐贈碼', '索取紙本發票', '稅別', '稅率', '報關標記', '銷售額合計', '稅額', '發票金額', '備註',
];
const LINE = ['商品名稱', '商品數量', '商品單位', '商品單價', '商品小計', '商品課稅別'];
const [CUSTOMS, TOTAL] = [INVOICE.indexOf('報關標記'), INVOICE.indexOf('發票金額')];

export const EZPAY_HEADER = [...INVOICE, ...LINE];

export const ezpay: Layout = {
  name: 'ezpay',
  signs: [],
  titles: {
    head: ['S'],
    orderId: ['商店自訂編號'],
    type: ['發票種類'],
    buyerTaxId: ['買受人統一編號'],
    buyerName: ['買受人名稱'],
    buyerEmail: ['買受人電子信箱'],
    buyerAddress: ['買受人地址'],
    carrierType: ['載具類別'],
    carrierCode: ['載具編號'],
    donationCode: ['捐贈碼'],
    isPrinted: ['索取紙本發票'],
    orderTaxType: ['稅別'],
    taxScheme: ['稅率'],
    customsClearance: ['報關標記'],
    total: ['發票金額'],
    remark: ['備註'],
    description: ['商品名稱'],
    quantity: ['商品數量'],
    unit: ['商品單位'],
    unitPrice: ['商品單價'],
    amount: ['商品小計'],
    taxType: ['商品課稅別'],
  },
  netForBusiness: true,
  carrierTypes: { 0: 'mobile', 1: 'citizen', 2: 'member' },
  generalTax: ['5', '0', '5%'],
};

export const isEzpayStart = (cells: string[]): boolean =>
  /^H,INVO\b|^S,[^,]*,B2[BC]$/.test(cells.slice(0, 3).map(tidyTitle).join());

/**
 * Older files lack 報關標記. The number of fields cannot tell, since a spreadsheet drops empty ones at
 * the end of a row or adds some.
 */
const hasCustomsMark = (cells: string[]): boolean =>
  /^[0-2]?$/.test(tidyMoney(cells[CUSTOMS] ?? '')) && /^\d/.test(tidyMoney(cells[TOTAL] ?? ''));

/** The column of each of a record's cells. A cell too many lies beyond the header. H and totals have none. */
export function ezpayColumns(cells: string[]): number[] {
  const record = tidyTitle(cells[0] ?? '');
  if (record === 'H' || isSummary(cells, [])) return [];
  if (record !== 'S') return cells.map((_, at) => [-1, 1][at] ?? INVOICE.length + at - 2);
  const gap = hasCustomsMark(cells) ? 0 : 1;
  return cells
    .map((_, at) => (at < CUSTOMS ? at : at + gap))
    .map((at) => (at < INVOICE.length ? at : at + LINE.length));
}
