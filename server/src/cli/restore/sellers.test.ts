import { rm } from 'node:fs/promises';
import { expect, it } from 'vitest';
import { backUp } from '../../../../test/support/backup';
import { runCli } from '../../../../test/support/processes';
import { addBranch, WITH_BRANCHES } from '../../../../test/support/sellers';
import { openShop, sale } from '../../../../test/support/shop';
import { reconcile } from './reconcile';

const LATE = { taxId: '50000005' };
const track = (prefix: string) => ({
  period: '202702',
  prefix,
  startNo: 10_000_000,
  endNo: 10_000_499,
});

it('reconciles every seller, and keeps the numbers of one that the backup lacks for its return', async () => {
  const shop = await openShop({ env: WITH_BRANCHES });
  const branch = await addBranch(shop);
  await branch.post('/v1/tracks', track('CD'));
  const restore = await backUp(shop);
  const late = await addBranch(shop, LATE);
  shop.turnkey.addSender(LATE.taxId);
  await late.post('/v1/tracks', track('EF'));
  for (const seller of [shop, late, late]) await seller.issue();
  await shop.transmit();
  await restore();
  await rm(shop.env.STATE_DIR, { recursive: true });

  const { output } = await runCli(shop.env, 'restore', 'reconcile', '--through', 'cd10000004');
  expect(output.split('Seller ').slice(1)).toEqual([
    expect.stringMatching(/^12345675[^]*F0401 AB10000000/),
    expect.stringMatching(/^04595257 範例分店[^]*CD10000004/),
    expect.stringMatching(
      /^50000005 is not in the backup[^]*F0401 EF10000001[^]*lost-50000005.*\s+Invoice \(2\)/,
    ),
  ]);
  expect([(await shop.issue()).number, (await branch.issue()).number]).toEqual([
    'AB10000001',
    'CD10000005',
  ]);

  await shop.turnkey.cleanUp();
  const again = await addBranch(shop, LATE);
  await again.post('/v1/tracks', track('EF'));
  expect((await again.call('POST', '/v1/invoices', sale())).json().code).toBe('database_behind');
  expect((await reconcile(again.context)).files).toEqual([]);
  expect((await again.issue()).number).toBe('EF10000002');
});
