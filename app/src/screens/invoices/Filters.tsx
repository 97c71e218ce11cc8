import { INVOICE_TYPES } from '@einvoice/core/api/invoice';
import { MESSAGE_STATES } from '@einvoice/core/api/message';
import { DOCUMENT_STATUSES } from '@einvoice/core/api/terms';
import { useState, type ReactNode } from 'react';
import { onDemand } from '../../components/on-demand';
import { usePeriodOptions } from '../../components/period-options';
import { useTexts, useWords } from '../../i18n';
import { useHealth } from '../../queries/health';
import { ChipRow, FilterChip, optionsOf, Select, ToggleChip } from '../../ui';
import {
  ALL_PERIODS,
  amountsLabel,
  daysLabel,
  inPeriod,
  periodShown,
  type FilterProps,
} from './filter';
import type { FilterName } from './FilterDialog';
import { listTexts } from './list-texts';

const FilterDialog = onDemand(async () => (await import('./FilterDialog')).FilterDialog, null);

export function Filters({ filter, onFilter }: FilterProps): ReactNode {
  const t = useTexts(listTexts);
  const words = useWords();
  const { currentPeriod, features } = useHealth();
  const periods = usePeriodOptions();
  const [open, setOpen] = useState<FilterName | null>(null);

  const all = { value: undefined, label: words.all };
  const chip = (name: FilterName, chosen: string | undefined): ReactNode => (
    <FilterChip label={t[name]} chosen={chosen} onPress={() => setOpen(name)} />
  );

  return (
    <ChipRow label={t.filters}>
      <Select
        filter
        label={t.period}
        options={[{ value: ALL_PERIODS, label: t.allPeriods }, ...periods]}
        value={periodShown(filter, currentPeriod)}
        onChange={(period) => onFilter(inPeriod(period))}
      />
      {chip('day', daysLabel(filter))}
      {chip('amount', amountsLabel(filter))}
      {chip('till', filter.issuedBy)}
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
      {features.mail && (
        <ToggleChip
          label={t.mailRefused}
          value={filter.mailRefused}
          onChange={(mailRefused) => onFilter({ mailRefused })}
        />
      )}
      {open && (
        <FilterDialog
          name={open}
          title={t[open]}
          filter={filter}
          onFilter={onFilter}
          onClose={() => setOpen(null)}
        />
      )}
    </ChipRow>
  );
}
