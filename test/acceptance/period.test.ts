import { expect, test } from 'vitest';
import { accessibilityFaults, openApp } from '../support/browser';
import { button, choose, field, goTo, see, seeValue } from '../support/counter';
import { confirm, download, expectText, group } from '../support/office';
import { line } from '../support/shop';

test('the bookkeeper reads the figures and saves the exports, of the period or of some days', async () => {
  const env = { SELLER_TAX_REGISTRATION: '123456789' };
  const { page, shop } = await openApp({ role: 'readonly', size: 'desktop', env, path: null });
  await shop.issue();
  await shop.addTrack({ prefix: 'CD', firstNo: 10_000_003 });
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
  await see(page, /^Numbers used by another system, .* restored: 3\./);
  expect(await button(page, 'Close period').count()).toBe(0);
  expect(await accessibilityFaults(page)).toEqual([]);

  await button(page, 'Export for the bookkeeper').click();
  const files = {
    'media.txt': /^Filing file/,
    'invoices.csv': /^Invoices/,
    'lines.csv': /^Lines/,
    'allowances.csv': /^Allowances/,
  };
  for (const [file, label] of Object.entries(files)) {
    const { rawPayload } = await shop.call('GET', `/v1/periods/202702/${file}`);
    expect((await download(page, label)).bytes).toEqual(rawPayload);
  }

  await choose(page, 'Date range');
  await field(page, 'First day').fill('2027-02-30');
  await field(page, 'Last day').clear();
  await button(page, /^Lines/).click();
  await see(page, /^Not a date/);
  await see(page, 'Required');
  await field(page, 'First day').fill('116/2/1');
  await field(page, 'Last day').fill('2028-02-02');
  await see(page, 'At most 366 days at a time');
  await field(page, 'Last day').fill('20270131');
  await see(page, 'Cannot be before the first day');
  expect(await accessibilityFaults(page)).toEqual([]);
  await button(page, /^Last day: choose/).click();
  await button(page, 'Yesterday').click();
  for (const [file, label] of Object.entries(files).slice(1)) {
    const { rawPayload } = await shop.call(
      'GET',
      `/v1/exports/${file}?from=2027-02-01&to=2027-03-02`,
    );
    expect((await download(page, label)).bytes).toEqual(rawPayload);
  }
});

test('a period is corrected until it is marked as filed, and a later change is acknowledged', async () => {
  const env = { VOID_UNTIL: 'filing' };
  const { page, shop } = await openApp({ env, now: '2027-02-28T10:00:00+08:00', path: null });
  const [wrong, kept, refunded] = [await shop.issue(), await shop.issue(), await shop.issue()];
  const refund = () =>
    shop.post(`/v1/invoices/${refunded.id}/allowances`, { items: [{ seq: 1, amount: 21 }] });
  const [first, second] = [await refund(), await refund()];
  await shop.transmit();
  shop.setTime('2027-03-01T10:00:00+08:00');
  async function pressAndConfirm(name: string) {
    await button(page, name).click();
    await confirm(page, name);
  }

  await page.goto(`/invoices/${wrong.id}`);
  await button(page, 'Void').click();
  await see(page, 'Sales of NT$105, including NT$5 of tax, leave the return.');
  await see(page, /^This changes the tax return for Jan–Feb 2027/);
  await field(page, 'Reason').fill('統編打錯');
  await confirm(page, 'Void');
  await seeValue(page, 'Void reason', '統編打錯');

  await page.goto('/periods/202702');
  await pressAndConfirm('Mark as filed');
  await pressAndConfirm('Take the mark back');
  await see(page, 'Not filed');
  await pressAndConfirm('Mark as filed');
  await seeValue(page, 'Marked as filed on', '2027-03-01');
  await Promise.all([page.waitForResponse(/v1\/periods/), page.goto(`/invoices/${kept.id}`)]);
  await button(page, 'Issue again').waitFor();
  await expect.poll(() => button(page, /^Void/).count()).toBe(0);

  await page.goto(`/allowances/${first.id}`);
  await button(page, 'Void').click();
  await see(page, /The return will need correcting/);
  await field(page, 'Reason').fill('退錯品項');
  await confirm(page, 'Void allowance');
  await goTo(page, 'Alerts');
  await seeValue(page, 'Change in sales, before tax', '+NT$20');
  await button(page, 'See what changed').click();
  await expectText(group(page, 'Box 17').first()).toContain('40 → 20');
  await expectText(group(page, 'Box 22').first()).toContain('8 → 9');
  expect(await accessibilityFaults(page)).toEqual([]);

  await button(page, 'Acknowledge').click();
  await shop.post(`/v1/allowances/${second.id}/void`, { reason: '退錯品項' });
  await confirm(page, 'Acknowledge');
  await see(page, /^It has changed again/);
  await see(page, '2 changes');
  await pressAndConfirm('Acknowledge');
  await expectText(group(page, 'Box 17').first()).toBe('17 Taxable, before tax 0');
  expect(await shop.get('/v1/periods/202702')).toMatchObject({ changedSinceFiling: null });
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
