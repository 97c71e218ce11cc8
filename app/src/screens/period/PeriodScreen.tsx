import type { PeriodReport } from '@einvoice/core/api/period';
import { addPeriods, isPeriod } from '@einvoice/core/period';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Download from 'lucide-react-native/icons/download';
import { useState, type ReactNode } from 'react';
import { usePeriodOptions } from '../../components/period-options';
import { Screen } from '../../components/Screen';
import { useTexts, useWords } from '../../i18n';
import type { ScreenProps } from '../../navigation/routes';
import { useHealth } from '../../queries/health';
import { usePeriodReport } from '../../queries/periods';
import { Button, IconButton, Loaded, Row, Select, Stack, useColors, useLayout } from '../../ui';
import { ChangesCard } from './ChangesCard';
import { ClosingCard } from './ClosingCard';
import { ExportDialog } from './ExportDialog';
import { FiledCard } from './FiledCard';
import { FilingCard } from './FilingCard';
import { NumbersCard } from './NumbersCard';
import { SalesCard } from './SalesCard';
import { texts } from './texts';

export function PeriodScreen({ route, navigation }: ScreenProps<'Period'>): ReactNode {
  const t = useTexts(texts);
  const words = useWords();
  const { currentPeriod } = useHealth();
  const asked = route.params?.period ?? '';
  const period = isPeriod(asked) ? asked : currentPeriod;
  const query = usePeriodReport(period);
  const [exporting, setExporting] = useState(false);
  return (
    <Screen
      title={words.destination.Period}
      onRefresh={query.refetch}
      footer={
        <Button
          kind="main"
          icon={Download}
          label={t.export}
          disabled={!query.data}
          onPress={() => setExporting(true)}
        />
      }
    >
      <PeriodPicker period={period} onChange={(period) => navigation.setParams({ period })} />
      <Loaded query={query}>{(report) => <Report report={report} />}</Loaded>
      {exporting && query.data && (
        <ExportDialog report={query.data} onClose={() => setExporting(false)} />
      )}
    </Screen>
  );
}

interface PeriodPickerProps {
  period: string;
  onChange: (period: string) => void;
}

function PeriodPicker({ period, onChange }: PeriodPickerProps): ReactNode {
  const t = useTexts(texts);
  const colors = useColors();
  const options = usePeriodOptions();

  function step(count: number): { disabled: boolean; onPress: () => void } {
    const target = addPeriods(period, count);
    return {
      disabled: !options.some(({ value }) => value === target),
      onPress: () => onChange(target),
    };
  }

  return (
    <Row padding="sm" justify="space-between" style={{ backgroundColor: colors.paper }}>
      <IconButton repeatable label={t.previous} icon={ChevronLeft} {...step(-1)} />
      <Select filter label={t.period} options={options} value={period} onChange={onChange} />
      <IconButton repeatable label={t.next} icon={ChevronRight} {...step(1)} />
    </Row>
  );
}

function Report({ report }: { report: PeriodReport }): ReactNode {
  const sideBySide = useLayout() !== 'phone';
  const changes = report.changedSinceFiling;
  return (
    <>
      {changes && <ChangesCard report={report} changes={changes} />}
      <SalesCard report={report} />
      <Stack style={sideBySide && { flexDirection: 'row' }}>
        <Stack grow={sideBySide}>
          <FilingCard report={report} />
        </Stack>
        <Stack grow={sideBySide}>
          <NumbersCard report={report} />
          <ClosingCard report={report} />
          <FiledCard report={report} />
        </Stack>
      </Stack>
    </>
  );
}
