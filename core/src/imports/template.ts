import type { Columns } from '../spreadsheets/columns';

/** The columns of our own template. The first four are required. */
export const TEMPLATE_TITLES = {
  orderId: '訂單編號',
  description: '品名',
  quantity: '數量',
  unitPrice: '單價',
  buyerTaxId: '買方統編',
  buyerName: '買方名稱',
  buyerEmail: '買方信箱',
  carrierCode: '載具號碼',
  donationCode: '捐贈碼',
  taxType: '課稅別',
  remark: '備註',
};

/** The columns of an import's result. */
export const RESULT_TITLES = {
  orderId: TEMPLATE_TITLES.orderId,
  invoiceNumber: '發票號碼',
  state: '結果',
  reason: '原因',
  total: '金額',
  row: '列號',
};

/** The template has no sample row, since one that was left in would become an invoice. */
export const TEMPLATE_COLUMNS: Columns<never> = Object.fromEntries(
  Object.values(TEMPLATE_TITLES).map((title) => [title, String]),
);
