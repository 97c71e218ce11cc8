import { aboutBarcode, codeExists } from '../../invoices/issuing/code-check';
import { openSmtp } from '../../notices/smtp';
import { openPrinter } from '../../proofs/printer';
import { openTurnkeyTables } from '../../turnkey/tables';
import { failureOf, fault, ok, warning, type Check } from './finding';

export const checkTurnkeyDatabase: Check = async function* ({ settings: { turnkey } }) {
  if (!turnkey.databaseUrl) {
    yield warning(
      'Not set up, so most verdicts come only the next night.',
      'Set TURNKEY_DATABASE_URL, as docs/operators/turnkey.md describes.',
    );
    return;
  }
  const tables = openTurnkeyTables(turnkey.databaseUrl);
  const failure = await failureOf(tables.check().finally(tables.close));
  yield failure
    ? fault(failure, 'Check TURNKEY_DATABASE_URL, and that its user may read the three log tables.')
    : ok('Its three log tables can be read.');
};

export const checkMail: Check = async function* ({ settings: { mail } }) {
  if (mail) {
    const smtp = openSmtp(mail.smtpUrl);
    const failure = await failureOf(smtp.verify().finally(() => smtp.close()));
    yield failure
      ? fault(
          failure,
          "Check SMTP_URL's host, user and password. Port 465 takes smtps://, and 587 smtp://.",
        )
      : ok('The mail server lets us in. Nothing was sent.');
  }
  if (!mail?.alertsTo) {
    const missing = mail ? 'ALERT_EMAIL' : 'SMTP_URL, MAIL_FROM and ALERT_EMAIL';
    yield warning('Alerts show only in the app.', `Set ${missing}.`);
  }
};

export const checkCodeCheck: Check = async function* ({ settings: { codeCheck } }) {
  if (!codeCheck) {
    yield ok('Not set up, so only the format of a code is checked.');
    return;
  }
  // Whether this barcode exists does not matter: either answer shows that the app ID is accepted.
  const failure = await failureOf(codeExists(codeCheck, aboutBarcode('/ABC+123')));
  yield failure
    ? fault(
        failure,
        "Check CODE_CHECK_URL and CODE_CHECK_APP_ID, and that the platform has this machine's IP address.",
      )
    : ok('The authority accepts the app ID.');
};

export const checkPrinters: Check = async function* ({ settings: { printers } }) {
  if (printers.length === 0) yield ok('None is set up.');
  for (const printer of printers) {
    const failure = await failureOf(openPrinter(printer).then((link) => link.close()));
    yield failure
      ? fault(failure, `If it is not at ${printer.host}:${printer.port}, correct PRINTERS.`)
      : ok(`Printer "${printer.name}" answers.`);
  }
};
