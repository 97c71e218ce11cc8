import { createTransport, type Transporter } from 'nodemailer';
import { Undelivered } from './queues';

export const SMTP_CONNECTIONS = 3;

// A 550 alone may also mean that the server will not relay for us, which an operator can mend. These
// statuses (RFC 3463 and 7505) mean no such mailbox or domain, a bad address, moved, or takes no mail.
const UNKNOWN_RECIPIENT = ['5.1.1', '5.1.2', '5.1.3', '5.1.6', '5.1.10'];

interface SmtpError {
  code?: string;
  command?: string;
  response?: string;
  responseCode?: number;
  /** One for each recipient, when all were refused. */
  rejectedErrors?: SmtpError[];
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

/** Keeps only the codes, since a mail server's own words quote the buyer's address. */
export function throwUndelivered(error: SmtpError): never {
  const { code, command, responseCode, rejectedErrors } = error;
  const hopeless = rejectedErrors?.every((each) => UNKNOWN_RECIPIENT.includes(statusOf(each)));
  const cause = [code, command, responseCode, statusOf(error)].filter(Boolean).join(' ');
  throw new Undelivered(`The mail server did not take it: ${cause}`, hopeless);
}
