import { acceptNotes } from '@einvoice/core/allowances/notes';
import type { AllowanceRequest } from '@einvoice/core/api/allowance';
import type { FieldError } from '@einvoice/core/api/problem';
import { fieldErrors } from '../../backend/errors';
import { consentOf, NO_CONSENT, type ConsentEntry } from '../../components/consent/consent';
import type { RefundWay } from '../../queries/allowances';

/** Why there is a refund, and whether the buyer has agreed or is yet to. */
export interface Agreement {
  reason: string;
  way: RefundWay;
  consent: ConsentEntry;
}

export const NO_AGREEMENT: Agreement = { reason: '', way: 'give', consent: NO_CONSENT };

export const notesOf = ({ reason, way, consent }: Agreement): Omit<AllowanceRequest, 'items'> => ({
  reason: reason.trim() || undefined,
  consent: (way === 'give' && consentOf(consent).consent) || undefined,
});

export function errorsOf(agreement: Agreement): FieldError[] {
  try {
    acceptNotes(notesOf(agreement));
    return [];
  } catch (refusal) {
    return fieldErrors(refusal);
  }
}
