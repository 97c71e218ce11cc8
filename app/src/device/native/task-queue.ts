import type { Device } from '../device';

/** With one window, a queue is enough to run one task at a time. */
export function taskQueue(): Device['runExclusive'] {
  let last: Promise<unknown> = Promise.resolve();
  return (task) => (last = last.then(task, task));
}
