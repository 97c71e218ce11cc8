import { fault, ok, warning } from '@einvoice/core/doctor/describe';
import type { Refusal } from '@einvoice/core/refusal';
import { aboutBarcode, codeExists } from '../invoices/issuing/code-check';
import { openPrinter } from '../proofs/printer';
import { openTurnkeyTables } from '../turnkey/tables';
import { failureOf, type Check } from './check';

export const checkTurnkeyDatabase: Check = async function* ({ settings: { turnkey } }) {
  if (!turnkey.databaseUrl) return yield warning('turnkey_database_unset');
  const tables = openTurnkeyTables(turnkey.databaseUrl);
  const cause = await failureOf(tables.check().finally(tables.close));
  yield cause ? fault('turnkey_database_failed', { cause }) : ok('turnkey_database_ready');
};

export const checkMail: Check = async function* ({ settings: { mail } }) {
  if (!mail) return yield warning('mail_unset');
  // A server without mail never loads its libraries.
  const { openSmtp } = await import('../notices/smtp');
  const smtp = openSmtp(mail.smtpUrl);
  const cause = await failureOf(smtp.verify().finally(() => smtp.close()));
  yield cause ? fault('mail_failed', { cause }) : ok('mail_ready');
  if (!mail.alertsTo) yield warning('alert_address_unset');
};

export const checkCodeCheck: Check = async function* ({ settings: { codeCheck } }) {
  if (!codeCheck) return yield ok('code_check_unset');
  // Whether this barcode exists does not matter: either answer shows that the app ID is accepted.
  const cause = await failureOf(codeExists(codeCheck, aboutBarcode('/ABC+123')));
  yield cause ? fault('code_check_failed', { cause }) : ok('code_check_ready');
};

export const checkPrinters: Check = async function* ({ settings: { printers }, printerQueue }) {
  if (printers.length === 0) yield ok('printers_unset');
  // All at once, since each that is switched off takes seconds.
  yield* printers.map(async (printer) => {
    const { name, host, port } = printer;
    try {
      await printerQueue(printer, async () => (await openPrinter(printer)).close());
      return ok('printer_ready', { name });
    } catch (error) {
      const { message, extras } = error as Partial<Refusal> & Error;
      const address = `${host}:${port}`;
      return fault('printer_failed', {
        name,
        address,
        fault: extras?.printerFault ?? '',
        cause: message,
      });
    }
  });
};
