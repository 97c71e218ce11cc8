import { demoBackend } from './demo-backend';

test.each([
  ['2027-01-24T23:59:59+08:00', '202610', '2026-12-06', '2027-03-05'],
  ['2027-01-25T00:00:00+08:00', '202612', '2027-02-06', '2027-05-05'],
])(
  'at %s the winners of %s can be printed and posted',
  async (time, period, claimFrom, claimUntil) => {
    const demo = demoBackend(() => new Date(time));
    const tasks = async () => (await demo.getDraw({ period })).tasks;
    expect(await tasks()).toEqual({ notify: 1, print: 2, post: 1, unknown: 0 });

    const id = 'winner-6';
    expect(await demo.markWinnerNotified({ id })).toMatchObject({ claimFrom, claimUntil });
    await demo.saveWinnerAddress({ id, body: { recipient: '收件者', address: '範例路 9 號' } });
    const batch = await demo.printBatch({ body: { of: 'winners' }, key: 'a' });
    await demo.cancelPrintBatch({ id: batch.id, body: { from: batch.numbers[1] } });
    expect(await tasks()).toMatchObject({ notify: 0, print: 1, post: 2 });

    expect(await demo.printInvoice({ id, body: {}, key: 'b' })).toMatchObject({ copy: 'original' });
    await demo.markProofPosted({ id });
    expect(await tasks()).toMatchObject({ print: 0, post: 2 });
  },
);
