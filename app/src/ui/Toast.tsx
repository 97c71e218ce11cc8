import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { create } from 'zustand';
import { Text } from './Text';
import { sizes, space, useColors } from './theme';

const SHOWN_MS = 5_000;

const useToast = create<{ text: string | null }>(() => ({ text: null }));
const useFooterHeight = create(() => 0);

/** Says that something worked. An error belongs beside its cause, if that is still on screen. */
export function toast(text: string): void {
  useToast.setState({ text });
  AccessibilityInfo.announceForAccessibility(text);
}

export const dismissToast = (): void => useToast.setState({ text: null });

/** Returns the function that lets them down again. */
export function keepToastsAbove(footerHeight: number): () => void {
  useFooterHeight.setState((total) => total + footerHeight);
  return () => useFooterHeight.setState((total) => total - footerHeight);
}

export function ToastHost(): ReactNode {
  const colors = useColors();
  const current = useToast();
  const bottom = useFooterHeight() + space.lg;

  useEffect(() => {
    if (current.text === null) return;
    const timer = setTimeout(dismissToast, SHOWN_MS);
    return () => clearTimeout(timer);
  }, [current]);

  return (
    <View role="status" style={[styles.host, { bottom }]}>
      {current.text !== null && (
        <View style={[styles.toast, { backgroundColor: colors.ink, borderColor: colors.paper }]}>
          <Text color="paper">{current.text}</Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: sizes.dialog,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderWidth: 1,
    borderRadius: sizes.corner,
  },
});
