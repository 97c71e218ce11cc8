import { expect, it } from 'vitest';
import { UNKNOWN_ADDRESS } from '../../../../dev/mail-sink';
import { openMailShop } from '../../../../test/support/mail';
import { MEMBER, openOnlineShop } from '../../../../test/support/online';
import { AFTER_DRAW, listXml, row, upload, winners } from '../../winners/test/support';

it('tells each winner once, at a corrected address too, and no donor', async () => {
  const { shop, sink, quiet, history } = await openMailShop({ online: true });
  const [member, paid, misspelt, donor] = [
    await shop.issue(MEMBER),
    await shop.issue({ ...MEMBER, buyerEmail: 'paid@example.com' }),
    await shop.issue({ ...MEMBER, buyerEmail: UNKNOWN_ADDRESS }),
    await shop.issue({ donationCode: '8999', buyerEmail: 'donor@example.com' }),
  ];
  const told = (title: string) => sink.mails.filter(({ subject }) => subject.includes(title));
  const toldAt = (address: string) =>
    told('中獎通知').filter(({ recipients }) => recipients.includes(address));
  await shop.transmit();
  await shop.runUntil(AFTER_DRAW);
  const lists = shop.turnkey.draw([
    { number: member.number, prizeAmount: 1000 },
    { number: paid.number, paid: true, linked: true },
    { number: misspelt.number },
    { number: donor.number },
  ]);
  for (const list of [...lists, ...lists]) await upload(shop, list);
  await quiet();

  const [{ text, html }] = toldAt(MEMBER.buyerEmail);
  expect(text).toMatch(
    /中獎金額：1,000 元\n領獎期間：2027-04-06 至 2027-07-0.*絕不會向您索取銀行帳號/s,
  );
  expect(text).toContain(`填寫收件資料：\n${member.buyerUrl}\n`);
  expect(html).toContain(`href="${member.buyerUrl}"`);
  expect(toldAt('paid@example.com')[0].text).toContain('匯入您設定的帳戶');
  const isNotified = async () => (await winners(shop)).map(({ notifiedAt }) => notifiedAt !== null);
  expect(await isNotified()).toEqual([true, true, false, false]);

  const postTo = { recipient: '<收件人>', address: '臺北市中正區範例路2號' };
  await shop.ask('PUT', `/v1/invoices/${member.id}/winner/address`, postTo);
  await shop.post(`/v1/invoices/${member.id}/prints`, {});
  await shop.post(`/v1/invoices/${member.id}/winner/posted`);
  for (const { id } of [misspelt, misspelt, paid]) {
    await shop.call('POST', `/v1/invoices/${id}/mail`, { to: 'right@example.com' });
  }
  await quiet();

  expect(told('中獎通知')).toHaveLength(3);
  expect(await history(misspelt.id, 'prize')).toEqual([
    expect.stringMatching(/^won/),
    'notified right@example.com',
  ]);
  expect(told(`開立通知 ${paid.number}`)[1].text).toContain('中獎金額：200 元');
  expect(told('收件資料確認')).toMatchObject([
    { html: expect.stringContaining('&#60;收件人&#62;') },
  ]);
  expect(told('寄出通知')).toMatchObject([{ text: expect.stringContaining(postTo.address) }]);
});

it("lets a new sale's notices pass a list of winners", async () => {
  const shop = await openOnlineShop();
  const { events } = shop.context.store.allSellers;
  const winner = await shop.issue(MEMBER);
  await events.takeAwaiting(100);
  await shop.runUntil(AFTER_DRAW);
  await upload(shop, listXml([row(winner)]));
  await shop.addTrack({ prefix: 'CD' });
  await shop.issue(MEMBER);

  expect(await events.takeAwaiting(1)).toMatchObject([{ to: 'issued' }]);
  expect(await events.takeAwaiting(1)).toMatchObject([{ to: 'won' }]);
});
