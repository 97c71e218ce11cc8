import { readdirSync, readFileSync, renameSync } from 'node:fs';
import { join } from 'node:path';
import { ENDPOINTS } from '@einvoice/core/api/endpoints';
import { unzipSync } from 'fflate';
import { describe, expect, it } from 'vitest';
import { bring, orderFile } from '../../../test/support/imports';
import { goOnline, issueWinner } from '../../../test/support/online';
import { refundOutside } from '../../../test/support/outside';
import { pdfText } from '../../../test/support/paper';
import { runCli } from '../../../test/support/processes';
import { addBranch, WITH_BRANCHES } from '../../../test/support/sellers';
import { openShop, sale, type TestShop } from '../../../test/support/shop';
import * as turnkey from '../transmission/test/support';

const env = { ...WITH_BRANCHES, EINVOICE_PLATFORM: 'test', SELLER_TAX_REGISTRATION: '123456789' };

const REFUND = { items: [{ seq: 1, amount: 1 }] };
const branchTrack = { period: '202702', prefix: 'AB', startNo: 10_000_500, endNo: 10_000_549 };

/** Leaves rows in every table. */
async function trade(shop: TestShop) {
  const business = await shop.issue({ type: 'B2B', buyerTaxId: '04595257', orderId: 'WEB-1' });
  const invoice = await issueWinner(shop);
  const offer = await shop.post(`/v1/invoices/${invoice.id}/offers`, REFUND);
  await shop
    .db('mailRefusals')
    .insert({ sellerId: 1, invoiceId: invoice.id, address: '', refusedAt: invoice.issuedAt });
  const print = await shop.post(`/v1/invoices/${invoice.id}/prints`, {});
  const allowance = await turnkey.refund(shop, invoice.id);
  const outside = await refundOutside(shop);
  await turnkey.voidIt(shop, (await shop.issue()).id);
  await turnkey.transmitTimes(shop, 2);
  shop.turnkey.rejectNext(turnkey.CERTIFICATE);
  await shop.issue();
  await shop.transmit();
  await turnkey.answerFor(shop, 'AB10000400');
  const [track] = (await shop.get('/v1/tracks')).items;
  await shop.post(`/v1/tracks/${track.id}/start`, { firstNo: 10_000_100 });
  await shop.post('/v1/periods/202702/close');
  await shop.transmit();
  shop.turnkey.summarise();
  await shop.scheduler.run();
  const [message] = await turnkey.messages(shop, 'state=failed');
  const [key] = (await shop.get('/v1/keys')).items;
  return {
    invoices: invoice,
    prints: print,
    allowances: allowance,
    tracks: track,
    messages: message,
    keys: key,
    products: await shop.post('/v1/products', { name: '拿鐵', price: 105 }),
    customers: { id: business.buyerTaxId },
    offers: offer,
    drafts: await shop.post('/v1/drafts', sale()),
    imports: await bring(shop, orderFile(['A-1,拿鐵,1,105'])),
    'outside-invoices': { id: outside.invoiceId },
    'print-batches': await shop.post('/v1/print-batches', {}),
  };
}

describe('a second seller', () => {
  it('has a column with no default in every table that holds its records', async () => {
    const { db } = await openShop();
    const unowned = await db.raw(`
      select table_name as name from information_schema.columns where table_schema = 'public' group by 1
      having not bool_or(column_name = 'seller_id' and is_nullable = 'NO' and column_default is null) order by 1`);
    expect(unowned.map(({ name }) => name).join()).toBe(
      'installation,knex_migrations,knex_migrations_lock,report_results,result_files,sellers,troubles',
    );
  });

  it("sees nothing of the first's trade on any route, and cannot reach its records", async () => {
    const shop = await openShop({ env: { ...env, ...(await goOnline()).env } });
    const branch = await addBranch(shop);
    const endpoints = Object.values(ENDPOINTS)
      .filter(({ sellers }) => sellers !== 'all')
      .map((endpoint) => ({
        ...endpoint,
        path: `/v1${endpoint.path.replace(':period', '202702')}`,
      }));
    const filters = [
      'q=AB1',
      'q=WEB',
      'q=0459',
      'orderId=WEB-1',
      'number=AB10000000',
      'period=202702',
      'status=voided',
      'mailRefused=true',
      'issuedBy=owner&type=B2B',
    ];
    const lists = endpoints
      .filter(({ method, path }) => method === 'GET' && !path.includes(':'))
      .map(({ path }) =>
        path.includes('exports') ? `${path}?from=2027-01-01&to=2027-12-31` : path,
      )
      .concat('/v1/periods/202702/draw')
      .concat(filters.map((filter) => `/v1/invoices?${filter}`));
    const look = async () => {
      const seen = {};
      for (const path of lists) {
        const { statusCode, body, rawPayload } = await branch.call('GET', path);
        expect(statusCode, path).toBe(200);
        seen[path] = path.endsWith('.zip') ? unzipSync(rawPayload) : body;
      }
      return {
        seen,
        gauges: (await branch.call('GET', '/metrics')).body,
      };
    };

    const before = await look();
    const records = await trade(shop);
    await branch.post('/v1/transmission/resend');
    expect(await look()).toEqual(before);
    expect(await turnkey.messages(shop, 'state=failed')).toHaveLength(1);
    expect(
      await branch.get(`/v1/transmission/messages?invoiceId=${records.invoices.id}`),
    ).toMatchObject({ items: [] });

    const bodies = {
      void: { reason: '打錯了' },
      annul: { reason: '打錯了' },
      allowances: REFUND,
      offers: REFUND,
      assign: { sellerTaxId: '12345675', booklets: 1 },
      'take-back': { booklets: 1 },
      settle: { as: 'uploaded', note: '查過了' },
    };
    for (const { method, path } of endpoints.filter(({ path }) => path.includes(':'))) {
      const url = path.replace(/([\w-]+)\/:\w+/g, (_, kind) => `${kind}/${records[kind].id}`);
      if (method === 'PUT') continue;
      const reply = await branch.call(
        method,
        url,
        method === 'POST' ? bodies[path.split('/').at(-1)] : undefined,
      );
      expect(reply.statusCode, `${method} ${path}`).toBe(404);
    }
    for (const { method, path } of [...endpoints, { method: 'GET', path: '/metrics' }]) {
      const reply = await branch.call(method, path, undefined, { 'x-seller': '12345675' });
      expect(reply.statusCode, `${method} ${path}`).toBe(403);
    }

    const firsts = () => Promise.all([shop.get('/v1/products'), shop.get('/v1/customers')]);
    const untouched = await firsts();
    const product = `/v1/products/${records.products.id}`;
    expect((await branch.call('PUT', product, { name: '茶', price: 1 })).statusCode).toBe(404);
    const draft = `/v1/drafts/${records.drafts.id}`;
    expect((await branch.call('PUT', draft, sale())).statusCode).toBe(404);
    const address = `/v1/invoices/${records.invoices.id}/winner/address`;
    expect((await branch.call('PUT', address, { recipient: '甲', address: '乙' })).statusCode).toBe(
      404,
    );
    await branch.call('PUT', `/v1/customers/${records.customers.id}`, { name: '分店的客戶' });
    expect((await branch.get('/v1/customers')).items).toMatchObject([{ name: '分店的客戶' }]);
    expect(await firsts()).toEqual(untouched);
  });

  it('has its own numbers, idempotency keys and closing, in ranges that no other seller has', async () => {
    const shop = await openShop({ env });
    const branch = await addBranch(shop);
    expect((await branch.call('POST', '/v1/invoices', sale())).json().code).toBe(
      'no_numbers_available',
    );
    const overlap = await branch.call('POST', '/v1/tracks', {
      ...branchTrack,
      startNo: 10_000_450,
    });
    expect(overlap.json().code).toBe('track_overlap');
    expect(overlap.body).not.toContain('AB10000000');

    await branch.post('/v1/tracks', branchTrack);
    const sell = async (seller) =>
      (await seller.call('POST', '/v1/invoices', sale(), { 'idempotency-key': '1001' })).json()
        .number;
    expect(await Promise.all([shop, branch, shop, branch].map(sell))).toEqual([
      'AB10000000',
      'AB10000500',
      'AB10000000',
      'AB10000500',
    ]);
    await shop.post('/v1/periods/202702/close');
    expect(await branch.post('/v1/invoices', sale())).toMatchObject({ number: 'AB10000501' });
    expect((await shop.get('/v1/periods/202702')).blankReports).toMatchObject([{ count: 499 }]);
  });

  it("shares Turnkey's folder: its files are recovered, and get their own verdicts", async () => {
    const shop = await openShop({ env });
    const branch = await addBranch(shop);
    await branch.post('/v1/tracks', branchTrack);
    const [ours, theirs] = [await shop.issue(), await branch.post('/v1/invoices', sale())];
    await shop.scheduler.run();
    const names = turnkey.offered(shop);
    const staging = turnkey.inFolder(shop, 'einvoice-staging');
    for (const name of names) renameSync(join(turnkey.source(shop), name), join(staging, name));
    expect(readFileSync(join(staging, names[1]), 'utf8')).toMatch(/04595257[^]*範例分店[^]*高雄市/);

    expect(await turnkey.takeFiles(shop)).toEqual(names);
    expect(readdirSync(staging)).toEqual([]);
    await turnkey.answerFor(shop, theirs.number);
    expect(await branch.get(`/v1/invoices/${theirs.id}`)).toMatchObject({
      transmission: 'uploaded',
    });
    expect(await shop.invoice(ours.id)).toMatchObject({ transmission: 'taken' });
    expect(await turnkey.alertOf(shop, 'unknown_number')).toBeUndefined();
  });

  it('keeps its own numbers through a restore', async () => {
    const shop = await openShop({ env });
    const branch = await addBranch(shop);
    await branch.post('/v1/tracks', branchTrack);
    await branch.post('/v1/invoices', sale());
    await shop.scheduler.run();
    for (const table of ['attempts', 'messages', 'events', 'invoices', 'tracks']) {
      await shop.db(table).whereNot({ sellerId: 1 }).delete();
    }
    expect((await branch.call('POST', '/v1/invoices', sale())).json().code).toBe('database_behind');

    expect((await runCli(shop.env, 'restore', 'reconcile')).output).toContain('F0401 AB10000500');
    expect(await branch.post('/v1/invoices', sale())).toMatchObject({ number: 'AB10000501' });
    expect((await shop.get('/v1/tracks')).items).toMatchObject([{ nextNo: 10_000_000 }]);
  });
});

describe("the seller's name and address", () => {
  const RENAMED = { SELLER_NAME: '改名咖啡', SELLER_ADDRESS: '臺中市搬家路3號' };
  const xmlOf = async (shop: TestShop, id: string) =>
    (await shop.call('GET', `/v1/transmission/messages/${id}/xml`)).body;
  const paper = async (shop: TestShop, path: string) =>
    pdfText((await shop.call('GET', `/v1/${path}.pdf`)).rawPayload);

  it('stay on a document as they were when it was issued', async () => {
    const shop = await openShop();
    const { id } = await shop.issue({ type: 'B2B', buyerTaxId: '04595257' });
    const earlier = await turnkey.refund(shop, id);
    await shop.restart(RENAMED);
    const later = await turnkey.refund(shop, id);

    for (const path of [
      `invoices/${id}/proof`,
      `invoices/${id}/a4`,
      `allowances/${earlier.id}/slip`,
    ]) {
      const text = await paper(shop, path);
      expect(text, path).toContain('範例咖啡');
      expect(text, path).not.toMatch(/改名|搬家/);
    }
    expect(await paper(shop, `allowances/${later.id}/slip`)).toContain('改名咖啡');
    const xmls = await Promise.all((await turnkey.messages(shop)).map((it) => xmlOf(shop, it.id)));
    expect(xmls.map((xml) => /改名[^]*搬家/.test(xml))).toEqual([false, false, true]);
  });

  it('are brought up to date by a resend and by an annulment', async () => {
    const shop = await openShop();
    const annulled = await shop.issue();
    await shop.transmit();
    shop.turnkey.rejectNext(turnkey.CERTIFICATE);
    const resent = await shop.issue();
    await shop.transmit();
    await shop.restart(RENAMED);
    await turnkey.annul(shop, annulled.id);
    await shop.post('/v1/transmission/resend');
    for (const { id } of [annulled, resent]) {
      expect(await paper(shop, `invoices/${id}/proof`)).toContain('改名咖啡');
      const last = (await turnkey.messages(shop, `invoiceId=${id}`)).at(-1);
      expect(await xmlOf(shop, last.id)).toContain('改名咖啡');
    }
  });
});
