import type { FiledChanges, PeriodReport } from '@einvoice/core/api/period';
import { filingDifference } from '@einvoice/core/periods/filing';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useState, type ReactNode } from 'react';
import { FilingDifferenceRows } from '../../components/FilingDifferenceRows';
import { useTexts } from '../../i18n';
import { useCan } from '../../queries/health';
import { useAcknowledgeChanges } from '../../queries/periods';
import { Badge, Button, Card, ConfirmDialog, FieldNote, Notice, Rule, Text, toast } from '../../ui';
import { ChangedBoxes } from './ChangedBoxes';
import { filedTexts } from './filed-texts';

interface ChangesProps {
  report: PeriodReport;
  changes: FiledChanges;
}

/** What has happened to a filed period, until an administrator acknowledges it. */
export function ChangesCard({ report, changes }: ChangesProps): ReactNode {
  const t = useTexts(filedTexts);
  const isAdmin = useCan('admin');
  // A change that arrives while the dialog is open has not been seen, and must keep its alert.
  const [seen, setSeen] = useState<ChangesProps | null>(null);
  return (
    <Card
      title={t.changed}
      aside={<Badge tone="warn" icon={CircleAlert} label={t.changes(changes.count)} />}
    >
      <Notice tone="warn" text={t.changedText} />
      <ChangedBoxes before={changes.before} after={report.filing} />
      <Rule heavy />
      <FilingDifferenceRows {...filingDifference(changes.before, report.filing)} />
      {isAdmin ? (
        <Button icon={Check} label={t.acknowledge} onPress={() => setSeen({ report, changes })} />
      ) : (
        <FieldNote hint={t.needsAdmin} />
      )}
      {seen && <AcknowledgeDialog {...seen} onClose={() => setSeen(null)} />}
    </Card>
  );
}

function AcknowledgeDialog({
  report,
  changes,
  onClose,
}: ChangesProps & { onClose: () => void }): ReactNode {
  const t = useTexts(filedTexts);
  const acknowledge = useAcknowledgeChanges(report.period, ({ changedSinceFiling }) => {
    toast(changedSinceFiling ? t.changedAgain : t.acknowledged);
    onClose();
  });
  return (
    <ConfirmDialog
      title={t.acknowledgeTitle}
      confirmLabel={t.acknowledge}
      busy={acknowledge.busy}
      error={acknowledge.error}
      onConfirm={() => acknowledge.run(changes.count)}
      onClose={onClose}
    >
      <FilingDifferenceRows {...filingDifference(changes.before, report.filing)} />
      <Text>{t.acknowledgeText}</Text>
    </ConfirmDialog>
  );
}
