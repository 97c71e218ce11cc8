const FULL_WIDTH = /[\uFF01-\uFF5E]/g;
const FULL_WIDTH_OFFSET = 0xfee0;

/** Undoes what a Chinese keyboard or a careless paste does to a code. */
export const tidyCode = (text: string): string =>
  text
    .trim()
    .replace(FULL_WIDTH, (wide) => String.fromCharCode(wide.charCodeAt(0) - FULL_WIDTH_OFFSET))
    .toUpperCase();

/** Counts UTF-16 units, as the validator in Turnkey's Java does: an emoji or 𩸽 is two. */
export const isLongerThan = (text: string, limit: number): boolean => text.length > limit;

/** False for control characters and half surrogate pairs, which no XML file can hold. */
export const fitsXml = (text: string): boolean =>
  !/[^\t\n\r\u0020-\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/u.test(text);

/** With thousands separators. It works on the text, so a long decimal loses no digit. */
export const formatNumber = (value: number | string): string =>
  String(value).replace(/\d+/, (whole) => whole.replace(/\B(?=(\d{3})+$)/g, ','));
