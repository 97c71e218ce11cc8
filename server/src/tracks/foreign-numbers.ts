import type { NumberRange } from '@einvoice/core/api/track';
import { merge, subtract } from '@einvoice/core/tracks/ranges';
import { nextBeforeSkips } from '@einvoice/core/tracks/skips';
import { allocationOf, overlaps, type Allocation } from '@einvoice/core/tracks/track';
import type { ForeignNumber } from '../store/foreign-numbers';
import type { Transaction } from '../store/store';

// A foreign number is one that a result named and that we never sent. Even if the platform refused
// it, another system has given it to a customer and may send it again, so its track passes over it.

/** For a new track. The lock keeps a number that is being noted from missing it. */
export async function foreignIn(trx: Transaction, range: Allocation): Promise<NumberRange[]> {
  await trx.lock('tracks');
  return merge(await trx.foreignNumbers.in(range));
}

/** Tells their tracks of new foreign numbers, under the numbering lock. */
export async function passOver(trx: Transaction, numbers: ForeignNumber[]): Promise<void> {
  if (numbers.length === 0) return;
  await trx.lock('tracks');
  const ranges = numbers.map(({ period, number }) => allocationOf(period, number));
  const periods = [...new Set(numbers.map(({ period }) => period))];
  for (const track of await trx.tracks.lockPeriods(periods)) {
    const undrawn = subtract(
      ranges.filter((range) => overlaps(track, range)),
      [{ startNo: track.firstNo, endNo: nextBeforeSkips(track) - 1 }],
    );
    if (undrawn.length === 0) continue;
    await trx.tracks.update(track, { foreign: merge([...track.foreign, ...undrawn]) });
  }
}
