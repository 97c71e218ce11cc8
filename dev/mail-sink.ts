import { simpleParser, type ParsedMail } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { listenOnLoopback } from './loopback';

/** The one address that the sink says does not exist. */
export const UNKNOWN_ADDRESS = 'nobody@example.com';

/** The one address whose mailbox is full. */
export const FULL_ADDRESS = 'full@example.com';

/** In the moods in which it does not relay, it still takes mail for this domain. */
export const LOCAL_DOMAIN = 'shop.example';

export interface ReceivedMail extends ParsedMail {
  recipients: string[];
}

export interface MailSink {
  /** The settings that point a server at it. */
  env: Record<string, string>;
  /** Oldest first. */
  mails: ReceivedMail[];
  /**
   * `busy` has senders try again later. `not-relaying` is a server that does not know the sender,
   * and `not-relaying-tersely` one that gives no enhanced status code with its refusal.
   * `filtering` reads each mail to its end, and then calls it spam.
   */
  mood: 'accepting' | 'busy' | 'silent' | 'not-relaying' | 'not-relaying-tersely' | 'filtering';
  close(): Promise<void>;
}

const refusal = (responseCode: number, text: string): Error =>
  Object.assign(new Error(text), { responseCode });

function refusalOf(address: string, mood: MailSink['mood']): Error | null {
  const relayed = !address.endsWith(`@${LOCAL_DOMAIN}`);
  if (mood === 'busy') return refusal(451, `4.3.0 <${address}>: Temporary lookup failure`);
  if (relayed && mood === 'not-relaying')
    return refusal(550, `5.7.1 <${address}>... Relaying denied`);
  if (relayed && mood === 'not-relaying-tersely') return refusal(550, 'relay not permitted');
  if (address === FULL_ADDRESS) return refusal(452, `4.2.2 <${address}>... Mailbox full`);
  return address === UNKNOWN_ADDRESS ? refusal(550, `5.1.1 <${address}>... User unknown`) : null;
}

/** A real SMTP server that keeps what it is sent, and passes nothing on. */
export async function startMailSink(): Promise<MailSink> {
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    authOptional: true,
    allowInsecureAuth: true,
    // It asks for no password, and knows none.
    onAuth: (_login, _session, done) => done(refusal(535, '5.7.8 Authentication failed')),
    disableReverseLookup: true,
    closeTimeout: 1,
    onRcptTo({ address }, _session, done) {
      if (sink.mood !== 'silent') done(refusalOf(address, sink.mood));
    },
    onData(stream, { envelope }, done) {
      const recipients = envelope.rcptTo.map(({ address }) => address);
      simpleParser(stream).then((mail) => {
        if (sink.mood === 'filtering') return done(refusal(554, '5.7.1 Rejected as spam'));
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
