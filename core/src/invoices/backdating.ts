import type { InvoiceRequest } from '../api/invoice';
import { uploadDueAt } from '../deadline';
import type { FieldErrors } from '../field-errors';
import { periodOf } from '../period';
import { invalidField } from '../refusal';
import { tidyCode } from '../text';
import { dayStart, isDate, later, MINUTE, taiwanDate, taiwanDateTime } from '../time';

const TIME_WITH_OFFSET =
  /^T([01]\d|2[0-3])(:[0-5]\d)(:[0-5]\d(\.\d{1,9})?)?(Z|[+-][01]\d:[0-5]\d)$/;

/** A caller that sends its own present time may have a clock this far ahead of ours. */
const CLOCK_SKEW = MINUTE;

/** The day, or the time in UTC, that the request asks its invoice to bear. */
export function readBackdate(
  { type, issuedAt }: InvoiceRequest,
  errors: FieldErrors,
): string | null {
  const asked = tidyCode(issuedAt ?? '');
  if (!asked) return null;
  const [date, time] = [asked.slice(0, 10), asked.slice(10)];
  if (type !== 'B2B') {
    errors.add('issuedAt', 'not_allowed', 'Only a business invoice may bear an earlier date.');
  } else if (!isDate(date) || (time && !TIME_WITH_OFFSET.test(time))) {
    errors.add(
      'issuedAt',
      'invalid_format',
      'Must be like 2027-01-31 or 2027-01-31T09:30:00+08:00.',
    );
  } else {
    return time ? new Date(asked).toISOString() : date;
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
