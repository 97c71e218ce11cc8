export const sellers = /* sql */ `
  create table sellers (
    id integer generated always as identity primary key,
    tax_id text not null unique,
    name text not null,
    address text not null
  );
  -- The settings describe the first seller. Keys can be made before there are any settings, so its
  -- row begins empty, and the server fills it in as it starts.
  insert into sellers (tax_id, name, address) values ('', '', '');

  -- The default gives all that exists to the first seller without rewriting a table. It is then
  -- dropped, so that no new row can leave its seller out.
  do $$
  declare
    name text;
  begin
    foreach name in array array[
      'allowance_tallies', 'allowances', 'api_keys', 'attempt_files', 'attempts', 'batches',
      'blank_changes', 'blank_reports', 'closed_periods', 'events', 'invoice_tallies', 'invoices',
      'lost_numbers', 'mailed_alerts', 'messages', 'prints', 'sending_days', 'stray_numbers',
      'submissions', 'tracks', 'upload_tallies'
    ] loop
      execute format('alter table %I add column seller_id integer not null default 1', name);
      execute format('alter table %I alter seller_id drop default', name);
    end loop;
  end $$;
  -- Only on these two, which all else comes from. On the others, every sale would lock the seller's row.
  alter table api_keys add foreign key (seller_id) references sellers;
  alter table tracks add foreign key (seller_id) references sellers;

  -- Invoice numbers, allowance numbers and the tracks' ranges stay unique across sellers.
  alter table allowance_tallies drop constraint allowance_tallies_pkey, add primary key (seller_id, period);
  alter table batches drop constraint batches_pkey, add primary key (id, seller_id);
  alter table closed_periods drop constraint closed_periods_pkey, add primary key (seller_id, period);
  alter table mailed_alerts drop constraint mailed_alerts_pkey, add primary key (seller_id, id);
  alter table sending_days drop constraint sending_days_pkey, add primary key (seller_id, date),
    drop constraint sending_days_position_key, add unique (seller_id, position);
  alter table stray_numbers drop constraint stray_numbers_pkey, add primary key (period, number, seller_id);
  alter table submissions drop constraint submissions_pkey, add primary key (key, caller, seller_id);
  alter table upload_tallies drop constraint upload_tallies_pkey, add primary key (seller_id, day);

  drop view undeclared_strays;
  alter table invoices drop constraint invoices_position_key;
  alter table allowances drop constraint allowances_position_key;
  drop index api_keys_name_idx, allowances_period_position_idx, invoices_issued_by_position_idx,
    invoices_transmission_position_idx, invoices_position_idx, invoices_position_idx1,
    invoices_position_idx2, invoice_tallies_day_idx, invoice_tallies_period_idx,
    messages_state_type_position_idx, messages_to_stage, messages_on_offer, messages_unanswered;
  create unique index live_key_names on api_keys (seller_id, name) where revoked_at is null;
  create index allowances_in_order on allowances (seller_id, position);
  create index allowances_by_period on allowances (period, seller_id, position);
  create index invoices_in_order on invoices (seller_id, position);
  create index invoices_by_till on invoices (issued_by, seller_id, position);
  create index invoices_not_uploaded on invoices (transmission, seller_id, position)
    where transmission <> 'uploaded';
  create index invoices_voided on invoices (seller_id, position) where status = 'voided';
  create index invoices_to_businesses on invoices (seller_id, position) where type = 'B2B';
  create index invoices_awaiting_print on invoices (seller_id, position)
    where print_proof and not printed and status = 'issued';
  create index invoice_tallies_by_day on invoice_tallies (day, seller_id);
  create index invoice_tallies_by_period on invoice_tallies (period, seller_id);
  create index messages_by_state on messages (state, type, seller_id, position);
  create index messages_to_stage on messages (seller_id, position)
    where state = 'pending' and attempt_id is null and not waiting;
  create index messages_on_offer on messages (seller_id, staging_order)
    where state = 'pending' and attempt_id is not null;
  create index messages_unanswered on messages (seller_id, staging_order) where state = 'taken';

  -- The tallies are also kept by the method of payment, for the day's close.
  alter table invoices add column payment text;
  alter table invoice_tallies add column payment text;
  create or replace function tally_invoices() returns trigger language plpgsql as $$
  declare
    sign integer := tg_argv[0];
  begin
    -- Materialized, so that the busy track rows are read once and not for each invoice.
    with ranges as materialized (
      select id as track_id, period as track_period, prefix, start_no, end_no
      from tracks where period = any (array(select distinct period from changed))
    )
    insert into invoice_tallies (
      seller_id, period, day, issued_by, track_id, type, customs_clearance, status, transmission,
      void_transmission, payment, count, taxable_amount, zero_rated_amount, exempt_amount, tax_amount,
      total_amount, first_position, last_position
    )
    select seller_id, period, (issued_at at time zone interval '+08:00')::date, issued_by, track_id,
      type, customs_clearance, status, transmission, void_transmission, payment, sign * count(*),
      sign * sum(taxable_amount), sign * sum(zero_rated_amount), sign * sum(exempt_amount),
      sign * sum(tax_amount), sign * sum(total_amount), min(position), max(position)
    from changed left join ranges on track_period = period and prefix = left(number, 2)
      and right(number, 8)::integer between start_no and end_no
    group by 1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11;
    return null;
  end $$;

  create or replace function tally_allowance() returns trigger language plpgsql as $$
  declare
    sign integer := (new.status = 'issued')::integer - (old.status = 'issued' is true)::integer;
  begin
    insert into allowance_tallies as tallies (
      seller_id, period, count, taxable_amount, zero_rated_amount, exempt_amount, tax_amount, total_amount
    ) values (
      new.seller_id, new.period, sign, sign * new.taxable_amount, sign * new.zero_rated_amount,
      sign * new.exempt_amount, sign * new.tax_amount, sign * new.total_amount
    ) on conflict (seller_id, period) do update set count = tallies.count + excluded.count,
      taxable_amount = tallies.taxable_amount + excluded.taxable_amount,
      zero_rated_amount = tallies.zero_rated_amount + excluded.zero_rated_amount,
      exempt_amount = tallies.exempt_amount + excluded.exempt_amount,
      tax_amount = tallies.tax_amount + excluded.tax_amount,
      total_amount = tallies.total_amount + excluded.total_amount;
    return null;
  end $$;

  create or replace function tally_attempts() returns trigger language plpgsql as $$
  begin
    insert into sending_days as days (seller_id, date, sent, accepted, failed)
    select seller_id, sent_on, sum(sign),
      coalesce(sum(sign) filter (where outcome = 'accepted'), 0),
      coalesce(sum(sign) filter (where outcome = 'rejected'), 0)
    from (select -1 as sign, * from earlier union all select 1, * from later) differences
    where sent_on is not null and type <> 'E0402' group by 1, 2 order by 1, 2
    on conflict (seller_id, date) do update set sent = days.sent + excluded.sent,
      accepted = days.accepted + excluded.accepted, failed = days.failed + excluded.failed;
    return null;
  end $$;

  create or replace function tally_upload() returns trigger language plpgsql as $$
  begin
    insert into upload_tallies as tallies (seller_id, day, count) values (
      new.seller_id, (new.created_at at time zone interval '+08:00')::date,
      case new.state when 'uploaded' then 1 else -1 end
    ) on conflict (seller_id, day) do update set count = tallies.count + excluded.count;
    return null;
  end $$;

  create or replace function note_blank_number() returns trigger language plpgsql as $$
  begin
    insert into blank_changes (seller_id, period) values (new.seller_id, new.period);
    return null;
  end $$;

  create or replace function note_blank_failure() returns trigger language plpgsql as $$
  begin
    insert into blank_changes (seller_id, period) select seller_id, period from invoices
    where id = (select invoice_id from messages where id = new.message_id);
    return null;
  end $$;

  create or replace function note_blank_verdict() returns trigger language plpgsql as $$
  begin
    insert into blank_changes (seller_id, period)
    select seller_id, period from blank_reports where message_id = new.id;
    return null;
  end $$;

  -- A document keeps the seller's name and address as issued. For those that exist, the XML that
  -- went to the platform has them: the seller's are the first of each element.
  create function first_text(xml text, element text) returns text language sql immutable
  return replace(replace(replace(replace(replace(replace(
    split_part(split_part(xml, '</' || element || '>', 1), '<' || element || '>', 2),
    '&lt;', '<'), '&gt;', '>'), '&quot;', '"'), '&apos;', ''''), '&#13;', chr(13)), '&amp;', '&');

  -- One that has no XML yet gets empty texts, which the server fills in as it starts.
  create unlogged table as_issued as
  select distinct on (1) coalesce(allowance_id, invoice_id) as id,
    coalesce(first_text(xml, 'Name'), '') as name,
    coalesce(first_text(xml, 'Address'), '') as address
  from messages left join attempt_files on attempt_files.id = attempt_id
  where type in ('F0401', 'G0401') order by 1, position desc;
  drop function first_text;

  -- Most have the same, and get it as a default, so that only the others are rewritten.
  do $$
  declare
    usual record;
    documents text;
  begin
    select name, address into usual from as_issued group by 1, 2 order by count(*) desc limit 1;
    foreach documents in array array['invoices', 'allowances'] loop
      execute format(
        'alter table %1$I add column seller_name text not null default %2$L,
           add column seller_address text not null default %3$L;
         alter table %1$I alter seller_name drop default, alter seller_address drop default;
         update %1$I set seller_name = name, seller_address = address from as_issued
         where as_issued.id = %1$I.id and (name, address) <> (%2$L, %3$L)',
        documents, usual.name, usual.address
      );
    end loop;
  end $$;
  drop table as_issued;
`;
