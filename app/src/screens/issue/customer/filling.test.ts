import { previewSale } from '@einvoice/core/invoices/sale';
import { blankValues, requestOf, type SaleValues } from '../values';
import { leftOver } from '../left-over';
import { blankLine, suggestedLine } from '../line-values';
import { followTaxId, withCustomer, withoutCustomer } from './filling';

const RULES = { carrierCombinations: false };
const CUSTOMER = {
  taxId: '04595252',
  name: '大安設計',
  emails: ['amy@example.com'],
  address: '台北市',
  pricesIncludeTax: true,
  correctedAt: null,
};
const BLANK: SaleValues = { ...blankValues(), type: 'B2B', buyerTaxId: CUSTOMER.taxId };
const PRICED = { items: [{ ...blankLine(), unitPrice: '100' }] };

const fill = (values: SaleValues) => ({ ...values, ...withCustomer(values, CUSTOMER) });
const empty = (values: SaleValues) => ({ ...values, ...withoutCustomer(values) });

test('a customer goes without a trace, but for what the cashier has changed', () => {
  expect(empty(fill(BLANK))).toEqual(BLANK);
  expect(empty({ ...fill(BLANK), buyerName: '大安' })).toEqual({ ...BLANK, buyerName: '大安' });
});

const totalOf = (values: SaleValues) => previewSale(requestOf(values), RULES).sale.totalAmount;

test("a customer's price basis applies to typed prices, unless the cashier has chosen one", () => {
  expect(totalOf(fill({ ...BLANK, ...PRICED }))).toBe(100);
  expect(totalOf(empty(fill({ ...BLANK, ...PRICED })))).toBe(105);
  expect(totalOf(fill({ ...BLANK, ...PRICED, basisChosen: true }))).toBe(105);
});

test.each([
  ['2000', 2100, true],
  ['999', 1049, false],
])('a suggested price of %s before tax keeps its total', (unitPrice, total, withTax) => {
  const items = [suggestedLine({ description: 'Advice', unitPrice, taxType: 'taxable' }, false)];
  const values = fill({ ...BLANK, items });
  expect([totalOf(values), values.pricesIncludeTax]).toEqual([total, withTax]);
});

test("an earlier invoice's details give way only to a later correction", () => {
  const details = { buyerName: '舊名', buyerEmail: 'old@example.com', buyerAddress: '' };
  const filled = { taxId: CUSTOMER.taxId, ...details, asOf: '2027-01-05T00:00:00Z' };
  const correctedOn = (day: string) =>
    followTaxId({ ...BLANK, ...details, filled }, { ...CUSTOMER, emails: [], correctedAt: day });
  expect(correctedOn('2027-01-04')).toBeNull();
  expect(correctedOn('2027-01-06')).toMatchObject({
    buyerName: '大安設計',
    buyerEmail: '',
    buyerAddress: '台北市',
  });
});

test('details that arrive after an unanswered sale do not reach the next customer', () => {
  const sent = { ...BLANK, ...PRICED };
  const { sale } = previewSale(requestOf(sent), RULES);
  expect(leftOver(fill(sent), sale, RULES)).toEqual(blankValues());
});
