import type { UseQueryResult } from '@tanstack/react-query';
import { useRef, type ReactNode } from 'react';
import { Platform, ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';
import { Footer } from '../ui/Footer';
import { ScrollerContext, type Scroller } from '../ui/InView';
import { usePullToRefresh } from '../ui/pull-to-refresh';
import { Rule } from '../ui/Rule';
import { Stack } from '../ui/Stack';
import { Awaiting } from '../ui/states';
import { sizes, space, useColors, useLayout } from '../ui/theme';
import { Header, type HeaderProps } from './Header';

// An iPhone's number pad has no key that closes it. A browser would close it at any scroll.
const KEYBOARD_DISMISS = Platform.OS === 'ios' ? 'on-drag' : 'none';

interface ScreenFrameProps extends HeaderProps {
  /** Stays in view under the content, and above the keyboard. */
  footer?: ReactNode;
  /** In place of `footer`, for one that has its own frame. */
  ownFooter?: ReactNode;
  /** False when the content scrolls by itself, as a list does. */
  scroll?: boolean;
  width?: 'narrow' | 'wide';
  children: ReactNode;
}

export function Screen({
  footer,
  ownFooter,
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
        <Scrolling refreshControl={refreshControl} contentContainerStyle={margin}>
          <Stack style={column}>{children}</Stack>
        </Scrolling>
      ) : (
        <Stack gap="none" grow>
          {children}
        </Stack>
      )}
      {footer ? (
        <Footer>
          <Stack gap="sm" style={column}>
            {footer}
          </Stack>
        </Footer>
      ) : (
        ownFooter
      )}
    </Stack>
  );
}

/** The part of a screen that scrolls, and in which `InView` works. */
export function Scrolling({ children, ...rest }: ScrollViewProps): ReactNode {
  const scroller = useRef<Scroller>(null);
  return (
    <ScrollView
      ref={scroller}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode={KEYBOARD_DISMISS}
      {...rest}
      style={[styles.scrolling, rest.style]}
    >
      <ScrollerContext value={scroller}>{children}</ScrollerContext>
    </ScrollView>
  );
}

/** Stands in for a screen that cannot be drawn until its query has answered. */
export function LoadingScreen({
  title,
  query,
}: {
  title: string;
  query: UseQueryResult;
}): ReactNode {
  return (
    <Screen title={title}>
      <Awaiting query={query} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  // A growing footer must leave room for the field that is being typed in.
  scrolling: { flex: 1, minHeight: '28%' },
  column: { width: '100%', alignSelf: 'center' },
});
