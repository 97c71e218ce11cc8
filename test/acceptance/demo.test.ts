import { readFile } from 'node:fs/promises';
import { expect, test } from 'vitest';
import { button, choose, field, see, sell, text } from '../support/counter';
import { DEMO_SCREENS, openWelcome, startDemo, visit } from '../support/demo';
import { storedNames } from '../support/device-contents';

// The app's own code and icons, and data that it made in memory.
const OWN_FILE = /^(\/assets\/|\/icon|\/manifest|blob:)/;

test.for(['phone', 'desktop'] as const)(
  'check 11 on a %s: the demo leaves nothing behind',
  async (size) => {
    const { page, url } = await openWelcome({ size });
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

test("the demo's actions work without a server", async () => {
  const { page, url } = await openWelcome({ size: 'desktop' });
  const requested: string[] = [];
  page.on('request', (request) => requested.push(request.url().replace(url, '')));
  await startDemo(page);

  const dialog = page.getByRole('dialog');
  const press = (name: string | RegExp) => button(page, name).first().click();
  const confirm = (name: string | RegExp) => dialog.getByRole('button', { name }).last().click();
  async function saved(pressing: () => Promise<void>) {
    const [download] = await Promise.all([page.waitForEvent('download'), pressing()]);
    return readFile(await download.path(), 'utf8');
  }

  await visit(page, '/transmission');
  await press('Resend');
  await button(page, 'Resend').waitFor({ state: 'hidden' });

  await visit(page, '/tracks');
  await press('Try a sample file');
  await dialog.getByText(/52300000/).waitFor();
  await choose(page, 'No, only this server');
  await confirm(/^(Continue|Done)$/);
  await press('Stop');
  await confirm('Stop track');
  await see(page, 'Track stopped');

  await visit(page, '/settings/keys');
  await press('Create a key');
  await field(page, 'Name').fill('Kiosk');
  await confirm(/^Create$/);
  await dialog.getByText(/^einv_sample/).waitFor();
  await confirm('Done');

  await visit(page, '/products/import');
  await press('Try a sample file');
  await press(/^Import 3/);
  await see(page, '18 products');

  await visit(page, '/invoices/sample-4/proof');
  expect(await saved(() => press('Save PDF'))).toMatch(/^%PDF/);
  await visit(page, '/imports/sample-done');
  expect(await saved(() => press(/result/i))).toContain('已開立');

  await visit(page, '/periods');
  await press('Export for the bookkeeper');
  expect(await saved(() => confirm(/^Filing file/))).toMatch(/^([ -~]{81}\r\n)+$/);
  expect(await saved(() => confirm(/^Invoices/))).toMatch(/^\uFEFF發票號碼[^]*DM41200011/);

  expect(requested.filter((address) => !OWN_FILE.test(address))).toEqual([]);
});
