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
import { blocks, paragraph, type MailContent } from './content';

function failureLines({ type, reference, rejectCode, rejectReason }: Failure): (string | null)[] {
  const advice = adviceKey(rejectCode);
  return [
    `號碼：${reference}（${MESSAGE_KINDS[type].name.zh}）`,
    `原因：${[rejectCode, reasonIn('zh', rejectReason)].filter(Boolean).join(' ')}`,
    advice && `處理方式：${ADVICE_ZH[advice]}`,
  ];
}

export function alertMail(seller: Seller, alert: Alert): MailContent {
  const { kind, count, period, subject, dueAt, failures, difference, message, action } = alert;
  const { zh }: AlertDefinition = ALERT_KINDS[kind];
  const headline = zh.title({ count: String(count), period: period ? rocPeriodLabel(period) : '' });
  return {
    seller,
    title: '電子發票提醒',
    subject: `電子發票提醒：${headline}`,
    blocks: blocks(
      paragraph(
        alert.severity === 'critical' ? 'bad' : 'warn',
        subject && !failures ? `${headline}：${subject}` : `${headline}。`,
        dueAt && `期限：${taiwanDateTime(dueAt)}`,
        difference && `銷售額差額（未稅）：${formatChange(difference.salesAmount)}`,
        difference && `稅額差額：${formatChange(difference.taxAmount)}`,
      ),
      paragraph('words', zh.action, '請開啟電子發票 App，查看詳情與處理方式。'),
      ...(failures ?? []).map((failure) => paragraph('words', ...failureLines(failure))),
      paragraph('small', message, action),
    ),
  };
}
