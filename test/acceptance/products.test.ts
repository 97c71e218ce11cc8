import type { Page } from 'playwright-core';
import { expect, test } from 'vitest';
import { accessibilityFaults, openApp } from '../support/browser';
import {
  button,
  choose,
  field,
  focusOn,
  goTo,
  isInView,
  scan,
  see,
  type,
} from '../support/counter';
import { chooseFile, confirm, download, expectText } from '../support/office';
import { BUSINESS } from '../support/print-shop';
import { line, type TestShop } from '../support/shop';

const BARCODE = '47100884';

const menuOf = async (shop: TestShop) => (await shop.get('/v1/products')).items;
const namesOf = async (shop: TestShop) => (await menuOf(shop)).map(({ name }) => name);

const chooseMenu = (page: Page, rows: string[]) =>
  chooseFile(page, 'Choose a file', 'menu.csv', rows.join('\r\n'));

test('products are added in a row by keyboard and scanner, and no slip adds a wrong one', async () => {
  const { page, shop } = await openApp({ size: 'desktop', path: '/products' });
  await button(page, 'Add product').click();
  await field(page, 'Group').fill('咖啡');
  await field(page, 'Name').focus();
  await type(page, 'Latte\n1o5\n');
  await see(page, 'Enter a number, such as 105');
  await field(page, 'Price with tax').fill('105');
  await button(page, 'Save and add next').dblclick();
  await see(page, 'Added Latte');

  await focusOn(page, 'Name');
  await type(page, 'Beans\n');
  await scan(page, BARCODE, ['Enter', 'Enter']);
  expect(await field(page, 'Price with tax').inputValue()).toBe('');
  await type(page, '1,200\n');
  await see(page, 'Added Beans');
  expect(await menuOf(shop)).toMatchObject([
    { name: 'Latte', price: 105, barcode: null, group: '咖啡' },
    { name: 'Beans', price: 1200, barcode: BARCODE, group: '咖啡' },
  ]);

  await type(page, 'latte\n90');
  await see(page, 'Already on the menu: Latte · NT$105 · 咖啡');
  await field(page, 'Barcode').focus();
  await type(page, `${BARCODE}\n`);
  expect(await page.getByRole('dialog').count()).toBe(0);
  await button(page, 'Save').click();
  await confirm(page, 'Save anyway');
  await expectText(page.getByRole('alert')).toBe('Beans has this barcode');
  expect(await accessibilityFaults(page)).toEqual([]);

  await page.goBack();
  await confirm(page, 'Keep editing');
  await page.waitForURL('/products/new');
  await goTo(page, 'Settings');
  await goTo(page, 'Products');
  await confirm(page, 'Keep editing');
  expect(await field(page, 'Name').inputValue()).toBe('latte');
  await button(page, 'Back').click();
  await confirm(page, 'Discard');
  await see(page, '2 products');
  await page.waitForURL('/products');

  await scan(page, BARCODE);
  await field(page, 'Price with tax').fill('1300');
  await choose(page, 'Exempt');
  await button(page, 'Save').click();
  await button(page, /^Beans NT\$1,300 Exempt/).waitFor();
  expect(await namesOf(shop)).toEqual(['Latte', 'Beans']);
});

test('groups and products are put in order, and a group keeps its place through edits', async () => {
  const { page, shop } = await openApp({ path: null });
  const groups = { 拿鐵: '咖啡', 布丁: '甜點', 紅茶: '茶', 美式: '咖啡', 奶茶: '咖啡' };
  for (const [name, group] of Object.entries(groups))
    await shop.post('/v1/products', { name, price: 60, group });
  await page.goto('/products');

  await button(page, /^拿鐵/).click();
  await button(page, 'Delete').click();
  await confirm(page, 'Delete');
  await see(page, '4 products');
  expect(await namesOf(shop)).toEqual(['美式', '奶茶', '布丁', '紅茶']);

  await button(page, 'Arrange').click();
  await button(page, /^3 茶/).click();
  await button(page, 'Move up').click();
  await button(page, /^Order of/).click();
  await choose(page, 'Products: 咖啡');
  await button(page, /^2 奶茶/).click();
  await page.keyboard.press('ArrowUp');
  await button(page, 'Save').click();
  await see(page, 'Order saved');
  expect(await namesOf(shop)).toEqual(['奶茶', '美式', '紅茶', '布丁']);

  await button(page, /^奶茶/).click();
  await button(page, '茶').click();
  await button(page, 'Save').click();
  await see(page, 'Saved 奶茶');
  expect(await namesOf(shop)).toEqual(['美式', '紅茶', '布丁', '奶茶']);
});

test('a menu starts from what was sold, and a lost reply adds nothing twice', async () => {
  const { page, shop, door } = await openApp({ path: null });
  await shop.issue({
    items: [line(), line(10, { description: '拿鉄' }), line(-5, { description: '折扣' })],
  });
  await shop.issue({
    ...BUSINESS,
    pricesIncludeTax: false,
    items: [line(1000, { description: '咖啡豆' })],
  });
  await page.goto('/products');

  await button(page, 'Add from past sales').click();
  await see(page, 'Sold at NT$1,000 before tax');
  await page.getByRole('checkbox', { name: '拿鉄' }).click();
  door.loseNextReply('cut');
  await button(page, 'Add 2 products').click();

  await see(page, '2 products');
  expect((await menuOf(shop)).map(({ name, price }) => `${name} ${price}`).sort()).toEqual([
    '咖啡豆 1050',
    '拿鐵 105',
  ]);
});

test('a spreadsheet of 2,000 is corrected, previewed, imported, searched and exported', async () => {
  const { page, shop } = await openApp({ size: 'tablet', path: '/products' });
  await button(page, 'Import a spreadsheet').click();
  await chooseMenu(page, ['品名,售價', '拿鐵,時價', ',50']);
  await expectText(page.getByRole('alert')).toContain(
    'Row 2 · Price with tax · Must be a number Row 3 · Name · Required',
  );

  const rows = Array.from({ length: 2000 }, (_, at) => `Item ${at + 1},${at + 1}`);
  await chooseMenu(page, ['name,price', ...rows]);
  await see(page, '2,000 new · 0 changed · 0 unchanged');
  expect(await menuOf(shop)).toEqual([]);
  await button(page, 'Import 2,000 products').click();

  await page.getByLabel('Search products').fill('item 1999');
  await button(page, 'Item 1999 NT$1,999').waitFor();

  await button(page, 'Arrange').click();
  await button(page, /^1 Item 1 /).click();
  await field(page, 'Position').fill('2001');
  await see(page, 'From 1 to 2000');
  await field(page, 'Position').fill('1500');
  await expect.poll(() => isInView(button(page, /^1500 Item 1 /))).toBe(true);
  await button(page, 'Save').click();

  await button(page, 'Import/export').click();
  const { name, bytes } = await download(page, 'Export the menu');
  expect(name).toMatch(/products.*\.csv$/);
  expect(bytes.toString().split('\n')[1500]).toMatch(/^Item 1,1,/);
});

test('a cashier only looks at the menu', async () => {
  const { page, shop } = await openApp({ role: 'cashier', path: null });
  await shop.post('/v1/products', { name: '拿鐵', price: 105 });
  await page.goto('/products/new');
  await see(page, /does not have permission/);
  await button(page, 'Back').click();

  await see(page, '拿鐵');
  expect(await button(page, /拿鐵|Add|Arrange|Import/).count()).toBe(0);
});
