export const corrections = /* sql */ `
  -- The name of the key that recorded the print. For earlier prints, the history has it.
  alter table prints add column printed_by text;
  update prints set printed_by = (
    select by from events
    where invoice_id = prints.invoice_id and subject = 'print' and "to" = prints.copy
      and allowance_id is not distinct from prints.allowance_id and at >= prints.created_at
    order by position limit 1
  );
`;
