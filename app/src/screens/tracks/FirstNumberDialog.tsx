import type { ImportedTrack, Track, TrackPart } from '@einvoice/core/api/track';
import { eightDigits } from '@einvoice/core/invoice-number';
import { checkPartChange, partChange } from '@einvoice/core/tracks/part-change';
import { rangeLabel } from '@einvoice/core/tracks/track';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { resolverOf } from '../../components/form/errors';
import { useTexts } from '../../i18n';
import { Button, ConfirmDialog, Figure, Notice, Text } from '../../ui';
import { ConfirmPartDialog } from './ConfirmPartDialog';
import { TrackField } from './TrackField';
import { readSerial } from './form';
import { partTexts } from './part-texts';
import { useStartPart } from './start-part';

type PartForm = Record<keyof TrackPart, string>;

interface FirstNumberDialogProps {
  track: ImportedTrack;
  onClose: () => void;
}

const formOf = ({ startNo, endNo, nextNo, lastNo }: Track): PartForm => ({
  firstNo: eightDigits(nextNo),
  lastNo: eightDigits(lastNo < startNo ? endNo : lastNo),
});

/** Asks which part of a track is this server's. */
export function FirstNumberDialog({ track, onClose }: FirstNumberDialogProps): ReactNode {
  const t = useTexts(partTexts);
  const [defaultValues] = useState(formOf(track));
  const [toConfirm, setToConfirm] = useState<Partial<TrackPart> | null>(null);
  const stopped = track.state === 'stopped';
  const start = useStartPart(track, onClose);

  function readPart({ firstNo, lastNo }: PartForm): Partial<TrackPart> {
    // A till may be selling meanwhile, so a first number that was left alone is not sent.
    const part = {
      firstNo: firstNo === defaultValues.firstNo ? undefined : readSerial(firstNo),
      lastNo: readSerial(lastNo),
    };
    checkPartChange(track, partChange(track, part));
    return part;
  }

  function submit(part: Partial<TrackPart>): void {
    const { givenUp, takenBack } = partChange(track, part);
    if (givenUp + takenBack > 0) setToConfirm(part);
    else start.run(part);
  }

  const { control, handleSubmit } = useForm({ defaultValues, resolver: resolverOf(readPart) });
  const review = (): Promise<void> => handleSubmit(submit)();
  const shared = { control, onSubmitEditing: review };

  if (toConfirm) {
    return (
      <ConfirmPartDialog
        track={track}
        part={toConfirm}
        onDone={onClose}
        onClose={() => setToConfirm(null)}
      />
    );
  }
  return (
    <ConfirmDialog
      title={stopped ? t.startAgain : t.setFirstNo}
      confirmLabel={t.confirm}
      busy={start.busy}
      error={start.error}
      onConfirm={review}
      onClose={onClose}
    >
      <Figure bold>{rangeLabel(track)}</Figure>
      {track.seller && <Text bold>{track.seller.name}</Text>}
      {stopped && track.source === 'typed' && <Notice tone="warn" text={t.ifMistyped} />}
      <Text>{t.question}</Text>
      <TrackField {...shared} name="firstNo" label={t.firstNo} />
      <TrackField {...shared} name="lastNo" label={t.lastNo} />
      {track.remaining > 0 && (
        <Button kind="plain" label={t.none} onPress={() => submit({ lastNo: track.nextNo - 1 })} />
      )}
    </ConfirmDialog>
  );
}
