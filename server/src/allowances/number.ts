import { randomInt } from 'node:crypto';
import type { Instant } from '@einvoice/core/time';
import { migDate } from '../mig/elements';

// Leaves out I, L, O and U, which are misread from paper.
const ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';

/**
 * The day as YYMMDD, and 50 random bits. The platform refuses a number that it has ever seen, and a
 * counter or a timestamp would repeat after a restored backup or a clock set back.
 */
export const allowanceNumber = (at: Instant): string =>
  migDate(at).slice(2) +
  Array.from({ length: 10 }, () => ALPHABET[randomInt(ALPHABET.length)]).join('');
