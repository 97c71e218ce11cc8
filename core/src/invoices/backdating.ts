import type { InvoiceRequest } from '../api/invoice';
import { uploadDueAt } from '../deadline';
import type { FieldErrors } from '../field-errors';
import { periodOf } from '../period';
import { invalidField } from '../refusal';
import { dayStart, isDate, later, MINUTE, taiwanDate, taiwanDateTime } from '../time';

/** A caller that sends its own present time may have a clock this far ahead of ours. */
const CLOCK_SKEW = MINUTE;

/** The day, or the time in UTC, that the request asks its invoice to bear. */
export function readBackdate(
  { type, issuedAt }: InvoiceRequest,
  errors: FieldErrors,
): string | null {
  if (type === 'B2B') return errors.optionalMoment('issuedAt', issuedAt);
  if (issuedAt?.trim()) {
    errors.add('issuedAt', 'not_allowed', 'Only a business invoice may bear an earlier date.');
  }
  return null;
}

/**
 * The time that a business invoice gets for such a request, or a refusal. A later number never has
 * an earlier time, so an earlier day gives its first moment that is not before the last sale.
 */
export function backdatedTime(asked: string, now: Date, lastSaleAt: Date | null): Date {
  const at = isDate(asked) ? dayStart(asked) : new Date(asked);
  if (at > later(now, isDate(asked) ? 0 : CLOCK_SKEW)) {
    throw invalidField('issuedAt', 'in_future', 'Must not be in the future.');
  }
  if (at > now || asked === taiwanDate(now)) return now;
  if (periodOf(at) !== periodOf(now)) {
    throw invalidField('issuedAt', 'period_ended', 'Must be in the current period.');
  }
  if (uploadDueAt('B2B', at) < now) {
    throw invalidField(
      'issuedAt',
      'past_deadline',
      'Is over 7 days ago, so its upload would be late.',
    );
  }
  if (!lastSaleAt || at >= lastSaleAt) return at;
  const last = taiwanDateTime(lastSaleAt);
  // An invoice shows whole seconds.
  if (asked === taiwanDate(lastSaleAt) || taiwanDateTime(at) === last) return lastSaleAt;
  throw invalidField(
    'issuedAt',
    'before_last_sale',
    `Must not be before the last sale, at ${last}.`,
  );
}
