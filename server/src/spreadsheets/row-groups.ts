import { setImmediate as breathe } from 'node:timers/promises';

// Few enough that making text of them keeps no sale waiting.
const GROUP_SIZE = 150;

/** Gathers streamed rows, since writing them one by one is many times slower. */
export async function* inGroups<Row>(rows: AsyncIterable<Row> | Row[]): AsyncGenerator<Row[]> {
  const group: Row[] = [];
  for await (const row of rows) {
    if (group.push(row) < GROUP_SIZE) continue;
    yield group.splice(0);
    await breathe();
  }
  yield group;
}
