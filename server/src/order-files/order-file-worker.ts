import { once } from 'node:events';
import type { MessagePort } from 'node:worker_threads';
import { asBuffer, outcomeOf, type Outcome } from '../spreadsheets/outcome';
import type { Reading, ReadingJob } from './job';
import { readOrders } from './order-file';

// The CSV parser makes an error for each row that is not as wide as the first, which may be a title.
// Their stack traces would take longer than the parsing.
Error.stackTraceLimit = 0;

export interface ReadingTask {
  job: ReadingJob;
  /** Takes each batch of orders, and answers when it is ready for the next. */
  port: MessagePort;
}

async function read({ job, port }: ReadingTask): Promise<Reading> {
  // The next batch is made while the last is being stored, and no more.
  let taken: Promise<unknown> = Promise.resolve();
  const reading = await readOrders({ ...job, bytes: asBuffer(job.bytes) }, async (orders) => {
    await taken;
    taken = once(port, 'message');
    // JSON takes less of the main thread's time than a structured clone.
    port.postMessage(JSON.stringify(orders));
  });
  await taken;
  return reading;
}

export default (task: ReadingTask): Promise<Outcome<Reading>> => outcomeOf(read(task));
