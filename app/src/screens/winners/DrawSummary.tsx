import { WINNER_TASKS, type Draw, type WinnerTask } from '@einvoice/core/api/winner';
import type { ReactNode } from 'react';
import { Deadline } from '../../components/Deadline';
import { useTexts, useWords } from '../../i18n';
import { useToday } from '../../queries/health';
import { Chip, ChipRow, formatMoney, formatNumber, Notice, ValueRow } from '../../ui';
import { NobodyWon } from './NoWinners';
import { texts } from './texts';

interface DrawSummaryProps {
  draw: Draw;
  task: WinnerTask | undefined;
  onTask: (task: WinnerTask | undefined) => void;
}

/** A period's prizes, and what is left to do about them. */
export function DrawSummary({ draw, task, onTask }: DrawSummaryProps): ReactNode {
  const t = useTexts(texts);
  const words = useWords();
  const isDrawn = useToday() >= draw.drawnOn;
  const { winners, tasks } = draw;
  if (winners + tasks.unknown === 0) return null;

  const chip = (value: WinnerTask | undefined, label: string): ReactNode => (
    <Chip
      key={value}
      label={label}
      selected={value === task}
      aria-pressed={value === task}
      onPress={() => onTask(value)}
    />
  );
  return (
    <>
      <ValueRow
        bold
        figure
        label={t.winners(formatNumber(winners))}
        value={formatMoney(draw.prizeAmount)}
      />
      {tasks.notify > 0 && (
        <ValueRow label={t.tellBy} value={<Deadline dueAt={draw.noticeDueAt} />} />
      )}
      {draw.awaitsList && isDrawn && winners > 0 && (
        <Notice tone="warn" title={t.noMembersList} text={t.noListText}>
          <NobodyWon period={draw.period} />
        </Notice>
      )}
      <ChipRow label={t.show}>
        {chip(undefined, words.all)}
        {WINNER_TASKS.filter((each) => each !== 'unknown' || tasks.unknown > 0).map((each) =>
          chip(each, `${t.tasks[each]} ${formatNumber(tasks[each])}`),
        )}
      </ChipRow>
    </>
  );
}
