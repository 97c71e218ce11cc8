export const outbox = /* sql */ `
  create table messages (
    id uuid primary key,
    position bigint generated always as identity,
    type text not null,
    state text not null default 'pending',
    reference text not null,
    invoice_id uuid references invoices,
    allowance_id uuid,
    content json,
    created_at timestamptz not null,
    due_at timestamptz not null
  );
`;
