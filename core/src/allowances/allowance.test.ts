import Big from 'big.js';
import * as fc from 'fast-check';
import { acceptSale } from '../invoices/sale';
import { sum } from '../money';
import { acceptRefund, allowanceVoidObstacle, previewRefund } from './allowance';
import { balanceOf, liveRefunds } from './refundable';
import { returnAmount, unitsPaidBack } from './returns';

const line = (unitPrice, rest = {}) => ({ description: '拿鐵', quantity: 1, unitPrice, ...rest });
const business = { type: 'B2B', buyerTaxId: '04595252' };

const sold = (items, rest = {}) => ({
  ...acceptSale({ type: 'B2C', items, ...rest }, { carrierCombinations: false }).sale,
  allowances: [],
});

function refund(sale, ...items) {
  const allowance = { ...acceptRefund(sale, { items }), status: 'issued' };
  sale.allowances.push(allowance);
  return allowance;
}

const remaining = (sale) => balanceOf(sale).lines.map((line) => line.remaining);

describe('what can be refunded', () => {
  it("adds a business buyer's tax to the lines, by largest remainder", () => {
    expect(remaining(sold([line(10), line(15), line(100)], business))).toEqual([10, 16, 105]);
  });

  it('takes a discount off the lines of its own tax type', () => {
    const sale = sold([line(200), line(50, { taxType: 'exempt' }), line(100), line(-100), line(0)]);
    expect(remaining(sale)).toEqual([133, 50, 67]);
  });

  it('counts a live allowance, and not a voided one', () => {
    const sale = sold([line(1000)]);
    const allowance = refund(sale, { seq: 1, amount: 300 });
    expect(remaining(sale)).toEqual([700]);
    allowance.status = 'voided';
    expect(refund(sale, { seq: 1, amount: 1000 }).taxAmount).toBe(48);
  });
});

describe('what a refund says was returned', () => {
  const threeAt90 = () => sold([line(90, { quantity: 3 })], business);

  function says(sale, item) {
    const [{ kind, quantity, unitPrice }] = refund(sale, { seq: 1, ...item }).items;
    return `${kind} ${quantity} × ${unitPrice}`;
  }

  it('leaves out the units that came back before', () => {
    const sale = threeAt90();
    expect(says(sale, { quantity: 1, amount: 95 })).toBe('return 1 × 90');
    expect(() => says(sale, { quantity: 3, amount: 189 })).toThrow('has 2 of the 3 sold');
    expect(says(sale, { amount: 189 })).toBe('return 2 × 90');
  });

  it('counts no units for a price cut, or for a return that was voided', () => {
    const sale = threeAt90();
    expect(says(sale, { amount: 63 })).toBe('price_cut 3 × 20');
    refund(sale, { seq: 1, kind: 'return', quantity: 2, amount: 100 }).status = 'voided';
    expect(says(sale, { quantity: 1, amount: 74 })).toBe('return 1 × 70');
    expect(says(sale, { amount: 147 })).toBe('return 2 × 70');
  });

  it('takes the caller’s word for the kind, but not for more than the units cost', () => {
    const sale = threeAt90();
    expect(() => says(sale, { kind: 'return', quantity: 1, amount: 96 })).toThrow('Only NT$95');
    expect(says(sale, { kind: 'price_cut', quantity: 1, amount: 95 })).toBe('price_cut 1 × 90');
    expect(says(sale, { kind: 'return', amount: 126 })).toBe('return 3 × 40');
    expect(() => says(sale, { kind: 'return', amount: 63 })).toThrow('has 0 of the 3 sold');
    expect(says(sale, { amount: 63 })).toBe('price_cut 3 × 20');
  });

  it('counts the returns of version 0.1.0, whose lines have no kind', () => {
    const sale = threeAt90();
    delete refund(sale, { seq: 1, quantity: 1, amount: 95 }).items[0].kind;
    expect(says(sale, { amount: 189 })).toBe('return 2 × 90');
  });

  it('shows the price at which weighed goods were sold', () => {
    const sale = sold([line(199, { quantity: 1.35 })]);
    expect(says(sale, { quantity: 0.5, amount: 100 })).toBe('return 0.5 × 199');
    expect(says(sale, { amount: 169 })).toBe('return 0.85 × 199');
  });

  it.each([
    [94, '1'],
    [95, '1'],
    [189, '2'],
    [284, '3'],
    [30, null],
    [283, null],
    [NaN, null],
  ])('reads an amount of %s as the price of %s units', (amount, units) => {
    expect(unitsPaidBack(balanceOf(threeAt90()).lines[0], amount)).toBe(units);
  });

  it('shows the invoice’s unit price, however the units come back', async () => {
    const samePrice = (price, counts, buyer) => {
      const sale = sold([line(price, { quantity: sum(counts) })], buyer);
      for (const quantity of counts) {
        const amount = returnAmount(balanceOf(sale).lines[0], new Big(quantity));
        expect(says(sale, { quantity, amount })).toBe(`return ${quantity} × ${price}`);
      }
    };
    const counts = fc.array(fc.integer({ min: 1, max: 5 }), { minLength: 1 });
    const prices = fc.integer({ min: 2, max: 999 });
    await fc.assert(fc.property(prices, counts, fc.constantFrom({}, business), samePrice), {
      seed: 5,
      numRuns: 300,
    });
  });
});

it.each([
  ['2027-03-15T23:59:59+08:00', 'cashier', null],
  ['2027-03-16T00:00:00+08:00', 'cashier', 'filing_over'],
  ['2027-06-01T00:00:00+08:00', 'admin', null],
])('voiding a February allowance at %s as %s meets the obstacle %s', (now, role, obstacle) => {
  expect(
    allowanceVoidObstacle({ status: 'issued', period: '202702' }, now, { role, filedAt: null }),
  ).toBe(obstacle);
});

describe('pricing a refund', () => {
  it('splits the tax out for a consumer too', () => {
    expect(refund(sold([line(20)]), { seq: 1, amount: 20 })).toMatchObject({
      salesAmount: 19,
      taxAmount: 1,
      totalAmount: 20,
      items: [{ seq: 1, quantity: '1', unitPrice: '20', amount: 20, taxAmount: 1 }],
    });
  });

  it('concerns the whole line unless a quantity is given', () => {
    const sale = sold([line(25, { quantity: 100 })], business);
    expect(refund(sale, { seq: 1, amount: 210 }).items).toMatchObject([
      { quantity: '100', unitPrice: '2' },
    ]);
    expect(refund(sale, { seq: 1, amount: 105, quantity: 4 }).items).toMatchObject([
      { quantity: '4', unitPrice: '25' },
    ]);
  });

  it('rounds the running total, not each part', () => {
    const sale = sold([line(50)]);
    const taxes = [10, 10, 10, 10, 10].map((amount) => refund(sale, { seq: 1, amount }).taxAmount);
    expect(taxes).toEqual([0, 1, 0, 1, 0]);
  });

  it('is never all tax: a later refund carries the odd dollar', () => {
    const sale = sold([line(115), line(1), line(94)]);
    const refunds = [115, 1, 94].map((amount, at) => refund(sale, { seq: at + 1, amount }));
    expect(refunds).toMatchObject([
      { salesAmount: 110, taxAmount: 5 },
      { salesAmount: 1, taxAmount: 0 },
      { salesAmount: 89, taxAmount: 5 },
    ]);
  });

  it('has no line that is all tax', () => {
    const sale = sold([...Array(40).fill(line(1)), line(21)]);
    const { items, taxAmount } = refund(
      sale,
      ...sale.items.map(({ seq, amount }) => ({ seq, amount })),
    );
    expect([taxAmount, items.at(-1).taxAmount]).toEqual([3, 3]);
  });

  it.each([
    [{ seq: 9 }, 'seq', 'invalid_choice'],
    [{ seq: 3 }, 'seq', 'invalid_choice'],
    [{ seq: 1 }, 'seq', 'duplicate'],
    [{ amount: 0 }, 'amount', 'too_small'],
    [{ amount: 1.5 }, 'amount', 'invalid_format'],
    [{ amount: NaN }, 'amount', 'invalid_format'],
    [{ amount: 1e30 }, 'amount', 'too_large'],
    [{ quantity: 0 }, 'quantity', 'too_small'],
    [{ quantity: 1.1 }, 'quantity', 'too_large'],
    [{ quantity: 1e-7, amount: 1e7 }, 'quantity', 'too_small'],
    [{ quantity: 'one' }, 'quantity', 'invalid_format'],
  ])('names the fault in %j, and still prices the rest', (item, field, code) => {
    const sale = sold([line(1e8), line(1e8), line(-5)]);
    const items = [
      { seq: 1, amount: 21 },
      { seq: 2, amount: 1, ...item },
    ];
    expect(previewRefund(balanceOf(sale), { items })).toMatchObject({
      refund: { totalAmount: 21, taxAmount: 1 },
      errors: [{ field: `items.1.${field}`, code }],
    });
  });

  it('returns exactly what was paid and its tax, however it is split and whatever is voided', async () => {
    const anySale = fc.record({
      buyer: fc.constantFrom({}, business, { ...business, pricesIncludeTax: true }),
      prices: fc.array(fc.integer({ min: 1, max: 400 }), { maxLength: 5 }),
      discount: fc.nat(30),
    });
    const anyStep = fc.record({ pick: fc.nat(), amount: fc.integer({ min: 1, max: 25 }) });

    const exact = ({ buyer, prices, discount }, steps) => {
      const others = prices.map((price) => line(price, { taxType: price % 4 ? null : 'exempt' }));
      const sale = sold([line(31), line(-discount), ...others], buyer);
      const open = () => balanceOf(sale).lines.filter((line) => line.remaining > 0);
      for (const { pick, amount } of steps) {
        const target = open()[pick % open().length];
        if (target) refund(sale, { seq: target.seq, amount: Math.min(amount, target.remaining) });
        if (pick % 3 === 0) sale.allowances[pick % sale.allowances.length].status = 'voided';
      }
      const rest = open().map(({ seq, remaining }) => ({ seq, amount: remaining }));
      if (rest.length > 0) refund(sale, ...rest);

      for (const key of ['taxableAmount', 'exemptAmount', 'taxAmount', 'totalAmount']) {
        expect(sum(liveRefunds(sale).map((allowance) => allowance[key]))).toBe(sale[key]);
      }
      for (const { items, taxAmount } of sale.allowances) {
        expect(sum(items.map((item) => item.taxAmount))).toBe(taxAmount);
        expect(items.filter(({ taxAmount: tax, amount }) => tax < 0 || tax >= amount)).toEqual([]);
      }
    };
    const steps = fc.array(anyStep, { size: 'medium' });
    await fc.assert(fc.property(anySale, steps, exact), { seed: 5, numRuns: 100 });
  });
});
