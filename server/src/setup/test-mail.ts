import { createHmac } from 'node:crypto';
import type { TestMail } from '@einvoice/core/api/setup';
import { Refusal } from '@einvoice/core/refusal';
import { v4 as uuid } from 'uuid';
import type { Context } from '../context';
import { inTime } from '../doctor/checkup';
import { conceal } from '../doctor/conceal';
import { blocks, paragraph, type MailContent } from '../notices/content';

/** The same in every test mail to the same addresses, so that one which comes late still counts. */
export function mailCodeOf({ secrets, settings }: Context): string | null {
  const to = settings.mail?.alertsTo;
  if (!to) return null;
  const digest = createHmac('sha256', secrets.linkKey).update(`test mail to ${to}`).digest();
  return String(digest.readUInt32BE() % 1_000_000).padStart(6, '0');
}

const contentOf = (context: Context): MailContent => ({
  seller: context.seller,
  title: '電子發票提醒',
  subject: '電子發票提醒：測試信',
  blocks: blocks(
    paragraph('warn', `確認碼：${mailCodeOf(context)}`),
    paragraph(
      'words',
      '請到電子發票 App 的「開店設定」輸入確認碼。上傳失敗、號碼不足等提醒，之後都會寄到這個信箱。',
      '如果這封信在垃圾郵件匣，請將它標示為非垃圾郵件。',
    ),
    paragraph('small', 'Enter this code in the app’s setup checklist, to show that alerts arrive.'),
  ),
});

/** It goes the way of an alert, but past the queue, since somebody is waiting to hear how it went. */
export async function sendTestMail(context: Context): Promise<TestMail> {
  const { mail } = context.settings;
  if (!mail?.alertsTo) {
    throw new Refusal('setting_missing', 'Set SMTP_URL, MAIL_FROM and ALERT_EMAIL on the server.');
  }
  // A server without mail never loads its libraries.
  const mailer = (await import('../notices/mailer')).openMailer(mail);
  const sending = mailer
    .send(context, { to: mail.alertsTo, content: contentOf(context) }, uuid())
    .finally(mailer.close)
    .then(({ rejections }) =>
      rejections.map(({ address, cause }) => (address ? `${address}: ${cause}` : cause)).join('; '),
    );
  const failure = await inTime(sending, 'The mail server did not answer in time.');
  return { failure: conceal(failure, context.environment) || null };
}
