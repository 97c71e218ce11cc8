export const tracks = /* sql */ `
  create extension if not exists btree_gist;

  create table tracks (
    id uuid primary key default gen_random_uuid(),
    position bigint generated always as identity,
    period text not null,
    prefix text not null,
    start_no integer not null,
    end_no integer not null,
    -- Numbers from start_no up to first_no were used by another system.
    first_no integer not null,
    next_no integer not null,
    -- Ranges that results show another system to have used. They are here, and not only in
    -- stray_numbers, so that the numbering lock covers them and drawing needs no other row.
    strays json not null default '[]',
    source text not null,
    state text not null,
    -- False for a mistyped track: the numbers that it has left are not ours to report as blank.
    allocated boolean not null default true,
    -- A deleted track stays, hidden, while its numbers must be reported as blank.
    deleted boolean not null default false,
    last_sale_at timestamptz,
    created_at timestamptz not null,
    check (start_no <= first_no and first_no <= next_no and next_no <= end_no + 1),
    exclude using gist (period with =, prefix with =, int4range(start_no, end_no, '[]') with &&)
  );

  -- Numbers that a used track has passed: another system's, or those lost with a restored backup.
  create table lost_numbers (
    track_id uuid not null references tracks,
    start_no integer not null,
    end_no integer not null,
    primary key (track_id, start_no)
  );
`;
