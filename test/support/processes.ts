import type { SpawnOptionsWithoutStdio } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { periodOf } from '@einvoice/core/period';
import { onTestFinished } from 'vitest';
import { listening, ROOT, startProcess, type Running } from '../../dev/processes';
import { preparePremises, type ShopOptions } from '../../dev/shop';

type Env = Record<string, string>;

export { listening, ROOT, type Running };

/** A process that is killed when the test ends, with all that it has printed. */
export function launch(command: string, args: string[], options: SpawnOptionsWithoutStdio) {
  const running = startProcess(command, args, options);
  onTestFinished(async () => {
    running.child.kill('SIGKILL');
    await running.exitCode;
  });
  return running;
}

export const finished = async (running: Running) => ({
  exitCode: await running.exitCode,
  output: running.output,
});

/** For programs that cannot be given port 0. */
export async function freePort() {
  await using server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  return (server.address() as AddressInfo).port;
}

const fromSource = (entry: string, env: Env, args: string[] = []) =>
  launch(process.execPath, ['--import', 'tsx', `server/src/${entry}`, ...args], { env });

export const runCli = (env: Env, ...args: string[]) =>
  finished(fromSource('cli/cli.ts', env, args));

export const startServer = (env: Env) =>
  listening(fromSource('main.ts', { ...env, PORT: '0', LOG_LEVEL: 'info' }));

/** An empty database, folders and a Turnkey, on the real clock. */
export async function openPremises(options: Omit<ShopOptions, 'clock'> = {}) {
  const premises = await preparePremises({ ...options, clock: () => new Date() });
  onTestFinished(() => premises.close());
  return premises;
}

export const currentTrack = () => ({
  period: periodOf(new Date()),
  prefix: 'AB',
  startNo: 10_000_000,
  endNo: 10_001_999,
});

export const jsonHeaders = (key: string) => ({
  authorization: `Bearer ${key}`,
  'content-type': 'application/json',
  'idempotency-key': randomUUID(),
});

/** The real entry point as a process of its own, with a key and a track. */
export async function openServerProcess(env: Env = {}) {
  const premises = await openPremises({ env });
  const [server, created] = await Promise.all([
    startServer(premises.env),
    runCli(premises.env, 'keys', 'create', 'owner', '--role', 'admin', '--json'),
  ]);
  const { key } = JSON.parse(created.output);
  const post = (path: string, body: object) =>
    fetch(server.url + path, {
      method: 'POST',
      headers: jsonHeaders(key),
      body: JSON.stringify(body),
    });
  await post('/v1/tracks', currentTrack());
  return { ...premises, server, key, post };
}
