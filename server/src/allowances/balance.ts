import { allowanceObstacle } from '@einvoice/core/allowances/allowance';
import { isWaiting } from '@einvoice/core/allowances/offer';
import { afterRefund, openingBalance, type Balance } from '@einvoice/core/allowances/refundable';
import { refundBesideOffers } from '@einvoice/core/allowances/reserved';
import type { AllowanceRequest, Refund } from '@einvoice/core/api/allowance';
import type { InvoiceDocument } from '@einvoice/core/api/invoice';
import { refuseObstacle } from '@einvoice/core/invoices/voiding';
import type { Transaction } from '../store/store';

/** Taken allowance by allowance, since together they may not fit in memory. */
export async function afterAllowances(
  trx: Transaction,
  invoiceId: string,
  opening: Balance,
): Promise<Balance> {
  let balance = opening;
  for await (const allowance of trx.allowances.each({ invoiceId, status: 'issued' })) {
    balance = afterRefund(balance, allowance);
  }
  return balance;
}

export const readBalance = (trx: Transaction, invoice: InvoiceDocument): Promise<Balance> =>
  afterAllowances(trx, invoice.id, openingBalance(invoice));

export async function checkAndPrice(
  trx: Transaction,
  invoice: InvoiceDocument,
  requestFor: (left: Balance) => AllowanceRequest,
  now: Date,
): Promise<Refund> {
  refuseObstacle('allowance_not_allowed', allowanceObstacle(invoice));
  const balance = await readBalance(trx, invoice);
  let unreserved = balance;
  for await (const offer of trx.offers.each({ invoiceId: invoice.id, state: 'waiting' })) {
    if (isWaiting(offer, now)) unreserved = afterRefund(unreserved, offer);
  }
  return refundBesideOffers({ balance, unreserved }, requestFor(unreserved));
}
