import { isPeriod } from '@einvoice/core/period';
import { westernYear } from '@einvoice/core/time';
import { readDate } from '../verdict';
import type { Element } from './element';
import { Unreadable } from './unreadable';

interface Format {
  name: string;
  read(text: string): string | null;
}

const matching = (name: string, pattern: RegExp): Format => ({
  name,
  read: (text) => (pattern.test(text) ? text : null),
});

const inWesternYear = (roc: string): string =>
  roc.replace(/^\d{3}/, (year) => String(westernYear(Number(year))));

export const LETTER = matching('one letter', /^\w?$/);
export const MARK = matching('Y or N', /^[YN]$/);
export const TAX_ID = matching('a tax ID', /^\d{8,10}$/);
export const NUMBER = matching('2 letters and 8 digits', /^[A-Z]{2}\d{8}$/);
export const RANDOM_CODE = matching('4 digits', /^(\d{4})?$/);
export const AMOUNT = matching('whole dollars, and more than 0', /^\+?0*[1-9]\d{0,9}(\.0*)?$/);
export const COUNT = matching('a count', /^(\+?0*\d{1,7}(\.0*)?)?$/);
export const DATE: Format = { name: 'a day such as 20270131', read: readDate };
export const ROC_DATE: Format = {
  name: 'a day such as 1160406',
  read: (text) => readDate(inWesternYear(text)),
};
export const PERIOD: Format = {
  name: 'a period such as 11602',
  read: (text) => (isPeriod(inWesternYear(text)) ? inWesternYear(text) : null),
};

/** Reads an element's own fields, and names one that is faulty. `place` is what to call the element. */
export const fieldsOf =
  (element: Element | undefined, place: string) =>
  (name: string, format: Format): string => {
    const text = element?.children.find((child) => child.name === name)?.text ?? '';
    const value = format.read(text.toUpperCase());
    if (value !== null) return value;
    const found = text ? `${name} ${JSON.stringify(text.slice(0, 40))}` : `no ${name}`;
    throw new Unreadable(`${place} has ${found}, which must be ${format.name}.`);
  };
