import type { ExportRange } from '@einvoice/core/api/export';
import { checkExportRange, MAX_EXPORT_DAYS } from '@einvoice/core/periods/export-range';
import { useState, type ReactNode } from 'react';
import { readTypedDay } from '../../components/days/calendar';
import { DayField } from '../../components/days/DayField';
import { useFieldTexts, useTexts } from '../../i18n';
import { texts } from './texts';

interface DayRange {
  typed: ExportRange;
  errors: Partial<ExportRange>;
  edit: (change: Partial<ExportRange>) => void;
  /** Gives the days, or shows what is wrong with them. */
  check: () => ExportRange | null;
}

export function useDayRange(initial: ExportRange): DayRange {
  const t = useTexts(texts);
  const { required } = useFieldTexts();
  const [typed, setTyped] = useState(initial);
  const [tried, setTried] = useState(false);
  const [from, to] = [readTypedDay(typed.from), readTypedDay(typed.to)];

  const errors: Partial<ExportRange> = {};
  if (!from) errors.from = typed.from.trim() ? t.notADay : required;
  if (!to) errors.to = typed.to.trim() ? t.notADay : required;
  const [fault] = from && to ? checkExportRange({ from, to }).list : [];
  if (fault)
    errors.to = fault.code === 'too_large' ? t.tooManyDays(MAX_EXPORT_DAYS) : t.beforeFirstDay;

  return {
    typed,
    errors: tried ? errors : {},
    edit: (change) => setTyped((days) => ({ ...days, ...change })),
    check() {
      const days = from && to && !fault ? { from, to } : null;
      setTried(!days);
      return days;
    },
  };
}

export function DayRangeFields({ range }: { range: DayRange }): ReactNode {
  const t = useTexts(texts);
  return (['from', 'to'] as const).map((end) => (
    <DayField
      key={end}
      label={t[end]}
      value={range.typed[end]}
      error={range.errors[end]}
      onChangeText={(typed) => range.edit({ [end]: typed })}
    />
  ));
}
