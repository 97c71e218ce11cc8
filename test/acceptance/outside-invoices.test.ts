import { expect, test } from 'vitest';
import { accessibilityFaults, openApp } from '../support/browser';
import { button, choose, field, see, seeValue } from '../support/counter';

test("an old system's invoice is typed once, and refunded twice though a reply is lost", async () => {
  const { page, shop } = await openApp({ size: 'phone', path: null });
  const own = await shop.issue();
  await page.goto('/allowances');
  await button(page, 'Old system’s invoice').click();
  await field(page, 'Invoice number').fill(own.number);
  await field(page, 'Invoice date').fill('1160103');
  await button(page, 'Open the invoice').waitFor();

  await field(page, 'Invoice number').fill('zx-30000001');
  await choose(page, 'Business');
  await field(page, 'Buyer tax ID').fill('04595257');
  await field(page, 'Item').fill('拿鐵');
  await field(page, 'Quantity sold').fill('3');
  await field(page, 'Unit price').fill('1,050');
  await field(page, 'Invoice total').fill('3150');
  await button(page, /^Give allowance ·/).click();
  await see(page, /The lines come to NT\$3,308/);
  await choose(page, 'With tax');
  await see(page, /^As on the invoice/);
  await choose(page, 'Some lines');
  await page.getByRole('switch', { name: '拿鐵' }).click();
  await field(page, 'Quantity').fill('1');
  expect(await accessibilityFaults(page)).toEqual([]);

  const path = '**/outside-invoices/allowances';
  await page.route(path, (route) => route.fetch().then(() => route.abort()));
  await button(page, 'Give allowance · NT$1,050').click();
  await button(page, 'Give another').click();
  await page.unroute(path);
  await see(page, 'NT$2,100 of NT$3,150 remains');
  await choose(page, 'Full balance');
  await button(page, 'Give allowance · NT$2,100').dblclick();

  await button(page, 'A4 form').waitFor();
  await seeValue(page, 'Invoice date', '2027-01-03');
  expect((await shop.get('/v1/allowances')).items).toMatchObject([
    { invoiceNumber: 'ZX30000001', totalAmount: 2100, taxAmount: 100 },
    { invoiceNumber: 'ZX30000001', totalAmount: 1050, taxAmount: 50 },
  ]);
});
