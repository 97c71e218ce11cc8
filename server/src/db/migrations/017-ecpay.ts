export const ecpay = /* sql */ `
  -- The second holds HashKey and HashIV, encrypted with SECRET_KEY.
  alter table api_keys add column merchant_id text unique, add column ecpay_secrets text;

  -- For an offer whose caller had to be told the allowance's number at once.
  alter table offers add column allowance_number text collate "C";

  alter table events add column mailing json;

  -- What a client said of a sale that is no part of the invoice, kept only to be given back.
  alter table invoices add column extras json;
  alter table drafts add column extras json;

  create table ecpay_delays (
    seller_id integer not null,
    tsr text not null,
    draft_id uuid not null references drafts,
    days integer not null,
    primary key (tsr, seller_id)
  );

  -- Allowances and offers, as the client stated them.
  create table ecpay_allowances (
    id uuid primary key,
    seller_id integer not null,
    number text collate "C" not null unique,
    fingerprint text not null,
    request_id text,
    -- Whether the client was still there when its reply was ready.
    answered boolean not null default false,
    mail_to text,
    items json not null
  );
  create index ecpay_allowances_by_request on ecpay_allowances (fingerprint);

  -- Each waits for its draft or offer to close, and goes when that news is queued.
  create table ecpay_callbacks (
    id uuid primary key,
    seller_id integer not null,
    merchant_id text not null,
    url text not null,
    failure_told boolean not null default false
  );
`;
