export const linking = /* sql */ `
  -- Each allows one step in linking a member carrier to a mobile barcode.
  create table linking_tokens (
    hash text primary key,
    seller_id integer not null,
    created_at timestamptz not null,
    expires_at timestamptz not null,
    -- Those that it may link. None for a visitor who has yet to give an address.
    carrier_ids text[] not null,
    -- The one of them that it was spent on.
    spent_on text,
    mailed_to text,
    -- What a buyer brought along who started on the platform.
    platform_token text
  );
  create index linking_tokens_by_age on linking_tokens (seller_id, created_at);

  -- The search's index would read most invoices for an address such as _@gmail.com, which anybody can type.
  create index member_invoices_by_address on invoices (lower(buyer_email)) where carrier_type = 'member';
  create index invoices_by_member on invoices (member_id) where member_id is not null;
`;
