import { expect, test } from 'vitest';
import { accessibilityFaults, openApp } from '../support/browser';
import { button, field, goTo, invoicesOf, see, seeValue, submit } from '../support/counter';
import { confirm, expectText } from '../support/office';
import { line } from '../support/shop';

const BUSINESS = { type: 'B2B', buyerTaxId: '04595257', buyerName: '範例公司' };

test('a correction shows what changes, keeps both versions, and leaves the sale in hand alone', async () => {
  const { page, shop, door } = await openApp({ path: '/issue' });
  const items = [line(100), line(40, { description: '司康' })];
  const { id, number } = await shop.issue({
    ...BUSINESS,
    items,
    orderId: 'WEB-1',
    payment: 'card',
  });
  await shop.transmit();

  await field(page, 'Unit price').fill('777');
  await goTo(page, 'Invoices');
  await button(page, RegExp(`^${number}`)).click();
  await button(page, 'Annul and reissue').click();
  await button(page, 'Correct the content').click();
  await see(page, `Correct ${number}`);
  await button(page, 'Review changes').click();
  await see(page, 'Nothing has been changed yet.');

  await field(page, 'Unit price').fill('200');
  await field(page, 'Buyer tax ID').fill('10458575');
  await button(page, 'Keep these details').click();
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await goTo(page, 'Issue');
  await see(page, 'NT$777');
  await page.goBack();
  await button(page, 'Review changes').click();
  await expectText(page.getByRole('dialog')).toMatch(
    /Lines taken off 拿鐵 1 × 100 100 Lines added 拿鐵 1 × 200 200 Buyer tax ID 04595257 → 10458575 Tax NT\$7 → NT\$12 Total NT\$147 → NT\$252/,
  );
  expect(await accessibilityFaults(page)).toEqual([]);
  await field(page, 'Reason').fill('統編打錯');
  door.loseNextReply('crash');
  await confirm(page, 'Annul and correct');
  await see(page, /may or may not/);
  door.mend();
  await confirm(page, 'Annul and correct');

  await see(page, 'Content corrected');
  await button(page, 'Version 1 · NT$147').click();
  await seeValue(page, 'Buyer tax ID', '04595257');
  expect(await invoicesOf(shop)).toMatchObject([
    {
      id,
      version: 2,
      buyerTaxId: '10458575',
      buyerName: '範例公司',
      orderId: 'WEB-1',
      payment: 'card',
    },
  ]);
  await goTo(page, 'Issue');
  expect(await submit(page, shop)).toMatchObject({ type: 'B2C', totalAmount: 777, orderId: null });
});

test('an invoice that went by mail cannot be corrected, and its void asks for no paper', async () => {
  const { page, shop } = await openApp({ path: null });
  const { id } = await shop.issue(BUSINESS);
  await shop.transmit();
  await shop.db('invoices').update({ deliveredByMail: true });
  await page.goto(`/invoices/${id}`);

  await button(page, 'Annul and reissue').click();
  await see(page, /^Its content cannot be corrected. The buyer has been mailed/);
  await confirm(page, 'Cancel');
  await button(page, 'Void').click();
  await see(page, /^The buyer got this invoice by mail/);
  expect(await page.getByRole('dialog').innerText()).not.toContain('paper proof');
});
