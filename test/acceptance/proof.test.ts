import { readFile } from 'node:fs/promises';
import type { Page } from 'playwright-core';
import { expect, test } from 'vitest';
import { accessibilityFaults, connect, openApp, type AppOptions } from '../support/browser';
import { pngPicture, scan } from '../support/paper';

const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });
const drawn = (page: Page, name: string) => page.getByRole('img', { name }).locator('img').first();

async function openProof(options: AppOptions = {}, sale = {}) {
  const app = await openApp(options);
  const invoice = await app.shop.issue(sale);
  await app.page.goto(`/invoices/${invoice.id}/proof`);
  await drawn(app.page, 'Proof copy').waitFor();
  return { ...app, invoice, printed: async () => (await app.shop.invoice(invoice.id)).printed };
}

async function download(page: Page, label: string) {
  const [file] = await Promise.all([page.waitForEvent('download'), button(page, label).click()]);
  return { name: file.suggestedFilename(), bytes: await readFile(await file.path()) };
}

function widthInMillimetres(png: Buffer) {
  const pixelsPerMetre = png.readUInt32BE(png.indexOf('pHYs') + 4);
  return (png.readUInt32BE(16) / pixelsPerMetre) * 1000;
}

test.each(['phone', 'desktop'] as const)(
  'check 12, %s: Save PNG gives a 57 mm image with one barcode and two QR codes',
  async (size) => {
    const { page, invoice, printed } = await openProof({ size });
    expect(await accessibilityFaults(page)).toEqual([]);
    expect(await printed()).toBe(false);

    const { name, bytes } = await download(page, 'Save PNG');

    expect(name).toBe('AB10000000-proof.png');
    expect(widthInMillimetres(bytes)).toBeCloseTo(57, 1);
    const { barcodes, qrCodes } = await scan(pngPicture(bytes));
    expect(barcodes).toEqual([`11602AB10000000${invoice.randomCode}`]);
    expect(qrCodes).toEqual([
      expect.stringMatching(`^AB100000001160115${invoice.randomCode}`),
      expect.stringMatching(/^[*]{2}/),
    ]);
    expect(await printed()).toBe(true);
  },
);

test('the second copy is a reprint, unless nothing came of the first', async () => {
  const { page, shop, invoice } = await openProof();
  const original = (await shop.call('GET', `/v1/invoices/${invoice.id}/proof.png`)).rawPayload;
  const savesOriginal = async () => (await download(page, 'Save PNG')).bytes.equals(original);

  expect(await savesOriginal()).toBe(true);
  await button(page, 'Nothing came out').click();
  await page.getByText('Not counted as printed').waitFor();
  expect(await savesOriginal()).toBe(true);
  await page.getByText('The original has been printed').waitFor();
  expect(await savesOriginal()).toBe(false);
});

test('Print hands the browser’s dialog one page of 57 by 90 mm', async () => {
  const { page, printed } = await openProof({ size: 'desktop' });
  await button(page, 'Print').click();
  await page.getByText('Recorded as printed').waitFor();

  const sheets = page.frameLocator('#print-frame').locator('img');
  const millimetres = await sheets.evaluateAll((images: HTMLImageElement[]) =>
    images.map(({ width, height }) =>
      [width, height].map((side) => Math.round((side / 96) * 25.4)),
    ),
  );
  expect(millimetres).toEqual([[57, 90]]);
  expect(await printed()).toBe(true);
});

test('a cancelled share sheet gives the original back', async () => {
  const { page, shop, invoice, printed } = await openProof();
  await page.addInitScript(
    `navigator.share = () => Promise.reject(new DOMException('Cancelled', 'AbortError'))`,
  );
  await page.reload();
  await button(page, 'Share').click();

  await page.getByText('Not counted as printed').waitFor();
  const { events } = await shop.invoice(invoice.id);
  const prints = events.filter(({ subject }) => subject === 'print');
  expect(prints.map(({ to }) => to)).toEqual(['original', 'cancelled']);
  expect(await printed()).toBe(false);
});

test('a consumer’s transaction detail does not use up the original', async () => {
  const { page, printed } = await openProof();
  await page.getByRole('radio', { name: 'Transaction detail' }).click();
  await drawn(page, 'Transaction detail').waitFor();

  expect((await download(page, 'Save PDF')).name).toBe('AB10000000-detail.pdf');
  expect(await printed()).toBe(false);
});

test('a business buyer can have the A4 form', async () => {
  const { page } = await openProof({}, { type: 'B2B', buyerTaxId: '04595252' });
  await page.getByRole('radio', { name: 'A4 form' }).click();

  const { name, bytes } = await download(page, 'Save PDF');
  expect(name).toBe('AB10000000-a4.pdf');
  expect(bytes.toString('latin1')).toMatch(/MediaBox \[0 0 595/);
});

test('a read-only key can look but not print', async () => {
  const { page, shop } = await openApp({ connected: false });
  await connect(page, await shop.addKey('books', 'readonly'));
  await page.goto(`/invoices/${(await shop.issue()).id}/proof`);

  await drawn(page, 'Proof copy').waitFor();
  expect(await page.getByRole('button', { name: /Print|Save/ }).count()).toBe(0);
});
