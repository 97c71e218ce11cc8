import type { TrackRow } from '../tracks';

// A track's numbers are consecutive, so those that hold a fragment can be worked out, and then read
// from the ordinary index on the number. That spares every sale the upkeep of a text index.
// For example, 123 is in the numbers that end in 123, in those that end in 1230 to 1239, and so on.

export interface Fragment {
  letters: string;
  digits: string;
}

/** The numbers with the digits at one place: runs of `length`, `step` apart, the last from `top`. */
interface Series extends Pick<TrackRow, 'period' | 'prefix' | 'firstNo' | 'nextNo'> {
  top: number;
  step: number;
  length: number;
}

export function* seriesHolding(track: TrackRow, { letters, digits }: Fragment): Generator<Series> {
  const { period, prefix, firstNo, nextNo } = track;
  if (!(digits ? prefix.endsWith(letters) : prefix.includes(letters))) return;
  const spareDigits = 8 - digits.length;
  for (let after = letters ? spareDigits : 0; after <= spareDigits; after += 1) {
    const length = 10 ** after;
    const step = 10 ** (after + digits.length);
    const lowest = Number(digits) * length;
    const top = lowest + step * Math.floor((nextNo - 1 - lowest) / step);
    if (top + length > firstNo) yield { period, prefix, firstNo, nextNo, top, step, length };
  }
}

/** The invoices of a `series`, newest first. "offset 0" keeps other filters from choosing the index. */
export const INVOICES_OF_SERIES = /* sql */ `
  (select generate_series(top, "firstNo" - length + 1, -step) as start) as run,
  lateral (
    select * from invoices where period = series.period
      and number >= prefix || lpad(greatest(start, "firstNo")::text, 8, '0')
      and number <= prefix || lpad((least(start + length, "nextNo") - 1)::text, 8, '0')
    order by number desc offset 0
  ) as invoices
`;

export const PAGE_OF_EACH_SERIES = /* sql */ `
  select position from json_to_recordset(:series) as series (period text, prefix text,
    "firstNo" integer, "nextNo" integer, top integer, step integer, length integer),
  lateral :page as found where seller_id = :sellerId
`;
