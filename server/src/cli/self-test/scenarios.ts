import type { InvoiceRequest } from '@einvoice/core/api/invoice';

/** The made-up buyer. */
export interface BuyerCodes {
  buyerTaxId: string;
  mobileBarcode: string;
  citizenCertificate: string;
  donationCode: string;
}

export const MADE_UP_CODES: BuyerCodes = {
  buyerTaxId: '04595257',
  mobileBarcode: '/ABC+123',
  citizenCertificate: 'AB12345678901234',
  donationCode: '8999',
};

/** A void, an annulment with its reissue, an allowance, or the allowance's void. */
export type Step = 'F0501' | 'F0701' | 'G0401' | 'G0501';

export interface Scenario {
  /** As numbered on the platform's test page. */
  id: string;
  title: string;
  sale: InvoiceRequest;
  steps: Step[];
}

/** As the platform counts them: 1 and 4 have two parts each. */
export const SCENARIO_COUNT = 18;

export const VOLUME = 1000;

const ITEM = { description: '上線檢測商品', quantity: 1, unitPrice: 105 };
export const PLAIN_SALE: InvoiceRequest = { type: 'B2C', items: [ITEM] };

const scenario = (
  id: string,
  title: string,
  sale: Partial<InvoiceRequest> = {},
  steps: Step[] = [],
): Scenario => ({ id, title, sale: { ...PLAIN_SALE, ...sale }, steps });

/** The authority's upload scenarios. 11 and 12 need a member carrier. */
export function scenariosWith(codes: BuyerCodes, hasMemberCarrier: boolean): Scenario[] {
  const business = { type: 'B2B', buyerTaxId: codes.buyerTaxId } as const;
  const mobile = { carrierType: 'mobile', carrierCode: codes.mobileBarcode } as const;
  const citizen = { carrierType: 'citizen', carrierCode: codes.citizenCertificate } as const;
  const donation = { donationCode: codes.donationCode };
  // With no address, so that nobody is mailed.
  const member = { carrierType: 'member', memberId: 'self-test' } as const;
  return [
    scenario('1-1', 'Consumer buyer'),
    scenario('1-2', 'Buyer with a tax ID', business),
    scenario('2', 'Printed proof, no carrier'),
    scenario('3', 'Void', {}, ['F0501']),
    scenario('4-1', 'Void, annul, issue again', {}, ['F0501', 'F0701']),
    scenario('4-2', 'Annul, issue again', {}, ['F0701']),
    scenario('5', 'Allowance', {}, ['G0401']),
    scenario('6', 'Void an allowance', {}, ['G0401', 'G0501']),
    scenario('7', 'Mobile barcode', mobile),
    scenario('8', 'Donation', donation),
    scenario('9', 'Mobile barcode, donation', { ...mobile, ...donation }),
    scenario('10', 'Tax ID, mobile barcode', { ...business, ...mobile }),
    scenario('11', 'Member carrier', member),
    scenario('12', 'Member carrier, donation', { ...member, ...donation }),
    scenario('13', 'Citizen certificate', citizen),
    scenario('14', 'Citizen certificate, donation', { ...citizen, ...donation }),
    scenario('15', 'Taxable'),
    scenario('16', 'Zero-rated', { taxType: 'zero', customsClearance: false, zeroTaxReason: '72' }),
    scenario('17', 'Exempt', { taxType: 'exempt' }),
    scenario('18', 'Mixed tax', { items: [ITEM, { ...ITEM, taxType: 'exempt' }] }),
  ].filter(({ sale }) => hasMemberCarrier || sale.carrierType !== 'member');
}
