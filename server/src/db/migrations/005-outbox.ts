export const outbox = /* sql */ `
  create sequence staging_order;

  create table messages (
    id uuid primary key,
    position bigint generated always as identity,
    type text collate "C" not null,
    state text collate "C" not null default 'pending',
    reference text not null,
    invoice_id uuid references invoices,
    allowance_id uuid,
    content json,
    created_at timestamptz not null,
    updated_at timestamptz not null,
    due_at timestamptz not null,
    waiting boolean not null default false,
    -- A committed intent to take its file back, which the loop finishes after a crash.
    withdrawing boolean not null default false,
    -- The attempt under way, or the last one. Null until its file is staged.
    attempt_id uuid,
    staging_order bigint,
    reject_code text,
    reject_reason text,
    settled_by text,
    note text
  ) with (autovacuum_vacuum_scale_factor = 0.02, vacuum_index_cleanup = on);
  create index on messages (invoice_id);
  create index on messages (state, type, position);
  create index messages_to_stage on messages (position)
    where state = 'pending' and attempt_id is null and not waiting;
  create index messages_on_offer on messages (staging_order)
    where state = 'pending' and attempt_id is not null;
  create index messages_unanswered on messages (staging_order) where state = 'taken';
  create index messages_to_withdraw on messages (position) where withdrawing;
  create index messages_in_doubt on messages (updated_at)
    where state in ('failed', 'withdrawn', 'abandoned') or settled_by is not null;

  -- One file. The id is random and part of the file's name, so no restore can repeat a name.
  create table attempts (
    id uuid primary key,
    position bigint generated always as identity,
    message_id uuid not null references messages,
    type text not null,
    reference text collate "C" not null,
    staged_at timestamptz not null,
    sent_on date,
    batch_id text,
    batch_sent_at timestamptz,
    outcome text,
    code text,
    reason text
  );
  create index on attempts (reference);
  create index on attempts (position) where type = 'E0402';
  create index on attempts (batch_id) where outcome = 'rejected';

  -- Apart from the attempts, so that a verdict does not rewrite the XML.
  create table attempt_files (
    id uuid primary key,
    xml text not null
  );

  -- What Turnkey sent together: the failure that named no message, and the platform's counts.
  create table batches (
    id text primary key,
    -- Its place among the attempts when we first heard of it. No later one can have been in it.
    position bigint not null default nextval('attempts_position_seq'),
    code text,
    reason text,
    sent_on date,
    sent bigint,
    accepted bigint,
    failed bigint
  );
  create index on batches (sent_on);

  -- Turnkey's files are read without being moved, so we remember which were.
  create table result_files (
    path text collate "C" primary key,
    version text not null,
    read_at timestamptz not null,
    problem text,
    -- Unreadable and unchanged at a second look, so not merely being written.
    stuck boolean not null default false
  );
  create index on result_files (read_at) where problem is not null;

  -- Invoice numbers that a result named, and that we never sent.
  create table stray_numbers (
    period text collate "C" not null,
    number text collate "C" not null,
    seen_at timestamptz not null,
    accepted boolean not null,
    primary key (period, number)
  );
  create index on stray_numbers (seen_at);

  -- Those that no first free number, restore or invoice of ours accounts for, with any track.
  create view undeclared_strays as
  select stray.*, serial, tracks.id as track_id, prefix, next_no, state, allocated
  from stray_numbers stray
  cross join lateral (select right(number, 8)::integer as serial) parsed
  left join tracks on tracks.period = stray.period and prefix = left(number, 2)
    and serial between start_no and end_no
  where (tracks.id is null or serial >= first_no)
    and not exists (select from lost_numbers lost
      where track_id = tracks.id and serial between lost.start_no and lost.end_no)
    and not exists (select from invoices where period = stray.period and number = stray.number);

  -- What stopped each of the loop's steps the last time that it ran, for any server to report.
  create table troubles (
    step text primary key,
    kind text not null,
    detail text not null
  );

  -- Our counts and the platform's. Its summary may leave blank reports out, so both do.
  create table sending_days (
    date date primary key,
    position integer generated always as (date - '2000-01-01') stored unique,
    sent bigint not null default 0,
    accepted bigint not null default 0,
    failed bigint not null default 0,
    platform json
  );

  create function tally_attempts() returns trigger language plpgsql as $$
  begin
    insert into sending_days as days (date, sent, accepted, failed)
    select sent_on, sum(sign),
      coalesce(sum(sign) filter (where outcome = 'accepted'), 0),
      coalesce(sum(sign) filter (where outcome = 'rejected'), 0)
    from (select -1 as sign, * from earlier union all select 1, * from later) differences
    where sent_on is not null and type <> 'E0402' group by 1 order by 1
    on conflict (date) do update set sent = days.sent + excluded.sent,
      accepted = days.accepted + excluded.accepted, failed = days.failed + excluded.failed;
    return null;
  end $$;
  create trigger tally after update on attempts referencing old table as earlier new table as later
    execute function tally_attempts();

  -- Uploaded messages other than invoices, by the day that they were queued.
  create table upload_tallies (
    day date primary key,
    count bigint not null
  );

  create function tally_upload() returns trigger language plpgsql as $$
  begin
    insert into upload_tallies as tallies values (
      (new.created_at at time zone interval '+08:00')::date,
      case new.state when 'uploaded' then 1 else -1 end
    ) on conflict (day) do update set count = tallies.count + excluded.count;
    return null;
  end $$;
  create trigger tally after update on messages for each row
    when (new.type <> 'F0401' and (old.state = 'uploaded') <> (new.state = 'uploaded'))
    execute function tally_upload();
`;
