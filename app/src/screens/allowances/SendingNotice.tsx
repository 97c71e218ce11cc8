import type { ReactNode } from 'react';
import { isDefinite } from '../../backend/errors';
import { useTexts, useWords } from '../../i18n';
import { useReachable } from '../../state';
import { ErrorNotice, Notice, Text } from '../../ui';
import { refundTexts } from './refund-texts';

/** Why a refund has not been sent, or cannot be. */
export function SendingNotice({ error }: { error: Error | null }): ReactNode {
  const t = useTexts(refundTexts);
  const words = useWords();
  const reachable = useReachable();
  if (!reachable && !error) return <Notice tone="warn" text={words.unreachable} />;
  return (
    <ErrorNotice error={error}>{!isDefinite(error) && <Text>{t.safeToRetry}</Text>}</ErrorNotice>
  );
}
