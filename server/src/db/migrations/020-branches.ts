export const branches = /* sql */ `
  -- The first seller's row has none of these, since the settings say them.
  alter table sellers add column options json, add column secrets text, add column retired_at timestamptz;

  -- Such a key is stored with the first seller's.
  alter table api_keys add column all_sellers boolean not null default false;
`;
