import type { Product } from '@einvoice/core/api/product';
import type { MenuGroup } from '@einvoice/core/products/menu';
import { LegendList, type LegendListRef } from '@legendapp/list/react-native';
import { useEffect, useMemo, useRef, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useTexts } from '../../../i18n';
import { Heading, space, Text } from '../../../ui';
import { countOf, countsOf } from './products';
import { ProductTile } from './ProductTile';
import { menuTexts } from './texts';

interface Cell {
  product: Product;
  /** Over the first product of each group, where several groups show. */
  heading?: string;
}

/** One group runs on from the last, since rows that are half empty would push products out of view. */
function rowsOf(groups: MenuGroup[], columns: number, ungrouped: string): Cell[][] {
  const cells = groups.flatMap(({ name, products }) =>
    products.map((product, index) => ({
      product,
      heading: index === 0 && groups.length > 1 ? (name ?? ungrouped) : undefined,
    })),
  );
  return Array.from({ length: Math.ceil(cells.length / columns) }, (_, row) =>
    cells.slice(row * columns, (row + 1) * columns),
  );
}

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
      keyExtractor={(row) => row.map(({ product, heading }) => `${product.id} ${heading}`).join()}
      extraData={counts}
      renderItem={({ item: row }) => (
        <View style={styles.row}>
          {row.map(({ product, heading }, column) => (
            <View key={column} style={[styles.cell, { width: `${100 / columns}%` }]}>
              {row.some((cell) => cell.heading) && <GroupName name={heading} />}
              <ProductTile product={product} count={countOf(counts, product)} onAdd={onAdd} />
            </View>
          ))}
        </View>
      )}
      keyboardShouldPersistTaps="handled"
      style={{ flex: 1 }}
      contentContainerStyle={{ paddingTop: space.xs, paddingBottom: space.xs }}
    />
  );
}

/** Without a name it is a blank line, which keeps its tile level with the others. */
function GroupName({ name }: { name?: string }): ReactNode {
  if (!name)
    return (
      <Text aria-hidden size="caption">
        {'\u00a0'}
      </Text>
    );
  return (
    <Heading size="caption" color="faded" bold numberOfLines={1}>
      {name}
    </Heading>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingHorizontal: space.xs },
  cell: { padding: space.xs },
});
