import { simpleParser, type ParsedMail } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { listenOnLoopback } from './loopback';

/** The one address that the sink says does not exist. */
export const UNKNOWN_ADDRESS = 'nobody@example.com';

export interface ReceivedMail extends ParsedMail {
  recipients: string[];
}

export interface MailSink {
  /** The settings that point a server at it. */
  env: Record<string, string>;
  /** Oldest first. */
  mails: ReceivedMail[];
  /** `busy` has senders try again later. */
  mood: 'accepting' | 'busy' | 'silent';
  close(): Promise<void>;
}

const refusal = (responseCode: number, text: string): Error =>
  Object.assign(new Error(text), { responseCode });

/** A real SMTP server that keeps what it is sent, and passes nothing on. */
export async function startMailSink(): Promise<MailSink> {
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onRcptTo({ address }, _session, done) {
      if (sink.mood === 'silent') return;
      if (sink.mood === 'busy') return done(refusal(451, `Try ${address} again later`));
      done(address === UNKNOWN_ADDRESS ? refusal(550, `${address} is unknown`) : null);
    },
    onData(stream, { envelope }, done) {
      const recipients = envelope.rcptTo.map(({ address }) => address);
      simpleParser(stream).then((mail) => {
        sink.mails.push({ ...mail, recipients });
        done();
      }, done);
    },
  });
  // A sender that is killed resets its connection.
  smtp.on('error', () => {});

  const port = await listenOnLoopback(smtp.server);
  const sink: MailSink = {
    env: { SMTP_URL: `smtp://127.0.0.1:${port}`, MAIL_FROM: 'invoices@example.com' },
    mails: [],
    mood: 'accepting',
    close: () => new Promise((closed) => smtp.close(closed)),
  };
  return sink;
}
