import { expect, test } from 'vitest';
import { openApp } from '../support/browser';
import { button, choose, field, see } from '../support/counter';
import { confirm, expectText } from '../support/office';
import { BUSINESS } from '../support/print-shop';

test('a cashier adds, finds, corrects and deletes customers, and overwrites none', async () => {
  const { page, shop } = await openApp({ role: 'cashier', path: null });
  const customers = async () => (await shop.get('/v1/customers')).items;
  await shop.issue(BUSINESS);
  await page.goto('/customers');

  await button(page, 'Add customer').click();
  await field(page, 'Tax ID').fill('12345678');
  await field(page, 'Name').fill('範例設計');
  await field(page, 'E-mail addresses').fill('a@example.com, b');
  await button(page, 'Save').click();
  await see(page, /^Fails the checksum/);
  await see(page, /^Enter up to 5 such as/);

  await field(page, 'E-mail addresses').fill('a@example.com；b@example.com');
  await field(page, 'Tax ID').fill(BUSINESS.buyerTaxId);
  await button(page, 'Save').click();
  await expectText(page.getByRole('alert')).toBe('This tax ID is a customer already');
  expect(await customers()).toMatchObject([{ name: BUSINESS.buyerName }]);
  await field(page, 'Tax ID').fill('10458575');
  await button(page, 'Save').click();

  await page.getByLabel('Search customers').fill('設計');
  await button(page, /^買方/).waitFor({ state: 'hidden' });
  await button(page, /^範例設計/).click();
  await field(page, 'Tax ID').fill('10458574');
  await choose(page, 'With tax');
  await button(page, 'Back').click();
  await confirm(page, 'Keep editing');
  await button(page, 'Save').click();
  await button(page, /^範例設計 10458574/).waitFor();

  await page.getByLabel('Search customers').fill('0459');
  await button(page, /^買方/).click();
  await button(page, 'Delete').click();
  await confirm(page, 'Delete');
  await see(page, 'No customer matches');
  expect(await customers()).toEqual([
    {
      taxId: '10458574',
      name: '範例設計',
      emails: ['a@example.com', 'b@example.com'],
      address: null,
      pricesIncludeTax: true,
      correctedAt: '2027-01-15T02:00:00.000Z',
    },
  ]);
});
