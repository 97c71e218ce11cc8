import pg from 'pg';
import { expect, onTestFinished, test } from 'vitest';
import { createDatabase } from '../../database';
import { issue, setUp, voidInvoice } from './fixtures';

test("notes each file's progress and the reason for each failure", async () => {
  const database = await createDatabase('turnkey');
  const pool = new pg.Pool({ connectionString: database.url });
  onTestFinished(() => pool.end().then(database.drop));
  const { turnkey, send } = await setUp({ databaseUrl: database.url });
  const text = `
    select invoice_identifier, log.status, right(filename, 8), errorcode, message1 || message2
    from turnkey_message_log log
    join turnkey_message_log_detail using (seqno, subseqno)
    left join turnkey_sysevent_log event on event.seqno = log.seqno or event.uuid = log.uuid
    where task = 'UpCast' order by log.seqno`;
  const rows = async () => (await pool.query({ text, rowMode: 'array' })).rows;
  const reason = '錯'.repeat(120);

  turnkey.holdVerdicts();
  await send(issue());
  expect(await rows()).toEqual([['F0401AB0000000120270107', 'G', '0001.xml', null, null]]);

  await turnkey.releaseVerdicts();
  turnkey.refuseNext({ code: '7001', reason });
  turnkey.rejectNext({ code: 'E0001', reason });
  await send(voidInvoice, voidInvoice);
  expect(await rows()).toEqual([
    ['F0401AB0000000120270107', 'C', '0001.xml', null, null],
    ['F0501AB0000000120270108', 'E', '0002.xml', '-008', `[7001] ${reason}`],
    ['F0501AB0000000120270108', 'E', '0003.xml', '-022', `[E0001] No. 1 ${reason}`],
  ]);
});
