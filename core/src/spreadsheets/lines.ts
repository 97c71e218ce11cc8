import type { InvoiceDocument, Line } from '../api/invoice';
import { grossLines, netLines } from '../invoices/pricing';
import { TAX_TYPE_NAMES } from '../products/spreadsheet';
import { taiwanDate, taiwanTime } from '../time';
import { asText, type Columns } from './columns';
import { paymentCell, STATUSES } from './wording';

// prettier-ignore
type ItemisedInvoice = Pick<
  InvoiceDocument,
  | 'number' | 'issuedAt' | 'issuedBy' | 'status' | 'type' | 'buyerTaxId' | 'buyerName' | 'orderId'
  | 'payment' | 'pricesIncludeTax' | 'taxableAmount' | 'items'
>;

/** A line with its share of the invoice's sales (`net`) and of its total (`gross`). */
export interface LineRow {
  invoice: ItemisedInvoice;
  line: Line;
  net: number;
  gross: number;
}

type Cell = Columns<LineRow>[string];

// A voided invoice's lines count as 0, so that any sum by item or by customer is of live sales.
const live =
  (cell: Cell): Cell =>
  (row) =>
    row.invoice.status === 'issued' ? cell(row) : 0;

const voided =
  (cell: Cell): Cell =>
  (row) =>
    row.invoice.status === 'voided' ? cell(row) : null;

export const LINE_COLUMNS: Columns<LineRow> = {
  '發票號碼 Invoice number': ({ invoice }) => invoice.number,
  '日期 Date': ({ invoice }) => taiwanDate(invoice.issuedAt),
  '時間 Time': ({ invoice }) => taiwanTime(invoice.issuedAt),
  '狀態 Status': ({ invoice }) => STATUSES[invoice.status],
  '類型 Type': ({ invoice }) => invoice.type,
  '買方統編 Buyer tax ID': ({ invoice }) => asText(invoice.buyerTaxId),
  '買方名稱 Buyer name': ({ invoice }) => asText(invoice.buyerName),
  '序號 Line': ({ line }) => line.seq,
  '品名 Item': ({ line }) => asText(line.description),
  '數量 Quantity': live(({ line }) => line.quantity),
  '單位 Unit': ({ line }) => asText(line.unit),
  '單價 Unit price': ({ line }) => Number(line.unitPrice),
  '單價基準 Price basis': ({ invoice }) =>
    invoice.pricesIncludeTax ? '含稅 with tax' : '未稅 before tax',
  '課稅別 Tax type': ({ line }) => `${TAX_TYPE_NAMES[line.taxType]} ${line.taxType}`,
  '未稅金額 Amount before tax': live(({ net }) => net),
  '稅額 Tax': live(({ net, gross }) => gross - net),
  '含稅金額 Amount with tax': live(({ gross }) => gross),
  '作廢數量 Voided quantity': voided(({ line }) => line.quantity),
  '作廢含稅金額 Voided amount with tax': voided(({ gross }) => gross),
  '訂單編號 Order ID': ({ invoice }) => asText(invoice.orderId),
  '開立者 Issued by': ({ invoice }) => asText(invoice.issuedBy),
  '付款方式 Payment': ({ invoice }) => paymentCell(invoice.payment),
};

export function lineRows(invoice: ItemisedInvoice): LineRow[] {
  const { items, pricesIncludeTax } = invoice;
  const [net, gross] = pricesIncludeTax ? [netLines(invoice), items] : [items, grossLines(items)];
  return items.map((line, at) => ({
    invoice,
    line,
    net: net[at]?.amount ?? 0,
    gross: gross[at]?.amount ?? 0,
  }));
}
