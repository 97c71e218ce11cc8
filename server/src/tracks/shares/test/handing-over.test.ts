import { describe, expect, it } from 'vitest';
import { addBranch, addKeyForAll, BRANCH } from '../../../../../test/support/sellers';
import { sale } from '../../../../../test/support/shop';
import { HEAD, importFile, openChain, PERIOD, rangesOf, SECOND, trackRow } from './support';

describe('a head office', () => {
  it("hands a track's last booklets to a branch once for each key, and takes the unused ones back", async () => {
    const { head, branch, track, assign, takeBack } = await openChain();
    await head.issue();
    const tap = (booklets = 3) =>
      head.call(
        'POST',
        `/v1/tracks/${track.id}/assign`,
        { sellerTaxId: BRANCH.taxId, booklets },
        { 'idempotency-key': 'tap' },
      );
    const [first, second] = await Promise.all([tap(), tap()]);
    const held = first.json();
    expect(first.statusCode).toBe(201);
    expect(held).toMatchObject({ startNo: 350, endNo: 499, source: 'assigned', assignedBy: HEAD });
    expect(second.json()).toEqual(held);
    expect((await tap(2)).json().code).toBe('idempotency_key_reused');

    expect((await branch.issue()).number).toBe('AB00000350');
    expect((await head.get('/v1/tracks/branches')).items).toMatchObject([
      { taxId: BRANCH.taxId, tracks: [{ id: held.id, remaining: 149 }] },
    ]);
    expect((await assign(7)).errors).toMatchObject([{ field: 'booklets', code: 'too_large' }]);
    expect((await takeBack(3, held)).errors).toMatchObject([{ code: 'too_large' }]);
    expect(await takeBack(2, held)).toMatchObject({ startNo: 400, endNo: 499, source: 'csv' });
    expect(await takeBack(1, await assign(1))).toMatchObject({ id: track.id, endNo: 349 });

    expect((await importFile(head, trackRow(HEAD, 0, 499))).json().added).toEqual([]);
    head.turnkey.allocate([{ period: '202702', prefix: 'AB', startNo: 0, endNo: 499 }]);
    await head.scheduler.run();
    expect(await head.db('resultFiles')).toMatchObject([{ problem: null }]);
    expect([await rangesOf(head), await rangesOf(branch)]).toEqual([
      ['0-349', '400-499'],
      ['350-399'],
    ]);
  });

  it('moves only its own free numbers, and only to its own branches', async () => {
    const { head, branch, track, assign, takeBack } = await openChain();
    const stranger = await addBranch(head, { ...SECOND, headTaxId: null });
    expect(await assign(1, track, SECOND.taxId)).toEqual(await assign(1, track, '53212539'));
    expect((await assign(1, track, HEAD)).errors).toMatchObject([{ field: 'sellerTaxId' }]);

    // Another system has the numbers from 420 on.
    await head.post(`/v1/tracks/${track.id}/start`, { lastNo: 419 });
    await head.post(`/v1/tracks/${track.id}/stop`, {});
    const held = await assign(2);
    expect(held).toMatchObject({ startNo: 300, endNo: 399, state: 'active' });
    expect((await head.get(PERIOD)).numbers).toMatchObject({ blank: 320, elsewhere: 80 });
    for (const other of [branch, stranger]) {
      const reply = await other.call('POST', `/v1/tracks/${held.id}/take-back`, { booklets: 1 });
      expect(reply.statusCode).toBe(404);
    }

    // Whatever a branch does with its booklets, they stay a part of the head office's range.
    await branch.call('DELETE', `/v1/tracks/${held.id}?allocated=false`);
    const typed = await branch.post('/v1/tracks', {
      period: '202702',
      prefix: 'AB',
      startNo: 300,
      endNo: 399,
    });
    expect(typed.assignedBy).toBe(HEAD);
    await branch.call('DELETE', `/v1/tracks/${typed.id}`);
    expect(await takeBack(1, typed)).toMatchObject({ startNo: 350, state: 'active' });
    expect((await branch.get(PERIOD)).numbers.blank).toBe(50);

    const [waiting] = (await importFile(head, trackRow(HEAD, 0, 99, 'CD'), '?wait=true')).json()
      .added;
    expect((await assign(1, waiting)).code).toBe('track_waiting');
    const mistyped = await head.addTrack({ prefix: 'EF' });
    const mistake = await assign(1, mistyped);
    const disown = () => head.call('POST', `/v1/tracks/${mistyped.id}/stop`, { allocated: false });
    expect((await disown()).json().code).toBe('track_shared');
    await takeBack(1, mistake);
    await disown();
    expect((await assign(1, mistyped)).code).toBe('assign_not_allowed');

    await head.post(`${PERIOD}/close`);
    expect([await assign(1), await takeBack(1, typed)]).toMatchObject([
      { code: 'period_closed' },
      { code: 'period_closed' },
    ]);
  });

  it('moves booklets to and fro while both sell, and no number is drawn twice or lost', async () => {
    const { head, branch, assign, takeBack } = await openChain();
    const sell = (seller) =>
      Array.fromAsync({ length: 60 }, async () =>
        (await seller.call('POST', '/v1/invoices', sale())).json(),
      );
    async function move() {
      for (let round = 0; round < 15; round += 1) {
        const held = await assign(3);
        if (!held.id) break;
        // The branch may have sold from the first booklet by now.
        if (!(await takeBack(3, held)).id) await takeBack(2, held);
      }
    }
    const [own, branches] = await Promise.all([sell(head), sell(branch), move()]);
    const replies = [...own, ...branches];
    const numbers = replies.flatMap(({ number }) => number ?? []);
    expect(
      replies.filter(({ number, code }) => !number && code !== 'no_numbers_available'),
    ).toEqual([]);
    expect(new Set(numbers).size).toBe(numbers.length);
    const counts = [(await head.get(PERIOD)).numbers, (await branch.get(PERIOD)).numbers];
    expect(counts[0].unconfirmed + counts[1].unconfirmed).toBe(numbers.length);
    expect(counts[0].blank + counts[1].blank).toBe(500 - numbers.length);
  });
});

it("gives each of a file's rows to the seller that it names, if the key is for that seller", async () => {
  const { head, branch } = await openChain();
  const all = await addKeyForAll(head);
  const file = trackRow(HEAD, 500, 549) + trackRow(BRANCH.taxId, 550, 599);

  const here = (await importFile(head, file)).json();
  expect(here.errors).toMatchObject([{ field: 'rows.2.sellerTaxId', code: 'other_seller' }]);
  expect((await importFile(head, file.replace(BRANCH.taxId, SECOND.taxId))).json()).toEqual(here);
  const clash = (await importFile(all, file + trackRow(BRANCH.taxId, 0, 49))).json();
  expect(clash).toMatchObject({ code: 'track_overlap', errors: [{ field: 'rows.3' }] });
  expect([await rangesOf(head), await rangesOf(branch)]).toEqual([['0-499'], []]);

  expect((await importFile(all, file)).json().added).toMatchObject([
    { startNo: 500, seller: { taxId: HEAD } },
    { startNo: 550, seller: { taxId: BRANCH.taxId, name: BRANCH.name } },
  ]);
  expect((await branch.issue()).number).toBe('AB00000550');
});
