export const orders = /* sql */ `
  create table drafts (
    id uuid primary key,
    seller_id integer not null references sellers,
    position bigint generated always as identity,
    state text not null,
    -- Goes up with each change, so that an invoice is never made from what a draft used to say.
    revision integer not null default 0,
    created_at timestamptz not null,
    created_by text not null,
    idempotency_key text,
    fingerprint text,
    issue_at timestamptz,
    failure json,
    closed_at timestamptz,
    invoice_id uuid,
    invoice_number text,
    order_id text,
    description text not null,
    sale json not null,
    warnings json not null,
    items json not null,
    items_bytes integer generated always as (octet_length(items::text)) stored,
    unique (idempotency_key, created_by, seller_id)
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

  create table import_choices (
    seller_id integer not null references sellers,
    -- A known layout's name, or a hash of any other file's header.
    kind text not null,
    choices json not null,
    primary key (seller_id, kind)
  );
`;
