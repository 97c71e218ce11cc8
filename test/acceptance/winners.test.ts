import type { Invoice } from '@einvoice/core/api/invoice';
import type { Page } from 'playwright-core';
import { expect, test } from 'vitest';
import { UNKNOWN_ADDRESS } from '../../dev/mail-sink';
import { winnerListParts } from '../../dev/turnkey/lottery';
import { openApp } from '../support/browser';
import { button, field, goTo, see, seeValue } from '../support/counter';
import { chooseFile, confirm, download, expectText, group, press } from '../support/office';
import { goOnline } from '../support/online';
import { pdfText } from '../support/paper';

function listOf(invoices: Invoice[]) {
  const winners = invoices.map((invoice) => ({
    ...invoice,
    date: '20270115',
    carrier: { type: 'EG0999', visibleId: 'M', hiddenId: 'M' },
  }));
  return winnerListParts({ sellerTaxId: '12345675', period: '202702', type: 'A', winners })[0];
}

const upload = (page: Page, xml: string) => chooseFile(page, 'Upload list', 'list.xml', xml);

test('a list is uploaded, and its winner is told and gets one original by post', async () => {
  const { env } = await goOnline();
  const permissions = ['clipboard-read', 'clipboard-write'];
  const { page, shop } = await openApp({
    env,
    permissions,
    size: 'desktop',
    path: '/winners/202702',
  });
  await see(page, 'The draw is on 2027-03-25');
  const invoice = await shop.issue({ memberId: 'M-1' });
  await shop.runUntil('2027-03-29T10:00:00+08:00');
  await page.goto('/');
  await goTo(page, 'Winners');
  await see(page, 'The list of winners has not come');
  await button(page, 'Nobody has won').click();
  await confirm(page, 'Nobody has won');
  await see(page, 'No winners in this period');

  await upload(page, '<Award>');
  await see(page, 'list.xml was not read, and nothing has changed');
  await confirm(page, 'Done');
  await upload(page, listOf([invoice, { ...invoice, number: 'ZZ00000001' }]));
  await seeValue(page, 'New winners', '2');
  await confirm(page, 'Done');
  await see(page, 'Deadline 2027-04-04 23:59');

  const row = group(page, invoice.number);
  await expectText(row).toContain('There is no e-mail address.');
  await press(row, 'Mark as told');
  await confirm(page, 'Mark as told');
  await press(row, 'Enter address');
  await field(page, 'Recipient').fill('收件者');
  await page.keyboard.press('Escape');
  await button(page, 'Keep editing').click();
  await confirm(page, 'Save');
  await page.getByRole('dialog').getByRole('alert').waitFor();
  await field(page, 'Address, with postal code').fill('100 臺北市範例路 9 號');
  await confirm(page, 'Save');
  await press(row, 'Copy the address');
  await see(page, 'Address copied');
  expect(await page.evaluate('navigator.clipboard.readText()')).toBe(
    '100 臺北市範例路 9 號\n收件者',
  );
  await button(page, 'Print all with an address (1)').waitFor();

  await press(row, 'Print');
  await see(page, /^This invoice has won/);
  const paper = await pdfText((await download(page, 'Save PDF')).bytes);
  expect(paper).toContain('收件人：收件者');
  expect(paper).not.toMatch(/補印|不得兌獎/);
  await see(page, /^The original has been printed/);
  await page.goBack();

  await press(row, 'Mark as posted');
  await press(row, 'Undo');
  await button(page, 'To post 1').click();
  await press(row, 'Mark as posted');
  await see(page, 'No proof is left to post');
  expect((await shop.invoice(invoice.id)).winner).toMatchObject({
    needsNotice: false,
    postedAt: expect.any(String),
  });

  await button(page, 'Other systems 1').click();
  await expectText(group(page, 'ZZ00000001')).toContain('in the system that issued this number');
});

test("a winner whose mail was refused is told at an address from the member's other invoice", async () => {
  const { env } = await goOnline();
  const { page, shop } = await openApp({ env, path: null });
  const invoice = await shop.issue({ memberId: 'M-1', buyerEmail: UNKNOWN_ADDRESS });
  await shop.issue({ memberId: 'M-1', buyerEmail: 'right@example.com' });
  await shop.issue({ memberId: 'M-2' });
  await shop.runUntil('2027-03-29T10:00:00+08:00');
  await page.goto('/winners');
  await upload(page, listOf([invoice]));
  await confirm(page, 'Done');
  const row = group(page, invoice.number);
  await expectText(row).toContain('The mail was refused. The address does not exist.');

  await press(row, 'Invoices of member M-1');
  await see(page, /right@example.com/);
  expect(await button(page, /^AB1/).count()).toBe(2);

  await page.goto('/winners');
  await press(row, 'Correct or resend');
  await field(page, 'Buyer e-mail').fill('right@example.com');
  await confirm(page, 'Send');
  await see(page, 'Told');

  await shop.print(invoice);
  await page.reload();
  await press(row, 'Mark as posted');
  await see(page, `Was the proof of ${invoice.number} fetched in person?`);
  await confirm(page, 'Mark as posted');
  await see(page, 'Proof posted');
});
