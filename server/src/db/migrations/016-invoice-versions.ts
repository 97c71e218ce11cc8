export const invoiceVersions = /* sql */ `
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
  create trigger warn_of_corrected_order before update of version on invoices for each row
    when (new.order_id is distinct from old.order_id or old.status = 'voided')
    execute function warn_of_order();
`;
