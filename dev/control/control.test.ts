import { addPeriods, periodOf } from '@einvoice/core/period';
import { expect, onTestFinished, test } from 'vitest';
import { accessibilityFaults, openPage } from '../../test/support/browser';
import { line, sale } from '../../test/support/shop';
import { openPlayground } from '../playground';
import { mountControlPage } from './routes';

const MARKUP = '<img src=x onerror=alert(1)>';

async function setUp() {
  const playground = await openPlayground(0);
  onTestFinished(() => playground.close());
  await mountControlPage(playground);
  return playground;
}

async function openControls(url: string) {
  const page = await openPage(url, { size: 'desktop' });
  // Reset answers only when a whole new sample shop has traded.
  page.setDefaultTimeout(90_000);
  await page.goto('/dev');
  const press = (name: string) =>
    Promise.all([page.waitForEvent('load'), page.getByRole('button', { name }).click()]);
  return { page, press };
}

test('the sample shop has uploaded invoices, in the previous period only', async () => {
  const { shop } = await setUp();
  const { items } = await shop.ask('GET', '/v1/invoices?limit=200');

  expect(new Set(items.map(({ period, transmission }) => `${period} ${transmission}`))).toEqual(
    new Set([`${addPeriods(periodOf(new Date()), -1)} uploaded`]),
  );
});

test('pauses Turnkey and rejects an invoice, and typed text stays text', async () => {
  const { shop, url } = await setUp();
  const { page, press } = await openControls(url);
  const newest = page.locator('#outbox .row').first();
  await shop.transmit();

  await press('Pause Turnkey');
  await shop.ask('POST', '/v1/invoices', sale({ items: [line(105, { description: MARKUP })] }));
  await newest.getByText('pending').waitFor();
  await page.getByLabel("The platform's reason").fill(MARKUP);
  await press('Reject next');
  await press('Resume Turnkey');

  await newest.getByText(MARKUP).waitFor();
  expect(await page.locator('img').count()).toBe(0);
  expect(await accessibilityFaults(page)).toEqual([]);
  await newest.getByRole('link', { name: 'XML' }).click();
  await page.getByText('<TotalAmount>105</TotalAmount>').waitFor();
});

test(
  'leaves two numbers, and a reset undoes it but keeps the key',
  { timeout: 180_000 },
  async () => {
    const playground = await setUp();
    const { press } = await openControls(playground.url);
    const headers = { authorization: `Bearer ${playground.shop.key}` };
    const sell = async () =>
      (await playground.shop.call('POST', '/v1/invoices', sale())).statusCode;

    await press('Leave two');
    expect([await sell(), await sell(), await sell()]).toEqual([201, 201, 409]);

    await press('Reset');
    const list = `${playground.url}/v1/invoices?period=${periodOf(new Date())}`;
    expect(await (await fetch(list, { headers })).json()).toMatchObject({ items: [] });
    expect(await sell()).toBe(201);
  },
);

test('shows the mail that was sent, and checks codes', async () => {
  const { shop, url } = await setUp();
  const { page } = await openControls(url);
  const sell = (carrierCode: string) =>
    shop.call(
      'POST',
      '/v1/invoices',
      sale({ carrierType: 'mobile', carrierCode, buyerEmail: 'buyer@example.com' }),
    );

  expect((await sell('/NOTREAL')).json().errors).toMatchObject([{ code: 'code_not_found' }]);
  await sell('/ABC+123');
  await page.locator('#mail .row', { hasText: 'buyer@example.com' }).getByText('Read').click();
  await page.getByText('已存入您的手機條碼').waitFor();
});

test("an online order's buyer agrees to a refund, wins, and is printed one original", async () => {
  const { shop, url, printer } = await setUp();
  const { page } = await openControls(url);
  const order = sale({ carrierType: 'member', buyerEmail: 'buyer@example.com' });
  const { id, number } = await shop.ask('POST', '/v1/invoices', order);
  await shop.ask('POST', `/v1/invoices/${id}/offers`, { items: [{ seq: 1, amount: 21 }] });
  await shop.transmit();

  async function followMail(subject: RegExp) {
    await page.goto('/dev');
    await page.locator('#mail .row', { hasText: subject }).first().getByText('Read').click();
    await page.locator('a[href*="/buyer/"]').first().click();
    await page.getByRole('heading', { name: '交易明細' }).waitFor();
    expect(await accessibilityFaults(page)).toEqual([]);
  }

  await followMail(/折讓/);
  await page.getByRole('button', { name: '同意折讓' }).click();
  await page.getByText('折讓已完成').waitFor();

  await page.goto('/dev');
  await page
    .locator('#lottery .row', { hasText: number })
    .getByText('Win', { exact: true })
    .click();
  await page.getByText('Won', { exact: true }).waitFor();
  await followMail(/中獎.*buyer@/);
  await page.getByLabel('收件人').fill(' ');
  await page.getByLabel('郵寄地址').fill('100 臺北市範例路9號');
  await page.keyboard.press('Enter');
  await page.getByText('請填寫這個欄位').waitFor();
  await page.getByLabel('收件人').fill(MARKUP);
  await page.keyboard.press('Enter');
  await page.getByText(MARKUP).waitFor();

  const printAll = () =>
    shop.call('POST', '/v1/print-batches', { of: 'winners', printer: 'counter' });
  expect((await printAll()).json()).toMatchObject({ numbers: [number], state: 'sent' });
  expect((await printAll()).json().code).toBe('nothing_to_print');
  // The proof, and its detail with the address.
  await expect.poll(() => printer.slips).toHaveLength(2);
});

test("does not answer another site's page", async () => {
  const { shop, url } = await setUp();
  const pause = async (headers: Record<string, string>) =>
    (await fetch(`${url}/dev/pause`, { method: 'POST', headers })).status;

  expect(await pause({ origin: 'https://shop.example' })).toBe(403);
  expect(await pause({ 'sec-fetch-site': 'same-site' })).toBe(403);
  expect(shop.turnkey.paused).toBe(false);
});
