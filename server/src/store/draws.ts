import { SellerTable, type NewRow, type Row } from './table';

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
  ) and not exists (
    select from draws where seller_id = :sellerId and period = asked and members_listed_at is not null
  )
`;

const NOTE = /* sql */ `
  insert into draws values (:sellerId, :period, :listedAt, :membersListedAt)
  on conflict (seller_id, period) do update
  set members_listed_at = coalesce(draws.members_listed_at, excluded.members_listed_at)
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

  /** Those in which an invoice on the member carrier may win, and no list of such winners has come. */
  async awaitedAmong(periods: string[]): Promise<string[]> {
    const awaited = await this.sql<{ period: string }>(AWAITED, { periods });
    return awaited.map(({ period }) => period);
  }

  /** Keeps the first of each time. */
  async note(draw: Required<NewRow<'draws'>>): Promise<void> {
    await this.sql(NOTE, draw);
  }
}
