import { MESSAGE_TYPES } from '@einvoice/core/api/message';
import { taiwanDate } from '@einvoice/core/time';
import { OWN_REASONS } from '@einvoice/core/transmission/reasons';
import pg from 'pg';
import { faultFinder, type TurnkeyEvent } from './events';
import { attemptIdIn, type OutboundFile } from './folders';
import {
  batchIdOf,
  isTurnkeysOwn,
  NO_FAULT,
  readDate,
  readTime,
  type AnyVerdict,
  type Fault,
  type Outcome,
} from './verdict';

/** Turnkey's database cannot be reached or read. */
export class TablesError extends Error {}

export interface TurnkeyTables {
  /** Throws unless all three tables can be read. */
  check(): Promise<unknown>;
  /** What Turnkey has concluded since that day about these files, and about their documents. */
  verdictsOn(files: OutboundFile[], since: Date): Promise<AnyVerdict[]>;
  close(): Promise<void>;
}

interface LogRow {
  key: string;
  status: 'C' | 'E' | 'I';
  uuid: string | null;
  type: string | null;
  time: string;
  identifier: string | null;
  filename: string | null;
}

// A file that Turnkey could not read has no identifier, and one of its options drops the file names,
// so rows are sought by both.
const VERDICTS = /* sql */ `
  with asked as (
    select seqno, subseqno from turnkey_message_log
    where message_dts >= $1 and (left(invoice_identifier, -8) = any ($2) or message_type = 'E0402')
    union
    select seqno, subseqno from turnkey_message_log_detail
    where process_dts >= $1 and right(filename, 40) = any ($3)
  ), concluded as (
    select * from asked join turnkey_message_log using (seqno, subseqno)
    where status in ('C', 'E', 'I') and in_out_bound is distinct from 'I'
      and coalesce(nullif(from_party_id, ''), $4) = $4
  )
  select seqno || '-' || subseqno as key, status, nullif(uuid, '') as uuid, message_type as type,
    coalesce(message_dts, '') as time, invoice_identifier as identifier,
    (select min(filename) from turnkey_message_log_detail detail where task ilike 'UpCast'
      and (detail.seqno, detail.subseqno) = (concluded.seqno, concluded.subseqno)) as filename
  from concluded order by message_dts, seqno
`;

const EVENTS = /* sql */ `
  with events as (
    select nullif(seqno, '') || '-' || subseqno as key, uuid, eventdts, errorcode,
      concat(message1, message2, message3, message4, message5, message6) as text
    from turnkey_sysevent_log
  ), batches as (
    select uuid, count(*) as failures from turnkey_message_log
    where uuid = any ($2) and status in ('E', 'I') group by uuid
  )
  select key, uuid, errorcode, text, coalesce(failures, 0)::integer as failures
  from events left join batches using (uuid)
  where key = any ($1) or (key is null and uuid = any ($2)) order by eventdts
`;

/** Of Turnkey's own codes, these are about the platform's reply, so the file had been sent. */
const AFTER_SENDING = ['-022', '-024', '-025'];

function outcomeOf({ status, uuid }: LogRow, { code }: Fault): Outcome {
  if (status === 'C') return 'accepted';
  const neverSent = !uuid || (code && isTurnkeysOwn(code) && !AFTER_SENDING.includes(code));
  return neverSent ? 'refused' : 'rejected';
}

function faultOf({ status }: LogRow, logged: Fault | null): Fault {
  if (status === 'C') return NO_FAULT;
  const { code, reason } = logged ?? NO_FAULT;
  return { code, reason: reason ?? (status === 'I' ? OWN_REASONS.interrupted.en : null) };
}

function verdictOf(row: LogRow, logged: Fault | null): AnyVerdict | [] {
  const batch = { id: batchIdOf(row.uuid ?? row.key), sentAt: readTime(row.time) };
  const fault = faultOf(row, logged);
  const verdict = { outcome: outcomeOf(row, fault), batch, ...fault };

  if (row.filename) {
    const attemptId = attemptIdIn(row.filename);
    return attemptId ? { ...verdict, attemptId } : [];
  }
  const type = MESSAGE_TYPES.find((known) => known === row.type);
  if (!type) return [];
  if (type === 'E0402') return { ...verdict, type, reference: null, date: null };
  const identifier = row.identifier ?? '';
  const [reference, date] = [identifier.slice(5, -8), readDate(identifier.slice(-8))];
  return { ...verdict, type, reference, date };
}

export function openTurnkeyTables(url: string, sellerTaxId: string): TurnkeyTables {
  const pool = new pg.Pool({
    connectionString: url,
    max: 1,
    options: '-c default_transaction_read_only=on',
    connectionTimeoutMillis: 5000,
    query_timeout: 30_000,
  });
  // The pool replaces a connection that was cut while idle.
  pool.on('error', () => {});

  async function query<Row>(sql: string, values?: unknown[]): Promise<Row[]> {
    const { rows } = await pool.query(sql, values).catch((error) => {
      throw new TablesError(error.message || error.code);
    });
    return rows;
  }

  async function eventsAbout(failed: LogRow[]): Promise<TurnkeyEvent[]> {
    if (failed.length === 0) return [];
    const batches = new Set(failed.map(({ uuid }) => uuid));
    return query(EVENTS, [failed.map(({ key }) => key), [...batches]]);
  }

  return {
    check: () =>
      query(
        'select from turnkey_message_log, turnkey_message_log_detail, turnkey_sysevent_log limit 0',
      ),
    async verdictsOn(files, since) {
      const rows = await query<LogRow>(VERDICTS, [
        taiwanDate(since).replaceAll('-', ''),
        files.map(({ type, reference }) => type + reference),
        files.map(({ id }) => `${id}.xml`),
        sellerTaxId,
      ]);
      const loggedFault = faultFinder(
        await eventsAbout(rows.filter(({ status }) => status !== 'C')),
      );
      return rows.flatMap((row) => verdictOf(row, loggedFault(row)));
    },
    close: () => pool.end(),
  };
}
