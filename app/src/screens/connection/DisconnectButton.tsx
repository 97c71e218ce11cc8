import Unplug from 'lucide-react-native/icons/unplug';
import type { ReactNode } from 'react';
import { useTexts } from '../../i18n';
import { disconnect, useDevice } from '../../state';
import { ConfirmButton } from '../../ui';
import { texts } from './texts';

export function DisconnectButton(): ReactNode {
  const t = useTexts(texts);
  const device = useDevice();
  return (
    <ConfirmButton
      destructive
      icon={Unplug}
      label={t.disconnect}
      question={{ title: t.disconnectTitle, text: t.disconnectText, destructive: true }}
      onConfirm={() => disconnect(device)}
    />
  );
}
