import type { InvoiceSummary } from '../api/invoice';
import { periodOfMonth, rocPeriod } from '../period';
import { tidyCode } from '../text';
import { westernYear } from '../time';

/** A number is unique only within its period. */
export type ScannedProof = Pick<InvoiceSummary, 'period' | 'number'>;

/** What a proof's Code 39 holds, such as `11602AB123456780042`. */
export const proofBarcode = (invoice: ScannedProof & { randomCode: string }): string =>
  rocPeriod(invoice.period) + invoice.number + invoice.randomCode;

const NUMBER = '([A-Z]{2}\\d{8})';
const MONTH = '(\\d{3}(?:0[1-9]|1[0-2]))';
// Other systems may leave a business buyer's random code blank.
const CODE_39 = new RegExp(`^\\*?${MONTH}${NUMBER}(?:\\d{4}| *)\\*?$`);
const LEFT_QR = new RegExp(`^${NUMBER}${MONTH}\\d\\d[\\d ]{4}[\\dA-F]{16}\\d{16}`);

const scanned = (number: string, rocMonth: string): ScannedProof => ({
  number,
  period: periodOfMonth(westernYear(Number(rocMonth.slice(0, 3))), Number(rocMonth.slice(3))),
});

/** The invoice that a scanned Code 39 or left QR code names, or null for any other text. */
export function readProofBarcode(text: string): ScannedProof | null {
  const code = tidyCode(text);
  const [, barMonth, barNumber] = CODE_39.exec(code) ?? [];
  if (barNumber && barMonth) return scanned(barNumber, barMonth);
  const [, qrNumber, qrMonth] = LEFT_QR.exec(code) ?? [];
  return qrNumber && qrMonth ? scanned(qrNumber, qrMonth) : null;
}
