import { invoiceNumber } from '@einvoice/core/invoice-number';
import type { Allocation } from '@einvoice/core/tracks/track';
import { runsOf, type NumberRun } from './number-runs';
import { SellerTable } from './table';

export interface ForeignNumber {
  period: string;
  number: string;
}

export interface NamedNumber extends ForeignNumber {
  accepted: boolean;
  /** Whether the period is known. If it is a guess, a number that we sent in any period is ours. */
  sure: boolean;
}

// Any seller's file counts as ours here, since a head office's results may name its branch's numbers.
const ADD_UNSENT = /* sql */ `
  insert into stray_numbers (seller_id, period, number, seen_at, accepted)
  select :sellerId, period, number, :seenAt, bool_or(accepted)
  from json_to_recordset(:named) as named (period text, number text, accepted boolean, sure boolean)
  where (
    select true from attempts where reference = number and (not sure or named.period = (
      select period from invoices where id = (select invoice_id from messages where id = message_id)
    )) limit 1
  ) is null group by period, number
  on conflict (period, number, seller_id) do update set accepted = true where excluded.accepted
  returning period, number
`;

// A number ahead of ours stays a danger, since its system may use others before a result tells us.
// Any other is only news for a while. A waiting track's numbers are left out: its own alert already
// asks which were used elsewhere.
const UNDECLARED = /* sql */ `
  select named.period, min(number) as number, count(*)
  from stray_numbers as named
  cross join lateral (select right(number, 8)::integer as serial) as parsed
  left join tracks on tracks.seller_id = :sellerId and tracks.period = named.period
    and prefix = left(number, 2) and serial between start_no and end_no
  where named.seller_id = :sellerId
    and named.period >= least(:period, (select min(period) from stray_numbers where seen_at > :since))
    and (seen_at > :since or (state = 'active' and serial >= next_no and named.period >= :period))
    and (tracks.id is null or (serial between first_no and last_no and state <> 'waiting' and allocated))
    and not exists (select from lost_numbers as lost
      where track_id = tracks.id and not blank and serial between lost.start_no and lost.end_no)
    and not exists (select from invoices where period = named.period and number = named.number)
  group by 1 order by 1
`;

/** Invoice numbers that a result named and that we never sent. The table's name calls them strays. */
export class ForeignNumbers extends SellerTable<'strayNumbers'> {
  protected readonly name = 'strayNumbers';

  /** Keeps, and gives, those that we never sent. */
  addUnsent(named: NamedNumber[], seenAt: Date): Promise<ForeignNumber[]> {
    return this.sql(ADD_UNSENT, { named: JSON.stringify(named), seenAt });
  }

  in(range: Allocation, { acceptedOnly = false } = {}): Promise<NumberRun[]> {
    const { period, prefix, startNo, endNo } = range;
    const [first, last] = [startNo, endNo].map((serial) => invoiceNumber(prefix, serial));
    return this.sql(
      runsOf(`select number from stray_numbers where seller_id = :sellerId and period = :period
        and number between :first and :last and (accepted or not :acceptedOnly)`),
      { period, first, last, acceptedOnly },
    );
  }

  /** For each period, the lowest and the count of those that no skip, restore or invoice explains. */
  undeclared(period: string, since: Date): Promise<(ForeignNumber & { count: number })[]> {
    return this.sql(UNDECLARED, { period, since });
  }
}
