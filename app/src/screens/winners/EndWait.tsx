import type { Draw } from '@einvoice/core/api/winner';
import type { ReactNode } from 'react';
import { ConfirmButton } from '../../components/ConfirmButton';
import { useTexts, useWords } from '../../i18n';
import { useCan } from '../../queries/health';
import { useConfirmNoWinners } from '../../queries/winners';
import { formatNumber } from '../../ui';
import { texts } from './texts';

/** An administrator's word that no list, or no further part of one, will come. */
export function EndWait({ draw, label }: { draw: Draw; label?: string }): ReactNode {
  const t = useTexts(texts);
  const period = useWords().period(draw.period);
  const confirm = useConfirmNoWinners(draw.period);
  const listed = draw.winners + draw.tasks.unknown;
  const [usualLabel, title] =
    listed > 0
      ? [t.noMore, t.noMoreQuestion(period, formatNumber(listed))]
      : [t.nobodyWon, t.nobodyQuestion(period)];
  const question = { title, text: t.nobodyWarning };
  return (
    useCan('admin') && (
      <ConfirmButton label={label ?? usualLabel} question={question} onConfirm={confirm} />
    )
  );
}
