import type { Customer } from '@einvoice/core/api/customer';
import { joinEmails } from '@einvoice/core/invoices/buyer';
import { isTaxId } from '@einvoice/core/tax-id';
import { tidyCode } from '@einvoice/core/text';
import type { BuyerDetails, Draft, Edit } from '../draft';
import { basisOf } from '../price-basis';

const NO_DETAILS: BuyerDetails = { buyerName: '', buyerEmail: '', buyerAddress: '' };

const detailsOf = ({ name, emails, address }: Customer): BuyerDetails => ({
  buyerName: name ?? '',
  buyerEmail: joinEmails(emails),
  buyerAddress: address ?? '',
});

const only = (
  details: BuyerDetails,
  wanted: (field: keyof BuyerDetails, value: string) => boolean,
): Partial<BuyerDetails> =>
  Object.fromEntries(
    Object.entries(details).filter(([field, value]) => wanted(field as keyof BuyerDetails, value)),
  );

const isAsFilled = (draft: Draft, field: keyof BuyerDetails): boolean =>
  draft[field] === draft.filled?.[field];

/** Once there is a price, another basis would change a total that the cashier has seen. */
const isBasisOpen = (draft: Draft): boolean => basisOf(draft) === null && !draft.basisChosen;

/** The business buyer's tax ID, once it is whole and valid. */
export function taxIdOf({ type, buyerTaxId }: Draft): string | null {
  const taxId = tidyCode(buyerTaxId);
  return type === 'B2B' && isTaxId(taxId) ? taxId : null;
}

/** Fills in what the cashier has left empty. */
export function withCustomer(draft: Draft, customer: Customer): Edit {
  const details = only(detailsOf(customer), (field) => !draft[field].trim());
  const filled = { taxId: customer.taxId, ...details };
  if (!isBasisOpen(draft)) return { ...details, filled };
  return {
    ...details,
    pricesIncludeTax: customer.pricesIncludeTax,
    filled: { ...filled, formerBasis: draft.pricesIncludeTax },
  };
}

/** Takes out what was filled in, and leaves what the cashier has typed or changed. */
export function withoutCustomer(draft: Draft): Edit {
  const formerBasis = draft.filled?.formerBasis;
  return {
    ...only(NO_DETAILS, (field) => isAsFilled(draft, field)),
    ...(formerBasis !== undefined && isBasisOpen(draft) && { pricesIncludeTax: formerBasis }),
    filled: null,
  };
}

/** For a customer who was found by name. What was typed there was only the search. */
export function pickCustomer(draft: Draft, customer: Customer): Edit {
  const cleared = { ...withoutCustomer(draft), buyerTaxId: customer.taxId, buyerName: '' };
  return { ...cleared, ...withCustomer({ ...draft, ...cleared }, customer) };
}

/** The customer's saved details, where an earlier invoice has filled in others. */
export const newerDetails = (draft: Draft, customer: Customer): Partial<BuyerDetails> =>
  only(
    detailsOf(customer),
    (field, saved) => isAsFilled(draft, field) && saved !== '' && saved !== draft[field],
  );
