import type { Product } from '../api/product';
import { tidyCode } from '../text';

// Some scanners put a zero before the 12 digits of a UPC, and others do not.
const otherSpelling = (code: string): string =>
  /^\d{12}$/.test(code) ? `0${code}` : code.replace(/^0(?=\d{12}$)/, '');

export function findByBarcode(menu: Product[] | undefined, scanned: string): Product | undefined {
  const having = (code: string) => menu?.find(({ barcode }) => barcode === code);
  const code = tidyCode(scanned);
  return having(code) ?? having(otherSpelling(code));
}
