export const winners = /* sql */ `
  create table winners (
    seller_id integer not null,
    period text collate "C" not null,
    number text collate "C" not null,
    position bigint generated always as identity,
    -- Null for a number that another system issued.
    invoice_id uuid unique references invoices,
    prize_amount bigint not null,
    claim text not null,
    claim_from date not null,
    claim_until date not null,
    notified_at timestamptz,
    printed_at timestamptz,
    post_to json,
    posted_at timestamptz,
    primary key (period, number, seller_id)
  );
  create index winners_in_order on winners (seller_id, position);
  create index winners_by_period on winners (period, seller_id, position);

  -- The periods whose list of winners has come, or that are known to have no winner.
  create table draws (
    seller_id integer not null,
    period text not null,
    listed_at timestamptz not null,
    primary key (seller_id, period)
  );
`;
