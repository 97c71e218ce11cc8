import { CARRIER_TYPES, type InvoiceRequest } from '@einvoice/core/api/invoice';
import { hasTaxIdShape, isTaxId } from '@einvoice/core/tax-id';
import { tidyCode } from '@einvoice/core/text';
import type { Settings } from '../settings';
import { badInput, Fault, ownFault } from './faults';
import { CARRIER_CODES, type SaleData } from './sale-shape';

/** Stands for a consumer's tax ID. */
export const NO_TAX_ID = '0000000000';

export function checkChecksum(taxId: string): void {
  if (hasTaxIdShape(taxId) && !isTaxId(taxId)) throw new Fault(1200125, '統一編號的檢查碼不對。');
}

/** Who buys, and where the invoice goes. */
export function readBuyer(
  { memberCarrierType }: Settings,
  data: SaleData,
): Omit<InvoiceRequest, 'items'> {
  const taxId = tidyCode(data.CustomerIdentifier ?? NO_TAX_ID);
  const isBusiness = taxId !== NO_TAX_ID;
  checkChecksum(taxId);
  const carrier = CARRIER_TYPES.find((type) => CARRIER_CODES[type] === (data.CarrierType ?? ''));
  const isMember = carrier === 'member';
  if (isMember && !memberCarrierType) {
    throw ownFault(
      'setting_missing',
      '伺服器尚未設定會員載具（MEMBER_CARRIER_TYPE），不能使用 CarrierType 1。',
    );
  }
  const isDonated = data.Donation === '1';
  if (isDonated && !data.LoveCode) throw badInput('捐贈發票必須填寫 LoveCode。');
  if (isDonated && isBusiness) throw badInput('有統一編號的發票不能捐贈。');

  return {
    type: isBusiness ? 'B2B' : 'B2C',
    buyerTaxId: isBusiness ? taxId : null,
    buyerName: data.CustomerName,
    buyerAddress: data.CustomerAddr,
    buyerEmail: data.CustomerEmail,
    carrierType: carrier ?? (isDonated ? 'donation' : 'none'),
    carrierCode: isMember ? null : data.CarrierNum,
    // The ID comes last: a shop may give all its guests the same, who would then share one carrier.
    memberId: isMember && !data.CustomerEmail ? (data.CustomerPhone ?? data.CustomerID) : null,
    donationCode: isDonated ? data.LoveCode : null,
    printProof: data.Print === '1',
  };
}
