import { taiwanDate } from '@einvoice/core/time';
import { hasLapsed, isBuyersPrize } from '@einvoice/core/winners/duties';
import type { WinnerRow } from '../../store/winners';
import { addressFacts, HOW_TO_CLAIM, invoiceFacts, prizeFacts } from '../facts';
import { link, paragraph, table, type MailContent } from '../content';
import type { PrizeNews } from './notices';
import { mailAbout, type Purchase } from './wording';

/** Null if there is nothing to tell, or no longer. */
type PrizeMail = (purchase: Purchase, winner: WinnerRow, now: Date) => MailContent | null;

// Mail that tells of a prize and asks for a card's number is a common scam.
const WE_NEVER_ASK =
  '我們絕不會向您索取銀行帳號、信用卡號、密碼或驗證碼，也不會請您付費或操作 ATM。如有疑問，請直接與本店聯絡，或撥打 165 反詐騙專線。';

const won: PrizeMail = (purchase, winner, now) => {
  const { seller, invoice, url } = purchase;
  if (winner.notifiedAt || !isBuyersPrize(winner) || hasLapsed(winner, now)) return null;
  const needsAddress = winner.claim === 'proof' && !winner.postTo;
  const askForAddress = url ? '請到發票頁面填寫收件資料。' : '請與本店聯絡，告知收件資料。';
  return mailAbout(
    purchase,
    '電子發票中獎通知',
    paragraph('words', `恭喜！您在${seller.name}消費的這張發票中獎了。`),
    table('facts', prizeFacts(winner)),
    paragraph('words', HOW_TO_CLAIM[winner.claim], needsAddress && askForAddress),
    link(needsAddress ? '填寫收件資料' : '查看發票', url),
    table('facts', invoiceFacts(invoice)),
    paragraph('words', WE_NEVER_ASK, '本通知不得用於兌獎。'),
  );
};

const addressed: PrizeMail = (purchase, { postTo }) =>
  postTo &&
  mailAbout(
    purchase,
    '證明聯收件資料確認',
    paragraph('words', '我們會把領獎用的電子發票證明聯寄到下列地址。'),
    table('facts', addressFacts(postTo)),
    paragraph('words', '如果資料有誤，或不是您提供的，請立即與本店聯絡。'),
    link('查看收件資料', purchase.url),
  );

const posted: PrizeMail = (purchase, winner) => {
  const { postedAt, postTo } = winner;
  if (!postedAt) return null;
  // A winner may fetch it in person.
  const how = postTo ? '寄出' : '寄出或當面交給您';
  return mailAbout(
    purchase,
    '證明聯寄出通知',
    paragraph('words', `領獎用的電子發票證明聯已於 ${taiwanDate(postedAt)} ${how}。`),
    table('facts', [...(postTo ? addressFacts(postTo) : []), ...prizeFacts(winner)]),
    paragraph('words', '正本只有一張，請妥善保管。如果一週後仍未收到，請與本店聯絡。'),
    link('查看發票', purchase.url),
  );
};

export const PRIZE_MAILS: Record<PrizeNews, PrizeMail> = { won, addressed, posted };
