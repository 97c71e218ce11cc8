import type { InvoiceQuery } from '@einvoice/core/api/invoice';
import type { PageQuery } from '@einvoice/core/api/page';

export type Filter = Omit<InvoiceQuery, keyof PageQuery>;

export const ALL_PERIODS = 'all';

/** The list keeps to the current period, but a search or unfinished work must not stop there. */
export function periodShown(
  { period, q, transmission, awaitingPrint, from, to }: Filter,
  current: string,
): string {
  return period ?? (q || transmission || awaitingPrint || from || to ? ALL_PERIODS : current);
}

export function queryOf(filter: Filter, currentPeriod: string): InvoiceQuery {
  const period = periodShown(filter, currentPeriod);
  return { ...filter, period: period === ALL_PERIODS ? undefined : period };
}

/** Whether anything but the period leaves invoices out. */
export const isNarrowed = ({ period, ...rest }: Filter): boolean =>
  Object.values(rest).some(Boolean);
