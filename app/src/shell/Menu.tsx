import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import {
  destinationOf,
  isInMenu,
  isOffered,
  sectionsWith,
  type Destination,
} from '../navigation/destinations';
import type { RouteName } from '../navigation/routes';
import { useCan, useHealth } from '../queries/health';
import { useSeveralSellers } from '../state';
import { Figure, Rule, Ruled, space, Text, useColors, useLayout } from '../ui';
import { MenuItem } from './MenuItem';

/** A bottom bar on a phone, a rail on a tablet and a sidebar on a desktop, which has the `heading`. */
export function Menu({ route, heading }: { route: RouteName; heading?: ReactNode }): ReactNode {
  const colors = useColors();
  const layout = useLayout();
  const canIssue = useCan('cashier');
  const health = useHealth();
  const several = useSeveralSellers();
  const offered = (to: Destination): boolean => isOffered(to, health, several);
  const hasMore = sectionsWith((to) => offered(to) && !isInMenu(to, layout, health)).length > 0;
  const sections = sectionsWith(
    (to) =>
      offered(to) &&
      isInMenu(to, layout, health) &&
      (to !== 'Issue' || canIssue) &&
      (to !== 'More' || hasMore),
  );
  const shown = destinationOf(route, layout);
  const current = isInMenu(shown, layout, health) ? shown : 'More';
  const item = (to: Destination): ReactNode => (
    <MenuItem key={to} to={to} current={to === current} />
  );

  return (
    <View role="navigation" style={[styles[layout], { borderColor: colors.rule }]}>
      {layout === 'desktop' && (heading || <Shop />)}
      {layout === 'phone' ? (
        sections.flat().map(item)
      ) : (
        <ScrollView keyboardShouldPersistTaps="handled">
          <Ruled>
            {sections.map((section) => (
              <View key={section[0]}>{section.map(item)}</View>
            ))}
          </Ruled>
        </ScrollView>
      )}
    </View>
  );
}

function Shop(): ReactNode {
  const { sellerName, sellerTaxId } = useHealth();
  return (
    <View style={{ marginBottom: space.sm }}>
      <View style={styles.shop}>
        <Text bold numberOfLines={2}>
          {sellerName}
        </Text>
        <Figure size="caption" color="faded">
          {sellerTaxId}
        </Figure>
      </View>
      <Rule heavy />
    </View>
  );
}

const styles = StyleSheet.create({
  phone: { flexDirection: 'row', borderTopWidth: 1 },
  tablet: { width: 92, borderRightWidth: 1 },
  desktop: { width: 224, borderRightWidth: 1 },
  shop: {
    minHeight: 60,
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
  },
});
