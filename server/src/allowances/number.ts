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
