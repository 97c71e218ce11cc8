import { expect, it, onTestFinished } from 'vitest';
import { startCodeCheck } from '../../../dev/code-check';
import { goOnline, MEMBER } from '../../../test/support/online';
import { line, openShop, sale, type TestShop } from '../../../test/support/shop';
import { createServer } from '../server';
import { alertOf } from '../transmission/test/support';

const hold = (shop: TestShop, rest = {}) => shop.post('/v1/drafts', sale(rest));
const read = (shop: TestShop, { id }) => shop.get(`/v1/drafts/${id}`);
const invoices = async (shop: TestShop) => (await shop.get('/v1/invoices?limit=200')).items;

it('holds a checked sale without a number, and issues what it says by then', async () => {
  const shop = await openShop();
  const draft = await hold(shop, { orderId: 'WEB-1' });
  expect(draft).toMatchObject({ state: 'held', invoiceId: null, totalAmount: 105, taxAmount: 5 });
  await shop.scheduler.run();
  expect(await invoices(shop)).toEqual([]);

  const path = `/v1/drafts/${draft.id}`;
  await shop.ask('PUT', path, sale({ orderId: 'WEB-1', items: [line(210)] }));
  shop.setTime('2027-01-20T12:00:00+08:00');
  const till = { authorization: `Bearer ${await shop.addKey('till', 'cashier')}` };
  const first = await shop.call('POST', `${path}/issue`, undefined, till);
  const again = await shop.call('POST', `${path}/issue`);
  expect([first.statusCode, again.statusCode]).toEqual([201, 200]);
  const invoice = {
    number: 'AB10000000',
    totalAmount: 210,
    issuedBy: 'till',
    issuedAt: '2027-01-20T04:00:00.000Z',
  };
  expect([first.json(), again.json()]).toMatchObject([invoice, invoice]);
  expect((await shop.get('/v1/drafts?orderId=WEB-1&state=issued')).items).toMatchObject([
    { invoiceId: first.json().id },
  ]);
  for (const reply of [await shop.call('DELETE', path), await shop.call('PUT', path, sale())]) {
    expect(reply.json()).toMatchObject({ code: 'draft_closed', invoiceNumber: 'AB10000000' });
  }
});

it('refuses what could not be issued, and takes a repeat for what it is', async () => {
  const authority = await startCodeCheck();
  onTestFinished(authority.close);
  const shop = await openShop({ env: authority.env });
  for (const [field, value] of [
    ['carrierCode', '/NOTREAL'],
    ['issueAt', '2027-01-20 10:00'],
    ['issueAt', '2037-01-20'],
    ['issuedAt', '2027-01-20'],
    ['items', []],
  ]) {
    const reply = await shop.call('POST', '/v1/drafts', sale({ [field]: value }));
    expect(reply.json()).toMatchObject({ status: 422, errors: [{ field }] });
  }

  const send = (rest = {}) =>
    shop.call('POST', '/v1/drafts', sale(rest), { 'idempotency-key': '1' });
  const replies = await Promise.all([send(), send(), send()]);
  expect(replies.map(({ statusCode }) => statusCode).sort()).toEqual([200, 200, 201]);
  const { id } = replies[0].json();
  expect((await send({ issueAt: '2027-02-01' })).json()).toMatchObject({
    code: 'idempotency_key_reused',
    draftId: id,
  });
  expect((await shop.get('/v1/drafts')).items).toMatchObject([{ id }]);
});

it('settles each draft one way, though two servers, calls, changes and drops all meet', async () => {
  const shop = await openShop();
  const other = await createServer(shop.context);
  onTestFinished(() => other.app.close());
  const drafts = await Promise.all(
    Array.from({ length: 30 }, (_, at) =>
      hold(shop, { orderId: `WEB-${at}`, issueAt: '2027-01-15' }),
    ),
  );
  const headers = { authorization: `Bearer ${shop.key}` };
  const races = drafts.map(async ({ id, orderId }, at) => {
    const url = `/v1/drafts/${id}`;
    const [meddling] = await Promise.all([
      at % 2
        ? shop.call('DELETE', url)
        : shop.call('PUT', url, sale({ orderId, items: [line(210)] })),
      other.app.inject({ method: 'POST', url: `${url}/issue`, headers }),
      shop.call('POST', `${url}/issue`),
    ]);
    if (meddling.statusCode === 204) return [];
    return [[orderId, meddling.statusCode === 200 ? 210 : 105]];
  });
  const [expected] = await Promise.all([
    Promise.all(races),
    shop.scheduler.run(),
    other.scheduler.run(),
  ]);
  const issued = (await invoices(shop)).map(({ orderId, totalAmount }) => [orderId, totalAmount]);
  expect(issued.sort()).toEqual(expected.flat().sort());
  expect((await shop.get('/v1/drafts?state=held')).items).toEqual([]);
});

it('issues at the set time, and raises an alert until it can', async () => {
  const shop = await openShop();
  const [draft, dropped, moved] = [
    await hold(shop, { issueAt: '2027-03-01' }),
    await hold(shop, { issueAt: '2027-03-01' }),
    await hold(shop),
  ];
  await shop.post(`/v1/drafts/${moved.id}/schedule`, { issueAt: '2027-02-28T23:59:00+08:00' });
  await shop.runUntil('2027-02-28T23:59:59+08:00');
  await shop.scheduler.run();
  expect(await invoices(shop)).toHaveLength(1);

  await shop.runUntil('2027-03-01T00:00:00+08:00');
  await shop.scheduler.run();
  expect(await alertOf(shop, 'drafts_failed')).toMatchObject({ count: 2, severity: 'critical' });
  await shop.call('DELETE', `/v1/drafts/${dropped.id}`);
  expect((await shop.get('/v1/drafts?failed=true')).items).toMatchObject([
    { id: draft.id, failure: { code: 'no_numbers_available' } },
  ]);

  await shop.addTrack({ prefix: 'CD' });
  await shop.scheduler.run();
  expect(await read(shop, draft)).toMatchObject({ invoiceNumber: 'CD10000000', failure: null });
  expect(await invoices(shop)).toHaveLength(2);
  expect(await alertOf(shop, 'drafts_failed')).toBeUndefined();
});

it('holds back an order that was invoiced by hand, or whose carrier has gone, and no other', async () => {
  const shop = await openShop({ env: (await goOnline()).env });
  const issueAt = '2027-01-16';
  const overtaken = await hold(shop, { issueAt, orderId: 'WEB-1' });
  const member = await hold(shop, { issueAt, ...MEMBER });
  await hold(shop, { issueAt: '2027-01-15', orderId: 'INSTALMENTS' });
  const second = await hold(shop, { issueAt, orderId: 'INSTALMENTS' });
  await shop.scheduler.run();
  const { number } = await shop.issue({ orderId: 'WEB-1' });
  const warned = { warnings: ['order_already_invoiced'] };
  expect(await read(shop, overtaken)).toMatchObject(warned);
  const edit = sale({ issueAt, orderId: 'WEB-1', remark: '改寄公司' });
  expect(await shop.ask('PUT', `/v1/drafts/${overtaken.id}`, edit)).toMatchObject(warned);
  await shop.issue({ orderId: 'DEPOSIT' });
  const balance = await hold(shop, { orderId: 'DEPOSIT' });
  await shop.ask('PUT', `/v1/drafts/${balance.id}`, sale({ issueAt, orderId: 'DEPOSIT' }));

  await shop.restart({ MEMBER_CARRIER_TYPE: '' });
  shop.setTime('2027-01-16T00:00:00+08:00');
  await shop.scheduler.run();
  expect((await read(shop, overtaken)).failure).toMatchObject({
    code: 'order_taken',
    invoiceNumber: number,
  });
  expect((await read(shop, member)).failure).toMatchObject({ errors: [{ field: 'carrierType' }] });
  for (const draft of [second, balance]) expect((await read(shop, draft)).state).toBe('issued');
  expect((await shop.post(`/v1/drafts/${overtaken.id}/issue`)).warnings).toEqual([
    'order_already_invoiced',
  ]);
});
