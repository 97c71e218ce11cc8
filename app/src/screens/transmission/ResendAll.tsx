import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useState, type ReactNode } from 'react';
import { useTexts } from '../../i18n';
import { useAction, useBackend } from '../../state';
import { Button, ConfirmDialog, Text, toast } from '../../ui';
import { texts } from './texts';

export function ResendAll(): ReactNode {
  const t = useTexts(texts);
  const backend = useBackend();
  const [asking, setAsking] = useState(false);
  const resendAll = useAction(
    () => backend.resendAll(),
    (report) => {
      toast(t.resent(report));
      setAsking(false);
    },
  );

  function ask(): void {
    resendAll.reset();
    setAsking(true);
  }

  return (
    <>
      <Button kind="main" icon={RotateCw} label={t.resendAll} onPress={ask} />
      {asking && (
        <ConfirmDialog
          title={t.resendAll}
          confirmLabel={t.resendAllConfirm}
          busy={resendAll.busy}
          error={resendAll.error}
          onConfirm={resendAll.run}
          onClose={() => setAsking(false)}
        >
          <Text>{t.resendAllText}</Text>
        </ConfirmDialog>
      )}
    </>
  );
}
