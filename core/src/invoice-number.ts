import { tidyCode } from './text';

export const MAX_SERIAL = 99_999_999;

export const eightDigits = (serial: number): string => String(serial).padStart(8, '0');

export const invoiceNumber = (prefix: string, serial: number): string =>
  prefix + eightDigits(serial);

export const isInvoiceNumber = (text: string): boolean => /^[A-Z]{2}\d{8}$/.test(text);

export const NUMBER_SHAPE = 'Must be 2 letters and 8 digits, as AB10000001.';

export const splitNumber = (number: string): { prefix: string; serial: number } => ({
  prefix: number.slice(0, 2),
  serial: Number(number.slice(2)),
});

/** As paper writes it: `AB-12345678`. */
export const hyphenated = (number: string): string => `${number.slice(0, 2)}-${number.slice(2)}`;

/** A number, or its beginning, without the hyphen that paper puts in it. */
export const tidyNumber = (typed: string): string =>
  tidyCode(typed).replace(/^([A-Z]{2})[- ]/, '$1');
