import type { Allowance } from '../api/allowance';
import type { Amounts, InvoiceSummary } from '../api/invoice';
import type { BlankNumbers } from '../api/period';
import { eightDigits, invoiceNumber } from '../invoice-number';
import { declaredAmounts } from '../invoices/pricing';
import { periodMonths } from '../period';
import { rocYear, taiwanDate } from '../time';
import { standingOf, type Transmitted } from './standing';

// The filing file (營業人進、銷項資料檔) has one record of 81 ASCII characters to a line. Annex 5 of
// 營業稅電子資料申報繳稅作業要點 defines it. The layout here follows published files and descriptions.

const INVOICE = '35';
const ALLOWANCE = '33';

export interface Filer {
  taxId: string;
  taxRegistration: string;
}

export interface FilingRecord {
  format: typeof INVOICE | typeof ALLOWANCE;
  /** ROC year and month. */
  month: string;
  number: string;
  /** Taxable, zero-rated, exempt, void or unused. */
  taxType: '1' | '2' | '3' | 'F' | 'D';
  buyerTaxId?: string | null;
  /** Where a range of unused numbers ends. */
  endNo?: string;
  amount?: number;
  tax?: number;
  customs?: '1' | '2';
}

type Document = Amounts &
  Pick<InvoiceSummary, 'number' | 'issuedAt' | 'buyerTaxId' | 'customsClearance'>;

type FiledInvoice = Document & Transmitted & Pick<InvoiceSummary, 'type'>;
type FiledAllowance = Document & Pick<Allowance, 'status' | 'invoiceNumber'>;

function monthOf({ issuedAt }: Document): string {
  const date = taiwanDate(issuedAt);
  return rocYear(date) + date.slice(5, 7);
}

/** A record holds one tax type, so a mixed document takes two. */
function amountRecords(
  format: FilingRecord['format'],
  number: string,
  document: Document,
  amounts: Amounts,
): FilingRecord[] {
  const { taxableAmount, taxAmount: tax, zeroRatedAmount, exemptAmount } = amounts;
  const heading = { format, number, month: monthOf(document), buyerTaxId: document.buyerTaxId };
  const customs = document.customsClearance ? '2' : '1';
  const records: FilingRecord[] = [];
  if (taxableAmount || tax) records.push({ taxType: '1', amount: taxableAmount, tax, ...heading });
  if (zeroRatedAmount) records.push({ taxType: '2', amount: zeroRatedAmount, customs, ...heading });
  if (exemptAmount) records.push({ taxType: '3', amount: exemptAmount, ...heading });
  return records;
}

/** None for an invoice that the platform never got, whose number is filed as unused. */
export function invoiceRecords(invoice: FiledInvoice): FilingRecord[] {
  const { number, status } = invoice;
  if (standingOf(invoice) === 'blank') return [];
  return status === 'voided'
    ? [{ format: INVOICE, number, month: monthOf(invoice), taxType: 'F' }]
    : amountRecords(INVOICE, number, invoice, declaredAmounts(invoice));
}

/** An allowance is filed under its invoice's number, in its own month. */
export const allowanceRecords = (allowance: FiledAllowance): FilingRecord[] =>
  allowance.status === 'voided'
    ? []
    : amountRecords(ALLOWANCE, allowance.invoiceNumber, allowance, allowance);

/** Unused numbers take the period's first month, as in real files. No rule for it was found. */
export const blankRecords = ({ period, prefix, ranges }: BlankNumbers): FilingRecord[] =>
  ranges.map(({ startNo, endNo }) => ({
    format: INVOICE,
    number: invoiceNumber(prefix, startNo),
    month: rocYear(period) + periodMonths(period)[0],
    taxType: 'D',
    endNo: endNo > startNo ? eightDigits(endNo) : undefined,
  }));

const digits = (value: number, width: number): string => String(value).padStart(width, '0');

export const filingLine = (filer: Filer, serial: number, record: FilingRecord): string =>
  [
    record.format,
    filer.taxRegistration,
    digits(serial, 7),
    record.month,
    (record.endNo ?? record.buyerTaxId ?? '').padEnd(8),
    filer.taxId,
    record.number,
    digits(record.amount ?? 0, 12),
    record.taxType,
    digits(record.tax ?? 0, 10),
    // The deduction code, five spare columns and the special tax rate.
    ' '.repeat(7),
    record.endNo ? 'A' : ' ',
    record.customs ?? ' ',
    '\r\n',
  ].join('');
