import { rmSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import { openShop } from '../../../../test/support/shop';
import { openDatabase } from '../../db/database';
import { alertOf, CERTIFICATE, inFolder, messages, QUIET, states, without } from './support';

async function inTurnkeysDatabase(shop, sql: string) {
  const { db, close } = openDatabase(shop.env.TURNKEY_DATABASE_URL);
  await db.raw(sql).finally(close);
}

const hideLog = (shop) =>
  inTurnkeysDatabase(shop, 'alter table turnkey_message_log rename to hidden');
const showLog = (shop) =>
  inTurnkeysDatabase(shop, 'alter table hidden rename to turnkey_message_log');

describe("verdicts from Turnkey's database", () => {
  it('settle a bare success within a poll, and give the reason for a local refusal', async () => {
    const shop = await openShop({ turnkeyDatabase: true });
    shop.turnkey.nameInvoices(false);
    const [, refused] = [await shop.issue(), await shop.issue()];
    const reason = '賣方地址不得為空'.repeat(20);
    shop.turnkey.refuseNext({ code: '7001', reason, reference: refused.number });
    shop.turnkey.holdVerdicts();
    await shop.transmit();
    expect(await messages(shop)).toMatchObject([
      { state: 'taken', verdictDueAt: '2027-01-15T04:00:00.000Z' },
      { state: 'failed', rejectCode: '7001', rejectReason: reason },
    ]);
    await shop.turnkey.releaseVerdicts();
    await shop.scheduler.run();
    expect(await states(shop)).toEqual(['F0401 uploaded', 'F0401 failed']);
  });

  it.each(['files', 'database'])(
    'count once beside the files, with the %s first',
    async (first) => {
      const shop = await openShop({ ...QUIET, turnkeyDatabase: true });
      const [good, bad] = [await shop.issue(), await shop.issue()];
      shop.turnkey.rejectNext({ ...CERTIFICATE, reference: bad.number });
      await shop.scheduler.run();
      await shop.turnkey.run();
      if (first === 'files') {
        await hideLog(shop)
          .then(() => shop.scheduler.run())
          .then(() => showLog(shop));
      } else {
        await without(inFolder(shop, 'Unpack'), () => shop.scheduler.run());
      }
      const before = [await shop.invoice(good.id), await shop.invoice(bad.id)];
      expect(before).toMatchObject([
        { transmission: 'uploaded' },
        { transmission: 'failed', rejectCode: 'E0310' },
      ]);

      shop.turnkey.summarise();
      await shop.transmit();
      expect([await shop.invoice(good.id), await shop.invoice(bad.id)]).toEqual(before);
      expect((await shop.get('/v1/transmission/days')).items).toMatchObject([
        { sent: 2, result: 'matches' },
      ]);
    },
  );

  it('tell two attempts apart even where Turnkey logs no file names', async () => {
    const shop = await openShop({ turnkeyDatabase: true });
    async function answerInLogAlone() {
      await shop.scheduler.run();
      await shop.turnkey.run();
      rmSync(inFolder(shop, 'Unpack/BAK'), { recursive: true, force: true });
      await inTurnkeysDatabase(shop, 'delete from turnkey_message_log_detail');
      await shop.scheduler.run();
      return states(shop);
    }
    await shop.issue();
    shop.turnkey.rejectNext(CERTIFICATE);
    expect(await answerInLogAlone()).toEqual(['F0401 failed']);
    await shop.post('/v1/transmission/resend');
    shop.turnkey.holdVerdicts();
    expect(await answerInLogAlone()).toEqual(['F0401 taken']);
    await shop.turnkey.releaseVerdicts();
    expect(await answerInLogAlone()).toEqual(['F0401 uploaded']);
  });

  async function rejectInLogAlone(codes: string[], sql = 'select') {
    const shop = await openShop({ turnkeyDatabase: true });
    for (const code of codes) {
      shop.turnkey.rejectNext({ code, reason: '退回', reference: (await shop.issue()).number });
    }
    await shop.scheduler.run();
    await shop.turnkey.run();
    rmSync(inFolder(shop, 'Unpack/BAK'), { recursive: true });
    await inTurnkeysDatabase(shop, sql);
    await shop.scheduler.run();
    return shop;
  }

  it("take the first coded event as the reason, though it carries only its batch's UUID", async () => {
    const shop = await rejectInLogAlone(
      ['E0201'],
      `insert into turnkey_sysevent_log (eventdts, seqno, subseqno, uuid, errorcode, message1)
       select '20270115100900000', seqno, subseqno, uuid, '-025', 'sftp刪檔失敗' from turnkey_message_log`,
    );
    expect(await messages(shop)).toMatchObject([{ state: 'failed', rejectCode: 'E0201' }]);
    expect((await shop.get('/v1/transmission/days')).items).toMatchObject([{ sent: 1, failed: 1 }]);
  });

  it("give no invoice its neighbour's code", async () => {
    const shop = await rejectInLogAlone(['E0201', 'E1002']);
    const both = {
      rejectCode: null,
      rejectReason: expect.stringMatching(/E0201.*E1002|E1002.*E0201/),
    };
    expect(await messages(shop)).toMatchObject([both, both]);
  });

  it('raise an alert for as long as the tables cannot be read', async () => {
    const shop = await openShop({ ...QUIET, turnkeyDatabase: true });
    await hideLog(shop);
    await shop.scheduler.run();
    expect((await alertOf(shop, 'turnkey_database_unreachable')).message).toContain(
      'turnkey_message_log',
    );
    await showLog(shop);
    await shop.scheduler.run();
    expect(await alertOf(shop, 'turnkey_database_unreachable')).toBeUndefined();
  });
});
