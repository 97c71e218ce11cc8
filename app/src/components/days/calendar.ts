import { tidyCode } from '@einvoice/core/text';
import { addDays, isDate, westernYear } from '@einvoice/core/time';

// A day is written `YYYY-MM-DD`, and a month `YYYY-MM`.

export const monthOf = (date: string): string => date.slice(0, 7);

export const dayOfMonth = (date: string): number => Number(date.slice(8));

export const monthBefore = (month: string): string => monthOf(addDays(`${month}-01`, -1));

export const monthAfter = (month: string): string => monthOf(addDays(`${month}-01`, 31));

/** Sunday is 0. */
export const weekdayOf = (date: string): number => new Date(date).getUTCDay();

/** Always six weeks from a Sunday, so that a calendar keeps its height. Other months' days are null. */
export function weeksOf(month: string): (string | null)[][] {
  const first = `${month}-01`;
  return Array.from({ length: 6 }, (_, week) =>
    Array.from({ length: 7 }, (_, weekday) => {
      const date = addDays(first, week * 7 + weekday - weekdayOf(first));
      return monthOf(date) === month ? date : null;
    }),
  );
}

const WITH_SEPARATORS = /^(?:民國|西元)? *(\d{3,4}) *[-/.年] *(\d\d?) *[-/.月] *(\d\d?) *[日號]?$/;
const DIGITS_ONLY = /^(1\d\d|\d{4})(\d\d)(\d\d)$/;

/** Takes a Western or an ROC year: `2027-01-05`, `2027/1/5`, `116.1.5`, `民國116年1月5日` or `1160105`. */
export function readTypedDay(typed: string): string | null {
  const text = tidyCode(typed);
  const [, year, month, day] = WITH_SEPARATORS.exec(text) ?? DIGITS_ONLY.exec(text) ?? [];
  if (!year || !month || !day) return null;
  const western = year.length === 3 ? westernYear(Number(year)) : year;
  const date = `${western}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return isDate(date) ? date : null;
}

/** Takes `9:30`, `0930` or `14`, and gives `hh:mm`. */
export function readTypedTime(typed: string): string | null {
  const [, hour, minute = '00'] = /^([01]?\d|2[0-3])(?::?([0-5]\d))?$/.exec(tidyCode(typed)) ?? [];
  return hour ? `${hour.padStart(2, '0')}:${minute}` : null;
}
