import type { Draw } from '@einvoice/core/api/winner';
import { drawAt } from '@einvoice/core/deadline';
import { addPeriods } from '@einvoice/core/period';
import { taiwanDate } from '@einvoice/core/time';
import { lastDrawnPeriod } from '@einvoice/core/winners/last-draw';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Gift from 'lucide-react-native/icons/gift';
import type { ReactNode } from 'react';
import { ConfirmButton } from '../../components/ConfirmButton';
import { useTexts, useWords } from '../../i18n';
import { useCan, useHealth } from '../../queries/health';
import { useConfirmNoWinners } from '../../queries/winners';
import { Empty } from '../../ui';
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
        <NobodyWon period={draw.period} />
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

export function NobodyWon({ period }: { period: string }): ReactNode {
  const t = useTexts(texts);
  const words = useWords();
  const confirm = useConfirmNoWinners(period);
  const question = { title: t.nobodyQuestion(words.period(period)), text: t.nobodyWarning };
  return (
    useCan('admin') && <ConfirmButton label={t.nobodyWon} question={question} onConfirm={confirm} />
  );
}
