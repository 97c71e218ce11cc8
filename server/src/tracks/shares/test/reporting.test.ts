import { globSync, readFileSync, rmSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import { hasAuthority, schemaErrors } from '../../../../../test/support/authority';
import { addBranch, BRANCH } from '../../../../../test/support/sellers';
import { openShop } from '../../../../../test/support/shop';
import { examine } from '../../../doctor/doctor';
import { alertOf, source, transmitTimes } from '../../../transmission/test/support';
import { HEAD, openChain, PERIOD, rangesOf, SECOND } from './support';

const FIFTH = '2027-03-05T00:00:00+08:00';

/** What the platform has stored, such as `0-499 12345675: 0-299`. */
const storedShares = ({ turnkey }) =>
  turnkey.ledger.shares.get('202702AB').map(({ range, branchId, parts }) => {
    const [whole, ...held] = [range, ...parts].map(({ startNo, endNo }) => `${startNo}-${endNo}`);
    return `${whole} ${branchId}: ${held.join(' ')}`;
  });

const blankStates = (...sellers) =>
  Array.fromAsync(sellers, async (seller) => (await seller.get(PERIOD)).blankReports[0].state);

/** Turnkey sends the branch's messages as the head office's. */
async function chainUnderHead(options = {}) {
  const { head, branch, assign } = await openChain(options);
  head.turnkey.addSender(BRANCH.taxId, { under: HEAD });
  await assign(1);
  const close = async (seller) => {
    await seller.post(`${PERIOD}/close`);
    await head.scheduler.run();
  };
  return { head, branch, close };
}

describe('closing a shared range', () => {
  it("reports each share and each seller's blank numbers, and waits for them all", async () => {
    const { head, branch, track, assign, takeBack } = await openChain();
    const second = await addBranch(head, SECOND);
    for (const { taxId } of [BRANCH, SECOND]) head.turnkey.addSender(taxId);
    await takeBack(1, await assign(3));
    await assign(1, track, SECOND.taxId);
    await Promise.all([head.issue(), branch.issue()]);
    await head.transmit();
    expect(await head.get(PERIOD)).toHaveProperty('shareReports', []);

    await head.runUntil(FIFTH);
    head.turnkey.rejectNext({ type: 'E0401', code: 'E9998', reason: '查無分支機構' });
    await transmitTimes(head, 3);
    const { shareReports, accountedFor } = await head.get(PERIOD);
    expect(shareReports).toMatchObject([
      { sellerTaxId: HEAD, count: 350, state: 'failed' },
      { sellerTaxId: BRANCH.taxId, count: 100, state: 'uploaded' },
      { sellerTaxId: SECOND.taxId, count: 50, state: 'uploaded' },
    ]);
    expect(accountedFor).toBe(false);
    expect(await branch.get(PERIOD)).toMatchObject({ accountedFor: true, numbers: { blank: 99 } });
    expect(await second.get(PERIOD)).not.toHaveProperty('shareReports');

    await head.post('/v1/transmission/resend');
    await head.post(`${PERIOD}/close`);
    await head.transmit();
    expect((await head.get(PERIOD)).accountedFor).toBe(true);
    expect(head.turnkey.ledger.numbers('202702').size).toBe(500);
    expect(storedShares(head)).toEqual([
      `0-499 ${BRANCH.taxId}: 350-449`,
      `0-499 ${SECOND.taxId}: 300-349`,
      `0-499 ${HEAD}: 0-299 450-499`,
    ]);
    const days = (await head.get('/v1/transmission/days')).items;
    expect(days.filter(({ sent }) => sent > 0)).toMatchObject([{ date: '2027-01-15', sent: 1 }]);

    const files = globSync(`${head.env.TURNKEY_DIR}/UpCast/B2PMESSAGE/*/BAK/*/*/*.xml`);
    expect(files).toHaveLength(7);
    for (const file of files) {
      const xml = readFileSync(file, 'utf8');
      expect(xml).toContain(`<HeadBan>${HEAD}<`);
      if (hasAuthority) expect(schemaErrors(file.split('/').at(-5), xml)).toEqual([]);
    }
  });

  it('happens on the 5th for a head office that kept nothing', async () => {
    const { head, assign } = await openChain();
    await assign(10);
    expect(await rangesOf(head)).toEqual([]);
    await head.runUntil(FIFTH);
    await head.scheduler.run();
    expect((await head.get(PERIOD)).accountedFor).toBe(false);
    await head.transmit();
    expect(storedShares(head)).toEqual([`0-499 ${BRANCH.taxId}: 0-499`]);
    expect((await head.get(PERIOD)).accountedFor).toBe(true);
  });
});

describe('results that name only the head office', () => {
  it('settle the blank reports once all that they can be about are answered', async () => {
    const { head, branch, close } = await chainUnderHead();
    await close(branch);
    head.turnkey.holdVerdicts();
    await head.turnkey.run();
    await close(head);
    await head.turnkey.releaseVerdicts();
    await head.scheduler.run();
    expect(await blankStates(head, branch)).toEqual(['pending', 'taken']);
    await head.transmit();
    expect(await blankStates(head, branch)).toEqual(['uploaded', 'uploaded']);
  });

  it.each([
    [false, ['taken', 'taken']],
    [true, ['uploaded', 'failed']],
  ])(
    "blame nobody wrongly for a rejection (Turnkey's database: %s)",
    async (turnkeyDatabase, states) => {
      const { head, branch, close } = await chainUnderHead({ turnkeyDatabase });
      head.turnkey.holdVerdicts();
      for (const seller of [branch, head]) {
        await close(seller);
        await head.turnkey.run();
      }
      head.turnkey.rejectNext({ type: 'E0402', code: 'E0613', reason: '區間錯誤' });
      await head.turnkey.releaseVerdicts();
      await head.scheduler.run();
      expect(await blankStates(head, branch)).toEqual(states);

      // Sent again by itself, a report's result cannot be another's.
      await head.runUntil('2027-01-15T13:00:00+08:00');
      const [{ id }] = (await branch.get(PERIOD)).blankReports;
      await branch.post(`/v1/transmission/messages/${id}/resend`, {});
      await head.transmit();
      expect(await blankStates(head, branch)).toEqual([states[0], 'uploaded']);
    },
  );
});

it("sends all of a head office's reports while a branch's gets no answer", async () => {
  const { head, branch, assign } = await openChain();
  await head.addTrack({ prefix: 'CD' });
  await assign(1);
  await branch.post(`${PERIOD}/close`);
  await head.scheduler.run();
  for (const file of globSync(`${source(head, 'E0402')}/*`)) rmSync(file);
  await head.post(`${PERIOD}/close`);
  await transmitTimes(head, 3);

  expect(head.turnkey.log.map(({ verdict }) => verdict)).toEqual(Array(4).fill('accepted'));
  expect(await blankStates(branch)).toEqual(['taken']);
});

it("names a branch's head office on a server of its own, which needs no folder for E0401", async () => {
  const shop = await openShop({
    env: { EINVOICE_PLATFORM: 'test', SELLER_HEAD_TAX_ID: SECOND.taxId },
  });
  rmSync(source(shop, 'E0401'), { recursive: true });
  const [{ id }] = (await shop.post(`${PERIOD}/close`)).blankReports;
  await shop.transmit();
  expect((await shop.call('GET', `/v1/transmission/messages/${id}/xml`)).body).toMatch(
    new RegExp(`<HeadBan>${SECOND.taxId}</HeadBan>\\s*<BranchBan>${HEAD}<`),
  );
  expect((await shop.get(PERIOD)).accountedFor).toBe(true);
  expect(await alertOf(shop, 'turnkey_folder_unusable')).toBeUndefined();
  const findings = await examine(shop.context.settings, shop.context.clock);
  expect(findings["Turnkey's folder"]).toMatchObject([{ verdict: 'ok' }]);
});

it("takes a branch's range from an E0501 whose range for the head office is refused", async () => {
  const { head, branch } = await openChain();
  const range = { period: '202702', prefix: 'AB' };
  head.turnkey.allocate([
    { ...range, startNo: 450, endNo: 549 },
    { ...range, startNo: 600, endNo: 649, sellerTaxId: BRANCH.taxId },
  ]);
  await head.scheduler.run();
  expect([await rangesOf(head), await rangesOf(branch)]).toEqual([['0-499'], ['600-649']]);
  await head.scheduler.run();
  expect(await alertOf(head, 'result_unreadable')).toMatchObject({ count: 1 });
  expect(JSON.stringify(await branch.get('/v1/alerts'))).not.toContain('AB00000450');
});
