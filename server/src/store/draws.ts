import { exists, SellerTable, type NewRow, type Row } from './table';

export type WinnerTally = Omit<Row<'winnerTallies'>, 'sellerId'>;

const TALLIES = /* sql */ `
  select period, max(claim_until) as claim_until, sum(winners) as winners,
    sum(prize_amount) as prize_amount, sum(unknown) as unknown,
    sum(owed_elsewhere * open) as owed_elsewhere, sum(to_notify * open) as to_notify,
    sum(to_print * open) as to_print, sum(to_post * open) as to_post,
    min(first_position) as first_position, max(last_position) as last_position
  from winner_tallies, cast(claim_until >= :today as integer) as open
  where seller_id = :sellerId group by period order by period
`;

// The order makes the planner use the index, where it might hope for an early match in the table.
const AWAITED = /* sql */ `
  select asked as period from unnest(cast(:periods as text[])) as asked
  where asked = (
    select period from invoices where seller_id = :sellerId and period >= asked
      and carrier_type = 'member' and type = 'B2C' and donation_code is null and status = 'issued'
    order by period limit 1
  ) and (not exists (
    select from draws where seller_id = :sellerId and period = asked and members_listed_at is not null
  ) or exists (
    select from winner_lists
    where seller_id = :sellerId and period = asked and has_members and accounted_for < expected
  ))
`;

const NOTE = /* sql */ `
  insert into draws values (:sellerId, :period, :listedAt, :membersListedAt, :checkedAt)
  on conflict (seller_id, period) do update
  set members_listed_at = coalesce(draws.members_listed_at, excluded.members_listed_at),
    checked_at = greatest(draws.checked_at, excluded.checked_at)
`;

const ADD_ROWS = /* sql */ `
  insert into winner_list_rows
  select :sellerId, :period, :list, key from unnest(cast(:keys as text[])) as key
  order by key collate "C" on conflict do nothing
`;

const COUNT_ROWS = /* sql */ `
  insert into winner_lists as known
  select :sellerId, :period, :list, :hasMembers, :expected, count(*) from winner_list_rows
  where seller_id = :sellerId and period = :period and list = :list
  on conflict (seller_id, period, list) do update
  set has_members = known.has_members or excluded.has_members,
    expected = greatest(known.expected, excluded.expected),
    accounted_for = greatest(known.accounted_for, excluded.accounted_for)
`;

const WAIVE_ROWS = /* sql */ `
  update winner_lists set accounted_for = expected
  where seller_id = :sellerId and period = :period and accounted_for < expected
`;

export class Draws extends SellerTable<'draws'> {
  protected readonly name = 'draws';

  of(period: string): Promise<Row<'draws'> | undefined> {
    return this.rows().where({ period }).first();
  }

  /** One for each period that has winners. A prize that can no longer be claimed is no task. */
  tallies(today: string): Promise<WinnerTally[]> {
    return this.sql(TALLIES, { today });
  }

  /** Those in which an invoice on the member carrier may win, and no whole list of such winners has come. */
  async awaitedAmong(periods: string[]): Promise<string[]> {
    const awaited = await this.sql<{ period: string }>(AWAITED, { periods });
    return awaited.map(({ period }) => period);
  }

  anyCheckedAfter(time: string): Promise<boolean> {
    return exists(this.rows().where('checkedAt', '>', time));
  }

  async addListRows(period: string, list: string, keys: string[]): Promise<void> {
    await this.sql(ADD_ROWS, { period, list, keys });
  }

  async countListRows(list: Omit<NewRow<'winnerLists'>, 'accountedFor'>): Promise<void> {
    await this.sql(COUNT_ROWS, list);
  }

  async waiveMissingRows(period: string): Promise<void> {
    await this.sql(WAIVE_ROWS, { period });
  }

  /** Keeps the first time of a list, and the last of a check. */
  async note(draw: Required<NewRow<'draws'>>): Promise<void> {
    await this.sql(NOTE, draw);
  }
}
