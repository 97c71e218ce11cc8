import { expect, test } from 'vitest';
import { accessibilityFaults, openApp } from '../support/browser';
import { button, choose, field, focusOn, goTo, scan, see, submit, type } from '../support/counter';

const MENU = [
  { name: '拿鐵', price: 105, group: '咖啡', unit: '杯' },
  { name: '美式', price: 65, group: '咖啡' },
  { name: 'Bagel', price: 55, group: '輕食', barcode: '1001' },
  { name: 'Apple', price: 30, taxType: 'exempt', barcode: '4710088412345' },
];

async function openCounter(options = {}) {
  const app = await openApp({ ...options, path: null });
  for (const product of MENU) await app.shop.post('/v1/products', product);
  return app;
}

const menuOf = (page) => page.getByRole('region', { name: 'Menu' });
const tile = (page, name: string) => menuOf(page).getByRole('button', { name: `${name} $` });
const tileNames = async (page) =>
  (await tile(page, '').allInnerTexts()).map((shown) => shown.split('\n')[0]);
const linesOf = ({ items }) => items.map((line) => `${line.description} ${line.quantity}`);

test('on a phone, three products and a mobile barcode are three taps, a scan and Submit', async () => {
  const { page, shop } = await openCounter();
  await page.goto('/issue');
  const before = await tile(page, 'Bagel').boundingBox();
  for (const name of ['拿鐵', '美式', 'Bagel']) await tile(page, name).tap();
  await scan(page, '/ABC+123');
  expect(await tile(page, 'Bagel').boundingBox()).toEqual(before);
  expect(await accessibilityFaults(page)).toEqual([]);
  expect(await submit(page, shop)).toMatchObject({
    carrierCode: '/ABC+123',
    totalAmount: 225,
    payment: null,
    items: [{ unit: '杯' }, { unit: null }, { unit: null }],
  });

  await button(page, 'Next sale').click();
  await tile(page, '美式').dblclick();
  await button(page, /^Sale and buyer/).click();
  await choose(page, 'B2B');
  await button(page, 'Back to the menu').click();
  await button(page, 'Search the menu').click();
  await page.getByRole('searchbox').fill('app');
  await tile(page, 'Apple').tap();
  await button(page, 'Submit').click();
  await focusOn(page, 'Buyer tax ID');
  await type(page, '04595252');
  expect(await accessibilityFaults(page)).toEqual([]);
  expect(await submit(page, shop)).toMatchObject({ totalAmount: 160, exemptAmount: 30 });
});

test('on a tablet, the lines beside the menu are stepped, edited, discounted and typed', async () => {
  const { page, shop } = await openCounter({ size: 'tablet' });
  await page.goto('/issue');
  await tile(page, 'Bagel').tap();
  await button(page, 'One less Bagel').tap();
  await see(page, 'NT$0');

  await button(page, '咖啡').tap();
  await expect.poll(() => tileNames(page)).toEqual(['拿鐵', '美式']);
  await tile(page, '拿鐵').tap();
  await tile(page, '美式').tap();
  await button(page, 'One more 拿鐵').dblclick();
  await button(page, 'One less 拿鐵').tap();
  await button(page, /^Edit 美式/).tap();
  await field(page, 'Unit price').fill('');
  await button(page, /^Edit 美式/).tap();
  await button(page, 'Submit').tap();
  await focusOn(page, 'Unit price');
  await type(page, '50');
  await tile(page, '美式').tap();
  await button(page, 'Add discount').tap();
  await field(page, 'Unit price').fill('10%');
  await page.keyboard.press('Enter');
  await see(page, /^Type the amount to take off/);
  await field(page, 'Unit price').fill('5');
  await button(page, 'Add line').tap();
  await field(page, 'Description').fill('Bag');
  await field(page, 'Unit price').fill('2');
  expect(await accessibilityFaults(page)).toEqual([]);

  const { items } = await submit(page, shop);
  expect(items.map(({ amount }) => amount)).toEqual([210, 50, 65, -5, 2]);
});

test('a scanner adds products, and an unknown code is neither a price nor a donation', async () => {
  const { page, shop } = await openCounter({ size: 'desktop' });
  await page.goto('/issue');
  await focusOn(page, 'Search the menu');
  await scan(page, '1002');
  await scan(page, '47100999');
  await scan(page, '1001');
  await see(page, '1002 is not on the menu');
  await button(page, 'Amount for 47100999').click();
  await focusOn(page, 'Unit price');
  await type(page, '7');
  await page.keyboard.press('F3');
  await focusOn(page, 'Search the menu');
  await scan(page, '1001');
  await type(page, 'app\n');
  await button(page, 'Submit').click();
  await see(page, /^These scans are not charged/);
  expect(await accessibilityFaults(page)).toEqual([]);
  const first = await submit(page, shop);
  expect(linesOf(first)).toEqual(['Bagel 2', '商品 1', 'Apple 1']);
  expect(first).toMatchObject({ totalAmount: 147, donationCode: null });

  await scan(page, '4710088412345');
  await scan(page, '1001');
  await scan(page, '919');
  await button(page, 'Use as a donation code').click();
  const second = await submit(page, shop);
  expect(linesOf(second)).toEqual(['Apple 1', 'Bagel 1']);
  expect(second.donationCode).toBe('919');

  await scan(page, '2718');
  await see(page, '2718 is not on the menu');
  await choose(page, 'Donation');
  await scan(page, '8999');
  await scan(page, '1001');
  await scan(page, '1002');
  for (const code of ['1002', '2718']) await button(page, `Leave out ${code}`).click();
  expect(await submit(page, shop)).toMatchObject({ donationCode: '8999', totalAmount: 55 });
});

test('on a PC, a typed code is never a price, and Enter after a click sells no more', async () => {
  const { page, shop } = await openCounter({ size: 'desktop' });
  await page.goto('/issue');
  await focusOn(page, 'Search the menu');
  await type(page, '1001\n250\n\n');
  await see(page, 'NT$55');
  await page.keyboard.press('F4');
  await tile(page, '美式').press('Enter');
  await page.keyboard.press('Enter');
  await scan(page, '1001');
  await focusOn(page, 'Search the menu');
  await button(page, 'One more Bagel').click();
  await focusOn(page, 'Search the menu');
  await type(page, 'app');
  await tile(page, 'Apple').click();
  await focusOn(page, 'Search the menu');
  await type(page, '\n');
  await page.locator(':focus', { hasText: 'Submit' }).waitFor();
  await type(page, '1001\n/ABC+');
  await scan(page, '123');

  const invoice = await submit(page, shop);
  expect(linesOf(invoice)).toEqual(['Bagel 4', '商品 1', '美式 2', 'Apple 1']);
  expect(invoice).toMatchObject({ totalAmount: 630, carrierCode: '/ABC+123' });
});

test('a mistaken tap leaves a customer before tax, and an amount left in the search is asked about', async () => {
  const { page, shop } = await openCounter({ size: 'desktop' });
  await shop.issue({ type: 'B2B', buyerTaxId: '04595252', buyerName: '大安設計' });
  await page.goto('/issue');
  await choose(page, 'B2B');
  await field(page, 'Buyer tax ID').fill('04595252');
  await expect.poll(() => field(page, 'Buyer name').inputValue()).toBe('大安設計');
  await tile(page, 'Bagel').click();
  await button(page, 'One less Bagel').click();
  await page.getByRole('searchbox').fill('1000');
  await page.keyboard.press('F4');
  await see(page, 'NT$1,050');

  await page.getByRole('searchbox').fill('150');
  await button(page, 'Submit').click();
  await see(page, '150 is not on the menu');
  await goTo(page, 'Products');
  await goTo(page, 'Issue');
  await button(page, 'Leave out 150').click();
  expect(await submit(page, shop)).toMatchObject({ totalAmount: 1050, pricesIncludeTax: false });
});

test('a changed menu moves no button in mid-sale, and shows for the next', async () => {
  const { page, shop } = await openCounter({ size: 'tablet' });
  await page.clock.install();
  await page.goto('/issue');
  await tile(page, '拿鐵').tap();
  const menuRead = page.waitForResponse('**/v1/products');
  await shop.post('/v1/products', { name: 'Mocha', price: 120, group: '咖啡', barcode: '2001' });
  await Promise.all([menuRead, page.clock.fastForward(61_000)]);
  await tile(page, '美式').tap();
  await see(page, 'NT$170');
  await scan(page, '2001');
  await see(page, 'NT$290');
  expect(await tile(page, 'Mocha').count()).toBe(0);

  await submit(page, shop);
  await button(page, 'Next sale').click();
  await tile(page, 'Mocha').waitFor();
});
