import { expect, it } from 'vitest';
import { UNKNOWN_ADDRESS } from '../../../../dev/mail-sink';
import { openMailShop } from '../../../../test/support/mail';
import { MEMBER, openOnlineShop } from '../../../../test/support/online';
import { alertOf } from '../../transmission/test/support';
import { saveAddress } from '../../winners/posting';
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
  for (const { id } of [misspelt, member, paid]) {
    await shop.call('POST', `/v1/invoices/${id}/mail`, { to: 'right@example.com' });
  }
  await quiet();

  expect(
    toldAt('right@example.com')
      .map(({ subject }) => subject.slice(-10))
      .sort(),
  ).toEqual([paid.number, misspelt.number]);
  expect(told('中獎通知')).toHaveLength(4);
  expect(await history(misspelt.id, 'prize')).toEqual([
    expect.stringMatching(/^won/),
    'notified right@example.com',
  ]);
  expect(told(`開立通知 ${paid.number}`)[1].text).toContain('中獎金額：200 元');
  expect(told(`開立通知 ${paid.number}`)[1].text).not.toContain('如果中獎');
  expect(told('收件資料確認')).toMatchObject([
    { html: expect.stringContaining('&#60;收件人&#62;') },
  ]);
  expect(told('寄出通知')).toMatchObject([{ text: expect.stringContaining(postTo.address) }]);
});

it('takes the link, the address and the notice from a stranger who got the mail', async () => {
  const { shop, sink, quiet, history } = await openMailShop({ online: true });
  const [byPage, byStaff] = [await shop.issue(MEMBER), await shop.issue(MEMBER)];
  await upload(shop, listXml([row(byPage), row(byStaff)]));
  const postTo = { recipient: '收件人', address: '臺北市中正區範例路2號' };
  await saveAddress(shop.context, byPage.id, postTo, null);
  await saveAddress(shop.context, byStaff.id, postTo, null);
  await shop.post(`/v1/invoices/${byStaff.id}/prints`, {});
  const move = (by: string | null) =>
    saveAddress(shop.context, byStaff.id, { ...postTo, recipient: '中獎人' }, by);
  await expect(move(null)).rejects.toThrow('only the seller');
  await move('owner');
  await quiet();

  const mailTo = (id: string, to: string) => shop.call('POST', `/v1/invoices/${id}/mail`, { to });
  for (const { id } of [byPage, byStaff]) await mailTo(id, UNKNOWN_ADDRESS);
  expect((await shop.app.inject(new URL(byPage.buyerUrl).pathname)).statusCode).toBe(404);
  expect(await winners(shop)).toMatchObject([
    { needsNotice: true, postTo: null, slipIsOutdated: false },
    { needsNotice: true, postTo: { recipient: '中獎人' }, slipIsOutdated: true },
  ]);
  await quiet();
  await mailTo(byPage.id, 'right@example.com');
  await quiet();
  expect((await history(byPage.id, 'prize')).slice(-2)).toEqual([
    'addressed owner',
    'notified right@example.com',
  ]);
  const [url] = /https:\S+/.exec(sink.mails.at(-1).text);
  expect((await shop.app.inject(new URL(url).pathname)).statusCode).toBe(200);
});

it('tells of what a later list changes, and calls back an original that is no longer owed', async () => {
  const { shop, sink, quiet, history } = await openMailShop({ online: true });
  const [paid, same, late] = await Array.fromAsync(Array(3), () => shop.issue(MEMBER));
  await shop.runUntil('2027-04-10T10:00:00+08:00');
  await upload(shop, listXml([row(paid), row(same)]));
  await upload(shop, listXml([row(late)]).replace('1160705', '1160407'));
  const print = await shop.post(`/v1/invoices/${paid.id}/prints`, {});
  await quiet();
  sink.mails.length = 0;

  const reply = await upload(shop, listXml([row(paid, { paid: true }), row(same), row(late)]));
  expect(reply.json()).toMatchObject({ added: 0, changed: 2, repeated: 1 });
  await quiet();
  expect(sink.mails.map(({ subject }) => subject.split('電子發票')[1]).sort()).toEqual([
    `中獎資料更正 ${paid.number}`,
    `中獎通知 ${late.number}`,
  ]);
  expect((await history(paid.id, 'prize')).at(-1)).toBe('changed paid 200 owner');
  const recall = () => alertOf(shop, 'proof_not_owed');
  expect(await recall()).toMatchObject({
    severity: 'critical',
    count: 1,
    subject: paid.number,
    period: '202702',
  });
  await shop.post(`/v1/invoices/${paid.id}/prints/${print.id}/cancel`, {});
  expect(await recall()).toBeUndefined();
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
