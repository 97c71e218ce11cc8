import Unplug from 'lucide-react-native/icons/unplug';
import type { ReactNode } from 'react';
import { defineTexts, useTexts } from '../i18n';
import { disconnect, useDevice } from '../state';
import { ConfirmButton } from './ConfirmButton';

const texts = defineTexts({
  en: {
    disconnect: 'Disconnect',
    disconnectTitle: 'Disconnect this device?',
    disconnectText:
      'This erases the address, the key, the lock and everything else that the app keeps on this device. Your invoices stay on the server.',
  },
  zh: {
    disconnect: '中斷連線',
    disconnectTitle: '要中斷這台裝置的連線嗎？',
    disconnectText: '會清除這台裝置上的網址、金鑰、密碼鎖與其他設定。發票仍保留在伺服器。',
  },
});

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
