import { expect, it } from 'vitest';
import { MEMBER, openOnlineShop } from '../../../test/support/online';
import { openShop, sale } from '../../../test/support/shop';
import { carrierIdOf } from './member-carrier';

it('gives a buyer one opaque carrier ID for good, and sends it with the type of its day', async () => {
  const shop = await openOnlineShop();
  const order = () => shop.call('POST', '/v1/invoices', sale(MEMBER), { 'idempotency-key': '1' });
  const first = (await order()).json();
  expect(first).toMatchObject({
    carrierCode: expect.stringMatching(/^[\dA-F]{24}$/),
    printProof: false,
    warnings: [],
  });

  await shop.restart({ MEMBER_CARRIER_TYPE: 'eg0001' });
  expect((await order()).json()).toEqual(first);
  const codeOf = async (buyer) => (await shop.issue({ ...MEMBER, ...buyer })).carrierCode;
  expect(await codeOf({ buyerEmail: ' Ｂuyer＠Example.COM ' })).toBe(first.carrierCode);
  const member = await codeOf({ memberId: 'm7' });
  expect(await codeOf({ memberId: 'ｍ７ ', buyerEmail: null })).toBe(member);
  expect((await shop.get('/v1/invoices?memberId=m7')).items).toHaveLength(2);
  const others = [
    { memberId: 'M7' },
    { memberId: MEMBER.buyerEmail },
    { buyerEmail: 'b@example.com' },
  ];
  expect(
    new Set([first.carrierCode, member, ...(await Promise.all(others.map(codeOf)))]).size,
  ).toBe(5);

  await shop.transmit();
  const [message] = (await shop.get(`/v1/transmission/messages?invoiceId=${first.id}`)).items;
  const xml = (await shop.call('GET', `/v1/transmission/messages/${message.id}/xml`)).body;
  expect(message.state).toBe('uploaded');
  expect(xml.replace(/\s/g, '')).toContain(
    `<CarrierType>EG0999</CarrierType><CarrierId1>${first.carrierCode}</CarrierId1>` +
      `<CarrierId2>${first.carrierCode}</CarrierId2><PrintMark>N<`,
  );
  expect(xml).not.toContain('example.com');
  expect((await shop.get('/v1/invoices?awaitingPrint=true')).items).toEqual([]);

  await shop.restart({ MEMBER_CARRIER_TYPE: '' });
  expect((await order()).json().id).toBe(first.id);
});

it('derives the ID in a way that never changes', () => {
  const fixed = { secrets: { carrierKey: Buffer.alloc(32) }, seller: { taxId: '12345675' } };
  expect(carrierIdOf(fixed, { memberId: '7' })).toBe('3C3A09E2A37C90121B471AE4');
  expect(carrierIdOf(fixed, MEMBER)).toBe('1099BA84BC4CA3322FFAB54A');
});

it('refuses a member carrier that is not set up, and warns of mail that cannot be sent', async () => {
  const shop = await openShop();
  expect((await shop.call('POST', '/v1/invoices', sale(MEMBER))).json().errors).toMatchObject([
    { field: 'carrierType', message: expect.stringContaining('MEMBER_CARRIER_TYPE') },
  ]);
  const invoice = await shop.issue({ buyerEmail: MEMBER.buyerEmail });
  expect(invoice).toMatchObject({
    number: 'AB10000000',
    printProof: true,
    warnings: ['mail_not_set_up'],
  });
  expect(invoice).not.toHaveProperty('buyerUrl');
});
