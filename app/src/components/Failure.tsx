import { adviceKey } from '@einvoice/core/transmission/error-advice';
import type { ReactNode } from 'react';
import { defineTexts, useTexts } from '../i18n';
import { adviceTexts } from '../i18n/advice';
import { Notice } from '../ui';

const texts = defineTexts({
  en: {
    noReason: 'No reason was given. Look in Turnkey’s own log.',
  },
  zh: {
    noReason: '沒有提供原因，請查看 Turnkey 的事件紀錄。',
  },
});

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
