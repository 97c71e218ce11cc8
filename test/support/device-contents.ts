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
