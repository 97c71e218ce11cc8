import type { ReactNode } from 'react';
import { useTexts } from '../../i18n';
import { KeyCatcher } from '../../keyboard/relays';
import { ConfirmButton, ScanButton } from '../../ui';
import { blankDraft } from './draft';
import { useSaleForm } from './form';
import { useCarrierScanner, useTakeCode } from './scanning';
import { texts } from './texts';

export function HeaderActions(): ReactNode {
  const t = useTexts(texts);
  const { reset } = useSaleForm();
  useCarrierScanner();
  return (
    <>
      <KeyCatcher />
      <ConfirmButton
        kind="plain"
        label={t.clear}
        question={{ title: t.clearTitle, text: t.clearText, destructive: true }}
        onConfirm={() => reset(blankDraft())}
      />
      <ScanButton label={t.scan} onCode={useTakeCode()} />
    </>
  );
}
