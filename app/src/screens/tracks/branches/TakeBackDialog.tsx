import type { ReactNode } from 'react';
import { useTexts } from '../../../i18n';
import { useTakeBackBooklets } from '../../../queries/tracks';
import { toast } from '../../../ui';
import { BookletsDialog } from './BookletsDialog';
import type { HeldTrack } from './HeldTrackRow';
import { branchTexts } from './texts';

export function TakeBackDialog({
  branch,
  track,
  onClose,
}: HeldTrack & { onClose: () => void }): ReactNode {
  const t = useTexts(branchTexts);
  const { run, busy, error } = useTakeBackBooklets(track.id, () => {
    toast(t.takenBack);
    onClose();
  });
  return (
    <BookletsDialog
      {...{ track, busy, error, onClose }}
      title={t.takeBackTitle}
      text={t.takeBackText(branch.name)}
      confirmLabel={t.takeBack}
      onConfirm={(booklets) => run({ booklets })}
    />
  );
}
