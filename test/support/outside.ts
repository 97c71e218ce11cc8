import { line, type TestShop } from './shop';

export const OUTSIDE_ALLOWANCES = '/v1/outside-invoices/allowances';

/** A consumer's three lattes, which another system invoiced in the previous period. */
export const outsideInvoice = (rest = {}) => ({
  number: 'ZX30000001',
  date: '2026-12-20',
  type: 'B2C',
  items: [line(105, { quantity: 3 })],
  totalAmount: 315,
  ...rest,
});

export const outsideRefund = (invoice = {}, amount = 105) => ({
  invoice: outsideInvoice(invoice),
  items: [{ seq: 1, amount }],
});

/** Gives an allowance on such an invoice, which the platform has. */
export function refundOutside(shop: TestShop, invoice = {}, amount?: number) {
  shop.turnkey.ledger.addSentElsewhere(outsideInvoice(invoice));
  return shop.post(OUTSIDE_ALLOWANCES, outsideRefund(invoice, amount));
}
