import { MAX_PAGE_SIZE } from '@einvoice/core/api/page';
import { readKeyLink } from '@einvoice/core/connection';
import { expect, test } from 'vitest';
import { envelopeOf } from '../../dev/ecpay-client';
import { accessibilityFaults, openApp } from '../support/browser';
import { button, choose, field, see } from '../support/counter';
import { confirm, expectText, group, press } from '../support/office';
import { pngPicture, scan } from '../support/paper';

async function scanKey(page) {
  const picture = await page.getByRole('img', { name: 'QR code' }).screenshot();
  return readKeyLink((await scan(pngPicture(picture))).qrCodes[0]);
}

const health = (shop, key: string) =>
  shop.call('GET', '/v1/health', undefined, { authorization: `Bearer ${key}` });

const expectRefused = (shop, key: string) =>
  expect.poll(async () => (await health(shop, key)).statusCode).toBe(401);

test('a key is created, shown once as a QR code, copied, used and revoked', async () => {
  const { page, shop, url } = await openApp({
    path: '/settings/keys',
    colorScheme: 'dark',
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await button(page, 'Create a key').click();
  await confirm(page, 'Create');
  await see(page, 'Required');
  await field(page, 'Name').fill('owner');
  await confirm(page, 'Create');
  await see(page, 'A key with this name already exists.');
  await field(page, 'Name').fill('記帳士');
  await choose(page, 'Read only');
  await confirm(page, 'Create');

  const { serverUrl, apiKey } = await scanKey(page);
  await see(page, apiKey);
  expect(serverUrl).toBe(url);
  for (const [name, value] of [
    ['Server URL', url],
    ['API key', apiKey],
  ]) {
    await press(group(page, name), 'Copy');
    await expectText(group(page, name)).toContain('Copied');
    expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(value);
  }
  expect(await accessibilityFaults(page)).toEqual([]);
  await confirm(page, 'Done');
  await expectText(group(page, '記帳士')).toContain('Read only Never used');
  expect(await page.content()).not.toContain(apiKey);

  expect((await health(shop, apiKey)).json()).toMatchObject({ role: 'readonly' });
  await button(page, 'Refresh').click();
  await expectText(group(page, '記帳士')).toContain('Last used 2027-01-15 10:00');

  await press(group(page, '記帳士'), 'Revoke');
  await confirm(page, 'Revoke');
  await see(page, 'Revoked 2027-01-15');
  await expectRefused(shop, apiKey);
  expect(await accessibilityFaults(page)).toEqual([]);
});

test('credentials for ECPay’s interface need SECRET_KEY, are shown once, and work', async () => {
  const { page, shop, door } = await openApp({ path: '/settings/keys' });
  await button(page, 'Create a key').click();
  await field(page, 'Name').fill('web shop');
  await page.getByRole('switch', { name: /ECPay/ }).click();
  await confirm(page, 'Create');
  await see(page, /SECRET_KEY/);
  await shop.restart({ SECRET_KEY: '5e'.repeat(32) });
  door.serverUrl = await shop.listen();
  await confirm(page, 'Create');

  const shown = async (label: string) => (await group(page, label).innerText()).split(/\s+/)[1];
  const [merchantId, hashKey, hashIV] = await Promise.all(
    ['MerchantID', 'HashKey', 'HashIV'].map(shown),
  );
  const envelope = envelopeOf({ merchantId, hashKey, hashIV }, {}, shop.context.clock());
  expect(await shop.post('/B2CInvoice/GetIssue', envelope)).toMatchObject({ TransCode: 1 });
  await confirm(page, 'Done');
  await expectText(group(page, 'web shop')).toContain(`MerchantID ${merchantId}`);
  expect(await page.content()).not.toContain(hashKey);
});

test('the oldest of more keys than a page holds can be revoked', async () => {
  const { page, shop } = await openApp({ path: null });
  const oldest = await shop.addKey('old till', 'cashier');
  for (let count = 0; count < MAX_PAGE_SIZE; count++) await shop.addKey(`till ${count}`, 'cashier');

  await page.goto('/settings/keys');
  await press(group(page, 'old till'), 'Revoke');
  await confirm(page, 'Revoke');
  await expectRefused(shop, oldest);
});

test('rotating this device’s own key does not lock it out, even if a reply is lost', async () => {
  const { page, shop, door } = await openApp({ path: '/settings/keys', size: 'desktop' });
  await press(group(page, 'owner'), 'Rotate');
  door.loseNextReply('cut');
  await confirm(page, 'Rotate');
  await see(page, /may or may not have gone through/);
  // A new server, so that the second try cannot pass on trust in the first.
  await shop.restart();
  door.serverUrl = await shop.listen();

  await confirm(page, 'Rotate');
  expect((await scanKey(page)).apiKey).not.toBe(shop.key);
  await confirm(page, 'Done');
  await expectRefused(shop, shop.key);

  await shop.addKey('till', 'cashier');
  await button(page, 'Refresh').click();
  await group(page, 'till').waitFor();
  await page.reload();
  await expectText(group(page, 'owner')).toContain('This device');
  expect(await group(page, 'owner').getByRole('button').allInnerTexts()).toEqual(['Rotate']);
});

test('a cashier who follows a link to the keys is turned away', async () => {
  const { page } = await openApp({ role: 'cashier', path: null });
  await page.goto('/settings/keys');
  await see(page, 'This key does not have permission. Ask an administrator.');
  expect(await button(page, 'Create a key').count()).toBe(0);
});
