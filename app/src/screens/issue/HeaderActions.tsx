import type { ReactNode } from 'react';
import { ConfirmButton } from '../../components/ConfirmButton';
import { ScanButton } from '../../components/ScanButton';
import { useTexts } from '../../i18n';
import { KeyCatcher } from '../../keyboard/relays';
import { useCameraCode, useSaleScanner } from './scanning';
import { texts } from './texts';
import { clearForm, NEW_SALE, useSending } from './till';

export function HeaderActions({ formName }: { formName: string }): ReactNode {
  const t = useTexts(texts);
  const sending = useSending();
  const text = formName === NEW_SALE ? t.clearText : t.clearReissueText;
  useSaleScanner();
  return (
    <>
      <KeyCatcher />
      <ConfirmButton
        kind="plain"
        label={t.clear}
        disabled={sending}
        question={{ title: t.clearTitle, text, destructive: true }}
        onConfirm={() => clearForm(formName)}
      />
      <ScanButton label={t.scan} disabled={sending} onCode={useCameraCode()} />
    </>
  );
}
