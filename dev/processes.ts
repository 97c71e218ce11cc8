import {
  spawn,
  type ChildProcessWithoutNullStreams,
  type SpawnOptionsWithoutStdio,
} from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

export const ROOT = join(import.meta.dirname, '..');

const LOOK_EVERY_MS = 20;

export interface Running {
  child: ChildProcessWithoutNullStreams;
  /** All that it has printed so far. */
  output: string;
  exitCode: Promise<number | null>;
}

export function startProcess(
  command: string,
  args: string[],
  options?: SpawnOptionsWithoutStdio,
): Running {
  const child = spawn(command, args, { cwd: ROOT, ...options });
  const running = { child, output: '', exitCode: once(child, 'close').then(() => child.exitCode) };
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (text) => (running.output += text));
  }
  return running;
}

/** Waits until a server says where it listens. */
export async function listening(running: Running): Promise<Running & { url: string }> {
  while ((running.child.exitCode ?? running.child.signalCode) === null) {
    const url = /listening at (http:[^"]+)/.exec(running.output)?.[1];
    if (url) return Object.assign(running, { url });
    await sleep(LOOK_EVERY_MS);
  }
  await running.exitCode;
  throw new Error(`The server did not start: ${running.output}`);
}
