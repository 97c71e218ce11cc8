import { addPeriods } from '@einvoice/core/period';
import { useWords } from '../i18n';
import { useHealth } from '../queries/health';
import type { Option } from '../ui';

// Vouchers are kept for five years from the year's closing.
const PERIODS_KEPT = 6 * 6;

/** For a period picker: this period and those before it. */
export function usePeriodOptions(): Option<string>[] {
  const words = useWords();
  const { currentPeriod } = useHealth();
  return Array.from({ length: PERIODS_KEPT }, (_, back) => {
    const value = addPeriods(currentPeriod, -back);
    return { value, label: words.period(value) };
  });
}
