const FULL_WIDTH = /[\uFF01-\uFF5E]/g;
const FULL_WIDTH_OFFSET = 0xfee0;

/** Undoes what a Chinese keyboard or a careless paste does to Latin text. */
export const halfWidth = (text: string): string =>
  text
    .trim()
    .replace(FULL_WIDTH, (wide) => String.fromCharCode(wide.charCodeAt(0) - FULL_WIDTH_OFFSET));

export const tidyCode = (text: string): string => halfWidth(text).toUpperCase();

/** How long a text is, for holding it against a limit. */
export type Measure = (text: string) => number;

/** For text that goes into XML. Turnkey's Java counts UTF-16 units, so an emoji or 𩸽 is two. */
export const xmlLength: Measure = (text) => text.length;

/** For text that stays with us. */
export const characterCount: Measure = (text) => text.replace(/[\uDC00-\uDFFF]/g, '').length;

/** False for control characters and half surrogate pairs, which no XML file can hold. */
export const fitsXml = (text: string): boolean =>
  !/[^\t\n\r\u0020-\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/u.test(text);

/** With thousands separators. It works on the text, so a long decimal loses no digit. */
export const formatNumber = (value: number | string): string =>
  String(value).replace(/\d+/, (whole) => whole.replace(/\B(?=(\d{3})+$)/g, ','));

/** `+NT$1,200` or `-NT$5`. */
export const formatChange = (amount: number): string =>
  `${['-', '', '+'][Math.sign(amount) + 1]}NT$${formatNumber(Math.abs(amount))}`;
