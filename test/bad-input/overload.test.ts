import { once } from 'node:events';
import { request, type ClientRequest } from 'node:http';
import { setTimeout as sleep } from 'node:timers/promises';
import { afterAll, describe, expect, it, onTestFinished } from 'vitest';
import { createStaff } from '../faults/clients/staff';
import { openRig } from '../faults/rig/rig';
import { MAX_MEGABYTES } from '../faults/run';
import { bundleServer } from '../faults/server/bundle';
import { jsonHeaders } from '../support/processes';
import { scratchFolder } from '../support/scratch';
import { line, sale } from '../support/shop';

const LIMIT = 10 * 2 ** 20;
const SMALL = JSON.stringify(sale());
const listOf = (entry: string) => `[${`${entry},`.repeat(LIMIT / (entry.length + 1) - 9)}0]`;

const longestLines = (price: number) =>
  Array(9999).fill(line(price, { description: '鐵'.repeat(256) }));

const LARGE_BODIES = {
  'padded sales': () => SMALL.padEnd(LIMIT - 9),
  'the longest sales': () => JSON.stringify(sale({ items: longestLines(1) })),
  'millions of objects': () => listOf('{}'),
  'millions of nested lists': () => '['.repeat(LIMIT / 2) + ']'.repeat(LIMIT / 2),
  'a million fields': () => `{${Array.from({ length: 800_000 }, (_, at) => `"k${at}":0`)}}`,
  'codes that swell when tidied': () =>
    JSON.stringify(sale({ carrierCode: 'ﷺ'.repeat(LIMIT / 3 - 99) })),
};

const DENSE_XML = {
  'millions of elements': () => '<a/>'.repeat(2_000_000),
  'a million attributes': () =>
    `<a ${[...'abcdefghijklmnopqrst'].join('="" ')}=""/>`.repeat(75_000),
};

const bundle = await bundleServer(scratchFolder(afterAll));

/** One real server process. */
async function openServer() {
  const rig = await openRig(1, { bundle });
  onTestFinished(() => rig[Symbol.asyncDispose]());
  const staff = createStaff(rig, 10_000);
  await staff.restock();

  /** A sale whose headers are sent. Without a length, its body is chunked. */
  function begin(length?: number) {
    const headers = {
      ...jsonHeaders(rig.sellers[0].key),
      ...(length && { 'content-length': length }),
    };
    const sent = request(`${rig.fleet.urlOf(0)}/v1/invoices`, { method: 'POST', headers });
    sent.on('error', () => {}).flushHeaders();
    return sent;
  }

  async function expectUnharmed() {
    await staff.sell();
    await expect
      .poll(() => rig.db('messages').where({ attemptId: null }), { timeout: 90_000 })
      .toEqual([]);
    expect(rig.fleet.seen).toMatchObject({ crashes: [], kills: 0 });
    expect([...rig.fleet.seen.errors.keys()]).toEqual([]);
    expect(rig.fleet.seen.peakMegabytes).toBeLessThan(MAX_MEGABYTES);
  }
  return { ...rig, begin, expectUnharmed };
}

async function answerTo(sent: ClientRequest) {
  const [reply] = await once(sent, 'response');
  await once(reply.resume(), 'close');
  sent.destroy();
  const retryAfter = reply.headers['retry-after'];
  return retryAfter ? `${reply.statusCode}, retry after ${retryAfter}` : `${reply.statusCode}`;
}

const BUSY = '503, retry after 1';

describe('more load than the server can take', { timeout: 180_000 }, () => {
  it('turns sales away while others wait for the database, and then serves those', async () => {
    const { db, begin, expectUnharmed } = await openServer();
    const answers = await db.transaction(async (trx) => {
      await trx('tracks').forUpdate();
      const answers = Array.from({ length: 1200 }, () =>
        answerTo(begin(Buffer.byteLength(SMALL)).end(SMALL)),
      );
      expect(await Promise.race(answers)).toBe(BUSY);
      return answers;
    });
    expect(new Set(await Promise.all(answers))).toEqual(new Set(['201', BUSY]));
    await expectUnharmed();
  });

  it('refuses by the headers, without waiting for a body', async () => {
    const { begin } = await openServer();
    expect(await answerTo(begin(LIMIT + 1))).toBe('413');
    const stalled = Array.from({ length: 5 }, () => begin(LIMIT));
    expect(await Promise.any(stalled.map(answerTo))).toBe(BUSY);
  });

  it.each(Object.entries(LARGE_BODIES))('stays small under 10 MB bodies: %s', async (_, make) => {
    const { begin, expectUnharmed } = await openServer();
    const body = Buffer.from(make());
    for (let round = 0; round < 4; round += 1) {
      const sent = Array.from({ length: 10 }, () => begin(body.length).end(body));
      for (const answer of await Promise.all(sent.map(answerTo))) {
        expect(answer).toBeOneOf(['201', '413', '422', BUSY]);
      }
    }
    await expectUnharmed();
  });

  it('stays small under chunked bodies that never end', async () => {
    const { begin, expectUnharmed } = await openServer();
    const body = Buffer.alloc(LIMIT - 9, ' ');
    const sent = Array.from({ length: 60 }, () => begin());
    const first = Promise.any(sent.map(answerTo));
    await Promise.all(sent.map((one) => new Promise((resolve) => one.write(body, resolve))));
    expect(await first).toBe(BUSY);
    // The server samples its memory on a timer, so the load is held for a while.
    await sleep(500);
    for (const one of sent) one.destroy();
    await expectUnharmed();
  });

  it.each(Object.entries(DENSE_XML))('stays small reading a result file of %s', async (_, make) => {
    const { db, folders, expectUnharmed } = await openServer();
    folders.unpack({
      path: 'dense.ProcessResult',
      text: `<ProcessResult>${make()}</ProcessResult>`,
    });
    await expect.poll(() => db('resultFiles').where({ stuck: true })).toHaveLength(1);
    await expectUnharmed();
  });

  it('stays small while it gives, lists and sends the longest allowances', async () => {
    const { db, fleet, sellers, expectUnharmed } = await openServer();
    const call = (path: string, body?: string) =>
      fetch(`${fleet.urlOf(0)}/v1/${path}`, {
        method: body ? 'POST' : 'GET',
        headers: jsonHeaders(sellers[0].key),
        body,
      });
    const ask = async (path: string, body?: object) =>
      (await call(path, JSON.stringify(body))).json();
    const { id, items } = await ask('invoices', sale({ items: longestLines(100) }));
    const refund = { items: items.map(({ seq }) => ({ seq, amount: 2 })) };
    const given = await Array.fromAsync(
      { length: 10 },
      async () => (await ask(`invoices/${id}/allowances`, refund)).id,
    );

    const listed = [];
    for (let cursor = ''; cursor !== null;) {
      const page = await ask(`allowances?cursor=${cursor}`);
      listed.unshift(...page.items.map(({ id }) => id));
      cursor = page.nextCursor;
    }
    expect(listed).toEqual(given);

    await (await call(`invoices/${id}`)).body?.cancel();
    const { allowances } = await ask(`invoices/${id}`);
    expect(allowances.map(({ id, items }) => [id, items.length])).toEqual(
      given.map((id) => [id, 9999]),
    );

    const crowd = Array.from({ length: 40 }, async () => (await ask(`allowances/${given[0]}`)).id);
    expect(new Set(await Promise.all(crowd))).toEqual(new Set([given[0]]));
    // As if the invoice had been uploaded, which lets all its allowances go to Turnkey at once.
    await db('messages').update({ waiting: false });
    await expectUnharmed();
  });

  it('stays small when callers hang up on sales that wait for the database', async () => {
    const { db, begin, expectUnharmed } = await openServer();
    const body = Buffer.from(LARGE_BODIES['the longest sales']());
    await db.transaction(async (trx) => {
      await trx('tracks').forUpdate();
      for (let caller = 0; caller < 20; caller += 1) {
        const sent = begin(body.length).end(body);
        await sleep(300);
        sent.destroy();
      }
    });
    await expectUnharmed();
  });
});
