import { formatNumber } from '@einvoice/core/text';
import { taiwanDate, taiwanTime, type Instant } from '@einvoice/core/time';

export { formatNumber };

/** `NT$1,234`, or `-NT$30`. */
export const formatMoney = (amount: number | string): string =>
  formatNumber(amount).replace(/^-?/, (sign) => `${sign}NT$`);

/** `hh:mm` in Taiwan. */
export const formatTime = (at: Instant): string => taiwanTime(at).slice(0, 5);

/** `YYYY-MM-DD hh:mm` in Taiwan. */
export const formatDateTime = (at: Instant): string => `${taiwanDate(at)} ${formatTime(at)}`;
