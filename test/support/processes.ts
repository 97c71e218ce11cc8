import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import { periodOf } from '@einvoice/core/period';
import { inject, onTestFinished } from 'vitest';
import { listening } from '../../dev/processes';
import { preparePremises, type ShopOptions } from '../../dev/shop';
import { finished, launch } from './launch';

// The server and its CLI as processes of their own.

type Env = Record<string, string>;

export const fromBuild = (entry: string, env: Env, args: string[] = []) =>
  launch(process.execPath, [join(inject('serverDir'), 'dist', entry), ...args], {
    env: { NODE_COMPILE_CACHE: process.env.NODE_COMPILE_CACHE, ...env },
  });

export const runCli = (env: Env, ...args: string[]) => finished(fromBuild('cli.js', env, args));

export const startServer = (env: Env) =>
  listening(fromBuild('main.js', { ...env, PORT: '0', LOG_LEVEL: 'info' }));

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
