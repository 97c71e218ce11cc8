import type { SpawnOptionsWithoutStdio } from 'node:child_process';
import { createServer } from 'node:net';
import { onTestFinished } from 'vitest';
import { listenOnLoopback } from '../../dev/loopback';
import { startProcess, type Running } from '../../dev/processes';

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
  await using server = createServer();
  return await listenOnLoopback(server);
}
