import type { Device } from '../device';

/** With one window, taking turns needs only a queue. */
export function taskQueue(): Device['inTurn'] {
  let last: Promise<unknown> = Promise.resolve();
  return (task) => (last = last.then(task, task));
}
