export const mail = /* sql */ `
  alter table invoices add column delivered_by_mail boolean not null default false;
  drop index invoices_awaiting_print;
  create index invoices_awaiting_print on invoices (seller_id, position)
    where print_proof and not printed and not delivered_by_mail and status = 'issued';

  -- The addresses that refused an invoice's mail, until it is sent or somebody gives up on it.
  create table mail_refusals (
    seller_id integer not null,
    invoice_id uuid not null references invoices,
    address text not null,
    refused_at timestamptz not null,
    primary key (invoice_id, address)
  );

  -- Since when the mail server has taken none of a seller's mail.
  create table mail_delays (
    seller_id integer primary key,
    since timestamptz not null,
    tried_at timestamptz not null,
    cause text not null
  );
`;
