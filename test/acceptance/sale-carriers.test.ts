import { expect, test } from 'vitest';
import { openApp, type AppOptions } from '../support/browser';
import { button, choose, field, invoicesOf, scan, see, seeValue, submit } from '../support/counter';
import { confirm } from '../support/office';
import { goOnline, MEMBER } from '../support/online';
import { BUSINESS } from '../support/print-shop';

const CARD = {
  carrierType: 'card',
  carrierTypeCode: '1K0001',
  carrierCode: '8300a1',
  carrierHiddenCode: 'aGlkZGVu',
};

async function openTill(options: AppOptions = {}) {
  const { env } = await goOnline();
  return openApp({ size: 'desktop', path: '/issue', ...options, env: { ...env, ...options.env } });
}

async function reissue(page) {
  await button(page, 'Void and reissue').click();
  await confirm(page, 'Void and reissue');
  await see(page, /^Issuing AB\d+ again/);
}

test('a member keeps their carrier through a reissue, and the next customer does not get it', async () => {
  const { page, shop } = await openTill({ env: { CARRIER_COMBINATIONS: 'true' } });
  await field(page, 'Unit price').fill('105');
  await choose(page, 'Member carrier');
  await button(page, 'Submit').click();
  await see(page, 'Required');
  await field(page, 'Buyer e-mail').fill(MEMBER.buyerEmail);
  // A member's card has the shape of a donation code.
  await field(page, 'Member ID').focus();
  await scan(page, '100234');
  const first = await submit(page, shop);
  expect(first).toMatchObject({
    ...MEMBER,
    memberId: '100234',
    donationCode: null,
    printProof: false,
  });
  await seeValue(page, 'Member ID', '100234');

  await reissue(page);
  await choose(page, 'B2B');
  await field(page, 'Buyer tax ID').fill(BUSINESS.buyerTaxId);
  expect(await submit(page, shop)).toMatchObject({
    type: 'B2B',
    carrierCode: first.carrierCode,
    printProof: false,
  });
  await seeValue(page, 'Paper', 'Delivered by mail');

  await button(page, 'Next sale').click();
  await field(page, 'Unit price').fill('50');
  expect(await submit(page, shop)).toMatchObject({
    carrierType: 'none',
    memberId: null,
    buyerEmail: null,
  });
});

test('after a lost reply, the form keeps only the member who was entered since', async () => {
  const { page, shop, door } = await openTill();
  await field(page, 'Unit price').fill('105');
  await choose(page, 'Member carrier');
  await field(page, 'Buyer e-mail').fill(MEMBER.buyerEmail);
  await field(page, 'Member ID').fill('M1');
  door.loseNextReply('crash');
  await button(page, 'Submit').click();
  await see(page, 'The last sale may have been issued');
  await field(page, 'Buyer e-mail').fill('next@example.com');

  door.offline = false;
  await button(page, 'This is a new sale').click();
  await field(page, 'Unit price').fill('50');
  await submit(page, shop);
  expect(await invoicesOf(shop)).toMatchObject([
    { carrierType: 'member', buyerEmail: 'next@example.com', memberId: null },
    { ...MEMBER, memberId: 'M1' },
  ]);
});

test('a card stays with its own sale, and another sale waits for a choice', async () => {
  const { page, shop } = await openApp({ path: null });
  const { id } = await shop.issue(CARD);
  await page.goto(`/invoices/${id}`);
  await seeValue(page, 'Card type', 'EasyCard 1K0001');
  await button(page, 'Issue again').click();
  await button(page, 'Submit').click();
  await see(page, /^That invoice’s card carrier cannot be used here/);
  expect(await page.getByRole('radio', { name: /Member|Card carrier/ }).count()).toBe(0);
  await choose(page, 'None');
  expect(await submit(page, shop)).toMatchObject({ number: 'AB10000001', carrierCode: null });

  await page.goto(`/invoices/${id}`);
  await reissue(page);
  expect(await submit(page, shop)).toMatchObject({ ...CARD, printProof: false });
});
