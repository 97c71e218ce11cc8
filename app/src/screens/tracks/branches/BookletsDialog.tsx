import type { Track } from '@einvoice/core/api/track';
import { tidyCode } from '@einvoice/core/text';
import { lastBooklets, spareBooklets } from '@einvoice/core/tracks/booklets';
import { BOOKLET, rangeLabel } from '@einvoice/core/tracks/track';
import { useState, type ReactNode } from 'react';
import { useTexts } from '../../../i18n';
import type { Action } from '../../../queries/action';
import { ConfirmDialog, Field, Figure, formatNumber, Stack, Text, ValueRow } from '../../../ui';
import { branchTexts } from './texts';

interface BookletsDialogProps extends Pick<Action, 'busy' | 'error'> {
  /** The one that the booklets leave. */
  track: Track;
  title: string;
  text: string;
  confirmLabel: string;
  /** Left out while something else has yet to be chosen. */
  onConfirm?: (booklets: number) => void;
  onClose: () => void;
  children?: ReactNode;
}

/** Asks how many booklets are to change hands, and shows which numbers those are. */
export function BookletsDialog({
  track,
  text,
  onConfirm,
  children,
  ...dialog
}: BookletsDialogProps): ReactNode {
  const t = useTexts(branchTexts);
  const [typed, setTyped] = useState('1');
  const spare = spareBooklets(track);
  const booklets = /^\d+$/.test(tidyCode(typed)) ? Number(tidyCode(typed)) : 0;
  const fits = booklets >= 1 && booklets <= spare;
  const limit = t.upTo(formatNumber(spare));
  const confirm = (): void => (fits ? onConfirm?.(booklets) : undefined);

  return (
    <ConfirmDialog {...dialog} disabled={!fits || !onConfirm} onConfirm={confirm}>
      <Figure bold>{rangeLabel(track)}</Figure>
      {children}
      <Field
        keypad="digits"
        selectTextOnFocus
        label={t.booklets}
        value={typed}
        hint={limit}
        error={typed && !fits ? limit : undefined}
        onChangeText={setTyped}
        onSubmitEditing={confirm}
      />
      {fits && (
        <Stack gap="none">
          <ValueRow
            figure
            label={t.numbers}
            value={rangeLabel({ ...track, ...lastBooklets(track, booklets) })}
          />
          <ValueRow
            figure
            label={t.leftAfter}
            value={formatNumber(track.remaining - booklets * BOOKLET)}
          />
        </Stack>
      )}
      <Text>{text}</Text>
    </ConfirmDialog>
  );
}
