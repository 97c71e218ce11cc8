import type { Draw } from '../api/winner';
import { drawAt, winnerNoticeDueAt } from '../deadline';
import { addPeriods, periodOf } from '../period';
import { Refusal } from '../refusal';
import { taiwanDate, type Instant } from '../time';

export function lastDrawnPeriod(now: Instant): string {
  const previous = addPeriods(periodOf(now), -1);
  return new Date(now) >= drawAt(previous) ? previous : addPeriods(previous, -1);
}

export function checkDrawn(period: string, now: Date): void {
  if (now >= drawAt(period)) return;
  const day = taiwanDate(drawAt(period));
  throw new Refusal('period_not_over', `This period's lottery is not drawn until ${day}.`);
}

export const drawDates = (period: string): Pick<Draw, 'period' | 'drawnOn' | 'noticeDueAt'> => ({
  period,
  drawnOn: taiwanDate(drawAt(period)),
  noticeDueAt: winnerNoticeDueAt(period).toISOString(),
});
