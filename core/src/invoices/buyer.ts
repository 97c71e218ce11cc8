import type { InvoiceRequest, InvoiceType, MailRequest, Sale } from '../api/invoice';
import { FieldErrors } from '../field-errors';
import { invalidField } from '../refusal';
import { checkTaxId } from '../tax-id';
import { halfWidth, tidyCode } from '../text';

// One bare address: nothing that a mail header would read as a name or a second recipient.
const EMAIL = /^[\w.!#$%&'*+/=?^`{|}~-]{1,64}@[a-z\d-]{1,63}(\.[a-z\d-]{1,63}){1,4}$/i;

/** A business often wants its invoices sent to its accounts department too. */
export const MAX_EMAILS = 5;

type Buyer = Pick<Sale, 'buyerTaxId' | 'buyerName' | 'buyerEmail' | 'buyerAddress'>;

export const splitEmails = (text: string | null | undefined): string[] =>
  (text ?? '').split(/[,;，；、]/).flatMap((part) => halfWidth(part) || []);

export const joinEmails = (emails: string[]): string => emails.join(', ');

export function readBuyer(
  request: Pick<InvoiceRequest, 'type' | keyof Buyer>,
  errors: FieldErrors,
): Buyer {
  const isBusiness = request.type === 'B2B';
  const buyerTaxId = tidyCode(request.buyerTaxId ?? '') || null;
  if (isBusiness) checkTaxId('buyerTaxId', buyerTaxId, errors);
  else if (buyerTaxId) errors.add('buyerTaxId', 'not_allowed', 'A tax ID needs type "B2B".');

  const buyerName = errors.optionalText('buyerName', request.buyerName, 60);
  if (buyerName && /^0{1,4}$/.test(buyerName)) {
    errors.add('buyerName', 'invalid_format', 'The platform refuses a name of zeros only.');
  }

  const buyerEmail = readEmails('buyerEmail', request.buyerEmail, request.type, errors);
  const buyerAddress = errors.optionalText('buyerAddress', request.buyerAddress, 100);
  return { buyerTaxId, buyerName, buyerEmail, buyerAddress };
}

/** The invoice's `buyerEmail` from now on, or a refusal. */
export function acceptMailRequest(
  invoice: Pick<Sale, 'type' | 'buyerEmail'>,
  { to }: MailRequest,
): string {
  const errors = new FieldErrors();
  const buyerEmail = readEmails('to', to, invoice.type, errors) ?? invoice.buyerEmail;
  errors.refuseAny();
  if (buyerEmail) return buyerEmail;
  throw invalidField('to', 'required', 'Is required, since the invoice has no e-mail address.');
}

/** In a note of the history, it stands between an address and its replacement. */
export const EMAIL_CHANGE = ' → ';

/** For the history, which alone keeps an address that was replaced. */
export const mailRequestNote = (before: string | null, after: string): string =>
  before && before !== after ? before + EMAIL_CHANGE + after : after;

function readEmails(
  field: string,
  text: string | null | undefined,
  type: InvoiceType,
  errors: FieldErrors,
): string | null {
  const isBusiness = type === 'B2B';
  const emails = splitEmails(text);
  if (emails.length > (isBusiness ? MAX_EMAILS : 1) || !emails.every((each) => EMAIL.test(each))) {
    const more = isBusiness ? `, or up to ${MAX_EMAILS} with commas between them` : '';
    errors.add(field, 'invalid_format', `Must be one e-mail address${more}.`);
  }
  return joinEmails(emails) || null;
}
