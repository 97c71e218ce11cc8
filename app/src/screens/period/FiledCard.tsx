import type { PeriodReport } from '@einvoice/core/api/period';
import { isFiled } from '@einvoice/core/deadline';
import { taiwanDate } from '@einvoice/core/time';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { ConfirmButton } from '../../components/ConfirmButton';
import { ForSeller } from '../../components/sellers/ForSeller';
import { useTexts, useWords } from '../../i18n';
import { useCan, useHealth } from '../../queries/health';
import { useFiling } from '../../queries/periods';
import { Badge, Card, FieldNote, Stack, toast, ValueRow } from '../../ui';
import { filedTexts } from './filed-texts';

const LOOKS = {
  filed: { icon: Check, tone: 'good' },
  overdue: { icon: Lock },
  open: { icon: Clock },
} as const;

/** Whether the period's return has been filed. */
export function FiledCard({ report }: { report: PeriodReport }): ReactNode {
  const t = useTexts(filedTexts);
  const { period, filedAt } = report;
  const name = useWords().period(period);
  const { currentPeriod, serverTime, features } = useHealth();
  const filing = useFiling(period);
  const ended = period < currentPeriod;
  const canMark = useCan('admin') && ended;
  const guarded = isFiled(period, filedAt, serverTime);
  const unmarked = guarded ? 'overdue' : 'open';
  const standing = filedAt ? 'filed' : unmarked;
  return (
    <Card title={t.title} aside={<Badge label={t.standing[standing]} {...LOOKS[standing]} />}>
      <Stack gap="xs">
        <ValueRow figure label={t.dueAt} value={taiwanDate(report.filingDueAt)} />
        {filedAt !== null && <ValueRow figure label={t.filedAt} value={taiwanDate(filedAt)} />}
      </Stack>
      {guarded && <FieldNote hint={t.guarded} />}
      {!guarded && ended && features.voidUntil === 'filing' && <FieldNote hint={t.mayVoid} />}
      {canMark && filedAt === null && (
        <ConfirmButton
          icon={Check}
          label={t.mark}
          preface={<ForSeller />}
          question={{ title: t.markTitle(name), text: t.markText }}
          onConfirm={() => filing.mark().then(() => toast(t.marked))}
        />
      )}
      {canMark && filedAt !== null && (
        <ConfirmButton
          kind="plain"
          label={t.unmark}
          preface={<ForSeller />}
          question={{ title: t.unmarkTitle(name), text: t.unmarkText }}
          onConfirm={() => filing.unmark().then(() => toast(t.unmarked))}
        />
      )}
    </Card>
  );
}
