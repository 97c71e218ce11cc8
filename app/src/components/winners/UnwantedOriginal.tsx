import type { Winner } from '@einvoice/core/api/winner';
import type { ReactNode } from 'react';
import { useTexts } from '../../i18n';
import { useCan } from '../../queries/health';
import { useCancelPrizeOriginal } from '../../queries/winners';
import { Notice, Stack } from '../../ui';
import { ConfirmButton } from '../ConfirmButton';
import { addressLine } from './address-line';
import { Step } from './Step';
import { winnerTexts } from './texts';

interface UnwantedOriginalProps {
  id: string;
  winner: Winner;
  /** Why the prize needs no proof. */
  reason: string;
}

/** A later list has changed the prize, after its original was printed. */
export function UnwantedOriginal({ id, winner, reason }: UnwantedOriginalProps): ReactNode {
  const { number, postedAt, postTo } = winner;
  const t = useTexts(winnerTexts);
  const cancel = useCancelPrizeOriginal(id);
  const question = { title: t.destroyedQuestion(number), text: t.destroyedText };
  const where = postTo ? addressLine(postTo) : t.noAddress;
  return (
    <Stack gap="sm">
      <Notice tone="warn" title={t.notOwed} text={`${reason}\n${t.notOwedText}`}>
        {useCan('admin') && (
          <ConfirmButton label={t.cancelPrint} question={question} onConfirm={cancel} />
        )}
      </Notice>
      {postedAt ? (
        <Step done title={t.posted} detail={where} at={postedAt} />
      ) : (
        <Step done={false} title={t.notPosted} />
      )}
    </Stack>
  );
}
