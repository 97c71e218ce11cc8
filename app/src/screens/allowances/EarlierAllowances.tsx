import type { Allowance } from '@einvoice/core/api/allowance';
import type { ReactNode } from 'react';
import { useTexts } from '../../i18n';
import { useAppNavigation } from '../../navigation/routes';
import { Slip } from '../../ui';
import { AllowanceRow } from './AllowanceRow';
import { refundTexts } from './texts';

export function EarlierAllowances({ allowances }: { allowances: Allowance[] }): ReactNode {
  const t = useTexts(refundTexts);
  const navigation = useAppNavigation();
  if (allowances.length === 0) return null;
  return (
    <Slip rows title={t.earlier}>
      {[...allowances].reverse().map((allowance) => (
        <AllowanceRow
          key={allowance.id}
          allowance={allowance}
          onPress={() => navigation.navigate('Allowance', { id: allowance.id })}
        />
      ))}
    </Slip>
  );
}
