import { dayStart, rocYear, taiwanDate, type Instant } from './time';

// A period is two months, written as the year and its even month: 202702 is January and February.

const twoDigits = (month: number): string => String(month).padStart(2, '0');

export const isPeriod = (text: string): boolean => /^2\d{3}(0[2468]|1[02])$/.test(text);

export const periodOfMonth = (year: number, month: number): string =>
  `${year}${twoDigits(month + (month % 2))}`;

/** Of a `YYYY-MM-DD` day in Taiwan. */
export const periodOfDate = (date: string): string =>
  periodOfMonth(Number(date.slice(0, 4)), Number(date.slice(5, 7)));

export const periodOf = (at: Instant): string => periodOfDate(taiwanDate(at));

export function addPeriods(period: string, count: number): string {
  const index = Number(period.slice(0, 4)) * 6 + Number(period.slice(4)) / 2 - 1 + count;
  return periodOfMonth(Math.floor(index / 6), ((index % 6) + 1) * 2);
}

/** Its odd and its even month, as two digits each. */
export const periodMonths = (period: string): [string, string] => [
  twoDigits(Number(period.slice(4)) - 1),
  period.slice(4),
];

export const periodStart = (period: string): Date =>
  dayStart(`${period.slice(0, 4)}-${periodMonths(period)[0]}-01`);

/** The first instant after it. */
export const periodEnd = (period: string): Date => periodStart(addPeriods(period, 1));

/** As XML and the barcode write it: `11602`. */
export const rocPeriod = (period: string): string => rocYear(period) + period.slice(4);

/** As paper writes it: `116年01-02月`. */
export const rocPeriodLabel = (period: string): string =>
  `${rocYear(period)}年${periodMonths(period).join('-')}月`;
