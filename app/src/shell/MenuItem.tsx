import { CommonActions, useLinkProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useWords } from '../i18n';
import type { Destination } from '../navigation/destinations';
import { DESTINATION_ICONS } from '../navigation/icons';
import type { Routes } from '../navigation/routes';
import { useAlerts } from '../queries/alerts';
import { Figure, Icon, sizes, space, Tappable, Text, useColors, useLayout } from '../ui';

const MARKED_CURRENT = Platform.select<object>({
  web: { 'aria-current': 'page' },
  default: { 'aria-selected': true },
});

export function MenuItem({ to, current }: { to: Destination; current: boolean }): ReactNode {
  const words = useWords();
  const layout = useLayout();
  // Returning to a screen that is already open keeps the stack short, and a list's filters.
  // Tapping the current item clears them, but the invoice list has its own button for that.
  const action = CommonActions.navigate(to, undefined, {
    pop: true,
    merge: !current || to === 'Invoices',
  });
  const link = useLinkProps<Pick<Routes, Destination>>({ screen: to, action });
  const color = current ? 'paper' : 'ink';
  const compact = layout !== 'desktop';

  return (
    <Tappable
      {...link}
      {...(current && MARKED_CURRENT)}
      fill={current ? 'ink' : undefined}
      style={[styles.item, styles[layout]]}
    >
      <Icon glyph={DESTINATION_ICONS[to]} color={color} size={22} />
      <Text color={color} maxFontSizeMultiplier={1.2} style={compact ? styles.small : styles.grow}>
        {words.destination[to]}
      </Text>
      {to === 'Alerts' && <AlertCount onIcon={compact} />}
    </Tappable>
  );
}

function AlertCount({ onIcon }: { onIcon: boolean }): ReactNode {
  const colors = useColors();
  const alerts = useAlerts().data ?? [];
  if (alerts.length === 0) return null;
  const tone = alerts.some(({ severity }) => severity === 'critical') ? 'bad' : 'warn';
  return (
    <View
      style={[
        styles.count,
        { backgroundColor: colors[tone], borderColor: colors.paper },
        onIcon && styles.onIcon,
      ]}
    >
      <Figure size="caption" color="paper" bold maxFontSizeMultiplier={1.2}>
        {alerts.length}
      </Figure>
    </View>
  );
}

const styles = StyleSheet.create({
  item: { alignItems: 'center', gap: 2 },
  phone: { flexGrow: 1, minWidth: 56, minHeight: 56, paddingHorizontal: space.xs },
  tablet: { minHeight: 64 },
  desktop: { flexDirection: 'row', gap: space.md, minHeight: 48, paddingHorizontal: space.lg },
  small: { fontSize: 12, lineHeight: 16 },
  grow: { flexGrow: 1 },
  count: { paddingHorizontal: 5, borderWidth: 1, borderRadius: sizes.corner },
  onIcon: { position: 'absolute', top: space.xs, left: '56%' },
});
