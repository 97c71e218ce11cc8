import * as fc from 'fast-check';
import { spread, sum, tidyFigure } from '../money';
import { declared, grossLines, subtotal } from './pricing';
import { acceptSale, previewSale } from './sale';

const RULES = { carrierCombinations: false };
const SEEDED = { seed: 20270107, numRuns: 300 };
const B2C = { type: 'B2C' };
const B2B = { type: 'B2B', buyerTaxId: '04595257' };
const GROSS = { ...B2B, pricesIncludeTax: true };
const ZERO = { taxType: 'zero', customsClearance: false, zeroTaxReason: '71' };

const line = (unitPrice, rest = {}) => ({ description: '茶', quantity: 1, unitPrice, ...rest });
const priced = (buyer, items) => acceptSale({ ...buyer, items }, RULES).sale;

test.each([
  ['a consumer', B2C, [line(105)], [100, 5, 105]],
  ['a business', B2B, [line(100)], [100, 5, 105]],
  ['half a dollar of tax', B2B, [line(10)], [10, 1, 11]],
  ['a coupon', B2B, [line(1000), line(-330)], [670, 34, 704]],
  ['a tax ID given after paying', GROSS, [line(199)], [190, 9, 199]],
  ['a free line', B2C, [line(105), line(0)], [100, 5, 105]],
  ['a zero-rated sale', { ...B2B, ...ZERO }, [line(100)], [100, 0, 100]],
  ['an exempt sale', { ...B2C, taxType: 'exempt' }, [line(105)], [105, 0, 105]],
  ['a mixed consumer sale', B2C, [line(105), line(50, { taxType: 'exempt' })], [150, 5, 155]],
  ['a mixed business sale', B2B, [line(100), line(50, { taxType: 'exempt' })], [150, 5, 155]],
  ['the largest total', B2C, [line(4_294_967_295)], [4_090_445_043, 204_522_252, 4_294_967_295]],
])('sales, tax and total for %s', (_, buyer, items, expected) => {
  const { salesAmount, taxAmount, totalAmount } = priced(buyer, items);
  expect([salesAmount, taxAmount, totalAmount]).toEqual(expected);
});

test.each([
  [8.2, 7.5, '7.5', 62],
  [20, 31.5, '31.5', 630],
  [3, 917 / 3, '305.6666667', 917],
  [1, -0.5, '-0.5', -1],
  [1, -0.4, '-0.4', 0],
  [1e7, 1e-7, '0.0000001', 1],
  ['２', ' １２．５０ ', '12.5', 25],
])('%s × %s has the price %s and the amount %s', (quantity, price, unitPrice, amount) => {
  const { items } = priced(B2C, [line(price, { quantity }), line(100)]);
  expect(items[0]).toMatchObject({ unitPrice, amount });
});

test("a till's own amount stands when it is less than a dollar off", () => {
  expect(priced(B2C, [line(7.5, { quantity: 8.2, amount: 61 })]).totalAmount).toBe(61);
});

test("a consumer's 105 is declared as 105 with no tax", () => {
  expect(declared(priced(B2C, [line(105)]))).toMatchObject({ salesAmount: 105, taxAmount: 0 });
});

test('declared lines add up to the declared amounts, and those to the total', async () => {
  const lines = fc.array(
    fc.record({
      description: fc.constant('茶'),
      quantity: fc.integer({ min: 1, max: 5000 }).map((n) => n / 100),
      unitPrice: fc.integer({ min: -20_000, max: 100_000 }).map((n) => n / 7),
      taxType: fc.constantFrom('taxable', 'taxable', 'exempt'),
    }),
    { minLength: 1 },
  );
  await fc.assert(
    fc.property(fc.constantFrom(B2C, B2B, GROSS), lines, (buyer, items) => {
      const { sale, errors } = previewSale({ ...buyer, items }, RULES);
      fc.pre(errors.length === 0);
      const stated = declared(sale);
      expect(subtotal(stated.items, 'taxable')).toBe(stated.taxableAmount);
      expect(subtotal(stated.items, 'exempt')).toBe(stated.exemptAmount);
      expect(stated.salesAmount + stated.taxAmount).toBe(sale.totalAmount);
      expect(Math.abs(sale.taxAmount - sale.taxableAmount * 0.05)).toBeLessThan(0.53);
    }),
    SEEDED,
  );
});

test('a spread adds up, and no share is a dollar from its exact part', async () => {
  const weights = fc.array(fc.integer({ min: 1, max: 4e9 }), { minLength: 1 });
  await fc.assert(
    fc.property(fc.nat(4e9), weights, (total, amounts) => {
      const shares = spread(total, amounts);
      expect(sum(shares)).toBe(total);
      shares.forEach((share, index) =>
        expect(Math.abs(share - (total * amounts[index]) / sum(amounts))).toBeLessThan(1),
      );
    }),
    SEEDED,
  );
});

test('net lines with their tax put in come to the same total', () => {
  const net = priced(B2B, [line(10), line(10), line(10), line(50, { taxType: 'exempt' })]);
  const gross = priced(B2C, grossLines(net.items));
  expect(gross.items.map(({ amount }) => amount)).toEqual([11, 11, 10, 50]);
  expect(gross.totalAmount).toBe(net.totalAmount);
});

test('a typed figure loses only the commas that mark thousands', () => {
  const typed = ['1,200', '－１，２００', '1,234,567.5', '1,20', '0,500', '12,0000'];
  expect(typed.map(tidyFigure)).toEqual(['1200', '-1200', '1234567.5', '1,20', '0,500', '12,0000']);
});
