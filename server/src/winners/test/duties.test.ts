import type { Alert } from '@einvoice/core/api/alert';
import type { Invoice } from '@einvoice/core/api/invoice';
import { expect, it } from 'vitest';
import { MEMBER, openOnlineShop } from '../../../../test/support/online';
import type { TestShop } from '../../../../test/support/shop';
import { AFTER_DRAW, listXml, prizeEvents, row, upload, winners } from './support';

const ADDRESS = { recipient: '中獎人', address: '臺北市中正區範例路2號' };

const winnerUrl = ({ id }: Invoice, step: string) => `/v1/invoices/${id}/winner/${step}`;

const notePrinted = (shop: TestShop, { id }: Invoice) =>
  shop.context.store.winners.update(id, { printedAt: AFTER_DRAW });

/** The alerts about the lottery at that time of 2027. */
async function alertsAt(shop: TestShop, time: string) {
  shop.setTime(`2027-${time}+08:00`);
  const alerts: Alert[] = (await shop.get('/v1/alerts')).items;
  return alerts
    .filter(({ kind }) => /winner|proofs/.test(kind))
    .map(({ severity, kind, count }) => [severity, kind, count].join(' ').trim());
}

it('follows a proof to its winner, and notes each step once', async () => {
  const shop = await openOnlineShop();
  const [won, other, paid, lost] = await Array.fromAsync(Array(4), () => shop.issue(MEMBER));
  await upload(shop, listXml([row(won), row(other), row(paid, { paid: true })]));
  const refusal = async (invoice: Invoice, step: string) =>
    (await shop.call('POST', winnerUrl(invoice, step))).json().code;
  const twice = (method: 'POST' | 'PUT' | 'DELETE', step: string, body?: object) =>
    Promise.all([1, 2].map(() => shop.ask(method, winnerUrl(won, step), body)));

  expect(await refusal(lost, 'notified')).toBe('not_found');
  expect(await refusal(paid, 'posted')).toBe('proof_not_owed');
  expect(await refusal(won, 'posted')).toBe('proof_not_owed');
  await twice('POST', 'notified');
  await twice('PUT', 'address', ADDRESS);
  await notePrinted(shop, won);
  const posted = { needsNotice: false, postTo: ADDRESS, postedAt: expect.any(String) };
  expect(await twice('POST', 'posted')).toMatchObject([posted, posted]);
  expect(await winners(shop, 'task=post')).toEqual([]);
  await twice('DELETE', 'posted');

  expect(await winners(shop, 'task=post')).toMatchObject([{ invoiceId: won.id }]);
  expect(await winners(shop, 'task=notify')).toMatchObject([{ invoiceId: other.id }]);
  const { nextCursor } = await shop.get('/v1/winners?limit=2');
  expect(await winners(shop, `cursor=${nextCursor}`)).toMatchObject([{ invoiceId: won.id }]);
  expect(await prizeEvents(shop, won)).toEqual(
    ['won', 'notified', 'addressed', 'posted', 'unposted'].map((step) => `${step} by owner`),
  );
});

it("misses the members' list from the 30th until claims end, whatever other list has come", async () => {
  const shop = await openOnlineShop({ env: { CARRIER_COMBINATIONS: 'true' } });
  const paper = await shop.issue();
  await shop.issue({ ...MEMBER, donationCode: '919' });
  expect(await alertsAt(shop, '03-30T00:00')).toEqual([]);
  shop.setTime(paper.issuedAt);
  await shop.issue(MEMBER);
  const noWinners = () => shop.call('POST', '/v1/periods/202702/draw/no-winners');
  expect((await noWinners()).json().detail).toContain('not drawn until 2027-03-25');

  expect(await alertsAt(shop, '03-29T23:59')).toEqual([]);
  await upload(shop, listXml([row(paper, { carrier: undefined, printed: true })], { type: 'Y' }));
  expect(await alertsAt(shop, '03-30T00:00')).toEqual(['warning winner_list_missing']);
  expect(await alertsAt(shop, '04-02T00:00')).toEqual(['critical winner_list_missing']);
  expect(await alertsAt(shop, '07-06T00:00')).toEqual([]);
  expect(await alertsAt(shop, '07-05T23:59')).toEqual(['critical winner_list_missing']);
  expect((await noWinners()).json()).toMatchObject({ awaitsList: false, winners: 1 });
  expect(await alertsAt(shop, '07-05T23:59')).toEqual([]);
});

it('alerts of winners who were not reached, and of proofs that wait', async () => {
  const shop = await openOnlineShop();
  const [mailed, refused] = [await shop.issue(MEMBER), await shop.issue(MEMBER)];
  const nameless = await shop.issue({ memberId: 'M1' });
  const all = [mailed, refused, nameless];
  shop.setTime(AFTER_DRAW);
  await upload(shop, listXml([...all, { number: 'CD00000001' }].map((each) => row(each))));

  const unknown = 'warning winners_unknown 1';
  expect(await alertsAt(shop, '03-29T10:00')).toEqual(['warning winners_not_notified 1', unknown]);
  await shop.db('mailRefusals').insert({
    sellerId: 1,
    invoiceId: refused.id,
    address: MEMBER.buyerEmail,
    refusedAt: AFTER_DRAW,
  });
  expect(await alertsAt(shop, '03-29T10:59')).toEqual(['warning winners_not_notified 2', unknown]);
  expect(await alertsAt(shop, '03-29T11:00')).toEqual(['warning winners_not_notified 3', unknown]);
  expect(await alertsAt(shop, '04-02T00:00')).toEqual(['critical winners_not_notified 3', unknown]);

  for (const invoice of all) await shop.post(winnerUrl(invoice, 'notified'));
  await shop.ask('PUT', winnerUrl(mailed, 'address'), ADDRESS);
  expect(await alertsAt(shop, '04-04T23:00')).toEqual([unknown]);
  expect(await alertsAt(shop, '04-06T00:00')).toEqual(['warning proofs_not_posted 1']);
  expect(await alertsAt(shop, '06-22T00:00')).toEqual(['critical proofs_not_posted 3']);
  await notePrinted(shop, mailed);
  await shop.post(winnerUrl(mailed, 'posted'));
  expect(await alertsAt(shop, '07-05T23:59')).toEqual(['warning proofs_not_posted 2']);
  expect(await alertsAt(shop, '07-06T00:00')).toEqual([]);
});
