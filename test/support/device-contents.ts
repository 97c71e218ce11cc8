import type { Page } from 'playwright-core';

/** The names of all that the app has stored in this browser. */
export async function storedNames(page: Page) {
  const { cookies, origins } = await page.context().storageState();
  const inDatabases = await page.evaluate(async () => {
    const result = <T>(request: IDBRequest<T>) =>
      new Promise<T>((resolve) => (request.onsuccess = () => resolve(request.result)));
    const names = [];
    for (const { name } of await indexedDB.databases()) {
      const database = await result(indexedDB.open(name as string));
      for (const table of database.objectStoreNames) {
        names.push(...(await result(database.transaction(table).objectStore(table).getAllKeys())));
      }
      database.close();
    }
    return [...names, ...Object.keys(sessionStorage)];
  });
  const others = [...cookies, ...origins.flatMap((origin) => origin.localStorage)];
  return [...inDatabases, ...others.map(({ name }) => name)];
}

/** Waits for the writes that the app has begun, which a reload at a test's speed would cut off. */
export const writesDone = (page: Page) =>
  page.evaluate(() => navigator.locks.request('einvoice-secrets', () => {}));

/** Runs in the page, and writes its databases as version 0.1.0 did. */
export async function plant(stores: Record<string, object>) {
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
    opening.result.close();
  }
}
