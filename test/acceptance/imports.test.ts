import { encrypt } from 'officecrypto-tool';
import type { Page } from 'playwright-core';
import { expect, test } from 'vitest';
import { accessibilityFaults, connect, openApp, openPage } from '../support/browser';
import { button, choose, invoicesOf, see, seeValue } from '../support/counter';
import { bring, orderFile } from '../support/imports';
import { chooseFile, confirm, download } from '../support/office';
import { goOnline } from '../support/online';
import { workbook } from '../support/workbook';

const chooseOrders = (page: Page, name: string, content: string | Buffer) =>
  chooseFile(page, /^Choose an(other| order) file$/, name, content);

const reach = (page: Page, name: string) =>
  page.getByRole('heading', { level: 1, name, exact: true }).waitFor();

test('a file becomes invoices once, through lost replies, a reload and a track that runs out', async () => {
  const { page, shop, door } = await openApp({ path: '/imports', track: false });
  await shop.addTrack({ endNo: 10_000_002 });
  await shop.issue({ orderId: 'OLD' });
  const voided = await shop.issue({ orderId: 'AGAIN' });
  await shop.post(`/v1/invoices/${voided.id}/void`, { reason: '打錯' });
  const file = orderFile([
    'NEW,拿鐵,2,105',
    'BAD,拿鐵,0,105',
    'NEW,蛋糕,1,90',
    'OLD,拿鐵,1,105',
    'AGAIN,拿鐵,1,100',
  ]);

  const posts: string[] = [];
  page.on('request', (request) => request.method() === 'POST' && posts.push(request.url()));
  await chooseOrders(page, 'video.mov', Buffer.alloc(20 * 2 ** 20 + 1));
  await see(page, /^This file is larger than 20 MB/);
  expect(posts).toEqual([]);

  door.loseNextReply('cut');
  await chooseOrders(page, '一月訂單.csv', file);
  await see(page, 'The server did not answer');
  await button(page, /^一月訂單/).click();
  await seeValue(page, 'To invoice', 'NT$400');
  await see(page, '1 invoice number left for 2 orders');
  await see(page, '1 order with a voided invoice will get a new one');
  await choose(page, 'Faulty');
  await page.waitForURL(/orders=faulty/);
  await page.reload();
  await page.getByRole('radio', { name: 'Faulty', checked: true }).scrollIntoViewIfNeeded();
  await button(page, /^BAD.*Row 3 · 數量/).waitFor();
  expect(await button(page, /^NEW/).count()).toBe(0);
  expect(await invoicesOf(shop)).toHaveLength(2);

  await button(page, 'Issue 2 invoices').click();
  await see(page, 'Issue 2 invoices for NT$400?');
  door.loseNextReply('cut');
  await confirm(page, 'Issue');
  await reach(page, 'Held up');
  await see(page, '1 of 2 issued');
  expect(await accessibilityFaults(page)).toEqual([]);
  await button(page, 'Open Tracks').click();
  await reach(page, 'Tracks');

  await page.goto('/alerts');
  await button(page, 'Open Imports').click();
  await button(page, /^一月訂單.*Held up/).click();
  await shop.addTrack({ prefix: 'CD' });
  await reach(page, 'Done in part');
  const result = await download(page, 'Download the result');
  expect(result.name).toBe('一月訂單-result.csv');
  expect(String(result.bytes)).toMatch(/NEW,AB10000002.*AGAIN,CD10000000/s);
  await choose(page, 'Issued');
  await button(page, /^NEW.*AB10000002/).click();
  await seeValue(page, 'Order ID', 'NEW');
  await page.goBack();
  await button(page, /^Print those that need paper/).click();
  await button(page, 'Print all (3)').waitFor();

  await page.goto('/imports');
  await chooseOrders(page, 'again.csv', file);
  await see(page, 'Nothing to issue');
  expect(await button(page, /^Issue \d/).count()).toBe(0);
  await button(page, 'Discard').click();
  await confirm(page, 'Discard');
  await reach(page, 'Imports');
  expect((await shop.get('/v1/imports')).items).toHaveLength(1);
  expect(await invoicesOf(shop)).toHaveLength(4);
});

test('an unknown file is unlocked and matched, and its choices are changed from the preview', async () => {
  const { page } = await openApp({ size: 'desktop', path: '/imports' });
  const orders = [
    ['單號', '品名', '團購價', '運費', '好友價差'],
    ['G-1', '咖啡豆', 600, 60, 100],
  ];
  async function match(field: string, column: RegExp) {
    await button(page, `${field}: (none)`).click();
    await page.getByRole('radio', { name: column }).click();
    await button(page, 'Continue').click();
  }

  await chooseOrders(page, 'empty.csv', orderFile([]));
  await see(page, 'Has no order below its header.');
  await chooseOrders(page, 'group.xlsx', encrypt(workbook({ orders }), { password: '012345' }));
  const password = page.getByLabel('Password', { exact: true });
  await password.fill('12345');
  await password.press('Enter');
  await see(page, 'This password does not open the file.');
  await password.fill('012345');
  await password.press('Enter');
  await reach(page, 'Match the columns');
  await button(page, 'Continue').click();
  await see(page, /^Choose a column for the unit price/);
  await match('Unit price with tax', /^團購價 600/);
  await page.getByRole('switch', { name: /shipping.*NT\$60 in this file/ }).waitFor();
  await button(page, 'Continue').click();
  await seeValue(page, 'To invoice', 'NT$660');

  await button(page, /^Columns as you matched them/).click();
  await match('Discount', /^好友價差/);
  await reach(page, 'Amounts to invoice');
  await button(page, 'Continue').click();
  await button(page, /^On the invoice: goods, shipping, your discounts/).click();
  await page.getByRole('switch', { name: /shipping/ }).click();
  await page.goBack();
  await confirm(page, 'Keep editing');
  await button(page, 'Continue').click();
  await see(page, 'Left off: shipping');
  await button(page, /^G-1 NT\$500/).waitFor();
});

test('a preview follows a track that starts elsewhere, and mail takes the place of paper', async () => {
  const { env } = await goOnline();
  const { page, shop } = await openApp({ env, track: false, path: null });
  const file =
    '訂單編號,品名,數量,單價,買方統編,買方信箱\nB-1,拿鐵,1,105,04595257,firm@example.com';
  const { id } = await bring(shop, file);
  await page.goto(`/imports/${id}`);
  await button(page, /^B-1.*A4 by e-mail/).waitFor();
  const shortage = page.getByText('0 invoice numbers left for 1 order');
  await shortage.waitFor();
  await shop.addTrack();
  await shortage.waitFor({ state: 'detached' });

  // This one waits to be printed, but it is not the import's.
  await shop.issue();
  await shop.post(`/v1/imports/${id}/issue`);
  await expect
    .poll(() => shop.get(`/v1/imports/${id}`))
    .toMatchObject({ state: 'done', awaitsPrint: false });
  await page.reload();
  await see(page, '1 invoice issued');
  expect(await button(page, /^Print those that need paper/).count()).toBe(0);
});

test('a read-only key follows an import that another device confirms and stops', async () => {
  const { page, shop, url } = await openApp({ size: 'desktop', track: false, path: null });
  const { id } = await bring(shop, orderFile(['A-1,拿鐵,1,105']));
  const looker = await openPage(url);
  await connect(looker, await shop.addKey('books', 'readonly'));
  const actions = button(looker, /^(Issue|Discard|Stop)/);
  for (const device of [looker, page]) await device.goto(`/imports/${id}`);
  await reach(looker, 'Preview');
  expect(await actions.count()).toBe(0);

  await button(page, 'Issue 1 invoice').click();
  await confirm(page, 'Issue');
  await reach(looker, 'Held up');
  expect(await actions.count()).toBe(0);
  await button(page, 'Stop').click();
  await confirm(page, 'Stop');
  await button(page, /^A-1.*Skipped: the import was stopped/).waitFor();
  await reach(looker, 'Stopped');
});
