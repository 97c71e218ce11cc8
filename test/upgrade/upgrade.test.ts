import { readdirSync, readFileSync, statSync } from 'node:fs';
import { basename, join } from 'node:path';
import { parse } from 'csv-parse/sync';
import pg from 'pg';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { fromBuild } from '../support/processes';
import { openMailSink, openWebhookReceiver } from '../support/receivers';
import { sale, type TestShop } from '../support/shop';
import calls from './0.1.0/calls.json' with { type: 'json' };
import disk from './0.1.0/disk.json' with { type: 'json' };
import notices from './0.1.0/notices.json' with { type: 'json' };
import { oldInvoices, oldOrder, restoreReleasedShop, STOPPED_AT } from './released-shop';

// These look at the server only from outside, so that they hold whatever becomes of its insides.

const as = (name: string) => ({ authorization: `Bearer ${calls.keys[name]}` });
const oldFile = (part: string) => disk.files.find(({ path }) => path.includes(part));

const alertsOf = async (shop: TestShop) => (await shop.get('/v1/alerts')).items;

/** The one meant change: a blank record of the filing file has its period's first month, not its last. */
const withFirstMonth = (file: string) =>
  file.replace(/(?<=^35\d{16})\d{5}(?=.{38}D)/gm, (month) => String(Number(month) - 1));

/** A spreadsheet may have gained columns, after those that it had. */
function expectOldColumns(file: string, old: string, path: string) {
  const oldRows = parse(old);
  const rows = parse(file).map((row) => row.slice(0, oldRows[0].length));
  expect.soft(rows, path).toEqual(oldRows);
}

/** A reply may have gained fields, but each that 0.1.0 gave is the same. */
async function expectOldAnswers(shop: TestShop) {
  for (const [path, old] of Object.entries(calls.reads)) {
    const reply = await shop.call('GET', path);
    if (path.endsWith('.csv')) expectOldColumns(reply.body, old, path);
    else if (typeof old === 'string') expect.soft(reply.body, path).toBe(withFirstMonth(old));
    else expect.soft(reply.json(), path).toMatchObject(old);
  }
  for (const [query, numbers] of Object.entries(calls.lists)) {
    const { items } = await shop.get(`/v1/invoices?${query}`);
    expect.soft(items, query).toMatchObject(numbers.map((number) => ({ number })));
  }
  expect(await alertsOf(shop)).toMatchObject(calls.alerts.map(({ kind }) => ({ kind })));
}

describe('a shop that version 0.1.0 left', () => {
  it('keeps its keys, replays its calls, and has the same records, figures and exports', async () => {
    const shop = await (await restoreReleasedShop()).upgrade();
    // It has had its first day.
    expect(await shop.get('/v1/health')).not.toHaveProperty('setupOffered');
    // The first is the one that every test's shop is given.
    expect((await shop.get('/v1/keys')).items.slice(1)).toMatchObject(calls.keyList);
    const statusFor = async (name: string) =>
      (await shop.call('GET', '/v1/keys', undefined, as(name))).statusCode;
    const statuses = { lost: 401, books: 403, till: 403, deputy: 200, deputyNext: 200 };
    for (const [name, status] of Object.entries(statuses)) {
      expect(await statusFor(name), name).toBe(status);
    }
    await expect.poll(() => statusFor('deputy')).toBe(401);

    await expectOldAnswers(shop);
    for (const { by, key, path, body, id } of calls.writes) {
      const headers = { ...as(by), 'idempotency-key': key };
      const replay = await shop.call('POST', path, body, headers);
      expect([replay.statusCode, replay.json().id], key).toEqual([200, id]);
      const other = await shop.call('POST', '/v1/invoices', sale({ remark: '另一筆' }), headers);
      expect(other.json().code, key).toBe('idempotency_key_reused');
    }
    expect((await shop.get('/v1/invoices?limit=100')).items).toHaveLength(oldInvoices.length);

    for (const { id, type, reference, state } of calls.reads['/v1/transmission/messages?limit=100']
      .items) {
      if (state !== 'uploaded') continue;
      const sent = disk.files.findLast(({ path }) => path.includes(`/${type}-${reference}-`));
      const { body } = await shop.call('GET', `/v1/transmission/messages/${id}/xml`);
      expect(body, sent.path).toBe(sent.text);
    }
  });

  it('finishes each file from where it was, and reads each result once', async () => {
    const { dir, env, sql, put, upgrade } = await restoreReleasedShop();
    // A result that has been read now names a foreign number, which a second reading would report.
    const trap = oldFile('other-system-unread').text.replace('XY00000002', 'XY00000003');
    for (const { path } of await sql(
      "select path from result_files where problem is null and path like '%Result'",
    )) {
      put({ ...oldFile(path), text: trap });
    }
    const shop = await upgrade();
    await shop.transmit();

    const stateOf = async (order: string) => (await shop.invoice(oldOrder(order).id)).transmission;
    for (const [order, state] of Object.entries({
      'no-file': 'uploaded',
      'staged-uncommitted': 'uploaded',
      'staged-committed': 'uploaded',
      'in-src': 'uploaded',
      withdrawing: 'withdrawn',
      withdrawn: 'withdrawn',
      'in-err': 'failed',
      taken: 'taken',
      'accepted-unread': 'uploaded',
      'rejected-unread': 'failed',
      rejected: 'failed',
    })) {
      expect(await stateOf(order), order).toBe(state);
    }
    expect((await shop.get('/v1/allowances')).items[0].transmission).toBe('uploaded');

    // A file whose name was committed goes under that name, and any other is written again.
    const oldName = (order: string) => basename(oldFile(oldOrder(order).number).path);
    const sent = shop.turnkey.log.map(({ file }) => file).sort();
    expect(sent).toEqual([
      oldName('in-src'),
      oldName('staged-committed'),
      expect.stringContaining(oldOrder('staged-uncommitted').number),
      expect.stringContaining(oldOrder('no-file').number),
    ]);
    expect(sent).not.toContain(oldName('staged-uncommitted'));
    expect(readdirSync(join(env.TURNKEY_DIR, 'einvoice-staging'))).toEqual([]);
    expect(readdirSync(join(env.TURNKEY_DIR, 'einvoice-withdrawn'))).toEqual(
      ['withdrawn', 'withdrawing'].map(oldName),
    );

    expect((await shop.get('/v1/tracks?period=202702')).items).toMatchObject([
      { prefix: 'EF', source: 'e0501' },
    ]);
    // Of two unread results for foreign numbers, the one that is older than the stamp is no news.
    expect(await alertsOf(shop)).toMatchObject([
      { kind: 'messages_failed', count: 3 },
      { kind: 'unknown_number', period: '202612', count: 2 },
      // Version 0.1.0 passed over this list, which lacks its period.
      { kind: 'winner_list_unreadable', subject: expect.stringContaining('winners.xml') },
      { kind: 'result_unreadable', count: 1, subject: expect.stringContaining('cut-short') },
    ]);

    put(disk.lateResult);
    await shop.scheduler.run();
    expect(await stateOf('taken')).toBe('uploaded');
    expect(readdirSync(join(env.TURNKEY_DIR, 'UpCast/B2SSTORAGE/F0501/SRC'))).toEqual([
      expect.stringContaining(oldOrder('taken-and-voided').number),
    ]);

    const stamp = oldFile('einvoice-stamp.json');
    const { id } = JSON.parse(stamp.text);
    expect(readFileSync(join(dir, stamp.path), 'utf8')).toBe(stamp.text);
    expect(statSync(join(dir, stamp.path)).mtime.toISOString()).toBe(stamp.modified);
    expect(await sql('select id from installation')).toEqual([{ id }]);
    expect(readdirSync(env.STATE_DIR)).toEqual([id]);
  });

  it('goes on with its numbers, its prints, its returns and its failures', async () => {
    const { dir, upgrade } = await restoreReleasedShop();
    const shop = await upgrade();
    // Another system has used the number between these two.
    expect(await shop.issue()).toMatchObject({ number: 'CD20000017' });
    expect(await shop.issue()).toMatchObject({ number: 'CD20000019' });
    const marks = oldFile('202612-CD');
    expect(readFileSync(join(dir, marks.path), 'utf8')).toMatch(/\n20000016\n[\d\n]*20000019$/);

    const prints = `/v1/invoices/${oldInvoices.find(({ printed }) => printed).id}/prints`;
    await shop.post(prints);
    expect((await shop.get(prints)).items).toMatchObject([
      { copy: 'reprint', printedBy: 'manager' },
      { copy: 'reprint', printedBy: 'till' },
      { copy: 'original', state: 'recorded', printedBy: 'till' },
      { copy: 'original', state: 'cancelled', printedBy: 'manager' },
    ]);

    const rest = { items: [{ seq: 1, amount: 210 }] };
    expect(
      await shop.post(`/v1/invoices/${oldOrder('wholesale').id}/allowances`, rest),
    ).toMatchObject({ items: [{ kind: 'return', quantity: '2', unitPrice: '100' }] });

    await shop.post('/v1/transmission/resend');
    await shop.scheduler.run();
    await shop.turnkey.run();
    for (const order of ['rejected', 'in-err']) {
      expect(shop.turnkey.ledger.find(oldOrder(order).number)).toMatchObject({ state: 'issued' });
    }
  });

  it('is stopped by its old marks if its database is older than they are', async () => {
    const { sql, upgrade } = await restoreReleasedShop();
    await sql("update tracks set next_no = next_no - 1 where prefix = 'CD'");
    const shop = await upgrade();
    expect((await shop.call('POST', '/v1/invoices', sale())).json()).toMatchObject({
      code: 'database_behind',
      detail: expect.stringContaining('CD20000016'),
    });
  });

  it('is stopped by its old marks if its database is lost', async () => {
    const { sql, upgrade } = await restoreReleasedShop();
    await sql('drop schema public, pgboss cascade; create schema public');
    const shop = await upgrade();
    shop.key = await shop.addKey('manager', 'admin');
    expect(await alertsOf(shop)).toContainEqual(
      expect.objectContaining({ kind: 'database_behind' }),
    );
    await shop.addTrack({ prefix: 'CD', startNo: 20_000_000, endNo: 20_000_499 });
    expect((await shop.call('POST', '/v1/invoices', sale())).json().code).toBe('database_behind');
  });

  it('delivers each queued notice once, under its old id, and none for older events', async () => {
    // The receiver refuses a signature that is old by its own clock.
    vi.useFakeTimers({ now: new Date(STOPPED_AT), toFake: ['Date'], shouldAdvanceTime: true });
    onTestFinished(() => void vi.useRealTimers());
    const [sink, receiver] = [await openMailSink(), await openWebhookReceiver()];
    const { upgrade } = await restoreReleasedShop();
    const shop = await upgrade({
      ...sink.env,
      ...receiver.env,
      ALERT_EMAIL: 'manager@example.com',
    });
    await shop.listen();

    // Those that were not yet queued get ids of their own.
    const withOldId = ({ id, ...notice }) =>
      notices.queued.includes(id) ? { id, ...notice } : notice;
    const mails = () =>
      sink.mails.map(({ messageId, recipients: [to], subject, text }) =>
        withOldId({ id: messageId.slice(1, 37), to, subject, text }),
      );
    const sorted = (list) =>
      list.toSorted((a, b) => (a.id ?? a.type).localeCompare(b.id ?? b.type));
    await expect.poll(() => receiver.calls.length).toBeGreaterThanOrEqual(notices.webhooks.length);
    await expect
      .poll(() => mails().filter(({ id }) => id).length)
      .toBeGreaterThanOrEqual(notices.mails.length);

    // Notices leave oldest first, so any for old events would be out before those of a new sale.
    await shop.issue({ orderId: 'new', buyerEmail: 'new@example.com' });
    await expect.poll(() => mails().map(({ to }) => to)).toContain('new@example.com');
    await expect.poll(() => receiver.calls.map(({ data }) => data.orderId)).toContain('new');
    await shop.restart();

    expect(
      sorted(receiver.calls.filter(({ data }) => data.orderId !== 'new').map(withOldId)),
    ).toMatchObject(sorted(notices.webhooks.map(withOldId)));
    // An alert's wording may change, and a buyer may be told more, but not less.
    const allOf = (text) =>
      expect.stringMatching(RegExp(text.split(/\n+/).map(RegExp.escape).join('.*'), 's'));
    const expected = notices.mails.map(({ id, to, subject, text }) =>
      to === 'manager@example.com' ? { id, to } : { id, to, subject, text: allOf(text) },
    );
    expect(sorted(mails().filter(({ id }) => id))).toMatchObject(sorted(expected));
    expect(JSON.stringify(mails())).not.toMatch(/undefined|NaN/);
    // 0.1.0 did not note which causes of failure it had mailed, so those that stand are news once.
    expect(
      mails()
        .filter(({ id }) => !id)
        .map(({ to }) => to)
        .sort(),
    ).toEqual(['manager@example.com', 'new@example.com']);
  });

  it('is untouched by a migration that is killed half-way, and upgrades at the next start', async () => {
    const { env, sql, upgrade } = await restoreReleasedShop();
    const everyRow = () =>
      sql(`select oid::regclass::text as name,
             query_to_xml(format('select * from %s t order by t::text', oid::regclass), true, false, '') as rows
           from pg_class where relkind = 'r' and relnamespace::regnamespace::text in ('public', 'pgboss')
           order by name`);
    const otherSessions = () =>
      sql(`select wait_event from pg_stat_activity
           where datname = current_database() and backend_type = 'client backend' and pid <> pg_backend_pid()`);
    const before = await everyRow();

    // The migration alters other tables first, and then waits here.
    const holder = new pg.Client(env.DATABASE_URL);
    onTestFinished(() => holder.end());
    await holder.connect();
    await holder.query('begin; lock table invoices in access share mode');
    const server = fromBuild('main.js', { ...env, PORT: '0' });
    await expect.poll(otherSessions, { interval: 250 }).toContainEqual({ wait_event: 'relation' });
    server.child.kill('SIGKILL');
    await server.exitCode;
    await holder.end();
    await expect.poll(otherSessions).toEqual([]);

    expect(await everyRow()).toEqual(before);
    await expectOldAnswers(await upgrade());
  });
});
