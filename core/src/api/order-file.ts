import type { FieldCode } from './problem';

/** Whose template or export a file is. `mapped` is any other, once its columns have been named. */
export type OrderLayout =
  'own' | 'ecpay' | 'ezpay' | 'amego' | 'shopee' | 'shopline' | 'momo' | 'mapped';

/** What a column of any other file may hold. It needs `orderId`, and `unitPrice`, `amount` or `total`. */
// prettier-ignore
export const ORDER_FIELDS = [
  'orderId', 'description', 'variant', 'quantity', 'unitPrice', 'amount', 'unit', 'taxType',
  'buyerTaxId', 'buyerName', 'buyerEmail', 'buyerAddress', 'carrierCode', 'donationCode', 'memberId',
  'remark', 'shipping', 'surcharge', 'discount', 'credit', 'total',
  'status', 'paymentStatus', 'refund', 'invoiceNumber',
] as const;
export type OrderField = (typeof ORDER_FIELDS)[number];

/** An order's amounts, beyond its goods, that a seller may or may not put on the invoice. */
export const AMOUNT_PARTS = [
  'shipping',
  'surcharge',
  'discount',
  'marketplaceDiscount',
  'credit',
] as const;
export type AmountPart = (typeof AMOUNT_PARTS)[number];

/** How to read a kind of file. The server remembers it for the next file of that kind. */
export interface ImportChoices {
  /** The title of each field's column. */
  columns?: Partial<Record<OrderField, string>>;
  /** The parts that go on the invoice, each as a line. */
  amounts?: AmountPart[];
}

/** What a file has turned out to be, and what its user may say about it. */
export interface OrderFile {
  layout: OrderLayout | null;
  /** What must be given before there can be a preview. */
  needs: 'password' | 'columns' | 'amounts' | null;
  /** Its columns from left to right, each with a few of its values. */
  columns: { title: string; samples: string[] }[];
  /** The parts that it has, each with its sum over all the orders. */
  amounts: { part: AmountPart; sum: number }[];
  /** Those in force, or else those that are suggested. */
  choices: ImportChoices;
}

export interface RowError {
  /** As a spreadsheet numbers it. Null for a fault of the whole file. */
  row: number | null;
  /** The column's title, or `file`. */
  field: string;
  code: FieldCode;
  message: string;
  /** More exact than the code, for saying it in another language. */
  cause?: string;
  /** What the message quotes, such as the cell. */
  values?: string[];
}
