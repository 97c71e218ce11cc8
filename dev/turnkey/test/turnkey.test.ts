import { existsSync, rmSync, utimesSync } from 'node:fs';
import { expect, test } from 'vitest';
import { summaryResults } from '../results';
import { blanks, issue, SELLER, setUp } from './fixtures';

test('files a good message under BAK and names it in a ProcessResult', async () => {
  const { send, files, texts } = await setUp();
  await send(issue());

  expect(files(/UpCast/)).toEqual(['UpCast/B2SSTORAGE/F0401/BAK/20270107/12/0001.xml']);
  expect(texts(/v41-F0401-20270107-120000\d{3}-[\w-]{36}\.ProcessResult$/)).toEqual([
    expect.stringMatching(/<Code>00000<.*<Parameter0>AB00000001</),
  ]);
});

test('sends the oldest file first, in batches of 1,000', async () => {
  const { turnkey, offer, texts } = await setUp();
  for (let serial = 1; serial <= 1000; serial++) offer(issue(`AB${10_000_000 + serial}`));
  utimesSync(offer(issue('AB00000001')), 1, 1);
  await turnkey.run();

  expect(turnkey.log[0].reference).toBe('AB00000001');
  expect(texts(/ProcessResult$/).map((text) => /<Size>(\d+)/.exec(text)[1])).toEqual(['1000', '1']);
});

test('a bare success names nothing, and a mixed batch only its failures', async () => {
  const { turnkey, offer, send, texts } = await setUp();
  turnkey.nameInvoices(false);
  turnkey.rejectNext({ code: 'E0001', reason: 'A&B <大>', reference: 'AB00000003' });
  await send(issue());
  offer(issue('AB00000002'));
  await send(issue('AB00000003'));

  const [bare, mixed] = texts(/ProcessResult$/);
  expect(bare).not.toContain('AB0000');
  expect(mixed.match(/AB\d{8}/g)).toEqual(['AB00000003']);
  expect(mixed).toContain('No. 2 A&amp;B &lt;大&gt;');
  expect(await send(issue('AB00000003'))).toEqual(['accepted']);
});

test('a local refusal goes to ERR and gets no result', async () => {
  const { turnkey, send, files } = await setUp();
  turnkey.refuseNext({ code: '7001', reason: '欄位錯誤' });

  expect(await send(issue())).toEqual(['7001']);
  expect(files(/./)).toEqual(['UpCast/B2SSTORAGE/F0401/ERR/20270107/12/0001.xml']);
});

test('collects on a timer, except while paused', async () => {
  const { turnkey, offer } = await setUp();
  turnkey.start(5);
  await turnkey.pause();
  const path = offer(issue());
  await turnkey.run();
  expect(existsSync(path)).toBe(true);

  turnkey.resume();
  await expect.poll(() => turnkey.ledger.find('AB00000001')?.state).toBe('issued');
});

test('holds verdicts back until they are released', async () => {
  const { turnkey, send, files } = await setUp();
  turnkey.holdVerdicts();
  expect(await send(issue())).toEqual(['waiting']);
  expect(files(/SRC|Unpack/)).toEqual([]);

  await turnkey.releaseVerdicts();
  expect(turnkey.log[0].verdict).toBe('accepted');
  expect(files(/ProcessResult$/)).toHaveLength(1);
});

test('sends a file that was withdrawn just after it was read', async () => {
  const { turnkey, offer, files } = await setUp();
  const path = offer(issue());
  turnkey.readAhead();
  rmSync(path);
  await turnkey.run();
  await turnkey.run();

  expect(turnkey.log).toMatchObject([{ reference: 'AB00000001', verdict: 'accepted' }]);
  expect(files(/UpCast/)).toEqual([]);
});

test('summarises a day once, at 01:00 on the next', async () => {
  const { turnkey, time, send, files, texts } = await setUp();
  await send(issue(), issue(), blanks([2, 49]));
  time.now = new Date('2027-01-08T00:59:59+08:00');
  await turnkey.run();
  expect(files(/SummaryResult/)).toEqual([]);

  time.now = new Date('2027-01-08T01:00:00+08:00');
  await turnkey.run();
  await turnkey.run();
  const stem = `Unpack/BAK/SummaryResult/20270107/2027010801/${SELLER}-PO000000-00000000-0-20270107-20270108010000000`;
  expect(files(/SummaryResult/)).toEqual([
    `${stem}-1.SummaryResult`,
    `${stem}-Final.SummaryResult`,
  ]);
  expect(texts(/Final/)).toEqual(['2']);
});

test('splits a summary after 5,000 batches', () => {
  const stamp = '20270108010000000';
  const batches = Array(5001).fill({ uuid: 'u', type: 'F0401', stamp, entries: [] });
  const parts = summaryResults({ sellerTaxId: SELLER, stamp }, '20270107', batches);
  expect(parts.map(({ text }) => text.split('<Message>').length - 1)).toEqual([5000, 1, 0]);
});

test('keeps collected files for 30 days, or until told to clean up', async () => {
  const { turnkey, time, send, files } = await setUp();
  await send(issue());
  time.now = new Date('2027-02-06T12:00:00+08:00');
  await send(issue('AB00000002'));
  expect(files(/UpCast/)).toEqual([expect.stringContaining('BAK/20270206')]);

  await turnkey.cleanUp();
  expect(files(/UpCast/)).toEqual([]);
});

test('does not make a missing folder again', async () => {
  const { turnkey, dir } = await setUp();
  rmSync(dir, { recursive: true });
  await turnkey.run();
  expect(existsSync(dir)).toBe(false);
});
