import { expect, test } from 'vitest';
import { accessibilityFaults, openApp } from '../support/browser';
import { button, choose, see } from '../support/counter';
import { confirm } from '../support/office';
import { pdfPages } from '../support/paper';

const WAITING = '/?awaitingPrint=true';

async function openWaiting(path: string | null) {
  const app = await openApp({ path });
  for (const orderId of ['A-1', 'A-2', 'A-3']) await app.shop.issue({ orderId });
  return {
    ...app,
    waiting: async () => (await app.shop.get('/v1/print-batches/waiting')).invoices,
  };
}

test('a batch whose PDF never came is put back, and so is the part of one that did not print', async () => {
  const { page, waiting } = await openWaiting(null);
  await page.addInitScript('window.print = () => {}');
  await page.route(/proofs\.pdf|cancel$/, (route) => route.abort());
  await page.goto(WAITING);
  await button(page, 'Print all (3)').click();
  await see(page, 'Print 3 proofs?');
  await confirm(page, 'Print');
  await see(page, /^The last batch did not reach this device/);
  expect(await waiting()).toBe(0);

  await page.unrouteAll();
  await page.reload();
  await button(page, 'Put them back').click();
  await button(page, 'Print all (3)').click();
  await confirm(page, 'Print');
  await see(page, '3 proofs printed');
  expect(await pdfPages(await page.pdf({ preferCSSPageSize: true }))).toHaveLength(6);

  await page.reload();
  await button(page, 'Not all came out').click();
  expect(await accessibilityFaults(page)).toEqual([]);
  await button(page, /^First proof/).click();
  await choose(page, 'AB10000002');
  await confirm(page, 'Put them back');
  await see(page, '2 proofs printed');
  await see(page, /Still waiting: 1/);
});

test('a printer that runs out of paper goes on from where it stopped, even after a lost reply', async () => {
  const { page, printer, door, waiting } = await openWaiting('/settings');
  await button(page, /^Printer/).click();
  await choose(page, 'counter');
  await button(page, 'Printer: counter').waitFor();
  await page.goto(WAITING);
  async function printAll(count: number) {
    await button(page, `Print all (${count})`).click();
    await confirm(page, 'Print on counter');
  }

  await printer.setMode('off');
  await printAll(3);
  await see(page, /^The printer does not answer/);
  await printer.setMode('on');
  printer.leavePaper(150);
  await printAll(3);
  await see(page, 'The printer stopped at AB10000001');
  await see(page, /^The printer is out of paper/);

  await printer.setMode('on');
  await button(page, 'Not all came out').click();
  await confirm(page, 'Put them back');
  await see(page, '1 proof printed');
  door.loseNextReply('cut');
  await printAll(2);
  await see(page, '2 proofs printed');
  expect([printer.slips.length, await waiting()]).toEqual([6, 0]);
});
