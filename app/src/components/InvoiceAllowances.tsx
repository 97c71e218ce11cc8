import type { Allowance } from '@einvoice/core/api/allowance';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../navigation/routes';
import { Card } from '../ui';
import { AllowanceRow } from './AllowanceRow';

interface InvoiceAllowancesProps {
  title: string;
  allowances: Allowance[];
}

/** Newest first. Draws nothing when there are none. */
export function InvoiceAllowances({ title, allowances }: InvoiceAllowancesProps): ReactNode {
  const navigation = useAppNavigation();
  if (allowances.length === 0) return null;
  return (
    <Card rows title={title}>
      {[...allowances].reverse().map((allowance) => (
        <AllowanceRow
          key={allowance.id}
          allowance={allowance}
          onPress={() => navigation.navigate('Allowance', { id: allowance.id })}
        />
      ))}
    </Card>
  );
}
