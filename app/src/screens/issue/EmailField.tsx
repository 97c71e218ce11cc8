import type { ReactNode } from 'react';
import { useTexts } from '../../i18n';
import { terms } from '../../i18n/terms';
import { useHealth } from '../../queries/health';
import { SaleField } from './fields';
import { texts } from './texts';

export function EmailField({ format, onDone }: { format?: string; onDone: () => void }): ReactNode {
  const t = useTexts(texts);
  const { mail } = useHealth().features;
  return (
    <SaleField
      name="buyerEmail"
      label={useTexts(terms).buyerEmail}
      keypad="email"
      format={format}
      placeholder={mail ? t.mailed : t.optional}
      onSubmitEditing={onDone}
    />
  );
}
