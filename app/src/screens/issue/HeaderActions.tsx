import type { ReactNode } from 'react';
import { ScanButton } from '../../components/ScanButton';
import { useTexts } from '../../i18n';
import { KeyCatcher } from '../../keyboard/relays';
import { useCameraCode, useSaleScanner } from './scanning';
import { texts } from './texts';
import { useSending } from './till';

export function HeaderActions({ children }: { children: ReactNode }): ReactNode {
  const t = useTexts(texts);
  const sending = useSending();
  useSaleScanner();
  return (
    <>
      <KeyCatcher />
      {children}
      <ScanButton label={t.scan} disabled={sending} onCode={useCameraCode()} />
    </>
  );
}
