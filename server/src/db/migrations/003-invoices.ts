export const invoices = /* sql */ `
  create table invoices (
    id uuid primary key,
    position bigint generated always as identity unique,
    period text collate "C" not null,
    number text collate "C" not null,
    issued_at timestamptz not null,
    issued_by text collate "C" not null,
    idempotency_key text not null,
    random_code text not null,
    type text not null,
    buyer_tax_id text,
    buyer_name text,
    buyer_email text,
    carrier_type text not null,
    carrier_code text,
    donation_code text,
    print_proof boolean not null,
    tax_type text not null,
    prices_include_tax boolean not null,
    customs_clearance boolean,
    zero_tax_reason text,
    order_id text,
    remark text,
    taxable_amount bigint not null,
    zero_rated_amount bigint not null,
    exempt_amount bigint not null,
    sales_amount bigint not null,
    tax_amount bigint not null,
    total_amount bigint not null,
    status text not null,
    printed boolean not null,
    void_reason text,
    voided_at timestamptz,
    -- Copies of what its messages say, which the outbox keeps true, so that lists need no join.
    transmission text collate "C" not null,
    void_transmission text,
    reject_code text,
    reject_reason text,
    warnings json not null,
    -- Lines never change and are only ever read whole.
    items json not null,
    unique (period, number)
  ) with (autovacuum_vacuum_scale_factor = 0.02, vacuum_index_cleanup = on);
  create index on invoices (issued_by, position);
  create index on invoices (transmission, position) where transmission <> 'uploaded';
  create index on invoices (period) where transmission in ('withdrawn', 'abandoned');
  create index on invoices (position) where status = 'voided';
  create index on invoices (position) where type = 'B2B';
  create index on invoices (position) where print_proof and not printed and status = 'issued';

  -- The three characters from each place in a text, marked with the invoice's block of positions.
  -- Unlike pg_trgm's, an index of these is read newest block first, and also finds punctuation and
  -- one or two characters. The cost keeps the planner from computing them row by row.
  create function trigrams(block bigint, whole text) returns tsvector
  language plpgsql immutable cost 10000 as $$
  declare
    grams text[] := '{}';
  begin
    for place in 1 .. length(whole) loop
      grams[place] := block || ' ' || substr(whole, place, 3);
    end loop;
    return array_to_tsvector(grams);
  end $$;
  create function trigrams_holding(block bigint, part text) returns tsquery
  language plpgsql immutable as $$
  declare
    quoted text[];
  begin
    for piece in 1 .. (length(part) + 2) / 3 loop
      quoted[piece] := array_to_tsvector(array[block || ' ' || right(left(part, 3 * piece), 3)]);
    end loop;
    return array_to_string(quoted, '&') || case when length(part) < 3 then ':*' else '' end;
  end $$;
  create index invoices_by_text on invoices using gin (
    trigrams(position / 50000, coalesce(buyer_tax_id, '') || coalesce(lower(order_id), ''))
  ) with (fastupdate = off) where buyer_tax_id is not null or order_id is not null;

  -- Counts and sums by day, so that no screen has to count invoices. Each statement adds rows of
  -- differences rather than updating shared ones, so writers never wait for each other here.
  create table invoice_tallies (
    period text not null,
    day date not null,
    issued_by text not null,
    track_id uuid,
    type text not null,
    customs_clearance boolean,
    status text not null,
    transmission text not null,
    void_transmission text,
    count bigint not null,
    taxable_amount bigint not null,
    zero_rated_amount bigint not null,
    exempt_amount bigint not null,
    tax_amount bigint not null,
    total_amount bigint not null,
    -- All the invoices counted lie between these, which turns a range of days into one of positions.
    first_position bigint not null,
    last_position bigint not null,
    merged boolean not null default false
  ) with (autovacuum_vacuum_scale_factor = 0.02);
  create index on invoice_tallies (day);
  create index on invoice_tallies (period);
  create index on invoice_tallies (transmission) where transmission <> 'uploaded';
  create index on invoice_tallies (day) where not merged;

  create function tally_invoices() returns trigger language plpgsql as $$
  declare
    sign integer := tg_argv[0];
  begin
    -- Materialized, so that the busy track rows are read once and not for each invoice.
    with ranges as materialized (
      select id as track_id, period as track_period, prefix, start_no, end_no
      from tracks where period = any (array(select distinct period from changed))
    )
    insert into invoice_tallies
    select period, (issued_at at time zone interval '+08:00')::date, issued_by, track_id, type,
      customs_clearance, status, transmission, void_transmission, sign * count(*),
      sign * sum(taxable_amount), sign * sum(zero_rated_amount), sign * sum(exempt_amount),
      sign * sum(tax_amount), sign * sum(total_amount), min(position), max(position)
    from changed left join ranges on track_period = period and prefix = left(number, 2)
      and right(number, 8)::integer between start_no and end_no
    group by 1, 2, 3, 4, 5, 6, 7, 8, 9;
    return null;
  end $$;
  create trigger tally_inserted after insert on invoices referencing new table as changed
    execute function tally_invoices('1');
  create trigger tally_after_update after update on invoices referencing new table as changed
    execute function tally_invoices('1');
  create trigger tally_before_update after update on invoices referencing old table as changed
    execute function tally_invoices('-1');

  create table events (
    invoice_id uuid not null references invoices,
    position bigint generated always as identity,
    allowance_id uuid,
    at timestamptz not null,
    subject text not null,
    "from" text,
    "to" text not null,
    note text,
    by text,
    primary key (invoice_id, position)
  );

  -- Every idempotency key that did something, kept for good.
  create table submissions (
    caller text collate "C" not null,
    key text collate "C" not null,
    fingerprint text not null,
    invoice_id uuid not null,
    result_id uuid not null,
    primary key (caller, key)
  );
`;
