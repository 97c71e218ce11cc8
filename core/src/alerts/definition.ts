export type Severity = 'critical' | 'warning';

export interface AlertWording {
  /** The count and the period come ready to print. */
  title: (facts: { count: string; period: string }) => string;
  /** What clears it. */
  action: string;
}

export interface AlertDefinition {
  /** A check may raise it. */
  severity: Severity;
  en: AlertWording;
  zh: AlertWording;
  /** Follows the title in the API's `message`, which is also read where the other fields are not. */
  detail?: (facts: { period: string; subject: string; since: string }) => string;
  /** Follows the action in the API's `action`, for the same reason. */
  hint?: string;
}

export const counted = (count: string, noun: string): string =>
  `${count} ${noun}${count === '1' ? '' : 's'}`;
