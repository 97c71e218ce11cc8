import { MESSAGE_TYPES } from '@einvoice/core/api/message';
import { taiwanDate } from '@einvoice/core/time';
import { isMessageType, isReport } from '@einvoice/core/transmission/message-kinds';
import { OWN_REASONS } from '@einvoice/core/transmission/reasons';
import pg from 'pg';
import type { Outcome } from '../db/column-types';
import { rejectionFinder, type TurnkeyEvent } from './events';
import { attemptIdIn, type OutboundFile } from './folders';
import {
  batchIdOf,
  isTurnkeysOwn,
  NO_REJECTION,
  readDate,
  readTime,
  type AnyVerdict,
  type Rejection,
} from './verdict';

/** Turnkey's database cannot be reached or read. */
export class TablesError extends Error {}

/** One seller's files. */
export interface Question {
  files: OutboundFile[];
  /** The tax IDs under which Turnkey may have sent them, the seller's own first. */
  senders: string[];
}

export interface TurnkeyTables {
  /** Throws unless all three tables can be read. */
  check(): Promise<unknown>;
  /** What Turnkey has concluded since that day about each seller's files and their documents. */
  verdictsOn(questions: Question[], since: Date): Promise<AnyVerdict[][]>;
  close(): Promise<void>;
}

interface LogRow {
  key: string;
  status: 'C' | 'E' | 'I';
  uuid: string | null;
  type: string | null;
  party: string | null;
  time: string;
  identifier: string | null;
  filename: string | null;
}

// A file that Turnkey could not read has no identifier, and one of its options drops the file names,
// so rows are sought by both. A report names no document, so it is sought by its type.
const VERDICTS = /* sql */ `
  with asked as (
    select seqno, subseqno from turnkey_message_log
    where message_dts >= $1 and (left(invoice_identifier, -8) = any ($2) or message_type = any ($4))
    union
    select seqno, subseqno from turnkey_message_log_detail
    where process_dts >= $1 and right(filename, 40) = any ($3)
  ), concluded as (
    select * from asked join turnkey_message_log using (seqno, subseqno)
    where status in ('C', 'E', 'I') and in_out_bound is distinct from 'I'
  )
  select seqno || '-' || subseqno as key, status, nullif(uuid, '') as uuid, message_type as type,
    from_party_id as party, coalesce(message_dts, '') as time, invoice_identifier as identifier,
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

function outcomeOf({ status, uuid }: LogRow, { code }: Rejection): Outcome {
  if (status === 'C') return 'accepted';
  const neverSent = !uuid || (code && isTurnkeysOwn(code) && !AFTER_SENDING.includes(code));
  return neverSent ? 'refused' : 'rejected';
}

function rejectionOf({ status }: LogRow, logged: Rejection | null): Rejection {
  if (status === 'C') return NO_REJECTION;
  const { code, reason } = logged ?? NO_REJECTION;
  return { code, reason: reason ?? (status === 'I' ? OWN_REASONS.interrupted.en : null) };
}

function verdictOf(row: LogRow, logged: Rejection | null): AnyVerdict | [] {
  const batch = { id: batchIdOf(row.uuid ?? row.key), sentAt: readTime(row.time) };
  const rejection = rejectionOf(row, logged);
  const verdict = { outcome: outcomeOf(row, rejection), batch, ...rejection };

  if (row.filename) {
    const attemptId = attemptIdIn(row.filename);
    return attemptId ? { ...verdict, attemptId } : [];
  }
  const { type } = row;
  if (!isMessageType(type)) return [];
  if (isReport(type)) return { ...verdict, type, reference: null, date: null };
  const identifier = row.identifier ?? '';
  const reference = identifier.slice(type.length, -8);
  return { ...verdict, type, reference, date: readDate(identifier.slice(-8)) };
}

const REPORTS: (string | null)[] = MESSAGE_TYPES.filter(isReport);

const identifierOf = ({ type, reference }: OutboundFile): string => type + reference;
const nameEndOf = ({ id }: OutboundFile): string => `${id}.xml`;

/** Picks one seller's from the rows that were found for all. */
function rowsFor({ files, senders }: Question, rows: LogRow[]): LogRow[] {
  const [identifiers, nameEnds] = [new Set(files.map(identifierOf)), new Set(files.map(nameEndOf))];
  return rows.filter(({ type, party, identifier, filename }) => {
    const isOurFile = nameEnds.has(filename?.slice(-40) ?? '');
    // Under another's tax ID, only its file's name says whose a report is.
    if (REPORTS.includes(type)) return isOurFile || !party || party === senders[0];
    if (party && !senders.includes(party)) return false;
    return isOurFile || identifiers.has(identifier?.slice(0, -8) ?? '');
  });
}

const CONNECT_TIMEOUT_MS = 5000;
const QUERY_TIMEOUT_MS = 30_000;

// These are set for each transaction, because PgBouncer keeps no setting for a whole connection.
const BEGIN = {
  // Should we be cut off, PostgreSQL ends the transaction and frees Turnkey's tables.
  text: `begin read only; set local idle_in_transaction_session_timeout = ${QUERY_TIMEOUT_MS}`,
  // It takes no work, so it soon tells a connection that has gone silent.
  query_timeout: CONNECT_TIMEOUT_MS,
};

async function readOnly<Row>(pool: pg.Pool, sql: string, values?: unknown[]): Promise<Row[]> {
  const client = await pool.connect();
  try {
    await client.query(BEGIN);
    const { rows } = await client.query(sql, values);
    await client.query('commit');
    client.release();
    return rows as Row[];
  } catch (error) {
    // This closes the connection, so the next query gets a new one.
    client.release(true);
    throw error;
  }
}

export function openTurnkeyTables(url: string): TurnkeyTables {
  const pool = new pg.Pool({
    connectionString: url,
    max: 1,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
  });
  // A connection that is cut fails its query, if it has one, and the pool replaces it.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => {}));

  const query = <Row>(sql: string, values?: unknown[]): Promise<Row[]> =>
    readOnly<Row>(pool, sql, values).catch((error: NodeJS.ErrnoException) => {
      throw new TablesError(error.message || error.code);
    });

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
    async verdictsOn(questions, since) {
      const files = questions.flatMap((question) => question.files);
      const rows = await query<LogRow>(VERDICTS, [
        taiwanDate(since).replaceAll('-', ''),
        files.map(identifierOf),
        files.map(nameEndOf),
        REPORTS,
      ]);
      const loggedRejection = rejectionFinder(
        await eventsAbout(rows.filter(({ status }) => status !== 'C')),
      );
      return questions.map((question) =>
        rowsFor(question, rows).flatMap((row) => verdictOf(row, loggedRejection(row))),
      );
    },
    close: () => pool.end(),
  };
}
