import { expect, it } from 'vitest';
import { line, sale } from '../../../../test/support/shop';
import { alertOf } from '../../transmission/test/support';
import { item, openEcpayShop, openSite, order } from './support';

const delayed = (Tsr: string, rest = {}) =>
  order({ RelateNumber: Tsr, Tsr, DelayFlag: '2', DelayDay: 0, ...rest });

it('holds, changes, cancels and triggers, with one invoice for each order', async () => {
  const { shop, ask, codeOf } = await openEcpayShop();
  const twice = async (name: string, data: object) =>
    (await Promise.all([codeOf(name, data), codeOf(name, data)])).sort();
  expect(await twice('DelayIssue', delayed('A'))).toEqual([1, 5070357]);
  expect(await codeOf('DelayIssue', delayed('A', { RelateNumber: 'other' }))).toBe(5070357);
  expect(await codeOf('Issue', delayed('A'))).toBe(5070357);
  expect(await codeOf('DelayIssue', delayed('B', { DelayFlag: 1 }))).toBe(9100422);
  expect(await codeOf('GetIssue', { RelateNumber: 'A' })).toBe(2);

  expect(
    await codeOf(
      'EditDelayIssue',
      delayed('A', { SalesAmount: 50, Items: [item(50)], CustomerID: 'C7' }),
    ),
  ).toBe(1);
  expect(await twice('TriggerIssue', { Tsr: 'A' })).toEqual([4000004, 4000004]);
  expect(await ask('GetIssue', { RelateNumber: 'A' })).toMatchObject({
    IIS_Sales_Amount: 50,
    IIS_Customer_ID: 'C7',
  });
  expect(await codeOf('CancelDelayIssue', { Tsr: 'A' })).toBe(4000001);

  await ask('DelayIssue', delayed('B'));
  expect(await twice('CancelDelayIssue', { Tsr: 'B' })).toEqual([1, 4000001]);
  expect(await codeOf('TriggerIssue', { Tsr: 'B' })).toBe(4000001);
  expect(await ask('DelayIssue', delayed('B', { DelayDay: 2 }))).toMatchObject({
    OrderNumber: 'B',
  });
  for (const day of [16, 17]) {
    shop.setTime(`2027-01-${day}T10:00:00+08:00`);
    expect(await codeOf('TriggerIssue', { Tsr: 'B' })).toBe(4000003);
    await ask('EditDelayIssue', delayed('B'));
  }
  expect((await shop.get('/v1/drafts?state=held')).items).toMatchObject([
    { issueAt: '2027-01-18T02:00:00.000Z' },
  ]);

  await ask('DelayIssue', delayed('C'));
  await shop.issue({ orderId: 'C' });
  expect(await codeOf('TriggerIssue', { Tsr: 'C' })).toBe(5070357);
  expect((await shop.get('/v1/invoices')).items).toHaveLength(2);
});

it('tells the shop of each outcome, only under CALLBACK_ORIGINS, until it acknowledges', async () => {
  const site = await openSite();
  const { shop, ask } = await openEcpayShop({
    track: false,
    env: { CALLBACK_ORIGINS: site.origin, LOG_LEVEL: 'silent' },
  });
  const hold = (Tsr: string, NotifyURL = `${site.origin}/?wc-api=delay`) =>
    ask('DelayIssue', delayed(Tsr, { DelayFlag: 1, DelayDay: 1, NotifyURL }));
  for (const address of [(await openSite()).origin, site.origin.replace('//', '//user@'), 'shop']) {
    expect((await hold('A', address)).RtnMsg).toContain('CALLBACK_ORIGINS');
  }
  for (const name of ['A', 'cancelled', 'dropped']) await hold(name);
  await ask('CancelDelayIssue', { Tsr: 'cancelled' });
  await shop.call(
    'DELETE',
    `/v1/drafts/${(await shop.get('/v1/drafts?orderId=dropped')).items[0].id}`,
  );

  site.answer = '0|';
  shop.setTime('2027-01-16T10:00:00+08:00');
  await shop.scheduler.run();
  await shop.listen();
  await expect
    .poll(() => site.calls.map((call) => call.inv_error && call.od_sob).sort())
    .toEqual(['A', 'dropped']);
  await shop.addTrack();
  const retries = () => shop.db('pgboss.job').where({ state: 'retry' });
  await expect.poll(async () => (await retries()).length).toBe(1);

  site.answer = '1|OK';
  await retries().update({ startAfter: new Date(0) });
  await expect
    .poll(async () => await shop.db('pgboss.job').whereNot({ state: 'completed' }))
    .toEqual([]);
  const { IIS_Mer_ID, IIS_Random_Number } = await ask('GetIssue', { RelateNumber: 'A' });
  const told = {
    path: '/?wc-api=delay',
    inv_mer_id: String(IIS_Mer_ID),
    od_sob: 'A',
    invoicenumber: 'AB10000000',
    invoicedate: '2027-01-16',
    invoicetime: '10:00:00',
    invoicecode: IIS_Random_Number,
  };
  expect(site.calls.slice(2, 4)).toEqual([told, told]);
});

it('keeps trying a trigger that found no number, with an alert', async () => {
  const { shop, ask, codeOf } = await openEcpayShop();
  await ask('DelayIssue', delayed('A'));
  const [track] = (await shop.get('/v1/tracks')).items;
  await shop.post(`/v1/tracks/${track.id}/stop`, { allocated: true });
  expect(await codeOf('TriggerIssue', { Tsr: 'A' })).toBe(5070350);
  await shop.scheduler.run();
  expect(await alertOf(shop, 'drafts_failed')).toMatchObject({ count: 1 });

  await shop.addTrack({ prefix: 'CD' });
  await shop.scheduler.run();
  expect(await ask('GetIssue', { RelateNumber: 'A' })).toMatchObject({ IIS_Number: 'CD10000000' });
});

it('lets our own API change and correct a sale without losing its carrier combination', async () => {
  const { shop, ask } = await openEcpayShop();
  const carried = { Print: 0, CarrierType: 3, CarrierNum: '/ABC+123' };
  await ask('DelayIssue', delayed('A', carried));
  await ask('DelayIssue', delayed('B', { ...carried, Donation: 1, LoveCode: '168001' }));
  const [combined, plain] = (await shop.get('/v1/drafts')).items;
  const codes = { carrierCode: '/ABC+123', donationCode: '168001' };
  const costing = (price: number) => sale({ ...codes, items: [line(price)] });

  expect((await shop.call('PUT', `/v1/drafts/${plain.id}`, costing(50))).statusCode).toBe(422);
  await shop.ask('PUT', `/v1/drafts/${combined.id}`, costing(50));
  const { id } = await shop.post(`/v1/drafts/${combined.id}/issue`);
  await shop.transmit();
  await shop.post(`/v1/invoices/${id}/annul`, { reason: '金額錯誤', corrected: costing(60) });
  await shop.transmit();
  await shop.transmit();
  expect(await shop.invoice(id)).toMatchObject({
    ...codes,
    totalAmount: 60,
    transmission: 'uploaded',
  });
});

it('keeps the phone and each line’s remark through our own API’s change and correction', async () => {
  const { shop, ask } = await openEcpayShop();
  const Items = [
    item(60, { ItemName: '紅茶', ItemRemark: '少冰' }),
    item(45, { ItemName: '綠茶', ItemRemark: '無糖' }),
  ];
  await ask('DelayIssue', delayed('A', { SalesAmount: 105, Items, CustomerPhone: '0912345678' }));
  const [draft] = (await shop.get('/v1/drafts')).items;
  const selling = (orderId: string, ...names: string[]) =>
    sale({ orderId, items: names.map((description) => line(50, { description })) });
  async function told(RelateNumber: string) {
    const { IIS_Customer_Phone, Items } = await ask('GetIssue', { RelateNumber });
    return [IIS_Customer_Phone, ...Items.map(({ ItemRemark }) => ItemRemark)];
  }

  await shop.ask('PUT', `/v1/drafts/${draft.id}`, selling('A', '蛋糕', '綠茶', '紅茶'));
  const { id } = await shop.post(`/v1/drafts/${draft.id}/issue`);
  expect(await told('A')).toEqual(['0912345678', '', '無糖', '少冰']);

  async function correct(corrected: object) {
    await shop.transmit();
    await shop.transmit();
    await shop.post(`/v1/invoices/${id}/annul`, { reason: '內容錯誤', corrected });
  }
  await correct(selling('A', '紅茶', '紅茶'));
  expect(await told('A')).toEqual(['0912345678', '少冰', '']);
  await correct(selling('B', '紅茶'));
  expect(await told('B')).toEqual(['', '']);
});
