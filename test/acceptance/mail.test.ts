import { expect, test } from 'vitest';
import { UNKNOWN_ADDRESS } from '../../dev/mail-sink';
import { openApp } from '../support/browser';
import { button, field, see } from '../support/counter';
import { confirm, expectText, group } from '../support/office';
import { goOnline, MEMBER } from '../support/online';

test('a cashier goes from the alert to refused mail, corrects one address and gives up on another', async () => {
  const { env, sink } = await goOnline();
  const { page, shop } = await openApp({ env, size: 'desktop', role: 'cashier', path: null });
  const refused = { ...MEMBER, buyerEmail: UNKNOWN_ADDRESS };
  for (const sale of [refused, refused, {}]) await shop.issue(sale);
  await expect
    .poll(async () => (await shop.get('/v1/invoices?mailRefused=true')).items)
    .toHaveLength(2);

  async function sendTo(address: string) {
    await field(page, 'Buyer e-mail').fill(address);
    await confirm(page, 'Send');
  }

  await page.goto('/alerts');
  await button(page, 'See those invoices').click();
  await button(page, /^AB10000000/).click();
  await button(page, 'Correct the address').click();
  const staysInCarrier = page.getByText(/stays in the old address’s member carrier/);
  await field(page, 'Buyer e-mail').fill(`${UNKNOWN_ADDRESS.toUpperCase()}, copy@example.com`);
  expect(await staysInCarrier.count()).toBe(0);
  await sendTo('buyer@');
  await staysInCarrier.waitFor();
  await see(page, 'Not in the right format');
  await sendTo(MEMBER.buyerEmail);
  await expectText(group(page, MEMBER.buyerEmail)).toContain('Sent');

  await button(page, /^AB10000001/).click();
  await button(page, 'Give up').click();
  await confirm(page, 'Give up');
  await see(page, 'No invoices match');
  await button(page, 'Correct the address').waitFor({ state: 'detached' });
  await expectText(group(page, UNKNOWN_ADDRESS)).toContain('Refused');

  await button(page, 'Clear filters').click();
  await button(page, /^AB10000002/).click();
  await button(page, 'Send by mail').click();
  await field(page, 'Buyer e-mail').fill('late@example.com');
  expect(await staysInCarrier.count()).toBe(0);
  await confirm(page, 'Send');
  await expect
    .poll(() => sink.mails.flatMap(({ recipients }) => recipients))
    .toEqual([MEMBER.buyerEmail, 'late@example.com']);

  await button(page, /^AB10000000/).click();
  await button(page, 'Issue again').click();
  await see(page, /^Its address was changed \(nobody@example.com → buyer@example.com\)/);
});
