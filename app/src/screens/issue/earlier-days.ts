import type { Invoice } from '@einvoice/core/api/invoice';
import { backdatedTime } from '@einvoice/core/invoices/backdating';
import { Refusal } from '@einvoice/core/refusal';
import { addDays, taiwanDate } from '@einvoice/core/time';

function isAllowed(day: string, now: string, lastSaleAt: string | null): boolean {
  try {
    backdatedTime(day, new Date(now), lastSaleAt === null ? null : new Date(lastSaleAt));
    return true;
  } catch (error) {
    if (error instanceof Refusal) return false;
    throw error;
  }
}

/** The days before today that a business invoice may bear, the latest first. */
export function earlierDays(now: string, lastSaleAt: string | null): string[] {
  const days = [];
  let day = addDays(taiwanDate(now), -1);
  while (isAllowed(day, now, lastSaleAt)) {
    days.push(day);
    day = addDays(day, -1);
  }
  return days;
}

/** A voided business invoice's replacement is the same sale, and keeps its day while it may. */
export function dayToKeep(
  { type, status, issuedAt }: Pick<Invoice, 'type' | 'status' | 'issuedAt'>,
  now: string,
  lastSaleAt: string | null,
): string | null {
  if (type !== 'B2B' || status !== 'voided') return null;
  return earlierDays(now, lastSaleAt).find((day) => day === taiwanDate(issuedAt)) ?? null;
}
