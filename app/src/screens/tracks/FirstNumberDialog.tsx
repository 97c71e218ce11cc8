import type { Track } from '@einvoice/core/api/track';
import { eightDigits, invoiceNumber } from '@einvoice/core/invoice-number';
import { checkFirstNo, rangeLabel } from '@einvoice/core/tracks/track';
import { useState, type ReactNode } from 'react';
import { fieldErrors } from '../../backend/errors';
import { useFieldTexts, useTexts } from '../../i18n';
import { useAction, useBackend } from '../../state';
import { ConfirmDialog, Field, Figure, Text, toast } from '../../ui';
import { readSerial } from './form';
import { texts } from './texts';

interface FirstNumberDialogProps {
  track: Track;
  onClose: () => void;
}

export function FirstNumberDialog({ track, onClose }: FirstNumberDialogProps): ReactNode {
  const t = useTexts(texts);
  const fieldTexts = useFieldTexts();
  const backend = useBackend();
  const [typed, setTyped] = useState(eightDigits(track.nextNo));

  async function startAt(firstNo: number): Promise<void> {
    checkFirstNo(track.used > 0 ? { ...track, startNo: track.nextNo } : track, firstNo);
    // A till may already be drawing from an active track, and then the server refuses to go back.
    const unchanged = track.state === 'active' && firstNo === track.nextNo;
    if (!unchanged) await backend.startTrack(track.id, firstNo);
  }

  const start = useAction(startAt, (_, firstNo) => {
    toast(t.startsAt(invoiceNumber(track.prefix, firstNo)));
    onClose();
  });
  const confirm = (): void => start.run(readSerial(typed));
  const [fault] = fieldErrors(start.error);

  return (
    <ConfirmDialog
      title={t.setFirstNo}
      confirmLabel={t.confirm}
      busy={start.busy}
      error={!fault && start.error}
      onConfirm={confirm}
      onClose={onClose}
    >
      <Figure bold>{rangeLabel(track)}</Figure>
      <Text>{t.firstNoText}</Text>
      <Field
        label={t.firstNo}
        keypad="digits"
        hint={t.firstNoHint}
        error={fault && fieldTexts[fault.code]}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={confirm}
      />
    </ConfirmDialog>
  );
}
