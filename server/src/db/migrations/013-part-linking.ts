export const linking = /* sql */ `
  -- Each allows one step in linking a member carrier to a mobile barcode.
  create table linking_tokens (
    hash text primary key,
    seller_id integer not null,
    expires_at timestamptz not null
  );
`;
