import type { ReactNode } from 'react';
import { useTexts } from '../../i18n';
import { useCan } from '../../queries/health';
import { useCancelPrizeOriginal } from '../../queries/winners';
import { Notice } from '../../ui';
import { ConfirmButton } from '../ConfirmButton';
import { winnerTexts } from './texts';

interface UnwantedOriginalProps {
  id: string;
  number: string;
  /** Why the prize needs no proof. */
  reason: string;
}

/** A later list has changed the prize, after its original was printed. */
export function UnwantedOriginal({ id, number, reason }: UnwantedOriginalProps): ReactNode {
  const t = useTexts(winnerTexts);
  const cancel = useCancelPrizeOriginal(id);
  const question = { title: t.destroyedQuestion(number), text: t.destroyedText };
  return (
    <Notice tone="warn" title={t.notOwed} text={`${reason}\n${t.notOwedText}`}>
      {useCan('admin') && (
        <ConfirmButton label={t.cancelPrint} question={question} onConfirm={cancel} />
      )}
    </Notice>
  );
}
