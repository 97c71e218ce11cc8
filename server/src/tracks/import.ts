import type { Track, TrackImport, TrackImportOptions } from '@einvoice/core/api/track';
import { FieldErrors } from '@einvoice/core/field-errors';
import { periodOf } from '@einvoice/core/period';
import { Refusal } from '@einvoice/core/refusal';
import { subtract } from '@einvoice/core/tracks/ranges';
import {
  contains,
  overlapRefusal,
  overlaps,
  readAllocation,
  type Allocation,
} from '@einvoice/core/tracks/track';
import type { Context } from '../context';
import type { Transaction } from '../store/store';
import type { TrackRow } from '../store/tracks';
import { allOf, insertTrack, type NewTrack } from './adding';
import { completeTrack, lastRecovered } from './recovered';
import { toTrack } from './replies';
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
  const errors = new FieldErrors();
  const ranges = rows.map(({ row, sellerTaxId, invoiceType, ...range }) => {
    const path = `rows.${row}.`;
    if (sellerTaxId !== taxId) {
      errors.add(`${path}sellerTaxId`, 'other_seller', `Must be this seller's tax ID, ${taxId}.`);
    }
    if (invoiceType !== 7) {
      errors.add(`${path}invoiceType`, 'not_allowed', 'Must be 07, for general tax.');
    }
    return { row, ...readAllocation(range, errors, path) };
  });
  errors.refuseAny();
  return ranges;
}

type ImportSource = 'csv' | 'e0501';

/** A typed track that the platform lists was really allocated, so its rest must be reported. */
const confirm = async (
  trx: Transaction,
  track: TrackRow,
  source: Track['source'],
): Promise<TrackRow> =>
  track.source === 'typed' ? trx.tracks.update(track, { source, allocated: true }) : track;

/** The tracks in a range's way. A typed one that sticks out loses any end that is not ours. */
async function tracksIn(trx: Transaction, range: Allocation): Promise<TrackRow[]> {
  for (const track of await trx.tracks.overlapping(range, { deleted: false })) {
    if (contains(range, track) || track.source !== 'typed') continue;
    const ownEnd = track.allocated ? track.lastNo : track.nextNo - 1;
    if (track.startNo <= ownEnd && ownEnd < track.endNo) {
      await trx.tracks.update(track, { endNo: ownEnd, lastNo: ownEnd });
    }
  }
  return trx.tracks.overlapping(range, { deleted: false });
}

function refuseRow(row: number, { code, message, extras }: Refusal): never {
  throw new Refusal(code, `Row ${row}: ${message} Nothing was added.`, {
    ...extras,
    errors: [{ field: `rows.${row}`, code: 'duplicate', message }],
  });
}

/** Adds what is missing of a range, given the tracks that lie in it. */
async function fillRange(
  trx: Transaction,
  range: NewTrack,
  known: TrackRow[],
  now: Date,
): Promise<Pick<TrackImport, 'added' | 'unchanged'>> {
  const booklet = lastRecovered(known);
  const added = booklet ? [await completeTrack(trx, booklet, range, now)] : [];
  const parts = booklet ? await trx.tracks.overlapping(range, { deleted: false }) : known;
  const unchanged: Track[] = [];
  for (const part of parts.filter(({ id }) => id !== booklet?.id)) {
    unchanged.push(toTrack(await confirm(trx, part, range.source), now));
  }
  // Where somebody has added only a part of the range, the rest may be another system's.
  const state = parts.length > 0 ? 'waiting' : range.state;
  for (const gap of subtract([range], parts)) {
    added.push(await insertTrack(trx, allOf({ ...range, ...gap, state }), now));
  }
  return { added, unchanged };
}

/** Adds all of a file's ranges or none. A track that is there already keeps its numbers and state. */
export async function importTracks(
  context: Context,
  rows: AllocationRow[],
  source: ImportSource,
  { wait }: TrackImportOptions = {},
): Promise<TrackImport> {
  const { store, clock, seller } = context;
  const ranges = checkRows(rows, seller.taxId);
  const now = clock();
  // An E0501 is read only once, so a clock that has leapt must not make it seem too late.
  const earliest = periodOf(source === 'e0501' ? await trustedNow(context) : now);
  return store.transaction(async (trx) => {
    await trx.lock('tracks');
    await trx.tracks.lockPeriods([...new Set(ranges.map(({ period }) => period))]);
    const booklets = await trx.tracks.recovered();
    const report: TrackImport = { added: [], unchanged: [], warnings: [] };
    for (const { row, ...range } of ranges) {
      const { period, prefix } = range;
      if (period < earliest && !booklets.some((booklet) => overlaps(booklet, range))) {
        report.warnings.push({ code: 'period_ended', row, period, prefix });
        continue;
      }
      const known = await tracksIn(trx, range);
      const clash =
        known.find((track) => !contains(range, track)) ??
        ranges.find(
          (other) => other.row < row && overlaps(other, range) && !contains(other, range),
        );
      if (clash) refuseRow(row, overlapRefusal(range, clash));
      // An E0501 arrives unasked, so nobody has yet said whether another system used part of it.
      const waits = wait || (source === 'e0501' && period <= periodOf(now));
      const track: NewTrack = { ...allOf(range), source, state: waits ? 'waiting' : 'active' };
      const { added, unchanged } = await fillRange(trx, track, known, now);
      report.added.push(...added);
      report.unchanged.push(...unchanged);
    }
    return report;
  });
}
