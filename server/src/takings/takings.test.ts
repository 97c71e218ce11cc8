import { expect, it } from 'vitest';
import { line, openShop, sale } from '../../../test/support/shop';

const reason = { reason: '打錯' };

it('closes a day in all, by till and by method of payment', async () => {
  const shop = await openShop({ now: '2027-01-14T23:59:00+08:00' });
  const headers = { authorization: `Bearer ${await shop.addKey('till', 'cashier')}` };
  const atTill = (path, body) => shop.ask('POST', `/v1/${path}`, body, headers);
  const refund = ({ id }, amount) =>
    atTill(`invoices/${id}/allowances`, { items: [{ seq: 1, amount }] });
  const yesterdays = await shop.issue({ payment: 'cash', items: [line(400)] });
  const returned = await shop.issue({ payment: 'cash', items: [line(70)] });
  await refund(yesterdays, 3);

  shop.setTime('2027-01-15T00:00:00+08:00');
  await atTill('invoices', sale({ payment: 'cash', items: [line(30)] }));
  const byCard = await shop.issue({ payment: 'card', items: [line(200)] });
  await shop.issue();
  await shop.post(`/v1/invoices/${(await shop.issue({ payment: 'card' })).id}/void`, reason);
  await atTill(`invoices/${returned.id}/void`, reason);
  await refund(yesterdays, 50);
  await atTill(`allowances/${(await refund(byCard, 21)).id}/void`, reason);

  const takings = await shop.get('/v1/takings');
  expect(takings).toMatchObject({
    date: '2027-01-15',
    count: 3,
    totalAmount: 335,
    voidedCount: 1,
    voidedAmount: 105,
    refundedCount: 1,
    refundedAmount: 50,
    voidedRefundAmount: 21,
    netAmount: 285,
    earlierVoidedCount: 1,
    earlierVoidedAmount: 70,
    firstNumber: 'AB10000002',
    lastNumber: 'AB10000005',
    payments: [
      { payment: 'cash', totalAmount: 30, netAmount: -20, earlierVoidedAmount: 70 },
      { payment: 'card', totalAmount: 200, netAmount: 200, voidedCount: 1 },
      { payment: null, count: 1, netAmount: 105 },
    ],
    tills: [
      {
        issuedBy: 'owner',
        count: 2,
        netAmount: 305,
        voidedCount: 1,
        firstNumber: 'AB10000003',
        lastNumber: 'AB10000005',
      },
      {
        issuedBy: 'till',
        count: 1,
        refundedAmount: 50,
        netAmount: -20,
        earlierVoidedCount: 1,
        lastNumber: 'AB10000002',
      },
    ],
  });
  await shop.transmit();
  expect(await shop.get('/v1/takings')).toEqual(takings);
  expect(await shop.get('/v1/takings?date=2027-01-14')).toMatchObject({
    netAmount: 397,
    voidedAmount: 70,
  });
  expect(await shop.get('/v1/takings?date=2027-01-13')).toMatchObject({
    count: 0,
    firstNumber: null,
    tills: [],
  });
  expect((await shop.get('/v1/tills')).items).toEqual([{ name: 'owner' }, { name: 'till' }]);
  expect((await shop.get('/v1/tills?period=202612')).items).toEqual([]);
});
