import type { SoldItem } from '../api/invoice';
import type { Product } from '../api/product';
import { byGroup, groupsOf, searchMenu } from './menu';
import { productsFromSold } from './sold';

const MENU = [
  { name: '冰拿鐵 Latte', group: '咖啡', barcode: null },
  { name: '提袋', group: null, barcode: null },
  { name: '布丁', group: '甜點', barcode: '4710088412345' },
  { name: '熱拿鐵', group: '咖啡', barcode: null },
] as Product[];

const namesOf = (named: { name: string | null }[]) => named.map(({ name }) => name);

test('groups stand in the order of their first products', () => {
  expect(namesOf(groupsOf(MENU))).toEqual(['咖啡', null, '甜點']);
  expect(namesOf(byGroup(MENU))).toEqual(['冰拿鐵 Latte', '熱拿鐵', '提袋', '布丁']);
});

test.each([
  ['拿鐵', ['冰拿鐵 Latte', '熱拿鐵']],
  ['ＬＡＴ　冰', ['冰拿鐵 Latte']],
  ['412345', ['布丁']],
  ['null', []],
  [' ', namesOf(MENU)],
])('a search for "%s" finds %j', (search, names) => {
  expect(namesOf(searchMenu(MENU, search))).toEqual(names);
});

const sold = (rest: Partial<SoldItem>): SoldItem => ({
  description: '咖啡豆',
  unitPrice: '95',
  taxType: 'taxable',
  pricesIncludeTax: true,
  ...rest,
});

test.each<[Partial<SoldItem>, number, string | null]>([
  [{}, 95, null],
  [{ pricesIncludeTax: false }, 99.75, '95'],
  [{ pricesIncludeTax: false, taxType: 'exempt' }, 95, null],
  [{ pricesIncludeTax: false, taxType: 'zero' }, 95, null],
])('sold at 95 with %j, a product costs %d', (item, price, beforeTax) => {
  expect(productsFromSold([sold(item)], [])).toMatchObject([{ product: { price }, beforeTax }]);
});

test('a discount, and a name that is taken, make no product', () => {
  const items = [
    sold({ description: '折扣', unitPrice: '-10' }),
    sold({ description: '冰拿鐵 LATTE ' }),
    sold({ description: 'Tea' }),
    sold({ description: 'tea' }),
  ];
  expect(productsFromSold(items, MENU)).toMatchObject([{ product: { name: 'Tea' } }]);
});
