import type { Row } from '../table';

export type InvoiceRow = Row<'invoices'>;

/** All but the lines, which may be megabytes. */
// prettier-ignore
export const HEAD_COLUMNS = [
  'id', 'position', 'number', 'period', 'issuedAt', 'issuedBy', 'idempotencyKey', 'randomCode',
  'version', 'sellerId', 'sellerName', 'sellerAddress',
  'type', 'buyerTaxId', 'buyerName', 'buyerEmail', 'buyerAddress', 'orderId', 'remark', 'payment',
  'carrierType', 'carrierCode', 'carrierHiddenCode', 'carrierTypeCode', 'memberId', 'donationCode',
  'printProof', 'printed', 'deliveredByMail', 'linkVersion',
  'taxType', 'pricesIncludeTax', 'customsClearance', 'zeroTaxReason',
  'taxableAmount', 'zeroRatedAmount', 'exemptAmount', 'salesAmount', 'taxAmount', 'totalAmount',
  'status', 'voidReason', 'voidConsent', 'voidedAt', 'warnings',
  'transmission', 'voidTransmission', 'rejectCode', 'rejectReason',
] as const;

export type InvoiceHead = Pick<InvoiceRow, (typeof HEAD_COLUMNS)[number]>;
