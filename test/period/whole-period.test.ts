import { periodEnd, periodStart } from '@einvoice/core/period';
import { DAY, later } from '@einvoice/core/time';
import { parse } from 'csv-parse/sync';
import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { numbersIn } from '../../dev/turnkey/platform';
import { openShop, type TestShop } from '../support/shop';
import { anyHappening, trading } from './trading';

const PERIOD = '202702';
const HAPPENINGS = 400;
// For a longer search, set PERIOD_SEEDS to how many seeds to try.
const SEEDS = Array.from({ length: Number(process.env.PERIOD_SEEDS ?? 3) }, (_, seed) => seed);
const TRACKS = [
  { prefix: 'AB', startNo: 0, endNo: 49 },
  { prefix: 'CD', startNo: 1000, endNo: 1249 },
  { prefix: 'AB', startNo: 50, endNo: 149 },
];

const add = (rows, ...keys) =>
  keys.reduce((total, key) => rows.reduce((sum, row) => sum + Number(row[key]), total), 0);
const live = (documents) =>
  [...documents].filter(({ state, status }) => (state ?? status) === 'issued');
const exported = async (shop: TestShop, file: string) =>
  (await shop.call('GET', `/v1/periods/${PERIOD}/${file}`)).body;

/** The days after the period, on each of which the owner resends whatever has failed. */
async function windUp(shop: TestShop) {
  await shop.turnkey.releaseVerdicts();
  for (let day = 0; day < 30; day += 1) {
    shop.setTime(later(periodEnd(PERIOD), (day + 0.5) * DAY));
    await shop.transmit();
    await shop.post('/v1/transmission/resend');
    const summary = await shop.get('/v1/transmission/summary');
    if (day > 5 && add([summary, summary.others], 'pending', 'taken') === 0) return;
  }
}

/** The filing file, read by the published column positions. */
async function filedRecords(shop: TestShop) {
  const lines = (await exported(shop, 'media.txt')).split('\r\n').slice(0, -1);
  expect(lines.filter((line) => line.length !== 81)).toEqual([]);
  return lines.map((line) => ({
    format: line.slice(0, 2),
    numbers: numbersIn(line.slice(39, 41), {
      startNo: Number(line.slice(41, 49)),
      endNo: Number(line[79] === 'A' ? line.slice(23, 31) : line.slice(41, 49)),
    }),
    amount: line.slice(49, 61),
    state: { F: 'voided', D: 'blank' }[line[61]] ?? 'issued',
    tax: line.slice(62, 72),
  }));
}

describe('a whole period of random trading', { timeout: 180_000 }, () => {
  it.each(SEEDS)('accounts for every number and every dollar (seed %i)', async (seed) => {
    // Verdicts come from Turnkey's database, from files that name invoices, or only at night.
    const shop = await openShop({
      track: false,
      turnkeyDatabase: seed % 3 === 0,
      env: {
        SELLER_TAX_REGISTRATION: '123456789',
        VOID_BEFORE_PICKUP: seed % 4 === 1 ? 'report' : 'withdraw',
      },
    });
    shop.turnkey.nameInvoices(seed % 3 === 1);
    for (const track of TRACKS) await shop.addTrack(track);

    const staff = trading(shop);
    const happenings = await fc.sample(anyHappening, { seed, numRuns: HAPPENINGS });
    for (const [step, happening] of happenings.entries()) {
      shop.setTime(later(periodStart(PERIOD), (step / HAPPENINGS) * 59 * DAY));
      await staff.act(happening);
    }
    await windUp(shop);
    expect(staff.done).toEqual(
      new Set(['void', 'refund', 'voidRefund', 'annul', 'resend', 'abandon']),
    );

    // The stand-in rejects a number that it has, or a message out of order, with codes of its own.
    const { ledger, log } = shop.turnkey;
    expect(log.filter(({ fault }) => fault && !['E0101', '7001'].includes(fault.code))).toEqual([]);

    const allocated = TRACKS.flatMap((track) => numbersIn(track.prefix, track));
    const states = new Map(allocated.map((number) => [number, 'blank']));
    const accepted = (number: string) =>
      log.some(({ reference, verdict }) => reference === number && verdict === 'accepted');
    for (const { number, status } of staff.invoices) {
      if (status === 'issued' || accepted(number)) states.set(number, status);
    }
    const held = ledger.numbers(PERIOD);
    expect(new Map([...held].map(([number, { state }]) => [number, state]))).toEqual(states);

    const { 33: refundRecords, 35: saleRecords } = Object.groupBy(
      await filedRecords(shop),
      ({ format }) => format,
    );
    const filed = saleRecords.flatMap(({ numbers, state }) =>
      numbers.map((number) => [number, state]),
    );
    expect(new Map(filed)).toEqual(states);

    const sheet = async (file) => parse(await exported(shop, file), { bom: true, columns: true });
    const [saleRows, refundRows] = [await sheet('invoices.csv'), await sheet('allowances.csv')];
    const [sales, refunds] = [live(held.values()), live(ledger.allowances.values())];
    const [sold, refunded] = [add(sales, 'totalAmount'), add(refunds, 'salesAmount', 'taxAmount')];
    const { filing, ...report } = await shop.get(`/v1/periods/${PERIOD}`);

    expect(add(live(staff.invoices), 'totalAmount')).toBe(sold);
    expect(add(saleRecords, 'amount', 'tax')).toBe(sold);
    expect(add(saleRows, '總計 Total')).toBe(sold);
    expect(add([filing], 'box5', 'box6', 'box7', 'box15', 'exemptSales')).toBe(sold);
    expect(add(saleRecords, 'tax')).toBe(add(sales, 'taxAmount'));
    expect(add(saleRows, '稅額 Tax')).toBe(add(sales, 'taxAmount'));

    expect(add(live(staff.allowances), 'totalAmount')).toBe(refunded);
    expect(add(refundRecords, 'amount', 'tax')).toBe(refunded);
    expect(add(refundRows, '總計 Total')).toBe(refunded);
    expect(add([filing], 'box17', 'box18', 'box19', 'exemptAllowances')).toBe(refunded);
    expect(filing.box18).toBe(add(refunds, 'taxAmount'));

    const count = (state: string) => [...states.values()].filter((each) => each === state).length;
    expect(report).toMatchObject({
      accountedFor: true,
      sales: { count: sales.length, totalAmount: sold },
      allowances: { count: refunds.length, totalAmount: refunded },
      numbers: { issued: count('issued'), voided: count('voided'), blank: count('blank') },
    });
  });
});
