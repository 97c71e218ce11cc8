import type { Draw } from '@einvoice/core/api/winner';
import { drawAt } from '@einvoice/core/deadline';
import { addPeriods } from '@einvoice/core/period';
import { taiwanDate } from '@einvoice/core/time';
import { lastDrawnPeriod } from '@einvoice/core/winners/last-draw';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Gift from 'lucide-react-native/icons/gift';
import type { ReactNode } from 'react';
import { useTexts } from '../../i18n';
import { useHealth } from '../../queries/health';
import { Empty } from '../../ui';
import { EndWait } from './EndWait';
import { texts } from './texts';

/** Why a period shows no winner, and what happens next. */
export function NoWinners({ draw }: { draw: Draw }): ReactNode {
  const t = useTexts(texts);
  const lastDrawn = lastDrawnPeriod(useHealth().serverTime);
  if (draw.period > lastDrawn) {
    return (
      <Empty
        icon={CalendarClock}
        title={t.notDrawn(draw.drawnOn)}
        text={`${t.notDrawnText}\n\n${t.turnOn}`}
      />
    );
  }
  if (draw.awaitsList) {
    return (
      <Empty icon={CalendarClock} title={t.noList} text={t.noListText}>
        {draw.tasks.unknown === 0 && <EndWait draw={draw} />}
      </Empty>
    );
  }
  const nextDraw = t.nextDraw(taiwanDate(drawAt(addPeriods(lastDrawn, 1))));
  if (draw.listedAt) return <Empty icon={Gift} title={t.nobody} text={nextDraw} />;
  return (
    <Empty
      icon={Gift}
      title={t.noneNeeded}
      text={`${t.noneNeededText}\n\n${nextDraw}\n${t.turnOn}`}
    />
  );
}
