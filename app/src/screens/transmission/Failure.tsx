import { adviceKey } from '@einvoice/core/error-advice';
import type { ReactNode } from 'react';
import { useTexts } from '../../i18n';
import { Notice } from '../../ui';
import { adviceTexts } from './advice';
import { texts } from './texts';

interface FailureProps {
  code: string | null;
  reason: string | null;
}

/** A refusal as it came, and what to do about it if we know the code. */
export function Failure({ code, reason }: FailureProps): ReactNode {
  const t = useTexts(texts);
  const advice = useTexts(adviceTexts);
  const key = adviceKey(code);
  const refusal = [code, reason].filter(Boolean).join(' · ');
  return <Notice tone="bad" title={refusal || t.noReason} text={key ? advice[key] : undefined} />;
}
