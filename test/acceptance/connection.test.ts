import type { Page } from 'playwright-core';
import { expect, test } from 'vitest';
import { connect, openApp, openSite } from '../support/browser';
import { button, field, goTo, see } from '../support/counter';
import { storedNames } from '../support/device-contents';
import { withoutPolls } from '../support/polls';

const heading = (page: Page, name: string) => page.getByRole('heading', { name, exact: true });

async function tryConnection(page: Page, url: string, key: string) {
  await page.getByLabel('Server URL').fill(url);
  await page.getByLabel('API key').fill(key);
  await button(page, 'Test').click();
}

test.for(['phone', 'desktop'] as const)(
  'check 1 on a %s: a fresh install connects',
  async (size) => {
    const { page, shop, url } = await openApp({ size, connected: false });
    const { sellerTaxId, version } = await shop.get('/v1/health');

    await button(page, 'Connect my server').click();
    await tryConnection(page, ` ${url}/ `, ` ${shop.key} `);

    await page.getByText(`Seller tax ID ${sellerTaxId} · Server ${version}`).waitFor();
    await page.getByText('No invoices this period').waitFor();
    expect(await button(page, 'Issue').first().isVisible()).toBe(true);

    await page.reload();
    await page.getByText('No invoices this period').waitFor();
  },
);

test('each way of failing to connect has its own words, and saves nothing', async () => {
  const { page, shop, door, url } = await openApp({ connected: false, path: '/connect' });
  const alert = (text: string) => page.getByRole('alert').filter({ hasText: text }).waitFor();

  await tryConnection(page, 'not a url', shop.key);
  await alert('Invalid URL');

  await tryConnection(page, url, '金鑰');
  await alert('Paste it again');

  // The door speaks plain HTTP, so a TLS handshake with it fails.
  await tryConnection(page, url.replace('http:', 'https:'), shop.key);
  await alert('TLS certificate');

  await tryConnection(page, `${url}/v1/`, shop.key);
  await alert(`Leave out /v1, which the app adds by itself: ${url}`);
  await page.getByText('TLS certificate').waitFor({ state: 'hidden' });

  await tryConnection(page, `${url}/settings`, shop.key);
  await alert(`nothing after the server’s name: ${url}`);

  // The same server, and well, but under a name that did not serve this page.
  const otherOrigin = url.replace('localhost', '127.0.0.1');
  await tryConnection(page, otherOrigin, shop.key);
  await alert(`Open ${otherOrigin} in the browser, and connect there`);

  await tryConnection(page, url, 'not-the-key');
  await alert('does not accept this API key');

  door.offline = true;
  await tryConnection(page, url, shop.key);
  await alert('Server unreachable');

  expect(await page.getByLabel('API key').inputValue()).toBe(shop.key);
  expect(await storedNames(page)).toEqual([]);
});

test('a page that is no invoice server is not taken for one', async () => {
  const { page, shop, door, url } = await openApp({ connected: false, path: '/connect' });
  door.mount(/^\/v1\//, (_request, reply) => reply.end('<h1>Sign in to the guest Wi-Fi</h1>'));

  await tryConnection(page, url, shop.key);

  await page.getByText('it is not an invoice server').waitFor();
  expect(await storedNames(page)).toEqual([]);
});

test('a revoked key opens Connection Setup, and a new key leads back', async () => {
  const { page, shop } = await openApp({ connected: false, size: 'desktop' });
  await connect(page, await shop.addKey('till', 'cashier'));
  const { items } = await shop.get('/v1/keys');
  let key = '';
  await withoutPolls(page, async () => {
    await see(page, 'No invoices this period');
    ({ key } = await shop.post(`/v1/keys/${items.find(({ name }) => name === 'till').id}/rotate`));
    await goTo(page, 'Tracks');
  });
  await heading(page, 'Connection Setup').waitFor();
  await page.getByText('no longer accepts this device’s key').waitFor();

  await page.getByLabel('API key').fill(key);
  await button(page, 'Test').click();
  await heading(page, 'Tracks').waitFor();
  await page.getByText('10000499').first().waitFor();
  expect(new URL(page.url()).pathname).toBe('/tracks');
});

test('a revoked device stops calling, and its open dialog waits behind Connection Setup', async () => {
  const { page, shop } = await openApp({ role: 'cashier', path: null });
  await page.clock.install();
  await page.goto(`/invoices/${(await shop.issue()).id}`);
  await button(page, 'Void').click();
  await field(page, 'Reason').fill('half typed');
  const { id } = (await shop.get('/v1/keys')).items.find(({ name }) => name === 'cashier');
  await shop.call('DELETE', `/v1/keys/${id}`);
  await heading(page, 'Connection Setup').waitFor();
  await page.getByRole('dialog').waitFor({ state: 'hidden' });

  const calls: string[] = [];
  page.on('request', (request) => request.url().includes('/v1/') && calls.push(request.url()));
  await page.clock.runFor(60_000);
  await button(page, 'Try the saved key again').click();
  await see(page, /does not accept this API key/);
  expect(calls).toEqual([expect.stringContaining('/v1/health')]);

  await page.getByLabel('API key').fill(shop.key);
  await button(page, 'Test').click();
  expect(await field(page, 'Reason').inputValue()).toBe('half typed');
});

test('a revoked key is known for one where wrong keys are being limited, and a banner leads back', async () => {
  const { page, shop, url } = await openApp({ role: 'cashier' });
  const guess = () => fetch(`${url}/v1/health`, { headers: { authorization: 'Bearer wrong' } });
  while ((await guess()).status !== 429);
  const { id } = (await shop.get('/v1/keys')).items.find(({ name }) => name === 'cashier');
  await shop.call('DELETE', `/v1/keys/${id}`);

  await heading(page, 'Connection Setup').waitFor();
  await button(page, 'Back').click();
  await see(page, 'This key no longer works');
  await button(page, 'Reconnect').click();
  await heading(page, 'Connection Setup').waitFor();
});

test('another shop at the same address starts on its own list, with nothing of the last', async () => {
  const { page, door } = await openApp({ path: '/issue', env: { EINVOICE_PLATFORM: 'test' } });
  const live = await openSite();
  await withoutPolls(page, async () => {
    await field(page, 'Unit price').fill('105');
    door.serverUrl = live.door.serverUrl;
    await goTo(page, 'Alerts');
  });

  await page.getByLabel('API key').fill(live.shop.key);
  await button(page, 'Test').click();
  await see(page, 'No invoices this period');
  await goTo(page, 'Issue');
  expect(await field(page, 'Unit price').inputValue()).toBe('');
});

test('a 5xx says so, and trying again recovers', async () => {
  const { page, door, shop } = await openApp({ path: null });
  const tracks = JSON.stringify(await shop.get('/v1/tracks'));
  let broken = true;
  door.mount(/^\/v1\/tracks(\?|$)/, (_request, reply) =>
    broken ? reply.writeHead(500).end() : reply.end(tracks),
  );

  await page.goto('/tracks');
  await withoutPolls(page, async () => {
    await page.getByText('Server error, try again').waitFor();
    broken = false;
    await button(page, 'Try again').click();
    await page.getByText('10000499').first().waitFor();
  });
});

test('without the camera, the key can still be typed', async () => {
  const args = ['--use-fake-device-for-media-stream'];
  const { page } = await openApp({ connected: false, path: '/connect', args });

  await page.getByRole('button', { name: 'Scan' }).click();
  await page.getByRole('dialog').getByText('Enable the camera in settings').waitFor();
  await page.keyboard.press('Escape');

  await page.getByRole('dialog').waitFor({ state: 'detached' });
  expect(await page.getByLabel('API key').isEditable()).toBe(true);
});

test('Disconnect erases all that the device holds', async () => {
  const { page } = await openApp({ path: '/settings', locale: 'zh-TW' });
  await page.getByRole('radio', { name: 'English' }).click();
  await expect
    .poll(() => storedNames(page))
    .toEqual(expect.arrayContaining(['connection', 'preferences']));

  await button(page, 'Disconnect').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Disconnect' }).click();

  await button(page, '連接我的伺服器').waitFor();
  expect(await storedNames(page)).toEqual([]);
});

test('the test platform has its banner', async () => {
  const { page } = await openApp({ env: { EINVOICE_PLATFORM: 'test' } });
  expect(await page.getByRole('banner').innerText()).toContain('These invoices are not real');
});
