import { readdir, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { HOUR, later } from '@einvoice/core/time';
import { expect, it, onTestFinished } from 'vitest';
import { startCodeCheck } from '../../../dev/code-check';
import { goOnline } from '../../../test/support/online';
import { openPrintShop } from '../../../test/support/print-shop';
import { openPremises, runCli } from '../../../test/support/processes';
import { openMailSink } from '../../../test/support/receivers';
import { openDatabase } from '../db/database';
import { readSettings } from '../settings';
import { sourceDir } from '../turnkey/folders';
import { examine } from './doctor';

async function setUp() {
  const sink = await openMailSink();
  const authority = await startCodeCheck();
  onTestFinished(authority.close);
  const shop = await openPrintShop({
    now: new Date().toISOString(),
    turnkeyDatabase: true,
    env: { ...sink.env, ...authority.env, ALERT_EMAIL: 'owner@example.com' },
  });
  async function faults(env = {}, now = new Date()) {
    const report = await examine(readSettings({ ...shop.env, ...env }), () => now);
    return Object.entries(report).flatMap(([topic, findings]) =>
      findings
        .filter(({ verdict }) => verdict === 'fault')
        .map(({ text, remedy }) => `${topic}: ${text} ${remedy}`),
    );
  }
  return { shop, sink, printer: shop.printer, faults };
}

const matching = (...patterns: RegExp[]) => patterns.map((each) => expect.stringMatching(each));

it('passes a sound shop, and mails and prints nothing', async () => {
  const { shop, sink, printer } = await setUp();

  const { exitCode, output } = await runCli(shop.env, 'doctor');
  expect(output).toMatch(/ok +Tracks +Period \d{6} has 500|warning +Tracks/);
  expect(output).toMatch(
    /ok +Turnkey's database.*ok +Mail.*ok +Code check +The authority accepts.*ok +Printers/s,
  );
  expect([exitCode, sink.mails, printer.slips]).toEqual([0, [], []]);
});

it('changes nothing before the first start', async () => {
  const { env } = await openPremises();
  const files = () => readdir(dirname(env.STATE_DIR), { recursive: true });
  const before = await files();

  expect(await runCli(env, 'doctor')).toMatchObject({ exitCode: 0 });
  expect(await files()).toEqual(before);
  const { db, close } = openDatabase(env.DATABASE_URL);
  onTestFinished(close);
  expect(await db('pgTables').where({ schemaname: 'public' })).toEqual([]);
});

it('fails on bad settings, and on a fault', async () => {
  const { env } = await openPremises();

  expect(await runCli({ ...env, QR_AES_KEY: '' }, 'doctor')).toEqual({
    exitCode: 1,
    output: expect.stringContaining('QR_AES_KEY is missing'),
  });
  expect(await runCli({ ...env, TURNKEY_DIR: env.STATE_DIR }, 'doctor')).toEqual({
    exitCode: 1,
    output: expect.stringMatching(/FAULT +Turnkey's folder.*\n +→ Set TURNKEY_DIR/),
  });
});

it('names every fault at once, each with its remedy', async () => {
  const { shop, sink, printer, faults } = await setUp();
  const notAFolder = join(shop.env.TURNKEY_DIR, 'file');
  await writeFile(notAFolder, '');
  await rm(sourceDir(shop.env.TURNKEY_DIR, 'E0402'), { recursive: true });
  await sink.close();
  await printer.setMode('out-of-paper');

  expect(
    await faults({
      STATE_DIR: notAFolder,
      TURNKEY_DATABASE_URL: shop.env.DATABASE_URL,
      CODE_CHECK_APP_ID: 'WRONG',
    }),
  ).toEqual(
    matching(
      /^Own folders: Cannot write.*Make it a folder/,
      /^Turnkey's folder: .*E0402.SRC is missing.*version 4\.1/,
      /^Turnkey's database: .*turnkey_message_log.*TURNKEY_DATABASE_URL/,
      /^Mail: .*ECONNREFUSED.*SMTP_URL/,
      /^Code check: The authority does not know CODE_CHECK_APP_ID/,
      /^Printers: .*out of paper/,
    ),
  );
});

it('gives the addresses for linking, and doubts those that cannot work', async () => {
  const { env } = await openPremises();
  const online = await goOnline();
  const report = (more = {}) =>
    examine(readSettings({ ...env, ...online.env, ...more }), () => new Date());

  expect(await report()).toMatchObject({
    "Buyers' pages": [{ verdict: 'ok' }],
    'Member carrier': [
      { verdict: 'ok', text: expect.stringContaining('EG0999') },
      { remedy: expect.stringContaining('register https://invoice.shop.example/buyer/linking ') },
    ],
  });
  expect(
    await report({
      PUBLIC_URL: 'https://192.168.1.20',
      LINKING_PAGE_URL: 'https://wwwtest.einvoice.nat.gov.tw/link',
    }),
  ).toMatchObject({
    "Buyers' pages": [{ verdict: 'warning' }],
    'Member carrier': [{}, {}, { text: 'LINKING_PAGE_URL is on the test platform.' }],
  });
});

it("doubts Caddy's variables, and asks only for the mail setting that is missing", async () => {
  const online = { ...(await openPremises()).env, ...(await goOnline()).env };
  const env = { ...online, SITE_ADDRESS: '192.168.1.10', BUYER_ADDRESS: '' };
  const caddy = async (more = {}) =>
    (await examine(readSettings({ ...env, ...more }), () => new Date())).Caddy;
  const BUYER_ADDRESS = 'Invoice.shop.example';

  expect(await caddy({ SITE_ADDRESS: '' })).toEqual([]);
  expect(await caddy({ SITE_ADDRESS: BUYER_ADDRESS })).toEqual([]);
  expect(await caddy({ BUYER_ADDRESS, SHOP_NETWORKS: '10.0.0.1 10.0.0.2' })).toEqual([]);
  expect(await caddy({ BUYER_ADDRESS })).toMatchObject([
    { verdict: 'fault', text: expect.stringContaining('without SHOP_NETWORKS') },
  ]);
  const { output } = await runCli({ ...env, SHOP_NETWORKS: '10.0.0.1,10.0.0.2' }, 'doctor');
  expect(output).toMatch(/warning +Caddy.*invoice\.shop\.example.*only at 192\.168\.1\.10/);
  expect(output).toMatch(/FAULT +Caddy.*comma/);
  expect(output).toContain('Set ALERT_EMAIL.');
});

it('finds a missing database, wrong stamps, a wrong clock and a restored backup', async () => {
  const { shop, faults } = await setUp();

  expect(await faults({ DATABASE_URL: `${shop.env.DATABASE_URL}_gone` })).toEqual(
    matching(/^Database: Cannot connect.*DATABASE_URL/),
  );
  expect(await faults({ EINVOICE_PLATFORM: 'test' })).toEqual(
    matching(/^Database: .*stamped for the production/, /^Turnkey's folder: .*stamped/),
  );
  expect(await faults({}, later(new Date(), HOUR))).toContainEqual(
    expect.stringMatching(/^Clock: .*60 min apart/),
  );

  await shop.issue();
  await shop.db('tracks').decrement('nextNo');
  expect(await faults()).toEqual(matching(/^Tracks: .*AB10000000 was issued.*restore reconcile/));
});
