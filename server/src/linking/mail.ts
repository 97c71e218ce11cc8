import { HOUR, later, MINUTE } from '@einvoice/core/time';
import type { Context } from '../context';
import type { MailLink } from '../notices/link-mail';
import { linkPath } from './paths';
import { createToken, KEPT_MS, requestName, TOKEN_MINUTES, type Grant } from './tokens';

export const MAILS_AN_HOUR = 3;
export const MAILS_A_DAY = 10;

type MailedGrant = Required<Grant> & { mailedTo: string };

const PARAGRAPHS = [
  '我們收到將您的會員載具歸戶到手機條碼的申請。',
  `請在 ${TOKEN_MINUTES} 分鐘內開啟下方連結。連結只能歸戶一次，請勿轉寄給他人。`,
  '如果這不是您本人的申請，請忽略這封信，您的發票不會有任何變動。',
];

/**
 * Mails a link, unless it has just done so. False if the address has been asked for too often.
 *
 * The answer must not tell who is a customer. So an address with no carrier is counted too, though it
 * gets no mail, and starts on the platform are counted apart from those on an invoice's page.
 */
export function mailToken(
  { store, seller, settings, clock }: Context,
  mailLink: MailLink,
  grant: MailedGrant,
): Promise<boolean> {
  const { mailedTo, carrierIds, platformToken } = grant;
  return store.transaction(async (trx) => {
    await trx.lock('linking');
    const now = clock();
    const mailed = (await trx.linkingTokens.mailedTo(mailedTo)).filter(
      (token) => Boolean(token.platformToken) === Boolean(platformToken),
    );
    const within = (ms: number): typeof mailed =>
      mailed.filter(({ createdAt }) => later(createdAt, ms) > now);

    const isDoubleTap = within(MINUTE).some(
      (token) =>
        !token.spentOn &&
        token.mailedTo === mailedTo &&
        token.platformToken === platformToken &&
        token.carrierIds.join() === carrierIds.join(),
    );
    if (isDoubleTap) return true;
    if (within(HOUR).length >= MAILS_AN_HOUR || within(KEPT_MS).length >= MAILS_A_DAY) return false;

    const { secret } = await createToken(trx, grant, now);
    if (carrierIds.length === 0) return true;
    const link = { label: '繼續歸戶', url: `${settings.publicUrl}${linkPath(secret)}` };
    await mailLink(trx, [
      {
        sellerId: seller.id,
        to: mailedTo,
        subject: `會員載具歸戶確認${platformToken ? `（${requestName(platformToken)}）` : ''}`,
        paragraphs: PARAGRAPHS,
        link,
      },
    ]);
    return true;
  });
}
