import type { FieldErrors } from './field-errors';
import { characterCount } from './text';

const MAX_CONSENT_LENGTH = 200;

/** How the buyer agreed to a void or an allowance. The seller must keep that for five years. */
export const readConsent = (
  consent: string | null | undefined,
  errors: FieldErrors,
): string | null => errors.optionalText('consent', consent, MAX_CONSENT_LENGTH, characterCount);
