export const setup = /* sql */ `
  -- What an owner has said in the first-day checklist. The rest of it is read from the shop's records.
  create table setups (
    seller_id integer primary key references sellers,
    dismissed boolean not null default false,
    skipped text[] not null default '{}',
    certificate_expires_on date
  );
  -- A shop that already sells has had its first day.
  insert into setups (seller_id, dismissed)
  select id, true from sellers where exists (select from invoices where seller_id = sellers.id);

  -- The owner's answer to the question about withdrawal. It is here, since it is read with the settings.
  alter table sellers add column withdrawal_answer text;

  -- What ALERT_EMAIL was when a test mail was shown to have arrived.
  alter table installation add column alert_mail_reached text;

  create index prints_of_seller on prints (seller_id);
  create index customers_corrected on customers (seller_id) where corrected_at is not null;
`;
