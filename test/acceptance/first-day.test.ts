import type { Page } from 'playwright-core';
import { expect, test } from 'vitest';
import { accessibilityFaults, openApp } from '../support/browser';
import { button, field, goTo, see, sell, text } from '../support/counter';
import { openMailSink } from '../support/receivers';

const step = (page: Page, name: string) => page.getByRole('group', { name, exact: true }).waitFor();
const inDialog = (page: Page, name: string) =>
  page.getByRole('dialog').getByRole('button', { name, exact: true });

test("a new shop's empty list leads to a checklist, which is offered until it is done", async () => {
  const sink = await openMailSink();
  const env = { ...sink.env, ALERT_EMAIL: 'owner@example.com' };
  const { page, shop } = await openApp({ track: false, turnkeyDatabase: true, env });
  await see(page, 'No invoices this period');
  await button(page, 'Finish setting up').click();
  await step(page, 'Turnkey’s folder: done');
  await step(page, 'Invoice numbers: to do');
  expect(await accessibilityFaults(page)).toEqual([]);

  await shop.addTrack();
  await shop.issue();
  await shop.transmit();
  await button(page, 'We do not print').click();
  await step(page, 'Printing: not needed');
  await step(page, 'A first upload: done');

  await button(page, 'Send a test mail').click();
  await field(page, 'Six-digit code').fill('1');
  await inDialog(page, 'Confirm').click();
  await see(page, 'That is not the code in the test mail.');
  // A mail may come after the dialog has been closed.
  await inDialog(page, 'Cancel').click();
  await button(page, 'Enter the code').click();
  const { text: mail } = sink.mails.find(({ subject }) => subject.includes('測試信'));
  await field(page, 'Six-digit code').fill(/確認碼：(\d+)/.exec(mail)[1]);
  await page.keyboard.press('Enter');
  await step(page, 'Alerts by mail: done');

  await button(page, 'Answer the question').click();
  await page.getByRole('radio').first().waitFor();
  expect(await page.getByRole('radio', { checked: true }).count()).toBe(0);
  expect(await inDialog(page, 'Save').isDisabled()).toBe(true);
  await page.getByRole('radio', { name: /^Upload the invoice/ }).click();
  await inDialog(page, 'Save').click();
  await see(page, 'They are uploaded, and then their voids.');

  await button(page, 'Give the expiry date').click();
  await field(page, 'Expiry date').fill('119/2/30');
  await page.keyboard.press('Enter');
  await see(page, /^Enter a real date/);
  await field(page, 'Expiry date').fill('119/3/15');
  await inDialog(page, 'Save').click();
  await see(page, /^It expires on 2030-03-15/);
  await see(page, 'All is set up');

  await button(page, 'Back').click();
  await button(page, /^AB10000000/).waitFor();
  await button(page, 'Finish setting up').waitFor({ state: 'hidden' });
});

test("doctor's findings come in the app's language, and a cashier is offered none of it", async () => {
  const owner = await openApp({ locale: 'zh-TW', path: '/settings/setup/checkup' });
  await see(owner.page, '請設定 SMTP_URL、MAIL_FROM 與 ALERT_EMAIL。');
  await button(owner.page, /項正常$/).click();
  await see(owner.page, /^PostgreSQL \d+ 連線正常。$/);

  const { page, shop } = await openApp({ role: 'cashier' });
  await see(page, 'No invoices this period');
  expect(await button(page, 'Finish setting up').count()).toBe(0);
  await page.goto('/settings/setup');
  await see(page, 'This is for an administrator');

  await shop.call('PUT', '/v1/setup', { certificateExpiresOn: '2027-01-20' });
  await page.goto('/alerts');
  await see(page, 'Turnkey’s certificate is about to expire');
  expect(await button(page, 'Give the new date').count()).toBe(0);
});

test.each([
  ['no sale in doubt', false, 'Write paper invoices by hand until it is back.'],
  ['a sale in doubt', true, 'Write paper invoices for new sales, but not for the last one.'],
])('an outage that lasts, with %s, says what to write by hand', async (_, inDoubt, advice) => {
  const { page, door } = await openApp({ path: null });
  await page.clock.install();
  await page.goto('/issue');
  await field(page, 'Unit price').waitFor();
  if (inDoubt) {
    await page.route('**/v1/invoices', (route) => {
      door.offline = true;
      return route.abort();
    });
    await sell(page, '105');
  } else {
    door.offline = true;
    await page.clock.fastForward(15_000);
  }
  await see(page, 'Server unreachable');
  expect(await text(page, /paper invoices/).count()).toBe(0);

  await page.clock.fastForward(30_000);
  await see(page, advice);
  await button(page, 'What to do').click();
  await see(page, /統一發票使用辦法 §24-1/);
  expect(await text(page, 'No paper invoice for the last sale').count()).toBe(Number(inDoubt));

  door.offline = false;
  await text(page, 'Server unreachable').waitFor({ state: 'hidden' });
});

test('a browser asks before a reload loses the sale in hand, from any screen', async () => {
  const { page } = await openApp({ path: '/issue' });
  const asked: string[] = [];
  page.on('dialog', (dialog) => {
    asked.push(dialog.type());
    return dialog.dismiss();
  });
  await field(page, 'Unit price').click();
  await page.keyboard.type('105');
  await goTo(page, 'Alerts');
  await page.evaluate(() => void setTimeout(() => location.reload()));
  await expect.poll(() => asked).toEqual(['beforeunload']);

  await goTo(page, 'Issue');
  expect(await field(page, 'Unit price').inputValue()).toBe('105');
  await button(page, 'Submit').click();
  await see(page, 'Invoice issued');
  await page.reload();
  expect(asked).toHaveLength(1);
});
