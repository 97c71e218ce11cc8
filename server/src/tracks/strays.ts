import type { NumberRange } from '@einvoice/core/api/track';
import { invoiceNumber, splitNumber } from '@einvoice/core/invoice-number';
import { merge, subtract } from '@einvoice/core/tracks/ranges';
import { nextBeforeSkips } from '@einvoice/core/tracks/skips';
import { overlaps, type Allocation } from '@einvoice/core/tracks/track';
import type { Knex } from 'knex';
import { takeLock } from '../db/locks';
import { tracksOf } from './queries';

// A stray is a number that a result named and that we never sent. Even if the platform refused it,
// another system has given it to a customer and may send it again, so its track passes over it.

export interface Stray {
  period: string;
  number: string;
}

function rangeOf({ period, number }: Stray): Allocation {
  const { prefix, serial } = splitNumber(number);
  return { period, prefix, startNo: serial, endNo: serial };
}

/** For a new track. The lock keeps a stray that is being noted from missing it. */
export async function straysIn(trx: Knex.Transaction, range: Allocation): Promise<NumberRange[]> {
  const { period, prefix, startNo, endNo } = range;
  await takeLock(trx, 'strays');
  const strays: Stray[] = await trx('strayNumbers')
    .where({ period })
    .whereBetween('number', [invoiceNumber(prefix, startNo), invoiceNumber(prefix, endNo)])
    .select('period', 'number');
  return merge(strays.map(rangeOf));
}

/** Tells their tracks of new strays, under the numbering lock. */
export async function addStrays(trx: Knex.Transaction, strays: Stray[]): Promise<void> {
  if (strays.length === 0) return;
  await takeLock(trx, 'strays');
  const ranges = strays.map(rangeOf);
  const periods = [...new Set(strays.map(({ period }) => period))];
  for (const track of await tracksOf(trx, periods).forNoKeyUpdate()) {
    const undrawn = subtract(
      ranges.filter((range) => overlaps(track, range)),
      [{ startNo: track.firstNo, endNo: nextBeforeSkips(track) - 1 }],
    );
    if (undrawn.length === 0) continue;
    await trx('tracks')
      .where({ id: track.id })
      .update({ strays: JSON.stringify(merge([...track.strays, ...undrawn])) });
  }
}
