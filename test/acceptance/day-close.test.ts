import { expect, test } from 'vitest';
import { accessibilityFaults, openApp } from '../support/browser';
import { button, choose, goTo, see, seeValue, text } from '../support/counter';
import { expectText, group } from '../support/office';
import { line, sale } from '../support/shop';

test('a day is closed for all tills or one, and printed through the device or the server', async () => {
  const { page, shop, printer } = await openApp({ size: 'desktop', path: null });
  const yesterdays = await shop.issue({ payment: 'cash', items: [line(50)] });
  shop.setTime('2027-01-16T10:00:00+08:00');
  const { id } = await shop.issue({ payment: 'cash', items: [line(420)] });
  await shop.post(`/v1/invoices/${id}/allowances`, { items: [{ seq: 1, amount: 105 }] });
  await shop.issue({ payment: 'card', items: [line(1000)] });
  for (const wrong of [yesterdays, await shop.issue({ payment: 'cash', items: [line(77)] })]) {
    await shop.post(`/v1/invoices/${wrong.id}/void`, { reason: '打錯' });
  }
  const authorization = `Bearer ${await shop.addKey('kiosk', 'cashier')}`;
  await shop.ask('POST', '/v1/invoices', sale({ items: [line(200)] }), { authorization });

  await page.goto('/day-close');
  await seeValue(page, 'Invoices × 3', 'NT$1,620');
  await seeValue(page, 'Allowances × 1', '-NT$105');
  await seeValue(page, 'Net', 'NT$1,515');
  await seeValue(page, 'Voided × 1', 'NT$77');
  await seeValue(page, 'First number', 'AB10000001');
  await seeValue(page, 'Last number', 'AB10000004');
  await expectText(group(page, 'Cash')).toMatch(
    /^Cash NT\$315 .* voids × 1 -NT\$50 Net if they were refunded NT\$265$/,
  );
  expect(await accessibilityFaults(page)).toEqual([]);

  await button(page, 'kiosk NT$200').click();
  await page.waitForURL('/day-close?till=kiosk');
  await seeValue(page, 'Net', 'NT$200');
  expect(await text(page, 'By method of payment').count()).toBe(0);
  const pdf = page.waitForResponse('**/takings/slip.pdf?date=2027-01-16&issuedBy=kiosk');
  await button(page, 'Print the slip').click();
  expect((await pdf).status()).toBe(200);
  await page.locator('#print-sheets img').waitFor({ state: 'attached' });

  await button(page, 'Previous day').click();
  await seeValue(page, 'Voided × 0', 'NT$0');
  await button(page, 'Till: kiosk').click();
  await choose(page, 'All tills');
  await seeValue(page, 'Voided × 1', 'NT$50');

  await goTo(page, 'Settings');
  await button(page, /^Printer/).click();
  await choose(page, 'counter');
  await page.goBack();
  const job = page.waitForRequest('**/takings/prints');
  await button(page, 'Print the slip on counter').click();
  expect((await job).postDataJSON()).toEqual({ date: '2027-01-15', printer: 'counter' });
  await see(page, 'Sent to the printer');
  await expect.poll(() => printer.slips).toHaveLength(1);

  await button(page, 'See these invoices').click();
  await see(page, yesterdays.number);
  await expect.poll(() => text(page, 'AB10000001').count()).toBe(0);
});
