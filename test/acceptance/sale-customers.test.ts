import { expect, test } from 'vitest';
import { accessibilityFaults, openApp } from '../support/browser';
import { button, choose, field, focusOn, goTo, see, submit, type } from '../support/counter';
import { confirm } from '../support/office';
import { line } from '../support/shop';

const DESIGNER = {
  type: 'B2B',
  buyerTaxId: '04595252',
  buyerName: '大安設計有限公司',
  buyerEmail: 'amy@example.com, accounts@example.com',
  buyerAddress: '台北市大安區和平東路 1 號',
  pricesIncludeTax: true,
};

const unfold = (page) => button(page, /^Order ID, unit/).click();
const seeIn = (page, name: string, value: string) =>
  expect.poll(() => field(page, name).inputValue()).toBe(value);

async function giveTaxId(page, taxId = DESIGNER.buyerTaxId) {
  await choose(page, 'B2B');
  await field(page, 'Buyer tax ID').fill(taxId);
}

test('a tax ID or a name fills in a customer, whose price basis applies to typed prices', async () => {
  const { page, shop } = await openApp({ path: null });
  await shop.issue(DESIGNER);
  await page.clock.install();
  await page.goto('/issue');

  await field(page, 'Unit price').fill('1000');
  await field(page, 'Buyer e-mail').fill('bob@example.com');
  await giveTaxId(page);
  await seeIn(page, 'Buyer address', DESIGNER.buyerAddress);
  await see(page, 'NT$1,000');
  await field(page, 'Buyer tax ID').fill('04595257');
  expect(await submit(page, shop)).toMatchObject({
    buyerName: null,
    buyerAddress: null,
    buyerEmail: 'bob@example.com',
    totalAmount: 1050,
  });

  await button(page, 'Next sale').click();
  await choose(page, 'B2B');
  await field(page, 'Buyer name').fill('設計');
  await button(page, /^大安設計/).waitFor();
  expect(await accessibilityFaults(page)).toEqual([]);
  await page.keyboard.press('ArrowDown');
  await page.keyboard.press('Enter');
  await seeIn(page, 'Buyer e-mail', DESIGNER.buyerEmail);
  await focusOn(page, 'Buyer name');
  await choose(page, 'B2C');
  await seeIn(page, 'Buyer e-mail', '');
  await choose(page, 'B2B');
  await field(page, 'Unit price').fill('1000');
  expect(await submit(page, shop)).toMatchObject({ ...DESIGNER, totalAmount: 1000 });

  let lookUp = Promise.withResolvers<undefined>();
  await page.route('**/v1/customers?*', (route) => lookUp.promise.then(() => route.continue()));
  await button(page, 'Next sale').click();
  await field(page, 'Unit price').fill('300');
  await giveTaxId(page);
  // A submit waits two seconds for the look-up, which a busy machine could overrun.
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 5_000);
  await button(page, 'Submit').click();
  lookUp.resolve(undefined);
  await see(page, /^This customer’s price basis has changed the total/);
  await page.clock.resume();
  expect(await submit(page, shop)).toMatchObject({ ...DESIGNER, totalAmount: 300 });

  lookUp = Promise.withResolvers<undefined>();
  await button(page, 'Next sale').click();
  await giveTaxId(page);
  await field(page, 'Unit price').fill('200');
  await button(page, 'Submit').click();
  await see(page, /^The customer’s saved details did not load/);
  expect(await submit(page, shop)).toMatchObject({ buyerName: null, totalAmount: 210 });
  await button(page, 'Next sale').click();
  lookUp.resolve(undefined);
  await field(page, 'Unit price').fill('60');
  expect(await submit(page, shop)).toMatchObject({ type: 'B2C', buyerEmail: null });
  expect((await shop.get('/v1/customers?q=04595252')).items[0].name).toBe(DESIGNER.buyerName);
});

test('a monthly invoice is issued again with its own order and date, and its replacement keeps the order', async () => {
  const { page, shop } = await openApp({ size: 'desktop', path: null });
  const items = [line(21_000, { description: '顧問費', unit: '月' })];
  const { id } = await shop.issue({
    ...DESIGNER,
    items,
    orderId: 'JAN-7',
    remark: '1月份',
    payment: 'card',
  });
  await shop.runUntil('2027-03-03T10:00:00+08:00');
  await shop.addTrack({ prefix: 'CD' });
  await shop.ask('PUT', '/v1/customers/04595252', {
    name: DESIGNER.buyerName,
    emails: ['new@example.com'],
  });

  await page.goto(`/issue?from=${id}`);
  await see(page, /^That invoice stays valid/);
  await goTo(page, 'Invoices');
  await goTo(page, 'Issue');
  await seeIn(page, 'Unit price', '');

  await page.goto(`/issue?from=${id}`);
  await see(page, /^The customer has been corrected since/);
  await see(page, 'The remark is copied too: 1月份');
  await choose(page, 'B2C');
  await choose(page, 'B2B');
  await unfold(page);
  await seeIn(page, 'Order ID', '');
  await seeIn(page, 'Unit', '月');
  const days = page.getByRole('radiogroup', { name: 'Invoice date' }).getByRole('radio');
  await expect.poll(() => days.allInnerTexts()).toEqual(['Today', '03-02', '03-01']);
  await choose(page, '03-01');
  await field(page, 'Order ID').fill('MAR-7');
  await field(page, 'Unit').fill('two months');
  expect(await accessibilityFaults(page)).toEqual([]);
  await unfold(page);
  await button(page, 'Submit').click();
  await focusOn(page, 'Unit');
  await see(page, 'Too long');
  await field(page, 'Unit').fill('期');
  expect(await submit(page, shop)).toMatchObject({
    ...DESIGNER,
    buyerEmail: 'new@example.com',
    buyerAddress: null,
    orderId: 'MAR-7',
    payment: null,
    issuedAt: '2027-02-28T16:00:00.000Z',
    items: [{ amount: 21_000, unit: '期' }],
  });

  await button(page, 'Void and reissue').click();
  await confirm(page, 'Void and reissue');
  await seeIn(page, 'Order ID', 'MAR-7');
  await page.keyboard.press('F8');
  await type(page, '04595257');
  await seeIn(page, 'Buyer name', '');
  await button(page, 'Keep these details').click();
  expect(await submit(page, shop)).toMatchObject({
    orderId: 'MAR-7',
    totalAmount: 21_000,
    buyerTaxId: '04595257',
    buyerName: DESIGNER.buyerName,
    buyerEmail: 'new@example.com',
    issuedAt: '2027-02-28T16:00:00.000Z',
  });
});
