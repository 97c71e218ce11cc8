import { DAY, later } from '@einvoice/core/time';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactNode } from 'react';
import { defineTexts, useTexts } from '../i18n';
import { useHealth } from '../queries/health';
import { Badge, formatDateTime } from '../ui';

const texts = defineTexts({
  en: {
    due: (time: string) => `Deadline ${time}`,
    overdue: (time: string) => `Deadline missed ${time}`,
  },
  zh: {
    due: (time) => `期限 ${time}`,
    overdue: (time) => `已逾期 ${time}`,
  },
});

export function Deadline({ dueAt }: { dueAt: string }): ReactNode {
  const t = useTexts(texts);
  const { serverTime } = useHealth();
  const time = formatDateTime(dueAt);
  if (dueAt < serverTime) return <Badge icon={CalendarClock} tone="bad" label={t.overdue(time)} />;
  const near = new Date(dueAt) < later(serverTime, DAY);
  return <Badge icon={CalendarClock} tone={near ? 'warn' : 'plain'} label={t.due(time)} />;
}
