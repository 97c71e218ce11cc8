export const notices = /* sql */ `
  -- The standing alerts that the merchant has been told of. The queues are in the schema pgboss.
  create table mailed_alerts (id text primary key);
`;
