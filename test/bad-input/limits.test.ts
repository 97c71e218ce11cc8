import { Readable } from 'node:stream';
import { describe, expect, it } from 'vitest';
import { Folders } from '../../dev/turnkey/folders';
import { allocationFile } from '../../dev/turnkey/results';
import { line, openShop, sale, type TestShop } from '../support/shop';
import { TRACK_FILE } from './requests';

const MEGABYTE = 2 ** 20;

const FULL_LINE = line(105, {
  description: '\\",[{'.repeat(9),
  amount: 105,
  taxType: null,
  unit: '杯',
});

const padded = (text: string, bytes: number) => text + ' '.repeat(bytes - Buffer.byteLength(text));
// One character, of two UTF-16 units and four bytes.
const characters = (count: number) => '𠮷'.repeat(count);
// Text that goes into XML is measured in those units.
const units = (count: number) => characters(Math.floor(count / 2)).padEnd(count, '茶');

/** Each stated limit, the refusal past it, and a call of a given size. */
function limitsOf(shop: TestShop) {
  const post = (path: string, body, headers = {}) =>
    shop.call('POST', `/v1/${path}`, body, { 'content-type': 'application/json', ...headers });
  const issue = (rest: object) => post('invoices', sale(rest));
  const issueLine = (rest: object) => issue({ items: [line(105, rest)] });
  const saleOf = (bytes: number) => padded(JSON.stringify(sale()), bytes);
  const inChunks = (body: string) =>
    post('invoices', Readable.from([Buffer.from(body)]), { 'transfer-encoding': 'chunked' });
  const upload = (file: string) => post('tracks/import', file, { 'content-type': 'text/csv' });
  const voidFor = async (reason: string) =>
    post(`invoices/${(await shop.issue()).id}/void`, { reason });

  async function settleWith(note: string) {
    await shop.issue();
    shop.turnkey.holdVerdicts();
    await shop.transmit();
    const [{ id }] = (await shop.get('/v1/transmission/messages?state=taken')).items;
    return post(`transmission/messages/${id}/settle`, { as: 'uploaded', note });
  }

  // prettier-ignore
  return [
    [200, '422 note', (size) => settleWith(characters(size))],
    [20, '422 reason', (size) => voidFor(units(size))],
    [10 * MEGABYTE, '413 too_large', (size) => post('invoices', saleOf(size))],
    [10 * MEGABYTE, '413 too_large', (size) => inChunks(saleOf(size))],
    [9999, '422 items', (size) => issue({ items: Array(size).fill(FULL_LINE) })],
    [4_294_967_295, '422 items', (size) => issueLine({ unitPrice: size })],
    [256, '422 items.0.description', (size) => issueLine({ description: units(size) })],
    [6, '422 items.0.unit', (size) => issueLine({ unit: units(size) })],
    [60, '422 buyerName', (size) => issue({ buyerName: units(size) })],
    [100, '422 orderId', (size) => issue({ orderId: characters(size) })],
    [200, '422 remark', (size) => issue({ remark: units(size) })],
    [255, '400 idempotency_key_required', (size) => post('invoices', sale(), { 'idempotency-key': 'k'.repeat(size) })],
    [60, '422 name', (size) => post('keys', { name: characters(size), role: 'cashier' })],
    [200, '422 limit', (size) => shop.call('GET', `/v1/invoices?limit=${size}`)],
    [255, '422 q', (size) => shop.call('GET', `/v1/invoices?q=${'1'.repeat(size)}`)],
    [MEGABYTE, '413 too_large', (size) => upload(padded(TRACK_FILE, size))],
    [1000, '422 rows', (size) => upload(TRACK_FILE + 'note\n'.repeat(size - 2))],
  ] as const;
}

describe('stated limits', () => {
  it('let a call reach each one, and refuse it one past', async () => {
    for (const [limit, refusal, callOf] of limitsOf(await openShop())) {
      expect((await callOf(limit)).statusCode, refusal).toBeLessThan(300);
      const { status, code, errors } = (await callOf(limit + 1)).json();
      expect(`${status} ${errors?.[0].field ?? code}`).toBe(refusal);
    }
  });

  it('refuse more than 100,000 JSON values before they are parsed', async () => {
    const shop = await openShop();
    const statusOf = async (count: number) =>
      (await shop.call('POST', '/v1/invoices', Array(count).fill(0))).statusCode;
    expect([await statusOf(100_000), await statusOf(100_001)]).toEqual([422, 413]);
  });

  it('let a result file reach 8 MB, and raise an alert one byte past', async () => {
    const shop = await openShop();
    const delivery = { sellerTaxId: shop.env.SELLER_TAX_ID, stamp: '20270115100000000' };
    for (const [prefix, bytes] of Object.entries({ AT: 8 * MEGABYTE, NO: 8 * MEGABYTE + 1 })) {
      const { text } = allocationFile(delivery, [
        { period: '202704', prefix, startNo: 0, endNo: 49 },
      ]);
      new Folders(shop.env.TURNKEY_DIR).unpack({
        path: `${prefix}.E0501`,
        text: padded(text, bytes),
      });
    }
    await shop.transmit();

    expect((await shop.get('/v1/tracks?period=202704')).items).toMatchObject([{ prefix: 'AT' }]);
    expect((await shop.get('/v1/alerts')).items).toContainEqual(
      expect.objectContaining({
        message: expect.stringContaining('NO.E0501: It is larger than 8'),
      }),
    );
  });
});
