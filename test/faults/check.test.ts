import { readdirSync, readFileSync, rmSync, truncateSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { closesAt } from '@einvoice/core/deadline';
import { DAY } from '@einvoice/core/time';
import { sourceDir } from '@einvoice/server/turnkey/folders';
import { describe, expect, it } from 'vitest';
import { line, openShop } from '../support/shop';
import { readBooks, type Books } from './books';
import { check } from './check';
import type { Sale } from './journal';

interface Harm {
  /** To the first invoice's file, while it lies in SRC. */
  file?(path: string): unknown;
  /** To the finished records. */
  records?(sales: Sale[], log, books: Books): unknown;
}

/** Three sales, of which the last is voided once uploaded, and then the period's close. */
async function problemsAfter(harm: Harm) {
  const shop = await openShop({ track: false });
  const tracks = [await shop.addTrack({ startNo: 0, endNo: 49 })];
  const sales: Sale[] = [];
  for (const total of [10, 20, 30]) {
    const { id, number, randomCode, issuedAt } = await shop.issue({ items: [line(total)] });
    sales.push({ id, number, total, randomCode, issuedAt: Date.parse(issuedAt) });
  }
  await shop.scheduler.run();
  const source = sourceDir(shop.env.TURNKEY_DIR, 'F0401');
  harm.file?.(join(source, readdirSync(source).sort()[0]));
  await shop.transmit();
  await shop.post(`/v1/invoices/${sales[2].id}/void`, { reason: '打錯' });
  sales[2].corrections = ['F0501'];
  await shop.runUntil(closesAt('202702'));
  await shop.transmit();

  const log = [...shop.turnkey.log];
  const books = await readBooks((path) => shop.get(`/v1/${path}`));
  harm.records?.(sales, log, books);
  return check({ tracks, sales }, books, { log, ledger: shop.turnkey.ledger });
}

const HARMS: [string, Harm, string][] = [
  ['a lost file', { file: rmSync }, 'AB00000000 is missing after nothing'],
  ['half a file', { file: (path) => truncateSync(path, 300) }, 'was refused: Not XML'],
  [
    'a file sent twice',
    { file: (path) => writeFileSync(`${path}.again`, readFileSync(path)) },
    'AB00000000 is issued after F0401 F0401',
  ],
  [
    'a void ahead of its invoice',
    { records: (_, log) => log.reverse() },
    'AB00000002 is voided after F0501 F0401',
  ],
  [
    'a withdrawn invoice that stays issued',
    { records: ([first]) => Object.assign(first, { corrections: ['F0501'], withdrawn: true }) },
    'AB00000000 is issued after F0401, and should be voided',
  ],
  ['a skipped number', { records: (sales) => sales.splice(1, 1) }, 'AB00000001 was skipped'],
  [
    'an invoice that no client was told of',
    { records: (sales) => sales.pop() },
    'AB00000002 went to no client',
  ],
  [
    'a repeated number',
    { records: (sales) => sales.push({ ...sales[0], total: 40 }) },
    'AB00000000 was given to two sales',
  ],
  [
    'a retry that made a second invoice',
    { records: ([first, second]) => (second.total = first.total) },
    'AB00000001 is a second invoice',
  ],
  [
    "another sale's content",
    { records: ([first]) => (first.total += 1) },
    'AB00000000 holds another sale',
  ],
  [
    'a random code that is not on the buyer’s paper',
    { records: ([first]) => (first.randomCode = '0000') },
    'AB00000000 holds another sale',
  ],
  [
    'a time that is not on the buyer’s paper',
    { records: ([first]) => (first.issuedAt -= 1000) },
    'AB00000000 holds another sale',
  ],
  [
    'an invoice that the servers have lost',
    { records: (_sales, _log, books) => books.pop() },
    'AB00000000 is not in the books',
  ],
  [
    'an invoice that the servers list twice',
    { records: (_sales, _log, books) => books.push(books[0]) },
    'AB00000002 is in the books, and no client',
  ],
  [
    'a void that the servers have lost',
    { records: (_sales, _log, [last]) => (last.status = 'issued') },
    'AB00000002 is wrongly issued in the books',
  ],
  [
    'time running backwards',
    { records: ([first]) => (first.issuedAt += 1) },
    'AB00000001 is dated before',
  ],
  [
    "a number from another period's track",
    { records: ([first]) => (first.issuedAt -= 30 * DAY) },
    'AB00000000 is outside its period',
  ],
];

describe('the check after a run', () => {
  it('passes sound records', async () => {
    expect(await problemsAfter({})).toEqual([]);
  });

  it.each(HARMS)('finds %s', async (_, harm, problem) => {
    expect(await problemsAfter(harm)).toContainEqual(expect.stringContaining(problem));
  });
});
