import type { Page } from 'playwright-core';
import { expect, test } from 'vitest';
import { openApp } from '../support/browser';
import {
  button,
  choose,
  field,
  goTo,
  lastInvoice,
  scan,
  see,
  sell,
  submit,
} from '../support/counter';
import { confirm } from '../support/office';

async function openWithPrinter() {
  const app = await openApp({ path: '/settings' });
  await button(app.page, /^Printer/).click();
  await choose(app.page, 'counter');
  return app;
}

async function sellOnPaper(page: Page) {
  await goTo(page, 'Issue');
  await sell(page, '105');
}

test('an invoice that needs paper prints as it is issued, and not again on a reload', async () => {
  const { page, printer } = await openWithPrinter();
  await sellOnPaper(page);
  await page.getByText('Sent to the printer').waitFor();

  await page.reload({ waitUntil: 'networkidle' });
  expect(printer.slips).toHaveLength(1);
});

test('a printer that is off or out of paper keeps the original for the next try', async () => {
  const { page, shop, printer } = await openWithPrinter();
  await printer.setMode('off');
  await sellOnPaper(page);
  await page.getByText('The printer does not answer').waitFor();
  expect((await lastInvoice(shop)).printed).toBe(false);

  await printer.setMode('out-of-paper');
  await button(page, 'Print on counter').click();
  await page.getByText('The printer is out of paper').waitFor();

  await printer.setMode('on');
  await button(page, 'Print on counter').click();
  await page.getByText('Sent to the printer').waitFor();
  expect(printer.slips).toHaveLength(1);
});

test('a job whose outcome is unknown waits for the cashier’s word', async () => {
  const { page, shop, printer } = await openWithPrinter();
  await printer.setMode('stalled');
  await sellOnPaper(page);
  await page.getByText('Did paper come out?').waitFor();
  await printer.setMode('on');
  expect((await lastInvoice(shop)).printed).toBe(true);

  await button(page, 'Nothing came out').click();
  await page.getByText('Not counted as printed').waitFor();
  expect((await lastInvoice(shop)).printed).toBe(false);
  expect(printer.slips).toHaveLength(0);

  await button(page, 'Print on counter').click();
  await page.getByText('Sent to the printer').waitFor();
  expect(printer.slips).toHaveLength(1);
});

test('the detail is a second slip on request, and a lost reply prints nothing twice', async () => {
  const { page, shop, door, printer } = await openWithPrinter();
  await page.goto(`/invoices/${(await shop.issue()).id}/proof`);
  await page.getByRole('switch', { name: 'Also print the transaction detail' }).click();
  door.loseNextReply('cut');
  await button(page, 'Print on counter').click();

  await page.getByText('Sent to the printer').waitFor();
  expect(printer.slips).toHaveLength(2);
});

test('a cash sale opens the drawer once, with or without paper, and says if it could not', async () => {
  const { page, shop, printer } = await openWithPrinter();
  await button(page, /^Cash drawer/).click();
  await choose(page, 'counter');
  await sellOnPaper(page);
  await see(page, /^Sent to the printer/);
  await page.reload({ waitUntil: 'networkidle' });
  expect(printer.drawerOpenings).toBe(1);

  async function sellWithoutPaper(payment?: string) {
    await button(page, 'Next sale').click();
    await field(page, 'Unit price').fill('60');
    await scan(page, '/ABC+123');
    if (payment) await choose(page, payment);
    return submit(page, shop);
  }
  expect(await sellWithoutPaper('Card')).toMatchObject({ payment: 'card' });
  expect(await sellWithoutPaper()).toMatchObject({ payment: 'cash' });
  await expect.poll(() => printer.drawerOpenings).toBe(2);

  await printer.setMode('off');
  await sellWithoutPaper();
  await see(page, 'The cash drawer did not open');
  await printer.setMode('on');
  await button(page, 'Open the drawer').click();
  await expect.poll(() => printer.drawerOpenings).toBe(3);

  const paid = await lastInvoice(shop);
  await button(page, 'Void and reissue').click();
  await confirm(page, 'Void and reissue');
  await submit(page, shop);
  await page.goto(`/invoices/${paid.id}`, { waitUntil: 'networkidle' });
  expect(printer.drawerOpenings).toBe(3);
  await button(page, 'Open the drawer').click();
  await expect.poll(() => printer.drawerOpenings).toBe(4);
  expect(printer.slips).toHaveLength(1);
});
