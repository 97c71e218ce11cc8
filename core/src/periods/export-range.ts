import type { ExportRange } from '../api/export';
import { FieldErrors } from '../field-errors';
import { addDays } from '../time';

/** A whole year, even a leap year. */
export const MAX_EXPORT_DAYS = 366;

export function checkExportRange({ from, to }: ExportRange): FieldErrors {
  const errors = new FieldErrors();
  if (to < from) {
    errors.add('to', 'too_small', 'Must not be before the first day.');
  } else if (to >= addDays(from, MAX_EXPORT_DAYS)) {
    errors.add('to', 'too_large', `An export covers at most ${MAX_EXPORT_DAYS} days.`);
  }
  return errors;
}
