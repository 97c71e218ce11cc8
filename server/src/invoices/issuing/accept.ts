import type { InvoiceRequest } from '@einvoice/core/api/invoice';
import { acceptSale, type AcceptedSale, type SaleRules } from '@einvoice/core/invoices/sale';
import type { Context } from '../../context';
import { featuresOf } from '../../features';
import { isRepeat, type Idempotency } from '../../idempotency/once';

const ALL_ALLOWED: SaleRules = { carrierCombinations: true, memberCarrier: true };

/** A repeat must get its first invoice, even if a setting that it needed has been turned off since. */
export async function acceptRequest(
  { settings, store }: Context,
  request: InvoiceRequest,
  key: Pick<Idempotency, 'caller' | 'key'>,
  rules: SaleRules = featuresOf(settings),
): Promise<AcceptedSale> {
  try {
    return acceptSale(request, rules);
  } catch (refusal) {
    if (await isRepeat(store, key)) return acceptSale(request, ALL_ALLOWED);
    throw refusal;
  }
}
