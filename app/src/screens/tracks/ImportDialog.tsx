import type { Track, TrackImport } from '@einvoice/core/api/track';
import { useState, type ReactNode } from 'react';
import { useTexts, useWords } from '../../i18n';
import { useStartWholeTracks } from '../../queries/tracks';
import { Button, Dialog, ErrorNotice, Segmented, Stack } from '../../ui';
import { addTexts } from './add-texts';
import { ImportResult } from './ImportResult';

interface ImportDialogProps {
  result: TrackImport;
  /** Another system uses some of these tracks' numbers. */
  onShared: (tracks: Track[]) => void;
  onClose: () => void;
}

const isWaiting = ({ state }: Track): boolean => state === 'waiting';

/** The new tracks wait for its answer, so closing it unanswered issues and reports none of them. */
export function ImportDialog({ result, onShared, onClose }: ImportDialogProps): ReactNode {
  const t = useTexts(addTexts);
  const words = useWords();
  const tracks = [...result.added, ...result.unchanged.filter(isWaiting)];
  const [shared, setShared] = useState(tracks.length > 0 ? undefined : false);

  const start = useStartWholeTracks(onClose);

  function answer(): void {
    if (!shared) return start.run(tracks.filter(isWaiting));
    onShared(tracks);
    onClose();
  }

  const actions = (
    <Stack grow>
      {tracks.length > 0 && (
        <Segmented
          label={t.sharedQuestion}
          options={[
            { value: false, label: t.notShared },
            { value: true, label: t.shared },
          ]}
          value={shared}
          onChange={setShared}
        />
      )}
      <ErrorNotice error={start.error} />
      <Button
        kind="main"
        label={shared ? t.continue : words.done}
        disabled={shared === undefined}
        busy={start.busy}
        onPress={answer}
      />
    </Stack>
  );
  return (
    <Dialog title={t.imported} onClose={onClose} actions={actions}>
      <ImportResult result={result} />
    </Dialog>
  );
}
