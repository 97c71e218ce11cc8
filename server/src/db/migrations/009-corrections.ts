export const corrections = /* sql */ `
  -- The name of the key that recorded the print. For earlier prints, the history has it.
  alter table prints add column printed_by text;
  update prints set printed_by = (
    select by from events
    where invoice_id = prints.invoice_id and subject = 'print' and "to" = prints.copy
      and allowance_id is not distinct from prints.allowance_id and at >= prints.created_at
    order by position limit 1
  );

  -- Numbers after last_no belong to another system. Skips are the ranges by which an administrator
  -- has moved next_no forward, kept so that the moves can be undone.
  alter table tracks add column last_no integer, add column skips json not null default '[]';
  update tracks set last_no = end_no;
  alter table tracks alter last_no set not null,
    add check (next_no <= last_no + 1 and last_no <= end_no);

  -- What reading its lines takes. Their stored size says little, since they are compressed.
  alter table allowances
    add column items_bytes integer generated always as (octet_length(items::text)) stored;

  -- When its file was seen to have left, and whether its verdict named that file and not just a number.
  alter table attempts add column taken_at timestamptz,
    add column judged_by_file boolean not null default false;

  create index on events (at) where "from" = 'abandoned';
`;
