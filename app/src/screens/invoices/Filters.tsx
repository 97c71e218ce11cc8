import { INVOICE_TYPES } from '@einvoice/core/api/invoice';
import { MESSAGE_STATES } from '@einvoice/core/api/message';
import { DOCUMENT_STATUSES } from '@einvoice/core/api/terms';
import type { ReactNode } from 'react';
import { usePeriodOptions } from '../../components/period-options';
import { useTexts, useWords } from '../../i18n';
import { useHealth } from '../../queries/health';
import { ChipRow, optionsOf, Select, ToggleChip } from '../../ui';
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

  const all = { value: undefined, label: words.all };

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
        options={[all, ...optionsOf(DOCUMENT_STATUSES, words.status)]}
        value={filter.status}
        onChange={(status) => onFilter({ status })}
      />
      <Select
        filter
        label={t.type}
        options={[all, ...optionsOf(INVOICE_TYPES, words.invoiceType)]}
        value={filter.type}
        onChange={(type) => onFilter({ type })}
      />
      <Select
        filter
        label={t.transmission}
        options={[all, ...optionsOf(MESSAGE_STATES, words.state)]}
        value={filter.transmission}
        onChange={(transmission) => onFilter({ transmission })}
      />
      <ToggleChip
        label={t.awaitingPrint}
        value={filter.awaitingPrint}
        onChange={(awaitingPrint) => onFilter({ awaitingPrint })}
      />
    </ChipRow>
  );
}
