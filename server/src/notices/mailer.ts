import type { SendMailOptions } from 'nodemailer';
import type { Context } from '../context';
import type { MailSettings } from '../settings';
import { textPart, subjectOf, type MailContent } from './content';
import { htmlPart } from './content-html';
import { handOver, openSmtp, type Receipt } from './smtp';

export interface Mail extends Pick<SendMailOptions, 'to' | 'attachments'> {
  content: MailContent;
  /** Takes out of the subject and of both parts what the reader must not see. */
  conceal?: (text: string) => string;
}

export interface Mailer {
  /** By the id, mail programs can tell a repeat after a crash. */
  send(context: Context, mail: Mail, id: string): Promise<Receipt>;
  close(): void;
}

/** Any answer about the mail itself shows that the mail server works. */
function noteDelay({ store, clock }: Context, { accepted, rejections }: Receipt): Promise<void> {
  const [first] = rejections;
  return first && accepted.length === 0 && rejections.every(({ kind }) => kind === 'trouble')
    ? store.mailDelays.note(first.cause, clock())
    : store.mailDelays.clear();
}

export function openMailer({ smtpUrl, from }: MailSettings): Mailer {
  const smtp = openSmtp(smtpUrl);
  const [domain] = /@[^\s>]+/.exec(from) ?? [];
  return {
    async send(context, { content, conceal = (text) => text, ...mail }, id) {
      const marked = { ...content, isTest: context.settings.platform === 'test' };
      const receipt = await handOver(smtp, {
        ...mail,
        from,
        subject: conceal(subjectOf(marked)),
        text: conceal(textPart(marked)),
        html: conceal(htmlPart(marked)),
        // It suits Chinese, and takes less of the processor than weighing each part's characters.
        textEncoding: 'base64',
        messageId: `<${id}${domain}>`,
        headers: { 'auto-submitted': 'auto-generated' },
      });
      await noteDelay(context, receipt).catch((err: Error) =>
        context.log.error({ err }, "Cannot note the mail server's state"),
      );
      return receipt;
    },
    close: () => smtp.close(),
  };
}
