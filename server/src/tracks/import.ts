import type { TrackImport } from '@einvoice/core/api/track';
import { Faults } from '@einvoice/core/faults';
import { periodOf } from '@einvoice/core/period';
import { Refusal } from '@einvoice/core/refusal';
import { rangeLabel, readAllocation, type Allocation } from '@einvoice/core/tracks/track';
import type { Knex } from 'knex';
import type { Context } from '../context';
import { takeLock } from '../db/locks';
import { transact } from '../db/transact';
import { insertTrack, overlapping } from './adding';
import { toTrack, type TrackRow } from './queries';
import { trustedNow } from './trusted-time';

/** A range as the platform states it, in its CSV or in an E0501. */
export interface AllocationRow extends Allocation {
  /** Its place in the file, counted from 1. */
  row: number;
  sellerTaxId: string;
  /** 7 is general tax. */
  invoiceType: number;
}

function checkRows(rows: AllocationRow[], taxId: string): (Allocation & { row: number })[] {
  const faults = new Faults();
  const ranges = rows.map(({ row, sellerTaxId, invoiceType, ...range }) => {
    const path = `rows.${row}.`;
    if (sellerTaxId !== taxId) {
      faults.add(`${path}sellerTaxId`, 'other_seller', `Must be this seller's tax ID, ${taxId}.`);
    }
    if (invoiceType !== 7) {
      faults.add(`${path}invoiceType`, 'not_allowed', 'Must be 07, for general tax.');
    }
    return { row, ...readAllocation(range, faults, path) };
  });
  faults.refuseAny();
  return ranges;
}

type ImportSource = 'csv' | 'e0501';

/** A typed track that the platform lists was really allocated, so its rest must be reported. */
async function confirm(
  trx: Knex.Transaction,
  track: TrackRow,
  source: ImportSource,
): Promise<TrackRow> {
  if (track.source !== 'typed') return track;
  const changes = { source, allocated: true };
  await trx('tracks').where({ id: track.id }).update(changes);
  return { ...track, ...changes };
}

/** Adds all of a file's ranges or none. A range that is there already keeps its numbers and state. */
export async function importTracks(
  context: Context,
  rows: AllocationRow[],
  source: ImportSource,
): Promise<TrackImport> {
  const { db, clock, settings } = context;
  const ranges = checkRows(rows, settings.seller.taxId);
  const now = clock();
  // An E0501 is read only once, so a clock that has leapt must not make it seem too late.
  const earliest = periodOf(source === 'e0501' ? await trustedNow(context) : now);
  return transact(db, async (trx) => {
    await takeLock(trx, 'track import');
    const report: TrackImport = { added: [], unchanged: [], warnings: [] };
    for (const { row, ...range } of ranges) {
      const { period, prefix, startNo, endNo } = range;
      if (period < earliest) {
        report.warnings.push({ code: 'period_ended', row, period, prefix });
        continue;
      }
      const [known] = await overlapping(trx, range).where({ deleted: false });
      if (!known) {
        // An E0501 arrives unasked, so nobody has yet said whether another system used part of it.
        const state = source === 'e0501' && period <= periodOf(now) ? 'waiting' : 'active';
        report.added.push(
          await insertTrack(trx, { ...range, firstNo: startNo, source, state }, now),
        );
      } else if (known.startNo === startNo && known.endNo === endNo) {
        report.unchanged.push(toTrack(await confirm(trx, known, source), now));
      } else {
        const message = `${rangeLabel(range)} overlaps ${rangeLabel(known)}.`;
        throw new Refusal('track_overlap', `Row ${row}: ${message} Nothing was added.`, {
          errors: [{ field: `rows.${row}`, code: 'duplicate', message }],
        });
      }
    }
    return report;
  });
}
