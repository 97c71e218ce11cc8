import { expect, it } from 'vitest';
import { openLinkingShop } from '../../../../test/support/linking';
import { MEMBER } from '../../../../test/support/online';
import { visit } from './visitor';

const signIn = async (platform) => (await visit(platform.url)).press('Sign in');

it("offers an address its own carrier and its members', and tells a stranger nothing", async () => {
  const { shop, platform, linkMailedTo } = await openLinkingShop();
  const buy = (memberId, buyerEmail) => shop.issue({ ...MEMBER, memberId, buyerEmail });
  const own = await buy(null, 'A_b@example.com');
  const member = await buy('<7>', 'a_B@example.com');
  await buy('giver', 'giver@example.com');
  await buy('giver', 'a_b@example.com');
  await buy('alike', 'axb@example.com');
  await buy('longer', 'a_b@example.com.tw');
  const mistyped = await buy(null, 'typo@example.com');
  await shop.context.store.invoices.update(mistyped.id, { buyerEmail: 'a_b@example.com' });

  const form = await (await signIn(platform)).press('Go');
  const give = (address: string) => form.press('寄出', { address });
  expect(await give('a@example.com, b@example.com')).toMatchObject({ status: 422 });
  const strangers = [await give('stranger@example.com'), await give('typo@example.com')];
  const sent = await give(' A_B@EXAMPLE.COM ');
  expect(sent.text).toContain('a_b@example.com');
  for (const { text } of strangers) expect(text.replace(/stranger@|typo@/, 'a_b@')).toBe(sent.text);
  expect((await visit(`${form.url}?sent=Call+us`)).text).toBe(form.text);
  expect((await visit(form.url.replace('visits', 'links'))).status).toBe(410);

  const page = await visit(await linkMailedTo('a_b@example.com'));
  expect(page.text.match(/[\dA-F]{24}/g)).toEqual([member.carrierCode, own.carrierCode]);
  expect(page.text).not.toContain('<7>');
  expect((await page.press('會員編號', { code: '0000' })).text).toContain('確認碼不正確');
  const code = String(/(?<=<dd>)\d{4}/.exec(sent.text));
  await page.press('會員編號', { code });
  // The first choice has spent the token.
  const departure = await page.press('只留信箱', { code });

  const ownId = btoa(String(own.carrierCode));
  const altered = await departure.press('前往', { card_no1: ownId, card_no2: ownId });
  expect(altered.text).toContain('The signature is wrong');
  expect((await departure.press('前往')).text).toContain('Linked to /ABC+123');
  expect([...platform.links]).toEqual([[member.carrierCode, '/ABC+123']]);
  const reopened = await visit(page.url);
  expect(reopened.text).toMatch(/已經用過.*要歸戶其他載具/s);
  expect(reopened.text).not.toContain('還差最後一步');
});

it('pairs each start with its mail, and stops a customer and a stranger alike at the fourth', async () => {
  const { shop, platform, linkMailedTo } = await openLinkingShop();
  const { buyerUrl } = await shop.issue(MEMBER);
  const start = async (address = MEMBER.buyerEmail) =>
    (await (await signIn(platform)).press('Go')).press('寄出', { address });
  const nameIn = (text: string) => String(/申請代號 [A-Z]{4}/.exec(text));
  const codeIn = (text: string) => String(/(?<=<dd>)\d{4}/.exec(text) ?? '');
  await visit(`${buyerUrl}/linking`, {});
  await linkMailedTo(MEMBER.buyerEmail);

  for (let round = 0; round < 3; round++) {
    expect((await start('stranger@example.com')).status).toBe(200);
    const { text } = await start();
    const page = await visit(await linkMailedTo(MEMBER.buyerEmail));
    expect(shop.sink.mails.map(({ subject }) => subject).join()).toContain(nameIn(text));
    const wrong = await page.press('確認歸戶', { code: '0000' });
    expect(wrong.text).toMatch(new RegExp(`${nameIn(text)}.*請改開`, 's'));
    expect((await page.press('確認歸戶', { code: codeIn(text) })).text).toContain('還差最後一步');
    expect((await (await visit(page.url)).press('前往')).text).toContain('Linked to');
  }
  const [fourth, strangers] = [await start(), await start('stranger@example.com')];
  expect([fourth.status, strangers.status, codeIn(fourth.text)]).toEqual([429, 429, '']);
  const general = (text: string) => text.replace(/\w+@example|visits\/\w+/g, '');
  expect(general(strangers.text)).toBe(general(fourth.text));
});

it('lets a visitor in only when the platform vouches for them', async () => {
  const { shop, platform } = await openLinkingShop();
  const leaving = await signIn(platform);
  const { action, fields } = leaving.form('Go');
  const byLink = await visit(`${action}?${new URLSearchParams(fields)}`);

  expect((await visit(action, {})).text).toContain('開始歸戶');
  expect((await leaving.press('Go', { token: 'made-up' })).status).toBe(403);
  expect((await leaving.press('Go', { ban: '04595257' })).status).toBe(403);
  platform.mood = 'garbling';
  const unanswered = await byLink.press('繼續');
  expect(await shop.db('linkingTokens')).toEqual([]);

  platform.mood = 'answering';
  expect((await unanswered.press('再試一次')).text).toContain('寄出確認信');
  platform.mood = 'refusing';
  expect((await leaving.press('Go')).text).toContain('寄出確認信');
  const next = await signIn(platform);
  expect((await next.press('Go')).text).toContain('重新開始歸戶');
  await platform.close();
  expect((await next.press('Go')).text).toContain('連不上財政部平台');
});

it("points to the invoice's page when the shop has no key for the platform", async () => {
  const { platform } = await openLinkingShop({ LINKING_API_URL: '' });
  expect((await (await signIn(platform)).press('Go')).text).toMatch(/未開放.*發票網頁/s);
});
