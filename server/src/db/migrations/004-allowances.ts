export const allowances = /* sql */ `
  create table allowances (
    id uuid primary key,
    position bigint generated always as identity unique,
    number text collate "C" not null unique,
    invoice_id uuid not null references invoices,
    invoice_number text not null,
    -- The period in which it was given, which may be later than the invoice's.
    period text collate "C" not null,
    issued_at timestamptz not null,
    issued_by text not null,
    taxable_amount bigint not null,
    zero_rated_amount bigint not null,
    exempt_amount bigint not null,
    sales_amount bigint not null,
    tax_amount bigint not null,
    total_amount bigint not null,
    status text not null,
    void_reason text,
    voided_at timestamptz,
    -- Copies of what its messages say, which the outbox keeps true.
    transmission text not null,
    void_transmission text,
    items json not null
  );
  create index on allowances (invoice_id, position);
  create index on allowances (period, position);
`;
