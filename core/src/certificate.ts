import type { AlertFacts } from './alerts/describe';
import type { FieldCode } from './api/problem';
import { lastSecondOfDay } from './deadline';
import { addDays, dayStart, taiwanDate, type Instant } from './time';

/** A new certificate has to be applied for, and registered on the platform. */
export const CERTIFICATE_WARNING_DAYS = 60;
const CRITICAL_DAYS = 14;
/** Further ahead than this, the year was mistyped, and no warning would ever come. */
const LONGEST_LIFE_DAYS = 11 * 366;

export const expiryFault = (expiresOn: string, today: string): FieldCode | null =>
  expiresOn > addDays(today, LONGEST_LIFE_DAYS) ? 'too_large' : null;

/** Whether its date is known, and is not yet near. */
export const isCertificateSafe = (expiresOn: string | null, now: Instant): boolean =>
  expiresOn !== null && addDays(taiwanDate(now), CERTIFICATE_WARNING_DAYS) < expiresOn;

/** Each stage has an id of its own, so that each is mailed. */
export function certificateAlerts(expiresOn: string | null, now: Instant): AlertFacts[] {
  const today = taiwanDate(now);
  if (!expiresOn || isCertificateSafe(expiresOn, now)) return [];
  const kind = today > expiresOn ? 'certificate_expired' : 'certificate_expiring';
  const severity = addDays(today, CRITICAL_DAYS) < expiresOn ? 'warning' : 'critical';
  return [
    {
      id: `${kind}:${expiresOn}:${severity}`,
      kind,
      severity,
      subject: expiresOn,
      dueAt: lastSecondOfDay(dayStart(expiresOn)).toISOString(),
    },
  ];
}
