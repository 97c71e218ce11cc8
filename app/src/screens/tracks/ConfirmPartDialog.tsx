import type { Track, TrackPart } from '@einvoice/core/api/track';
import { invoiceNumber } from '@einvoice/core/invoice-number';
import { partChange } from '@einvoice/core/tracks/part-change';
import { rangeLabel } from '@einvoice/core/tracks/track';
import { useState, type ReactNode } from 'react';
import { isRefused } from '../../backend/errors';
import { useTexts } from '../../i18n';
import { useHealth } from '../../queries/health';
import { ConfirmDialog, Figure, Notice, Stack, ValueRow } from '../../ui';
import { partTexts } from './part-texts';
import { useStartPart } from './start-part';

interface ConfirmPartDialogProps {
  track: Track;
  part: Partial<TrackPart>;
  onDone: () => void;
  onClose: () => void;
}

/** Counts the numbers that change hands, which is what shows up a wrong digit. */
export function ConfirmPartDialog({
  track,
  part,
  onDone,
  onClose,
}: ConfirmPartDialogProps): ReactNode {
  const t = useTexts(partTexts);
  const start = useStartPart(track, onDone);
  // Counted once: after a lost reply, the track may already show the change.
  const [{ firstNo, lastNo, givenUp, takenBack }] = useState(partChange(track, part));
  const givenUpText = track.period < useHealth().currentPeriod ? t.givenUpLateText : t.givenUpText;
  const overtaken = isRefused(start.error, 'track_in_use');
  return (
    <ConfirmDialog
      destructive={givenUp > 0}
      title={t.checkTitle}
      confirmLabel={givenUp > 0 ? t.giveUp(givenUp) : t.takeBack(takenBack)}
      disabled={overtaken}
      busy={start.busy}
      error={!overtaken && start.error}
      onConfirm={() => start.run(part)}
      onClose={onClose}
    >
      <Figure bold>{rangeLabel(track)}</Figure>
      {firstNo <= lastNo && (
        <Stack gap="xs">
          <ValueRow figure label={t.firstNo} value={invoiceNumber(track.prefix, firstNo)} />
          <ValueRow figure label={t.lastNo} value={invoiceNumber(track.prefix, lastNo)} />
        </Stack>
      )}
      {givenUp > 0 && <Notice tone="warn" title={t.givenUp(givenUp)} text={givenUpText} />}
      {takenBack > 0 && (
        <Notice tone="warn" title={t.takenBack(takenBack)} text={t.takenBackText} />
      )}
      {overtaken && <Notice tone="bad" text={t.overtaken} />}
    </ConfirmDialog>
  );
}
