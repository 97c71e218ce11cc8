import type { ExportFile } from '@einvoice/core/api/export';
import type { PeriodReport } from '@einvoice/core/api/period';
import { periodEnd, periodStart } from '@einvoice/core/period';
import { DAY, later, taiwanDate } from '@einvoice/core/time';
import Download from 'lucide-react-native/icons/download';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { fieldErrors, isRefused } from '../../backend/errors';
import { useTexts, useWords } from '../../i18n';
import { useToday } from '../../queries/health';
import { useSaveExport } from '../../queries/periods';
import {
  Dialog,
  ErrorNotice,
  ListRow,
  Loading,
  Notice,
  Ruled,
  Segmented,
  space,
  Stack,
} from '../../ui';
import { DayRangeFields, useDayRange } from './DayRangeFields';
import { LeftOut } from './LeftOut';
import { texts } from './texts';

const CSV_FILES: ExportFile[] = ['invoices.csv', 'lines.csv', 'allowances.csv'];

interface ExportDialogProps {
  report: PeriodReport;
  onClose: () => void;
}

export function ExportDialog({ report, onClose }: ExportDialogProps): ReactNode {
  const t = useTexts(texts);
  const words = useWords();
  const { period, closedAt } = report;
  const today = useToday();
  const lastDay = taiwanDate(later(periodEnd(period), -DAY));
  const range = useDayRange({
    from: taiwanDate(periodStart(period)),
    to: lastDay < today ? lastDay : today,
  });
  const [byDays, setByDays] = useState(false);
  const save = useSaveExport();
  const unconfigured = isRefused(save.error, 'setting_missing');
  // The first seller has the number in the server's settings, and any other in a field of its own.
  const isBranch = fieldErrors(save.error)[0]?.field === 'taxRegistration';

  function saveCsv(file: ExportFile): void {
    if (!byDays) return save.run({ file, period });
    const days = range.check();
    if (days) save.run({ file, days });
    else save.reset();
  }

  function chooseScope(days: boolean): void {
    setByDays(days);
    save.reset();
  }

  // It takes the buttons' place, so that it shows on a small phone without scrolling.
  const outcome = (save.busy || save.savedAs !== null || save.error !== null) && (
    <Stack grow>
      {save.busy && <Loading />}
      {save.savedAs !== null && <Notice tone="good" text={t.saved(save.savedAs)} />}
      {unconfigured ? (
        <Notice tone="bad" text={isBranch ? t.branchNeedsRegistration : t.needsRegistration} />
      ) : (
        <ErrorNotice error={save.error} />
      )}
    </Stack>
  );
  return (
    <Dialog title={t.export} onClose={onClose} closeOnBackdrop={!byDays} actions={outcome}>
      <Segmented
        hideLabel
        label={t.scope}
        options={[
          { value: false, label: words.period(period) },
          { value: true, label: t.byDays },
        ]}
        value={byDays}
        onChange={chooseScope}
      />
      {byDays && <DayRangeFields range={range} />}
      {!byDays && closedAt === null && <Notice text={t.provisional} />}
      <LeftOut report={report} />
      <View style={{ marginHorizontal: -space.lg }}>
        <Ruled>
          {!byDays && (
            <ListRow
              icon={Download}
              {...t.file['media.txt']}
              onPress={() => save.run({ file: 'media.txt', period })}
            />
          )}
          {CSV_FILES.map((file) => (
            <ListRow key={file} icon={Download} {...t.file[file]} onPress={() => saveCsv(file)} />
          ))}
        </Ruled>
      </View>
    </Dialog>
  );
}
