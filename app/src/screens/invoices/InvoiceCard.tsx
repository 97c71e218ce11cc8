import type { Invoice } from '@einvoice/core/api/invoice';
import { TAX_TYPES } from '@einvoice/core/api/terms';
import type { ReactNode } from 'react';
import { DocumentBadges } from '../../components/DocumentBadges';
import { useTexts, useWords } from '../../i18n';
import { terms } from '../../i18n/terms';
import { useHealth } from '../../queries/health';
import { Card, Figure, formatMoney, Ruled, Stack, Text, TotalRow, ValueRow } from '../../ui';
import { detailTexts } from './detail-texts';
import { InvoiceFacts } from './InvoiceFacts';
import { InvoiceLines } from './InvoiceLines';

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
        <InvoiceLines invoice={invoice} />
        <Sums invoice={invoice} />
        <InvoiceFacts invoice={invoice} />
      </Ruled>
    </Card>
  );
}

function Sums({ invoice }: { invoice: Invoice }): ReactNode {
  const t = useTexts(detailTexts);
  const term = useTexts(terms);
  const words = useWords();
  const sales = {
    taxable: invoice.taxableAmount,
    zero: invoice.zeroRatedAmount,
    exempt: invoice.exemptAmount,
  };
  const parts = invoice.taxType === 'mixed' ? TAX_TYPES.filter((type) => sales[type] > 0) : [];
  return (
    <Stack gap="sm">
      <Stack gap="none">
        {parts.map((type) => (
          <ValueRow
            key={type}
            figure
            label={words.taxType[type]}
            value={formatMoney(sales[type])}
          />
        ))}
        <ValueRow figure label={t.sales} value={formatMoney(invoice.salesAmount)} />
        <ValueRow figure label={t.tax} value={formatMoney(invoice.taxAmount)} />
      </Stack>
      <TotalRow label={term.total} amount={invoice.totalAmount} />
    </Stack>
  );
}
