// Makes the manual's pictures: npm run build && npx tsx dev/screenshots.ts
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Invoice } from '@einvoice/core/api/invoice';
import type { Print } from '@einvoice/core/api/print';
import { DAY, later, MINUTE } from '@einvoice/core/time';
import type { BrowserContextOptions, Page } from 'playwright-core';
import demo from '../app/src/demo/dataset.json' with { type: 'json' };
import { launchChromium } from '../test/support/chromium';
import { startMailSink } from './mail-sink';
import { SALES } from './sample-shop';
import { createShop } from './shop';

const DESKTOP = { viewport: { width: 1280, height: 800 } };
const TABLET = { viewport: { width: 1080, height: 720 } };
const PHONE = { viewport: { width: 390, height: 800 }, deviceScaleFactor: 2 };
const OPENING = '2027-01-01T08:00:00+08:00';
const DAYS = 21;
const SETTLING_MS = 1500;
const TRACK_FILE = `12345675,07,一般稅額計算,116/01 ~ 116/02,AB,10000000,10000499
12345675,07,一般稅額計算,116/03 ~ 116/04,CD,20000000,20000499`;

const image = (name: string): string => join(import.meta.dirname, `../docs/images/${name}.png`);

let now = new Date(OPENING);
const shop = await createShop({
  clock: () => now,
  env: { SELLER_TAX_REGISTRATION: '123456789' },
  webDir: join(import.meta.dirname, '../app/dist'),
  turnkeyDatabase: true,
});
const mailSink = await startMailSink();
const browser = await launchChromium();

/** Three weeks of sales, with one rejection on the last day. */
async function trade(): Promise<Invoice[]> {
  await shop.call('PUT', '/v1/setup', { dismissed: true });
  const invoices: Invoice[] = [];
  for (let day = 0; day < DAYS; day += 1) {
    now = later(OPENING, day * DAY);
    for (const sale of [...SALES, ...SALES, ...SALES].slice((day * 5) % 7)) {
      now = later(now, 37 * MINUTE);
      invoices.unshift(await shop.ask('POST', '/v1/invoices', sale));
    }
    if (day === DAYS - 1) {
      shop.turnkey.rejectNext({
        code: 'E0001',
        reason: '系統錯誤',
        reference: invoices[2]?.number,
      });
    }
    await shop.transmit();
  }
  return invoices;
}

/** Three members win in the draw of March. One gave no e-mail address, and one has said where to post. */
async function drawWinners(): Promise<void> {
  await shop.restart({
    ...mailSink.env,
    PUBLIC_URL: 'https://invoice.example.com',
    MEMBER_CARRIER_TYPE: 'EG0999',
  });
  const invoices: Invoice[] = [];
  for (const [index, buyerEmail] of ['a@example.com', null, 'b@example.com'].entries()) {
    const buyer = {
      carrierType: 'member',
      buyerEmail,
      memberId: `100${index}`,
      orderId: `WEB-20${index}`,
    };
    invoices.push(
      await shop.ask('POST', '/v1/invoices', { type: 'B2C', items: SALES[0]?.items, ...buyer }),
    );
  }
  await shop.ask('POST', '/v1/transmission/resend');
  await shop.transmit();
  now = new Date('2027-03-29T10:00:00+08:00');
  await shop.context.store.installation.trustTime(now);
  shop.turnkey.draw(invoices.map(({ number }) => ({ number })));
  await shop.transmit();
  const postTo = { recipient: '範例收件人', address: '100 臺北市中正區範例路9號' };
  await shop.ask('PUT', `/v1/invoices/${invoices.at(-1)?.id}/winner/address`, postTo);
}

async function connect(baseURL: string, options: BrowserContextOptions): Promise<Page> {
  const page = await browser.newPage({ baseURL, locale: 'zh-TW', ...options });
  await page.goto('/connect');
  await page.getByLabel(/^API (key|金鑰)$/).fill(shop.key);
  await page.keyboard.press('Enter');
  await page.waitForURL('/');
  return page;
}

async function shoot(
  page: Page,
  name: string,
  path: string,
  act?: () => Promise<void>,
): Promise<void> {
  await page.goto(path, { waitUntil: 'networkidle' });
  await act?.();
  await page.waitForTimeout(SETTLING_MS);
  await page.screenshot({ path: image(name), animations: 'disabled' });
}

async function ringUp(page: Page): Promise<void> {
  await page.getByRole('button', { name: /手沖咖啡/ }).click();
  await page.getByRole('button', { name: /肉桂捲/ }).click();
  // All at once, as a scanner sends them.
  await Promise.all([...'/ABC+123', 'Enter'].map((key) => page.keyboard.press(key)));
}

try {
  await shop.ask('POST', '/v1/tracks/import', TRACK_FILE, { 'content-type': 'text/csv' });
  const firstDay = await connect(await shop.listen(), DESKTOP);
  await shoot(firstDay, 'setup', '/settings/setup');
  await firstDay.close();
  await shop.call('PUT', '/v1/setup', { dismissed: true });
  // A server that listens runs its own polls, which would race with the weeks that follow.
  await shop.restart();

  const [, business, , carried, printed] = await trade();
  const url = await shop.listen();
  const desktop = await connect(url, DESKTOP);
  for (const [name, path] of Object.entries({
    invoice: `/?selected=${business?.id}`,
    tracks: '/tracks',
    'add-track': '/tracks/new',
    alerts: '/alerts',
    transmission: '/transmission',
    reconciliation: '/transmission/days',
    period: '/periods',
  })) {
    await shoot(desktop, name, path);
  }
  await shoot(desktop, 'issue', '/issue', () => ringUp(desktop));
  await shoot(
    await connect(url, { ...DESKTOP, locale: 'en' }),
    'invoice-en',
    `/?selected=${carried?.id}`,
  );

  const phone = await connect(url, PHONE);
  await shoot(phone, 'phone-issue', '/issue', () => ringUp(phone));
  await phone.emulateMedia({ colorScheme: 'dark' });
  await shoot(phone, 'phone-list', '/');

  for (const product of demo.menu) await shop.ask('POST', '/v1/products', product);
  const tablet = await connect(url, TABLET);
  await shoot(tablet, 'menu', '/issue', () => ringUp(tablet));

  const path = `/v1/invoices/${printed?.id}`;
  const original = (await shop.ask<{ items: Print[] }>('GET', `${path}/prints`)).items.at(-1);
  if (original) await shop.ask('POST', `${path}/prints/${original.id}/cancel`, { confirm: true });
  const print = await shop.ask<Print>('POST', `${path}/prints`, {});
  const proof = await shop.call('GET', `${path}/proof.png?print=${print.id}`);
  await writeFile(image('proof'), proof.rawPayload);

  await drawWinners();
  await shoot(await connect(await shop.listen(), DESKTOP), 'winners', '/winners');
} finally {
  await browser.close();
  await shop.close();
  await mailSink.close();
}
