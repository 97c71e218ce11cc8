import { invoiceNumber } from '@einvoice/core/invoice-number';
import { describe, expect, it, onTestFinished } from 'vitest';
import { line, openShop, sale } from '../../../../test/support/shop';
import { createServer } from '../../server';

const keyed = (key: string) => ({ 'idempotency-key': key });
const numbersFrom = (start: number, length: number) =>
  Array.from({ length }, (_, index) => invoiceNumber('AB', start + index));

describe('issuing', () => {
  it('numbers a consumer sale of 105, and replies with what it stored', async () => {
    const shop = await openShop();
    const reply = await shop.call('POST', '/v1/invoices', sale());

    expect(reply.statusCode).toBe(201);
    expect(reply.json()).toMatchObject({
      number: 'AB10000000',
      period: '202702',
      issuedBy: 'owner',
      salesAmount: 100,
      taxAmount: 5,
      totalAmount: 105,
      printProof: true,
      status: 'issued',
      transmission: 'pending',
      randomCode: expect.stringMatching(/^\d{4}$/),
      items: [{ seq: 1, quantity: '1', unitPrice: '105', amount: 105 }],
    });
    expect(await shop.invoice(reply.json().id)).toEqual(reply.json());
  });

  it('keeps text as it was typed', async () => {
    const shop = await openShop();
    const description = '堃 𩸽定食 ☕ A&B <大> =1+1 \\u0000 "?" $1 ';
    const { id } = await shop.issue({ items: [line(1, { description })], remark: description });
    expect(await shop.invoice(id)).toMatchObject({ remark: description, items: [{ description }] });
  });

  it('gives 40 requests at once, over two servers, 40 consecutive numbers', async () => {
    const shop = await openShop();
    const second = await createServer(shop.context);
    onTestFinished(() => second.app.close());

    const replies = await Promise.all(
      Array.from({ length: 80 }, (_, index) =>
        (index % 2 ? shop.app : second.app).inject({
          method: 'POST',
          url: '/v1/invoices',
          body: sale(),
          // Each order goes to both servers.
          headers: { authorization: `Bearer ${shop.key}`, ...keyed(`order ${index >> 1}`) },
        }),
      ),
    );
    const numbers = (status: number) =>
      replies.filter((reply) => reply.statusCode === status).map((reply) => reply.json().number);
    expect(numbers(201).sort()).toEqual(numbersFrom(10_000_000, 40));
    expect(numbers(200).sort()).toEqual(numbersFrom(10_000_000, 40));
  });

  it('uses tracks oldest first, and refuses only those who find no number', async () => {
    const shop = await openShop({ track: false });
    await shop.addTrack({ startNo: 100, endNo: 101 });
    await shop.addTrack({ startNo: 0, endNo: 0 });

    const order = (key: string) => shop.call('POST', '/v1/invoices', sale(), keyed(key));
    const replies = await Promise.all(['a', 'b', 'c', 'd'].map(order));
    expect(replies.map((reply) => reply.json().number ?? reply.json().code)).toEqual([
      'AB00000100',
      'AB00000101',
      'AB00000000',
      'no_numbers_available',
    ]);

    await shop.addTrack();
    expect((await order('d')).statusCode).toBe(201);
  });

  it('notices tracks that were stopped or started since its last sale', async () => {
    const shop = await openShop({ track: false });
    shop.turnkey.allocate([{ period: '202702', prefix: 'AA', startNo: 0, endNo: 49 }]);
    await shop.transmit();
    const [waiting] = (await shop.get('/v1/tracks')).items;
    const first = await shop.addTrack({ prefix: 'BB' });
    await shop.addTrack({ prefix: 'CC' });
    expect((await shop.issue()).number).toBe('BB10000000');

    await shop.post(`/v1/tracks/${first.id}/stop`, {});
    expect((await shop.issue()).number).toBe('CC10000000');
    await shop.post(`/v1/tracks/${waiting.id}/start`, { firstNo: 7 });
    expect((await shop.issue()).number).toBe('AA00000007');
  });

  it('takes 9,999 lines', async () => {
    const shop = await openShop();
    const { id } = await shop.issue({ items: Array(9999).fill(line(1)) });
    expect((await shop.invoice(id)).items.at(-1)?.seq).toBe(9999);
  });
});

describe('an idempotency key', () => {
  it('replays the same order, however it is spelt', async () => {
    const shop = await openShop();
    const order = (carrierCode: string, price: unknown) =>
      shop.call(
        'POST',
        '/v1/invoices',
        sale({ carrierType: 'mobile', carrierCode, items: [line(price)] }),
        keyed('1001'),
      );
    const first = await order('/ABC+123', 105);
    const repeat = await order(' ／abc+123', '105.0');
    expect(repeat.statusCode).toBe(200);
    expect(repeat.json()).toEqual(first.json());
  });

  it('is refused for a different order, naming the first invoice', async () => {
    const shop = await openShop();
    const [, first, second] = await Promise.all(
      [
        ['other', 1],
        ['1001', 105],
        ['1001', 210],
      ].map(([key, price]) =>
        shop.call('POST', '/v1/invoices', sale({ items: [line(price)] }), keyed(key)),
      ),
    );
    expect(second.json()).toMatchObject({
      status: 409,
      code: 'idempotency_key_reused',
      invoiceId: first.json().id,
      invoiceNumber: first.json().number,
    });
  });

  it('belongs to the till that sent it, in look-ups too', async () => {
    const shop = await openShop();
    const till = { authorization: `Bearer ${await shop.addKey('till', 'cashier')}` };
    await shop.call('POST', '/v1/invoices', sale(), keyed('1001'));
    const lookUp = async () =>
      (await shop.call('GET', '/v1/invoices?idempotencyKey=1001', undefined, till)).json().items;

    expect(await lookUp()).toEqual([]);
    await shop.call('POST', '/v1/invoices', sale(), { ...keyed('1001'), ...till });
    expect(await lookUp()).toMatchObject([{ number: 'AB10000001', issuedBy: 'till' }]);
  });
});

describe('the time of a sale', () => {
  it('starts the next period at midnight in Taiwan', async () => {
    const shop = await openShop({ now: '2027-02-28T15:59:59Z' });
    await shop.addTrack({ period: '202704', prefix: 'CD' });
    expect(await shop.issue()).toMatchObject({ period: '202702', number: 'AB10000000' });
    shop.setTime('2027-02-28T16:00:00Z');
    expect(await shop.issue()).toMatchObject({ period: '202704', number: 'CD10000000' });
  });

  it('never runs backwards, and a clock far behind stops issuing', async () => {
    const shop = await openShop({ now: '2027-01-15T02:00:00Z' });
    await shop.issue();
    shop.setTime('2027-01-15T01:55:00Z');
    expect((await shop.issue()).issuedAt).toBe('2027-01-15T02:00:00.000Z');
    shop.setTime('2027-01-15T01:54:59Z');
    const reply = await shop.call('POST', '/v1/invoices', sale());
    expect(reply.json()).toMatchObject({ status: 409, code: 'clock_behind' });
  });

  it('does not go back into a period that has ended', async () => {
    const shop = await openShop();
    await shop.addTrack({ period: '202704', prefix: 'CD' });
    shop.setTime('2027-03-01T07:00:00+08:00');
    await shop.issue();
    shop.setTime('2027-02-28T23:00:00+08:00');
    await expect(shop.issue()).rejects.toThrow('clock_behind');
  });
});

describe('bad input', () => {
  it('names the field and the cause, and uses no number', async () => {
    const shop = await openShop();
    for (const [body, field, code] of [
      [sale({ buyerTaxID: '04595257' }), 'buyerTaxID', 'unknown_field'],
      [sale({ type: 'B2B', buyerTaxId: 4595257 }), 'buyerTaxId', 'wrong_type'],
      [sale({ type: 'B2B', buyerTaxId: '12345678' }), 'buyerTaxId', 'invalid_checksum'],
      [sale({ type: 'retail' }), 'type', 'invalid_choice'],
      [sale({ items: [line(), line('a lot')] }), 'items.1.unitPrice', 'invalid_format'],
      [
        sale({ items: [line(1, { description: 'a\0' })] }),
        'items.0.description',
        'invalid_character',
      ],
      [sale({ items: [line(100), line(-100)] }), 'items', 'total_too_small'],
      [sale({ items: Array(10_000).fill(null) }), 'items', 'too_many'],
      [[], 'body', 'wrong_type'],
    ]) {
      const reply = await shop.call('POST', '/v1/invoices', body, keyed('1001'));
      expect(reply.headers['content-type']).toContain('application/problem+json');
      expect(reply.json()).toMatchObject({ status: 422, errors: [{ field, code }] });
    }
    const reply = await shop.call('POST', '/v1/invoices', sale(), keyed('1001'));
    expect(reply.json().number).toBe('AB10000000');
  });

  it('is refused when it is no JSON, too large, or lacks its key', async () => {
    const shop = await openShop();
    const json = { 'content-type': 'application/json' };
    const big5 = Buffer.from('{"remark":"\xaf\xf9"}', 'latin1');
    for (const [body, headers, code] of [
      ['{"type":', json, 'malformed_request'],
      [big5, json, 'malformed_request'],
      ['type=B2C', { 'content-type': 'text/plain' }, 'unsupported_media_type'],
      [sale({ remark: 'x'.repeat(11_000_000) }), json, 'too_large'],
      [sale(), keyed(''), 'idempotency_key_required'],
      [sale(), keyed('x'.repeat(256)), 'idempotency_key_required'],
    ]) {
      expect((await shop.call('POST', '/v1/invoices', body, headers)).json().code).toBe(code);
    }
  });
});

it('warns when a live invoice already has the order, even one of the same commit', async () => {
  const shop = await openShop();
  const first = await shop.issue({ orderId: 'WEB-1' });
  const second = await shop.issue({ orderId: 'WEB-1' });
  expect([first.warnings, second.warnings]).toEqual([[], ['order_already_invoiced']]);
  for (const { id } of [first, second])
    await shop.post(`/v1/invoices/${id}/void`, { reason: '重複' });
  expect((await shop.issue({ orderId: 'WEB-1' })).warnings).toEqual([]);

  const orders = ['A', 'A', 'A', 'A', 'A', 'A', '"{B}\\', '"{B}\\', 'NULL', 'NULL', null, null];
  const together = await Promise.all(orders.map((orderId) => shop.issue({ orderId })));
  expect(together.filter(({ warnings }) => warnings.length === 0)).toHaveLength(5);
});
