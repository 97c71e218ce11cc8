import { expect, test } from 'vitest';
import { accessibilityFaults, openApp } from '../support/browser';
import { button, see, seeValue } from '../support/counter';
import { confirm, download, expectText, group, openAppAs } from '../support/office';
import { line } from '../support/shop';

test('the bookkeeper reads the figures and saves the three exports', async () => {
  const env = { SELLER_TAX_REGISTRATION: '123456789' };
  const { page, shop } = await openAppAs('readonly', { size: 'desktop', env, path: null });
  await shop.issue();
  shop.setTime('2027-02-03T10:00:00+08:00');
  await shop.issue({ items: [line(2100), line(50, { taxType: 'exempt' })] });
  shop.setTime('2027-03-03T10:00:00+08:00');
  await page.goto('/periods');
  await see(page, 'No sales in this period');
  await button(page, 'Previous period').click();

  await page.getByRole('img', { name: 'Best day: 02-03 · NT$2,150 · 1 invoice' }).waitFor();
  await button(page, 'Day by day').click();
  await seeValue(page, '2027-01-15 · 1 invoice', '105');
  await expectText(group(page, 'Box 5')).toBe('5 Taxable, before tax 2,100');
  await expectText(group(page, 'Box 6')).toBe('6 Tax 105');
  await seeValue(page, 'Exempt sales', '50');
  await see(page, 'File form 403 instead');
  expect(await button(page, 'Close period').count()).toBe(0);
  expect(await accessibilityFaults(page)).toEqual([]);

  await button(page, 'Export for the bookkeeper').click();
  const files = {
    'media.txt': /^Filing file/,
    'invoices.csv': /^Invoices/,
    'allowances.csv': /^Allowances/,
  };
  for (const [file, label] of Object.entries(files)) {
    const { rawPayload } = await shop.call('GET', `/v1/periods/202702/${file}`);
    expect((await download(page, label)).bytes).toEqual(rawPayload);
  }
});

test('closing a period reports its blank numbers, until every number is accounted for', async () => {
  const { page, shop } = await openApp({ path: null });
  await shop.issue();
  await shop.transmit();
  await page.goto('/periods/202702');
  await seeValue(page, 'Can be closed from', '2027-03-03');
  expect(await button(page, 'Close period').count()).toBe(0);

  shop.setTime('2027-03-03T10:00:00+08:00');
  await page.reload();
  await button(page, 'Close period').click();
  await expectText(page.getByRole('dialog')).toContain('blank numbers (499)');
  await confirm(page, 'Close period');
  await seeValue(page, 'Blank report AB (499)', 'Pending');

  await shop.transmit();
  await seeValue(page, 'Blank report AB (499)', 'Uploaded');
  await see(page, 'Every number is accounted for');
  await seeValue(page, 'Issued, on the platform', '1');
  await seeValue(page, 'All numbers', '500');
  expect(shop.turnkey.ledger.numbers('202702').size).toBe(500);
  expect(await accessibilityFaults(page)).toEqual([]);
});

test('the filing file says when a setting is missing', async () => {
  const { page } = await openApp({ path: '/periods' });
  await button(page, 'Export for the bookkeeper').click();
  await button(page, /^Filing file/).click();
  await see(page, /SELLER_TAX_REGISTRATION/);
});
