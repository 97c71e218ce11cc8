import type { Product } from '@einvoice/core/api/product';
import type { MenuGroup } from '@einvoice/core/products/menu';
import { LegendList, type LegendListRef } from '@legendapp/list/react-native';
import { useEffect, useMemo, useRef, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useTexts } from '../../../i18n';
import { Heading, space } from '../../../ui';
import { countsOf } from './products';
import { ProductTile } from './ProductTile';
import { menuTexts } from './texts';

interface GridRow {
  /** On the first row of each group, where several groups show. */
  heading?: string;
  products: Product[];
}

const rowsOf = (groups: MenuGroup[], columns: number, ungrouped: string): GridRow[] =>
  groups.flatMap(({ name, products }) =>
    Array.from({ length: Math.ceil(products.length / columns) }, (_, row) => ({
      heading: row === 0 && groups.length > 1 ? (name ?? ungrouped) : undefined,
      products: products.slice(row * columns, (row + 1) * columns),
    })),
  );

interface ProductGridProps {
  groups: MenuGroup[];
  columns: number;
  onAdd: (product: Product) => void;
}

/** Draws only the rows in view, however long the menu is. */
export function ProductGrid({ groups, columns, onAdd }: ProductGridProps): ReactNode {
  const { ungrouped } = useTexts(menuTexts);
  const counts = useWatch({ compute: countsOf });
  const rows = useMemo(() => rowsOf(groups, columns, ungrouped), [groups, columns, ungrouped]);
  const list = useRef<LegendListRef>(null);
  useEffect(() => void list.current?.scrollToOffset({ offset: 0, animated: false }), [groups]);

  return (
    <LegendList
      ref={list}
      recycleItems
      showImmediately
      data={rows}
      keyExtractor={({ heading, products }) => `${products[0]?.id} ${heading}`}
      extraData={counts}
      renderItem={({ item: { heading, products } }) => (
        <>
          {heading !== undefined && (
            <Heading size="caption" color="faded" bold style={styles.heading}>
              {heading}
            </Heading>
          )}
          <View style={styles.row}>
            {products.map((product, column) => (
              <View key={column} style={[styles.cell, { width: `${100 / columns}%` }]}>
                <ProductTile product={product} count={counts[product.id]} onAdd={onAdd} />
              </View>
            ))}
          </View>
        </>
      )}
      keyboardShouldPersistTaps="handled"
      style={{ flex: 1 }}
      contentContainerStyle={{ paddingTop: space.xs, paddingBottom: space.xs }}
    />
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: space.sm, paddingTop: space.xs },
  row: { flexDirection: 'row', paddingHorizontal: space.xs },
  cell: { padding: space.xs },
});
