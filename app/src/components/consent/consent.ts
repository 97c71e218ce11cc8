import type { FieldCode } from '@einvoice/core/api/problem';
import { readConsent } from '@einvoice/core/consent';
import { FieldErrors } from '@einvoice/core/field-errors';
import { consentTexts } from './texts';

export type Way = keyof typeof consentTexts.en.ways;

/** How the buyer agreed, as it is entered. */
export interface ConsentEntry {
  way?: Way;
  details: string;
}

export const NO_CONSENT: ConsentEntry = { details: '' };

/** A quick choice is kept in Chinese whatever the app speaks, since the bookkeeper reads it. */
export function consentOf({ way, details }: ConsentEntry): {
  consent: string | null;
  error?: FieldCode;
} {
  const parts = [way && consentTexts.zh.ways[way], details.trim()].filter(Boolean);
  const errors = new FieldErrors();
  return { consent: readConsent(parts.join('：'), errors), error: errors.list[0]?.code };
}
