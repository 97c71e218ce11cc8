import type { RowError } from '../api/order-file';
import type { FieldError } from '../api/problem';
import { FAULTS, type Cause } from './faults';

/** A fault, apart from where it is. */
export type Fault = Omit<RowError, 'row' | 'field'>;

/** The rules of every sale speak English. This is their Chinese, by field and code or by code alone. */
const RULES: Partial<Record<string, string>> = {
  required: '必須填寫。',
  invalid_format: '「{0}」的格式不正確。',
  invalid_character: '含有發票無法使用的控制字元。',
  invalid_checksum: '「{0}」不是有效的統一編號，檢查碼不符。',
  too_long: '「{0}」超過字數上限。',
  too_large: '「{0}」太大，超過發票的上限。',
  too_many: '一張發票最多 9,999 個品項。',
  too_small: '「{0}」必須大於 0。折扣或押金請用負的單價。',
  not_allowed: '這筆訂單不能使用「{0}」。',
  amount_mismatch: '「{0}」與數量 × 單價不符。',
  total_too_small: '發票總額至少要 NT$1。',
  total_too_large: '發票總額超過上限。',
  negative_subtotal: '折扣超過同一課稅別的銷售額。',
  zero_with_exempt: '零稅率與免稅的品項須分開開立。',
  code_not_found: '財政部查無這個手機條碼或捐贈碼。',
  'items.required': '這筆訂單沒有任何品項。',
  'buyerTaxId.required': '開給公司行號的發票必須填寫統一編號。',
  'buyerTaxId.invalid_format': '「{0}」不是 8 位數字的統一編號。',
  'buyerTaxId.not_allowed': '發票種類是 B2C，卻填了統一編號「{0}」。',
  'buyerName.invalid_format': '買方名稱不能全是 0。',
  'buyerEmail.invalid_format': '「{0}」不是有效的電子信箱。消費者限填一個，公司行號最多五個。',
  'carrierCode.invalid_format':
    '「{0}」的格式不正確。手機條碼是 / 加 7 碼，自然人憑證是 2 個英文字母加 14 位數字。',
  'carrierCode.not_allowed': '載具號碼「{0}」與載具類別不符。',
  'carrierType.not_allowed': '有統一編號的發票不能捐贈，也不能使用這種載具。',
  'donationCode.invalid_format': '「{0}」不是 3 到 7 位數字的捐贈碼。',
  'donationCode.not_allowed': '捐贈碼「{0}」不能與載具或統一編號同時使用。',
  'customsClearance.required': '零稅率發票須註明「經海關」或「非經海關」。',
  'zeroTaxReason.required': '零稅率發票須填寫原因（71 到 79），或在伺服器設定 ZERO_TAX_REASON。',
};

const QUOTED_LENGTH = 40;

/** Cuts a text to this length, the ellipsis included, and never within a character. */
export const shorten = (text: string, length = QUOTED_LENGTH): string =>
  text.length > length ? `${text.slice(0, length - 1).replace(/[\uD800-\uDBFF]$/, '')}…` : text;

const fill = (text: string, values: string[] = []): string =>
  text.replace(/\{(\d)\}/g, (_, at: string) => values[Number(at)] ?? '');

export function fault(cause: Cause, ...quoted: (string | number)[]): Fault {
  const [code, english] = FAULTS[cause];
  const values = quoted.map((value) => shorten(String(value)));
  return { code, message: fill(english, values), cause, values };
}

/** What a rule of every sale has said of a cell. */
export function ruleFault({ field, code, message }: FieldError, cell: string): Fault {
  const value = shorten(cell);
  return {
    code,
    message: value ? `"${value}": ${message}` : message,
    cause: `${field}.${code}`,
    values: [value],
  };
}

/** What is wrong and what to do about it, without the row and the column. */
export function describeRowError(
  { code, message, cause = '', values }: Fault,
  language: 'en' | 'zh',
): string {
  const chinese = cause in FAULTS ? FAULTS[cause as Cause][2] : (RULES[cause] ?? RULES[code]);
  return language === 'zh' && chinese ? fill(chinese, values).replace('「」', '這一欄') : message;
}
