import type { Invoice } from '@einvoice/core/api/invoice';
import type { ReactNode } from 'react';
import { BuyerLink } from '../../components/BuyerLink';
import { defineTexts, useTexts } from '../../i18n';
import { useIsDemo } from '../../state';
import { Card, FieldNote } from '../../ui';

const texts = defineTexts({
  en: {
    title: 'Buyer’s page',
    inDemo:
      'On your own server each invoice has a page, where the buyer sees it and agrees to refunds. The demo has none.',
  },
  zh: {
    title: '買方的發票網頁',
    inDemo:
      '連接自己的伺服器後，每張發票都有專屬網頁，供買方查看發票、同意折讓。示範模式沒有這個網頁。',
  },
});

export function BuyerPageCard({ invoice: { buyerUrl } }: { invoice: Invoice }): ReactNode {
  const t = useTexts(texts);
  if (!useIsDemo() && !buyerUrl) return null;
  return (
    <Card title={t.title}>
      {buyerUrl ? <BuyerLink url={buyerUrl} /> : <FieldNote hint={t.inDemo} />}
    </Card>
  );
}
