import { text } from 'node:stream/consumers';
import { describe, expect, it } from 'vitest';
import { openShop } from '../../../../test/support/shop';
import { download } from './downloads';

const LINES = 20_000;
const lineOf = (serial: number) => `${serial} 號發票的內容\n`;
const whole = Array.from({ length: LINES }, (_, index) => lineOf(index + 1)).join('');

const connectionsInUse = async ({ db }) =>
  (
    await db('pgStatActivity')
      .whereRaw('datname = current_database() and xact_start is not null')
      .whereRaw("backend_type = 'client backend' and pid <> pg_backend_pid()")
  ).length;

async function* manyLines(store) {
  for await (const invoice of store.invoiceExports.stream({ period: '202702' }))
    if (invoice) yield whole;
}

async function openShopWithInvoice() {
  const shop = await openShop();
  await shop.issue();
  return shop;
}

describe('downloads', () => {
  it('give their connections back without waiting for the reader, and are limited in number', async () => {
    const shop = await openShopWithInvoice();
    const streams = await Promise.all(
      Array.from({ length: 16 }, () => download(shop.context, manyLines)),
    );
    await expect(download(shop.context, manyLines)).rejects.toMatchObject({ code: 'unavailable' });
    expect(await connectionsInUse(shop)).toBeLessThanOrEqual(2);
    await expect.poll(() => connectionsInUse(shop), { timeout: 20_000 }).toBe(0);

    for (const stream of streams) expect(await text(stream)).toBe(whole);
    expect(await text(await download(shop.context, manyLines))).toBe(whole);
  });

  it('read one moment, while sales go on', async () => {
    const shop = await openShop();
    const stream = await download(shop.context, async function* (store) {
      yield `${(await store.invoices.numbersIn('202702')).length}`;
      await shop.issue();
      yield `${(await store.invoices.numbersIn('202702')).length}`;
    });
    expect(await text(stream)).toBe('00');
  });

  it('fail, and do not just end, when reading fails', async () => {
    const shop = await openShopWithInvoice();
    const stream = await download(shop.context, async function* (store) {
      yield 'half';
      await store.invoices.get('no id');
    });
    await expect(text(stream)).rejects.toThrow('invalid input syntax');
  });

  it('fail when their connection is cut in the middle of the rows, and leave room for the next', async () => {
    const shop = await openShopWithInvoice();
    for (let cuts = 0; cuts < 2; cuts += 1) {
      await shop.db.transaction(async (trx) => {
        await trx.raw('lock invoices');
        const failure = expect(text(await download(shop.context, manyLines))).rejects.toThrow(
          /connection/,
        );
        const cut = () =>
          shop.db.raw(`select pg_terminate_backend(pid) from pg_stat_activity
            where datname = current_database() and wait_event_type = 'Lock'`);
        await expect.poll(cut).toHaveLength(1);
        await failure;
      });
    }
    expect(await text(await download(shop.context, manyLines))).toBe(whole);
  });

  it('stop reading when the reader leaves', async () => {
    const shop = await openShopWithInvoice();
    const stream = await download(shop.context, async function* (store) {
      for (;;) yield* manyLines(store);
    });
    await stream.take(1).toArray();
    await expect.poll(() => connectionsInUse(shop), { timeout: 20_000 }).toBe(0);
  });
});
