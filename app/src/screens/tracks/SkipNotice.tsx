import type { NumberRange, Track } from '@einvoice/core/api/track';
import { rangeSize } from '@einvoice/core/tracks/track';
import { useState, type ReactNode } from 'react';
import { useTexts } from '../../i18n';
import { Button, Notice } from '../../ui';
import { ConfirmPartDialog } from './ConfirmPartDialog';
import { partTexts } from './part-texts';

/** Offers to undo the latest move of the first free number, for as long as that can be done. */
export function SkipNotice({ track }: { track: Track }): ReactNode {
  const t = useTexts(partTexts);
  const [toUndo, setToUndo] = useState<NumberRange | null>(null);
  const close = (): void => setToUndo(null);
  const skip = track.skips.at(-1);
  return (
    <>
      {skip && (
        <Notice text={t.skipped(rangeSize(skip))}>
          <Button label={t.undo} onPress={() => setToUndo(skip)} />
        </Notice>
      )}
      {toUndo && (
        <ConfirmPartDialog
          track={track}
          part={{ firstNo: toUndo.startNo }}
          onDone={close}
          onClose={close}
        />
      )}
    </>
  );
}
