export const outsideInvoices = /* sql */ `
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
`;
