export const branches = /* sql */ `
  -- The first seller's row has none of these, since the settings say them.
  alter table sellers add column options json, add column secrets text, add column retired_at timestamptz;

  -- Such a key is stored with the first seller's.
  alter table api_keys add column all_sellers boolean not null default false;

  -- The range as the platform allocated it, where the track is only a part of that. The head office
  -- is set on its own track and on its branch's once booklets have passed between them.
  alter table tracks add column allotment json, add column head_tax_id text references sellers (tax_id),
    -- On a branch's track: its head office has closed the period, and reported it as the branch's.
    add column share_sealed boolean not null default false;
  create index tracks_assigned on tracks (head_tax_id, period) where source = 'assigned';

  -- The idempotency records of requests about no invoice: drafts, products and moves of booklets.
  create table kept_results (
    seller_id integer not null references sellers,
    caller text not null,
    key text not null,
    fingerprint text not null,
    result json not null,
    primary key (seller_id, caller, key)
  );

  -- The results for reports on a server with several sellers, kept until it is known whose they are.
  create table report_results (
    type text not null,
    batch_id text not null,
    -- The tax ID of the sender that it names, or empty if it names none.
    addressee text not null,
    -- Its place among the attempts when we first heard of it. No later one can have been in it.
    position bigint not null default nextval('attempts_position_seq'),
    heard_at timestamptz not null,
    sent_at timestamptz,
    size integer not null,
    outcome text not null,
    code text,
    reason text,
    primary key (batch_id, addressee)
  );

  create index attempts_of_shares on attempts (position) where type = 'E0401';

  create or replace function tally_attempts() returns trigger language plpgsql as $$
  begin
    insert into sending_days as days (seller_id, date, sent, accepted, failed)
    select seller_id, sent_on, sum(sign),
      coalesce(sum(sign) filter (where outcome = 'accepted'), 0),
      coalesce(sum(sign) filter (where outcome = 'rejected'), 0)
    from (select -1 as sign, * from earlier union all select 1, * from later) differences
    where sent_on is not null and type not in ('E0401', 'E0402') group by 1, 2 order by 1, 2
    on conflict (seller_id, date) do update set sent = days.sent + excluded.sent,
      accepted = days.accepted + excluded.accepted, failed = days.failed + excluded.failed;
    return null;
  end $$;
`;
