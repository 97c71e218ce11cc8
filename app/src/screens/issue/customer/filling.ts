import type { Customer } from '@einvoice/core/api/customer';
import type { InvoiceType } from '@einvoice/core/api/invoice';
import { joinEmails } from '@einvoice/core/invoices/buyer';
import { isTaxId } from '@einvoice/core/tax-id';
import { tidyCode } from '@einvoice/core/text';
import type { BuyerDetails, SaleValues, Edit } from '../values';
import { preferBasis } from '../price-basis';

const NO_DETAILS: BuyerDetails = { buyerName: '', buyerEmail: '', buyerAddress: '' };
const FIELDS = Object.keys(NO_DETAILS) as (keyof BuyerDetails)[];

export const detailsOf = ({ name, emails, address }: Customer): BuyerDetails => ({
  buyerName: name ?? '',
  buyerEmail: joinEmails(emails),
  buyerAddress: address ?? '',
});

const only = (
  details: BuyerDetails,
  wanted: (field: keyof BuyerDetails, value: string) => boolean,
): Partial<BuyerDetails> =>
  Object.fromEntries(
    FIELDS.filter((field) => wanted(field, details[field])).map((field) => [field, details[field]]),
  );

const isAsFilled = (values: SaleValues, field: keyof BuyerDetails): boolean =>
  values[field] === values.filled?.[field];

/** The business buyer's tax ID, once it is whole and valid. */
export function taxIdOf({ type, buyerTaxId }: SaleValues): string | null {
  const taxId = tidyCode(buyerTaxId);
  return type === 'B2B' && isTaxId(taxId) ? taxId : null;
}

/** Fills in what the cashier has left empty. */
export function withCustomer(values: SaleValues, customer: Customer): Edit {
  const details = only(detailsOf(customer), (field) => !values[field].trim());
  const filled = { taxId: customer.taxId, ...details };
  if (values.basisChosen) return { ...details, filled };
  return {
    ...details,
    ...preferBasis(values, customer.pricesIncludeTax),
    filled: { ...filled, formerBasis: values.pricesIncludeTax },
  };
}

/** Takes out what was filled in, and leaves what the cashier has typed or changed. */
export function withoutCustomer(values: SaleValues): Edit {
  const formerBasis = values.filled?.formerBasis;
  return {
    ...only(NO_DETAILS, (field) => isAsFilled(values, field)),
    ...(formerBasis !== undefined && !values.basisChosen && preferBasis(values, formerBasis)),
    filled: null,
  };
}

/** Whether the customer was corrected by hand after that time. */
export const isCorrectedSince = ({ correctedAt }: Customer, time: string | undefined): boolean =>
  Boolean(correctedAt && time && new Date(correctedAt) > new Date(time));

/** What brings the form in step with its tax ID, whose customer this is. Null if it is in step. */
export function followTaxId(
  values: SaleValues,
  customer: Customer | null | undefined,
): Edit | null {
  const { type, filled } = values;
  if (type === 'B2C') return null;
  if (filled?.taxId !== taxIdOf(values)) {
    const cleared = filled && withoutCustomer(values);
    return customer
      ? { ...cleared, ...withCustomer({ ...values, ...cleared }, customer) }
      : cleared;
  }
  if (!customer || !isCorrectedSince(customer, filled.asOf)) return null;
  const corrected = only(detailsOf(customer), (field) => isAsFilled(values, field));
  return { ...corrected, filled: { taxId: filled.taxId, ...corrected } };
}

/**
 * For a change of the buyer's type. What a tax ID filled in is off the form while the buyer is a
 * consumer, and then comes back. Each type keeps its own address, wherever that came from.
 */
export const detailsFor = (values: SaleValues, type: InvoiceType): Edit => ({
  ...(type === 'B2C'
    ? only(NO_DETAILS, (field) => isAsFilled(values, field))
    : missingDetails(values, { ...NO_DETAILS, ...values.filled })),
  buyerAddress: values.addressSetAside,
  addressSetAside: values.buyerAddress,
});

/** Those of the details whose fields are empty. */
export const missingDetails = (values: SaleValues, details: BuyerDetails): Partial<BuyerDetails> =>
  only(details, (field, value) => value !== '' && !values[field].trim());

/** For a customer who was found by name. What was typed there was only the search. */
export function pickCustomer(values: SaleValues, customer: Customer): Edit {
  const cleared = { ...withoutCustomer(values), buyerTaxId: customer.taxId, buyerName: '' };
  return { ...cleared, ...withCustomer({ ...values, ...cleared }, customer) };
}

/** The customer's saved details, where an earlier invoice has filled in others. */
export const newerDetails = (values: SaleValues, customer: Customer): Partial<BuyerDetails> =>
  only(
    detailsOf(customer),
    (field, saved) => isAsFilled(values, field) && saved !== '' && saved !== values[field],
  );
