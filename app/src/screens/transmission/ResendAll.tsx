import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { useTexts } from '../../i18n';
import { useBackend } from '../../state';
import { ConfirmButton, toast } from '../../ui';
import { remedyTexts } from './remedy-texts';

export function ResendAll(): ReactNode {
  const t = useTexts(remedyTexts);
  const backend = useBackend();
  return (
    <ConfirmButton
      kind="main"
      icon={RotateCw}
      label={t.resendAll}
      question={{ title: t.resendAll, text: t.resendAllText, confirmLabel: t.resendAllConfirm }}
      onConfirm={async () => toast(t.resent(await backend.resendAll()))}
    />
  );
}
