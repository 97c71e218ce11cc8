import type { CarrierType } from '@einvoice/core/api/invoice';
import { isTaxId } from '@einvoice/core/tax-id';

// What we take the words in shops' exports to mean. Few of them are documented, so this is the
// place to mend when a real file says something else. They are matched in upper case.

export const YES = /^(1|Y|YES|TRUE|V|是)$/;
export const NO = /^(0|N|NO|FALSE|否)$/;

export const NEW_TAIWAN_DOLLAR = /TWD|NT[D$]|[台臺]幣/;

export const BY_MARKETPLACE = /(?<!非)(代收轉付|(蝦皮|平台|MOMO)已?(代開|開立))/;

/** A return that was never asked for, or that came to nothing. */
export const NO_REFUND = /^(無|未|不需)(申請)?退|取消|撤回|拒絕|駁回/;

type Standing = 'sold' | 'cancelled' | 'unpaid' | 'refunded' | 'returned' | 'unknown_status';

/** The first that fits counts. */
const STATUSES: [RegExp, Standing][] = [
  [
    /^(訂單|交易)?(不成立|已?(取消|作廢|刪除|棄標))(訂單|交易)?$|^(WC-)?(CANCELL?ED|VOIDED|TRASH)$/,
    'cancelled',
  ],
  [/^(已|已?全額|已完成)退[款貨]$|^退[款貨](完成|成功)$|^(WC-)?REFUNDED$/, 'refunded'],
  // Shopee goes on to say until when the buyer may still ask for 退貨/退款.
  [/^(訂單)?已(完成|送達)(?!部分|退|取消)/, 'sold'],
  [/退|REFUND|RETURN/, 'returned'],
  [
    /[未待](完成)?(付|繳|匯|收)款|付款(失敗|逾期)|超過付款|^(WC-)?(UNPAID|PENDING|ON.HOLD|FAILED|EXPIRED)/,
    'unpaid',
  ],
  [/[不無拒]|未(?!出貨)|取消|作廢|失敗|逾期|異常|部分付/, 'unknown_status'],
  [
    /完成|已付|已收|付款成功|貨到付款|出貨|備貨|運送|配送|送達|取貨|處理中|已確認|成立|結案|^(WC-)?(COMPLETED?|PROCESSING|PAID|SHIPPED|DELIVERED|FULFILLED|CONFIRMED)$/,
    'sold',
  ],
];

export const standingOf = (status: string): Standing =>
  STATUSES.find(([words]) => words.test(status))?.[1] ?? 'unknown_status';

const CARRIERS: [RegExp, CarrierType][] = [
  [/^(不捐|[無不].*載具)|紙本|列印/, 'none'],
  [/捐/, 'donation'],
  [/手機|^3J0002$/, 'mobile'],
  [/自然人|^CQ0001$/, 'citizen'],
  [/會員|^AMEGO$/, 'member'],
];

export const carrierNamed = (words: string): CarrierType | undefined =>
  CARRIERS.find(([pattern]) => pattern.test(words))?.[1];

export const FOR_BUSINESS = /B2B|三聯|公司/;
export const FOR_CONSUMER = /B2C|二聯/;

const REQUEST = '(統一?編號?|抬頭|載具|三聯式?|捐贈?)';
const REQUESTS = `${REQUEST}([跟和與或、]${REQUEST})*`;
/** As in `不用打統編` or `統編：無`, which ask for nothing. `需不需要` and the like are questions. */
const DECLINED = new RegExp(
  `(?<![用需要有])(不用|[不無]需要?|不必|不要|免|無|沒有)(打|開立?)?${REQUESTS}|${REQUESTS}[: ]*(不用|不需要|免|無)(?![\\p{L}\\d])`,
  'gu',
);
const ASKED = /[統统]一?[編编]|[抬台]頭|三聯|公司(戶|發票)|報帳|[載载]具|條碼|憑證|愛心碼|捐/;
/** A mobile barcode, or a citizen certificate's number. */
const CARRIER_CODE = /(?<![0-9A-Z/])(\/[0-9A-Z.+-]{7}|[A-Z]{2}\d{14})(?![0-9A-Z])/;
/** One in five days passes a tax ID's checksum, so what reads as a day is left out. */
const EIGHT_DIGITS = /(?<![\d-])(?!20[2-9]\d[01]\d[0-3]\d)\d{8}(?![0-9A-Z])/g;

/** Whether a buyer's note may say who gets the invoice. A false alarm costs less than a wrong invoice. */
export const asksAboutInvoice = (note: string): boolean =>
  ASKED.test(note.replaceAll(DECLINED, '')) ||
  CARRIER_CODE.test(note) ||
  (note.match(EIGHT_DIGITS) ?? []).some(isTaxId);
