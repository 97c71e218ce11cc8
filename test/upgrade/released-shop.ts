import { mkdirSync, readFileSync, utimesSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { onTestFinished } from 'vitest';
import { createDatabase, runSql } from '../../dev/database';
import { scratchFolder } from '../support/scratch';
import { openShop } from '../support/shop';
import calls from './0.1.0/calls.json' with { type: 'json' };
import disk from './0.1.0/disk.json' with { type: 'json' };

const DUMP = readFileSync(new URL('0.1.0/database.sql', import.meta.url), 'utf8');
export const STOPPED_AT = '2026-11-05T09:10:00+08:00';

// The queues go by PostgreSQL's clock, and drop a job after two weeks. So they stopped just now.
const REDATE_QUEUES = `
  update pgboss.job set created_on = created_on + gap, start_after = least(start_after + gap, now()),
    started_on = started_on + gap, completed_on = completed_on + gap, keep_until = keep_until + gap
  from (select now() - max(created_on) as gap from pgboss.job) since`;

/** Each invoice, as 0.1.0 last showed it. */
export const oldInvoices = Object.values(calls.reads).filter((reply) => reply.randomCode);

export const oldOrder = (name: string) => oldInvoices.find(({ orderId }) => orderId === name);

/** The database and folders as 0.1.0 left them, for one test. No later version has touched them. */
export async function restoreReleasedShop() {
  const database = await createDatabase('released');
  onTestFinished(database.drop);
  const sql = (text: string) => runSql(database.url, text);
  await sql(DUMP + REDATE_QUEUES);

  const dir = scratchFolder();
  function put({ path, text, modified }: (typeof disk.files)[number]) {
    mkdirSync(dirname(join(dir, path)), { recursive: true });
    writeFileSync(join(dir, path), text);
    utimesSync(join(dir, path), new Date(modified), new Date(modified));
  }
  for (const path of disk.emptyFolders) mkdirSync(join(dir, path), { recursive: true });
  disk.files.forEach(put);

  const env = {
    ...calls.settings,
    QR_AES_KEY: '00112233445566778899AABBCCDDEEFF',
    DATABASE_URL: database.url,
    STATE_DIR: join(dir, 'state'),
    TURNKEY_DIR: join(dir, 'turnkey'),
  };

  /** Starts today's server on them, at the time when 0.1.0 stopped. */
  async function upgrade(settings = {}) {
    const shop = await openShop({ env: { ...env, ...settings }, track: false, now: STOPPED_AT });
    shop.key = calls.keys.manager;
    return shop;
  }
  return { dir, env, sql, put, upgrade };
}
