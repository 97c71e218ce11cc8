import { AMOUNT_PARTS } from '@einvoice/core/api/order-file';
import type { Cause } from '@einvoice/core/imports/faults';
import { isTaxId } from '@einvoice/core/tax-id';
import { halfWidth } from '@einvoice/core/text';
import { isRounded, tidyMoney, visible } from '../../spreadsheets/cells';
import type { Field } from '../layouts/layout';

/** These stay as typed. */
const TEXTS = new Set<Field>([
  'description',
  'variant',
  'unit',
  'buyerName',
  'customerName',
  'buyerAddress',
  'remark',
]);

// prettier-ignore
export const FIGURES = new Set<Field>([
  'quantity', 'unitPrice', 'amount', 'subtotal', 'total', 'unsureAmount', 'returnedQuantity', ...AMOUNT_PARTS,
]);

/** Letter case counts in these. */
const IDS = new Set<Field>(['orderId', 'importNumber', 'memberId', 'buyerEmail']);

const NOTHING = /^([-–—－]+|無|N\/A|NULL)$/i;
const NUMBER = /^-?(\d{1,15}(\.\d*)?|\.\d+)$/;
const FAILED_FORMULA = /^#(N\/A|NAME\?|(REF|VALUE|NUM|NULL|DIV\/0|SPILL)!|#{2,})$/;
const MONTH = '(Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec)';

/** What Excel makes of 27-1-2, 1-2 or 2027-01. */
const SHOWN_AS_DATE = new RegExp(
  `^(\\d{4}/\\d\\d?/\\d\\d?|\\d+月\\d+日|\\d\\d?-${MONTH}|${MONTH}-\\d\\d)$`,
);

/** An ID that a spreadsheet has formatted as a number, `1,001` or `1001.00`, is still `1001`. */
export const tidyId = (text: string): string =>
  halfWidth(visible(text)).replace(
    /^(\d+|\d{1,3}(?:[,\u00A0\u202F]\d{3})+)(\.0+)?$/,
    (_, whole: string) => whole.replace(/\D/g, ''),
  );

/**
 * Up to two lost zeros are put back if the checksum agrees. One in five of any numbers passes it, so
 * a shorter one is more likely a slip. Zeros alone are how providers write "a consumer".
 */
function tidyTaxId(code: string): string {
  if (/^0+$/.test(code)) return '';
  const padded = code.padStart(8, '0');
  return code.length >= 6 && isTaxId(padded) ? padded : code;
}

/** Some regions write 1,200 as 1.200. But a weight may have any three decimals, and a price may be 95.238. */
const isAmbiguous = (field: Field, figure: string): boolean =>
  field !== 'quantity' &&
  /^-?[1-9]\d{0,2}\.\d{3}$/.test(figure) &&
  (figure.endsWith('0') || (field !== 'unitPrice' && field !== 'amount'));

function tidyNumber(field: Field, text: string): string {
  const figure = NUMBER.test(text) ? text : tidyMoney(text);
  return isAmbiguous(field, figure) ? figure : figure.replace(/(?<=\d)\.0*$/, '');
}

/** A cell's meaning, the same however the file was saved. Empty if it says nothing. */
export function valueOf(field: Field, text: string): string {
  if (field !== 'description' && NOTHING.test(text)) return '';
  if (TEXTS.has(field)) return text;
  if (FIGURES.has(field)) return tidyNumber(field, text);
  const id = tidyId(text);
  if (field === 'buyerTaxId') return tidyTaxId(id);
  return IDS.has(field) ? id : id.toUpperCase();
}

/** Why a value cannot be trusted. `stored` is what the workbook has told of its cell. */
export function flawOf(field: Field, value: string, stored?: Cause): Cause | undefined {
  if (stored === 'formula_failed' || FAILED_FORMULA.test(value)) return 'formula_failed';
  if (value.includes('\uFFFD')) return 'garbled';
  if (field === 'description' && /^(合計|總計|小計)$/.test(value)) return 'sum_as_line';
  if (TEXTS.has(field)) return undefined;
  if (stored) return stored;
  if (isRounded(value)) return 'rounded';
  if (SHOWN_AS_DATE.test(value)) return 'became_date';
  if (!FIGURES.has(field)) return undefined;
  if (isAmbiguous(field, value)) return 'point_or_thousands';
  return NUMBER.test(value) ? undefined : 'not_a_number';
}
