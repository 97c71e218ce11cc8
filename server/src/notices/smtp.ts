import { createTransport, type SendMailOptions, type Transporter } from 'nodemailer';
import { Undelivered } from './queues';

export const SMTP_CONNECTIONS = 3;

// A 550 alone may also mean that the server will not relay for us, which an operator can mend. These
// statuses (RFC 3463 and 7505) mean no such mailbox or domain, a bad address, moved, or takes no mail.
const UNKNOWN_RECIPIENT = ['5.1.1', '5.1.2', '5.1.3', '5.1.6', '5.1.10'];

interface SmtpError {
  message: string;
  code?: string;
  command?: string;
  response?: string;
  responseCode?: number;
  recipient?: string;
  /** One for each recipient, when all were refused. */
  rejectedErrors?: SmtpError[];
}

/** Why a mail was not taken. */
export interface Rejection {
  /** Absent if it holds for all the recipients. */
  address?: string;
  /** Only the codes of a reply, since a mail server's own words quote the buyer's address. */
  cause: string;
  /**
   * `unknown`: no such recipient. `refused`: any other permanent refusal of the recipient or the mail.
   * `deferred`: that address cannot be reached just now. `trouble`: the fault is not this mail's.
   */
  kind: 'unknown' | 'refused' | 'deferred' | 'trouble';
}

export interface Receipt {
  accepted: string[];
  rejections: Rejection[];
}

/** Otherwise a password would go out in clear to a server that offers no STARTTLS. */
const needsTls = ({ password, hostname }: URL): boolean =>
  password !== '' && !['localhost', '127.0.0.1', '[::1]'].includes(hostname);

export const openSmtp = (url: string): Transporter =>
  createTransport({
    url,
    requireTLS: needsTls(new URL(url)),
    pool: true,
    maxConnections: SMTP_CONNECTIONS,
    connectionTimeout: 10_000,
    greetingTimeout: 10_000,
    socketTimeout: 60_000,
  });

const statusOf = ({ response = '' }: SmtpError): string =>
  /^\d{3}[ -](\d\.\d+\.\d+)\b/.exec(response)?.[1] ?? '';

function kindOf(error: SmtpError): Rejection['kind'] {
  const { code, recipient, responseCode = 0 } = error;
  if (!recipient && code !== 'EMESSAGE') return 'trouble';
  if (UNKNOWN_RECIPIENT.includes(statusOf(error))) return 'unknown';
  if (responseCode >= 500) return 'refused';
  const status = statusOf(error);
  const isAboutMailbox = status ? /^4\.[12]\./.test(status) : [450, 452].includes(responseCode);
  return isAboutMailbox ? 'deferred' : 'trouble';
}

function causeOf(error: SmtpError): string {
  const { message, code, responseCode } = error;
  if (!responseCode) return message;
  const codes = `${responseCode} ${statusOf(error)}`.trim();
  return code === 'EAUTH' ? `${codes}, the user name or password was refused` : codes;
}

const toRejection = (error: SmtpError): Rejection => ({
  address: error.recipient,
  cause: causeOf(error),
  kind: kindOf(error),
});

export const handOver = (smtp: Transporter, mail: SendMailOptions): Promise<Receipt> =>
  smtp.sendMail(mail).then(
    ({ accepted = [], rejectedErrors = [] }) => ({
      accepted,
      rejections: rejectedErrors.map(toRejection),
    }),
    (error: SmtpError) => ({
      accepted: [],
      rejections: (error.rejectedErrors ?? [error]).map(toRejection),
    }),
  );

export const notTaken = (rejections: Rejection[]): Undelivered =>
  new Undelivered(
    `The mail server did not take it: ${rejections.map(({ cause }) => cause).join('; ')}`,
    rejections.every(({ kind }) => kind === 'unknown'),
  );
