import { ORDER_FIELDS, type ImportChoices, type OrderField } from '@einvoice/core/api/order-file';
import { missingFields } from '@einvoice/core/imports/columns';
import { asTitle, tidyTitle } from '../../spreadsheets/cells';
import { CURRENCY_TITLES, ISSUER_TITLES, type Layout } from './layout';
import { own } from './own';

export type Mapping = NonNullable<ImportChoices['columns']>;

/** The titles that suggest each field, the likeliest first. */
const USUAL_TITLES: Record<OrderField, string> = {
  orderId: '訂單編號 訂單號碼 訂單號 訂單序號 單號 交易編號 order_number order_no order_id order',
  description:
    '品名 商品名稱 產品名稱 購買品項 品項名稱 品項 商品 item_name product_name lineitem_name description product item',
  variant: '商品規格 規格 商品款式 款式 商品選項 選項 variant variation',
  quantity: '數量 商品數量 購買數量 quantity qty lineitem_quantity',
  unitPrice:
    '單價 商品單價 含稅單價 商品結帳價 商品售價 售價 商品價格 價格 unit_price item_cost lineitem_price price',
  amount: '商品小計 小計金額 小計 金額 line_total item_total amount',
  unit: '單位 商品單位 unit',
  taxType: '課稅別 稅別 tax_type',
  buyerTaxId:
    '買方統編 統一編號 統編 買方統一編號 買受人統一編號 發票統編 公司統編 tax_id vat_number',
  buyerName:
    '買方名稱 發票抬頭 公司抬頭 抬頭 公司名稱 買受人名稱 買受人 客戶名稱 billing_company company',
  buyerEmail:
    '買方信箱 買方電子信箱 電子信箱 電子郵件 信箱 電郵 會員email customer_email billing_email email e-mail',
  buyerAddress: '買方地址 發票地址',
  carrierCode: '載具號碼 載具編號 電子發票載具 發票載具 手機條碼 手機載具 載具 carrier',
  donationCode: '捐贈碼 愛心碼 donation_code love_code',
  memberId: '會員編號 會員帳號 member_id',
  remark: '發票備註',
  shipping: '運費 訂單運費 買家支付運費 shipping_total order_shipping shipping',
  surcharge: '附加費 fee_total',
  discount: '折扣 折扣金額 優惠折扣 折扣總額 discount_total discount_amount discount',
  credit: '折抵購物金 購物金折抵 購物金 紅利折抵 點數折抵',
  total:
    '訂單合計 訂單總額 訂單總金額 訂單金額 結帳總金額 買家實付金額 總金額 總額 總計 合計 order_total total',
  status: '訂單狀態 狀態 order_status status',
  paymentStatus: '付款狀態 payment_status financial_status',
  refund:
    '已退款金額 退款金額 已完成退款 全額退款 退款狀態 退貨狀態 refunded_total refunded_amount',
  invoiceNumber: '發票號碼 invoice_number',
};

const GUESSES = ORDER_FIELDS.map((field) => ({
  field,
  usual: USUAL_TITLES[field].split(' ').map(tidyTitle),
}));

export function guessMapping(header: string[]): Mapping {
  const titles = new Map(header.map((title) => [tidyTitle(title), asTitle(title)]));
  const mapping: Mapping = {};
  for (const { field, usual } of GUESSES) {
    const found = usual.find((title) => titles.has(title));
    if (found) mapping[field] = titles.get(found);
  }
  return mapping;
}

/** Whether it says enough to make invoices, and names only columns that the file has. */
export function isUsable(mapping: Mapping, header: string[]): boolean {
  const titles = header.map(tidyTitle).filter(Boolean);
  return (
    missingFields(mapping).length === 0 &&
    Object.values(mapping).every((title) => !title || titles.includes(tidyTitle(title)))
  );
}

export const mapped = (mapping: Mapping): Layout => ({
  name: 'mapped',
  signs: [],
  titles: {
    ...Object.fromEntries(
      Object.entries(mapping).map(([field, title]) => [field, title ? [title] : []]),
    ),
    // Pinkoi tells of refunds in two columns, and a mapping can name only one.
    ...(mapping.refund && { refund: [mapping.refund, '全額退款', '已完成退款'] }),
    currency: CURRENCY_TITLES,
    issuer: ISSUER_TITLES,
    customsClearance: own.titles.customsClearance,
    zeroTaxReason: own.titles.zeroTaxReason,
  },
});
