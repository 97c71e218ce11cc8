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

  -- The live allowances of each period, so that no screen has to add them up.
  create table allowance_tallies (
    period text primary key,
    count bigint not null,
    taxable_amount bigint not null,
    zero_rated_amount bigint not null,
    exempt_amount bigint not null,
    tax_amount bigint not null,
    total_amount bigint not null
  );

  create function tally_allowance() returns trigger language plpgsql as $$
  declare
    sign integer := (new.status = 'issued')::integer - (old.status = 'issued' is true)::integer;
  begin
    insert into allowance_tallies as tallies values (
      new.period, sign, sign * new.taxable_amount, sign * new.zero_rated_amount,
      sign * new.exempt_amount, sign * new.tax_amount, sign * new.total_amount
    ) on conflict (period) do update set count = tallies.count + excluded.count,
      taxable_amount = tallies.taxable_amount + excluded.taxable_amount,
      zero_rated_amount = tallies.zero_rated_amount + excluded.zero_rated_amount,
      exempt_amount = tallies.exempt_amount + excluded.exempt_amount,
      tax_amount = tallies.tax_amount + excluded.tax_amount,
      total_amount = tallies.total_amount + excluded.total_amount;
    return null;
  end $$;
  create trigger tally after insert or update of status on allowances for each row
    execute function tally_allowance();
`;
