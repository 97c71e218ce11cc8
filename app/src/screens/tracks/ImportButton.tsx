import type { Track, TrackImport } from '@einvoice/core/api/track';
import FileUp from 'lucide-react-native/icons/file-up';
import { useState, type ReactNode } from 'react';
import { useTexts, useWords } from '../../i18n';
import { usePickLabel } from '../../queries/pick-file';
import { useImportTracks } from '../../queries/tracks';
import { Button, Dialog } from '../../ui';
import { addTexts } from './add-texts';
import { FirstNumberDialog } from './FirstNumberDialog';
import { ImportDialog } from './ImportDialog';
import { ImportFailure } from './ImportFailure';

/** Picks the file, shows what became of it, then asks which part of each track is this server's. */
export function ImportButton(): ReactNode {
  const t = useTexts(addTexts);
  const words = useWords();
  const [result, setResult] = useState<TrackImport | null>(null);
  const [[toAsk, ...toAskLater], setToAsk] = useState<Track[]>([]);

  const pickLabel = usePickLabel(t.import);
  const importFile = useImportTracks(setResult);

  return (
    <>
      <Button
        grow
        kind="main"
        icon={FileUp}
        label={pickLabel}
        busy={importFile.busy}
        onPress={importFile.run}
      />
      {importFile.error && (
        <Dialog
          title={t.imported}
          onClose={importFile.reset}
          actions={<Button grow kind="main" label={words.done} onPress={importFile.reset} />}
        >
          <ImportFailure error={importFile.error} />
        </Dialog>
      )}
      {result && (
        <ImportDialog result={result} onShared={setToAsk} onClose={() => setResult(null)} />
      )}
      {toAsk && (
        <FirstNumberDialog key={toAsk.id} track={toAsk} onClose={() => setToAsk(toAskLater)} />
      )}
    </>
  );
}
