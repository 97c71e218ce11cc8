import { Readable } from 'node:stream';
import { expect, it, onTestFinished } from 'vitest';
import { hasAuthority, schemaErrors } from '../../../../test/support/authority';
import { MEMBER, openOnlineShop } from '../../../../test/support/online';
import { createServer } from '../../server';
import { alertOf, put, voidIt } from '../../transmission/test/support';
import { AFTER_DRAW, envelope, listXml, prizeEvents, row, upload, winners } from './support';

it('owes a proof only to a winner who has no other way to the prize', async () => {
  const shop = await openOnlineShop({ env: { CARRIER_COMBINATIONS: 'true' } });
  const card = (carrierTypeCode: string) => ({
    carrierTypeCode,
    carrierCode: '1',
    carrierHiddenCode: '2',
  });
  const cases = [
    ['voided', MEMBER, {}],
    ['proof', MEMBER, { prizeAmount: 10_000_000 }],
    ['proof', card('EG0999'), {}],
    ['paid', MEMBER, { paid: true }],
    ['carrier', MEMBER, { linked: true }],
    ['carrier', { carrierCode: '/ABC1234' }, {}],
    ['carrier', card('1K0001'), {}],
    ['carrier', { ...MEMBER, type: 'B2B', buyerTaxId: '04595257' }, {}],
    ['donated', { ...MEMBER, donationCode: '919' }, {}],
    ['donated', { donationCode: '919' }, {}],
    ['paper', {}, {}],
  ] as const;
  const invoices = await Array.fromAsync(cases, ([, sale]) => shop.issue(sale));
  await shop.transmit();
  await voidIt(shop, invoices[0].id);
  const files = shop.turnkey.draw(invoices.map(({ number }, at) => ({ number, ...cases[at][2] })));
  await shop.scheduler.run();

  expect(files.map((xml) => /<AwardListType>(.)/.exec(xml)[1])).toEqual(['A', 'X', 'Z', 'Y']);
  if (hasAuthority) expect(files.flatMap((xml) => schemaErrors('E0504', xml))).toEqual([]);
  expect(await winners(shop, 'period=202702')).toMatchObject(
    cases.map(([claim], at) => ({
      invoiceId: invoices[at].id,
      claim,
      needsProof: claim === 'proof',
      claimFrom: '2027-04-06',
      claimUntil: '2027-07-05',
    })),
  );
  expect(await prizeEvents(shop, invoices[1])).toEqual(['won']);
  for (const at of [0, 8, 9]) expect(await prizeEvents(shop, invoices[at])).toEqual([]);
  expect(await shop.get('/v1/periods/202702/draw')).toEqual({
    period: '202702',
    drawnOn: '2027-03-25',
    noticeDueAt: '2027-04-04T15:59:59.000Z',
    listedAt: '2027-01-15T02:00:00.000Z',
    // It came before the draw.
    awaitsList: true,
    winners: 11,
    prizeAmount: 10_002_000,
    tasks: { notify: 2, print: 2, post: 0, unknown: 0 },
  });
});

it('matches a row by its seller, period, date and random code, and not by its number alone', async () => {
  const shop = await openOnlineShop();
  const [ours, recoded, redated, others] = await Array.fromAsync(Array(4), () =>
    shop.issue(MEMBER),
  );
  const mainLast = (xml: string) => xml.replace(/(<Main>.*<\/Main>)(.*<\/Details>)/s, '$2$1');
  const file = envelope(
    mainLast(listXml([row(ours, { date: '20261115', prizeAmount: 1000 })], { period: '202612' })),
    mainLast(
      listXml([
        row({ number: ours.number }),
        row(recoded, { randomCode: recoded.randomCode === '1111' ? '2222' : '1111' }),
        row(redated, { date: '20270114', paid: true }),
      ]),
    ),
    listXml([row(others)], { sellerTaxId: '04595257' }),
  );
  put(shop, 'RecvTarget/E0504/E0504-4.1-12345675-20270329', file);
  await shop.scheduler.run();

  expect(await winners(shop)).toMatchObject([{ invoiceId: ours.id, prizeAmount: 200 }]);
  expect(await winners(shop, 'task=unknown&period=202702')).toMatchObject([
    { number: recoded.number, invoiceId: null, needsProof: false, owedElsewhere: true },
    { number: redated.number, invoiceId: null, owedElsewhere: false },
  ]);
  expect(await winners(shop, 'task=unknown')).toHaveLength(3);

  await upload(shop, listXml([row(recoded), row(ours, { date: '20270114', paid: true })]));
  expect(await winners(shop, 'task=print')).toHaveLength(2);
  expect(await prizeEvents(shop, recoded)).toEqual(['won by owner']);
});

it('keeps the safer claim and the larger prize, and announces no prize that has lapsed', async () => {
  const shop = await openOnlineShop();
  const [first, second, voided, late] = await Array.fromAsync(Array(4), () => shop.issue(MEMBER));
  await upload(
    shop,
    listXml([row(first, { paid: true }), row(second, { prizeAmount: 1000 }), row(voided)]),
  );
  await voidIt(shop, voided.id);
  const again = listXml([row(first, { prizeAmount: 500 }), row(second, { donated: true })]);
  expect((await upload(shop, again)).json()).toEqual({
    periods: ['202702'],
    added: 0,
    changed: 2,
    repeated: 0,
  });
  shop.setTime('2027-07-06T00:00:00+08:00');
  await upload(shop, listXml([row(late), row(late)]));

  expect(await winners(shop)).toMatchObject([
    { claim: 'paid', prizeAmount: 500 },
    { claim: 'donated', prizeAmount: 1000 },
    { claim: 'voided' },
    { claim: 'proof', needsProof: false },
  ]);
  expect(await winners(shop, 'task=print')).toEqual([]);
  expect(await shop.get('/v1/periods/202702/draw')).toMatchObject({
    winners: 4,
    prizeAmount: 1900,
  });
  expect(await prizeEvents(shop, first)).toEqual(['won by owner', 'changed by owner']);
  expect(await prizeEvents(shop, late)).toEqual([]);
});

it('stores a long list once, though it is broken off and then read by two servers', async () => {
  const shop = await openOnlineShop({ env: { LOG_LEVEL: 'silent' } });
  const other = await createServer(shop.context);
  onTestFinished(() => other.app.close());
  const [first, last] = [await shop.issue(MEMBER), await shop.issue(MEMBER)];
  const strangers = Array.from({ length: 2100 }, (_, at) =>
    row({ number: `CD${10_000_000 + at}` }),
  );
  const list = listXml([row(first), ...strangers, row(last)]);
  await shop.runUntil(AFTER_DRAW);
  put(shop, 'Unpack/BAK/E0504/list.xml', list);

  await shop.db.raw(`alter table winners add constraint fault check (number <> '${last.number}')`);
  await shop.scheduler.run();
  expect(await shop.get('/v1/periods/202702/draw')).toMatchObject({ winners: 1, awaitsList: true });
  await shop.db.raw('alter table winners drop constraint fault');

  const [, ...replies] = await Promise.all([
    other.scheduler.run(),
    upload(shop, list),
    upload(shop, list),
  ]);
  expect(replies.map(({ statusCode }) => statusCode)).toEqual([200, 200]);
  expect(await shop.get('/v1/periods/202702/draw')).toMatchObject({
    winners: 2,
    awaitsList: false,
    tasks: { print: 2, unknown: 2100 },
  });
  expect(await shop.db('events').where({ subject: 'prize' })).toHaveLength(2);
});

it('reads the lists that earlier releases passed over', async () => {
  const shop = await openOnlineShop();
  for (const unreadKind of ['E0504', 'unnoted']) {
    const path = `Unpack/BAK/${unreadKind.length}.xml`;
    put(shop, path, listXml([row(await shop.issue(MEMBER))]));
    await shop
      .db('resultFiles')
      .insert({ path, unreadKind, version: '', stuck: false, readAt: AFTER_DRAW });
  }
  await shop.scheduler.run();
  expect(await winners(shop, 'task=print')).toHaveLength(2);
  expect(await shop.db('resultFiles').whereNotNull('unreadKind')).toEqual([]);
});

it('names what is wrong with a file, and takes none of it', async () => {
  const shop = await openOnlineShop();
  const list = listXml([
    row(await shop.issue(MEMBER)),
    row({ number: 'CD00000001' }, { prizeAmount: 4000, paid: true }),
  ]);
  const badLastRow = list.replace('>4000<', '>4,000<');
  const faults = [
    ['', 'not XML'],
    [list.slice(0, -5), 'not all of it'],
    [badLastRow, 'Row 2 has PrizeAmount "4,000", which must be whole dollars'],
    [list.replace('>4000<', '>0<'), 'more than 0'],
    [envelope(list, list.replace('CD00000001', 'CD1')), 'Row 4 has InvoiceNumber "CD1"'],
    [list.replace('<DepositMark>Y</DepositMark>', ''), 'Row 2 has no DepositMark'],
    [list.replace(/<YearMonth>.*/, ''), 'The list has no YearMonth'],
    [list.replace('1160705', '1160231'), 'RecAwardEnd "1160231"'],
    [list.replace(/<Details>.*<\/Details>/s, ''), 'has no PrizeInvoice'],
    ['<html/>', 'no list of winners'],
    [list.replaceAll('12345675', '04595257'), 'no winner of the seller 12345675'],
  ];
  for (const [file, cause] of faults) {
    expect((await upload(shop, file)).json()).toMatchObject({
      status: 422,
      detail: expect.stringContaining(cause),
    });
  }
  put(shop, 'Unpack/BAK/any.xml', badLastRow);
  await shop.transmit();
  expect((await alertOf(shop, 'winner_list_unreadable')).message).toMatch(
    /any\.xml: Row 2 has PrizeAmount/,
  );
  expect(await shop.get('/v1/periods/202702/draw')).toMatchObject({ winners: 0, listedAt: null });

  put(shop, 'Unpack/BAK/any.xml', list);
  await shop.scheduler.run();
  expect(await alertOf(shop, 'winner_list_unreadable')).toBeUndefined();
  expect(await winners(shop)).toHaveLength(1);
});

it('takes an upload that is larger than any other body, up to its own limit', async () => {
  const shop = await openOnlineShop();
  const rows = Array.from({ length: 20 }, (_, at) => row({ number: `CD${10_000_000 + at}` }));
  const list = listXml(rows).replaceAll('<Seller>', `<!--${' '.repeat(2 ** 20)}--><Seller>`);
  const send = (body: string, headers: object) =>
    shop.call('POST', '/v1/winners/import', Readable.from(Buffer.from(body)), {
      'content-type': 'text/xml; charset=utf-8',
      ...headers,
    });

  expect((await send(list, { 'transfer-encoding': 'chunked' })).json()).toMatchObject({
    added: 20,
  });
  expect((await send('<', { 'content-length': 200 * 2 ** 20 + 1 })).json()).toMatchObject({
    status: 413,
    detail: 'The file is larger than 200 MB.',
  });
});
