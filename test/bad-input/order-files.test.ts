import * as fc from 'fast-check';
import { strFromU8, unzipSync, zipSync } from 'fflate';
import { describe, expect, it } from 'vitest';
import { SAMPLES } from '../../server/src/order-files/test/samples';
import { cellsOf } from '../../server/src/order-files/test/support';
import { answer, bring, confirm } from '../support/imports';
import { openOnlineShop } from '../support/online';
import { workbook } from '../support/workbook';
import { badText, damaged, search } from './values';

/** A sample whose orders are new, with a few cells below its header replaced. */
const withBadCells = fc
  .tuple(fc.noBias(fc.constantFrom(...Object.values(SAMPLES))), fc.noBias(fc.nat()))
  .chain(([sample, serial]) => {
    const rows = cellsOf(
      sample.replace(/\b(100|E|Z|G|2701S|20270115|662701|50)\d+/g, `$&${serial}`),
    );
    const cell = fc.tuple(fc.noBias(fc.nat()), fc.noBias(fc.nat()), badText);
    return fc.array(cell, { maxLength: 4 }).map((cells) => {
      const copy = structuredClone(rows);
      for (const [down, across, text] of cells) {
        const row = copy[1 + (down % (copy.length - 1))];
        row[across % row.length] = text;
      }
      return copy;
    });
  });

const quoted = (cell: string) => `"${cell.replaceAll('"', '""')}"`;
const asCsv = (rows: string[][]) => rows.map((row) => row.map(quoted).join()).join('\r\n');

const sound = workbook({ 訂單: cellsOf(SAMPLES.own) });
const parts = unzipSync(sound);

const withDamagedPart = fc
  .noBias(fc.constantFrom(...Object.keys(parts)))
  .chain((path) =>
    damaged(strFromU8(parts[path]), /(?<==")[^"]+|(?<=>)[^<]+/g).map((part) =>
      Buffer.from(zipSync({ ...parts, [path]: part })),
    ),
  );

const withDamagedZip = fc
  .array(fc.tuple(fc.noBias(fc.nat(sound.length - 1)), fc.nat(255)), { maxLength: 4 })
  .map((bytes) => Object.assign(Buffer.from(sound), Object.fromEntries(bytes)));

describe('a damaged file of orders', { timeout: 300_000 }, () => {
  it('issues what its preview says and Turnkey takes, or is refused with a cause', async () => {
    const shop = await openOnlineShop({ track: false, env: { ZERO_TAX_REASON: '71' } });
    await shop.addTrack({ endNo: 10_099_999 });
    const files = fc.oneof(
      { arbitrary: withBadCells.map(asCsv), weight: 3 },
      withDamagedPart,
      withDamagedZip,
    );

    const previewed = { count: 0, amount: 0 };
    for (const file of await fc.sample(fc.noBias(files), search(20))) {
      const shown = typeof file === 'string' ? file : file.toString('base64');
      let read = await bring(shop, file);
      for (const question of ['columns', 'amounts']) {
        if (read.file?.needs === question) read = await answer(shop, read, read.file.choices);
      }
      expect(read.state, shown).toBeOneOf(['previewed', 'needs_input', 'failed']);
      if (read.state === 'failed') expect(read.errors[0].cause, shown).toBeDefined();
      if (read.state !== 'previewed' || read.ready === 0) continue;

      expect(await confirm(shop, read), shown).toMatchObject({ state: 'done', issued: read.ready });
      expect((await shop.call('GET', `/v1/imports/${read.id}/result.csv`)).statusCode).toBe(200);
      previewed.count += read.ready;
      previewed.amount += read.totalAmount;
    }

    await shop.transmit();
    expect(previewed.count).toBeGreaterThan(0);
    expect(shop.turnkey.log.filter(({ fault }) => fault)).toEqual([]);
    const rows = await shop.db.raw(
      'select count(*)::int as count, sum(total_amount)::float as amount from invoices',
    );
    expect(rows).toEqual([previewed]);
  });
});
