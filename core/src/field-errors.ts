import type { FieldCode, FieldError } from './api/problem';
import { invalidInput } from './refusal';
import { fitsXml, tidyCode, xmlLength, type Measure } from './text';
import { isDate } from './time';

const TIME_WITH_OFFSET =
  /^T([01]\d|2[0-3])(:[0-5]\d)(:[0-5]\d(\.\d{1,9})?)?(Z|[+-][01]\d:[0-5]\d)$/;

/** Collects all that is wrong with an input, so that one reply can name every field. */
export class FieldErrors {
  readonly list: FieldError[] = [];

  add(field: string, code: FieldCode, message: string): void {
    this.list.push({ field, code, message });
  }

  /** Free text stays as typed. Blank means left out. */
  optionalText(
    field: string,
    text: string | null | undefined,
    limit: number,
    measure: Measure = xmlLength,
  ): string | null {
    if (!text?.trim()) return null;
    if (measure(text) > limit) {
      const hint = measure === xmlLength ? ', with an emoji as two' : '';
      this.add(field, 'too_long', `Must be at most ${limit} characters${hint}.`);
    } else if (!fitsXml(text)) {
      this.add(field, 'invalid_character', 'Holds a control character that XML cannot carry.');
    }
    return text;
  }

  requiredText(field: string, text: string, limit: number, measure?: Measure): string {
    if (this.optionalText(field, text, limit, measure) === null)
      this.add(field, 'required', 'Is required.');
    return text;
  }

  /** A day in Taiwan as it is, or a time in UTC. Blank means left out. */
  optionalMoment(field: string, text: string | null | undefined): string | null {
    const asked = tidyCode(text ?? '');
    if (!asked) return null;
    const [date, time] = [asked.slice(0, 10), asked.slice(10)];
    if (isDate(date) && !time) return date;
    if (isDate(date) && TIME_WITH_OFFSET.test(time)) return new Date(asked).toISOString();
    this.add(field, 'invalid_format', 'Must be like 2027-01-31 or 2027-01-31T09:30:00+08:00.');
    return null;
  }

  refuseAny(): void {
    if (this.list.length > 0) throw invalidInput(this.list);
  }
}

/** Refuses an input of one required text, unless the text is sound. */
export function checkText(field: string, text: string, limit: number, measure?: Measure): void {
  const errors = new FieldErrors();
  errors.requiredText(field, text, limit, measure);
  errors.refuseAny();
}
