import type { AlertDefinition } from '@einvoice/core/alerts/definition';
import { ALERT_KINDS } from '@einvoice/core/alerts/kinds';
import type { Alert, Failure } from '@einvoice/core/api/alert';
import type { Seller } from '@einvoice/core/api/terms';
import { rocPeriodLabel } from '@einvoice/core/period';
import { formatChange } from '@einvoice/core/text';
import { taiwanDateTime } from '@einvoice/core/time';
import { ADVICE_ZH, adviceKey } from '@einvoice/core/transmission/error-advice';
import { MESSAGE_KINDS } from '@einvoice/core/transmission/message-kinds';
import { reasonIn } from '@einvoice/core/transmission/reasons';
import { listAlerts } from '../alerts/alerts';
import type { Context, ServerContext } from '../context';
import { perSeller, type Job } from '../scheduler/job';
import { paragraphs, type MailText } from './mail-text';
import type { Enqueue } from './queues';

const LOOK_EVERY_MS = 10_000;

export interface AlertNotice extends Alert {
  /** Absent from what release 0.1.0 queued. */
  sellerId?: number;
  /** When it is for some of the recipients alone. */
  to?: string;
}

function failureLines({ type, reference, rejectCode, rejectReason }: Failure): (string | null)[] {
  const advice = adviceKey(rejectCode);
  return [
    `號碼：${reference}（${MESSAGE_KINDS[type].name.zh}）`,
    `原因：${[rejectCode, reasonIn('zh', rejectReason)].filter(Boolean).join(' ')}`,
    advice && `處理方式：${ADVICE_ZH[advice]}`,
  ];
}

export function alertMail(seller: Seller, alert: Alert): MailText {
  const { kind, count, period, subject, dueAt, failures, difference, message, action } = alert;
  const { zh }: AlertDefinition = ALERT_KINDS[kind];
  const headline = zh.title({ count: String(count), period: period ? rocPeriodLabel(period) : '' });
  return {
    subject: `${seller.name} 電子發票提醒：${headline}`,
    text: paragraphs(
      [
        subject && !failures ? `${headline}：${subject}` : `${headline}。`,
        dueAt && `期限：${taiwanDateTime(dueAt)}`,
        difference ? `銷售額差額（未稅）：${formatChange(difference.salesAmount)}` : null,
        difference ? `稅額差額：${formatChange(difference.taxAmount)}` : null,
        zh.action,
        '請開啟電子發票 App，查看詳情與處理方式。',
      ],
      ...(failures ?? []).map(failureLines),
      [message, action],
    ),
  };
}

/**
 * What an alert is mailed for. A failure that nobody has dealt with must not silence later ones, nor
 * a thousand with one cause fill the inbox, so each cause is news once on each day that it strikes.
 */
async function newsIn({ store }: Context, alert: Alert): Promise<{ id: string; alert: Alert }[]> {
  if (!alert.failures) return [{ id: alert.id, alert }];
  return (await store.messages.failureCauses()).map(({ day, rejectCode }) => ({
    id: [alert.kind, day, rejectCode].filter((part) => part !== null).join(':'),
    alert,
  }));
}

/** Sends each alert when it appears. One that has cleared is news again if it comes back. */
export function watchAlerts(server: ServerContext, enqueue: Enqueue<AlertNotice>): Job {
  const look = perSeller(server, async (context) => {
    const alerts = await listAlerts(context);
    const news = (await Promise.all(alerts.map((alert) => newsIn(context, alert)))).flat();
    await context.store.transaction(async (trx) => {
      const added = await trx.mailedAlerts.replace(news.map(({ id }) => id));
      const appeared = new Set(
        news.filter(({ id }) => added.includes(id)).map(({ alert }) => alert),
      );
      await enqueue(
        trx,
        [...appeared].map((alert) => ({ ...alert, sellerId: context.seller.id })),
      );
    });
  });
  let lookedAt = 0;
  return async (pass) => {
    const now = server.clock().getTime();
    if (Math.abs(now - lookedAt) < LOOK_EVERY_MS) return;
    lookedAt = now;
    await look(pass);
  };
}
