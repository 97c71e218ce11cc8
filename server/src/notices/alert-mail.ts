import { ALERT_KINDS, type AlertDefinition } from '@einvoice/core/alerts/kinds';
import type { Alert, Failure } from '@einvoice/core/api/alert';
import type { Seller } from '@einvoice/core/api/terms';
import { rocPeriodLabel } from '@einvoice/core/period';
import { taiwanDateTime } from '@einvoice/core/time';
import { ADVICE_ZH, adviceKey } from '@einvoice/core/transmission/error-advice';
import { reasonIn } from '@einvoice/core/transmission/reasons';
import { MESSAGE_KINDS } from '@einvoice/core/transmission/message-kinds';
import type { Knex } from 'knex';
import { listAlerts } from '../alerts/alerts';
import type { Job } from '../context';
import { transact } from '../db/transact';
import { paragraphs, type Mail } from './letter';
import type { Send } from './post';

const LOOK_EVERY_MS = 10_000;

function failureLines({ type, reference, rejectCode, rejectReason }: Failure): (string | null)[] {
  const advice = adviceKey(rejectCode);
  return [
    `號碼：${reference}（${MESSAGE_KINDS[type].name.zh}）`,
    `原因：${[rejectCode, reasonIn('zh', rejectReason)].filter(Boolean).join(' ')}`,
    advice && `處理方式：${ADVICE_ZH[advice]}`,
  ];
}

export function alertMail(seller: Seller, alert: Alert): Pick<Mail, 'subject' | 'text'> {
  const { kind, count, period, subject, dueAt, failures, message, action } = alert;
  const { zh }: AlertDefinition = ALERT_KINDS[kind];
  const headline = zh.title({ count: String(count), period: period ? rocPeriodLabel(period) : '' });
  return {
    subject: `${seller.name} 電子發票提醒：${headline}`,
    text: paragraphs(
      [
        subject && !failures ? `${headline}：${subject}` : `${headline}。`,
        dueAt && `期限：${taiwanDateTime(dueAt)}`,
        zh.action,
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
