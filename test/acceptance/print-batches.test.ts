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
  const { page, shop, waiting } = await openWaiting(null);
  shop.setTime('2027-01-25T10:00:00+08:00');
  await page.addInitScript('window.print = () => {}');
  await page.route(/proofs\.pdf|cancel$/, (route) => route.abort());
  await page.goto(WAITING);
  await button(page, 'Print all (3)').click();
  await see(page, 'Print 3 proofs?');
  await see(page, 'The oldest is AB10000000, of 2027-01-15.');
  await see(page, /^That is over a week ago/);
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
  expect(await button(page, 'Put them back').isDisabled()).toBe(true);
  await button(page, /^First proof/).click();
  await choose(page, 'AB10000002');
  await confirm(page, 'Put them back');
  await button(page, 'Print all (1)').waitFor();
});

test('a batch must be answered before the next, in any tab', async () => {
  const { page, shop, waiting } = await openWaiting(null);
  await page.context().addInitScript('window.print = () => {}');
  const otherTab = await page.context().newPage();
  for (const tab of [otherTab, page]) {
    await tab.goto(WAITING);
    await button(tab, 'Print all (3)').click();
  }
  await confirm(page, 'Print');
  await see(page, 'AB10000000, AB10000001, AB10000002');

  await shop.issue({});
  await confirm(otherTab, 'Print');
  await see(otherTab, /^Still waiting: 1/);
  expect([await button(otherTab, /^Print all/).count(), await waiting()]).toEqual([0, 1]);
  await button(otherTab, 'All came out').click();
  await button(otherTab, 'Print all (1)').waitFor();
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
  await button(page, 'No, it is not').click();
  await confirm(page, 'Put them back');
  await button(page, 'Print all (2)').waitFor();
  // This time it runs out in the detail slip.
  printer.leavePaper(100);
  await printAll(2);
  await see(page, 'Did the proof of AB10000001, the piece with the QR codes, come out whole?');
  expect(printer.slips).toHaveLength(3);
  await printer.setMode('on');
  expect(await button(page, 'Print the slip alone').count()).toBe(0);
  await button(page, 'Yes, it is whole').click();
  await see(page, /^A slip alone goes through this device’s own print dialog/);
  await button(page, 'Print the slip alone').click();
  await page.getByRole('radio', { name: 'Transaction detail', checked: true }).waitFor();
  await choose(page, 'Proof copy');
  await see(page, /^Did the proof, the piece with the QR codes/);
  await button(page, 'No whole proof came out').waitFor();
  await choose(page, 'Transaction detail');
  await button(page, /came out/).waitFor({ state: 'hidden' });
  await page.goBack();
  door.loseNextReply('cut');
  await printAll(1);
  await see(page, '1 proof printed');
  expect([printer.slips.length, await waiting()]).toEqual([5, 0]);
});
