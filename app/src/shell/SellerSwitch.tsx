import { MINUTE } from '@einvoice/core/time';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSwitching } from '../components/sellers/switching';
import { sellerTexts } from '../components/sellers/texts';
import { useTexts } from '../i18n';
import { destinationOf } from '../navigation/destinations';
import { useAppNavigation, type Place, type RouteName } from '../navigation/routes';
import { useHealth } from '../queries/health';
import { useOverview } from '../queries/sellers';
import { Figure, Icon, Row, Rule, space, Stack, Tappable, Text, useColors, useLayout } from '../ui';
import { SellerDialog } from './SellerDialog';

const isAboutAll = (route: RouteName): boolean => destinationOf(route, 'desktop') === 'Sellers';

/** The same part of the app, without the records and filters of the seller that is being left. */
function counterpartOf({ name, params }: Place = { name: 'Invoices' }): Place {
  if (name === 'Period' || name === 'Keys') return { name, params };
  return { name: isAboutAll(name) ? 'Invoices' : destinationOf(name, 'desktop') };
}

/** Names the seller above every screen, or at the head of the sidebar, and leads to the others. */
export function SellerSwitch({ route }: { route: RouteName }): ReactNode {
  const t = useTexts(sellerTexts);
  const colors = useColors();
  const inSidebar = useLayout() === 'desktop';
  const navigation = useAppNavigation();
  const { sellerName, sellerTaxId } = useHealth();
  const { data: overview = [] } = useOverview(MINUTE);
  const { open, question } = useSwitching();
  const [choosing, setChoosing] = useState(false);
  const [urgent, ...more] = overview.filter(
    ({ taxId, alerts }) => taxId !== sellerTaxId && alerts.critical > 0,
  );
  const [shownName, shownTaxId] = isAboutAll(route) ? [t.all, ''] : [sellerName, sellerTaxId];
  const Names = inSidebar ? Stack : Row;

  function choose(taxId: string): void {
    setChoosing(false);
    if (taxId !== shownTaxId) open(taxId, counterpartOf(navigation.getState().routes.at(-1)));
  }

  function showOverview(): void {
    setChoosing(false);
    open(sellerTaxId, { name: 'Sellers' });
  }

  return (
    <View
      role="region"
      aria-label={t.switch}
      style={inSidebar ? styles.sidebar : [styles.bar, { borderColor: colors.rule }]}
    >
      <Tappable
        aria-label={`${t.switch}: ${shownName} ${shownTaxId}`}
        onPress={() => setChoosing(true)}
        style={[styles.row, inSidebar && styles.tall]}
      >
        <Names grow gap={inSidebar ? 'none' : 'sm'}>
          {/* Branches differ only in how their names end, so none is cut short. */}
          <Text bold>{shownName}</Text>
          <Figure size="caption" color="faded" style={styles.whole}>
            {shownTaxId}
          </Figure>
        </Names>
        <Icon glyph={ChevronsUpDown} />
      </Tappable>
      {inSidebar && <Rule heavy />}
      {urgent && !isAboutAll(route) && (
        <Tappable
          fill="badWash"
          onPress={() =>
            more.length > 0 ? showOverview() : open(urgent.taxId, { name: 'Alerts' })
          }
          style={styles.row}
        >
          <Icon glyph={TriangleAlert} color="bad" size={16} />
          <Text size="caption" color="bad" bold style={styles.grow}>
            {/* A second name here could be taken for the seller of the sale. */}
            {t.urgentElsewhere(more.length + 1)}
          </Text>
          <Icon glyph={ChevronRight} color="bad" />
        </Tappable>
      )}
      {choosing && (
        <SellerDialog
          chosen={shownTaxId}
          overview={overview}
          onChoose={choose}
          onOverview={showOverview}
          onClose={() => setChoosing(false)}
        />
      )}
      {question}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderBottomWidth: 1 },
  sidebar: { marginBottom: space.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
  },
  tall: { minHeight: 60 },
  grow: { flex: 1 },
  whole: { flexShrink: 0 },
});
