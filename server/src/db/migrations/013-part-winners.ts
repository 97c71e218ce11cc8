export const winners = /* sql */ `
  create table winners (
    seller_id integer not null,
    period text collate "C" not null,
    number text collate "C" not null,
    position bigint generated always as identity,
    -- Null for a number that another system issued.
    invoice_id uuid unique references invoices,
    prize_amount bigint not null,
    claim text not null,
    claim_from date not null,
    claim_until date not null,
    owed_elsewhere boolean not null default false,
    -- From when it counts as not reached, unless it has been told.
    unreached_from timestamptz,
    notified_at timestamptz,
    printed_at timestamptz,
    post_to json,
    addressed_at timestamptz,
    posted_at timestamptz,
    -- The seller's tasks, for as long as the prize can be claimed.
    to_notify boolean not null generated always as (claim = 'proof' and notified_at is null) stored,
    to_print boolean not null generated always as (claim = 'proof' and printed_at is null) stored,
    to_post boolean not null
      generated always as (claim = 'proof' and printed_at is not null and posted_at is null) stored,
    primary key (number, period, seller_id)
  );
  create index winners_in_order on winners (seller_id, position) where claim <> 'unknown';
  create index winners_unknown on winners (seller_id, position) where claim = 'unknown';
  create index winners_to_notify on winners (seller_id, position) where to_notify;
  create index winners_to_print on winners (seller_id, position) where to_print;
  create index winners_to_post on winners (seller_id, position) where to_post;
  create index winners_unreached on winners (period, unreached_from, seller_id) where to_notify;
  create index winners_addressed on winners (period, addressed_at, seller_id)
    where addressed_at is not null and (to_print or to_post);

  -- So that no screen or alert counts winners. A row here is locked after the invoices.
  create table winner_tallies (
    seller_id integer not null,
    period text collate "C" not null,
    claim_until date not null,
    winners bigint not null,
    prize_amount bigint not null,
    unknown bigint not null,
    owed_elsewhere bigint not null,
    to_notify bigint not null,
    to_print bigint not null,
    to_post bigint not null,
    -- All the winners counted lie between these.
    first_position bigint not null,
    last_position bigint not null,
    primary key (seller_id, period, claim_until)
  );

  create function tally_winners() returns trigger language plpgsql as $$
  declare
    sign integer := tg_argv[0];
  begin
    insert into winner_tallies as tallies
    select seller_id, period, claim_until, sign * count(invoice_id),
      sign * coalesce(sum(prize_amount) filter (where invoice_id is not null), 0),
      sign * count(*) filter (where invoice_id is null), sign * count(*) filter (where owed_elsewhere),
      sign * count(*) filter (where to_notify), sign * count(*) filter (where to_print),
      sign * count(*) filter (where to_post), min(position), max(position)
    from changed group by 1, 2, 3 order by 1, 2, 3
    on conflict (seller_id, period, claim_until) do update set winners = tallies.winners + excluded.winners,
      prize_amount = tallies.prize_amount + excluded.prize_amount,
      unknown = tallies.unknown + excluded.unknown,
      owed_elsewhere = tallies.owed_elsewhere + excluded.owed_elsewhere,
      to_notify = tallies.to_notify + excluded.to_notify,
      to_print = tallies.to_print + excluded.to_print, to_post = tallies.to_post + excluded.to_post,
      first_position = least(tallies.first_position, excluded.first_position),
      last_position = greatest(tallies.last_position, excluded.last_position);
    return null;
  end $$;
  create trigger tally_inserted after insert on winners referencing new table as changed
    execute function tally_winners('1');
  create trigger tally_after_update after update on winners referencing new table as changed
    execute function tally_winners('1');
  create trigger tally_before_update after update on winners referencing old table as changed
    execute function tally_winners('-1');

  -- The periods whose list of winners has come, or that are known to have no winner.
  create table draws (
    seller_id integer not null,
    period text collate "C" not null,
    listed_at timestamptz not null,
    -- Null while no list has been about the member carrier.
    members_listed_at timestamptz,
    primary key (seller_id, period)
  );
  create index invoices_of_members on invoices (seller_id, period)
    where carrier_type = 'member' and type = 'B2C' and donation_code is null and status = 'issued';

  -- The kind of message in a file whose own content is at fault.
  alter table result_files add column damaged_kind text;
`;
