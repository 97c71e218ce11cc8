import { expect, test } from 'vitest';
import { accessibilityFaults, openApp } from '../support/browser';
import { button, choose, field, goTo, scan, see, seeValue } from '../support/counter';
import { confirm } from '../support/office';
import { withoutPolls } from '../support/polls';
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

test('a sale is found by its day, amount and till, and the tab leads back to it', async () => {
  const { page, shop } = await openApp({ now: '2026-12-30T10:00:00+08:00', path: null });
  const kiosk = { authorization: `Bearer ${await shop.addKey('kiosk', 'cashier')}` };
  await shop.call('POST', '/v1/invoices', sale({ items: [line(1200)] }), kiosk);
  await shop.issue({ items: [line(1200)] });
  await shop.issue({ items: [line(300)] });
  await shop.issue();
  shop.setTime('2027-01-02T10:00:00+08:00');
  await shop.addTrack({ prefix: 'CD' });
  await shop.issue();
  await page.goto('/');

  await button(page, /^Amount:/).click();
  await field(page, 'Total with tax').fill('12.5');
  await page.keyboard.press('Enter');
  await see(page, 'Whole dollars, from 1');
  await field(page, 'Total with tax').fill('1,200');
  await page.keyboard.press('Enter');
  await button(page, 'Look in all periods').click();
  await expectRows(page, ['AB10000001', 'AB10000000']);

  await button(page, /^Amount:/).click();
  await choose(page, 'A range');
  await field(page, 'At most').fill('200');
  await confirm(page, 'Apply');
  await see(page, 'Less than the lower amount');
  await field(page, 'At least').fill('200');
  await field(page, 'At most').clear();
  await confirm(page, 'Apply');
  await button(page, /^Day:/).click();
  expect(await button(page, '3 January 2027').isDisabled()).toBe(true);
  expect(await accessibilityFaults(page)).toEqual([]);
  await button(page, 'Previous month').click();
  await button(page, '30 December 2026').click();
  await expectRows(page, ['AB10000002', 'AB10000001', 'AB10000000']);
  await button(page, /^Till:/).click();
  await choose(page, 'kiosk');
  await page.getByRole('searchbox').fill('AB');
  const summary = 'Only “AB” · 2026-12-30 · ≥ NT$200 · kiosk';
  await see(page, summary);

  await button(page, /^AB10000000/).click();
  await seeValue(page, 'Till', 'kiosk');
  await goTo(page, 'Invoices');
  await see(page, summary);
  await page.reload();
  await see(page, summary);
  await expectRows(page, ['AB10000000']);
  await button(page, 'Clear filters').click();
  await expectRows(page, ['CD10000000']);
  expect(await button(page, 'Clear filters').count()).toBe(0);
});

test('search finds a carrier, an e-mail address, and a name typed through an input method', async () => {
  const { page, shop } = await openApp({ size: 'desktop', path: null });
  await shop.issue({
    type: 'B2B',
    buyerTaxId: '04595252',
    buyerName: '大同設計有限公司',
    buyerEmail: 'ap@example.com, amy@example.com',
    buyerAddress: '台北市中山北路三段22號',
    items: [line(800, { quantity: 3, unit: '小時' })],
    payment: 'card',
    issuedAt: '2027-01-12',
  });
  await shop.issue({ carrierCode: '/ABC+123' });
  await page.goto('/');
  const search = page.getByRole('searchbox');
  const sought = () => new URL(page.url()).searchParams.get('q');

  await search.click();
  await scan(page, '/ABC+123');
  await expectRows(page, ['AB10000001']);
  await search.fill('amy@');
  await expectRows(page, ['AB10000000']);
  await search.fill('nobody');
  await see(page, /buyer’s name, e-mail address or carrier code/);
  await search.clear();
  await expect.poll(sought).toBeNull();

  const inputMethod = await page.context().newCDPSession(page);
  const compose = (text: string) =>
    inputMethod.send('Input.imeSetComposition', {
      text,
      selectionStart: text.length,
      selectionEnd: text.length,
    });
  await compose('ㄉㄚ');
  await compose('大');
  await expect.poll(sought).toBe('大');
  await compose('大ㄊㄨㄥ');
  // Longer than the pause after which typed text is looked for.
  await page.waitForTimeout(400);
  expect(sought()).toBe('大');
  await page.keyboard.insertText('大同');
  await expect.poll(sought).toBe('大同');
  await expectRows(page, ['AB10000000']);

  await button(page, /^AB10000000/).click();
  await seeValue(page, 'Buyer address', '台北市中山北路三段22號');
  await seeValue(page, 'Payment', 'Card');
  await see(page, '3 小時 × 800');
  await see(page, 'It bears an earlier date. It was issued on 2027-01-15 10:00.');
  await button(page, 'Issue again').click();
  await expect.poll(() => field(page, 'Buyer tax ID').inputValue()).toBe('04595252');
});

test("another till's sales and verdicts appear by themselves, and today's total leads to its close", async () => {
  const { page, shop } = await openApp();
  await see(page, 'No invoices this period');
  const till = { authorization: `Bearer ${await shop.addKey('kiosk', 'cashier')}` };
  await shop.call('POST', '/v1/invoices', sale({ items: [line(30)] }), till);
  await shop.issue();
  await button(page, /^AB10000000.*Pending/).waitFor();
  await shop.transmit();
  await button(page, /^AB10000000.*Uploaded/).waitFor();

  await button(page, /^Today.*2 invoices.*NT\$135/).click();
  await button(page, /^Day: 2027-01-15 \(Today\)/).waitFor();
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
  const { page, shop } = await openApp({ path: null });
  await Promise.all(Array.from({ length: 70 }, () => shop.issue()));
  // Any scroll makes the list ask again by itself, so the page fails until the very press.
  await page.route(/cursor=/, async (route) =>
    (await page.evaluate(() => 'pressed' in window))
      ? route.continue()
      : route.fulfill({ status: 500 }),
  );
  const pressIfIdle = () =>
    button(page, 'Load more').evaluate((loadMore: HTMLElement) => {
      if (loadMore.ariaBusy === 'true') return false;
      Object.assign(window, { pressed: true });
      loadMore.click();
      return true;
    });
  const row = button(page, /^AB10000018/);
  await page.goto('/');
  await withoutPolls(page, async () => {
    await button(page, /^AB10000069/).hover();
    await page.mouse.wheel(0, 10_000);
    await see(page, 'Server error, try again');
    await button(page, 'Load more').click({ trial: true });
    await expect.poll(pressIfIdle).toBe(true);
    await row.waitFor();
    await page.unrouteAll({ behavior: 'wait' });
  });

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
