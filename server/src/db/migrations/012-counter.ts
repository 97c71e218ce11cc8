export const counter = /* sql */ `
  alter table invoices add column buyer_address text;
  create index invoices_by_order on invoices (order_id, seller_id, position) where order_id is not null;
  create index invoices_by_amount on invoices (total_amount, seller_id, position);

  -- The voided invoice that this one was issued in place of.
  alter table invoices add column replaces uuid;
  create index invoices_replacing on invoices (replaces) where replaces is not null;

  -- As a trigger, it also sees the earlier invoices of the same statement.
  create function warn_of_order() returns trigger language plpgsql as $$
  begin
    if exists (
      select from invoices where order_id = new.order_id and seller_id = new.seller_id and status = 'issued'
    ) then
      new.warnings := (new.warnings::jsonb - 'order_already_invoiced') || '"order_already_invoiced"';
    end if;
    return new;
  end $$;
  create trigger warn_of_order before insert on invoices for each row when (new.order_id is not null)
    execute function warn_of_order();

  -- For the day's close. An allowance has its invoice's method of payment.
  create index invoices_voided_later on invoices (voided_at)
    where (voided_at at time zone interval '+08:00')::date > (issued_at at time zone interval '+08:00')::date;
  alter table allowances add column payment text;
  create index allowances_by_time on allowances (issued_at);
  create index allowances_voided on allowances (voided_at) where voided_at is not null;

  create table products (
    id uuid primary key,
    seller_id integer not null references sellers,
    name text not null,
    price numeric not null,
    tax_type text not null,
    unit text,
    barcode text,
    "group" text,
    "order" integer not null,
    unique (seller_id, barcode)
  );

  create table customers (
    seller_id integer not null,
    tax_id text collate "C" not null,
    -- Renewed with each sale, so that lists begin with the latest buyers.
    position bigint generated always as identity,
    name text,
    emails text,
    address text,
    prices_include_tax boolean not null,
    corrected_at timestamptz,
    -- The invoice that last wrote the row, and the row as it was before. Voiding that invoice puts
    -- it back, since it may have had one company's details under another's tax ID.
    invoice_id uuid,
    previous jsonb,
    primary key (tax_id, seller_id)
  );
  insert into customers (seller_id, tax_id, name, emails, prices_include_tax)
  select seller_id, buyer_tax_id,
    (array_agg(buyer_name order by position desc) filter (where buyer_name is not null))[1],
    (array_agg(buyer_email order by position desc) filter (where buyer_email is not null))[1],
    (array_agg(prices_include_tax order by position desc))[1]
  from invoices where type = 'B2B' and status = 'issued' group by 1, 2 order by max(position);
  create index customers_in_order on customers (seller_id, position);
  create index customers_by_character on customers using gin (string_to_array(searchable(name), null))
    with (fastupdate = off);

  create function note_customer() returns trigger language plpgsql as $$
  begin
    insert into customers as known (seller_id, tax_id, name, emails, address, prices_include_tax, invoice_id)
    values (
      new.seller_id, new.buyer_tax_id, new.buyer_name, new.buyer_email, new.buyer_address,
      new.prices_include_tax, new.id
    ) on conflict (tax_id, seller_id) do update set position = default,
      name = coalesce(excluded.name, known.name), emails = coalesce(excluded.emails, known.emails),
      address = coalesce(excluded.address, known.address),
      -- A sale at the menu's prices includes tax whoever buys, so it says nothing of the customer's basis.
      prices_include_tax = excluded.prices_include_tax and (known.prices_include_tax or not exists (
        select from json_array_elements(new.items) line join products
          on products.name = line ->> 'description' and products.price = (line ->> 'unitPrice')::numeric
        where products.seller_id = new.seller_id
      )),
      invoice_id = excluded.invoice_id, previous = to_jsonb(known) - 'previous';
    return null;
  end $$;
  create trigger note_customer after insert on invoices for each row when (new.type = 'B2B')
    execute function note_customer();

  create table filings (
    seller_id integer not null,
    period text not null,
    filed_at timestamptz,
    -- The changes since filing that nobody has acknowledged, and the figures from before them.
    changes integer not null default 0,
    figures_before json,
    primary key (seller_id, period)
  );

  -- The planner knows nothing yet of the new columns. A new database is left alone, or plans that
  -- were made for empty tables would be kept while they fill.
  do $$ begin
    if exists (select from invoices) then
      analyze invoices, allowances, messages, attempts, events, submissions, prints, invoice_tallies, customers;
    end if;
  end $$;
`;
