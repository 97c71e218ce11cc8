import type { InvoiceRequest, Sale } from '../api/invoice';
import type { Faults } from '../faults';
import { hasTaxIdShape, isTaxId } from '../tax-id';
import { tidyCode } from '../text';

// One bare address: nothing that a mail header would read as a name or a second recipient.
const EMAIL = /^[\w.!#$%&'*+/=?^`{|}~-]{1,64}@[a-z\d-]{1,63}(\.[a-z\d-]{1,63}){1,4}$/i;

type Buyer = Pick<Sale, 'buyerTaxId' | 'buyerName' | 'buyerEmail'>;

export function readBuyer(request: InvoiceRequest, faults: Faults): Buyer {
  const buyerTaxId = tidyCode(request.buyerTaxId ?? '') || null;
  if (request.type === 'B2B') checkTaxId(buyerTaxId, faults);
  else if (buyerTaxId) faults.add('buyerTaxId', 'not_allowed', 'A tax ID needs type "B2B".');

  const buyerName = faults.optionalText('buyerName', request.buyerName, 60);
  if (buyerName && /^0{1,4}$/.test(buyerName)) {
    faults.add('buyerName', 'invalid_format', 'The platform refuses a name of zeros only.');
  }

  const buyerEmail = request.buyerEmail?.trim() || null;
  if (buyerEmail && !EMAIL.test(buyerEmail)) {
    faults.add('buyerEmail', 'invalid_format', 'Must be one e-mail address.');
  }
  return { buyerTaxId, buyerName, buyerEmail };
}

function checkTaxId(taxId: string | null, faults: Faults): void {
  if (!taxId) faults.add('buyerTaxId', 'required', 'Is required for a business buyer.');
  else if (!hasTaxIdShape(taxId)) faults.add('buyerTaxId', 'invalid_format', 'Must be 8 digits.');
  else if (!isTaxId(taxId)) faults.add('buyerTaxId', 'invalid_checksum', 'Fails the checksum.');
}
