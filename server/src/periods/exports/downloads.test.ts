import { text } from 'node:stream/consumers';
import { describe, expect, it } from 'vitest';
import { openShop } from '../../../../test/support/shop';
import { fetchInBatches } from '../snapshot';
import { createDownloads } from './downloads';

const LINES = 20_000;
const lineOf = (serial: number) => `${serial} 號發票的內容\n`;
const connectionsInUse = ({ db }) => db.client.pool.numUsed();

async function* manyLines(trx) {
  const serials = trx.select(trx.raw('generate_series(1, ?::int) as serial', [LINES]));
  for await (const rows of fetchInBatches(trx, serials)) {
    yield rows.map(({ serial }) => lineOf(serial)).join('');
  }
}

describe('downloads', () => {
  it('give their connections back without waiting for the reader, and are limited in number', async () => {
    const { context } = await openShop();
    const download = createDownloads(context.db);
    const streams = await Promise.all(Array.from({ length: 16 }, () => download(manyLines)));
    await expect(download(manyLines)).rejects.toMatchObject({ code: 'unavailable' });
    expect(connectionsInUse(context)).toBeLessThanOrEqual(2);
    await expect.poll(() => connectionsInUse(context), { timeout: 20_000 }).toBe(0);

    const whole = Array.from({ length: LINES }, (_, index) => lineOf(index + 1)).join('');
    for (const stream of streams) expect(await text(stream)).toBe(whole);
    expect(await text(await download(manyLines))).toBe(whole);
  });

  it('read one moment, while sales go on', async () => {
    const shop = await openShop();
    const stream = await createDownloads(shop.context.db)(async function* (trx) {
      yield `${(await trx('invoices')).length}`;
      await shop.issue();
      yield `${(await trx('invoices')).length}`;
    });
    expect(await text(stream)).toBe('00');
  });

  it('fail, and do not just end, when reading fails', async () => {
    const { context } = await openShop();
    const stream = await createDownloads(context.db)(async function* (trx) {
      yield 'half';
      await trx.raw('select 1 / 0');
    });
    await expect(text(stream)).rejects.toThrow('division by zero');
  });

  it('stop reading when the reader leaves', async () => {
    const { context } = await openShop();
    const stream = await createDownloads(context.db)(async function* (trx) {
      for (;;) yield* manyLines(trx);
    });
    await stream.take(1).toArray();
    await expect.poll(() => connectionsInUse(context), { timeout: 20_000 }).toBe(0);
  });
});
