import { linking } from './013-part-linking';
import { mail } from './013-part-mail';
import { paper } from './013-part-paper';
import { winners } from './013-part-winners';

export const online = /* sql */ `
  -- Buyers' links and members' carrier IDs are derived from these, so they never change.
  alter table installation
    add column link_key bytea not null
      default sha256(uuid_send(gen_random_uuid()) || uuid_send(gen_random_uuid())),
    add column carrier_key bytea not null
      default sha256(uuid_send(gen_random_uuid()) || uuid_send(gen_random_uuid()));

  alter table invoices add column member_id text, add column carrier_type_code text,
    add column carrier_hidden_code text, add column void_consent text;
  alter table allowances add column reason text, add column consent text, add column void_consent text;
  alter table events add column consent text;

  -- Allowances that wait for the buyer. In a table of their own, no figure or message can count them.
  create table offers (
    id uuid primary key,
    seller_id integer not null,
    position bigint generated always as identity,
    invoice_id uuid not null references invoices,
    invoice_number text not null,
    state text not null,
    reason text,
    offered_at timestamptz not null,
    offered_by text not null,
    expires_at timestamptz not null,
    closed_at timestamptz,
    taxable_amount bigint not null,
    zero_rated_amount bigint not null,
    exempt_amount bigint not null,
    sales_amount bigint not null,
    tax_amount bigint not null,
    total_amount bigint not null,
    items json not null,
    items_bytes integer generated always as (octet_length(items::text)) stored
  );
  create index offers_in_order on offers (seller_id, position);
  create index offers_by_state on offers (state, seller_id, position);
  create index offers_by_invoice on offers (invoice_id, position);
${mail}${winners}${paper}${linking}`;
