import type { SendMailOptions } from 'nodemailer';

/** Plain text only, so that whatever a cashier typed stays text. */
export interface MailText {
  subject: string;
  text: string;
}

export type Mail = MailText & Pick<SendMailOptions, 'to' | 'attachments'>;

/** Lines, of which those that do not apply are left out. */
export type Paragraph = (string | false | null)[];

export const paragraphs = (...all: Paragraph[]): string =>
  all
    .map((lines) => lines.filter(Boolean).join('\n'))
    .filter(Boolean)
    .join('\n\n');

export const markedAsTest = ({ subject, text }: MailText): MailText => ({
  subject: `【測試】${subject}`,
  text: paragraphs(['這封信來自測試環境，所列發票不具效力，不得兌獎或報帳。'], [text]),
});
