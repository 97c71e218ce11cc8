import type { Obstacle, PrinterFault } from '@einvoice/core/api/problem';
import { Refusal } from '@einvoice/core/refusal';
import { NeedsServer, NoAnswer, type Silence } from '../backend/errors';
import { useFieldTexts } from './fields';
import { problemTexts } from './problems';
import { useTexts, type Texts } from './texts';

type Cause = Obstacle | PrinterFault | Silence | 'needs_server' | 'unexpected';

const texts: Texts<Record<Cause, string>> = {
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
    unreachable: 'Server unreachable',
    tls: 'The secure connection failed: this device does not trust the server’s TLS certificate.',
    unknown_outcome: 'The server did not answer, so this may or may not have gone through.',
    not_our_server: 'Something answered at this address, but it is not an invoice server.',
    needs_server: 'This needs your own server. The demo only has sample data.',
    unexpected: 'Something went wrong on this device. Try again.',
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
    original_mailed: '證明聯已寄給買方，請作廢後另開新發票。',
    filing_over: '這一期已申報或已過申報期限，只有管理員可以作廢。',
    not_own_print: '這是其他裝置列印的，或已超過一小時，只有管理員可以取消。',
    posted: '已標記為寄出，請先取消標記。',
    out_of_paper: '印表機缺紙，請換上新的紙捲。',
    cover_open: '印表機的上蓋沒有關好，請蓋上。',
    offline: '印表機停止運作，請檢查是否卡紙，再重新開機。',
    busy: '印表機還在處理先前的列印，請稍候再試。',
    unreachable: '無法連線到伺服器',
    tls: '無法建立安全連線：這台裝置不信任伺服器的 TLS 憑證。',
    unknown_outcome: '伺服器沒有回應，還不確定是否已經完成。',
    not_our_server: '這個網址有回應，但不是發票伺服器。',
    needs_server: '這項功能需要連接您自己的伺服器，示範模式只有範例資料。',
    unexpected: '這台裝置發生問題，請再試一次。',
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
export function useErrorText(): (error: unknown) => string {
  const t = useTexts(texts);
  const problems = useTexts(problemTexts);
  const fields = useFieldTexts();
  const overlap = useTexts(overlapTexts);
  const about = useTexts(aboutTexts);

  return (error) => {
    if (error instanceof NoAnswer) return t[error.reason];
    if (error instanceof NeedsServer) return t.needs_server;
    if (!(error instanceof Refusal)) return t.unexpected;
    const {
      obstacle,
      printerFault,
      otherTrack,
      invoiceNumber,
      errors: [first] = [],
    } = error.extras;
    const cause = obstacle ?? printerFault;
    if (cause) return invoiceNumber ? about(invoiceNumber, t[cause]) : t[cause];
    if (otherTrack) return overlap(otherTrack);
    return first ? `${problems[error.code]} ${fields[first.code]}` : problems[error.code];
  };
}
