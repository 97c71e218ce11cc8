import { ADVICE, ADVICE_ZH, adviceKey } from '@einvoice/core/transmission/error-advice';
import { reasonIn } from '@einvoice/core/transmission/reasons';
import type { ReactNode } from 'react';
import { defineTexts, useLanguage, useTexts } from '../i18n';
import { Notice } from '../ui';

const texts = defineTexts({
  en: { noReason: 'No reason was given. Look in Turnkey’s own log.' },
  zh: { noReason: '沒有提供原因，請查看 Turnkey 的事件紀錄。' },
});

interface FailureProps {
  /** What failed, where the place does not say it. */
  subject?: string;
  code: string | null;
  reason: string | null;
}

/** A refusal as it came, and what to do about it if we know the code. */
export function Failure({ subject, code, reason }: FailureProps): ReactNode {
  const t = useTexts(texts);
  const advice = useTexts({ en: ADVICE, zh: ADVICE_ZH });
  const key = adviceKey(code);
  const words = reasonIn(useLanguage(), reason) ?? (code ? null : t.noReason);
  const title = [subject, code, words].filter(Boolean).join(' · ');
  return <Notice tone="bad" title={title} text={key ? advice[key] : undefined} />;
}
