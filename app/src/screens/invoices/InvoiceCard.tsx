import type { Invoice } from '@einvoice/core/api/invoice';
import type { ReactNode } from 'react';
import { DocumentBadges } from '../../components/DocumentBadges';
import { SaleLines } from '../../components/sales/SaleLines';
import { SaleSums } from '../../components/sales/SaleSums';
import { useWords } from '../../i18n';
import { useHealth } from '../../queries/health';
import { Card, Figure, Ruled, Stack, Text } from '../../ui';
import { InvoiceFacts } from './InvoiceFacts';

export function InvoiceCard({ invoice }: { invoice: Invoice }): ReactNode {
  const words = useWords();
  const { sellerName } = useHealth();
  return (
    <Card torn>
      <Ruled>
        <Stack gap="xs" align="center">
          <Text size="caption" color="faded" align="center">
            {sellerName} · {words.period(invoice.period)}
          </Text>
          <Figure selectable size="title">
            {invoice.number}
          </Figure>
          <DocumentBadges {...invoice} />
        </Stack>
        <SaleLines items={invoice.items} taxType={invoice.taxType} />
        <SaleSums sale={invoice} />
        <InvoiceFacts invoice={invoice} />
      </Ruled>
    </Card>
  );
}
