export const prints = /* sql */ `
  create table prints (
    id uuid primary key,
    position bigint generated always as identity,
    invoice_id uuid not null references invoices,
    -- Set when the paper is an allowance's slip.
    allowance_id uuid references allowances,
    copy text not null check (copy in ('original', 'reprint')),
    detail boolean not null,
    printer text,
    state text not null check (state in ('recorded', 'sent', 'unknown', 'cancelled')),
    created_at timestamptz not null
  );
  create index on prints (invoice_id, position);
  -- Two originals could claim one prize twice, at the seller's cost.
  create unique index one_original on prints (invoice_id, allowance_id) nulls not distinct
    where copy = 'original' and state <> 'cancelled';
`;
