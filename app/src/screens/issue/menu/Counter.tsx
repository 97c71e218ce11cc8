import type { Product } from '@einvoice/core/api/product';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Scrolling } from '../../../components/Screen';
import { Stack, useColors, useLayout } from '../../../ui';
import { Entries } from '../Entries';
import { useFeedback } from '../feedback';
import { useNarrowMenu } from './columns';
import { MenuPane } from './MenuPane';
import { SaleBar } from './SaleBar';

interface CounterProps {
  menu: Product[];
  sale: ReactNode;
  /** Given what stands at its top. */
  checkout: (bar: ReactNode) => ReactNode;
  opensOnSale: boolean;
  opensOnSearch: boolean;
  onDone: () => void;
}

/** The menu with the sale beside it. A phone shows one of the two, above the total and Submit. */
export function Counter({
  menu,
  sale,
  checkout,
  opensOnSale,
  opensOnSearch,
  onDone,
}: CounterProps): ReactNode {
  const colors = useColors();
  const layout = useLayout();
  const phone = layout === 'phone';
  const saleInFront = useFeedback((feedback) => feedback.saleInFront ?? opensOnSale);
  const narrowMenu = useNarrowMenu(menu);
  const menuStyle = narrowMenu ? styles.narrowMenu : styles.menu;
  const menuHidden = phone && saleInFront;
  const saleHidden = phone && !saleInFront;
  return (
    <View style={phone ? styles.fill : styles.sideBySide}>
      <View aria-hidden={menuHidden} style={menuHidden ? styles.hiddenMenu : menuStyle}>
        <Entries style={styles.fill}>
          <MenuPane menu={menu} autoFocus={opensOnSearch} onDone={onDone} />
        </Entries>
      </View>
      <View
        style={[
          styles[layout],
          (menuHidden || narrowMenu) && styles.fill,
          { borderColor: colors.rule },
        ]}
      >
        <Scrolling style={saleHidden && styles.hiddenSale}>
          <Stack>{sale}</Stack>
        </Scrolling>
        {checkout(phone && <SaleBar saleInFront={saleInFront} />)}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sideBySide: { flex: 1, flexDirection: 'row' },
  // The search and a row of its results stay above a keyboard.
  menu: { flex: 1, minHeight: 156 },
  narrowMenu: { width: 300 },
  // Still laid out, so that it stays scrolled to where it was.
  hiddenMenu: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    opacity: 0,
    pointerEvents: 'none',
    ...Platform.select<object>({ web: { visibility: 'hidden' } }),
  },
  hiddenSale: { display: 'none' },
  phone: { flexShrink: 1 },
  tablet: { width: 360, borderLeftWidth: 1 },
  desktop: { width: 400, borderLeftWidth: 1 },
});
