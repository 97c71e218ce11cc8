import type { InvoiceType } from './api/invoice';
import { addPeriods, periodEnd } from './period';
import { DAY, dayStart, later, taiwanDate, type Instant } from './time';

// Counted from the day after the event. Weekends and holidays extend nothing. The fine for a late
// upload is in 營業稅法 §48-2.
const UPLOAD_DAYS: Record<InvoiceType, number> = { B2C: 2, B2B: 7 };

export const lastSecondOfDay = (start: Date): Date => later(start, DAY - 1000);

const dayAfterPeriod = (period: string, dayOfMonth: number): Date =>
  later(periodEnd(period), (dayOfMonth - 1) * DAY);

/** When an issue, void or allowance made at `at` must have reached the platform. */
export const uploadDueAt = (type: InvoiceType, at: Instant): Date =>
  lastSecondOfDay(later(dayStart(taiwanDate(at)), UPLOAD_DAYS[type] * DAY));

/** From the 3rd, when the last consumer invoice was due. */
export const closableFrom = (period: string): Date => dayAfterPeriod(period, 3);

export const closesAt = (period: string): Date => dayAfterPeriod(period, 5);

export const blankReportDueAt = (period: string): Date =>
  lastSecondOfDay(dayAfterPeriod(period, 10));

/** When the period's tax return must have been filed. */
export const filingDueAt = (period: string): Date => lastSecondOfDay(dayAfterPeriod(period, 15));

/** The lottery is drawn on the 25th of the month after the period. */
export const drawAt = (period: string): Date => dayAfterPeriod(period, 25);

/** The list of winners is ready on about the 28th or 29th, so it is late on the 30th. */
export const winnerListLateAt = (period: string): Date => dayAfterPeriod(period, 30);

/** Prizes are claimed for three months from the 6th after the draw. A list gives the exact days. */
export const claimsEndAt = (period: string): Date =>
  lastSecondOfDay(dayAfterPeriod(addPeriods(period, 2), 5));

/** Winners must be told within ten days, counted from the day after the draw. */
export const winnerNoticeDueAt = (period: string): Date =>
  lastSecondOfDay(later(drawAt(period), 10 * DAY));

/** Whether its return has been marked as filed, or must have been filed by now. */
export const isFiled = (period: string, filedAt: string | null, now: Instant): boolean =>
  filedAt !== null || new Date(now) > filingDueAt(period);
