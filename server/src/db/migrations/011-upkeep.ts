export const upkeep = /* sql */ `
  -- Search uses pg_trgm.
  drop index invoices_by_text;
  drop function trigrams, trigrams_holding;
  create extension if not exists pg_trgm;
  -- A name is found however its letters and 臺 are written.
  create function searchable(name text) returns text language sql immutable parallel safe
  return translate(lower(normalize(name, nfkc)), '臺', '台');
  -- The extension may have been there already, in a schema of its own. New entries wait in a list, which
  -- makes sales quicker. Every search reads that list, so it is kept short.
  do $$ begin
    execute format(
      'create index invoices_by_text on invoices using gin (
         buyer_tax_id %1$s.gin_trgm_ops, order_id %1$s.gin_trgm_ops, searchable(buyer_name) %1$s.gin_trgm_ops,
         buyer_email %1$s.gin_trgm_ops, carrier_code %1$s.gin_trgm_ops
       ) with (gin_pending_list_limit = 256)
       where buyer_tax_id is not null or order_id is not null or buyer_name is not null
         or buyer_email is not null or carrier_code is not null',
      (select extnamespace::regnamespace from pg_extension where extname = 'pg_trgm')
    );
  end $$;
  -- pg_trgm is no help with fewer than three letters or digits in a row, as in a Chinese name. This
  -- finds single characters.
  create index invoices_by_character on invoices using gin (string_to_array(
    searchable(coalesce(buyer_tax_id, '') || coalesce(order_id, '') || coalesce(buyer_name, '')), null
  )) with (gin_pending_list_limit = 256)
  where buyer_tax_id is not null or order_id is not null or buyer_name is not null;

  -- The server deletes no invoice. If anybody else does, its number must show as missing.
  create trigger tally_deleted after delete on invoices referencing old table as changed
    execute function tally_invoices('-1');

  -- True for missing numbers that the operator has found to be unused.
  alter table lost_numbers add column blank boolean not null default false;

  -- True until the event's mail and webhook have been queued.
  alter table events add column awaits_notices boolean not null default false;
  -- Prizes come last, so that a long list of winners holds up no new sale's notices.
  create index events_awaiting_notices on events ((subject = 'prize'), position) where awaits_notices;

  -- The kind of message in a file that this release cannot read, such as E0504. Release 0.1.0 passed
  -- over those without a note, so the files that may be among them are looked at again.
  alter table result_files add column unread_kind text;
  update result_files set unread_kind = 'unnoted'
  where problem is null and path !~* 'ProcessResult|SummaryResult|E0501';
  create index on result_files (unread_kind) where unread_kind is not null;

  -- Periods that lack documents which a restored backup has lost.
  create table incomplete_periods (
    seller_id integer not null references sellers,
    period text not null,
    primary key (seller_id, period)
  );
`;
