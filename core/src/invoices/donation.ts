import type { InvoiceSummary } from '../api/invoice';

/**
 * A text for the buyer, without the last three digits of a donated invoice's number. They decide
 * the prize, which is the charity's.
 */
export function hideIfDonated(
  { donationCode, number }: Pick<InvoiceSummary, 'donationCode' | 'number'>,
  text: string,
  mask = '***',
): string {
  const digits = number.slice(-8);
  return donationCode ? text.replaceAll(digits, digits.slice(0, -3) + mask) : text;
}
