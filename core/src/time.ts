export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** A Date, or its ISO text as the API writes it. */
export type Instant = Date | string;

// Taiwan has no daylight saving, and Hermes cannot be relied on for time zones.
const wallClock = (at: Instant): string =>
  new Date(new Date(at).getTime() + 8 * HOUR).toISOString();

/** `YYYY-MM-DD` in Taiwan. */
export const taiwanDate = (at: Instant): string => wallClock(at).slice(0, 10);

/** `HH:MM:SS` in Taiwan. */
export const taiwanTime = (at: Instant): string => wallClock(at).slice(11, 19);

/** `YYYY-MM-DD HH:MM:SS` in Taiwan. */
export const taiwanDateTime = (at: Instant): string => `${taiwanDate(at)} ${taiwanTime(at)}`;

/** When a `YYYY-MM-DD` day begins in Taiwan. */
export const dayStart = (date: string): Date => new Date(`${date}T00:00:00+08:00`);

export const later = (at: Instant, milliseconds: number): Date =>
  new Date(new Date(at).getTime() + milliseconds);

const toMilliseconds = (at: Instant): number => new Date(at).getTime();

export const latest = (...times: Instant[]): Date =>
  new Date(Math.max(...times.map(toMilliseconds)));

export const addDays = (date: string, days: number): string =>
  taiwanDate(later(dayStart(date), days * DAY));

export const isDate = (text: string): boolean =>
  /^2\d{3}-\d\d-\d\d$/.test(text) &&
  !Number.isNaN(dayStart(text).getTime()) &&
  taiwanDate(dayStart(text)) === text;

const ROC_EPOCH = 1911;

/** The three-digit ROC year of a date or a period. */
export const rocYear = (dateOrPeriod: string): string =>
  String(Number(dateOrPeriod.slice(0, 4)) - ROC_EPOCH).padStart(3, '0');

export const westernYear = (roc: number): number => roc + ROC_EPOCH;
