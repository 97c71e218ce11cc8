import * as fc from 'fast-check';
import { acceptSale } from '../invoices/sale';
import { inWholeDollars } from '../invoices/stated-lines';
import { sum, total } from '../money';
import { refundFrom } from './allowance';
import { matchRefund } from './free-text';
import { afterRefund, openingBalance } from './refundable';

const line = (description, unitPrice, quantity = 1, taxType?) => ({
  description,
  unitPrice,
  quantity,
  taxType,
});

const sold = (...lines) =>
  openingBalance(acceptSale({ type: 'B2C', items: inWholeDollars(lines) }, {}).sale);

const refund = (balance, ...lines) =>
  refundFrom(balance, matchRefund(balance, inWholeDollars(lines)));

it('returns the units of a line with the same name, less a discount that is taken back', () => {
  const balance = sold(line('茶', 100, 3), line('糕', 200), line('折扣', -50));
  expect(refund(balance, line('茶', 100), line('折扣', -10)).items).toMatchObject([
    { seq: 1, kind: 'return', quantity: '1', amount: 90 },
  ]);
  expect(refund(balance, line('糕', 200)).items).toMatchObject([
    { seq: 1, kind: 'price_cut', amount: 20 },
    { seq: 2, kind: 'return', amount: 180 },
  ]);
});

it('never guesses a tax type', () => {
  const balance = sold(line('茶', 105), line('米', 100, 1, 'exempt'));
  expect(refund(balance, line('米', 50))).toMatchObject({ exemptAmount: 50, taxAmount: 0 });
  expect(refund(balance, line('退款', 21, 1, 'taxable'))).toMatchObject({ taxAmount: 1 });
  expect(() => refund(balance, line('退款', 21))).toThrow('taxType');
  expect(() => refund(balance, line('米', 101))).toThrow('NT$100');
});

it('sells the rounded sum of any lines, and refunds it and its tax in any parts, by any names', () => {
  const name = fc.constantFrom('茶', '糕', '退款');
  const lines = fc.array(
    fc.tuple(name, fc.integer({ min: 100, max: 50_000 }), fc.integer({ min: 1, max: 5 })),
    { minLength: 1 },
  );
  const parts = fc.array(
    fc.tuple(name, fc.integer({ min: 1, max: 900 }), fc.integer({ min: 1, max: 6 })),
  );
  const property = fc.property(lines, parts, (bought, asked) => {
    let balance = sold(...bought.map(([text, cents, units]) => line(text, cents / 100, units)));
    const left = () => total(balance.lines, 'remaining');
    expect(left()).toBe(Math.round(sum(bought.map(([, cents, units]) => cents * units)) / 100));
    for (const [text, wanted, units] of [...asked, ['茶', Infinity, 1]]) {
      const amount = Math.min(wanted, left());
      if (amount === 0) break;
      const given = refund(balance, line(text, amount / units, units));
      expect(given.totalAmount).toBe(amount);
      balance = afterRefund(balance, given);
    }
    expect(balance.taxRefunded).toBe(balance.sale.taxAmount);
  });
  fc.assert(property, { seed: 1, numRuns: 200 });
});
