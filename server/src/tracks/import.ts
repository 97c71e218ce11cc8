import type {
  ImportedTrack,
  Track,
  TrackImport,
  TrackImportOptions,
} from '@einvoice/core/api/track';
import { FieldErrors } from '@einvoice/core/field-errors';
import { periodOf } from '@einvoice/core/period';
import { Refusal } from '@einvoice/core/refusal';
import {
  contains,
  overlapRefusal,
  overlaps,
  readAllocation,
  type Allocation,
} from '@einvoice/core/tracks/track';
import type { Context, KnownSeller } from '../context';
import type { Transaction } from '../store/store';
import { allOf, type NewTrack } from './adding';
import { fillRange, tracksIn } from './filling';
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

interface CheckedRow {
  row: number;
  seller: KnownSeller;
  range: Allocation;
}

function checkRows(rows: AllocationRow[], sellers: KnownSeller[]): CheckedRow[] {
  const errors = new FieldErrors();
  const wanted =
    sellers.length > 1
      ? 'Must be the tax ID of a seller on this server.'
      : `Must be this seller's tax ID, ${sellers[0]?.taxId}.`;
  const checked = rows.flatMap(({ row, sellerTaxId, invoiceType, ...given }) => {
    const path = `rows.${row}.`;
    const seller = sellers.find(({ taxId }) => taxId === sellerTaxId);
    if (!seller) errors.add(`${path}sellerTaxId`, 'other_seller', wanted);
    if (invoiceType !== 7) {
      errors.add(`${path}invoiceType`, 'not_allowed', 'Must be 07, for general tax.');
    }
    const range = readAllocation(given, errors, path);
    return seller ? { row, seller, range } : [];
  });
  errors.refuseAny();
  return checked;
}

function refuseRow(row: number, { code, message, extras }: Refusal): never {
  throw new Refusal(code, `Row ${row}: ${message} Nothing was added.`, {
    ...extras,
    errors: [{ field: `rows.${row}`, code: 'duplicate', message }],
  });
}

export interface ImportOptions extends TrackImportOptions {
  /** Those whom the rows may name, if that is more than the context's own seller. */
  sellers?: KnownSeller[];
}

/** `trx` holds the row's seller's records, and `earlier` are the rows before it. */
async function importRow(
  trx: Transaction,
  { row, seller }: CheckedRow,
  track: NewTrack,
  { earlier, sellers, now }: { earlier: CheckedRow[]; sellers: KnownSeller[]; now: Date },
): Promise<Pick<TrackImport, 'added' | 'unchanged'>> {
  const known = await tracksIn(trx, track);
  const assigned = await trx.allSellers.tracks.assignedFrom(seller.taxId, track);
  const clash =
    [...known, ...assigned].find((other) => !contains(track, other)) ??
    earlier.find(({ range }) => overlaps(range, track) && !contains(range, track))?.range;
  if (clash) refuseRow(row, overlapRefusal(track, clash));

  const { added, unchanged } = await fillRange(trx, track, known, assigned, now).catch(
    (error: Error) => (error instanceof Refusal ? refuseRow(row, error) : Promise.reject(error)),
  );
  function heldBy(sellerId: number, held: Track): ImportedTrack {
    const holder = sellers.length > 1 && sellers.find(({ id }) => id === sellerId);
    return holder ? { ...held, seller: { taxId: holder.taxId, name: holder.name } } : held;
  }
  return {
    added: added.map((each) => heldBy(seller.id, each)),
    unchanged: [
      ...unchanged.map((each) => heldBy(seller.id, each)),
      ...assigned.map((each) => heldBy(each.sellerId, toTrack(each, now))),
    ],
  };
}

/**
 * Adds each of a file's ranges to the seller that it names: all of them or none. A track that is
 * there already keeps its numbers and state, and booklets that were handed to a branch stay its own.
 */
export async function importTracks(
  context: Context,
  rows: AllocationRow[],
  source: 'csv' | 'e0501',
  { wait, sellers = [context.seller] }: ImportOptions = {},
): Promise<TrackImport> {
  const checked = checkRows(rows, sellers);
  const now = context.clock();
  // An E0501 is read only once, so a clock that has leapt must not make it seem too late.
  const earliest = periodOf(source === 'e0501' ? await trustedNow(context) : now);
  return context.store.transaction(async (all) => {
    await all.lock('tracks');
    for (const [{ id }, own] of Map.groupBy(checked, ({ seller }) => seller)) {
      await all.ofSeller(id).tracks.lockPeriods([...new Set(own.map(({ range }) => range.period))]);
    }
    const report: TrackImport = { added: [], unchanged: [], warnings: [] };
    for (const [index, current] of checked.entries()) {
      const { row, seller, range } = current;
      const { period, prefix } = range;
      const trx = all.ofSeller(seller.id);
      const isWanted =
        period >= earliest ||
        (await trx.tracks.recovered()).some((booklet) => overlaps(booklet, range));
      if (!isWanted) {
        report.warnings.push({ code: 'period_ended', row, period, prefix });
        continue;
      }
      // An E0501 arrives unasked, so nobody has yet said whether another system used part of it.
      const waits = wait || (source === 'e0501' && period <= periodOf(now));
      const track: NewTrack = { ...allOf(range), source, state: waits ? 'waiting' : 'active' };
      const earlier = checked.slice(0, index);
      const { added, unchanged } = await importRow(trx, current, track, { earlier, sellers, now });
      report.added.push(...added);
      report.unchanged.push(...unchanged);
    }
    return report;
  });
}
