import { once } from 'node:events';
import { request } from 'node:http';
import { expect, it } from 'vitest';
import { openMailShop } from '../../../../test/support/mail';
import { BUSINESS, connect, item, openEcpayShop, openSite, SECRET_KEY } from './support';

const refund = (which: object, amount: number, rest = {}) => ({
  ...which,
  AllowanceNotify: 'N',
  AllowanceAmount: amount,
  Items: [item(amount, { ItemName: '退款' })],
  ...rest,
});

it('gives allowances that the shop and the app know by one number', async () => {
  const { shop, ask, codeOf, issue, ours } = await openEcpayShop();
  const which = await issue({
    ...BUSINESS,
    SalesAmount: 315,
    Items: [item(), item(210, { ItemName: '蛋糕' })],
  });
  const given = await ask('Allowance', refund(which, 63, { Reason: '延遲' }));
  expect(given).toMatchObject({
    IA_Allow_No: expect.stringMatching(/^270115\d{10}$/),
    IA_Date: '2027-01-15+10:00:00',
    IA_Remain_Allowance_Amt: 252,
  });
  const { id, allowances } = await ours(which);
  expect(allowances).toMatchObject([
    {
      number: given.IA_Allow_No,
      reason: '延遲、退款',
      taxAmount: 3,
      items: [{ amount: 21 }, { amount: 42 }],
    },
  ]);
  expect((await ask('Allowance', refund(which, 253))).RtnMsg).toMatch(/超過.*252/);
  expect((await ask('Allowance', refund(which, 5, { AllowanceAmount: 6 }))).RtnMsg).toContain(
    'AllowanceAmount',
  );
  expect(await codeOf('Allowance', refund(which, 5, { AllowanceNotify: 'S' }))).toBe(9100422);
  expect((await ask('AllowanceByCollegiate', refund(which, 5))).RtnMsg).toContain('SMTP_URL');
  expect(await codeOf('Invalid', { ...which, Reason: '取消' })).toBe(5070450);

  await shop.post(`/v1/invoices/${id}/allowances`, { items: [{ seq: 1, amount: 21 }] });
  await shop.transmit();
  await shop.transmit();
  const { AllowanceInfo } = await ask('GetAllowanceList', {
    ...which,
    SearchType: 2,
    Date: '2027-01-15',
  });
  expect(AllowanceInfo).toMatchObject([
    {
      IA_Total_Amount: 60,
      IA_Tax_Amount: 3,
      IA_Total_Tax_Amount: 63,
      IA_Upload_Status: '1',
      Items: [{ ItemName: '退款', ItemAmount: 63 }],
    },
    { IA_Allow_No: expect.stringMatching(/^\d+$/), Items: [{ ItemName: '拿鐵', ItemPrice: 21 }] },
  ]);
  expect(await codeOf('GetAllowanceList', { ...which, SearchType: 2, Date: '2027-01-16' })).toBe(
    2000039,
  );

  for (const { IA_Allow_No: AllowanceNo } of AllowanceInfo) {
    const invalid = { InvoiceNo: which.InvoiceNo, AllowanceNo, Reason: '誤開' };
    expect(await codeOf('GetAllowanceInvalid', invalid)).toBe(2000039);
    expect(await codeOf('AllowanceInvalid', { ...invalid, InvoiceNo: 'AB10000009' })).toBe(2000039);
    expect([
      await codeOf('AllowanceInvalid', invalid),
      await codeOf('AllowanceInvalid', invalid),
    ]).toEqual([1, 2000063]);
    expect(await ask('GetAllowanceInvalid', invalid)).toMatchObject({
      AI_Allow_No: AllowanceNo,
      Reason: '誤開',
      AI_Buyer_Identifier: '04595257',
    });
  }
  expect(await codeOf('Invalid', { ...which, Reason: '取消' })).toBe(1);
  expect(await codeOf('Allowance', refund(which, 5))).toBe(5070453);
});

it('takes a like allowance for a retry only if the first was not answered, or has its RqID', async () => {
  const { shop, ask, envelope, issue, ours } = await openEcpayShop();
  const which = await issue();
  const data = refund(which, 10);
  const left = async (header = {}) =>
    (await ask('Allowance', data, header)).IA_Remain_Allowance_Amt;
  await Promise.all([left(), left(), left()]);
  expect([await left({ RqID: 'a' }), await left({ RqID: 'a' })]).toEqual([65, 65]);

  // The client gives up while its request waits for the invoice.
  const url = await shop.listen();
  await shop.db.transaction(async (trx) => {
    await trx('invoices').forUpdate();
    const arrived = once(shop.app.server, 'request');
    const call = request(`${url}/B2CInvoice/Allowance`, { method: 'POST' }).on('error', () => {});
    call.end(JSON.stringify(envelope(data)));
    const [received, response] = await arrived;
    await expect.poll(() => received.readableEnded).toBe(true);
    call.destroy();
    await once(response, 'close');
  });
  await expect.poll(async () => (await ours(which)).allowances.length).toBe(5);
  expect([await left(), await left()]).toEqual([55, 45]);
});

it('mails whom the client names, and tells the shop what the buyer answers', async () => {
  const site = await openSite();
  const { shop, sink, quiet } = await openMailShop({
    online: true,
    env: { SECRET_KEY, CALLBACK_ORIGINS: site.origin },
  });
  const { ask, codeOf, issue, ours } = await connect(shop);
  const which = await issue({ CustomerEmail: 'buyer@example.com' });
  const to = (name: string) => ({ AllowanceNotify: 'E', NotifyMail: `${name}@example.com` });
  const offer = async (amount: number) => {
    const offered = await ask(
      'AllowanceByCollegiate',
      refund(which, amount, { ...to('offer'), ReturnURL: `${site.origin}/${amount}` }),
    );
    return { ...offered, ...which, AllowanceNo: offered.IA_Allow_No };
  };
  const { IA_Allow_No: AllowanceNo } = await ask('Allowance', refund(which, 5));
  const [agreed, declined, cancelled] = [await offer(10), await offer(20), await offer(30)];
  expect(cancelled).toMatchObject({
    IA_TempExpireDate: '2027-01-18+10:00:00',
    IA_Remain_Allowance_Amt: 40,
  });

  const notify = (InvoiceTag: string, rest = {}) =>
    codeOf('InvoiceNotify', {
      ...which,
      AllowanceNo,
      Notify: 'E',
      Notified: 'C',
      InvoiceTag,
      ...to(InvoiceTag),
      ...rest,
    });
  expect([await notify('I'), await notify('A'), await notify('OA', agreed)]).toEqual([1, 1, 1]);
  expect([await notify('II'), await notify('AW'), await notify('AI')]).toEqual([2, 2, 2000039]);
  expect([await notify('I', { Notify: 'S' }), await notify('I', { Notified: 'M' })]).toEqual([
    9100422, 9100409,
  ]);
  await quiet();
  expect(
    sink.mails
      .map(({ recipients }) => recipients[0].split('@')[0])
      .sort()
      .join(),
  ).toBe('A,I,OA,buyer,offer,offer,offer');

  const [page] = /\/buyer\/\w+/.exec(
    sink.mails.find(({ recipients }) => recipients[0].startsWith('OA')).text,
  );
  const [, second, first] = (await shop.get('/v1/offers')).items;
  await shop.app.inject({ method: 'POST', url: `${page}/offers/${first.id}/agree` });
  await shop.app.inject({ method: 'POST', url: `${page}/offers/${second.id}/decline` });
  await expect
    .poll(() => site.calls.toSorted((a, b) => a.path.localeCompare(b.path)))
    .toMatchObject([
      { path: '/10', RtnCode: '1', IA_Allow_No: agreed.AllowanceNo },
      { path: '/20', RtnCode: '0' },
    ]);
  const cancel = (offered: object) => codeOf('AllowanceInvalidByCollegiate', offered);
  expect([
    await cancel(agreed),
    await cancel(declined),
    await cancel(cancelled),
    await cancel(cancelled),
  ]).toEqual([5070250, 2000063, 1, 2000063]);
  expect(await ours(which)).toMatchObject({
    buyerEmail: 'buyer@example.com',
    allowances: [{ number: AllowanceNo }, { number: agreed.AllowanceNo }],
  });
});
