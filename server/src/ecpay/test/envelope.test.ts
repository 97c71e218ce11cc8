import { expect, it } from 'vitest';
import { encrypt, envelopeOf, readData } from '../../../../dev/ecpay-client';
import { runCli } from '../../../../test/support/processes';
import { openShop } from '../../../../test/support/shop';
import { examine } from '../../doctor/doctor';
import { createServer } from '../../server';
import { readSettings } from '../../settings';
import { CALLS } from '../calls/calls';
import { connect, item, openEcpayShop, order } from './support';

it('takes an envelope as each client writes it', async () => {
  const { credentials, envelope, post, ask, ours } = await openEcpayShop();
  const data = order({
    Print: 0,
    CarrierType: 3,
    CarrierNum: '/AB+1234',
    InvoiceRemark: 'a b',
    Items: [item('105', { ItemWord: false, ItemRemark: null })],
  });
  const Data = encrypt(
    credentials,
    new URLSearchParams({ '': JSON.stringify(data) }).toString().slice(1),
  );
  const body = JSON.stringify({
    ...envelope({}),
    MerchantID: Number(credentials.merchantId),
    Data,
  });
  const reply = (
    await post('Issue', body, { 'content-type': 'application/x-www-form-urlencoded' })
  ).json();

  expect(reply).toMatchObject({
    MerchantID: credentials.merchantId,
    RpHeader: { Timestamp: 1799978400 },
  });
  const issued = readData(credentials, reply.Data);
  expect(issued).toMatchObject({
    RtnCode: 1,
    InvoiceNo: 'AB10000000',
    InvoiceDate: '2027-01-15+10:00:00',
  });
  expect(await ours(issued)).toMatchObject({
    carrierCode: '/AB+1234',
    remark: 'a b',
    randomCode: issued.RandomNumber,
    issuedBy: 'web cashier',
  });
  expect((await ask('AddInvoiceWordSetting', {})).RtnMsg).toContain('不支援');
});

it('gives one answer to all that does not decrypt or parse, and counts it as a wrong key', async () => {
  const { shop, credentials, envelope, post, issue } = await openEcpayShop();
  const good = envelope(order());
  const codeOf = async (changes: object) =>
    (await post('Issue', { ...good, ...changes })).json().TransCode;
  expect(await codeOf({ MerchantID: '2000132\0' })).toBe(115);
  expect(await codeOf({ RqHeader: { Timestamp: good.RqHeader.Timestamp - 601 } })).toBe(104);
  expect(await codeOf({ RqHeader: null })).toBe(104);
  expect(await codeOf({ Data: '' })).toBe(111);

  const flipped = (at: number) =>
    Buffer.from(good.Data, 'base64')
      .map((byte, index, { length }) => byte ^ Number(index === length - at))
      .toString('base64');
  const texts = [
    '{"a"',
    '%E4',
    '[]',
    'null',
    '{"MerchantID":"1"}',
    `{"Items":[${'0,'.repeat(100_001)}0]}`,
  ];
  const bad = [
    flipped(1),
    flipped(17),
    flipped(100),
    'AAAA',
    { Items: [] },
    encrypt({ ...credentials, hashKey: 'x'.repeat(16) }, '{}'),
    ...texts.map((text) => encrypt(credentials, text)),
  ];
  const replies = await Promise.all(bad.map((Data) => post('Issue', { ...good, Data })));
  expect([...new Set(replies.map(({ statusCode, body }) => statusCode + body))]).toEqual([
    expect.stringMatching(/^500.*"TransCode":110/),
  ]);
  expect((await post('Issue', '{', { 'content-type': 'application/json' })).json().TransCode).toBe(
    110,
  );

  for (let count = 17; count < 30; count++) expect(await codeOf({ Data: 'AAAA' })).toBe(110);
  expect((await post('Issue', { ...good, Data: 'AAAA' })).statusCode).toBe(429);
  expect(
    (await shop.call('GET', '/v1/health', undefined, { authorization: 'Bearer x' })).statusCode,
  ).toBe(429);
  expect(await issue()).toMatchObject({ InvoiceNo: 'AB10000000' });
});

it('keeps to our limits', async () => {
  const { ask, post, envelope } = await openEcpayShop();
  const lines = (count: number) => order({ SalesAmount: count, Items: Array(count).fill(item(1)) });
  expect((await ask('Issue', lines(9999))).RtnCode).toBe(1);
  expect((await ask('Issue', lines(10_000))).RtnMsg).toMatch(/Items.*太多.*9999/);
  const tooLarge = await post('Issue', { ...envelope({}), Data: 'A'.repeat(11e6) });
  expect([tooLarge.statusCode, tooLarge.json().TransMsg]).toEqual([
    413,
    expect.stringContaining('10 MB'),
  ]);
});

it('asks the roles that our own API does, and takes no odd value for a server fault', async () => {
  const { shop, ...cashier } = await openEcpayShop();
  const refusedTo = async ({ codeOf }) => {
    const codes = await Promise.all(Object.keys(CALLS).map((name) => codeOf(name, {})));
    return Object.keys(CALLS).filter((_, at) => codes[at] === 9100403);
  };
  expect(await refusedTo(await connect(shop, 'readonly'))).toEqual(
    Object.keys(CALLS).filter((name) => !/^(Get|Check)/.test(name)),
  );
  expect(await refusedTo(cashier)).toEqual(['VoidWithReIssue']);

  // The client's check of words fails on "try later".
  const usual = {
    ...(await cashier.issue()),
    Tsr: 'T',
    DelayFlag: 2,
    DelayDay: 0,
    AllowanceNo: '1',
    AllowanceAmount: 105,
    Reason: '退貨',
    SearchType: 0,
    InvoiceTag: 'OA',
    CustomerPhone: '0',
    BeginDate: '2027-01-01',
    EndDate: '2027-01-31',
    ShowingPage: 1,
    InvoiceYear: 116,
  };
  for (const odd of ['\0查無', 1e300]) {
    const changes = [
      { Items: [[[[[odd]]]]] },
      ...[...Object.keys(usual), 'RelateNumber', 'SalesAmount', 'Items'].map((name) => ({
        [name]: odd,
      })),
      ...Object.keys(item()).map((name) => ({ Items: [item(105, { [name]: odd })] })),
    ];
    for (const change of changes) {
      const names = Object.keys(CALLS).filter((name) => name !== 'Invalid');
      await Promise.all(names.map((name) => cashier.ask(name, order({ ...usual, ...change }))));
    }
  }
});

it('stores credentials encrypted, and names a SECRET_KEY that cannot read them', async () => {
  const shop = await openShop();
  const create = ['keys', 'create', 'web', '--role', 'cashier', '--ecpay', '--json'];
  const refused = await shop.call('POST', '/v1/keys', {
    name: 'web',
    role: 'cashier',
    ecpay: true,
  });
  expect(refused.json()).toMatchObject({
    code: 'setting_missing',
    detail: expect.stringContaining('SECRET_KEY'),
  });

  const [first, second] = ['11', '22'].map((byte) => ({ SECRET_KEY: byte.repeat(32) }));
  const made = JSON.parse((await runCli({ ...shop.env, ...first }, ...create)).output);
  expect(`${made.merchantId} ${made.hashKey} ${made.hashIV}`).toMatch(/^\d{7} \w{16} \w{16}$/);
  const visible = JSON.stringify([await shop.db('apiKeys'), await shop.get('/v1/keys')]);
  expect(visible).not.toMatch(RegExp(`${made.hashKey}|${made.hashIV}`));

  const { clock } = shop.context;
  const wrong = readSettings({ ...shop.env, ...second });
  await expect(createServer({ settings: shop.context.settings, clock })).rejects.toThrow(
    'SECRET_KEY is missing',
  );
  await expect(createServer({ settings: wrong, clock })).rejects.toThrow(
    /SECRET_KEY is not.*keys rotate web/,
  );
  expect((await examine(wrong, clock))['Stored secrets']).toMatchObject([{ verdict: 'fault' }]);

  const rotated = JSON.parse(
    (await runCli({ ...shop.env, ...second }, 'keys', 'rotate', 'web', '--json')).output,
  );
  await shop.restart(second);
  const transCode = async (credentials) =>
    (await shop.call('POST', '/B2CInvoice/Issue', envelopeOf(credentials, order(), clock()))).json()
      .TransCode;
  expect([await transCode(made), await transCode(rotated)]).toEqual([110, 1]);

  const [key] = (await shop.get('/v1/keys')).items;
  expect(key).toMatchObject({ merchantId: made.merchantId, lastUsedAt: clock().toISOString() });
  await shop.call('DELETE', `/v1/keys/${key.id}`);
  await expect.poll(() => transCode(rotated)).toBe(115);
});
