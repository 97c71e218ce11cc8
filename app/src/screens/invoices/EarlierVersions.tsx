import type { Invoice } from '@einvoice/core/api/invoice';
import type { ReactNode } from 'react';
import { SaleContent } from '../../components/sales/SaleContent';
import { useTexts, useWords } from '../../i18n';
import { useEarlierVersions } from '../../queries/corrections';
import { Button, Card, ErrorNotice, Fact, Fold, formatDateTime, formatMoney } from '../../ui';
import { detailTexts } from './detail-texts';

/** What a corrected invoice said before, the latest first. */
export function EarlierVersions({ invoice }: { invoice: Invoice }): ReactNode {
  const t = useTexts(detailTexts);
  const words = useWords();
  const { data = [], error, hasNextPage, fetchNextPage } = useEarlierVersions(invoice);
  return (
    <Card title={t.earlierVersions}>
      {data.map((earlier) => (
        <Fold
          key={earlier.version}
          label={t.version(earlier.version, formatMoney(earlier.totalAmount))}
        >
          <SaleContent sale={earlier}>
            <Fact figure label={t.replacedAt} value={formatDateTime(earlier.replacedAt)} />
            <Fact label={t.replacedBy} value={earlier.replacedBy} />
            <Fact label={words.reason} value={earlier.reason} />
            <Fact figure label={t.randomCode} value={earlier.randomCode} />
          </SaleContent>
        </Fold>
      ))}
      <ErrorNotice error={error} />
      {hasNextPage && <Button label={words.loadMore} onPress={() => void fetchNextPage()} />}
    </Card>
  );
}
