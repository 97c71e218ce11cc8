import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createDatabase } from '../../../../dev/database';
import { hang } from '../../../../test/support/hang';
import { runCli } from '../../../../test/support/processes';
import { openShop } from '../../../../test/support/shop';
import { alertOf, inFolder, QUIET, states, voidIt } from './support';

describe("Turnkey's folder", () => {
  it('stops no sale, void, start or doctor while it hangs, and is caught up with afterwards', async () => {
    const shop = await openShop(QUIET);
    const invoices = await Promise.all(Array.from({ length: 6 }, () => shop.issue()));
    await shop.scheduler.run();

    const release = hang(inFolder(shop, 'einvoice-stamp.json'));
    try {
      const pass = shop.scheduler.run();
      const doctor = runCli(shop.env, 'doctor');
      const voided = await Promise.all(invoices.map(({ id }) => voidIt(shop, id)));
      expect(voided[0]).toMatchObject({ status: 'voided', transmission: 'pending' });
      await shop.issue();
      await pass;
      expect((await alertOf(shop, 'turnkey_folder_unusable')).message).toContain('not answered');
      await shop.restart();
      await shop.issue();
      expect((await doctor).output).toMatch(/FAULT +Turnkey's folder.*not answered.*\n +→ See/);
    } finally {
      release();
    }

    await expect
      .poll(() => shop.transmit().then(() => states(shop)))
      .toEqual([...Array(6).fill('F0401 withdrawn'), 'F0401 uploaded', 'F0401 uploaded']);
    expect(await alertOf(shop, 'turnkey_folder_unusable')).toBeUndefined();
  });

  it.each([
    ['EISDIR', (stamp: string) => mkdirSync(stamp)],
    ['damaged', (stamp: string) => writeFileSync(stamp, '{')],
  ])('lets the server start and sell when its stamp is unreadable (%s)', async (cause, spoil) => {
    const shop = await openShop(QUIET);
    rmSync(inFolder(shop, 'einvoice-stamp.json'));
    spoil(inFolder(shop, 'einvoice-stamp.json'));
    await shop.restart();
    await shop.issue();
    await shop.scheduler.run();
    expect((await alertOf(shop, 'turnkey_folder_unusable')).message).toContain(cause);

    // Without the stamp, an empty database would not find the marks of the numbers given out.
    const empty = await createDatabase('empty');
    onTestFinished(empty.drop);
    await expect(shop.restart({ DATABASE_URL: empty.url })).rejects.toThrow('STATE_DIR is not');
  });
});
