import type { Alert, Failure } from '../api/alert';
import type { FilingDifference } from '../api/period';
import { formatChange } from '../text';
import type { AlertDefinition } from './definition';
import { ALERT_KINDS } from './kinds';

/** What a check has found. The id and the severity are the kind's, unless it gives its own. */
export interface AlertFacts extends Partial<Omit<Alert, 'message' | 'action'>> {
  kind: Alert['kind'];
  /** The error behind it, in the words of whatever failed. */
  cause?: string;
  /** With `period_not_closed`: the last date that the server is sure of. */
  since?: string;
}

const failureLine = ({ type, reference, rejectCode, rejectReason }: Failure): string =>
  `${reference} (${type}): ${[rejectCode, rejectReason].filter(Boolean).join(' ')}`;

const differenceLine = ({ salesAmount, taxAmount }: FilingDifference): string =>
  `Sales before tax: ${formatChange(salesAmount)}. Tax: ${formatChange(taxAmount)}.`;

const sentences = (...parts: (string | undefined)[]): string => parts.filter(Boolean).join(' ');

/** The alert as the API gives it. */
export function describeAlert({ cause, since = '', ...facts }: AlertFacts): Alert {
  const { kind, count = null, period = null, subject = null, dueAt = null } = facts;
  const { failures, difference } = facts;
  const { severity, en, detail, hint }: AlertDefinition = ALERT_KINDS[kind];
  const printed = {
    count: String(count ?? 0),
    period: period ?? '',
    subject: subject ?? '',
    since,
  };
  const summary = sentences(
    en.title(printed) + (cause ? `: ${cause}` : '.'),
    detail?.(printed),
    difference && differenceLine(difference),
  );
  return {
    id: facts.id ?? (period ? `${kind}:${period}` : kind),
    kind,
    severity: facts.severity ?? severity,
    message: [summary, ...(failures ?? []).map(failureLine)].join('\n'),
    action: sentences(en.action, hint),
    count,
    period,
    subject,
    dueAt,
    ...(failures && { failures }),
    ...(difference && { difference }),
  };
}

export const criticalFirst = (alerts: Alert[]): Alert[] => [
  ...alerts.filter(({ severity }) => severity === 'critical'),
  ...alerts.filter(({ severity }) => severity !== 'critical'),
];
