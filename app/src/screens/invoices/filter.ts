import type { InvoiceQuery } from '@einvoice/core/api/invoice';
import type { PageQuery } from '@einvoice/core/api/page';
import { periodOfDate } from '@einvoice/core/period';
import { formatMoney } from '../../ui/format';

export type Filter = Omit<InvoiceQuery, keyof PageQuery>;

export interface FilterProps {
  filter: Filter;
  onFilter: (change: Filter) => void;
}

export const ALL_PERIODS = 'all';

/** A period and a day each take the other's place. */
export const inPeriod = (period: string): Filter => ({ period, from: undefined, to: undefined });
export const onDay = (day?: string): Filter => ({ period: undefined, from: day, to: day });

export const cleared = (filter: Filter): Filter =>
  Object.fromEntries(Object.keys(filter).map((name) => [name, undefined]));

/** The list keeps to the current period, but a search or unfinished work must not stop there. */
export function periodShown(
  { period, q, memberId, transmission, awaitingPrint, mailRefused, from, to }: Filter,
  current: string,
): string {
  if (period) return period;
  if (from && from === to) return periodOfDate(from);
  return q || memberId || transmission || awaitingPrint || mailRefused || from || to
    ? ALL_PERIODS
    : current;
}

export function queryOf(filter: Filter, currentPeriod: string): InvoiceQuery {
  const period = periodShown(filter, currentPeriod);
  return { ...filter, period: period === ALL_PERIODS ? undefined : period };
}

/** Whether anything but the period leaves invoices out. */
export const isNarrowed = ({ period, ...rest }: Filter): boolean =>
  Object.values(rest).some(Boolean);

/** Whether something was looked for in only one period, or on only some days. */
export const mayBeElsewhere = ({ period, from, to, ...sought }: InvoiceQuery): boolean =>
  Boolean(period ?? from ?? to) && isNarrowed(sought);

function rangeLabel(least?: string, most?: string): string | undefined {
  if (least === most) return least;
  if (least && most) return `${least} – ${most}`;
  return least ? `≥\u00A0${least}` : `≤\u00A0${most}`;
}

export const daysLabel = ({ from, to }: Filter): string | undefined => rangeLabel(from, to);

export const amountsLabel = ({ minAmount, maxAmount }: Filter): string | undefined =>
  rangeLabel(...[minAmount, maxAmount].map((amount) => (amount ? formatMoney(amount) : undefined)));
