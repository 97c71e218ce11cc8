import { useState, type ReactNode } from 'react';
import { useTexts } from '../../i18n';
import { KeyCatcher } from '../../keyboard/relays';
import { Button, ConfirmDialog, Text } from '../../ui';
import { ScanButton } from '../invoices/ScanButton';
import { blankDraft } from './draft';
import { useSaleForm } from './form';
import { useCarrierScanner, useTakeCode } from './scanning';
import { texts } from './texts';

export function HeaderActions(): ReactNode {
  const t = useTexts(texts);
  useCarrierScanner();
  return (
    <>
      <KeyCatcher />
      <ClearButton />
      <ScanButton label={t.scan} onCode={useTakeCode()} />
    </>
  );
}

function ClearButton(): ReactNode {
  const t = useTexts(texts);
  const { reset } = useSaleForm();
  const [asking, setAsking] = useState(false);

  function clear(): void {
    setAsking(false);
    reset(blankDraft());
  }

  return (
    <>
      <Button kind="plain" label={t.clear} onPress={() => setAsking(true)} />
      {asking && (
        <ConfirmDialog
          destructive
          title={t.clearTitle}
          confirmLabel={t.clear}
          onConfirm={clear}
          onClose={() => setAsking(false)}
        >
          <Text>{t.clearText}</Text>
        </ConfirmDialog>
      )}
    </>
  );
}
