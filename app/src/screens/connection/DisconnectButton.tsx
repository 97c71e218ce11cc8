import Unplug from 'lucide-react-native/icons/unplug';
import { useState, type ReactNode } from 'react';
import { useTexts } from '../../i18n';
import { disconnect, useAction, useDevice } from '../../state';
import { Button, ConfirmDialog, Text } from '../../ui';
import { texts } from './texts';

export function DisconnectButton(): ReactNode {
  const t = useTexts(texts);
  const device = useDevice();
  const [asking, setAsking] = useState(false);
  const erase = useAction(() => disconnect(device));
  return (
    <>
      <Button destructive icon={Unplug} label={t.disconnect} onPress={() => setAsking(true)} />
      {asking && (
        <ConfirmDialog
          destructive
          title={t.disconnectTitle}
          confirmLabel={t.disconnect}
          busy={erase.busy}
          error={erase.error}
          onConfirm={erase.run}
          onClose={() => setAsking(false)}
        >
          <Text>{t.disconnectText}</Text>
        </ConfirmDialog>
      )}
    </>
  );
}
