import { spawn } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { connect, createServer, type Socket } from 'node:net';
import { join } from 'node:path';
import pg from 'pg';
import { expect, it, onTestFinished } from 'vitest';
import { createDatabase } from '../../../dev/database';
import { listenOnLoopback } from '../../../dev/loopback';
import { openTables } from '../../../dev/turnkey/tables';
import { findProgram } from '../../../test/support/programs';
import { scratchFolder } from '../../../test/support/scratch';
import { openTurnkeyTables, TablesError } from './tables';

const FILE = { id: crypto.randomUUID(), type: 'F0401', reference: 'AB10000000' } as const;

/** One in which the platform has stored seller 12345675's invoice. */
async function turnkeysDatabase(moreSql = '') {
  const { url, drop } = await createDatabase('tables');
  onTestFinished(drop);
  await (await openTables(url, '12345675', String)).close();
  const client = await new pg.Client(url).connect();
  await client.query(`
    insert into turnkey_message_log
      (seqno, subseqno, message_type, from_party_id, message_dts, status, invoice_identifier)
    values ('1', '0', 'F0401', '12345675', '20270115100000000', 'C', 'F0401AB1000000020270115');
    ${moreSql}`);
  await client.end();
  return url;
}

function askerOf(url: string) {
  const tables = openTurnkeyTables(url);
  onTestFinished(() => tables.close());
  return async (taxId = '12345675') =>
    (await tables.verdictsOn([{ senders: [taxId], files: [FILE] }], new Date('2027-01-14')))[0];
}

it("gives no seller another's verdicts", async () => {
  const ask = askerOf(await turnkeysDatabase());
  expect(await ask()).toMatchObject([{ reference: 'AB10000000', outcome: 'accepted' }]);
  expect(await ask('04595257')).toEqual([]);
});

it('writes nothing, even as a user who may', async () => {
  const url = await turnkeysDatabase(`
    create sequence reads;
    alter table turnkey_message_log rename to log;
    create view turnkey_message_log as select * from log where nextval('reads') > 0`);
  await expect(askerOf(url)()).rejects.toThrow('read-only transaction');
});

it.skipIf(!findProgram('pgbouncer'))('reads through PgBouncer in transaction mode', async () => {
  const url = new URL(await turnkeysDatabase());
  const probe = createServer();
  const port = await listenOnLoopback(probe);
  await probe[Symbol.asyncDispose]();
  const config = join(scratchFolder(), 'pgbouncer.ini');
  const { host, port: realPort, user, password } = new pg.Client(url.href);
  const lines = [
    '[databases]',
    `* = host=${host} port=${realPort} user=${user} ${password ? `password=${password}` : ''}`,
    '[pgbouncer]',
    'listen_addr = 127.0.0.1',
    `listen_port = ${port}`,
    'unix_socket_dir =',
    'auth_type = any',
    'pool_mode = transaction',
    // It refuses to run as root.
    process.getuid() === 0 ? 'user = nobody' : '',
  ];
  writeFileSync(config, lines.join('\n'));
  const bouncer = spawn('pgbouncer', [config], { stdio: 'ignore' });
  onTestFinished(() => void bouncer.kill('SIGKILL'));

  url.host = `127.0.0.1:${port}`;
  const ask = askerOf(url.href);
  await expect.poll(() => ask()).toHaveLength(1);
});

it('replaces a connection that has gone silent', async () => {
  const url = new URL(await turnkeysDatabase());
  const { hostname, port } = url;
  const links: Socket[] = [];
  const proxy = createServer((near) => {
    const far = connect(Number(port || 5432), hostname);
    near.pipe(far).pipe(near);
    for (const end of [near, far]) links.push(end.on('error', () => {}));
  });
  onTestFinished(() => {
    for (const end of links) end.destroy();
    proxy.close();
  });
  url.host = `127.0.0.1:${await listenOnLoopback(proxy)}`;
  const ask = askerOf(url.href);

  expect(await ask()).toHaveLength(1);
  for (const end of links) end.unpipe();
  await expect(ask()).rejects.toThrow(TablesError);
  expect(await ask()).toHaveLength(1);
});
