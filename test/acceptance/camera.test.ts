import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { keyLink } from '@einvoice/core/connection';
import bwip from 'bwip-js';
import { expect, test } from 'vitest';
import { openApp, openPage, openSite } from '../support/browser';
import { scratchFolder } from '../support/scratch';

const [WIDTH, HEIGHT] = [640, 480];

function barcode(text: string, format = 'code39') {
  const [{ sbs: widths }] = bwip.raw(format, text);
  const bars = widths.flatMap((width, index) => Array(width * 3).fill(index % 2 ? 255 : 0));
  const row = Buffer.alloc(WIDTH, 255);
  row.set(bars, Math.floor((WIDTH - bars.length) / 2));
  return Buffer.alloc(WIDTH * HEIGHT, row);
}

function qrCode(text: string) {
  const [{ pixs: modules, pixx: size }] = bwip.raw('qrcode', text);
  return Buffer.alloc(WIDTH * HEIGHT).map((_, pixel) => {
    const [x, y] = [pixel % WIDTH, pixel / WIDTH].map((at) => Math.floor((at - 60) / 8));
    return x >= 0 && x < size && modules[y * size + x] ? 0 : 255;
  });
}

/** Flags for a camera that always sees this picture. Its video is one frame of raw YUV. */
async function cameraShowing(picture: Uint8Array) {
  const noColour = Buffer.alloc((WIDTH * HEIGHT) / 2, 128);

  const video = join(scratchFolder(), 'barcode.y4m');
  const header = `YUV4MPEG2 W${WIDTH} H${HEIGHT} F10:1 Ip A1:1 C420jpeg\nFRAME\n`;
  await writeFile(video, [header, picture, noColour]);
  return ['--use-fake-device-for-media-stream', `--use-file-for-fake-video-capture=${video}`];
}

// A reader that expands Full ASCII pairs spoils both.
test.each(['/ABCDEFG', '/AB+C.-1'])('the camera reads the mobile barcode %s', async (code) => {
  const args = await cameraShowing(barcode(code));
  const { page, url } = await openApp({ path: '/issue', args, permissions: ['camera'] });
  const fetched: string[] = [];
  page.on('request', (request) => fetched.push(request.url()));

  await page.getByRole('button', { name: 'Scan a code' }).click();

  await page.getByRole('radio', { name: 'Mobile barcode', checked: true }).waitFor();
  expect(await page.getByRole('textbox', { name: 'Carrier code' }).inputValue()).toBe(code);
  expect(fetched).toContainEqual(expect.stringMatching(/\.wasm$/));
  expect(fetched.filter((address) => !address.startsWith(url))).toEqual([]);
});

test("the camera reads a product's barcode, and adds one however long it is in view", async () => {
  const args = await cameraShowing(barcode('036000291452', 'upca'));
  const { page, shop } = await openApp({ path: null, args, permissions: ['camera'] });
  await shop.post('/v1/products', { name: 'Tissues', price: 45, barcode: '036000291452' });
  await page.goto('/issue');

  await page.getByRole('button', { name: 'Scan a code' }).click();

  await page.getByText('Tissues ×1').waitFor();
  expect(await page.getByRole('dialog').count()).toBe(0);
});

test('with the camera denied, a hint points to settings and the code can be typed', async () => {
  const { page } = await openApp({
    path: '/issue',
    args: await cameraShowing(barcode('/ABCDEFG')),
  });
  await page.getByRole('radio', { name: 'Mobile barcode' }).click();
  await page.getByRole('button', { name: 'Use the camera' }).click();

  await page.getByText('Enable the camera in settings').waitFor();
  await page.getByRole('button', { name: 'Type it instead' }).click();
  expect(await page.getByRole('textbox', { name: 'Carrier code' }).isEditable()).toBe(true);
});

test('a new device connects by scanning a key', async () => {
  const { url, shop } = await openSite();
  const args = await cameraShowing(qrCode(keyLink({ serverUrl: url, apiKey: shop.key })));
  const page = await openPage(url, { args, permissions: ['camera'] });
  await page.goto('/connect');

  await page.getByRole('button', { name: 'Scan' }).click();

  await page.getByText('No invoices this period').waitFor();
  expect(await page.getByRole('dialog').count()).toBe(0);
});
