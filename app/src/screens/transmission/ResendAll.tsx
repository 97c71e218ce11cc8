import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { ConfirmButton } from '../../components/ConfirmButton';
import { remedyTexts } from '../../components/messages/remedy-texts';
import { useTexts } from '../../i18n';
import { useResendAll } from '../../queries/messages';
import { toast } from '../../ui';

export function ResendAll(): ReactNode {
  const t = useTexts(remedyTexts);
  const resendAll = useResendAll();
  return (
    <ConfirmButton
      kind="main"
      icon={RotateCw}
      label={t.resendAll}
      question={{ title: t.resendAll, text: t.resendAllText, confirmLabel: t.resendAllConfirm }}
      onConfirm={async () => toast(t.resent(await resendAll()))}
    />
  );
}
