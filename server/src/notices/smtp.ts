import { createTransport, type Transporter } from 'nodemailer';
import { Undelivered } from './post';

export const SMTP_CONNECTIONS = 3;

interface SmtpError {
  code?: string;
  command?: string;
  responseCode?: number;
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

/** Keeps only the codes, since a mail server's own words quote the buyer's address. */
export function throwUndelivered({ code, command, responseCode }: SmtpError): never {
  const unknownRecipient = command === 'RCPT TO' && [550, 551, 553].includes(responseCode ?? 0);
  const cause = [code, command, responseCode].filter(Boolean).join(' ');
  throw new Undelivered(`The mail server did not take it: ${cause}`, unknownRecipient);
}
