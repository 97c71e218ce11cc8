import { expect, it } from 'vitest';
import { openRig } from './rig/rig';
import { createRun, SERVERS } from './run';

it('loses nothing when every fault strikes three servers', { timeout: 600_000 }, async () => {
  await using rig = await openRig(SERVERS);
  const run = createRun(rig, { kills: 14, invoices: 1000, seed: 1 });

  expect(await run.finish()).toEqual([]);
  expect(run.journal.sales.length).toBeGreaterThanOrEqual(1000);
});
