export const moving = /* sql */ `
  create table drafts (
    id uuid primary key,
    seller_id integer not null references sellers,
    position bigint generated always as identity,
    state text not null,
    -- Goes up with each change, so that an invoice is never made from what a draft used to say.
    revision integer not null default 0,
    created_at timestamptz not null,
    created_by text not null,
    issue_at timestamptz,
    failure json,
    closed_at timestamptz,
    invoice_id uuid,
    invoice_number text,
    order_id text,
    description text not null,
    sale json not null,
    extras json,
    warnings json not null,
    items json not null,
    items_bytes integer generated always as (octet_length(items::text)) stored
  );
  create index drafts_in_order on drafts (seller_id, position);
  create index drafts_by_state on drafts (state, seller_id, position);
  create index drafts_by_order on drafts (order_id, seller_id, position) where order_id is not null;
  create index drafts_due on drafts (issue_at) where state = 'held';
  create index drafts_failed on drafts (seller_id, position) where failure is not null;

  create table imports (
    id uuid primary key,
    seller_id integer not null references sellers,
    position bigint generated always as identity,
    name text,
    state text not null,
    -- Goes up with each reading of the file, so that an overtaken reading stores nothing.
    reading integer not null default 0,
    created_at timestamptz not null,
    created_by text not null,
    confirmed_by text,
    stopped boolean not null default false,
    expires_at timestamptz,
    -- Kept only until the import is confirmed, since an export says more of buyers than invoices need.
    bytes bytea,
    choices json not null default '{}',
    file json,
    errors json not null default '[]',
    failure json,
    ready integer not null default 0,
    skipped integer not null default 0,
    differing integer not null default 0,
    faulty integer not null default 0,
    issued integer not null default 0,
    voided_before integer not null default 0,
    total_amount bigint not null default 0
  );
  -- Not compressed, so that it can be read in pieces.
  alter table imports alter bytes set storage external;
  create index imports_in_order on imports (seller_id, position);
  create index imports_at_work on imports (state) where state in ('reading', 'issuing');

  create table import_orders (
    import_id uuid not null references imports on delete cascade,
    seller_id integer not null,
    -- The order's first row in the file.
    position integer not null,
    order_id text,
    state text not null,
    skip_reason text,
    errors json not null,
    sale json,
    invoice_id uuid,
    invoice_number text,
    voided_number text,
    primary key (import_id, position)
  );
  create index import_orders_by_state on import_orders (import_id, state, position);

  -- Imported orders whose invoices were lost with a restored backup.
  create table lost_orders (
    seller_id integer not null references sellers,
    order_id text not null,
    invoice_number text not null,
    -- Whether Turnkey's files show that it was sent, and not voided.
    stands boolean not null,
    primary key (seller_id, order_id, invoice_number)
  );

  create table import_choices (
    seller_id integer not null references sellers,
    -- A known layout's name, or a hash of any other file's header.
    kind text not null,
    choices json not null,
    primary key (seller_id, kind)
  );

  -- Invoices that another system issued, entered to be refunded. In a table of their own, no list,
  -- figure or report of sales can count them.
  create table outside_invoices (
    id uuid primary key,
    seller_id integer not null,
    position bigint generated always as identity,
    number text collate "C" not null,
    date date not null,
    sale json not null
  );
  create unique index outside_invoices_by_number on outside_invoices (number, extract(year from date), seller_id);
  create index outside_invoices_in_order on outside_invoices (seller_id, position);

  -- As it was entered for this allowance, which a later correction must leave as it was sent.
  alter table allowances add column outside_invoice json;

  -- In these tables, invoice_id now names a row of either table, which a foreign key cannot say.
  alter table allowances drop constraint allowances_invoice_id_fkey;
  alter table events drop constraint events_invoice_id_fkey;
  alter table messages drop constraint messages_invoice_id_fkey;
  alter table prints drop constraint prints_invoice_id_fkey;

  -- A message without its invoice would stop the hand-off, so deleting that stays refused.
  create function keep_invoice() returns trigger language plpgsql as $$
  begin
    if exists (select from messages where invoice_id = old.id) then
      raise foreign_key_violation using message = format('Invoice %s still has messages.', old.number);
    end if;
    return null;
  end $$;
  create trigger keep after delete on invoices for each row execute function keep_invoice();
  create trigger keep after delete on outside_invoices for each row execute function keep_invoice();

  alter table invoices add column version integer not null default 1;

  -- What an invoice said until a correction replaced it.
  create table invoice_versions (
    id uuid primary key,
    seller_id integer not null,
    position bigint generated always as identity,
    invoice_id uuid not null references invoices,
    version integer not null,
    random_code text not null,
    replaced_at timestamptz not null,
    replaced_by text not null,
    reason text not null,
    sale json not null,
    items json not null,
    items_bytes integer generated always as (octet_length(items::text)) stored,
    unique (invoice_id, version)
  );

  -- The replaced version that each is about. Null for the invoice as it stands.
  alter table messages add column version_id uuid;
  alter table allowances add column version_id uuid;
  alter table offers add column version_id uuid;

  create trigger note_corrected_customer after update of version on invoices for each row
    when (new.type = 'B2B') execute function note_customer();
  -- Not for a live invoice that keeps its order, which would find itself.
  create trigger warn_of_corrected_order before update of version, status on invoices for each row
    when (new.status = 'issued' and (new.order_id is distinct from old.order_id or old.status = 'voided'))
    execute function warn_of_order();

  -- The second holds HashKey and HashIV, encrypted with SECRET_KEY.
  alter table api_keys add column merchant_id text unique, add column ecpay_secrets text;

  -- For an offer whose caller had to be told the allowance's number at once.
  alter table offers add column allowance_number text collate "C";

  alter table events add column mailing json;

  -- What a client said of a sale that is no part of the invoice, kept only to be given back.
  alter table invoices add column extras json;

  create table ecpay_delays (
    seller_id integer not null,
    tsr text not null,
    draft_id uuid not null references drafts,
    days integer not null,
    primary key (tsr, seller_id)
  );

  -- Allowances and offers, as the client stated them.
  create table ecpay_allowances (
    id uuid primary key,
    seller_id integer not null,
    number text collate "C" not null unique,
    fingerprint text not null,
    request_id text,
    -- Whether the client was still there when its reply was ready.
    answered boolean not null default false,
    mail_to text,
    items json not null
  );
  create index ecpay_allowances_by_request on ecpay_allowances (fingerprint);

  -- Each waits for its draft or offer to close, and goes when that news is queued.
  create table ecpay_callbacks (
    id uuid primary key,
    seller_id integer not null,
    merchant_id text not null,
    url text not null,
    failure_told boolean not null default false
  );
`;
