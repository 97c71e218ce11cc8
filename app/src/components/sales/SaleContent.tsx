import type { Sale } from '@einvoice/core/api/invoice';
import type { ReactNode } from 'react';
import { Ruled, Stack } from '../../ui';
import { SaleFacts } from './SaleFacts';
import { SaleLines } from './SaleLines';
import { SaleSums } from './SaleSums';

/** A sale as a slip shows it. `children` are further facts, which come before its own. */
export function SaleContent({ sale, children }: { sale: Sale; children: ReactNode }): ReactNode {
  return (
    <Ruled>
      <SaleLines items={sale.items} taxType={sale.taxType} />
      <SaleSums sale={sale} />
      <Stack gap="xs">
        {children}
        <SaleFacts sale={sale} />
      </Stack>
    </Ruled>
  );
}
