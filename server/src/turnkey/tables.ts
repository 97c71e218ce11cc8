import { MESSAGE_TYPES } from '@einvoice/core/api/message';
import { taiwanDate } from '@einvoice/core/time';
import pg from 'pg';
import { attemptIdIn, type OutboundFile } from './folders';
import {
  batchIdOf,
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
  errorcode: string | null;
  text: string | null;
}

// A file that Turnkey could not read has no identifier, and one of its options drops the file names,
// so rows are sought by both. Events are joined by row, since a batch's UUID is its neighbours' too.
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
  ), reasons as (
    select distinct on (seqno, subseqno) seqno, subseqno, errorcode,
      concat(message1, message2, message3, message4, message5, message6) as text
    from turnkey_sysevent_log join concluded using (seqno, subseqno)
    where status <> 'C' order by seqno, subseqno, eventdts desc
  )
  select seqno || '-' || subseqno as key, status, uuid, message_type as type,
    coalesce(message_dts, '') as time, invoice_identifier as identifier, errorcode, text,
    (select min(filename) from turnkey_message_log_detail detail where task ilike 'UpCast'
      and (detail.seqno, detail.subseqno) = (concluded.seqno, concluded.subseqno)) as filename
  from concluded left join reasons using (seqno, subseqno) order by message_dts, seqno
`;

/** The column has Turnkey's own code. A more telling one may lie inside the text. */
function faultOf({ status, errorcode, text }: LogRow): Fault {
  const inner = /(?<=\[)E?\d{4,5}(?=\])|\bE(?!0402|0501)\d{4}\b/.exec(text ?? '')?.[0];
  const reason = text?.replace(`[${inner}]`, '').trim();
  return {
    code: inner ?? (errorcode || null),
    reason: reason || (status === 'I' ? 'Turnkey was interrupted while sending it.' : null),
  };
}

/** Turnkey's own codes are negative, and of those only -022 passes on the platform's answer. */
function outcomeOf({ status, uuid }: LogRow, { code }: Fault): Outcome {
  if (status === 'C') return 'accepted';
  return uuid && (!code?.startsWith('-') || code === '-022') ? 'rejected' : 'refused';
}

function verdictOf(row: LogRow): AnyVerdict | [] {
  const batch = { id: batchIdOf(row.uuid || row.key), sentAt: readTime(row.time) };
  const fault = row.status === 'C' ? NO_FAULT : faultOf(row);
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

  const query = (sql: string, values?: unknown[]): Promise<pg.QueryResult<LogRow>> =>
    pool.query(sql, values).catch((error) => {
      throw new TablesError(error.message || error.code);
    });

  return {
    check: () =>
      query(
        'select from turnkey_message_log, turnkey_message_log_detail, turnkey_sysevent_log limit 0',
      ),
    async verdictsOn(files, since) {
      const { rows } = await query(VERDICTS, [
        taiwanDate(since).replaceAll('-', ''),
        files.map(({ type, reference }) => type + reference),
        files.map(({ id }) => `${id}.xml`),
        sellerTaxId,
      ]);
      return rows.flatMap(verdictOf);
    },
    close: () => pool.end(),
  };
}
