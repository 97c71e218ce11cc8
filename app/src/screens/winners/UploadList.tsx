import type { WinnerImport } from '@einvoice/core/api/winner';
import FileUp from 'lucide-react-native/icons/file-up';
import { useState, type ReactNode } from 'react';
import { fieldErrors } from '../../backend/errors';
import { useTexts, useWords } from '../../i18n';
import { usePickLabel } from '../../queries/pick-file';
import { useImportWinners } from '../../queries/winners';
import { Button, Dialog, ErrorNotice, FieldNote, formatNumber, Notice, ValueRow } from '../../ui';
import { texts } from './texts';

/** Picks the platform's file, and shows what became of it. */
export function UploadList({
  onRead,
}: {
  onRead: (period: string | undefined) => void;
}): ReactNode {
  const t = useTexts(texts);
  const words = useWords();
  const [result, setResult] = useState<WinnerImport | null>(null);
  const pickLabel = usePickLabel(t.upload);
  const upload = useImportWinners((read) => {
    setResult(read);
    onRead(read.periods.at(-1));
  });

  function close(): void {
    setResult(null);
    upload.reset();
  }

  return (
    <>
      <Button
        kind="plain"
        icon={FileUp}
        label={pickLabel}
        busy={upload.busy}
        onPress={upload.run}
      />
      {(result ?? upload.error) && (
        <Dialog
          title={t.uploaded}
          onClose={close}
          actions={<Button grow kind="main" label={words.done} onPress={close} />}
        >
          {result ? (
            <Counts result={result} />
          ) : (
            <Fault file={upload.fileName} error={upload.error} />
          )}
        </Dialog>
      )}
    </>
  );
}

function Counts({ result }: { result: WinnerImport }): ReactNode {
  const t = useTexts(texts);
  const words = useWords();
  return (
    <>
      <ValueRow label={t.period} value={result.periods.map(words.period).join('\n')} />
      <ValueRow figure label={t.added} value={formatNumber(result.added)} />
      <ValueRow figure label={t.changed} value={formatNumber(result.changed)} />
      <ValueRow figure label={t.repeated} value={formatNumber(result.repeated)} />
    </>
  );
}

function Fault({ file, error }: { file: string; error: unknown }): ReactNode {
  const t = useTexts(texts);
  const [fault] = fieldErrors(error);
  if (!fault)
    return (
      <>
        <ErrorNotice error={error} />
        <FieldNote hint={file} />
      </>
    );
  return (
    <>
      <Notice
        tone="bad"
        title={t.refused(file)}
        text={fault.code === 'other_seller' ? t.otherSeller : t.notAList}
      />
      <FieldNote hint={t.detail(fault.message)} />
    </>
  );
}
