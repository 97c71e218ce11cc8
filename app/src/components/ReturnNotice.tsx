import { isFiled } from '@einvoice/core/deadline';
import type { ReactNode } from 'react';
import { defineTexts, useTexts, useWords } from '../i18n';
import { useHealth } from '../queries/health';
import { useVoidTerms } from '../queries/periods';
import { Notice } from '../ui';

const texts = defineTexts({
  en: {
    unfiled: (period: string) =>
      `This changes the tax return for ${period}. Give your bookkeeper the new figures before it is filed.`,
    filed: (period: string) =>
      `${period} has been filed, or is past its filing date. The return will need correcting, so tell your bookkeeper. An alert will show the difference until it is acknowledged.`,
  },
  zh: {
    unfiled: (period) => `這會改變 ${period}的申報金額，請在申報前把新的數字交給記帳士。`,
    filed: (period) =>
      `${period}已申報或已過申報期限，作廢後必須更正申報，請告知記帳士。差額會留在「提醒」，直到管理員確認為止。`,
  },
});

interface ReturnNoticeProps {
  period: string;
  /** What leaves the return. */
  title?: string;
}

/** Before a document is voided: what that means for the return of a period that has ended. */
export function ReturnNotice({ period, title }: ReturnNoticeProps): ReactNode {
  const t = useTexts(texts);
  const name = useWords().period(period);
  const { currentPeriod, serverTime } = useHealth();
  const filed = isFiled(period, useVoidTerms(period).filedAt, serverTime);
  if (filed) return <Notice tone="bad" title={title} text={t.filed(name)} />;
  const text = period < currentPeriod ? t.unfiled(name) : undefined;
  return (title ?? text) ? <Notice tone="warn" title={title} text={text} /> : null;
}
