import { chmodSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { periodOf } from '@einvoice/core/period';
import { taiwanDate } from '@einvoice/core/time';
import { createServer } from '@einvoice/server/server';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { createDatabase, dropDatabase, runSql } from '../../dev/database';
import { openDatabaseProxy } from '../faults/rig/database-proxy';
import { freePort, launch } from '../support/launch';
import { openPremises, runCli, startServer } from '../support/processes';
import { findProgram } from '../support/programs';
import { openMailSink, openWebhookReceiver } from '../support/receivers';
import { scratchFolder } from '../support/scratch';
import { openShop, sale } from '../support/shop';

async function databaseWith(...defaults: string[]) {
  const { url, drop } = await createDatabase('plain');
  onTestFinished(drop);
  for (const setting of defaults) {
    await runSql(url, `alter database ${new URL(url).pathname.slice(1)} set ${setting}`);
  }
  return url;
}

/** With nothing set but the mode, and where it listens and connects. */
async function behindPgBouncer(databaseUrl: string) {
  const url = new URL(databaseUrl);
  const [folder, port] = [scratchFolder(), await freePort()];
  const login = `user=${url.username} ${url.password && `password=${url.password}`}`;
  writeFileSync(
    join(folder, 'pgbouncer.ini'),
    `[databases]\n* = host=${url.hostname} port=${url.port || 5432} ${decodeURIComponent(login)}
     [pgbouncer]\nlisten_addr = 127.0.0.1\nlisten_port = ${port}\nunix_socket_dir =
     auth_type = any\npool_mode = transaction\n`,
  );
  chmodSync(folder, 0o755);
  const user = process.getuid?.() === 0 ? ['--user', 'nobody'] : [];
  const bouncer = launch('pgbouncer', [...user, 'pgbouncer.ini'], { cwd: folder });
  await expect.poll(() => bouncer.output).toContain('process up');
  url.host = `127.0.0.1:${port}`;
  return url.href;
}

const REPEATABLE_READ = "default_transaction_isolation = 'repeatable read'";
const GERMAN = ["datestyle = 'German, DMY'", "timezone = 'America/St_Johns'"];

/** Two servers sell at once, and hand off, mail, post, export and close. */
async function expectToTrade(DATABASE_URL: string) {
  const [sink, receiver] = [await openMailSink(), await openWebhookReceiver()];
  const env = { DATABASE_URL, EINVOICE_PLATFORM: 'test', ...sink.env, ...receiver.env };
  // A webhook is signed with the server's time, which the receiver compares with its own.
  const now = new Date().toISOString();
  const [today, period] = [taiwanDate(now), `/v1/periods/${periodOf(now)}`];
  const shop = await openShop({ env, now });
  const other = await createServer(shop.context);
  onTestFinished(() => other.app.close());
  const errors = [shop, other].map(({ context }) => vi.spyOn(context.log, 'error'));
  await Promise.all([shop.listen(), other.app.listen({ host: '127.0.0.1', port: 0 })]);
  shop.turnkey.start(50);

  const replies = await Promise.all(
    Array.from({ length: 40 }, (_, index) =>
      [shop, other][index % 2].app.inject({
        method: 'POST',
        url: '/v1/invoices',
        body: sale({ buyerEmail: 'buyer@example.com' }),
        headers: { authorization: `Bearer ${shop.key}`, 'idempotency-key': String(index >> 1) },
      }),
    ),
  );
  expect(replies.map(({ statusCode }) => statusCode).sort()).toEqual([
    ...Array(20).fill(200),
    ...Array(20).fill(201),
  ]);
  expect(await shop.invoice(replies[0].json().id)).toMatchObject({
    issuedAt: now,
  });
  expect((await shop.get(`/v1/invoices?from=${today}&to=${today}&q=AB1`)).items).toHaveLength(20);
  expect(
    (await shop.call('GET', `${period}/invoices.csv`)).body.match(RegExp(today, 'g')),
  ).toHaveLength(20);

  await shop.post(`${period}/close`);
  await expect
    .poll(() => shop.get(period))
    .toMatchObject({ accountedFor: true, sales: { days: [{ date: today, count: 20 }] } });
  await expect.poll(() => sink.mails.length).toBe(20);
  await expect
    .poll(() => receiver.calls.filter(({ type }) => type === 'F0401.uploaded').length)
    .toBe(20);
  expect(errors.flatMap(({ mock }) => mock.calls)).toEqual([]);
}

describe('the server trades', () => {
  it('with a default of repeatable read, and another DateStyle and time zone', async () => {
    await expectToTrade(await databaseWith(REPEATABLE_READ, ...GERMAN));
  });

  it.skipIf(!findProgram('pgbouncer'))(
    'with those behind PgBouncer in transaction mode',
    async () => {
      await expectToTrade(await behindPgBouncer(await databaseWith(REPEATABLE_READ, ...GERMAN)));
    },
  );
});

describe('the server and doctor refuse', () => {
  async function expectRefusal(DATABASE_URL: string, cause: string) {
    const { env } = await openPremises({ env: { DATABASE_URL } });
    await expect(startServer(env)).rejects.toThrow(`did not start: ${cause}`);
    expect(await runCli(env, 'doctor')).toEqual({
      exitCode: 1,
      output: expect.stringContaining(cause),
    });
  }

  it('a read-only database', async () => {
    await expectRefusal(
      await databaseWith('default_transaction_read_only = on'),
      'The database is read-only.',
    );
  });

  it('a database that is not UTF-8', async () => {
    const url = await databaseWith();
    const name = `${new URL(url).pathname.slice(1)}_tw`;
    await runSql(url, `create database ${name} template template0 encoding 'EUC_TW' locale 'C'`);
    const other = Object.assign(new URL(url), { pathname: name }).href;
    onTestFinished(() => dropDatabase(other));
    await expectRefusal(other, "The database's encoding is EUC_TW, not UTF8.");
  });
});

it('answers 503 when its connections go silent in the middle of a sale, and then sells again', async () => {
  const proxy = await openDatabaseProxy(await databaseWith());
  onTestFinished(async () => {
    for (const link of proxy.links) link.cut();
    await proxy[Symbol.asyncDispose]();
  });
  const shop = await openShop({ env: { DATABASE_URL: proxy.urlFor(0), LOG_LEVEL: 'silent' } });
  await shop.listen();
  await Promise.all(Array.from({ length: 20 }, () => shop.get('/v1/alerts')));
  const sell = async () =>
    (await shop.call('POST', '/v1/invoices', sale(), { 'idempotency-key': '1' })).json();

  // PostgreSQL is left holding the numbering lock for a transaction that never ends.
  const held = proxy.holdAt({ when: 'before', sends: /"random_code":/ });
  const unanswered = sell();
  await held;
  for (const link of proxy.links) link.silence();
  expect(await unanswered).toMatchObject({ status: 503, code: 'unavailable' });
  // As its Retry-After says.
  await sleep(1000);
  expect(await sell()).toMatchObject({ number: 'AB10000000' });

  shop.turnkey.start(50);
  await expect.poll(sell).toMatchObject({ transmission: 'uploaded' });
});
