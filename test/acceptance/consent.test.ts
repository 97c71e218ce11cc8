import { expect, test } from 'vitest';
import { accessibilityFaults, openApp } from '../support/browser';
import { button, choose, field, see, seeValue } from '../support/counter';
import { confirm } from '../support/office';
import { goOnline, MEMBER } from '../support/online';
import { line } from '../support/shop';

async function openRefund(buyer = {}) {
  const { env } = await goOnline();
  const app = await openApp({
    env,
    path: null,
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  const { page, shop, url } = app;
  const invoice = await shop.issue({ ...buyer, items: [line(105, { quantity: 3 })] });
  await shop.transmit();
  await page.goto(`/invoices/${invoice.id}/refund`);
  const offers = async () => (await shop.get('/v1/offers')).items;
  return {
    ...app,
    invoice,
    offers,
    /** As the buyer does with the newest offer, on their page. */
    async answer(how: 'agree' | 'decline') {
      const path = `${new URL(invoice.buyerUrl).pathname}/offers/${(await offers())[0].id}/${how}`;
      await fetch(url + path, { method: 'POST', body: new URLSearchParams(), redirect: 'manual' });
    },
  };
}

async function askAboutOne(page) {
  await choose(page, 'Some lines');
  await page.getByRole('switch', { name: '拿鐵' }).click();
  await field(page, 'Quantity').fill('1');
  await choose(page, 'Ask on their page');
  return button(page, 'Ask the buyer · NT$105');
}

test('an allowance and the voids keep the consent that was chosen, in Chinese, and no other', async () => {
  const { page, shop, invoice } = await openRefund();
  await field(page, 'Reason').fill('破損');
  await button(page, 'By telephone').click();
  await field(page, 'Details of the consent').fill('10:30');
  await button(page, 'Give allowance · NT$315').click();
  await seeValue(page, 'How the buyer agreed', '電話同意：10:30');

  await button(page, 'Void').click();
  await field(page, 'Reason').fill('退錯');
  await button(page, 'In person').click();
  await button(page, 'In person').click();
  await confirm(page, 'Void allowance');
  await seeValue(page, 'Void reason', '退錯');

  await page.goto(`/invoices/${invoice.id}`);
  await button(page, 'Void').click();
  await field(page, 'Reason').fill('取消');
  await button(page, 'On our site').click();
  await confirm(page, 'Void');
  await see(page, 'How the buyer agreed: 網站上同意');
  expect(await shop.invoice(invoice.id)).toMatchObject({
    voidConsent: '網站上同意',
    allowances: [{ reason: '破損', voidConsent: null }],
  });
});

test('an offer reserves its amount and holds up a void, and its answer shows by itself', async () => {
  const { page, invoice, answer } = await openRefund();
  await (await askAboutOne(page)).click();
  await see(page, /^No mail reaches the buyer/);
  await button(page, 'Copy link').click();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(invoice.buyerUrl);
  await page.context().route(invoice.buyerUrl, (route) => route.fulfill({ body: '' }));
  const opened = page.context().waitForEvent('page');
  await button(page, 'Open page').click();
  await (await opened).waitForURL(invoice.buyerUrl);
  await page.bringToFront();
  await button(page, 'Done').click();
  await see(page, /^It cannot be voided or annulled while/);
  expect(await button(page, /^(Void|Annul)/).count()).toBe(0);
  expect(await accessibilityFaults(page)).toEqual([]);

  await button(page, 'Give allowance').click();
  await button(page, 'Give another').click();
  await see(page, 'NT$210 of NT$315 remains');
  await answer('decline');
  await see(page, 'Declined');
  await see(page, 'NT$315 of NT$315 remains');

  await (await askAboutOne(page)).click();
  await see(page, 'Waiting for the buyer');
  await answer('agree');
  await see(page, /^買方於發票網頁同意/);
  await button(page, 'Print the slip').waitFor();
});

test('an offer whose reply was lost is not also given, and can be withdrawn or run out', async () => {
  const { page, shop, invoice, offers } = await openRefund(MEMBER);
  const ask = await askAboutOne(page);
  // The app hears nothing of the offer, neither in a reply nor by reading the invoice.
  const before = await shop.invoice(invoice.id);
  await page.route(`**/v1/invoices/${invoice.id}`, (route) => route.fulfill({ json: before }));
  await page.route('**/v1/invoices/*/offers', (route) => route.fetch().then(() => route.abort()));
  await ask.click();
  await see(page, /^It is safe to try again/);
  await choose(page, 'Has agreed');
  const reply = page.waitForResponse('**/allowances');
  await button(page, 'Give allowance · NT$105').click();
  expect(await (await reply).json()).toMatchObject({ code: 'idempotency_key_reused' });
  await page.unrouteAll();
  await see(page, 'An allowance has just been offered');

  await button(page, 'Withdraw').click();
  await confirm(page, 'Withdraw');
  await see(page, 'Withdrawn');
  expect(await offers()).toMatchObject([{ state: 'withdrawn' }]);

  const items = [{ seq: 1, amount: 30 }];
  const { expiresAt } = await shop.post(`/v1/invoices/${invoice.id}/offers`, { items });
  await page.goto('/allowances');
  await button(page, /^Waiting for the buyer NT\$30.*Deadline/).waitFor();
  shop.setTime(expiresAt);
  await page.reload();
  await choose(page, 'Offered');
  await button(page, /^Expired NT\$30/).click();
  await button(page, 'Void').waitFor();
});
