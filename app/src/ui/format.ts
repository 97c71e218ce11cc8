import { taiwanDate, taiwanTime, type Instant } from '@einvoice/core/time';

/** `1,234.5`. Works on the digits, so a decimal given as text stays exact. */
export const formatNumber = (value: number | string): string =>
  String(value).replace(/\d+/, (whole) => whole.replace(/\B(?=(\d{3})+$)/g, ','));

/** `NT$1,234`, or `-NT$30`. */
export const formatMoney = (amount: number | string): string =>
  formatNumber(amount).replace(/^-?/, (sign) => `${sign}NT$`);

/** `hh:mm` in Taiwan. */
export const formatTime = (at: Instant): string => taiwanTime(at).slice(0, 5);

/** `YYYY-MM-DD hh:mm` in Taiwan. */
export const formatDateTime = (at: Instant): string => `${taiwanDate(at)} ${formatTime(at)}`;
