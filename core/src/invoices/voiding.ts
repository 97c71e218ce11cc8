import type { Allowance } from '../api/allowance';
import type { InvoiceSummary } from '../api/invoice';
import type { Obstacle, ProblemCode } from '../api/problem';
import { checkText } from '../field-errors';
import { periodOf } from '../period';
import { Refusal } from '../refusal';
import type { Instant } from '../time';

export const MAX_REASON_LENGTH = 20;

type Correctable = Pick<InvoiceSummary, 'status' | 'period' | 'transmission'> & {
  allowances: Pick<Allowance, 'status'>[];
};

/** Refuses what MIG would not take as the reason for a void or an annulment. */
export const checkReason = (reason: string): void => checkText('reason', reason, MAX_REASON_LENGTH);

// Ending with the period is our own rule. The law asks for an allowance once the sale has been filed
// (統一發票使用辦法 §20).
function correctionObstacle(invoice: Correctable, now: Instant): Obstacle | null {
  if (invoice.period !== periodOf(now)) return 'period_over';
  return invoice.allowances.some(({ status }) => status === 'issued') ? 'has_allowance' : null;
}

export const voidObstacle = (invoice: Correctable, now: Instant): Obstacle | null =>
  invoice.status === 'voided' ? 'voided' : correctionObstacle(invoice, now);

/** Annulling clears the platform's record, so there must be one. A voided invoice qualifies. */
export const annulObstacle = (invoice: Correctable, now: Instant): Obstacle | null =>
  invoice.transmission === 'uploaded' ? correctionObstacle(invoice, now) : 'not_uploaded';

const EXPLANATIONS: Record<Obstacle, string> = {
  voided: 'It is already voided.',
  period_over: 'Its period is over. Give an allowance instead.',
  has_allowance: 'It has a live allowance. Void that first.',
  not_uploaded: 'The platform has not confirmed it yet.',
  filing_over: "Its period's tax return is past due, so only an administrator may void it.",
  not_own_print:
    'Another key recorded this print, or it is over an hour old. An administrator may cancel it with {"confirm": true}.',
};

export function refuseObstacle(code: ProblemCode, obstacle: Obstacle | null): void {
  if (obstacle) throw new Refusal(code, EXPLANATIONS[obstacle], { obstacle });
}
