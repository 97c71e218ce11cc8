import { expect, test } from 'vitest';
import { openApp } from '../support/browser';

async function openWithPrinter() {
  const app = await openApp({ path: '/settings' });
  const { page } = app;
  const press = (name: string) => page.getByRole('button', { name }).click();
  await press('Printer');
  await page.getByRole('radio', { name: 'counter' }).click();

  async function sell() {
    await page.getByRole('link', { name: 'Issue' }).click();
    await page.getByRole('textbox', { name: 'Unit price' }).fill('105');
    await press('Submit');
  }
  const latest = async () => (await app.shop.get('/v1/invoices')).items[0];
  return { ...app, press, sell, latest };
}

test('an invoice that needs paper prints as it is issued, and not again on a reload', async () => {
  const { page, printer, sell } = await openWithPrinter();
  await sell();
  await page.getByText('Sent to the printer').waitFor();

  await page.reload({ waitUntil: 'networkidle' });
  expect(printer.slips).toHaveLength(1);
});

test('a printer that is off keeps the original for the next try', async () => {
  const { page, printer, press, sell, latest } = await openWithPrinter();
  await printer.setMode('off');
  await sell();
  await page.getByText('The printer does not answer').waitFor();
  expect((await latest()).printed).toBe(false);

  await printer.setMode('on');
  await press('Print on counter');
  await page.getByText('Sent to the printer').waitFor();
  expect(printer.slips).toHaveLength(1);
});

test('a job whose outcome is unknown waits for the cashier’s word', async () => {
  const { page, printer, press, sell, latest } = await openWithPrinter();
  await printer.setMode('stalled');
  await sell();
  await page.getByText('Did paper come out?').waitFor();
  await printer.setMode('on');
  expect((await latest()).printed).toBe(true);

  await press('Nothing came out');
  await page.getByText('Not counted as printed').waitFor();
  expect((await latest()).printed).toBe(false);
  expect(printer.slips).toHaveLength(0);

  await press('Print on counter');
  await page.getByText('Sent to the printer').waitFor();
  expect(printer.slips).toHaveLength(1);
});

test('the detail is a second slip on request, and a lost reply prints nothing twice', async () => {
  const { page, shop, door, printer, press } = await openWithPrinter();
  await page.goto(`/invoices/${(await shop.issue()).id}/proof`);
  await page.getByRole('switch', { name: 'Also print the transaction detail' }).click();
  door.loseNextReply('cut');
  await press('Print on counter');

  await page.getByText('Sent to the printer').waitFor();
  expect(printer.slips).toHaveLength(2);
});
