import type { Track } from '@einvoice/core/api/track';
import { rangeLabel } from '@einvoice/core/tracks/track';
import { useState, type ReactNode } from 'react';
import { useTexts } from '../../i18n';
import { useRetireTrack, type Retirement } from '../../queries/tracks';
import { ConfirmDialog, Figure, formatNumber, Notice, Segmented, Text, toast } from '../../ui';
import { texts } from './texts';

interface RetireDialogProps {
  track: Track;
  how: Retirement;
  onClose: () => void;
}

export function RetireDialog({ track, how, onClose }: RetireDialogProps): ReactNode {
  const t = useTexts(texts);
  const typed = track.source === 'typed';
  // Either wrong answer misreports numbers, so a typed track has no default.
  const [allocated, setAllocated] = useState(typed ? undefined : true);
  const { title, text, done } = t.retire[how];

  const retire = useRetireTrack(track.id, how, () => {
    toast(done);
    onClose();
  });

  return (
    <ConfirmDialog
      destructive
      title={title}
      confirmLabel={title}
      disabled={allocated === undefined}
      busy={retire.busy}
      error={retire.error}
      onConfirm={() => retire.run({ allocated })}
      onClose={onClose}
    >
      <Figure bold>{rangeLabel(track)}</Figure>
      <Text>{text}</Text>
      {typed && (
        <Segmented
          label={t.allocatedQuestion}
          options={[
            { value: true, label: t.allocatedYes },
            { value: false, label: t.allocatedNo },
          ]}
          value={allocated}
          onChange={setAllocated}
        />
      )}
      {allocated !== undefined && (
        <Notice text={allocated ? t.reportedBlank(formatNumber(track.remaining)) : t.notReported} />
      )}
      {allocated === false && track.used > 0 && <Notice tone="warn" text={t.voidMistyped} />}
    </ConfirmDialog>
  );
}
