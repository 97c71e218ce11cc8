import { invoiceNumber } from '@einvoice/core/invoice-number';
import { Refusal } from '@einvoice/core/refusal';
import {
  BOOKLET,
  isUnusuallyLarge,
  isWholeBooklets,
  outsidePart,
  rangeLabel,
  rangeSize,
} from '@einvoice/core/tracks/track';
import type { ReactNode } from 'react';
import { ForSeller } from '../../components/sellers/ForSeller';
import { useTexts, useWords } from '../../i18n';
import { useAddTrack } from '../../queries/tracks';
import { ConfirmDialog, formatNumber, Notice, Stack, Text, toast, ValueRow } from '../../ui';
import { addTexts } from './add-texts';
import type { TypedTrack } from './form';
import { partTexts } from './part-texts';
import { texts } from './texts';

interface ConfirmTrackDialogProps {
  track: TypedTrack;
  onAdded: () => void;
  onClose: () => void;
}

export function ConfirmTrackDialog({
  track,
  onAdded,
  onClose,
}: ConfirmTrackDialogProps): ReactNode {
  const t = useTexts(addTexts);
  const tracks = useTexts(texts);
  const part = useTexts(partTexts);
  const words = useWords();
  const { period, prefix, startNo, endNo, firstNo, lastNo } = track;
  const elsewhere = outsidePart(track);
  const size = formatNumber(rangeSize(track));
  const whole = isWholeBooklets(track);

  function leave(): void {
    onClose();
    onAdded();
  }

  const add = useAddTrack(track, () => {
    toast(t.added);
    leave();
  });
  // As it is when a lost reply is tried again.
  const isHere = add.error instanceof Refusal && add.error.extras.otherTrack === rangeLabel(track);

  return (
    <ConfirmDialog
      title={t.confirmTitle}
      confirmLabel={isHere ? words.done : t.title}
      busy={add.busy}
      error={!isHere && add.error}
      onConfirm={isHere ? leave : add.run}
      onClose={onClose}
    >
      <ForSeller />
      {isUnusuallyLarge(track) && (
        <Notice tone="warn" title={tracks.warning.unusually_large} text={t.unusuallyLarge(size)} />
      )}
      <Text>{t.confirmText}</Text>
      <Stack gap="xs">
        <ValueRow label={t.field.period} value={words.period(period)} />
        <Text size="caption" color="faded" align="right">
          {tracks.otherCalendar(period)}
        </Text>
        <ValueRow figure bold label={t.field.startNo} value={invoiceNumber(prefix, startNo)} />
        <ValueRow figure bold label={t.field.endNo} value={invoiceNumber(prefix, endNo)} />
        {firstNo > startNo && (
          <ValueRow figure label={part.firstNo} value={invoiceNumber(prefix, firstNo)} />
        )}
        {lastNo < endNo && (
          <ValueRow figure label={part.lastNo} value={invoiceNumber(prefix, lastNo)} />
        )}
        <ValueRow figure label={t.size} value={size} />
        {elsewhere > 0 && (
          <ValueRow figure label={tracks.elsewhere} value={formatNumber(elsewhere)} />
        )}
        {whole && (
          <ValueRow figure label={t.booklets} value={formatNumber(rangeSize(track) / BOOKLET)} />
        )}
      </Stack>
      {!whole && (
        <Notice tone="warn" title={tracks.warning.not_whole_booklets} text={t.notWholeBooklets} />
      )}
      {isHere && <Notice text={t.alreadyAdded} />}
    </ConfirmDialog>
  );
}
