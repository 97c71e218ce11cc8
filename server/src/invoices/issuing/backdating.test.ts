import { expect, it } from 'vitest';
import { openShop, sale } from '../../../../test/support/shop';

async function setUp(now: string) {
  const shop = await openShop({ now });
  const send = async (issuedAt, rest = {}, headers = {}) => {
    const body = sale({ type: 'B2B', buyerTaxId: '04595257', issuedAt, ...rest });
    return (await shop.call('POST', '/v1/invoices', body, headers)).json();
  };
  const dated = async (...request) => {
    const { issuedAt, errors } = await send(...request);
    return issuedAt ?? `${errors[0].field} ${errors[0].code}`;
  };
  return { shop, send, dated };
}

it('dates a business invoice earlier, within its period and its upload deadline', async () => {
  const { shop, send, dated } = await setUp('2027-01-05T10:00:00+08:00');
  expect(await dated('2026-12-31')).toBe('issuedAt period_ended');
  shop.setTime('2027-01-15T10:00:00+08:00');
  expect(await dated('2027-01-07T23:59:59+08:00')).toBe('issuedAt past_deadline');
  expect(await dated('2027-01-16')).toBe('issuedAt in_future');
  expect(await dated('2027-01-15T10:02:00+08:00')).toBe('issuedAt in_future');
  expect(await dated('2027-01-10', { type: 'B2C', buyerTaxId: null })).toBe('issuedAt not_allowed');
  for (const unclear of ['2027-01-10T10:00:00', '2027-02-30', '116/01/10']) {
    expect(await dated(unclear)).toBe('issuedAt invalid_format');
  }

  const invoice = await send('2027-01-08', { buyerAddress: '台北市 <1> 號' });
  expect(invoice).toMatchObject({
    number: 'AB10000000',
    issuedAt: '2027-01-07T16:00:00.000Z',
    events: [{ at: '2027-01-15T02:00:00.000Z' }],
  });
  expect(await shop.invoice(invoice.id)).toEqual(invoice);
  await shop.transmit();
  const [message] = (await shop.get('/v1/transmission/messages')).items;
  expect(message).toMatchObject({ state: 'uploaded', dueAt: '2027-01-15T15:59:59.000Z' });
  const { body } = await shop.call('GET', `/v1/transmission/messages/${message.id}/xml`);
  expect(body).toContain('<InvoiceDate>20270108</InvoiceDate>');
  expect(body).toMatch(/<Address>台北市 &lt;1&gt; 號<\/Address>\s*<\/Buyer>/);
  expect((await shop.get('/v1/takings?date=2027-01-08')).count).toBe(1);
});

it("never dates one before the seller's last sale, on whichever track that was", async () => {
  const { shop, dated } = await setUp('2027-01-13T15:00:00.500+08:00');
  await shop.issue();
  await shop.post(`/v1/tracks/${(await shop.get('/v1/tracks')).items[0].id}/stop`, {
    allocated: true,
  });
  await shop.addTrack({ prefix: 'CD' });
  shop.setTime('2027-01-15T10:00:00+08:00');

  expect(await dated('2027-01-12')).toBe('issuedAt before_last_sale');
  expect(await dated('2027-01-13T14:59:59+08:00')).toBe('issuedAt before_last_sale');
  expect(await dated('2027-01-13')).toBe('2027-01-13T07:00:00.500Z');
  expect(await dated('2027-01-14T09:30:00+08:00')).toBe('2027-01-14T01:30:00.000Z');
  expect(await dated('2027-01-13')).toBe('issuedAt before_last_sale');
  expect(await dated('2027-01-15')).toBe('2027-01-15T02:00:00.000Z');
  expect(await dated('2027-01-15T10:00:20+08:00')).toBe('2027-01-15T02:00:00.000Z');
});

it('replays one whose date could no longer be given, and no other date under its key', async () => {
  const { shop, send } = await setUp('2027-01-15T10:00:00+08:00');
  const key = { 'idempotency-key': 'monthly-1' };
  const { id } = await send('2027-01-14', {}, key);
  await shop.issue();
  expect((await send('2027-01-14', {}, key)).id).toBe(id);
  expect((await send('2027-01-13', {}, key)).code).toBe('idempotency_key_reused');
  expect((await send('2027-01-14', { payment: 'cash' }, key)).code).toBe('idempotency_key_reused');
});
