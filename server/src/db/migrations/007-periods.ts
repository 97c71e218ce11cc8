export const periods = /* sql */ `
  create table closed_periods (
    period text primary key,
    closed_at timestamptz not null
  );
  create index on tracks (period) where state <> 'sealed';

  create table blank_reports (
    message_id uuid primary key references messages,
    period text not null,
    prefix text not null,
    -- The numbers that it stands for. Those that a later report replaces are taken out.
    ranges json not null,
    count integer not null
  );
  create index on blank_reports (period);

  -- Periods whose blank reports need another look, so that closed ones need not be polled.
  create table blank_changes (period text not null);

  create function note_blank_number() returns trigger language plpgsql as $$
  begin
    insert into blank_changes values (new.period);
    return null;
  end $$;
  create trigger note_blank_invoice after update of transmission on invoices for each row
    when ((old.transmission in ('withdrawn', 'abandoned'))
       <> (new.transmission in ('withdrawn', 'abandoned')))
    execute function note_blank_number();
  create trigger note_blank_stray after insert or update on stray_numbers for each row
    when (new.accepted) execute function note_blank_number();

  create function note_blank_failure() returns trigger language plpgsql as $$
  begin
    insert into blank_changes select period from invoices
    where id = (select invoice_id from messages where id = new.message_id);
    return null;
  end $$;
  create trigger note_blank_failure after update of code on attempts for each row
    when (new.code is distinct from old.code) execute function note_blank_failure();

  create function note_blank_verdict() returns trigger language plpgsql as $$
  begin
    insert into blank_changes select period from blank_reports where message_id = new.id;
    return null;
  end $$;
  create trigger note_blank_verdict after update of state on messages for each row
    when (new.type = 'E0402' and new.state in ('uploaded', 'failed'))
    execute function note_blank_verdict();
`;
