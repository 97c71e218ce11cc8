import { test } from 'vitest';
import { openPage, openSite } from '../support/browser';
import { button, see } from '../support/counter';
import { unlock } from '../support/lock';
import { sale } from '../support/shop';
import { secrets, storage } from './stored-by-0.1.0.json';

/** Runs in the page, and writes its databases as version 0.1.0 did. */
async function plant(stores: Record<string, object>) {
  for (const [store, entries] of Object.entries(stores)) {
    const opening = indexedDB.open(`einvoice-${store}`);
    opening.onupgradeneeded = () => opening.result.createObjectStore('entries');
    await new Promise((resolve) => (opening.onsuccess = resolve));
    for (const [name, value] of Object.entries(entries)) {
      const text = JSON.stringify(value);
      const cipher = {
        name: 'AES-GCM',
        length: 256,
        iv: crypto.getRandomValues(new Uint8Array(12)),
      };
      const key = await crypto.subtle.generateKey(cipher, false, ['encrypt', 'decrypt']);
      const data = await crypto.subtle.encrypt(cipher, key, new TextEncoder().encode(text));
      const writing = opening.result.transaction('entries', 'readwrite');
      writing
        .objectStore('entries')
        .put(store === 'secrets' ? { key, iv: cipher.iv, data } : text, name);
      await new Promise((resolve) => (writing.oncomplete = resolve));
    }
  }
}

test('all that version 0.1.0 left in a browser still opens', async () => {
  const { url, shop, door } = await openSite();
  await shop.issue();
  await shop.call('POST', '/v1/invoices', sale(), { 'idempotency-key': storage['sale-key-0'].key });
  const page = await openPage(url, { size: 'desktop', locale: 'zh-TW' });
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
  await page.getByRole('link', { name: 'Issue' }).click();
  await see(page, /^The last sale was issued: AB10000001/);
  await page.getByRole('link', { name: 'Settings' }).click();
  await button(page, 'Printer: counter').waitFor();
});
