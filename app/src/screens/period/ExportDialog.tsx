import type { PeriodFile, PeriodReport } from '@einvoice/core/api/period';
import { Refusal } from '@einvoice/core/refusal';
import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTexts } from '../../i18n';
import { useSavePeriodFile } from '../../queries/periods';
import { Dialog, ErrorNotice, ListRow, Loading, Notice, Ruled, space } from '../../ui';
import { texts } from './texts';

const FILES: PeriodFile[] = ['media.txt', 'invoices.csv', 'allowances.csv'];

interface ExportDialogProps {
  report: PeriodReport;
  onClose: () => void;
}

export function ExportDialog({ report, onClose }: ExportDialogProps): ReactNode {
  const t = useTexts(texts);
  const save = useSavePeriodFile(report.period);
  const unconfigured = save.error instanceof Refusal && save.error.code === 'setting_missing';

  return (
    <Dialog title={t.export} onClose={onClose} closeOnBackdrop>
      {report.closedAt === null && <Notice text={t.provisional} />}
      <View style={{ marginHorizontal: -space.lg }}>
        <Ruled>
          {FILES.map((name) => (
            <ListRow key={name} icon={Download} {...t.file[name]} onPress={() => save.run(name)} />
          ))}
        </Ruled>
      </View>
      {save.busy && <Loading />}
      {save.savedAs !== null && <Notice tone="good" text={t.saved(save.savedAs)} />}
      {unconfigured ? (
        <Notice tone="bad" text={t.needsRegistration} />
      ) : (
        <ErrorNotice error={save.error} />
      )}
    </Dialog>
  );
}
