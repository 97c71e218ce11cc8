import { taiwanDate } from '@einvoice/core/time';
import { hasLapsed, isBuyersPrize } from '@einvoice/core/winners/duties';
import type { WinnerRow } from '../../store/winners';
import { addressFacts, HOW_TO_CLAIM, invoiceFacts, prizeFacts } from '../facts';
import { link, paragraph, table, type Block, type MailContent } from '../content';
import type { PrizeNews } from './notices';
import { mailAbout, type Purchase } from './wording';

/** Null if there is nothing to tell, or no longer. */
type PrizeMail = (purchase: Purchase, winner: WinnerRow, now: Date) => MailContent | null;

// Mail that tells of a prize and asks for a card's number is a common scam.
const WE_NEVER_ASK =
  '我們絕不會向您索取銀行帳號、信用卡號、密碼或驗證碼，也不會請您付費或操作 ATM。如有疑問，請直接與本店聯絡，或撥打 165 反詐騙專線。';

/** All that a mail says of a prize and that a later list can change. */
export const termsOf = (winner: WinnerRow): string =>
  isBuyersPrize(winner)
    ? `${winner.claim} ${winner.prizeAmount} ${winner.claimUntil}`
    : winner.claim;

function prizeMail(
  purchase: Purchase,
  winner: WinnerRow,
  title: string,
  ...opening: (Block | null)[]
): MailContent {
  const { invoice, url } = purchase;
  const needsAddress = winner.claim === 'proof' && !winner.postTo;
  const askForAddress = url ? '請到發票頁面填寫收件資料。' : '請與本店聯絡，告知收件資料。';
  return mailAbout(
    purchase,
    title,
    ...opening,
    table('facts', prizeFacts(winner)),
    paragraph('words', HOW_TO_CLAIM[winner.claim], needsAddress && askForAddress),
    link(needsAddress ? '填寫收件資料' : '查看發票', url),
    table('facts', invoiceFacts(invoice)),
    paragraph('words', WE_NEVER_ASK, '本通知不得用於兌獎。'),
  );
}

const reminded: PrizeMail = (purchase, winner, now) => {
  if (winner.postedAt || !isBuyersPrize(winner) || hasLapsed(winner, now)) return null;
  const news = paragraph('words', `恭喜！您在${purchase.seller.name}消費的這張發票中獎了。`);
  return prizeMail(purchase, winner, '電子發票中獎通知', news);
};

const won: PrizeMail = (purchase, winner, now) =>
  winner.notifiedAt ? null : reminded(purchase, winner, now);

const changed: PrizeMail = (purchase, winner, now) => {
  const { claim, notifiedAt, postedAt, mailedTerms } = winner;
  const isMisinformed = (notifiedAt || postedAt) && mailedTerms !== termsOf(winner);
  // A void has a mail of its own.
  if (!isMisinformed || claim === 'voided' || hasLapsed(winner, now)) return null;
  const title = '電子發票中獎資料更正';
  const news = paragraph(
    'warn',
    '財政部更新了這張發票的中獎資料，請以這封信為準。',
    claim !== 'proof' &&
      (postedAt
        ? '請勿使用我們先前交付的證明聯兌獎，並請與本店聯絡。'
        : '我們不會另外寄送證明聯。'),
  );
  if (isBuyersPrize(winner)) return prizeMail(purchase, winner, title, news);
  const donated = paragraph(
    'words',
    '這張發票已捐贈，獎金由受捐贈的機關或團體領取。',
    WE_NEVER_ASK,
  );
  return mailAbout(purchase, title, news, donated);
};

const addressed: PrizeMail = (purchase, { claim, postTo }) => {
  if (claim !== 'proof' || !postTo) return null;
  return mailAbout(
    purchase,
    '證明聯收件資料確認',
    paragraph('words', '我們會把領獎用的電子發票證明聯寄到下列地址。'),
    table('facts', addressFacts(postTo)),
    paragraph('words', '如果資料有誤，或不是您提供的，請立即與本店聯絡。'),
    link('查看收件資料', purchase.url),
  );
};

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

export const PRIZE_MAILS: Record<PrizeNews, PrizeMail> = {
  won,
  reminded,
  changed,
  addressed,
  posted,
};
