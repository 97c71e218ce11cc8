import type { Product } from '@einvoice/core/api/product';
import { previewSale } from '@einvoice/core/invoices/sale';
import { blankValues, valuesOf, requestOf, type SaleValues } from '../values';
import { blankLine } from '../line-values';
import { chooseBasis, preferBasis, rebase, releaseBasis } from '../price-basis';
import { addProduct, countOf, countsOf, steppedQuantity } from './products';

const CANDY = { id: 'candy', name: 'Candy', price: 10, taxType: 'taxable', unit: null } as Product;

const add = (values: SaleValues, product = CANDY) => ({
  ...values,
  ...addProduct(values, product),
});
const totalOf = (values: SaleValues) =>
  previewSale(requestOf(values), { carrierCombinations: false }).sale.totalAmount;

// No price before tax comes to 10.
test('a business pays the menu price, whenever its tax ID is given', () => {
  const rungUp = add(blankValues());
  expect(totalOf({ ...rungUp, type: 'B2B', ...rebase(rungUp, 'B2B', false) })).toBe(10);
  expect(totalOf(add({ ...blankValues(), type: 'B2B' }))).toBe(10);
});

test('a product adds just its price to a sale that is priced before tax', () => {
  const items = [{ ...blankLine(), unitPrice: '999' }];
  const values: SaleValues = { ...blankValues(), type: 'B2B', items };
  expect(totalOf(add(values))).toBe(totalOf(values) + 10);
});

test('a sale stays before tax for as long as its products have exact prices there', () => {
  const advice = { ...CANDY, id: 'advice', name: 'Advice', price: 2100 };
  const net = add(add({ ...blankValues(), type: 'B2B', basisChosen: true }, advice), advice);
  expect(net).toMatchObject({
    pricesIncludeTax: false,
    items: [{ unitPrice: '2000', quantity: '2' }],
  });
  expect(totalOf({ ...net, ...chooseBasis(net, true) })).toBe(4200);

  const gross = add(add(net), advice);
  expect(gross.items).toMatchObject([{ unitPrice: '2100', quantity: '3' }, { unitPrice: '10' }]);
  expect(totalOf(gross)).toBe(6310);
  expect(chooseBasis(gross, false)).toBeNull();
});

const LATTE = { ...CANDY, id: 'latte', name: 'Latte', price: 105 };
const BEFORE_TAX: SaleValues = { ...blankValues(), type: 'B2B', basisChosen: true };
const typed = (unitPrice: string, discount = false) => ({ ...blankLine(), unitPrice, discount });

test('a product that is taken off again leaves the sale as it was', () => {
  const before = add({ ...BEFORE_TAX, items: [typed('999')] }, LATTE);
  const held = add(before);
  expect(releaseBasis(held)).toBeNull();
  const without = { ...held, items: held.items.slice(0, -1) };
  expect(releaseBasis(without)).toMatchObject({
    pricesIncludeTax: false,
    items: [{ unitPrice: '999', withTax: null }, { unitPrice: '100' }],
  });
});

test('a menu price is never taxed twice, whatever it has been through', () => {
  const held = add(add(add(BEFORE_TAX, LATTE)), LATTE);
  const lattes = { ...held, items: held.items.slice(0, 1) };
  expect(totalOf({ ...lattes, ...chooseBasis(lattes, false) })).toBe(210);
});

test("a customer's basis leaves a coupon beside the menu alone, and a typed price its figure", () => {
  const { items } = add(blankValues(), LATTE);
  const rungUp = { ...BEFORE_TAX, pricesIncludeTax: true, items: [...items, typed('50', true)] };
  expect(totalOf({ ...rungUp, ...preferBasis(rungUp, false) })).toBe(55);

  const held = add({ ...BEFORE_TAX, items: [typed('1000')] });
  expect(totalOf({ ...held, ...preferBasis(held, true) })).toBe(1010);
});

test("a product counts an earlier invoice's line as its own", () => {
  const { sale } = previewSale(requestOf(add(blankValues())), { carrierCombinations: false });
  const again = add(valuesOf(sale));
  expect(again.items).toHaveLength(1);
  expect(countOf(countsOf(again), CANDY)).toBe(2);
});

test('a typed amount is not taken for the product of that price', () => {
  const values = { ...blankValues(), items: [{ ...blankLine(), unitPrice: '10' }] };
  expect(totalOf(add(values))).toBe(20);
});

test('two products of one name are counted apart', () => {
  const values = add(add(add(blankValues()), { ...CANDY, id: 'other', taxType: 'exempt' }));
  expect(countsOf(values)).toEqual({ candy: 2, other: 1 });
});

test.each([
  ['1.1', -1, '0.1'],
  ['0.5', -1, null],
  ['２', 1, '3'],
  ['', 1, '1'],
] as const)('a quantity of "%s" steps by %i to %s', (quantity, step, stepped) => {
  expect(steppedQuantity({ ...blankLine(), quantity }, step)).toBe(stepped);
});
