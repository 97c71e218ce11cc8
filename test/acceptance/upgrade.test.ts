import { test } from 'vitest';
import { openPage, openSite } from '../support/browser';
import { button, goTo, see } from '../support/counter';
import { plant } from '../support/device-contents';
import { unlock } from '../support/lock';
import { sale } from '../support/shop';
import { secrets, storage } from './stored-by-0.1.0.json';

test('all that version 0.1.0 left in a browser still opens', async () => {
  const { url, shop, door } = await openSite();
  await shop.issue();
  await shop.call('POST', '/v1/invoices', sale(), { 'idempotency-key': storage['sale-key-0'].key });
  const page = await openPage(url, { size: 'desktop', locale: 'zh-TW', serviceWorkers: 'allow' });
  await page.goto('/');
  await page.evaluate(() => navigator.serviceWorker.ready);
  const connection = { ...secrets.connection, serverUrl: url, apiKey: shop.key };
  await page.evaluate(plant, { secrets: { ...secrets, connection }, storage });

  door.offline = true;
  await page.goto('/');
  await unlock(page);
  await see(page, 'Offline, as of 10:00');
  await button(page, /^AB10000000.*Pending/).waitFor();

  door.offline = false;
  await goTo(page, 'Issue');
  await see(page, /^The last sale was issued: AB10000001/);
  await goTo(page, 'Settings');
  await button(page, 'Printer: counter').waitFor();
});
