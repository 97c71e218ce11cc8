import { rm } from 'node:fs/promises';
import { describe, expect, it } from 'vitest';
import { backUp } from '../../../../../test/support/backup';
import { addBranch, BRANCH } from '../../../../../test/support/sellers';
import { sale } from '../../../../../test/support/shop';
import { reconcile } from '../../../cli/restore/reconcile';
import { forAllSellers } from '../../../context';
import { HEAD, importFile, openChain, PERIOD, rangesOf, SECOND, trackRow } from './support';

const reconcileAll = async (shop) =>
  Array.fromAsync(await forAllSellers(shop.context), (context) => reconcile(context));

async function next(seller) {
  const { number, code } = (await seller.call('POST', '/v1/invoices', sale())).json();
  return number ?? code;
}

describe('a backup from before', () => {
  it('a hand-over stops the head office too, until the branch has its used booklets again', async () => {
    const { head, branch, assign } = await openChain();
    const restore = await backUp(head);
    await assign(3);
    await branch.issue();
    await restore();

    expect([await next(head), await next(branch), (await assign(3)).code]).toEqual(
      Array(3).fill('database_behind'),
    );
    const [{ moved }] = await reconcileAll(head);
    expect(moved).toMatchObject([{ startNo: 350, endNo: 399, holderTaxId: BRANCH.taxId }]);
    expect(await rangesOf(head)).toEqual(['0-349', '400-499']);
    expect([await next(head), await next(branch)]).toEqual(['AB00000000', 'AB00000351']);
  });

  it('a taking back stops the branch, and calls no unused number lost', async () => {
    const { head, branch, track, assign, takeBack } = await openChain();
    const restoreFirst = await backUp(head);
    const held = await assign(3);
    const restoreSecond = await backUp(head);
    await takeBack(1, held);
    await head.post(`/v1/tracks/${track.id}/stop`, {});
    expect(await next(head)).toBe('AB00000450');

    await restoreSecond();
    expect(await next(branch)).toBe('database_behind');
    await reconcileAll(head);
    expect([await rangesOf(head), await rangesOf(branch)]).toEqual([
      ['0-349', '450-499'],
      ['350-449'],
    ]);

    await restoreFirst();
    await reconcileAll(head);
    expect((await head.get(PERIOD)).numbers).toMatchObject({ blank: 499, elsewhere: 1 });
  });

  it('a range and a branch asks for the branch, and leaves the shares as they were reported', async () => {
    const { head, assign } = await openChain();
    const restore = await backUp(head);
    await addBranch(head, SECOND);
    const [track] = (await importFile(head, trackRow(HEAD, 1000, 1199))).json().added;
    await assign(1, track, SECOND.taxId);
    await head.post(`${PERIOD}/close`);
    await restore();

    await expect(reconcileAll(head)).rejects.toThrow(`lacks the seller ${SECOND.taxId}`);
    const second = await addBranch(head, SECOND);
    await reconcileAll(head);
    expect([await rangesOf(head), await rangesOf(second)]).toEqual([
      ['0-499', '1000-1149'],
      ['1150-1199'],
    ]);
  });

  it("a hand-over is mended from Turnkey's files, if STATE_DIR was lost too", async () => {
    const { head, branch, assign } = await openChain();
    const restore = await backUp(head);
    await assign(2);
    await branch.issue();
    await head.scheduler.run();
    await rm(head.env.STATE_DIR, { recursive: true });
    await restore();

    await reconcileAll(head);
    expect(await rangesOf(head)).toEqual(['0-399', '450-499']);
    expect(await next(branch)).toBe('AB00000401');
  });
});
