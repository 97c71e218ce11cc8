import { INVOICE_TYPES } from '@einvoice/core/api/invoice';
import { MESSAGE_STATES } from '@einvoice/core/api/message';
import { DOCUMENT_STATUSES } from '@einvoice/core/api/terms';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { usePeriodOptions } from '../../components/period-options';
import { useTexts, useWords } from '../../i18n';
import { useHealth } from '../../state';
import { Chip, ChipRow, Select } from '../../ui';
import { ALL_PERIODS, periodShown, type Filter } from './filter';
import { listTexts } from './list-texts';

export interface FilterProps {
  filter: Filter;
  onFilter: (change: Filter) => void;
}

export function Filters({ filter, onFilter }: FilterProps): ReactNode {
  const t = useTexts(listTexts);
  const words = useWords();
  const { currentPeriod } = useHealth();
  const periods = usePeriodOptions();
  const awaitingPrint = Boolean(filter.awaitingPrint);

  const optionsOf = <Value extends string>(
    values: readonly Value[],
    labels: Record<Value, string>,
  ): { value: Value | undefined; label: string }[] => [
    { value: undefined, label: words.all },
    ...values.map((value) => ({ value, label: labels[value] })),
  ];

  return (
    <ChipRow label={t.filters}>
      <Select
        filter
        label={t.period}
        options={[{ value: ALL_PERIODS, label: t.allPeriods }, ...periods]}
        value={periodShown(filter, currentPeriod)}
        onChange={(period) => onFilter({ period })}
      />
      <Select
        filter
        label={t.status}
        options={optionsOf(DOCUMENT_STATUSES, words.status)}
        value={filter.status}
        onChange={(status) => onFilter({ status })}
      />
      <Select
        filter
        label={t.type}
        options={optionsOf(INVOICE_TYPES, words.invoiceType)}
        value={filter.type}
        onChange={(type) => onFilter({ type })}
      />
      <Select
        filter
        label={t.transmission}
        options={optionsOf(MESSAGE_STATES, words.state)}
        value={filter.transmission}
        onChange={(transmission) => onFilter({ transmission })}
      />
      <Chip
        label={t.awaitingPrint}
        aria-pressed={awaitingPrint}
        selected={awaitingPrint}
        icon={awaitingPrint ? Check : undefined}
        onPress={() => onFilter({ awaitingPrint: awaitingPrint ? undefined : true })}
      />
    </ChipRow>
  );
}
