import { expect, it } from 'vitest';
import { hasAuthority, schemaErrors } from '../../../../test/support/authority';
import { MEMBER, openOnlineShop } from '../../../../test/support/online';
import { voidIt } from '../../transmission/test/support';
import { prizeEvents, winners } from './support';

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
  expect(await shop.get('/v1/periods/202702/draw')).toEqual({
    period: '202702',
    drawnOn: '2027-03-25',
    noticeDueAt: '2027-04-04T15:59:59.000Z',
    listedAt: '2027-01-15T02:00:00.000Z',
    awaitsList: false,
    winners: 11,
    prizeAmount: 10_002_000,
    tasks: { notify: 2, print: 2, post: 0, unknown: 0 },
  });
});
