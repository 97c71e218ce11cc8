import type { Allowance, AllowanceRequest } from '../api/allowance';
import { readConsent } from '../consent';
import { FieldErrors } from '../field-errors';
import { characterCount } from '../text';

export const MAX_REFUND_REASON_LENGTH = 200;

export type RefundNotes = Pick<Allowance, 'reason' | 'consent'>;

export function acceptNotes(request: Omit<AllowanceRequest, 'items'>): RefundNotes {
  const errors = new FieldErrors();
  const reason = errors.optionalText(
    'reason',
    request.reason,
    MAX_REFUND_REASON_LENGTH,
    characterCount,
  );
  const consent = readConsent(request.consent, errors);
  errors.refuseAny();
  return { reason, consent };
}
