import type { Locator } from 'playwright-core';
import { expect, test } from 'vitest';
import { openApp } from '../support/browser';
import { button, field, focusOn, goTo, invoicesOf, see, submit, type } from '../support/counter';
import { confirm } from '../support/office';

/** Taps one spot twice. The page's clock stands still while `firstTapShows` is awaited. */
async function doubleTap(target: Locator, firstTapShows: () => Promise<unknown>) {
  const page = target.page();
  await target.click({ trial: true });
  const { x, y, width, height } = await target.boundingBox();
  const tap = () => page.touchscreen.tap(x + width / 2, y + height / 2);
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 5_000);
  await tap();
  await page.clock.runFor(100);
  await firstTapShows();
  await tap();
  await page.clock.resume();
}

test('the second half of a double tap presses nothing that the first has brought there', async () => {
  const { page, shop } = await openApp({ path: null });
  await shop.issue();
  await page.clock.install();
  await page.goto('/issue');

  await doubleTap(button(page, '拿鐵 $105'), () => see(page, 'NT$105'));
  await see(page, 'NT$210');
  await doubleTap(button(page, 'Add discount'), () => focusOn(page, 'Unit price'));
  await type(page, '20');
  await see(page, 'NT$190');

  await button(page, 'Add line').click();
  await field(page, 'Unit price', 2).fill('30');
  await doubleTap(button(page, 'Remove line 2'), () => see(page, 'NT$240'));

  // Next sale is where Submit will be, under the sale that has waited for this reissue.
  await goTo(page, 'Invoices');
  await button(page, /^AB10000000/).click();
  await button(page, 'Void and reissue').click();
  await confirm(page, 'Void and reissue');
  await submit(page, shop);
  await doubleTap(button(page, 'Next sale'), () =>
    page.getByRole('button', { name: 'Submit', disabled: false }).waitFor(),
  );
  await field(page, 'Unit price', 1).fill('35');
  expect(await submit(page, shop)).toMatchObject({ totalAmount: 245 });
  expect(await invoicesOf(shop)).toHaveLength(3);
});
