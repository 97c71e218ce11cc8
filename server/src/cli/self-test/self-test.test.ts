import { globSync, readFileSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import { hasAuthority, schemaErrors } from '../../../../test/support/authority';
import { goOnline } from '../../../../test/support/online';
import { addBranch, BRANCH, WITH_BRANCHES } from '../../../../test/support/sellers';
import { openShop, type TestShop } from '../../../../test/support/shop';
import { createServer } from '../../server';
import { readSettings } from '../../settings';
import { MADE_UP_CODES } from './scenarios';
import { selfTest } from './self-test';

async function testShop({ env = {}, ...options } = {}) {
  const shop = await openShop({ ...options, env: { EINVOICE_PLATFORM: 'test', ...env } });
  await shop.addTrack({ startNo: 10_000_500, endNo: 10_001_049 });
  return shop;
}

async function run(shop: TestShop, options = {}) {
  const lines: string[] = [];
  const all = { ...MADE_UP_CODES, round: 1, wait: 1, ...options };
  const outcome = await selfTest(shop.context, all, (line) => lines.push(line));
  return { outcome, output: lines.join('\n') };
}

const numberOf = (output: string, id: string) =>
  new RegExp(`^${id} .* (AB\\d{8})`, 'm').exec(output)?.[1];

const sentAbout = (shop: TestShop, number) =>
  shop.turnkey.log.filter(({ reference }) => reference === number).map(({ type }) => type);

// 1,018 invoices, 2 voids, 2 annulments with their reissues, 2 allowances, 1 void of one, 1 report.
const MESSAGES = 1028;

describe('the self-test', { timeout: 120_000 }, () => {
  it('passes beside a running server, whatever the shop allows, and leaves it able to sell', async () => {
    const online = await goOnline();
    const env = { ...online.env, VOID_BEFORE_PICKUP: 'report', CARRIER_COMBINATIONS: 'false' };
    const shop = await testShop({ env, turnkeyDatabase: true });
    shop.scheduler.start();
    shop.turnkey.start(100);
    const { outcome, output } = await run(shop);

    expect(outcome, output).toBe('passed');
    expect(output.match(/ passed +AB\d{8}/g)).toHaveLength(22);
    expect(output).toMatch(/18 of 18 scenarios passed.\nEvery item passed/);
    const member = {
      carrierTypeCode: env.MEMBER_CARRIER_TYPE,
      printProof: false,
      buyerEmail: null,
    };
    expect(
      await shop.db('invoices').where({ carrierType: 'member' }).orderBy('position'),
    ).toMatchObject([
      { ...member, number: numberOf(output, '11'), donationCode: null },
      { ...member, number: numberOf(output, '12'), donationCode: MADE_UP_CODES.donationCode },
    ]);
    expect(sentAbout(shop, numberOf(output, '3'))).toEqual(['F0401', 'F0501']);
    expect(sentAbout(shop, numberOf(output, '4-1'))).toEqual(['F0401', 'F0501', 'F0701', 'F0401']);
    expect(sentAbout(shop, numberOf(output, '4-2'))).toEqual(['F0401', 'F0701', 'F0401']);
    expect(
      ['5', '6', '18', 'A7'].map((id) => shop.turnkey.ledger.find(numberOf(output, id))),
    ).toMatchObject([
      { refunded: 21 },
      { refunded: 0 },
      { salesAmount: 105, exemptAmount: 105 },
      { state: 'blank' },
    ]);
    expect((await shop.issue()).status).toBe('issued');
  });

  it('carries on each morning, with no server, when verdicts come only at night', async () => {
    const shop = await testShop();
    shop.turnkey.nameInvoices(false);
    for (const day of [16, 17, 18, 19]) {
      const { outcome, output } = await run(shop, { wait: 0 });
      expect(outcome, output).toBe('waiting');
      expect(output).toContain('run this again each morning');
      await shop.turnkey.run();
      shop.setTime(`2027-01-${day}T08:00:00+08:00`);
      await shop.turnkey.run();
    }
    expect((await run(shop, { wait: 0 })).outcome).toBe('passed');
    expect(shop.turnkey.log.map(({ verdict }) => verdict)).toEqual(
      Array(MESSAGES).fill('accepted'),
    );
  });

  it.skipIf(!hasAuthority)("sends only messages that fit the authority's schemas", async () => {
    const shop = await testShop();
    shop.turnkey.start(100);
    await run(shop);

    const files = globSync(`${shop.env.TURNKEY_DIR}/UpCast/*/*/BAK/*/*/*.xml`);
    const errorsIn = (file) => schemaErrors(file.split('/').at(-5), readFileSync(file, 'utf8'));
    expect(files).toHaveLength(MESSAGES);
    expect(files.flatMap(errorsIn)).toEqual([]);
  });

  it("keeps a head office's other results when the blank report is rejected, and passes after a resend", async () => {
    const shop = await testShop({ env: WITH_BRANCHES });
    await addBranch(shop);
    await expect(run(shop)).rejects.toThrow(/needs 1069 numbers .* 1050 are free/);
    await shop.addTrack({ prefix: 'CD', startNo: 0, endNo: 99 });
    shop.turnkey.rejectNext({ type: 'E0402', code: 'E0613', reason: '期別尚未結束' });
    shop.turnkey.start(100);
    const { outcome, output } = await run(shop);

    expect(outcome).toBe('failed');
    expect(output.match(/ passed +AB\d{8}/g)).toHaveLength(19);
    expect(output).toMatch(/16 of 18 .*\nScenarios 11 and 12 were skipped.*MEMBER_CARRIER_TYPE/);
    expect(output).toMatch(/E0613.*期別尚未結束/);
    expect(output).toMatch(/^A8 .* passed +CD00000000–CD00000099$/m);
    await shop.post('/v1/transmission/resend');
    expect((await run(shop)).outcome).toBe('passed');
    expect(sentAbout(shop, '202702CD')).toEqual(['E0401', 'E0401']);
    await expect(run(shop, { seller: BRANCH.taxId })).rejects.toThrow(/needs 1019 .* 50 are free/);
  });

  it('says how many booklets are lacking, before it issues anything', async () => {
    const shop = await openShop({ env: { EINVOICE_PLATFORM: 'test' } });
    await expect(run(shop)).rejects.toThrow(/needs 1019 numbers .* 500 are free. Take 11 more/);
    expect((await shop.get('/v1/invoices')).items).toEqual([]);
  });

  it('does not run in production', async () => {
    await expect(run(await openShop())).rejects.toThrow('EINVOICE_PLATFORM=test');
  });
});

describe('the switch to production', { timeout: 120_000 }, () => {
  it('needs a new database and Turnkey folder, and carries nothing over', async () => {
    const tested = await testShop();
    await run(tested, { wait: 0 });
    const live = await openShop({ track: false, env: { STATE_DIR: tested.env.STATE_DIR } });

    for (const kept of ['DATABASE_URL', 'TURNKEY_DIR']) {
      const settings = readSettings({ ...live.env, [kept]: tested.env[kept] });
      await expect(createServer({ ...live.context, settings })).rejects.toThrow('test platform');
    }
    const authorization = `Bearer ${tested.key}`;
    expect((await live.call('GET', '/v1/health', undefined, { authorization })).statusCode).toBe(
      401,
    );
    await expect(live.issue()).rejects.toThrow('no_numbers_available');

    // The real platform may allocate the very numbers that were used in test.
    await live.addTrack();
    await live.issue();
    await live.transmit();
    expect(live.turnkey.log).toMatchObject([{ reference: 'AB10000000', verdict: 'accepted' }]);
  });
});
