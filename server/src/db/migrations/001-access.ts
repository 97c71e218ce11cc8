export const access = /* sql */ `
  create table installation (
    id uuid not null,
    platform text not null,
    seller_tax_id text not null,
    -- The latest time that has surely come, whatever a server's clock says.
    trusted_time timestamptz
  );
  create unique index installation_is_one_row on installation ((true));

  create table api_keys (
    id uuid primary key default gen_random_uuid(),
    position bigint generated always as identity,
    name text not null,
    role text not null,
    secret_hash text not null unique,
    next_secret_hash text unique,
    created_at timestamptz not null,
    last_used_at timestamptz,
    revoked_at timestamptz
  );
  create unique index on api_keys (name) where revoked_at is null;
`;
