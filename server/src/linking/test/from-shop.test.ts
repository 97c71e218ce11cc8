import { DAY, HOUR, later, MINUTE } from '@einvoice/core/time';
import { expect, it } from 'vitest';
import { UNKNOWN_ADDRESS } from '../../../../dev/mail-sink';
import { openLinkingShop } from '../../../../test/support/linking';
import { MEMBER } from '../../../../test/support/online';
import { openShop } from '../../../../test/support/shop';
import { visit } from './visitor';

const wait = (shop, ms: number) => shop.setTime(later(shop.context.clock(), ms));

it('links the carrier of an invoice once, through scanners, double taps and Back', async () => {
  const { shop, platform, linkMailedTo } = await openLinkingShop();
  const invoice = await shop.issue({ ...MEMBER, buyerEmail: 'Buyer@Example.com' });
  const other = await shop.issue({ ...MEMBER, memberId: '7' });

  const offer = await visit(`${invoice.buyerUrl}/linking`);
  expect(offer.text).toContain('b***@example.com');
  expect(await shop.db('linkingTokens')).toEqual([]);
  await Promise.all([offer.press('寄出'), offer.press('寄出')]);
  const link = await linkMailedTo('buyer@example.com');
  const stored = await shop.db('linkingTokens');
  await visit(link);
  const page = await visit(link);
  expect(await shop.db('linkingTokens')).toEqual([stored[0]]);

  const [, departure] = await Promise.all([page.press('確認'), page.press('確認')]);
  const { back_url, ...asked } = departure.form('前往').fields;
  expect(JSON.stringify(stored)).not.toMatch(new RegExp(`${link.slice(-48)}|${asked.token}`));
  const othersId = btoa(String(other.carrierCode));
  for (const wrong of [
    { card_no1: othersId, card_no2: othersId },
    { card_no2: othersId },
    { card_type: btoa('EJ0185') },
    { card_ban: '04595257' },
    { token: '\0' },
  ]) {
    expect((await visit(back_url, { ...asked, ...wrong })).text).toBe('N');
  }
  expect((await visit(`${back_url}?${new URLSearchParams(asked)}`)).text).toBe('Y');

  const cancelled = await (await departure.press('前往')).press('Cancel');
  expect((await cancelled.press('Back')).text).toContain('歸戶沒有完成');
  const signIn = await (await visit(link)).press('前往');
  const linked = await signIn.press('Link', { barcode: '/XYZ.789' });
  expect((await linked.press('Back')).text).toContain('歸戶完成');
  expect((await linked.press('Back')).text).toContain('歸戶完成');
  expect([...platform.links]).toEqual([[invoice.carrierCode, '/XYZ.789']]);
  expect((await visit(link)).status).toBe(410);
  expect((await departure.press('前往')).text).toContain('The shop answered N');
});

it('mails a member only at their sole address, and never follows a correction of an address', async () => {
  const { shop, linkMailedTo } = await openLinkingShop({ CARRIER_COMBINATIONS: 'true' });
  const pageOf = ({ buyerUrl = '' }) => visit(`${buyerUrl}/linking`);
  const buy = (buyerEmail, rest = {}) => shop.issue({ memberId: '7', buyerEmail, ...rest });

  const first = await buy(null);
  expect((await pageOf(first)).text).toContain('請登入本店網站');
  const own = await buy('member@example.com');
  await buy('MEMBER@example.com');
  await buy('accounts@example.com', { type: 'B2B', buyerTaxId: '04595257' });
  const voided = await buy('wrong@example.com');
  await shop.post(`/v1/invoices/${voided.id}/void`, { reason: '誤植' });
  const refused = await buy(UNKNOWN_ADDRESS);
  await expect.poll(() => shop.db('mailRefusals')).toHaveLength(1);
  await shop.context.store.mailRefusals.clear(refused.id); // As giving up does.
  expect((await pageOf(voided)).text).not.toMatch(/(\*|member|friend)@/);
  await (await pageOf(first)).press('寄出');
  const link = await linkMailedTo('member@example.com');
  expect((await visit(link)).status).toBe(200);

  for (const { buyerUrl } of [own, await buy('friend@example.com')]) {
    const { text } = await visit(`${buyerUrl}/linking`, {});
    expect(text).toContain('請登入本店網站');
    expect(text).not.toMatch(/(\*|member|friend)@/);
  }
  expect((await visit(link)).status).toBe(410);

  const mistyped = await shop.issue(MEMBER);
  const offer = await pageOf(mistyped);
  await shop.context.store.invoices.update(mistyped.id, { buyerEmail: 'right@example.com' });
  expect((await offer.press('寄出')).text).toContain('更改過信箱');
  expect((await pageOf(await shop.issue())).status).toBe(404);
  expect(await shop.db('linkingTokens')).toHaveLength(1);
});

it('limits the mail to an address, and clears old tokens away', async () => {
  const { shop } = await openLinkingShop();
  async function ask(memberId: string, buyerEmail: string) {
    const { buyerUrl } = await shop.issue({ memberId, buyerEmail });
    return (await visit(`${buyerUrl}/linking`, {})).status;
  }
  const round = async () =>
    (await Promise.all([...'1234'].map((id) => ask(id, 'a@example.com')))).sort();

  for (let hour = 0; hour < 3; hour++) {
    expect(await round()).toEqual([200, 200, 200, 429]);
    wait(shop, HOUR);
  }
  expect(await round()).toEqual([200, 429, 429, 429]);

  wait(shop, DAY + MINUTE);
  expect(await ask('5', 'b@example.com')).toBe(200);
  expect(await shop.db('linkingTokens')).toHaveLength(1);
});

it("gives the shop's own site a short-lived page for a member", async () => {
  const { shop, platform } = await openLinkingShop();
  const { carrierCode } = await shop.issue({ memberId: 'M-1' });
  const create = () => shop.post('/v1/member-links', { memberId: ' M-1 ' });
  const [used, unused] = [await create(), await create()];
  expect(used.expiresAt).toBe('2027-01-15T02:30:00.000Z');

  wait(shop, 29 * MINUTE);
  const page = await visit(used.url);
  expect((await page.press('確認', { carrier: 'ANOTHER' })).status).toBe(410);
  await page.press('確認');
  wait(shop, 14 * MINUTE);
  expect((await visit(unused.url)).status).toBe(410);
  const departure = await page.press('確認');
  await (await departure.press('前往')).press('Link');
  expect([...platform.links.keys()]).toEqual([carrierCode]);
  wait(shop, MINUTE);
  expect((await departure.press('前往')).text).toContain('The shop answered N');

  await expect(shop.post('/v1/member-links', {})).rejects.toThrow('Give this or buyerEmail');
  await expect(shop.post('/v1/member-links', { buyerEmail: 'x' })).rejects.toThrow('one e-mail');
  const plain = await openShop();
  await expect(plain.post('/v1/member-links', { memberId: '1' })).rejects.toThrow(
    'setting_missing',
  );
});
