import type { Page } from 'playwright-core';
import { expect, test } from 'vitest';
import { accessibilityFaults, openApp } from '../support/browser';
import { button, choose, field, goTo, invoicesOf, see } from '../support/counter';
import { confirm } from '../support/office';
import { sale } from '../support/shop';

async function startHolding(page: Page, price: string) {
  await field(page, 'Unit price').fill(price);
  await button(page, 'Order ID, unit and more').click();
  await button(page, 'Hold as a draft').click();
}

test('a sale is held for a time, changed beside another sale, and issued with its paper', async () => {
  const { page, shop, printer } = await openApp({ size: 'desktop', path: '/settings' });
  await button(page, /^Printer/).click();
  await choose(page, 'counter');
  await goTo(page, 'Issue');
  await startHolding(page, '300');
  await choose(page, 'At a set time');
  await field(page, 'Day').fill('1160115');
  await confirm(page, 'Hold');
  await see(page, 'That time has passed');
  expect(await accessibilityFaults(page)).toEqual([]);
  await field(page, 'Time in Taiwan').fill('1830');
  await confirm(page, 'Hold');
  await see(page, /^Held under Drafts/);
  await field(page, 'Unit price').fill('777');

  await goTo(page, 'Drafts');
  await button(page, /NT\$300/).click();
  await button(page, 'Change content').click();
  await field(page, 'Unit price').fill('350');
  await button(page, 'Review changes').click();
  await confirm(page, 'Save');
  await see(page, 'Draft saved');
  expect((await shop.get('/v1/drafts')).items).toMatchObject([
    { state: 'held', totalAmount: 350, issueAt: '2027-01-15T10:30:00.000Z' },
  ]);

  await button(page, 'Issue now').click();
  await confirm(page, 'Issue');
  await page.getByText('Sent to the printer').waitFor();
  expect(await invoicesOf(shop)).toMatchObject([{ totalAmount: 350, printed: true }]);
  await expect.poll(() => printer.slips).toHaveLength(1);
  await button(page, 'Next sale').click();
  await see(page, 'NT$777');
});

test('a hold that gets no answer cannot be submitted too, and is remembered over a reload', async () => {
  const { page, shop, door } = await openApp({ path: '/issue' });
  async function holdUnanswered(price: string) {
    await startHolding(page, price);
    door.loseNextReply('crash');
    await confirm(page, 'Hold');
    await see(page, 'The last sale may have been held');
    door.mend();
  }

  await holdUnanswered('300');
  await page.getByText('Server unreachable').first().waitFor({ state: 'hidden' });
  expect(await button(page, 'Submit').isDisabled()).toBe(true);
  await button(page, 'Try again').click();
  await see(page, /^Held under Drafts/);

  await holdUnanswered('400');
  await page.reload();
  await button(page, 'See Drafts').click();
  await see(page, 'NT$400');
  expect((await shop.get('/v1/drafts')).items).toMatchObject([
    { totalAmount: 400 },
    { totalAmount: 300 },
  ]);
});

test('the alert leads to a draft that failed, which says why, and can be put off or dropped', async () => {
  const { page, shop } = await openApp({ track: false, path: null });
  await shop.post('/v1/drafts', sale({ orderId: 'WEB-1', issueAt: '2027-01-15' }));
  await shop.post('/v1/drafts', sale({ orderId: 'WEB-2' }));
  await shop.scheduler.run();
  await page.goto('/alerts');
  await button(page, 'See those drafts').click();
  await button(page, /^WEB-1.*no numbers available/).waitFor();
  expect(await button(page, /^WEB-2/).count()).toBe(0);

  await button(page, /^WEB-1/).click();
  await button(page, 'Change time').click();
  await choose(page, 'By hand');
  await confirm(page, 'Save');
  await see(page, 'No set time');
  await button(page, 'Drop').click();
  await confirm(page, 'Drop');
  await see(page, 'Dropped');
  await button(page, 'Back').click();
  await see(page, 'No draft is failing');
  await page.getByLabel('Find by order ID').fill('WEB-1');
  await button(page, /^WEB-1.*Dropped/).waitFor();
});
