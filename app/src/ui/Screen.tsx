import { useRoute } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useEffect, type ReactNode } from 'react';
import { Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useWords } from '../i18n';
import { isDestination } from '../navigation/destinations';
import { useAppNavigation } from '../navigation/routes';
import { IconButton } from './Button';
import { usePullToRefresh } from './pull-to-refresh';
import { Rule } from './Rule';
import { Row, Stack } from './Stack';
import { Heading, Text } from './Text';
import { sizes, space, useColors, useLayout } from './theme';

interface HeaderProps {
  title: string;
  subtitle?: string;
  /** Buttons at the header's right. */
  actions?: ReactNode;
  /** Pull to refresh, or a button in a browser, which has no pull. */
  onRefresh?: () => Promise<unknown>;
  /** The detail half of a `Split`: it has no Back and leaves the page's title alone. */
  pane?: boolean;
}

interface ScreenFrameProps extends HeaderProps {
  /** Stays in view under the content, and above the keyboard. */
  footer?: ReactNode;
  /** False when the content scrolls by itself, as a list does. */
  scroll?: boolean;
  width?: 'narrow' | 'wide';
  children: ReactNode;
}

export function Screen({
  footer,
  scroll = true,
  width = 'wide',
  children,
  ...header
}: ScreenFrameProps): ReactNode {
  const colors = useColors();
  const margin = useLayout() === 'phone' ? { paddingBottom: space.xl } : { padding: space.xl };
  const refreshControl = usePullToRefresh(header.onRefresh);
  const column = [styles.column, { maxWidth: sizes[width] }];
  return (
    <Stack gap="none" grow style={{ backgroundColor: colors.ground }}>
      <Header {...header} />
      <Rule heavy />
      {scroll ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
          contentContainerStyle={margin}
        >
          <Stack style={column}>{children}</Stack>
        </ScrollView>
      ) : (
        <Stack gap="none" grow>
          {children}
        </Stack>
      )}
      {footer ? (
        <View style={[styles.footer, { backgroundColor: colors.paper, borderColor: colors.rule }]}>
          <Stack gap="sm" style={column}>
            {footer}
          </Stack>
        </View>
      ) : null}
    </Stack>
  );
}

function Header({ title, subtitle, actions, onRefresh, pane }: HeaderProps): ReactNode {
  const colors = useColors();
  const words = useWords();
  const navigation = useAppNavigation();
  const inMenu = isDestination(useRoute().name, useLayout());
  const hasBack = !pane && !inMenu && navigation.canGoBack();

  useEffect(() => {
    if (!pane) navigation.setOptions({ title });
  }, [navigation, pane, title]);

  return (
    <Row
      gap="xs"
      style={[styles.header, { backgroundColor: colors.paper }, hasBack && styles.withBack]}
    >
      {hasBack && <IconButton label={words.back} icon={ArrowLeft} onPress={navigation.goBack} />}
      <Stack gap="none" grow>
        <Heading level={pane ? 2 : 1}>{title}</Heading>
        {subtitle ? (
          <Text size="caption" color="faded">
            {subtitle}
          </Text>
        ) : null}
      </Stack>
      {onRefresh && Platform.OS === 'web' && (
        <IconButton label={words.refresh} icon={RefreshCw} onPress={onRefresh} />
      )}
      {actions}
    </Row>
  );
}

/** List and detail side by side. A phone shows only the list. */
export function Split({ list, detail }: { list: ReactNode; detail: ReactNode }): ReactNode {
  const colors = useColors();
  const phone = useLayout() === 'phone';
  return (
    <Row gap="none" align="stretch" grow>
      <View style={phone ? { flex: 1 } : [styles.list, { borderColor: colors.rule }]}>{list}</View>
      {!phone && <Stack grow>{detail}</Stack>}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 60,
    paddingLeft: space.lg,
    paddingRight: space.sm,
    paddingVertical: space.xs,
  },
  withBack: { paddingLeft: space.xs },
  column: { width: '100%', alignSelf: 'center' },
  footer: { paddingHorizontal: space.lg, paddingVertical: space.md, borderTopWidth: 1 },
  list: { width: '42%', minWidth: 330, maxWidth: 480, borderRightWidth: 1 },
});
