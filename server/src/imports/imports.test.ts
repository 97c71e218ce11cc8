import { parse } from 'csv-parse/sync';
import { expect, it, onTestFinished } from 'vitest';
import { startCodeCheck } from '../../../dev/code-check';
import { startMailSink } from '../../../dev/mail-sink';
import { answer, bring, confirm, orderFile, ordersOf } from '../../../test/support/imports';
import { openShop, sale, type TestShop } from '../../../test/support/shop';
import { noteSelling } from '../invoices/issuing/rush';
import { createServer } from '../server';
import { alertOf, voidIt } from '../transmission/test/support';
import { issueImports } from './issuing';

const manyOrders = (count: number) =>
  orderFile(Array.from({ length: count }, (_, at) => `A-${at},拿鐵,1,105`));
const read = (shop: TestShop, { id }) => shop.get(`/v1/imports/${id}`);
const invoicedOrders = async (shop: TestShop) =>
  (await shop.db('invoices').orderBy('number')).map(({ orderId }) => orderId);

it('previews without drawing a number, issues the ready orders, and says why the rest have none', async () => {
  const authority = await startCodeCheck();
  onTestFinished(authority.close);
  const shop = await openShop({ env: authority.env });
  await shop.issue({ orderId: 'OLD' });
  await voidIt(shop, (await shop.issue({ orderId: 'VOIDED' })).id);
  await shop.post('/v1/drafts', sale({ orderId: 'HELD' }));
  const preview = await bring(
    shop,
    orderFile([
      'NEW,拿鐵,2,105',
      'BAD,拿鐵,1,105',
      'NEW,蛋糕,1,90',
      'BAD,蛋糕,0,90',
      'OLD,拿鐵,1,105',
      'HELD,拿鐵,1,105',
      'VOIDED,拿鐵,1,100',
      'LATE,拿鐵,1,50',
      '=1+1,拿鐵,1,20,,,,/NOTREAL',
    ]),
  );
  expect(preview).toMatchObject({
    state: 'previewed',
    ready: 4,
    skipped: 2,
    faulty: 1,
    issued: 0,
    voidedBefore: 1,
    totalAmount: 470,
    errors: [{ row: 5, field: '數量' }],
  });
  expect((await shop.issue({ orderId: 'LATE' })).number).toBe('AB10000002');
  for (const outdated of ['ready=5&totalAmount=470', 'ready=4&totalAmount=410']) {
    const refused = await shop.call('POST', `/v1/imports/${preview.id}/issue?${outdated}`);
    expect(refused.json().code).toBe('import_not_ready');
  }

  const done = await confirm(shop, preview);
  expect(done).toMatchObject({
    state: 'done',
    ready: 0,
    skipped: 3,
    faulty: 2,
    issued: 2,
    totalAmount: 400,
  });
  expect(done.errors[1]).toMatchObject({ row: 10, field: '載具號碼', code: 'code_not_found' });
  expect(await confirm(shop, preview)).toEqual(done);
  const result = await shop.call('GET', `/v1/imports/${done.id}/result.csv`);
  expect(parse(result.body, { from: 2 }).map((row) => row.slice(0, 3).join())).toEqual([
    'NEW,AB10000003,已開立',
    'BAD,,資料有誤',
    'OLD,AB10000000,略過',
    'HELD,,略過',
    'VOIDED,AB10000004,已開立',
    'LATE,AB10000002,與發票不符',
    "'=1+1,,資料有誤",
  ]);
  expect((await shop.call('DELETE', `/v1/imports/${done.id}`)).json().code).toBe(
    'import_not_ready',
  );
  expect(await shop.db('imports')).toMatchObject([{ bytes: null }]);
});

it('tells of skipped orders that are not what their invoices say', async () => {
  const shop = await openShop();
  const file = (...rows: string[]) =>
    ['訂單編號,品名,數量,單價,買方信箱,訂單狀態', ...rows].join('\n');
  const asked = await bring(
    shop,
    file(...[1, 2, 3, 4, 5, 6, 7, 8].map((id) => `${id},茶,2,100,a@example.com`)),
  );
  const first = await answer(shop, asked, { ...asked.file?.choices });
  const next = file(
    '1,茶,2,100,a@example.com',
    '2,茶,3,100',
    '3,餅,2,100',
    '4,茶,2,100,b@example.com',
    '5,茶,2,100,,已取消',
    '6,茶,2,100,,部分退款',
    '7,茶,2,100,,部分退款',
    '8,茶,1,100',
  );
  const early = await bring(shop, next);
  await confirm(shop, first);
  for (const { invoiceId } of (await ordersOf(shop, first)).slice(-2))
    await shop.post(`/v1/invoices/${invoiceId}/allowances`, { items: [{ seq: 1, amount: 100 }] });
  const causesIn = async (found) =>
    (await ordersOf(shop, found))
      .map(({ state, errors }) => (state === 'differing' ? errors[0].cause : state))
      .join();

  const late = await bring(shop, next);
  expect(late).toMatchObject({ ready: 0, skipped: 8, differing: 5, faulty: 0, errors: [] });
  expect(await causesIn(late)).toBe(
    'skipped,other_total,other_content,other_content,called_off,called_off,skipped,skipped',
  );
  expect(await confirm(shop, early)).toMatchObject({ state: 'done', issued: 0, differing: 3 });
  const result = await shop.call('GET', `/v1/imports/${early.id}/result.csv`);
  expect(result.body).toMatch(/2,AB10000001,與發票不符,.*300 元.*200 元/);
});

it('sees no difference where the file still has a slip that was mended here', async () => {
  const sink = await startMailSink();
  onTestFinished(() => sink.close());
  const shop = await openShop({ env: sink.env });
  const file = (email: string) =>
    `訂單編號,品名,數量,單價,買方信箱\n1,茶,1,100,${email}\n2,茶,1,100,${email}`;
  const first = await confirm(shop, await bring(shop, file('slip@example.com')));
  const [mailed, corrected] = (await ordersOf(shop, first)).map(({ invoiceId }) => invoiceId);
  await shop.transmit();
  const buyerEmail = 'right@example.com';
  await shop.call('POST', `/v1/invoices/${mailed}/mail`, { to: buyerEmail });
  const items = [{ description: '餅', quantity: 1, unitPrice: 90 }];
  await shop.ask('POST', `/v1/invoices/${corrected}/annul`, {
    reason: '打錯',
    corrected: { type: 'B2C', orderId: '2', buyerEmail, items },
  });

  expect(await bring(shop, file('slip@example.com'))).toMatchObject({ skipped: 2, differing: 0 });
  expect(await bring(shop, file('other@example.com'))).toMatchObject({ skipped: 2, differing: 2 });
});

it('gives an order one invoice, though two servers issue two imports of it at once', async () => {
  const shop = await openShop();
  const other = await createServer(shop.context);
  onTestFinished(() => other.app.close());
  const twins = [await bring(shop, manyOrders(250)), await bring(shop, manyOrders(250))];
  for (const { id } of twins) await shop.post(`/v1/imports/${id}/issue`);

  const pass = { thorough: true, signal: new AbortController().signal };
  await Promise.all([shop, other].map(({ context }) => issueImports(context, pass)));
  const [first, second] = await Promise.all(twins.map((twin) => read(shop, twin)));
  expect([first, second]).toMatchObject([{ state: 'done' }, { state: 'done' }]);
  expect([first.issued + second.issued, first.skipped + second.skipped]).toEqual([250, 250]);
  const orders = await invoicedOrders(shop);
  expect([orders.length, new Set(orders).size]).toEqual([250, 250]);
});

it.for(['carries on', 'is stopped'])(
  'knows the invoices that a crash left unrecorded, and %s',
  async (then) => {
    const shop = await openShop({ env: { LOG_LEVEL: 'silent' } });
    await shop.addTrack({ startNo: 10_000_500, endNo: 10_001_499 });
    const preview = await bring(shop, manyOrders(1050));
    await shop.db.raw("alter table import_orders add constraint crash check (state <> 'issued')");
    expect(await confirm(shop, preview)).toMatchObject({ state: 'issuing', issued: 0 });
    const before = (await invoicedOrders(shop)).length;
    expect(before).toBeGreaterThan(0);
    expect(before).toBeLessThan(1050);

    await shop.db.raw('alter table import_orders drop constraint crash');
    await shop.restart();
    if (then === 'is stopped') await shop.post(`/v1/imports/${preview.id}/stop`);
    await shop.scheduler.run();
    const issued = then === 'is stopped' ? before : 1050;
    expect(await read(shop, preview)).toMatchObject({
      state: 'done',
      issued,
      skipped: 1050 - issued,
    });
    expect(await invoicedOrders(shop)).toEqual(
      Array.from({ length: issued }, (_, at) => `A-${at}`),
    );
    expect((await ordersOf(shop, preview))[0].invoiceNumber).toBe('AB10000000');
  },
);

it('has little to repeat after a crash, while tills slow it down', async () => {
  const shop = await openShop({ env: { LOG_LEVEL: 'silent' } });
  const preview = await bring(shop, manyOrders(200));
  await shop.db.raw("alter table import_orders add constraint crash check (state <> 'issued')");
  noteSelling(shop.context);
  const tills = setInterval(() => noteSelling(shop.context), 50);
  onTestFinished(() => clearInterval(tills));

  expect(await confirm(shop, preview)).toMatchObject({ state: 'issuing', issued: 0 });
  expect(await invoicedOrders(shop)).toHaveLength(128);
});

it('waits with an alert when the numbers run out, and goes on by itself', async () => {
  const shop = await openShop({ track: false });
  await shop.addTrack({ endNo: 10_000_049 });
  const stalled = await confirm(shop, await bring(shop, manyOrders(60)));
  expect(stalled).toMatchObject({
    state: 'issuing',
    issued: 50,
    failure: { code: 'no_numbers_available' },
  });
  expect(await alertOf(shop, 'import_stalled')).toMatchObject({ count: 10 });

  await shop.addTrack({ prefix: 'CD' });
  await shop.scheduler.run();
  expect(await read(shop, stalled)).toMatchObject({ state: 'done', issued: 60, failure: null });
  expect(await alertOf(shop, 'import_stalled')).toBeUndefined();
});

it('starts work without waiting for a poll, and forgets a preview that nobody confirms', async () => {
  const shop = await openShop({ env: { TURNKEY_POLL_MS: '3600000' } });
  await shop.listen();
  const upload = (file) =>
    shop.call('POST', '/v1/imports?name=一月.csv', file, { 'content-type': 'text/csv' });
  expect((await upload('')).json()).toMatchObject({ status: 422, errors: [{ field: 'file' }] });
  expect((await upload(Buffer.alloc(20 * 2 ** 20 + 1))).statusCode).toBe(413);
  const made = (await upload(manyOrders(1))).json();
  await expect.poll(() => read(shop, made)).toMatchObject({ name: '一月.csv', state: 'previewed' });

  shop.setTime('2027-01-22T10:00:01+08:00');
  await shop.scheduler.run();
  expect((await shop.get('/v1/imports')).items).toEqual([]);
  expect(await shop.db('importOrders')).toEqual([]);
});
