import type { Track, TrackImport } from '@einvoice/core/api/track';
import FileUp from 'lucide-react-native/icons/file-up';
import { useState, type ReactNode } from 'react';
import { useTexts, useWords } from '../../i18n';
import { useAction, useBackend, useDevice, useHealth } from '../../state';
import { Button, Dialog } from '../../ui';
import { addTexts } from './add-texts';
import { FirstNumberDialog } from './FirstNumberDialog';
import { ImportFailure } from './ImportFailure';
import { ImportResult } from './ImportResult';

/** Picks the file, shows what became of it, then asks where each running track begins. */
export function ImportButton(): ReactNode {
  const t = useTexts(addTexts);
  const words = useWords();
  const backend = useBackend();
  const device = useDevice();
  const { currentPeriod } = useHealth();
  const [result, setResult] = useState<TrackImport | null>(null);
  const [[toAsk, ...toAskLater], setToAsk] = useState<Track[]>([]);

  const importFile = useAction(async () => {
    const file = await device.pickFile();
    if (!file) return;
    const imported = await backend.importTracks(file);
    setResult(imported);
    setToAsk(imported.added.filter(({ period }) => period === currentPeriod));
  });
  const reporting = Boolean(result ?? importFile.error);

  function closeReport(): void {
    setResult(null);
    importFile.reset();
  }

  return (
    <>
      <Button
        grow
        kind="main"
        icon={FileUp}
        label={t.import}
        busy={importFile.busy}
        onPress={importFile.run}
      />
      {reporting && (
        <Dialog
          title={t.imported}
          onClose={closeReport}
          actions={
            <Button
              grow
              kind="main"
              label={toAsk ? t.continue : words.done}
              onPress={closeReport}
            />
          }
        >
          {result && <ImportResult result={result} />}
          {importFile.error && <ImportFailure error={importFile.error} />}
        </Dialog>
      )}
      {!reporting && toAsk && (
        <FirstNumberDialog key={toAsk.id} track={toAsk} onClose={() => setToAsk(toAskLater)} />
      )}
    </>
  );
}
