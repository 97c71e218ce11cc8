import type { Print } from '../api/print';
import { HOUR, later, type Instant } from '../time';

/**
 * A print belongs to the key that recorded it, for an hour. Only then is someone at the printer who
 * knows whether paper came out, and so may fetch it again or cancel it.
 */
export const isOwnPrint = (
  { printedBy, createdAt }: Pick<Print, 'printedBy' | 'createdAt'>,
  keyName: string,
  now: Instant,
): boolean => printedBy === keyName && new Date(now) < later(createdAt, HOUR);
