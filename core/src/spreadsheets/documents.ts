import type { Allowance } from '../api/allowance';
import type { Amounts, InvoiceSummary } from '../api/invoice';
import { declaredAmounts } from '../invoices/pricing';
import { taiwanDate, taiwanTime } from '../time';
import { asText, type Columns } from './columns';
import { paymentCell, STATUSES, UPLOADS } from './wording';

// prettier-ignore
type Exported = Amounts & { firstItem: string | null } & Pick<
  InvoiceSummary,
  | 'number' | 'issuedAt' | 'issuedBy' | 'status' | 'voidReason' | 'voidConsent' | 'transmission'
  | 'voidTransmission' | 'type' | 'buyerTaxId' | 'buyerName' | 'orderId'
>;
type InvoiceRow = Exported & Pick<InvoiceSummary, 'remark' | 'payment' | 'buyerAddress'>;
type AllowanceRow = Exported &
  Pick<Allowance, 'invoiceNumber' | 'reason' | 'consent'> & { invoiceIssuedAt: string };

function documentColumns(amountsOf: (row: Exported) => Amounts): Columns<Exported> {
  // A voided document counts as 0, so that each column adds up to the period's figure.
  const live = (amount: keyof Amounts) => (row: Exported) =>
    row.status === 'issued' ? amountsOf(row)[amount] : 0;
  return {
    '日期 Date': (row) => taiwanDate(row.issuedAt),
    '時間 Time': (row) => taiwanTime(row.issuedAt),
    '狀態 Status': (row) => STATUSES[row.status],
    '上傳 Upload': (row) => UPLOADS[row.voidTransmission ?? row.transmission],
    '類型 Type': (row) => row.type,
    '買方統編 Buyer tax ID': (row) => asText(row.buyerTaxId),
    '買方名稱 Buyer name': (row) => asText(row.buyerName),
    '應稅 Taxable': live('taxableAmount'),
    '零稅率 Zero-rated': live('zeroRatedAmount'),
    '免稅 Exempt': live('exemptAmount'),
    '稅額 Tax': live('taxAmount'),
    '總計 Total': live('totalAmount'),
    '作廢金額 Voided amount': (row) => (row.status === 'voided' ? row.totalAmount : null),
    '作廢原因 Void reason': (row) => asText(row.voidReason),
    '首項品名 First item': (row) => asText(row.firstItem),
    '訂單編號 Order ID': (row) => asText(row.orderId),
    '開立者 Issued by': (row) => asText(row.issuedBy),
  };
}

const VOID_CONSENT: Columns<Exported> = {
  '作廢同意方式 Void consent': (row) => asText(row.voidConsent),
};

export const INVOICE_COLUMNS: Columns<InvoiceRow> = {
  '發票號碼 Invoice number': (row) => row.number,
  ...documentColumns(declaredAmounts),
  '備註 Remark': (row) => asText(row.remark),
  '付款方式 Payment': (row) => paymentCell(row.payment),
  '買方地址 Buyer address': (row) => asText(row.buyerAddress),
  ...VOID_CONSENT,
};

export const ALLOWANCE_COLUMNS: Columns<AllowanceRow> = {
  '折讓單號 Allowance number': (row) => row.number,
  '發票號碼 Invoice number': (row) => row.invoiceNumber,
  '發票日期 Invoice date': (row) => taiwanDate(row.invoiceIssuedAt),
  ...documentColumns((row) => row),
  '折讓原因 Reason': (row) => asText(row.reason),
  '買方同意方式 Consent': (row) => asText(row.consent),
  ...VOID_CONSENT,
};
