import type { TrackRequest } from '@einvoice/core/api/track';
import { invoiceNumber } from '@einvoice/core/invoice-number';
import { BOOKLET, isWholeBooklets, rangeSize } from '@einvoice/core/tracks/track';
import type { ReactNode } from 'react';
import { useTexts, useWords } from '../../i18n';
import { useAppNavigation } from '../../navigation/routes';
import { useAction, useBackend } from '../../state';
import { ConfirmDialog, formatNumber, Notice, Stack, Text, toast, ValueRow } from '../../ui';
import { addTexts } from './add-texts';
import { texts } from './texts';

interface ConfirmTrackDialogProps {
  track: TrackRequest;
  onClose: () => void;
}

export function ConfirmTrackDialog({ track, onClose }: ConfirmTrackDialogProps): ReactNode {
  const t = useTexts(addTexts);
  const tracks = useTexts(texts);
  const words = useWords();
  const navigation = useAppNavigation();
  const backend = useBackend();
  const { period, prefix, startNo, endNo, firstNo } = track;
  const whole = isWholeBooklets(track);
  const add = useAction(
    () => backend.addTrack(track),
    () => {
      toast(t.added);
      onClose();
      navigation.popTo('Tracks');
    },
  );

  return (
    <ConfirmDialog
      title={t.confirmTitle}
      confirmLabel={t.title}
      busy={add.busy}
      error={add.error}
      onConfirm={add.run}
      onClose={onClose}
    >
      <Text>{t.confirmText}</Text>
      <Stack gap="xs">
        <ValueRow label={t.field.period} value={words.period(period)} />
        <Text size="caption" color="faded" align="right">
          {tracks.otherCalendar(period)}
        </Text>
        <ValueRow figure bold label={t.field.startNo} value={invoiceNumber(prefix, startNo)} />
        <ValueRow figure bold label={t.field.endNo} value={invoiceNumber(prefix, endNo)} />
        {firstNo != null && firstNo > startNo && (
          <ValueRow figure label={tracks.firstNo} value={invoiceNumber(prefix, firstNo)} />
        )}
        <ValueRow figure label={t.size} value={formatNumber(rangeSize(track))} />
        {whole && (
          <ValueRow figure label={t.booklets} value={formatNumber(rangeSize(track) / BOOKLET)} />
        )}
      </Stack>
      {!whole && (
        <Notice tone="warn" title={tracks.warning.not_whole_booklets} text={t.notWholeBooklets} />
      )}
    </ConfirmDialog>
  );
}
