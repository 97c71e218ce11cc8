import { useRoute } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useEffect, type ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { useWords } from '../i18n';
import { isDestination } from '../navigation/destinations';
import { useAppNavigation } from '../navigation/routes';
import { IconButton } from '../ui/Button';
import { Row, Stack } from '../ui/Stack';
import { Heading, Text } from '../ui/Text';
import { MAX_TEXT_SCALE, space, useColors, useLayout } from '../ui/theme';

export interface HeaderProps {
  title: string;
  subtitle?: string;
  /** Buttons at the header's right. */
  actions?: ReactNode;
  /** Pull to refresh, or a button in a browser, which has no pull. */
  onRefresh?: () => Promise<unknown>;
  /** The detail half of a `Split`: it has no Back and leaves the page's title alone. */
  pane?: boolean;
}

export function Header({ title, subtitle, actions, onRefresh, pane }: HeaderProps): ReactNode {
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
          <Text size="caption" color="faded" maxFontSizeMultiplier={MAX_TEXT_SCALE.title}>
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

const styles = StyleSheet.create({
  header: {
    minHeight: 60,
    paddingLeft: space.lg,
    paddingRight: space.sm,
    paddingVertical: space.xs,
  },
  withBack: { paddingLeft: space.xs },
});
