import type { CarrierType } from '@einvoice/core/api/invoice';
import type { AmountPart, OrderField, OrderLayout } from '@einvoice/core/api/order-file';

/** What a column may hold. Known layouts have more than a mapping can name. */
export type Field =
  | OrderField
  | AmountPart
  /** Ties an invoice's rows together, where the order number does not. */
  | 'importNumber'
  /** Stands on the one row that is the invoice's own, where its lines have others. */
  | 'head'
  | 'type'
  /** Names the buyer only on a consumer's invoice. */
  | 'customerName'
  | 'carrierType'
  /** Free words on the kind of invoice that the buyer wants. */
  | 'wish'
  /** What the buyer wrote to the seller. It is not put on the invoice. */
  | 'buyerNote'
  | 'isDonated'
  | 'isPrinted'
  /** The tax type of lines that have none. */
  | 'orderTaxType'
  /** Tells general tax from special tax, which we do not issue. */
  | 'taxScheme'
  | 'customsClearance'
  | 'zeroTaxReason'
  /** The sum of the lines. */
  | 'subtotal'
  /** Amounts of which no source says whether the total has them. */
  | 'unsureAmount'
  | 'currency'
  | 'returnedQuantity'
  /** Columns that may say that the marketplace issues the invoice. */
  | 'issuer';

/** A field has every column that goes by one of its titles. The columns of an amount are added up. */
export type Titles = Partial<Record<Field, (string | RegExp)[]>>;

export interface Layout {
  name: OrderLayout;
  /** A header with all of these is this layout's. */
  signs: (string | RegExp)[];
  titles: Titles;
  /** The parts that are suggested for the invoice. All of them, when left out. */
  suggested?: AmountPart[];
  /** Whether the total is the amount to invoice. What it has beyond the lines is then shipping. */
  statesInvoice?: boolean;
  netForBusiness?: boolean;
  /** What its codes stand for. Words such as 手機條碼 are understood in every layout. */
  carrierTypes?: Record<string, CarrierType>;
  customsMarks?: Record<string, boolean>;
  /** The values of `taxScheme` that mean general tax. */
  generalTax?: string[];
  /** Keeps a marketplace's accounts apart from the seller's own members. */
  memberPrefix?: string;
}

export const CURRENCY_TITLES = ['貨幣', '幣別', 'currency', 'order_currency'];

/** No export is known to have such a column, so any that speaks of invoices is looked at. */
export const ISSUER_TITLES = [
  /發票(?!金額|抬頭|地址)|代收轉付/,
  '訂單類型',
  '訂單狀態',
  '付款方式',
  '備註',
];
