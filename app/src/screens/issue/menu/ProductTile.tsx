import type { Product } from '@einvoice/core/api/product';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTexts } from '../../../i18n';
import { Figure, sizes, space, Tappable, Text, useLayout, useTheme } from '../../../ui';
import { shortPrice } from '../short-price';
import { useKeysToSearch } from './keys-to-search';
import { menuTexts } from './texts';

interface ProductTileProps {
  product: Product;
  /** How many the sale has. */
  count: number;
  onAdd: (product: Product) => void;
}

export const ProductTile = memo(function ProductTile({
  product,
  count,
  onAdd,
}: ProductTileProps): ReactNode {
  const t = useTexts(menuTexts);
  const { colors, fills } = useTheme();
  const phone = useLayout() === 'phone';
  const price = shortPrice(product.price);
  return (
    <Tappable
      repeatable
      {...useKeysToSearch()}
      aria-label={`${product.name} ${price}${count ? `, ${t.inSale(count)}` : ''}`}
      onPress={() => onAdd(product)}
      style={[
        styles.tile,
        !phone && styles.tall,
        fills.paper,
        { borderColor: count ? colors.ink : colors.rule },
      ]}
    >
      <Text bold numberOfLines={3}>
        {product.name}
      </Text>
      <Figure size="caption" color="faded">
        {price}
      </Figure>
      {count ? (
        <View style={[styles.count, fills.ink]}>
          <Figure bold color="paper" align="center" numberOfLines={1}>
            {count}
          </Figure>
        </View>
      ) : null}
    </Tappable>
  );
});

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    justifyContent: 'space-between',
    minHeight: 64,
    padding: space.sm,
    borderWidth: 1,
    borderRadius: sizes.corner,
  },
  tall: { minHeight: 72 },
  // Out of the flow, so that a count never changes the size of its tile.
  count: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    minWidth: 28,
    maxWidth: '50%',
    paddingHorizontal: space.xs,
    paddingVertical: 2,
  },
});
