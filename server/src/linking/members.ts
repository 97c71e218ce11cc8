import type { FieldErrors } from '@einvoice/core/field-errors';
import { readBuyer } from '@einvoice/core/invoices/buyer';
import type { Context } from '../context';
import { carrierIdOf } from '../invoices/member-carrier';
import type { MemberCarrier } from '../store/invoices/invoices';

const MAX_CARRIERS = 20;

/** One address, in lower case. */
export const readAddress = (
  buyerEmail: string | null | undefined,
  errors: FieldErrors,
): string | null =>
  readBuyer({ type: 'B2C', buyerEmail }, errors).buyerEmail?.toLowerCase() ?? null;

/**
 * The one address that may link a carrier, given what one of its invoices says.
 * A member with several addresses has none, since any of them may be a friend's or a typo.
 * An address's carrier never follows a correction, since the mistyped address may be somebody else's.
 */
export async function ownerOf(
  context: Context,
  { id, memberId }: MemberCarrier,
  buyerEmail: string | null,
): Promise<string | null> {
  if (memberId) return context.store.invoices.soleAddressOf(memberId);
  const isItsOwn = buyerEmail && carrierIdOf(context, { memberId, buyerEmail }) === id;
  return isItsOwn ? buyerEmail.toLowerCase() : null;
}

/** Those that whoever reads this address's mail may link, latest first. */
export async function carriersOwnedBy(context: Context, address: string): Promise<MemberCarrier[]> {
  const owned: MemberCarrier[] = [];
  for (const carrier of await context.store.invoices.memberCarriersAt(address, MAX_CARRIERS)) {
    if ((await ownerOf(context, carrier, address)) === address) owned.push(carrier);
  }
  return owned;
}
