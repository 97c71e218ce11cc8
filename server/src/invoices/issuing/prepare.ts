import type { AcceptedSale } from '@einvoice/core/invoices/sale';
import type { Context } from '../../context';
import type { Idempotency } from '../../idempotency/once';
import { withMemberCarrier } from '../member-carrier';
import { verifyCodes } from './code-check';

/** Adds what core cannot know: the authority's word on the codes, and a member's carrier. */
export async function prepareSale(
  context: Context,
  { sale, warnings: known, backdate }: AcceptedSale,
  idempotency: Idempotency | null,
): Promise<AcceptedSale> {
  const warnings = [...known, ...(await verifyCodes(context, sale, idempotency))];
  if (sale.buyerEmail && !context.settings.mail) warnings.push('mail_not_set_up');
  return { sale: withMemberCarrier(context, sale), warnings, backdate };
}
