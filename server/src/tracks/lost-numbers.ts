import { overlaps, type Allocation } from '@einvoice/core/tracks/track';
import type { Knex } from 'knex';
import type { Context } from '../context';
import { transact } from '../db/transact';
import { insertTrack, overlapping } from './adding';
import type { Mark } from './marks';
import { tracksOf } from './queries';

/** The part of a marked track that the database has no track for, if its highest number is there. */
async function missingTrack(trx: Knex.Transaction, mark: Mark): Promise<Allocation | null> {
  const { highestNo, ...range } = mark;
  for (const { startNo, endNo } of await overlapping(trx, range)) {
    if (endNo < highestNo) range.startNo = Math.max(range.startNo, endNo + 1);
    else if (startNo > highestNo) range.endNo = Math.min(range.endNo, startNo - 1);
    else return null;
  }
  return range;
}

async function skipTo(trx: Knex.Transaction, mark: Mark, now: Date): Promise<Allocation[]> {
  const missing = await missingTrack(trx, mark);
  if (missing) {
    await insertTrack(
      trx,
      { ...missing, firstNo: missing.startNo, source: 'typed', state: 'active' },
      now,
    );
  }
  const skipped: Allocation[] = [];
  const { period, prefix, highestNo } = mark;
  for (const track of await tracksOf(trx, [period]).forNoKeyUpdate()) {
    const lost = { startNo: track.nextNo, endNo: Math.min(highestNo, track.endNo) };
    if (!overlaps(track, mark) || lost.startNo > lost.endNo) continue;
    await trx('lostNumbers').insert({ trackId: track.id, ...lost });
    await trx('tracks')
      .where({ id: track.id })
      .update({ nextNo: lost.endNo + 1, deleted: false });
    skipped.push({ period, prefix, ...lost });
  }
  return skipped;
}

/** Moves the tracks past their marks. The numbers passed are never drawn, nor reported as blank. */
export const skipLostNumbers = ({ db, clock }: Context, marks: Mark[]): Promise<Allocation[]> =>
  transact(db, async (trx) => {
    const skipped: Allocation[] = [];
    for (const mark of marks) skipped.push(...(await skipTo(trx, mark, clock())));
    return skipped;
  });
