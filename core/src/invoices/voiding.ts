import type { Allowance } from '../api/allowance';
import type { Features } from '../api/health';
import type { InvoiceSummary, Replacement } from '../api/invoice';
import { roleAllows, type Role } from '../api/key';
import type { Obstacle, ProblemCode, ProblemExtras } from '../api/problem';
import type { VoidRequest } from '../api/terms';
import { readConsent } from '../consent';
import { isFiled } from '../deadline';
import { checkText, FieldErrors } from '../field-errors';
import { periodOf } from '../period';
import { Refusal } from '../refusal';
import type { Instant } from '../time';

export const MAX_REASON_LENGTH = 20;

type Correctable = Pick<InvoiceSummary, 'status' | 'period' | 'transmission'> & {
  allowances: Pick<Allowance, 'status'>[];
  /** Whether an allowance waits for the buyer. */
  hasOffer?: boolean;
  replacement?: Replacement;
};

/** Refuses what MIG would not take as the reason for a void or an annulment. */
export const checkReason = (reason: string): void => checkText('reason', reason, MAX_REASON_LENGTH);

export function acceptVoid(request: VoidRequest): Required<VoidRequest> {
  checkReason(request.reason);
  const errors = new FieldErrors();
  const consent = readConsent(request.consent, errors);
  errors.refuseAny();
  return { reason: request.reason, consent };
}

/** What a void depends on, besides the document and the time. */
export interface VoidTerms extends Pick<Features, 'voidUntil'> {
  role: Role;
  /** When the document's period was marked as filed. */
  filedAt: string | null;
}

// Ending with the period is our own default. The law asks for an allowance only once the sale has
// been filed (統一發票使用辦法 §20).
function lateObstacle(period: string, now: Instant, terms: VoidTerms): Obstacle | null {
  if (period === periodOf(now)) return null;
  if (terms.voidUntil === 'period_end' || period > periodOf(now)) return 'period_over';
  if (isFiled(period, terms.filedAt, now)) return 'period_filed';
  return roleAllows(terms.role, 'admin') ? null : 'admin_only';
}

function allowanceInTheWay({ allowances, hasOffer }: Correctable): Obstacle | null {
  if (allowances.some(({ status }) => status === 'issued')) return 'has_allowance';
  return hasOffer ? 'has_offer' : null;
}

export function voidObstacle(
  invoice: Correctable,
  now: Instant,
  terms: VoidTerms,
): Obstacle | null {
  if (invoice.status === 'voided') return 'voided';
  return lateObstacle(invoice.period, now, terms) ?? allowanceInTheWay(invoice);
}

/**
 * Annulling clears the platform's record, so there must be one. A voided invoice qualifies, unless it
 * has been issued again: its sale would then have two.
 */
export function annulObstacle(invoice: Correctable, now: Instant): Obstacle | null {
  if (invoice.replacement) return 'replaced';
  if (invoice.transmission !== 'uploaded') return 'not_uploaded';
  return invoice.period === periodOf(now) ? allowanceInTheWay(invoice) : 'period_over';
}

/** How an invoice stands after an annulment, whatever it was before. */
export const NOT_VOIDED = {
  status: 'issued',
  voidReason: null,
  voidConsent: null,
  voidedAt: null,
} as const;

/** An original in the buyer's hands would no longer agree with the platform. */
export function correctObstacle(
  invoice: Correctable & Pick<InvoiceSummary, 'printed' | 'deliveredByMail'>,
  now: Instant,
): Obstacle | null {
  // What waiting will not clear is said first.
  if (invoice.period !== periodOf(now)) return 'period_over';
  if (invoice.deliveredByMail) return 'original_mailed';
  return invoice.printed ? 'original_printed' : annulObstacle(invoice, now);
}

const EXPLANATIONS: Record<Obstacle, string> = {
  voided: 'It is already voided.',
  period_over: 'Its period is over. Give an allowance instead.',
  admin_only: 'Its period is over. An administrator may void it until the period is filed.',
  period_filed: "Its period's tax return is filed or past due. Give an allowance instead.",
  has_allowance: 'It has a live allowance. Void that first.',
  own_invoice: 'This server issued that invoice. Give the allowance on the invoice itself.',
  own_number:
    "That number is among the unused ones of your own tracks. If the other system used it, set the track's first free number past it.",
  entered_differently:
    'This invoice has a live allowance, for which it was entered with another date, buyer or lines. Enter it the same way, or void its allowances first.',
  has_offer: 'An allowance waits for the buyer to agree. Withdraw that offer first.',
  not_uploaded: 'The platform has not confirmed it yet.',
  original_printed:
    'Its original has been printed. Void it and issue a new invoice, or cancel the print if no paper came out.',
  replaced: 'It has been issued again, so its sale would have two invoices. Correct the new one.',
  original_mailed: 'The buyer has been mailed its original. Void it and issue a new invoice.',
  filing_over:
    "Its period's tax return is filed or past due, so only an administrator may void it.",
  not_own_print:
    'Another key recorded this print, or it is over an hour old. An administrator may cancel it with {"confirm": true}.',
  posted: "This winner's proof is marked as posted. Take that mark back first.",
};

export function refuseObstacle(
  code: ProblemCode,
  obstacle: Obstacle | null,
  extras?: ProblemExtras,
): void {
  if (obstacle) throw new Refusal(code, EXPLANATIONS[obstacle], { obstacle, ...extras });
}
