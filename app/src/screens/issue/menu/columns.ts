import type { Product } from '@einvoice/core/api/product';
import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { useLayout } from '../../../ui';

const TILE_WIDTH = 120;
const WIDE_TILE_WIDTH = 160;

/** In Latin letters, of which a Chinese character takes two. */
const ROOM_FOR_NAME = 20;

const isLong = ({ name }: Product): boolean =>
  name.replace(/[^ -~]/gu, '..').length > ROOM_FOR_NAME;

/** How many tiles stand side by side. A menu with many long names gets wider ones. */
export function useColumns(menu: Product[]): number {
  const { width, fontScale } = useWindowDimensions();
  // A measured width would come a frame late, and move the tiles at the start of every sale.
  const room = useLayout() === 'phone' ? width : width / 2;
  const wide = useMemo(() => menu.filter(isLong).length > menu.length / 5, [menu]);
  return Math.max(2, Math.floor(room / fontScale / (wide ? WIDE_TILE_WIDTH : TILE_WIDTH)));
}
