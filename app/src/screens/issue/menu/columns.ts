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

const SMALL_MENU = 10;
const ROOM_FOR_THREE_COLUMNS = 1280;

/** Whether a small menu leaves most of a wide window to the sale. */
export const useNarrowMenu = (menu: Product[]): boolean =>
  useWindowDimensions().width >= ROOM_FOR_THREE_COLUMNS && menu.length <= SMALL_MENU;

/** How many tiles stand side by side. A menu with many long names gets wider ones. */
export function useColumns(menu: Product[]): number {
  const { width, fontScale } = useWindowDimensions();
  // A measured width would come a frame late, and move the tiles at the start of every sale.
  const room = useLayout() === 'phone' ? width : width / 2;
  const wide = useMemo(() => menu.filter(isLong).length > menu.length / 5, [menu]);
  if (useNarrowMenu(menu)) return 2;
  return Math.max(2, Math.floor(room / fontScale / (wide ? WIDE_TILE_WIDTH : TILE_WIDTH)));
}
