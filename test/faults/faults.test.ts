import { expect, it } from 'vitest';
import { openChain } from './rig/chain';
import { createRun } from './run';

const PLAN = {
  kills: 14,
  invoices: 1000,
  seed: 1,
  // They take minutes, and the hung folder and silent connections have tests of their own.
  silences: false,
  // A restart is slow, and connections are cut at these same moments.
  only: /^(?!kill -9 in (a draft|ECPay|notices|an import: preview))/,
};

it('loses nothing when the faults strike three servers', { timeout: 900_000 }, async () => {
  await using chain = await openChain();
  const run = createRun(chain, PLAN);

  expect(await run.finish()).toEqual([]);
  const { sales } = run.staff.journal;
  expect(sales.length).toBeGreaterThanOrEqual(1000);
  expect(new Set(sales.map(({ seller }) => seller)).size).toBe(3);
  expect(new Set(sales.map(({ via }) => via)).size).toBe(4);
});
