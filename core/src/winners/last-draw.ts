import { drawAt } from '../deadline';
import { addPeriods, periodOf } from '../period';
import type { Instant } from '../time';

export function lastDrawnPeriod(now: Instant): string {
  const previous = addPeriods(periodOf(now), -1);
  return new Date(now) >= drawAt(previous) ? previous : addPeriods(previous, -1);
}
