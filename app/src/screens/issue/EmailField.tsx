import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTexts } from '../../i18n';
import { terms } from '../../i18n/terms';
import { useHealth } from '../../queries/health';
import type { SaleValues } from './values';
import { SaleField } from './fields';
import { texts } from './texts';

interface EmailFieldProps {
  format?: string;
  autoFocus?: boolean;
  onDone: () => void;
}

export const useIsMember = (): boolean =>
  useWatch<SaleValues, 'carrierType'>({ name: 'carrierType', exact: true }) === 'member';

export function EmailField({ onDone, ...field }: EmailFieldProps): ReactNode {
  const t = useTexts(texts);
  const { mail } = useHealth().features;
  const whenOptional = mail ? t.mailed : t.optional;
  return (
    <SaleField
      {...field}
      name="buyerEmail"
      label={useTexts(terms).buyerEmail}
      keypad="email"
      placeholder={useIsMember() ? t.mailedToMember : whenOptional}
      onSubmitEditing={onDone}
    />
  );
}
