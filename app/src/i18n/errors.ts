import type { Obstacle, PrinterFault } from '@einvoice/core/api/problem';
import { Refusal } from '@einvoice/core/refusal';
import { failureText } from './failures';
import { fieldTexts } from './fields';
import { problemTexts } from './problems';
import { useLanguage, useTexts, type Language, type Texts } from './texts';

const texts: Texts<Record<Obstacle | PrinterFault, string>> = {
  en: {
    voided: 'It has already been voided.',
    period_over: 'Its period is over. A refund now takes an allowance.',
    admin_only: 'Its period is over. An administrator can still void it until the period is filed.',
    period_filed: 'Its period has been filed, so it can no longer be voided.',
    has_allowance: 'It has an allowance. Void the allowance first.',
    has_offer: 'An allowance waits for the buyer. Withdraw it first.',
    own_invoice: 'This server issued it. Give the allowance from the invoice.',
    own_number:
      'This is an unused number of your own tracks. If the old system used it, set the first free number under Tracks.',
    entered_differently: 'An earlier allowance has other details for this invoice.',
    not_uploaded: 'The platform has not confirmed it yet.',
    original_printed: 'Its original has been printed. Void it and issue a new invoice.',
    replaced: 'It has been issued again, so its sale would have two invoices. Correct the new one.',
    original_mailed: 'The buyer has been mailed its original. Void it and issue a new invoice.',
    filing_over:
      'Its period has been filed, or is past its filing date. Only an administrator can void it.',
    not_own_print:
      'It was printed elsewhere, or over an hour ago. Only an administrator can take it back.',
    posted: 'It is marked as posted. Undo that first.',
    out_of_paper: 'The printer is out of paper. Load a new roll.',
    cover_open: 'The printer’s cover is open. Close it.',
    offline: 'The printer has stopped. Look for jammed paper, then turn it off and on.',
    busy: 'The printer is busy with earlier jobs. Try again in a moment.',
  },
  zh: {
    voided: '已經作廢了。',
    period_over: '已經跨期，退款請改開折讓單。',
    admin_only: '已經跨期，申報之前仍可請管理員作廢。',
    period_filed: '這一期已申報，不能再作廢。',
    has_allowance: '已開立折讓，請先作廢折讓單。',
    has_offer: '有折讓正在等買方同意，請先撤回。',
    own_invoice: '這是本系統開立的發票，請從發票開立折讓。',
    own_number: '這是本系統字軌中還沒使用的號碼。如果舊系統用過，請先到「字軌」設定起用號碼。',
    entered_differently: '發票內容與先前折讓時填寫的不同。',
    not_uploaded: '財政部平台還沒有確認。',
    original_printed: '證明聯正本已列印，請作廢後另開新發票。',
    replaced: '這張已經重開，恢復的話同一筆交易會有兩張發票。請改為更正新的那一張。',
    original_mailed: '證明聯已寄給買方，請作廢後另開新發票。',
    filing_over: '這一期已申報或已過申報期限，只有管理員可以作廢。',
    not_own_print: '這是其他裝置列印的，或已超過一小時，只有管理員可以取消。',
    posted: '已標記為寄出，請先取消標記。',
    out_of_paper: '印表機缺紙，請換上新的紙捲。',
    cover_open: '印表機的上蓋沒有關好，請蓋上。',
    offline: '印表機停止運作，請檢查是否卡紙，再重新開機。',
    busy: '印表機還在處理先前的列印，請稍候再試。',
  },
};

const overlapTexts: Texts<(otherTrack: string) => string> = {
  en: (otherTrack) => `These numbers overlap the track ${otherTrack}.`,
  zh: (otherTrack) => `這段號碼與字軌 ${otherTrack} 重疊。`,
};

const aboutTexts: Texts<(number: string, text: string) => string> = {
  en: (number, text) => `${number}: ${text}`,
  zh: (number, text) => `${number}：${text}`,
};

export const useObstacleTexts = (): Record<Obstacle, string> => useTexts(texts);

/** Words any error that a backend or the device can throw. */
export function errorText(error: unknown, language: Language): string {
  if (!(error instanceof Refusal)) return failureText(error, language);
  const { obstacle, printerFault, otherTrack, invoiceNumber, errors: [first] = [] } = error.extras;
  const cause = obstacle ?? printerFault;
  if (cause) {
    const text = texts[language][cause];
    return invoiceNumber ? aboutTexts[language](invoiceNumber, text) : text;
  }
  if (otherTrack) return overlapTexts[language](otherTrack);
  const problem = problemTexts[language][error.code];
  return first ? `${problem} ${fieldTexts[language][first.code]}` : problem;
}

export function useErrorText(): (error: unknown) => string {
  const language = useLanguage();
  return (error) => errorText(error, language);
}
