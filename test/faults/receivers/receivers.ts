import { fork } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import type { Calls } from './process';

/** Starts the mail server and the webhook's receiver. */
export async function openReceivers() {
  const child = fork(join(import.meta.dirname, 'process.ts'), {
    execArgv: ['--import', 'tsx'],
    serialization: 'advanced',
  });
  const ended = new AbortController();
  child.once('exit', () => ended.abort());
  const nextMessage = async () => (await once(child, 'message', { signal: ended.signal }))[0];

  const env: Record<string, string> = await nextMessage();
  let last: Promise<unknown> = Promise.resolve();

  /** One at a time, so that the next message is its answer. */
  function ask<Name extends keyof Calls>(name: Name, ...args: Parameters<Calls[Name]>) {
    last = last.then(async () => {
      child.send([name, ...args]);
      return (await nextMessage()).answer;
    });
    return last as Promise<ReturnType<Calls[Name]>>;
  }

  return { env, ask, [Symbol.dispose]: () => void child.kill() };
}

export type Receivers = Awaited<ReturnType<typeof openReceivers>>;
