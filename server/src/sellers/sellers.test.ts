import { parse } from 'csv-parse/sync';
import { strFromU8, unzipSync } from 'fflate';
import { expect, it } from 'vitest';
import { goOnline, MEMBER } from '../../../test/support/online';
import { pngPicture, scan } from '../../../test/support/paper';
import { openPrintShop } from '../../../test/support/print-shop';
import { runCli } from '../../../test/support/processes';
import { openWebhookReceiver } from '../../../test/support/receivers';
import {
  addBranch,
  addKeyForAll,
  BRANCH,
  seenWith,
  WITH_BRANCHES,
} from '../../../test/support/sellers';
import { line, openShop, sale } from '../../../test/support/shop';
import { qrHead } from '../proofs/codes/qr-text';
import { createServer } from '../server';

const HEAD = '12345675';
const env = WITH_BRANCHES;
const TRACK = { period: '202702', prefix: 'CD', startNo: 20_000_000, endNo: 20_000_499 };
const PATH = `/v1/sellers/${BRANCH.taxId}`;

const codeOf = async (reply) => (await reply).json().code;

it('asks a key for all sellers which one it means, once there are several', async () => {
  const shop = await openShop({ env });
  const group = await addKeyForAll(shop);
  const first = await group.issue();
  const added = await group.post('/v1/sellers', {
    ...BRANCH,
    taxId: ' ０4595257',
    name: ' 範例分店 ',
  });
  expect(added).toMatchObject({ taxId: BRANCH.taxId, name: BRANCH.name, headTaxId: HEAD });

  expect(await codeOf(group.call('POST', '/v1/invoices', sale()))).toBe('seller_required');
  expect(await codeOf(group.at('04595252').call('GET', '/v1/health'))).toBe('not_found');
  const branch = group.at(BRANCH.taxId);
  expect(await branch.get('/v1/health')).toMatchObject({
    sellerName: BRANCH.name,
    allSellers: true,
  });
  expect(await codeOf(branch.call('GET', `/v1/invoices/${first.id}`))).toBe('not_found');
  expect((await shop.get('/v1/sellers')).items).toMatchObject([{ taxId: HEAD, isFirst: true }]);
  const everything = JSON.stringify([
    added,
    await group.get('/v1/sellers'),
    await shop.db('sellers'),
  ]);
  expect(everything).not.toMatch(RegExp(`${BRANCH.qrAesKey}|${shop.env.QR_AES_KEY}`, 'i'));
});

it('names what is wrong with a seller, and adds none', async () => {
  const shop = await openShop();
  const group = await addKeyForAll(shop);
  expect((await group.call('POST', '/v1/sellers', BRANCH)).json().detail).toContain('SECRET_KEY');
  await shop.restart(env);
  const wrong = {
    taxId: '12345678',
    headTaxId: '1',
    name: ' ',
    qrAesKey: 'abc',
    taxRegistration: '1',
    printers: ['x'],
    memberCarrierType: 'EJ0185',
  };
  const { errors } = (await group.call('POST', '/v1/sellers', { ...BRANCH, ...wrong })).json();
  expect(errors.map(({ field }) => field)).toEqual(Object.keys(wrong));
  expect(await codeOf(group.call('POST', '/v1/sellers', { ...BRANCH, taxId: HEAD }))).toBe(
    'seller_exists',
  );
  expect(await codeOf(group.call('PUT', `/v1/sellers/${HEAD}`, {}))).toBe('seller_is_first');
  expect((await group.get('/v1/sellers')).items).toHaveLength(1);
});

it("issues under a seller's own key, carrier and printers, and names it in mail and webhooks", async () => {
  const [online, receiver] = await Promise.all([goOnline(), openWebhookReceiver()]);
  const shop = await openPrintShop({
    env: { ...env, ...online.env, ...receiver.env },
    now: new Date().toISOString(),
  });
  const group = await addKeyForAll(shop);
  await group.post('/v1/sellers', BRANCH);
  const branch = group.at(BRANCH.taxId);
  const { features, currentPeriod } = await branch.get('/v1/health');
  expect(features).toMatchObject({ memberCarrier: false, printers: [] });
  expect((await branch.call('POST', '/v1/drawer', { printer: 'counter' })).statusCode).toBe(422);

  await group.call('PUT', PATH, { memberCarrierType: 'EJ0001', printers: ['counter'] });
  expect((await branch.call('POST', '/v1/drawer', { printer: 'counter' })).statusCode).toBe(204);
  await branch.post('/v1/tracks', { ...TRACK, period: currentPeriod });
  const invoice = await branch.issue(MEMBER);
  expect(invoice.carrierTypeCode).toBe('EJ0001');
  const proof = await branch.call('GET', `/v1/invoices/${invoice.id}/proof.png`);
  expect((await scan(pngPicture(proof.rawPayload))).qrCodes[0]).toContain(
    qrHead(invoice, BRANCH.taxId, BRANCH.qrAesKey),
  );

  await shop.listen();
  await expect.poll(() => receiver.calls[0]?.data.sellerTaxId).toBe(BRANCH.taxId);
  await expect.poll(() => online.sink.mails[0]?.subject).toContain(BRANCH.name);
});

it("keeps the keys for all sellers out of one seller's reach", async () => {
  const shop = await openShop({ env });
  const [group, branch] = [await addKeyForAll(shop), await addBranch(shop)];
  const head = group.at(HEAD);
  const [forAll, own] = (await head.get('/v1/keys')).items;
  expect([forAll.allSellers, own.allSellers]).toEqual([true, undefined]);
  expect((await shop.get('/v1/keys')).items).toMatchObject([{ id: own.id }]);
  expect(await codeOf(shop.call('POST', `/v1/keys/${forAll.id}/rotate`))).toBe('not_found');
  expect(await codeOf(shop.call('DELETE', `/v1/keys/${forAll.id}`))).toBe('not_found');

  const make = (by, rest) =>
    codeOf(by.call('POST', '/v1/keys', { name: 'new', role: 'admin', ...rest }));
  expect(await make(shop, { allSellers: true })).toBe('forbidden');
  expect(await make(head, { allSellers: true, ecpay: true })).toBe('invalid_input');
  expect(await make(branch, { name: forAll.name })).toBe('key_name_taken');
  expect(await make(branch, { name: 'till', role: 'cashier' })).toBeUndefined();
  expect(await make(head, { name: 'till', allSellers: true })).toBe('key_name_taken');
  expect(await make(head, { name: 'till' })).toBeUndefined();

  expect(await codeOf(head.call('DELETE', `/v1/keys/${forAll.id}`))).toBe('last_admin_key');
  const manager = (await branch.get('/v1/keys')).items.at(-1);
  expect((await group.at(BRANCH.taxId).call('DELETE', `/v1/keys/${manager.id}`)).statusCode).toBe(
    204,
  );
});

it('retires a seller that has records, and deletes only one that has none', async () => {
  const shop = await openShop({ env });
  const group = await addKeyForAll(shop);
  const mistyped = await addBranch(shop);
  await shop.transmit();
  expect((await group.call('DELETE', PATH)).statusCode).toBe(204);
  expect(await codeOf(mistyped.call('GET', '/v1/health'))).toBe('unauthorized');

  await group.post('/v1/sellers', BRANCH);
  const branch = group.at(BRANCH.taxId);
  await branch.post('/v1/tracks', { ...TRACK, endNo: TRACK.startNo });
  const sell = (key: string) =>
    branch.call('POST', '/v1/invoices', sale(), { 'idempotency-key': key });
  const { id } = (await sell('1')).json();
  expect(await codeOf(group.call('DELETE', PATH))).toBe('seller_has_records');

  await group.post(`${PATH}/retired`);
  expect([await codeOf(sell('2')), (await sell('1')).json().id]).toEqual(['seller_retired', id]);
  expect(
    (await branch.post(`/v1/invoices/${id}/allowances`, { items: [{ seq: 1, amount: 21 }] }))
      .status,
  ).toBe('issued');
  expect((await branch.get('/v1/alerts')).items).toEqual([]);
  await group.call('DELETE', `${PATH}/retired`);
  expect(await codeOf(sell('2'))).toBe('no_numbers_available');
});

it("gives a bookkeeper every seller's standing, and all their files at once", async () => {
  const shop = await openShop({ env });
  const [bookkeeper, branch] = [
    await addKeyForAll(shop, 'readonly'),
    await addBranch(shop, { name: '=分店' }),
  ];
  await branch.post('/v1/tracks', { ...TRACK, firstNo: TRACK.startNo + 2 });
  await Promise.all([shop.issue(), branch.issue({ items: [line(2100)] })]);

  expect((await bookkeeper.get('/v1/sellers/overview')).items).toMatchObject([
    {
      taxId: HEAD,
      today: { netAmount: 105 },
      numbersLeft: 499,
      alerts: { critical: 0, warning: 1 },
    },
    {
      name: '=分店',
      current: { period: '202702', totalAmount: 2100 },
      alerts: { warning: 0 },
      previous: null,
    },
  ]);
  const files = unzipSync(
    (await bookkeeper.call('GET', '/v1/sellers/periods/202702/files.zip')).rawPayload,
  );
  expect(Object.keys(files)).toHaveLength(8);
  expect(strFromU8(files['04595257/04595257.TXT'])).toMatch(/^35987654321.*04595257CD20000002/);
  expect(strFromU8(files[`${HEAD}/invoices-202702.csv`])).toContain('AB10000000');
  expect(parse(files['summary-202702.csv'], { columns: true, bom: true })).toMatchObject([
    { '媒體申報檔 Filing file': expect.stringContaining('缺少稅籍編號'), '代號 Box 6': '5' },
    {
      '營業人 Seller': "'=分店",
      '代號 Box 6': '100',
      '未計入的號碼（其他系統使用或還原時遺失） Numbers used elsewhere': '2',
    },
  ]);
  const { headers } = await branch.call('GET', '/v1/periods/202702/invoices.csv');
  expect(headers['content-disposition']).toContain('"04595257-invoices-202702.csv"');
});

it('is managed from the command line, which also recovers from a lost SECRET_KEY', async () => {
  const shop = await openShop({ env });
  const cli = async (command: string, more = {}) =>
    (await runCli({ ...shop.env, ...more }, ...command.split(' '))).output;
  const { taxId, name, address, qrAesKey } = BRANCH;
  expect(
    await cli(`sellers add ${taxId} --name ${name} --address ${address} --qr-aes-key ${qrAesKey}`),
  ).toContain('Added');
  const { key } = JSON.parse(await cli(`keys create owner --seller ${taxId} --json`));
  expect(
    (await seenWith(shop, { authorization: `Bearer ${key}` }).get('/v1/health')).sellerName,
  ).toBe(name);

  const start = (secretKey) =>
    createServer({ ...shop.context, settings: { ...shop.context.settings, secretKey } });
  const renewed = { SECRET_KEY: 'ab'.repeat(32) };
  await expect(start(null)).rejects.toThrow('SECRET_KEY is missing');
  await expect(start(renewed.SECRET_KEY)).rejects.toThrow(`sellers change ${taxId}`);
  expect(await cli('doctor', renewed)).toMatch(/FAULT +Stored secrets +SECRET_KEY is not the one/);
  await cli(`sellers change ${taxId} --qr-aes-key ${qrAesKey}`, renewed);
  await shop.restart(renewed);
  expect(await cli('doctor')).toMatch(RegExp(`reads them all.*Tracks +${taxId}: `, 's'));
});

it('lets no branch be a head office', async () => {
  const shop = await openShop({ env });
  const group = await addKeyForAll(shop);
  const faultOf = async (method, url, body) => (await group.call(method, url, body)).json().errors;
  const refused = [{ field: 'headTaxId', code: 'not_allowed' }];
  const third = { ...BRANCH, taxId: '04595252', headTaxId: BRANCH.taxId };
  await group.post('/v1/sellers', BRANCH);
  expect(await faultOf('POST', '/v1/sellers', third)).toMatchObject(refused);

  await group.call('PUT', PATH, { headTaxId: null });
  await group.post('/v1/sellers', third);
  expect(await faultOf('PUT', PATH, { headTaxId: HEAD })).toMatchObject(refused);
  expect(await faultOf('PUT', PATH, { name: '範例總店' })).toBeUndefined();
});
