import { WINNER_TASKS, type Draw, type WinnerTask } from '@einvoice/core/api/winner';
import type { ReactNode } from 'react';
import { Deadline } from '../../components/Deadline';
import { useTexts, useWords } from '../../i18n';
import { useToday } from '../../queries/health';
import { Chip, formatMoney, formatNumber, Notice, Row, ValueRow } from '../../ui';
import { EndWait } from './EndWait';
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
      {tasks.unknown > 0 && (
        <ValueRow figure label={t.listed} value={formatNumber(winners + tasks.unknown)} />
      )}
      {tasks.notify > 0 && (
        <ValueRow label={t.tellBy} value={<Deadline dueAt={draw.noticeDueAt} />} />
      )}
      {draw.awaitsList && isDrawn && (
        <Notice tone="warn" title={t.partMissing} text={t.partMissingText}>
          <EndWait draw={draw} />
        </Notice>
      )}
      <Row wrap role="group" aria-label={t.show}>
        {chip(undefined, words.all)}
        {WINNER_TASKS.filter((each) => each !== 'unknown' || tasks.unknown > 0).map((each) =>
          chip(each, `${t.tasks[each]} ${formatNumber(tasks[each])}`),
        )}
      </Row>
    </>
  );
}
