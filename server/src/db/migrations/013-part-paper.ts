export const paper = /* sql */ `
  -- What was printed of a carried invoice before it won claims nothing, so a winner has its own original.
  alter table prints add column for_prize boolean not null default false, add column batch_id uuid;
  drop index one_original;
  create unique index one_original on prints (invoice_id, allowance_id, for_prize) nulls not distinct
    where copy = 'original' and state <> 'cancelled';
  create index prints_by_batch on prints (batch_id, position) where batch_id is not null;
  create index winners_awaiting_print on winners (seller_id, position)
    where to_print and post_to is not null;
`;
