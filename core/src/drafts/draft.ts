import type { DraftSchedule, DraftSummary } from '../api/draft';
import type { InvoiceWarning } from '../api/invoice';
import { FieldErrors } from '../field-errors';
import { invalidField, Refusal } from '../refusal';
import { DAY, dayStart, isDate, later } from '../time';

/** A later time is more likely a mistyped year, and its invoice would be forgotten. */
export const MAX_HOLD_DAYS = 366;

/** When a draft is to be issued, or null if it waits for a call. */
export function acceptIssueAt({ issueAt }: DraftSchedule, now: Date): string | null {
  const errors = new FieldErrors();
  const asked = errors.optionalMoment('issueAt', issueAt);
  errors.refuseAny();
  if (!asked) return null;
  const at = isDate(asked) ? dayStart(asked) : new Date(asked);
  if (at <= later(now, MAX_HOLD_DAYS * DAY)) return at.toISOString();
  throw invalidField('issueAt', 'too_large', `Must be within ${MAX_HOLD_DAYS} days.`);
}

/** Refuses a draft that has been issued or dropped. */
export function checkHeld({
  state,
  invoiceId,
  invoiceNumber,
}: Pick<DraftSummary, 'state' | 'invoiceId' | 'invoiceNumber'>): void {
  if (state === 'dropped') throw new Refusal('draft_closed', 'This draft has been dropped.');
  if (invoiceId && invoiceNumber) {
    const detail = `This draft has been issued, as invoice ${invoiceNumber}.`;
    throw new Refusal('draft_closed', detail, { invoiceId, invoiceNumber });
  }
}

export function withOrderWarning(warnings: InvoiceWarning[], applies: boolean): InvoiceWarning[] {
  const others = warnings.filter((warning) => warning !== 'order_already_invoiced');
  return applies ? [...others, 'order_already_invoiced'] : others;
}
