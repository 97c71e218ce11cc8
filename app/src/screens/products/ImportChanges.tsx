import type { ProductDetails, ProductImport } from '@einvoice/core/api/product';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTexts } from '../../i18n';
import { Empty, formatMoney, formatNumber, ListRow, Notice, PagedList } from '../../ui';
import { ListColumn } from '../../ui/ListColumn';
import { importTexts } from './import-texts';
import { ProductLine } from './ProductLine';
import { SectionHeading } from './SectionHeading';

type Listed = ProductDetails & { formerPrice?: number };

const noteOn = ({ group, price, formerPrice = price }: Listed): string | null =>
  formerPrice === price ? group : `${formatMoney(formerPrice)} → ${formatMoney(price)}`;

const section = (title: string, products: Listed[]) =>
  products.map((product, at) => ({ key: `${title} ${at}`, heading: at === 0 && title, product }));

/** What a file would do. Changes come first, since they replace something. */
export function ImportChanges({ preview }: { preview: ProductImport }): ReactNode {
  const t = useTexts(importTexts);
  const { added, changed, unchanged } = preview;
  const summary = t.summary(
    formatNumber(added.length),
    formatNumber(changed.length),
    formatNumber(unchanged),
  );
  const rows = [...section(t.changed, changed), ...section(t.new, added)];
  return (
    <ListColumn tools={rows.length > 0 && <Notice title={summary} text={t.notYet} />}>
      <PagedList
        query={{ data: rows, error: null, refetch: async () => {} }}
        keyOf={({ key }) => key}
        renderItem={({ heading, product }) => (
          <>
            {heading !== false && <SectionHeading>{heading}</SectionHeading>}
            <ListRow>
              <ProductLine product={product} note={noteOn(product)} />
            </ListRow>
          </>
        )}
        empty={<Empty icon={Check} title={t.same} />}
      />
    </ListColumn>
  );
}
