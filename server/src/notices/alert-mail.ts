import type { Alert, AlertKind, Failure } from '@einvoice/core/api/alert';
import type { Seller } from '@einvoice/core/api/terms';
import { taiwanDateTime } from '@einvoice/core/time';
import { ADVICE_ZH, adviceKey } from '@einvoice/core/transmission/error-advice';
import { reasonIn } from '@einvoice/core/transmission/reasons';
import { MESSAGE_KINDS } from '@einvoice/core/transmission/message-kinds';
import type { Knex } from 'knex';
import { listAlerts } from '../alerts/alerts';
import type { Job } from '../context';
import { transact } from '../db/transact';
import { paragraphs, type Letter } from './letter';
import type { Send } from './post';

const LOOK_EVERY_MS = 10_000;

const HEADLINES: Record<AlertKind, string> = {
  database_behind: '資料庫缺少已開立的發票，已停止開立',
  clock_behind: '伺服器時間落後，已停止開立',
  period_not_closed: '伺服器日期待確認，期別尚未結算',
  messages_failed: '有資料上傳失敗',
  deadline_missed: '有資料已超過上傳期限',
  deadline_near: '上傳期限將在 24 小時內到期',
  verdict_overdue: '平台遲未回覆上傳結果',
  day_differs: '每日對帳與平台不符',
  abandoned_but_accepted: '已放棄上傳的單據其實已送達平台，將自動作廢',
  turnkey_not_collecting: 'Turnkey 超過一小時未取件',
  turnkey_folder_unusable: '無法使用 Turnkey 資料夾',
  turnkey_database_unreachable: '無法讀取 Turnkey 資料庫',
  result_unreadable: '無法讀取 Turnkey 的結果檔',
  unknown_number: '平台上有非本系統開立的號碼',
  no_numbers: '本期沒有可用的發票號碼',
  numbers_low: '發票號碼即將用完',
  no_track_next_period: '下一期還沒有字軌',
  track_needs_first_number: '新字軌需要確認起用號碼',
  track_incomplete: '還原備份後，字軌需要重新匯入',
  filing_setting_missing: '尚未設定稅籍編號',
};

function failureLines({ type, reference, rejectCode, rejectReason }: Failure): (string | null)[] {
  const advice = adviceKey(rejectCode);
  return [
    `號碼：${reference}（${MESSAGE_KINDS[type].name.zh}）`,
    `原因：${[rejectCode, reasonIn('zh', rejectReason)].filter(Boolean).join(' ')}`,
    advice && `處理方式：${ADVICE_ZH[advice]}`,
  ];
}

export function alertLetter(seller: Seller, alert: Alert): Letter {
  const { kind, subject, dueAt, failures, message, action } = alert;
  return {
    subject: `${seller.name} 電子發票提醒：${HEADLINES[kind]}`,
    text: paragraphs(
      [
        subject && !failures ? `${HEADLINES[kind]}：${subject}` : `${HEADLINES[kind]}。`,
        dueAt && `期限：${taiwanDateTime(dueAt)}`,
        '請開啟電子發票 App，查看詳情與處理方式。',
      ],
      ...(failures ?? []).map(failureLines),
      [message, action],
    ),
  };
}

const FAILURE_CAUSES = /* sql */ `
  select distinct concat_ws(':', 'messages_failed', date(updated_at at time zone 'Asia/Taipei'), reject_code) as id
  from messages where state = 'failed'
`;

/**
 * What an alert is mailed for. A failure that nobody has dealt with must not silence later ones, nor
 * a thousand with one cause fill the inbox, so each cause is news once on each day that it strikes.
 */
async function newsIn(db: Knex, alert: Alert): Promise<{ id: string; alert: Alert }[]> {
  const causes: { id: string }[] = alert.failures ? await db.raw(FAILURE_CAUSES) : [alert];
  return causes.map(({ id }) => ({ id, alert }));
}

/** Sends each alert when it appears. One that has cleared is news again if it comes back. */
export function watchAlerts(send: Send<Alert>): Job {
  let lookedAt = 0;
  return async (context) => {
    const now = context.clock().getTime();
    if (Math.abs(now - lookedAt) < LOOK_EVERY_MS) return;
    lookedAt = now;

    const alerts = await listAlerts(context);
    const news = (await Promise.all(alerts.map((alert) => newsIn(context.db, alert)))).flat();
    await transact(context.db, async (trx) => {
      const added: Pick<Alert, 'id'>[] = await trx.raw(
        `with cleared as (delete from mailed_alerts where id <> all (:ids))
         insert into mailed_alerts select unnest(cast(:ids as text[]))
         on conflict do nothing returning id`,
        { ids: news.map(({ id }) => id) },
      );
      const appeared = news.filter((item) => added.some(({ id }) => id === item.id));
      await send(trx, [...new Set(appeared.map(({ alert }) => alert))]);
    });
  };
}
