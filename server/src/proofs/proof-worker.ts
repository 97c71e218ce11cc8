import { draw } from './draw';
import type { Answer, Task } from './drawing-process';
import { StripTooLong } from './layout/slips';

const send = (answer: Answer): Promise<unknown> =>
  new Promise((sent) =>
    process.send?.({ ...answer, megabytes: process.memoryUsage.rss() / 2 ** 20 }, sent),
  );

async function work({ id, drawing }: Task): Promise<void> {
  try {
    for await (const part of draw(drawing)) await send({ id, part });
    await send({ id, fits: true });
  } catch (error) {
    await send(error instanceof StripTooLong ? { id, fits: false } : { id, error });
  }
}

process.on('message', (task: Task) => void work(task));
// It ends with the server, which first finishes its requests when the same signal reaches both.
process.on('disconnect', () => process.exit());
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => {});
