import { expect, test } from 'vitest';
import { openApp } from '../support/browser';
import { button, field, see, sell, text } from '../support/counter';
import { DEMO_SCREENS, startDemo, visit } from '../support/demo';
import { storedNames } from '../support/device-contents';

// The app's own code and icons, and data that it made in memory.
const OWN_FILE = /^(\/assets\/|\/icon|\/manifest|blob:)/;

test.for(['phone', 'desktop'] as const)(
  'check 11 on a %s: the demo leaves nothing behind',
  async (size) => {
    const { page, url } = await openApp({ size, connected: false });
    const requested: string[] = [];
    page.on('request', (request) => requested.push(request.url().replace(url, '')));
    await startDemo(page);

    const titles = new Set();
    for (const path of DEMO_SCREENS) {
      await visit(page, path);
      titles.add(await page.getByRole('heading', { level: 1 }).innerText());
      expect(await page.getByRole('banner').innerText(), path).toContain('Demo');
      expect(await button(page, 'Try again').count(), path).toBe(0);
    }
    expect(titles.size).toBe(DEMO_SCREENS.length);

    await visit(page, '/products/new');
    await field(page, 'Name').fill('Scone');
    await field(page, 'Price with tax').fill('70');
    await button(page, 'Save and add next').click();
    await see(page, 'Added Scone');

    await visit(page, '/issue');
    await sell(page, '4321');
    await see(page, /DM-?41200012/);
    await visit(page, '/settings');
    await page.getByRole('radio', { name: '繁體中文' }).click();
    await page.getByRole('banner').getByRole('button', { name: '結束示範' }).click();

    await button(page, 'Connect my server').waitFor();
    expect(await storedNames(page)).toEqual([]);
    expect(requested.filter((address) => !OWN_FILE.test(address))).toEqual([]);

    await startDemo(page);
    await see(page, /DM-?41200011/);
    expect(await text(page, /DM-?41200012/).count()).toBe(0);
  },
);
