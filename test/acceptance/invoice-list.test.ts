import { expect, test } from 'vitest';
import { accessibilityFaults, openApp } from '../support/browser';
import { button, choose, see, seeValue } from '../support/counter';
import { line, sale } from '../support/shop';

const numbers = async (page) =>
  (await button(page, /^[A-Z]{2}\d{8}/).allInnerTexts()).map((row) => row.slice(0, 10));

const expectRows = (page, expected: string[]) => expect.poll(() => numbers(page)).toEqual(expected);

test('filters and search narrow the list, and survive a reload', async () => {
  const { page, shop } = await openApp({ size: 'desktop', path: null });
  await shop.issue({ orderId: 'web-42' });
  await shop.transmit();
  shop.setTime('2027-03-01T10:00:00+08:00');
  await shop.addTrack({ prefix: 'CD' });
  await shop.issue({ type: 'B2B', buyerTaxId: '04595252' });
  const { id } = await shop.issue({ carrierCode: '/ABC+123' });
  await shop.post(`/v1/invoices/${id}/void`, { reason: '打錯' });

  for (const [filter, choice, expected] of [
    ['Period', 'Jan–Feb 2027', ['AB10000000']],
    ['Status', 'Voided', ['CD10000001']],
    ['Type', 'B2B', ['CD10000000']],
    ['Transmission', 'Uploaded', ['AB10000000']],
  ] as const) {
    await page.goto('/');
    await expectRows(page, ['CD10000001', 'CD10000000']);
    await button(page, new RegExp(`^${filter}:`)).click();
    await choose(page, choice);
    await expectRows(page, [...expected]);
  }
  await page.getByRole('searchbox').fill('5952');
  await button(page, 'Clear filters').click();
  await expectRows(page, ['CD10000001', 'CD10000000']);
  expect(await page.getByRole('searchbox').inputValue()).toBe('');

  await button(page, 'Waiting to print').click();
  await expectRows(page, ['CD10000000', 'AB10000000']);
  await page.getByRole('searchbox').fill('WEB');
  await expectRows(page, ['AB10000000']);
  await page.reload();
  await button(page, /^AB10000000/).click();
  await seeValue(page, 'Order ID', 'web-42');
  await expectRows(page, ['AB10000000']);
  expect(await accessibilityFaults(page)).toEqual([]);
});

test("another till's sales and verdicts appear by themselves, with today's total by till", async () => {
  const { page, shop } = await openApp();
  await see(page, 'No invoices this period');
  const till = { authorization: `Bearer ${await shop.addKey('kiosk', 'cashier')}` };
  await shop.call('POST', '/v1/invoices', sale({ items: [line(30)] }), till);
  await shop.issue();
  await button(page, /^AB10000000.*Pending/).waitFor();
  await shop.transmit();
  await button(page, /^AB10000000.*Uploaded/).waitFor();

  await button(page, /^Today.*2 invoices.*NT\$135/).click();
  await seeValue(page, 'kiosk', 'NT$30');
  await seeValue(page, 'owner', 'NT$105');
});

test('far down a long list, only the rows in view are read again', async () => {
  const { page, shop } = await openApp({ size: 'desktop' });
  await Promise.all(Array.from({ length: 160 }, () => shop.issue()));
  await button(page, /^AB10000159/).hover();
  const oldest = button(page, /^AB10000000/);
  while ((await oldest.count()) === 0) await page.mouse.wheel(0, 1500);
  await oldest.scrollIntoViewIfNeeded();
  await page.waitForRequest(/limit=100/);

  const read = new Set<string>();
  page.on(
    'request',
    (request) => request.url().includes('/v1/invoices') && read.add(request.url()),
  );
  await shop.transmit();
  await button(page, /^AB10000000.*Uploaded/).waitFor();
  expect(read.size).toBeLessThanOrEqual(1);

  await shop.issue();
  await page.mouse.wheel(0, -100_000);
  await button(page, /^AB10000160/).waitFor();
  await button(page, /^AB10000159.*Uploaded/).waitFor();
});

test('a scrolled list keeps its place and its order, and a page that failed can be tried again', async () => {
  const { page, shop } = await openApp();
  await Promise.all(Array.from({ length: 70 }, () => shop.issue()));
  await page.route(/cursor=/, (route) => route.fulfill({ status: 500 }));
  await button(page, /^AB10000069/).hover();
  await page.mouse.wheel(0, 10_000);
  await see(page, 'Server error, try again');
  await page.unrouteAll();
  await button(page, 'Load more').click();

  const row = button(page, /^AB10000018/);
  await row.click();
  await seeValue(page, 'Total', 'NT$105');
  await shop.transmit();
  await page.goBack();
  await button(page, /^AB10000018.*Uploaded/).waitFor();
  const shown = await numbers(page);
  expect(shown).not.toContain('AB10000069');
  expect(shown).toEqual(shown.toSorted().toReversed());

  await row.focus();
  for (let serial = 17; serial >= 0; serial -= 1) {
    await page.keyboard.press('Tab');
    await expect
      .poll(() => page.locator(':focus').innerText())
      .toContain(`AB${10_000_000 + serial}`);
  }
});
