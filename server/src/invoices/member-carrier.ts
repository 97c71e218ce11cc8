import { createHmac } from 'node:crypto';
import type { Sale } from '@einvoice/core/api/invoice';
import { splitEmails } from '@einvoice/core/invoices/buyer';
import { invalidField } from '@einvoice/core/refusal';
import type { Context } from '../context';

export type Member = Pick<Sale, 'memberId' | 'buyerEmail'>;

const CARRIER_ID_LENGTH = 24;

/**
 * The platform knows a member by this for good, so how it is made must never change. It is derived and
 * not stored, so that a member who is newer than a restored backup keeps theirs too.
 */
export function carrierIdOf(
  { secrets, seller }: Context,
  { memberId, buyerEmail }: Member,
): string {
  const identity = memberId
    ? ['id', memberId]
    : ['email', splitEmails(buyerEmail)[0]?.toLowerCase()];
  return createHmac('sha256', secrets.carrierKey)
    .update(JSON.stringify([seller.taxId, ...identity]))
    .digest('hex')
    .slice(0, CARRIER_ID_LENGTH)
    .toUpperCase();
}

/** Not once its address has been corrected, since it stays on the mistyped address's carrier. */
export const isOnBuyersCarrier = (
  context: Context,
  invoice: Member & Pick<Sale, 'carrierType' | 'carrierCode'>,
): boolean =>
  invoice.carrierType === 'member' && carrierIdOf(context, invoice) === invoice.carrierCode;

export const withMemberCarrier = (context: Context, sale: Sale): Sale =>
  sale.carrierType === 'member'
    ? {
        ...sale,
        carrierCode: carrierIdOf(context, sale),
        carrierTypeCode: context.settings.memberCarrierType,
      }
    : sale;

/** A draft or an imported order may have been accepted before the setting was taken away. */
export function checkMemberCarrier({ carrierType, carrierTypeCode }: Sale): void {
  if (carrierType !== 'member' || carrierTypeCode) return;
  throw invalidField('carrierType', 'not_allowed', 'MEMBER_CARRIER_TYPE is no longer set.');
}
