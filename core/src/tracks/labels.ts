import type { NumberRange, Track } from '../api/track';
import { subtract } from './ranges';
import { within } from './track';

/**
 * - `invoiced`: it has an invoice that is on the platform, or is meant to get there.
 * - `blank`: it is ours, and the platform has no invoice for it.
 * - `elsewhere`: another system used it, or its invoice was lost with a restored backup.
 * - `unallocated`: it is in a typed track, but the platform never gave it to us.
 * - `missing`: the track has gone past it, and nothing says what became of it.
 */
export type Label = 'invoiced' | 'blank' | 'elsewhere' | 'unallocated' | 'missing';

export type LabelledRange = NumberRange & { label: Label };

export interface LabelledTrack extends Pick<
  Track,
  'startNo' | 'endNo' | 'firstNo' | 'lastNo' | 'nextNo'
> {
  allocated: boolean;
}

/** All that is on record about a track's numbers. The ranges may overlap, and reach beyond it. */
export interface NumberRecords {
  /** Those that have an invoice, whatever became of it. */
  invoices: NumberRange[];
  /** Those whose invoice was withdrawn or abandoned. */
  dropped?: NumberRange[];
  /** Those that a skip, a restore or the operator has declared to be used. */
  declaredUsed?: NumberRange[];
  /** Those that the operator has found to be unused, after they were missing. */
  declaredBlank?: NumberRange[];
  /** Those for which the platform has another system's invoice. */
  acceptedFromOthers?: NumberRange[];
  /** Those that another system sent, whatever the platform said. The track passes over them. */
  sentByOthers?: NumberRange[];
}

/** Cuts a track into ranges, in order, so that each of its numbers has exactly one label. */
export function labelTrack(track: LabelledTrack, records: NumberRecords): LabelledRange[] {
  const { startNo, endNo, firstNo, lastNo, nextNo, allocated } = track;
  const { invoices, dropped = [], declaredUsed = [], declaredBlank = [] } = records;
  const { acceptedFromOthers = [], sentByOthers = [] } = records;
  const notOurPart = subtract([track], [{ startNo: firstNo, endNo: lastNo }]);
  const undrawn = { startNo: nextNo, endNo: lastNo };

  // A number gets the first label that claims it.
  const claims: [Label, NumberRange[]][] = [
    ['invoiced', subtract(invoices, dropped)],
    ['elsewhere', [...notOurPart, ...declaredUsed]],
    ['unallocated', allocated ? [] : [undrawn]],
    ['elsewhere', acceptedFromOthers],
    ['blank', [...dropped, undrawn]],
    [allocated ? 'blank' : 'unallocated', [...sentByOthers, ...declaredBlank]],
    ['missing', [{ startNo, endNo }]],
  ];
  let labelled: LabelledRange[] = [];
  for (const [label, claimed] of claims) {
    const ranges = subtract(within(claimed, track), labelled);
    labelled = labelled.concat(ranges.map((range) => ({ ...range, label })));
  }
  return labelled.sort((a, b) => a.startNo - b.startNo);
}

export const rangesLabelled = (ranges: LabelledRange[], wanted: Label): NumberRange[] =>
  ranges.filter(({ label }) => label === wanted);
