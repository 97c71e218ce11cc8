import type { Knex } from 'knex';
import type { TrackRow } from '../../tracks/queries';

// Numbers are consecutive, so those that hold a fragment can be worked out, which spares every sale
// the upkeep of a text index.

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

function* seriesHolding(track: TrackRow, { letters, digits }: Fragment): Generator<Series> {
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

// "offset 0" keeps the caller's filters from leading the planner to another index.
const NEWEST_OF_SERIES = /* sql */ `
  (select generate_series(top, "firstNo" - length + 1, -step) as start) as run,
  lateral (
    select * from invoices where period = series.period
      and number >= prefix || lpad(greatest(start, "firstNo")::text, 8, '0')
      and number <= prefix || lpad((least(start + length, "nextNo") - 1)::text, 8, '0')
    order by number desc offset 0
  ) as invoices
`;

/** Gives `page`, a query with filters and a limit, each series of numbers that hold the fragment. */
export const searchNumbers = (
  db: Knex,
  page: Knex.QueryBuilder,
  tracks: TrackRow[],
  fragment: Fragment,
): Promise<{ position: number }[]> =>
  db.raw(
    `select found.* from json_to_recordset(?) as series (period text, prefix text,
       "firstNo" integer, "nextNo" integer, top integer, step integer, length integer),
     lateral ? as found`,
    [
      JSON.stringify(tracks.flatMap((track) => [...seriesHolding(track, fragment)])),
      page.clone().fromRaw(NEWEST_OF_SERIES),
    ],
  );
