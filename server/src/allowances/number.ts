import { randomInt } from 'node:crypto';
import type { Instant } from '@einvoice/core/time';
import { migDate } from '../mig/elements';

// Leaves out I, L, O and U, which are misread from paper.
const ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';

/**
 * A, the day as YYMMDD, and 45 random bits. The platform refuses a number that it has ever seen,
 * and a counter or a timestamp would repeat after a restored backup or a clock set back.
 */
export function allowanceNumber(at: Instant): string {
  const random = Array.from({ length: 9 }, () => ALPHABET[randomInt(ALPHABET.length)]);
  return `A${migDate(at).slice(2)}${random.join('')}`;
}

/** For a caller that takes digits only: the day, and the ten random digits that MIG has room for. */
export const numericAllowanceNumber = (at: Instant): string =>
  migDate(at).slice(2) + String(randomInt(1e10)).padStart(10, '0');

/** How such a caller knows a number that has letters: the day, and two digits for each character. */
export const inDigits = (number: string): string =>
  number.replace(
    /^A(\d{6})(.+)/,
    (_, day: string, random: string) =>
      day +
      random.replace(/./g, (character) => String(ALPHABET.indexOf(character)).padStart(2, '0')),
  );

export const fromDigits = (digits: string): string =>
  digits.replace(
    /^(\d{6})(\d{18})$/,
    (_, day: string, random: string) =>
      `A${day}${random.replace(/../g, (pair) => ALPHABET.charAt(Number(pair)))}`,
  );
