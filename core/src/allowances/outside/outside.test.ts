import type { OutsideInvoiceRequest } from '../../api/outside-invoice';
import { refundFrom } from '../allowance';
import { outsideOpeningBalance } from './balance';
import { acceptOutsideSale, previewOutsideSale } from './sale';

const NOW = '2027-01-14T16:30:00Z';
const BUSINESS = { type: 'B2B', buyerTaxId: '04595257' };
const line = (unitPrice: number, rest = {}) => ({
  description: '茶',
  quantity: 1,
  unitPrice,
  ...rest,
});
const invoice = (rest: object): OutsideInvoiceRequest => ({
  number: 'ｚｘ-30000001',
  date: '2027-01-15',
  type: 'B2C',
  items: [line(105)],
  totalAmount: 105,
  ...rest,
});

test.each([
  [{}, []],
  [{ number: 'ZX3000001', date: '2027-02-30' }, ['number invalid_format', 'date invalid_format']],
  [{ date: '2027-01-16' }, ['date in_future']],
  [BUSINESS, ['totalAmount amount_mismatch']],
  [{ totalAmount: 106 }, ['totalAmount amount_mismatch']],
  [{ items: [line(105, { taxType: 'zero' })] }, ['customsClearance required']],
  [
    { items: [line(115, { refundedAmount: 106 }), line(-10)] },
    ['items.0.refundedAmount too_large'],
  ],
  [{ items: [line(105, { refundedAmount: -1 })] }, ['items.0.refundedAmount invalid_format']],
])('an outside invoice with %j has the faults %j', (changes, faults) => {
  const { errors } = previewOutsideSale(invoice(changes), NOW);
  expect(errors.map(({ field, code }) => `${field} ${code}`)).toEqual(faults);
});

test.each([
  ['a consumer', {}, { unitPrice: '105', amount: 105, taxAmount: 5 }],
  ['prices with tax', { ...BUSINESS, pricesIncludeTax: true }, { unitPrice: '100', taxAmount: 5 }],
  [
    'tax that was rounded down',
    { ...BUSINESS, items: [line(110)], totalAmount: 115 },
    { amount: 115, taxAmount: 5 },
  ],
  ['an exempt line', { items: [line(105, { taxType: 'exempt' })] }, { amount: 105, taxAmount: 0 }],
  ['a discount', { items: [line(126), line(-21)] }, { amount: 105, taxAmount: 5 }],
  [
    'a unit that went back to the other system',
    { items: [line(10, { quantity: 3, refundedAmount: 20 })], totalAmount: 30 },
    { quantity: '1', amount: 10, taxAmount: 0 },
  ],
])('no more than is left is refunded, with %s', (_name, changes, refunded) => {
  const balance = outsideOpeningBalance(acceptOutsideSale(invoice(changes), NOW));
  const refund = (amount: number) => refundFrom(balance, { items: [{ seq: 1, amount }] });
  const left = balance.lines[0]?.remaining ?? 0;
  expect(refund(left).items).toMatchObject([refunded]);
  expect(() => refund(left + 1)).toThrow('remains');
});
