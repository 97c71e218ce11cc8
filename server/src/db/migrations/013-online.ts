export const online = /* sql */ `
  -- Buyers' links and members' carrier IDs are derived from these, so they never change.
  alter table installation
    add column link_key bytea not null
      default sha256(uuid_send(gen_random_uuid()) || uuid_send(gen_random_uuid())),
    add column carrier_key bytea not null
      default sha256(uuid_send(gen_random_uuid()) || uuid_send(gen_random_uuid()));

  alter table invoices add column member_id text, add column carrier_type_code text,
    add column carrier_hidden_code text, add column void_consent text,
    -- Raised to end a buyer's link that may have reached a stranger.
    add column link_version integer not null default 0;
  alter table allowances add column reason text, add column consent text, add column void_consent text;
  alter table events add column consent text;

  -- Allowances that wait for the buyer. In a table of their own, no figure or message can count them.
  create table offers (
    id uuid primary key,
    seller_id integer not null,
    position bigint generated always as identity,
    invoice_id uuid not null references invoices,
    invoice_number text not null,
    state text not null,
    reason text,
    offered_at timestamptz not null,
    offered_by text not null,
    expires_at timestamptz not null,
    closed_at timestamptz,
    taxable_amount bigint not null,
    zero_rated_amount bigint not null,
    exempt_amount bigint not null,
    sales_amount bigint not null,
    tax_amount bigint not null,
    total_amount bigint not null,
    items json not null,
    items_bytes integer generated always as (octet_length(items::text)) stored
  );
  create index offers_in_order on offers (seller_id, position);
  create index offers_by_state on offers (state, seller_id, position);
  create index offers_by_invoice on offers (invoice_id, position);
  create index offers_not_agreed on offers (seller_id, closed_at) where state in ('declined', 'expired');

  alter table invoices add column delivered_by_mail boolean not null default false;
  drop index invoices_awaiting_print;
  create index invoices_awaiting_print on invoices (seller_id, position)
    where print_proof and not printed and not delivered_by_mail and status = 'issued';

  -- The addresses that refused an invoice's mail, until it is sent or somebody gives up on it.
  create table mail_refusals (
    seller_id integer not null,
    invoice_id uuid not null references invoices,
    address text not null,
    refused_at timestamptz not null,
    primary key (invoice_id, address)
  );

  -- Since when the mail server has taken none of a seller's mail.
  create table mail_delays (
    seller_id integer primary key,
    since timestamptz not null,
    tried_at timestamptz not null,
    cause text not null
  );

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
    -- What the last mail said of the prize, since a later list may change it.
    mailed_terms text,
    printed_at timestamptz,
    post_to json,
    addressed_at timestamptz,
    -- True if the address has changed since the original and its slip were printed.
    slip_is_outdated boolean not null default false,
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
  create index winners_not_owed on winners (seller_id, claim_until)
    where printed_at is not null and claim <> 'proof';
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
    -- When an administrator last uploaded a list with news, or said that no winner is missing.
    checked_at timestamptz,
    primary key (seller_id, period)
  );

  -- A list may come in parts, and is whole once it has as many rows as it counts.
  create table winner_lists (
    seller_id integer not null,
    period text collate "C" not null,
    list text collate "C" not null,
    has_members boolean not null,
    expected integer not null,
    -- The rows that have come, or that an administrator has said are not needed.
    accounted_for integer not null,
    primary key (seller_id, period, list)
  );
  -- Other branches' rows too, since the list counts them.
  create table winner_list_rows (
    seller_id integer not null,
    period text collate "C" not null,
    list text collate "C" not null,
    key text collate "C" not null,
    primary key (seller_id, period, list, key)
  );
  create index invoices_of_members on invoices (seller_id, period)
    where carrier_type = 'member' and type = 'B2C' and donation_code is null and status = 'issued';

  -- The kind of message in a file whose own content is at fault.
  alter table result_files add column damaged_kind text;

  -- What was printed of a carried invoice before it won claims nothing, so a winner has its own original.
  alter table prints add column for_prize boolean not null default false, add column batch_id uuid;
  drop index one_original;
  create unique index one_original on prints (invoice_id, allowance_id, for_prize) nulls not distinct
    where copy = 'original' and state <> 'cancelled';
  create index prints_by_batch on prints (batch_id, position) where batch_id is not null;
  create index winners_awaiting_print on winners (seller_id, position)
    where to_print and post_to is not null;

  -- Each allows one step in linking a member carrier to a mobile barcode.
  create table linking_tokens (
    hash text primary key,
    seller_id integer not null,
    created_at timestamptz not null,
    expires_at timestamptz not null,
    -- Those that it may link. None for a visitor who has yet to give an address.
    carrier_ids text[] not null,
    -- The one of them that it was spent on.
    spent_on text,
    mailed_to text,
    -- What a buyer brought along who started on the platform.
    platform_token text
  );
  create index linking_tokens_by_age on linking_tokens (seller_id, created_at);

  -- The search's index would read most invoices for an address such as _@gmail.com, which anybody can type.
  create index member_invoices_by_address on invoices (lower(buyer_email)) where carrier_type = 'member';
  create index invoices_by_member on invoices (member_id) where member_id is not null;
`;
