import { expect, test } from 'vitest';
import { finished, launch } from '../support/launch';
import { examplesIn } from '../support/manual';
import { currentTrack } from '../support/processes';
import { openWebhookReceiver } from '../support/receivers';
import { sale } from '../support/shop';
import { openSite } from './site';

/** What the manual's commands run inside containers. The test starts and stops the server itself. */
const [backUp, restore, reconcile] = examplesIn('operators/backup.md', 'sh').map((commands) =>
  commands.replace(/^docker compose (exec -T database |run --rm server |.*)/gm, ''),
);

/** As the database's container has them. */
function postgresVariables(url: string) {
  const { hostname, port, username, password, pathname } = new URL(url);
  return {
    PGHOST: hostname,
    PGPORT: port,
    PGUSER: decodeURIComponent(username),
    PGPASSWORD: decodeURIComponent(password),
    PGDATABASE: pathname.slice(1),
  };
}

test("the manual's backup and restore issue no number twice", async () => {
  // With webhooks, so that the queue's tables are in the backup too.
  const receiver = await openWebhookReceiver();
  const { call, env, home, server, startServer, turnkey, sellAndUpload } = await openSite(
    receiver.env,
  );
  async function run(commands: string) {
    const options = { cwd: home, env: { ...env, ...postgresVariables(env.DATABASE_URL) } };
    const { exitCode, output } = await finished(launch('sh', ['-ec', commands], options));
    expect(exitCode, output).toBe(0);
    return output;
  }

  turnkey.start(200);
  await call('POST', '/v1/tracks', currentTrack());
  const kept = await sellAndUpload();
  await run(backUp);
  const lost = await sellAndUpload();

  server.child.kill('SIGTERM');
  await server.exitCode;
  await run(restore);
  await startServer();
  expect((await call('GET', '/v1/invoices')).json.items).toMatchObject([{ number: kept }]);
  expect((await call('POST', '/v1/invoices', sale())).json).toMatchObject({
    status: 409,
    code: 'database_behind',
  });

  expect(await run(reconcile)).toContain(`F0401 ${lost}: handed to Turnkey`);
  const next = await sellAndUpload();
  expect(turnkey.log).toMatchObject(
    [kept, lost, next].map((reference) => ({ reference, verdict: 'accepted' })),
  );
  expect(next).toBe('AB10000002');
  await expect.poll(() => receiver.calls.map(({ data }) => data.invoiceNumber)).toContain(next);
});
