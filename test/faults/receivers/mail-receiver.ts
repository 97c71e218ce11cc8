import type { Socket } from 'node:net';
import { buffer } from 'node:stream/consumers';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { listenOnLoopback } from '../../../dev/loopback';
import type { Inbox } from './inbox';
import { mailWording } from './wording';

const BUSY = Object.assign(new Error('4.3.2 Try again later'), { responseCode: 451 });

/** A real SMTP server. Unlike the mail sink in dev/, it keeps only a digest of each mail. */
export async function startMailReceiver(inbox: Inbox) {
  const sockets = new Map<number, Socket>();

  async function answer(mail: Buffer, { envelope, remotePort }, done: (error?: Error) => void) {
    const { messageId, subject } = await simpleParser(mail.subarray(0, mail.indexOf('\r\n\r\n')));
    const mood = inbox.meet();
    if (mood === 'silent') return;
    if (mood === 'down') return sockets.get(remotePort)?.resetAndDestroy();
    if (mood === 'busy') return done(BUSY);
    const recipients = envelope.rcptTo.map(({ address }) => address).join();
    inbox.take(messageId, mailWording(recipients, subject));
    return mood === 'hanging up' ? sockets.get(remotePort)?.destroy() : done();
  }

  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    // A silence lasts until the sender gives up.
    socketTimeout: 600_000,
    onData: (stream, session, done) =>
      void buffer(stream).then((mail) => answer(mail, session, done), done),
  });
  // A sender that is killed resets its connection.
  smtp.on('error', () => {});
  smtp.server.on('connection', (socket: Socket) => {
    const port = socket.remotePort;
    sockets.set(port, socket);
    socket.once('close', () => sockets.delete(port));
  });
  return {
    SMTP_URL: `smtp://127.0.0.1:${await listenOnLoopback(smtp.server)}`,
    MAIL_FROM: 'invoices@example.com',
  };
}
