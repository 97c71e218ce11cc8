import type { Page } from 'playwright-core';
import { expect, test } from 'vitest';
import { accessibilityFaults, openApp, type AppOptions } from '../support/browser';
import { button } from '../support/counter';
import { download, openAppAs } from '../support/office';
import { pdfPages, pdfPicture, pngPicture, scan } from '../support/paper';
import { line } from '../support/shop';

const drawn = (page: Page, name: string) => page.getByRole('img', { name }).locator('img').first();

async function openProof(options: AppOptions = {}, sale = {}) {
  const app = await openApp(options);
  const invoice = await app.shop.issue(sale);
  await app.page.goto(`/invoices/${invoice.id}/proof`);
  await drawn(app.page, 'Proof copy').waitFor();
  return { ...app, invoice, printed: async () => (await app.shop.invoice(invoice.id)).printed };
}

/** Headless Chromium has no dialog, so a copy of the frame that the app printed goes to a PDF. */
async function printToPdf(page: Page) {
  await button(page, 'Print').click();
  await page.getByText('Recorded as printed').waitFor();
  const frame = page.frameLocator('#print-frame').locator('html');
  const html = await frame.evaluate((root) =>
    [...root.querySelectorAll('img')].reduce((markup, image) => {
      const size = { width: image.naturalWidth, height: image.naturalHeight };
      const canvas = Object.assign(document.createElement('canvas'), size);
      canvas.getContext('2d')?.drawImage(image, 0, 0);
      return markup.replace(image.src, canvas.toDataURL());
    }, root.outerHTML),
  );
  const copy = await page.context().newPage();
  await copy.setContent(`<!doctype html>${html}`);
  return copy.pdf({ preferCSSPageSize: true });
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

test('a print can still be taken back after leaving the screen', async () => {
  const { page, printed } = await openProof();
  await download(page, 'Save PDF');
  await page.reload();
  await page.getByText(/^Last print: .*10:00/).waitFor();
  await button(page, 'Nothing came out').click();
  await page.getByText('Not counted as printed').waitFor();
  expect(await printed()).toBe(false);
});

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

test('Print gives one page of 57 by 90 mm, whose codes scan at a thermal printer’s 203 dpi', async () => {
  const { page, printed } = await openProof({ size: 'desktop' });
  const pdf = await printToPdf(page);

  const { barcodes, qrCodes } = await scan(await pdfPicture(pdf, 203));
  expect((await pdfPages(pdf)).map(({ size }) => size.map(Math.round))).toEqual([[57, 90]]);
  expect([barcodes.length, qrCodes.length]).toEqual([1, 2]);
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

test('a business buyer’s A4 form prints on as many pages as it has', async () => {
  const items = Array(45).fill(line());
  const { page } = await openProof({}, { type: 'B2B', buyerTaxId: '04595252', items });
  await page.getByRole('radio', { name: 'A4 form' }).click();

  const pages = await pdfPages(await printToPdf(page));
  expect(pages.map(({ size }) => size.map(Math.round).join('×'))).toEqual(['210×297', '210×297']);
});

test('a read-only key can look but not print', async () => {
  const { page, shop } = await openAppAs('readonly');
  await page.goto(`/invoices/${(await shop.issue()).id}/proof`);

  await drawn(page, 'Proof copy').waitFor();
  expect(await page.getByRole('button', { name: /Print|Save/ }).count()).toBe(0);
});
