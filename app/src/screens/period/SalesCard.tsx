import type { PeriodReport } from '@einvoice/core/api/period';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import type { ReactNode } from 'react';
import { useTexts } from '../../i18n';
import {
  Card,
  Empty,
  Figure,
  Fold,
  formatMoney,
  formatNumber,
  Rule,
  Stack,
  ValueRow,
} from '../../ui';
import { SalesChart } from './SalesChart';
import { texts } from './texts';

export function SalesCard({ report }: { report: PeriodReport }): ReactNode {
  const t = useTexts(texts);
  const { period, sales, allowances } = report;
  const hasSales = sales.days.length > 0;
  return (
    <Card title={t.sales} aside={<Figure size="total">{formatMoney(sales.totalAmount)}</Figure>}>
      {hasSales ? (
        <SalesChart key={period} period={period} sales={sales.days} />
      ) : (
        <Empty icon={ChartColumn} title={t.noSales} />
      )}
      <Rule />
      <Stack gap="xs">
        <ValueRow figure label={t.invoices} value={formatNumber(sales.count)} />
        <ValueRow figure label={t.voided} value={formatNumber(sales.voidedCount)} />
        <ValueRow
          figure
          label={t.allowances(formatNumber(allowances.count))}
          value={formatMoney(allowances.totalAmount)}
        />
      </Stack>
      {hasSales && (
        <Fold label={t.byDay}>
          <Stack gap="xs">
            {sales.days.map(({ date, count, totalAmount }) => (
              <ValueRow
                key={date}
                figure
                label={`${date} · ${t.invoiceCount(formatNumber(count))}`}
                value={formatNumber(totalAmount)}
              />
            ))}
          </Stack>
        </Fold>
      )}
    </Card>
  );
}
