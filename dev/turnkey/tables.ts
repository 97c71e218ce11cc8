import { readFile } from 'node:fs/promises';
import { eightDigits } from '@einvoice/core/invoice-number';
import pg from 'pg';
import type { Fault } from './fault';
import type { Message } from './messages';
import { batchId, chunks, failureText, type Batch, type Parcel } from './records';
import { isReport } from './reports';
import { PLATFORM_ID, ROUTING_ID } from './results';

const LOCAL_RULE_FAILED = '-008';
const PLATFORM_REJECTED = '-022';

export interface Tables {
  /** Status E, with the reason. */
  refused(parcel: Parcel, fault: Fault): Promise<void>;
  /** Status G. */
  sent(batch: Batch, parcels: Parcel[]): Promise<void>;
  /** Status C, or E with the reason. */
  answered(batch: Batch, parcels: Parcel[]): Promise<void>;
  close(): Promise<void>;
}

function identifier(message: Message): string {
  if ('prefix' in message) return `${message.type}${message.branchId}-${message.prefix}-07`;
  const date = 'cancelDate' in message ? message.cancelDate : message.date;
  return message.type + message.reference + date;
}

/** Turnkey cuts a long text into MESSAGE1 to MESSAGE6. */
const messageColumns = (text: string): object =>
  Object.fromEntries(
    chunks([...text], 100).map((part, index) => [`message${index + 1}`, part.join('')]),
  );

/** Turnkey's own database, in which it notes each file's progress. */
export async function openTables(
  url: string,
  sellerTaxId: string,
  stamp: () => string,
): Promise<Tables> {
  const pool = new pg.Pool({ connectionString: url, max: 1 });
  // The pool replaces a connection that was cut while idle.
  pool.on('error', () => undefined);
  await pool.query(await readFile(new URL('tables.sql', import.meta.url), 'utf8'));
  const { rows } = await pool.query<{ max: string }>('select max(seqno) from turnkey_message_log');
  const earlierRows = Number(rows[0]?.max);

  const key = ({ serial }: Parcel): { seqno: string; subseqno: string } => ({
    seqno: eightDigits(earlierRows + serial),
    subseqno: '00000',
  });

  const insert = (table: string, records: object[]): Promise<unknown> =>
    pool.query(`insert into ${table} select * from json_populate_recordset(null::${table}, $1)`, [
      JSON.stringify(records),
    ]);

  const event = (about: object, errorcode: string, text: string): object => ({
    ...about,
    eventdts: stamp(),
    party_id: sellerTaxId,
    errorcode,
    ...messageColumns(text),
  });

  async function collected(parcels: Parcel[], status: 'G' | 'E', batch?: Batch): Promise<void> {
    const now = stamp();
    const detail = (parcel: Parcel, task: string, filename: string): object => ({
      ...key(parcel),
      uuid: batch?.uuid,
      status,
      process_dts: now,
      task,
      filename,
    });
    const details = parcels.map((parcel) => detail(parcel, 'UpCast', parcel.path));
    // From Pack onward there is one row for the whole batch.
    const [first] = parcels;
    if (batch && first) {
      details.push(...['Pack', 'SendFile'].map((task) => detail(first, task, batchId(batch))));
    }
    const messages = parcels.map((parcel) => ({
      ...key(parcel),
      uuid: batch?.uuid,
      status,
      message_dts: now,
      message_type: parcel.entry.type,
      category_type: isReport(parcel.entry.type) ? 'B2P' : 'B2S',
      process_type: isReport(parcel.entry.type) ? 'MESSAGE' : 'STORAGE',
      from_party_id: batch?.sender ?? sellerTaxId,
      to_party_id: PLATFORM_ID,
      in_out_bound: 'O',
      from_routing_id: ROUTING_ID,
      invoice_identifier: parcel.message && identifier(parcel.message),
    }));
    await insert('turnkey_message_log_detail', details);
    await insert('turnkey_message_log', messages);
  }

  return {
    async refused(parcel, { code, reason }) {
      // Turnkey's own codes are negative. Any other appears inside the text.
      const row = code.startsWith('-')
        ? event(key(parcel), code, reason)
        : event(key(parcel), LOCAL_RULE_FAILED, `[${code}] ${reason}`);
      await insert('turnkey_sysevent_log', [row]);
      await collected([parcel], 'E');
    },

    sent: (batch, parcels) => collected(parcels, 'G', batch),

    async answered(batch, parcels) {
      const events = parcels.flatMap((parcel, index) => {
        const { fault } = parcel.entry;
        if (!fault) return [];
        const text = `[${fault.code}] ${failureText(index, fault)}`;
        // The real Turnkey is reported to give such an event no row number, only its batch's UUID.
        return [event({ uuid: batch.uuid }, PLATFORM_REJECTED, text)];
      });
      const failed = parcels.filter(({ entry }) => entry.fault);
      await insert('turnkey_sysevent_log', events);
      await pool.query(
        `update turnkey_message_log set status = case when seqno = any($2) then 'E' else 'C' end
         where seqno = any($1)`,
        [parcels, failed].map((some) => some.map((parcel) => key(parcel).seqno)),
      );
    },

    close: () => pool.end(),
  };
}
